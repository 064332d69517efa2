import { useMemo } from "react";
import { ImportRows } from "@/components/import/ImportRows";
import { PlanChoices } from "@/components/import/PlanChoices";
import { RememberedNote } from "@/components/import/RememberedNote";
import type { StepProps } from "@/components/import/useSpreadsheets";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { OpenImport } from "@/services/import/importer";
import type { CheckedSheet } from "@/services/import/rows/checkRows";
import {
	changesNothing,
	type ImportPlan,
	type PlanOptions,
	repeatsIn,
} from "@/services/import/rows/plan";
import { planImport } from "@/services/import/rows/planImport";

type ImportPreviewProps = StepProps & {
	opened: OpenImport;
	checked: CheckedSheet;
	options: PlanOptions;
	onChoose: (changes: PlanOptions) => void;
	onConfirm: (plan: ImportPlan) => void;
};

/** What an import will do. */
export function ImportPreview({
	opened: { table, remembered },
	checked,
	options,
	isBusy,
	onChoose,
	onConfirm,
	...step
}: ImportPreviewProps) {
	const plan = useMemo(() => planImport(checked, options), [checked, options]);
	const obstacle =
		repeatsIn(plan.tally) > 0 && !plan.options.repeats
			? "Answer above to confirm"
			: changesNothing(plan) && "Nothing to import";
	const tick = (row: number, isTaken: boolean) =>
		onChoose({ ticks: new Map(options.ticks).set(row, isTaken) });

	return (
		<Screen
			title="Preview"
			{...step}
			footer={
				<Button
					label={obstacle || "Confirm"}
					disabled={Boolean(obstacle)}
					isBusy={isBusy}
					onPress={() => onConfirm(plan)}
				/>
			}
		>
			<ImportRows plan={plan} table={table} onTick={tick}>
				<RememberedNote what="Answered and ticked" remembered={remembered} />
				<PlanChoices checked={checked} plan={plan} onChoose={onChoose} />
			</ImportRows>
		</Screen>
	);
}
