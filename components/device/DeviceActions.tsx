import { useNavigation } from "@react-navigation/native";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { View } from "react-native";
import { saveEdit } from "@/actions/saveDevice";
import { doWithUndo } from "@/actions/undo";
import { ActionRow } from "@/components/ui/ActionRow";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { ledger } from "@/config/ledger";
import { STATUS_LOOKS } from "@/constants/looks";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { type Device, isActive } from "@/domain/device/device";
import { hasClosedYears } from "@/services/ledger/closedYears";
import { deleteDevice, requireDevice } from "@/services/ledger/devices";
import { tryOrReport } from "@/stores/toast";

type DeviceActionsProps = { deviceId: string };

export function DeviceActions({ deviceId }: DeviceActionsProps) {
	const navigation = useNavigation<ScreenProps<"DeviceDetail">["navigation"]>();
	const [deleting, setDeleting] = useState<Device>();
	return (
		<View>
			<ActionRow
				label="Add another like this"
				icon={CopyPlus}
				onPress={() =>
					navigation.navigate("DeviceForm", { likeDeviceId: deviceId })
				}
			/>
			<ActionRow
				label="Delete"
				icon={Trash2}
				color={colors.error}
				onPress={() => setDeleting(requireDevice(ledger, deviceId))}
			/>
			{deleting && (
				<DeletePanel device={deleting} onClose={() => setDeleting(undefined)} />
			)}
		</View>
	);
}

function DeletePanel({
	device,
	onClose,
}: {
	device: Device;
	onClose: () => void;
}) {
	const remove = () =>
		doWithUndo(
			() => deleteDevice(ledger, device.id),
			() => `Deleted ${device.name}`,
		);
	function discard() {
		onClose();
		tryOrReport(() => saveEdit(device.id, { status: "Discarded" }));
	}
	return (
		<ConfirmPanel
			title={`Delete ${device.name}?`}
			message={`Its record, history, notes and photos are removed. It also leaves past book values, as if it had never been bought.${hasClosedYears(ledger) ? " Closed years keep it." : ""}`}
			confirmLabel="Delete"
			onConfirm={remove}
			onClose={onClose}
		>
			{isActive(device) && (
				<ActionRow
					label="Discard instead"
					caption="Keeps the record, and past book values"
					icon={STATUS_LOOKS.Discarded.icon}
					color={colors.link}
					onPress={discard}
				/>
			)}
		</ConfirmPanel>
	);
}
