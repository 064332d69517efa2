import { ReadingRows } from "@/components/camera/ReadingRows";
import { Panel } from "@/components/ui/Panel";
import type { Reading } from "@/domain/scan/scanReadings";
import { useScanHold } from "@/stores/scanHold";

type ReadingsPanelProps = {
	title: string;
	message: string;
	readings: Reading[];
	onChoose: (reading: Reading) => void;
	onClose: () => void;
};

/** Asks which reading is meant. Scans are held back while it is open. */
export function ReadingsPanel({
	readings,
	onChoose,
	...panel
}: ReadingsPanelProps) {
	useScanHold();
	return (
		<Panel {...panel}>
			<ReadingRows
				readings={readings}
				onChoose={(reading) => {
					panel.onClose();
					onChoose(reading);
				}}
			/>
		</Panel>
	);
}
