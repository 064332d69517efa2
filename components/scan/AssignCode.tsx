import Barcode from "lucide-react-native/icons/barcode";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { DevicePicker } from "@/components/scan/DevicePicker";
import { ActionRow } from "@/components/ui/ActionRow";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { Panel } from "@/components/ui/Panel";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device/device";
import { editDevice } from "@/services/ledger/devices";
import { suggestDevices } from "@/services/ledger/suggestDevices";
import { useScanHold } from "@/stores/scanHold";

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

	const assign = (field: "qrId" | "serial") =>
		onAssign(() => editDevice(ledger, picked.id, { [field]: code }), field);
	const oldLabel = `Its old label, ${picked.qrId}, stops working.`;

	if (isBarcode) {
		const choose = (field: "qrId" | "serial") => () => {
			onClose();
			assign(field);
		};
		return (
			<Panel title={`Give ${code} to ${picked.name}`} onClose={onClose}>
				<ActionRow
					label="As its serial"
					caption={picked.serial ? `In place of ${picked.serial}` : undefined}
					icon={Barcode}
					onPress={choose("serial")}
				/>
				<ActionRow
					label="As its ID"
					caption={oldLabel}
					icon={Tag}
					onPress={choose("qrId")}
				/>
			</Panel>
		);
	}
	return (
		<ConfirmPanel
			title={`Use this label for ${picked.name}?`}
			message={`Its ID becomes ${code}. ${oldLabel}`}
			confirmLabel="Replace label"
			onConfirm={() => assign("qrId")}
			onClose={onClose}
		/>
	);
}
