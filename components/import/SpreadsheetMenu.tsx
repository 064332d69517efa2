import FileUp from "lucide-react-native/icons/file-up";
import ListFilter from "lucide-react-native/icons/list-filter";
import Share from "lucide-react-native/icons/share";
import { HistoryExport } from "@/components/import/HistoryExport";
import { UndoImport } from "@/components/import/UndoImport";
import type { StepProps } from "@/components/import/useSpreadsheets";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import { colors } from "@/constants/theme";
import type { Device } from "@/domain/device/device";
import { useLedger } from "@/hooks/useLedger";
import { useFilterWords, useListedDevices } from "@/hooks/useListedDevices";
import type { ListRow } from "@/services/ledger/deviceList";
import { countOf, groupDigits } from "@/utils/text";

type SpreadsheetMenuProps = StepProps & {
	onImport: () => void;
	onExport: (devices: Device[], filter?: string) => void;
};

export function SpreadsheetMenu({
	isBusy,
	onImport,
	onExport,
	...step
}: SpreadsheetMenuProps) {
	const all = useLedger(({ list }) => list.search(""));
	const listed = useListedDevices();
	const filter = useFilterWords();
	const exportRows = (rows: readonly ListRow[], words?: string) =>
		onExport(
			rows.map(({ device }) => device),
			words,
		);

	return (
		<Screen title="Import / Export" {...step}>
			<ScrollingBody>
				<Card title="Import">
					<AppText color={colors.muted}>
						Add or update devices from an .xlsx or CSV file. You see what will
						change before anything is saved.
					</AppText>
					<Button
						label="Choose a file"
						icon={FileUp}
						disabled={isBusy}
						onPress={onImport}
					/>
					<UndoImport />
				</Card>
				<Card title="Export">
					<AppText color={colors.muted}>
						{all.length > 0
							? "Share an .xlsx file with every field and today's book value."
							: "Add or import devices, and you can export them here."}
					</AppText>
					<Button
						tone="plain"
						label="Export all devices"
						icon={Share}
						disabled={isBusy || all.length === 0}
						onPress={() => exportRows(all)}
					/>
					<Button
						tone="plain"
						label="Export the filtered list"
						icon={ListFilter}
						disabled={isBusy || !filter || listed.length === 0}
						onPress={() => exportRows(listed, filter)}
					/>
					<AppText variant="note" color={colors.muted} centered>
						{filter
							? `${filter}: ${groupDigits(listed.length)} of ${countOf(all.length, "device")}`
							: "The list has no search or filter now."}
					</AppText>
				</Card>
				<HistoryExport isBusy={isBusy} />
			</ScrollingBody>
		</Screen>
	);
}
