import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { KindIcon } from "@/components/device/KindIcon";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { STATUS_LOOKS } from "@/constants/looks";
import { colors } from "@/constants/theme";
import type { Device } from "@/domain/device/device";
import { STATUS_LABELS, type Status } from "@/domain/device/statuses";
import { captionOf } from "@/domain/list/rowText";
import { dotted } from "@/utils/text";

type DeviceRowProps = {
	device: Device;
	/** Undefined where the device is in no open round. */
	isChecked?: boolean;
	caption?: string;
	/** What it was found, sorted or filtered by. */
	reasons?: string;
	isSelected?: boolean;
	onPress: () => void;
	onLongPress?: () => void;
};

/** The normal status is quiet, so that the other two stand out. */
const badgeOf = (status: Status) => ({
	text: STATUS_LABELS[status],
	...(status === "InOperation"
		? { color: colors.muted }
		: STATUS_LOOKS[status]),
});

export function DeviceRow({
	device,
	isChecked,
	caption,
	reasons,
	...row
}: DeviceRowProps) {
	const isInRound = isChecked !== undefined;
	return (
		<ListRow
			title={device.name}
			caption={caption ?? captionOf(device)}
			detail={reasons}
			detailLines={2}
			icon={<KindIcon kind={device.type} />}
			badge={badgeOf(device.status)}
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
			{...row}
		/>
	);
}
