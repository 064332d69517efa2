import Hand from "lucide-react-native/icons/hand";
import Undo2 from "lucide-react-native/icons/undo-2";
import { memo } from "react";
import { KindIcon } from "@/components/device/KindIcon";
import { takeCheckBack } from "@/components/round/CheckByHand";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { Check } from "@/domain/round/round";
import { checkedRowOf, remarkOn } from "@/domain/round/roundResults";
import { dotted } from "@/utils/text";

type RoundRowProps = {
	device: Device;
	check?: Check;
	onOpen: (deviceId: string) => void;
	onCheck: (device: Device) => void;
};

function remarkOnCheck(device: Device, check: Check): string {
	const row = checkedRowOf(device, check);
	return remarkOn(
		check.method === "Manual"
			? { ...row, reason: `By hand: ${row.reason}` }
			: row,
	);
}

/** A device of the open round, with the button that checks or unchecks it. */
export const RoundRow = memo(function RoundRow({
	device,
	check,
	onOpen,
	onCheck,
}: RoundRowProps) {
	return (
		<ListRow
			title={device.name}
			caption={dotted(device.qrId, device.user)}
			detail={
				check &&
				dotted(remarkOnCheck(device, check), formatMoment(check.checkedAt))
			}
			icon={<KindIcon kind={device.type} />}
			action={
				check ? (
					<IconButton
						label={`Uncheck ${device.name}`}
						icon={Undo2}
						onPress={() => takeCheckBack(device)}
					/>
				) : (
					<IconButton
						label={`Check ${device.name} by hand`}
						icon={Hand}
						fill={colors.panel}
						onPress={() => onCheck(device)}
					/>
				)
			}
			onPress={() => onOpen(device.id)}
		/>
	);
});
