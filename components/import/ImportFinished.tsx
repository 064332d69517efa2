import QrCode from "lucide-react-native/icons/qr-code";
import { useMemo } from "react";
import { ImportRows } from "@/components/import/ImportRows";
import { UndoImport } from "@/components/import/UndoImport";
import type { StepProps } from "@/components/import/useSpreadsheets";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { colors } from "@/constants/theme";
import type { Device } from "@/domain/device/device";
import type { ImportPlan } from "@/services/import/rows/plan";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { countOf } from "@/utils/text";

type ImportFinishedProps = Pick<StepProps, "onBack"> & {
	table: HeadedSheet;
	plan: ImportPlan;
	/** One for each of the plan's additions. */
	added: Device[];
	onPrintLabels: (deviceIds: string[]) => void;
	onUndone: () => void;
};

function describeNewIds([first, ...others]: Device[]): string | undefined {
	const last = others[others.length - 1];
	if (!last) return first && `1 device got a new QR ID: ${first.qrId}.`;
	return `${countOf(others.length + 1, "device")} got new QR IDs:\n${first?.qrId} to ${last.qrId}`;
}

/** What an import did. */
export function ImportFinished({
	table,
	plan,
	added,
	onPrintLabels,
	onUndone,
	onBack,
}: ImportFinishedProps) {
	const applied = useMemo(() => {
		const additions = plan.additions.map((addition, index) => ({
			...addition,
			input: added[index] as Device,
		}));
		return { ...plan, additions };
	}, [plan, added]);
	const newIds = describeNewIds(
		added.filter(
			(_device, index) => plan.additions[index]?.input.qrId === null,
		),
	);

	return (
		<Screen
			title="Import finished"
			onBack={onBack}
			footer={<Button label="Done" onPress={onBack} />}
		>
			<ImportRows plan={applied} table={table}>
				{newIds ? <AppText>{newIds}</AppText> : null}
				{added.length > 0 && (
					<Button
						tone="plain"
						label={`Print ${countOf(added.length, "label")}`}
						icon={QrCode}
						onPress={() => onPrintLabels(added.map(({ id }) => id))}
					/>
				)}
				<UndoImport onUndone={onUndone} />
				{plan.errors.length > 0 && (
					<AppText variant="note" color={colors.muted}>
						Rows with an error were left out. Mend them in the file, and import
						it again.
					</AppText>
				)}
			</ImportRows>
		</Screen>
	);
}
