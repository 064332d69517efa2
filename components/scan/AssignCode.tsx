import { useState } from "react";
import { DevicePicker } from "@/components/scan/DevicePicker";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device";
import { editDevice } from "@/services/ledger/devices";
import { suggestDevices } from "@/services/ledger/suggestDevices";
import { useScanHold } from "@/stores/scanHold";

type AssignCodeProps = {
	code: string;
	/** Called after `onClose`, with the write for the caller to make as part of its own act. */
	onAssign: (assign: () => Device) => void;
	onClose: () => void;
};

/** Gives a scanned code to a device that is already in the ledger. Scans are held back while it is open. */
export function AssignCode({ code, onAssign, onClose }: AssignCodeProps) {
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

	const assign = () =>
		onAssign(() => editDevice(ledger, picked.id, { qrId: code }));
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
