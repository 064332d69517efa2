import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { KindIcon } from "@/components/device/KindIcon";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { STATUS_LOOKS } from "@/constants/looks";
import { colors } from "@/constants/theme";
import type { Device } from "@/domain/device";
import { STATUS_LABELS } from "@/domain/statuses";
import { dotted } from "@/utils/text";

type DeviceRowProps = {
	device: Device;
	/** Undefined where the device is in no open round. */
	isChecked?: boolean;
	caption?: string;
	onPress: () => void;
};

export function DeviceRow({
	device,
	isChecked,
	caption,
	onPress,
}: DeviceRowProps) {
	const isInRound = isChecked !== undefined;
	return (
		<ListRow
			title={device.name}
			caption={
				caption ??
				(dotted(device.user, device.ip, device.location) || device.qrId)
			}
			icon={<KindIcon kind={device.type} />}
			badge={{
				text: STATUS_LABELS[device.status],
				...STATUS_LOOKS[device.status],
			}}
			spoken={dotted(
				device.type,
				isInRound && (isChecked ? "checked" : "not checked"),
			)}
			action={
				isInRound && (
					<Icon
						of={isChecked ? CircleCheck : CircleDashed}
						size="medium"
						color={isChecked ? colors.good : colors.inputLine}
					/>
				)
			}
			onPress={onPress}
		/>
	);
}
