import { useState } from "react";
import { DevicePicker } from "@/components/scan/DevicePicker";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device";
import { editDevice } from "@/services/ledger/devices";
import { suggestDevices } from "@/services/ledger/suggestDevices";
import { useScanHold } from "@/stores/scanHold";
import { tryOrReport } from "@/stores/toast";

type AssignCodeProps = {
	code: string;
	/** Called after `onClose`, with the device as it is now stored. */
	onAssigned: (device: Device) => void;
	onClose: () => void;
};

/** Gives a scanned code to a device that is already in the ledger. Scans are held back while it is open. */
export function AssignCode({ code, onAssigned, onClose }: AssignCodeProps) {
	const [picked, setPicked] = useState<Device>();
	useScanHold();

	if (!picked) {
		return (
			<DevicePicker
				title="Which device?"
				suggest={(typed) => suggestDevices(ledger, typed)}
				onPick={setPicked}
				onClose={onClose}
			/>
		);
	}

	const assign = () => {
		const device = tryOrReport(() =>
			editDevice(ledger, picked.id, { qrId: code }),
		);
		if (device) onAssigned(device);
	};
	return (
		<ConfirmPanel
			title={`Use this label for ${picked.name}?`}
			message={`Its ID becomes ${code}. Its old label, ${picked.qrId}, stops working.`}
			confirmLabel="Replace label"
			onConfirm={assign}
			onClose={onClose}
		/>
	);
}
