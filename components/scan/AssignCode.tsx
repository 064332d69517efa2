import Barcode from "lucide-react-native/icons/barcode";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { DevicePicker } from "@/components/scan/DevicePicker";
import { ActionRow } from "@/components/ui/ActionRow";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { Panel } from "@/components/ui/Panel";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device/device";
import { describeReading, serialsIn } from "@/domain/scan/scanReadings";
import { editDevice } from "@/services/ledger/devices";
import { suggestDevices } from "@/services/ledger/suggestDevices";
import { useScanHold } from "@/stores/scanHold";
import { dotted } from "@/utils/text";

type AssignCodeProps = {
	code: string;
	/** The user may then make it the serial, in place of the ID. */
	isBarcode?: boolean;
	/** Called after `onClose`, with the write for the caller to make as part of its own act. */
	onAssign: (assign: () => Device, field: "qrId" | "serial") => void;
	onClose: () => void;
};

/** Gives a scanned code to a device that is already in the ledger. Scans are held back while it is open. */
export function AssignCode({
	code,
	isBarcode,
	onAssign,
	onClose,
}: AssignCodeProps) {
	const [picked, setPicked] = useState<Device>();
	useScanHold();

	if (!picked) {
		return (
			<DevicePicker
				title="Which device?"
				suggest={(typed, byWords) => suggestDevices(ledger, typed, byWords)}
				onPick={setPicked}
				onClose={onClose}
			/>
		);
	}

	const assign = (field: "qrId" | "serial", text: string) =>
		onAssign(() => editDevice(ledger, picked.id, { [field]: text }), field);
	const oldLabel = `Its old label, ${picked.qrId}, stops working.`;

	if (isBarcode) {
		const choose = (field: "qrId" | "serial", text: string) => () => {
			onClose();
			assign(field, text);
		};
		return (
			<Panel title={`Give ${code} to ${picked.name}`} onClose={onClose}>
				{serialsIn(code).map((reading) => (
					<ActionRow
						key={reading.text}
						label={
							reading.removed
								? `As the serial ${reading.text}`
								: "As its serial"
						}
						caption={dotted(
							reading.removed && describeReading(reading),
							picked.serial && `In place of ${picked.serial}`,
						)}
						icon={Barcode}
						onPress={choose("serial", reading.text)}
					/>
				))}
				<ActionRow
					label="As its ID"
					caption={oldLabel}
					icon={Tag}
					onPress={choose("qrId", code)}
				/>
			</Panel>
		);
	}
	return (
		<ConfirmPanel
			title={`Use this label for ${picked.name}?`}
			message={`Its ID becomes ${code}. ${oldLabel}`}
			confirmLabel="Replace label"
			onConfirm={() => assign("qrId", code)}
			onClose={onClose}
		/>
	);
}
