import { useMemo, useState } from "react";
import { ImportRows } from "@/app/parts/ImportRows";
import { SpreadsheetStep, type StepProps } from "@/app/parts/SpreadsheetStep";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { QuestionCard } from "@/components/ui/QuestionCard";
import { Screen } from "@/components/ui/Screen";
import { colors } from "@/constants/theme";
import { withoutRepeats } from "@/services/spreadsheet/planCounts";
import type { ImportPlan } from "@/services/spreadsheet/planImport";
import { countOf } from "@/utils/text";

const REPEAT_ANSWERS = [
	{ value: "skip", label: "Skip" },
	{ value: "add", label: "Add again" },
] as const;

function Note({ children }: { children: string }) {
	return (
		<AppText variant="note" color={colors.muted}>
			{children}
		</AppText>
	);
}

type ImportPreviewProps = StepProps & {
	plan: ImportPlan;
	onConfirm: (plan: ImportPlan) => void;
};

export function ImportPreview({
	plan: whole,
	isBusy,
	onConfirm,
	...step
}: ImportPreviewProps) {
	const [answer, setAnswer] = useState<"skip" | "add">();
	const lean = useMemo(() => withoutRepeats(whole), [whole]);
	const repeats = lean.skipped - whole.skipped;
	const plan = answer === "skip" ? lean : whole;
	const isUnanswered = repeats > 0 && !answer;
	const hasWork = plan.additions.length + plan.updates.length > 0;

	return (
		<SpreadsheetStep
			title="Preview"
			{...step}
			footer={
				<Button
					label={
						isUnanswered
							? "Answer above to confirm"
							: hasWork
								? "Confirm"
								: "Nothing to import"
					}
					disabled={isUnanswered || !hasWork}
					isBusy={isBusy}
					onPress={() => onConfirm(plan)}
				/>
			}
		>
			<ImportRows plan={plan}>
				{repeats > 0 && (
					<QuestionCard
						text={`${countOf(repeats, "row has no QR ID and repeats a device", "rows have no QR ID and repeat devices")} already in the ledger.`}
						options={REPEAT_ANSWERS}
						value={answer}
						onChoose={setAnswer}
					/>
				)}
				{plan.skipped > 0 && <Note>Skipped rows would change nothing.</Note>}
				{plan.errors.length > 0 && (
					<Note>Rows with an error will be left out.</Note>
				)}
			</ImportRows>
		</SpreadsheetStep>
	);
}

type ImportResultProps = { plan: ImportPlan; onDone: () => void };

export function ImportResult({ plan, onDone }: ImportResultProps) {
	return (
		<Screen
			title="Import finished"
			onBack={onDone}
			footer={<Button label="Done" onPress={onDone} />}
		>
			<ImportRows plan={plan}>
				{plan.errors.length > 0 && (
					<Note>
						Rows with an error were left out. Mend them in the file, then import
						it again.
					</Note>
				)}
			</ImportRows>
		</Screen>
	);
}
