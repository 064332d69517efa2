import { useMemo } from "react";
import { ImportRows } from "@/components/import/ImportRows";
import { PlanChoices } from "@/components/import/PlanChoices";
import type { StepProps } from "@/components/import/useSpreadsheets";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { CheckedSheet } from "@/services/import/rows/checkRows";
import {
	countsOf,
	type ImportPlan,
	type PlanOptions,
	planImport,
} from "@/services/import/rows/planImport";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";

type ImportPreviewProps = StepProps & {
	table: HeadedSheet;
	checked: CheckedSheet;
	options: PlanOptions;
	onChoose: (changes: PlanOptions) => void;
	onConfirm: (plan: ImportPlan) => void;
};

/** What an import will do. */
export function ImportPreview({
	table,
	checked,
	options,
	isBusy,
	onChoose,
	onConfirm,
	...step
}: ImportPreviewProps) {
	const plan = useMemo(() => planImport(checked, options), [checked, options]);
	const counts = countsOf(plan);
	const obstacle =
		plan.tally.repeats > 0 && !options.repeats
			? "Answer above to confirm"
			: counts.new + counts.update === 0 && "Nothing to import";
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
				<PlanChoices
					checked={checked}
					plan={plan}
					options={options}
					onChoose={onChoose}
				/>
			</ImportRows>
		</Screen>
	);
}
