import { useMemo, useState } from "react";
import { ImportRows } from "@/components/import/ImportRows";
import type { StepProps } from "@/components/import/useSpreadsheets";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { QuestionCard } from "@/components/ui/QuestionCard";
import { Screen } from "@/components/ui/Screen";
import { colors } from "@/constants/theme";
import { withoutRepeats } from "@/services/import/planCounts";
import type { ImportPlan } from "@/services/import/planImport";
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
	isApplied: boolean;
	onConfirm: (plan: ImportPlan) => void;
};

/** What an import will do and, once it is applied, what it did. */
export function ImportPreview({
	plan: whole,
	isApplied,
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
	const obstacle = isUnanswered
		? "Answer above to confirm"
		: !hasWork && "Nothing to import";
	const footer = isApplied ? (
		<Button label="Done" onPress={step.onBack} />
	) : (
		<Button
			label={obstacle || "Confirm"}
			disabled={Boolean(obstacle)}
			isBusy={isBusy}
			onPress={() => onConfirm(plan)}
		/>
	);

	return (
		<Screen
			title={isApplied ? "Import finished" : "Preview"}
			{...step}
			footer={footer}
		>
			<ImportRows plan={plan}>
				{repeats > 0 && !isApplied && (
					<QuestionCard
						text={`${countOf(repeats, "row has no QR ID and repeats a device", "rows have no QR ID and repeat devices")} already in the ledger.`}
						options={REPEAT_ANSWERS}
						value={answer}
						onChoose={setAnswer}
					/>
				)}
				{plan.skipped > 0 && <Note>Skipped rows change nothing.</Note>}
				{plan.errors.length > 0 && (
					<Note>
						Rows with an error are left out. Mend them in the file, and import
						it again.
					</Note>
				)}
			</ImportRows>
		</Screen>
	);
}
