import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import X from "lucide-react-native/icons/x";
import { KindIcon } from "@/components/device/KindIcon";
import { dismissStray, moveWithUndo } from "@/components/round/resultActs";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { ResultRow, Round } from "@/domain/round/round";
import { isFoundElsewhere } from "@/domain/round/roundResults";
import { deviceToMove } from "@/services/ledger/checks";
import { turnedUpAt } from "@/services/ledger/lastSeen";
import { dotted } from "@/utils/text";

type ResultLineProps = {
	round: Round;
	row: ResultRow;
	onOpen: (deviceId: string) => void;
	onRegister: (code: string) => void;
};

const QUIET = { color: colors.onSelected, fill: colors.selected };
const GOOD = { color: colors.good, fill: colors.goodFill };

/** What has become of the row's device since. It is read from the ledger: the row itself never changes. */
function sequelOf(round: Round, row: ResultRow, device: Device | undefined) {
	if (row.deviceId === null)
		return device && { text: "Registered since", ...GOOD };
	if (!device)
		return row.outcome === "Removed"
			? undefined
			: { text: "Deleted since", ...QUIET };
	if (row.outcome === "NotFound" && round.finishedAt) {
		if (turnedUpAt(ledger, round, device.id))
			return { text: "Turned up since", ...GOOD };
		if (device.status === "Discarded")
			return { text: "Discarded since", ...QUIET };
	}
	return isFoundElsewhere(row) && device.location !== row.location
		? { text: "Moved", ...GOOD }
		: undefined;
}

/** One row of a round's results. It opens its device, or registers an unknown code. */
export function ResultLine({
	round,
	row,
	onOpen,
	onRegister,
}: ResultLineProps) {
	const isStray = row.deviceId === null;
	const device =
		row.deviceId === null
			? ledger.index.byQrId(row.qrId)
			: ledger.store.get("devices", row.deviceId);

	function action() {
		if (deviceToMove(ledger, row))
			return (
				<Button
					tone="plain"
					label="Move"
					aria-label={`Move ${row.name} to ${row.foundAt}`}
					onPress={() => moveWithUndo([row])}
				/>
			);
		return (
			isStray &&
			!round.finishedAt && (
				<IconButton
					label={`Dismiss ${row.qrId}`}
					icon={X}
					onPress={() => dismissStray(row.qrId)}
				/>
			)
		);
	}

	return (
		<ListRow
			title={row.name ?? row.qrId}
			caption={
				isStray
					? (device?.name ?? "Tap to register it")
					: dotted(row.qrId, row.location, row.user)
			}
			detail={dotted(
				row.foundAt &&
					(!row.location || isFoundElsewhere(row)) &&
					`Found in ${row.foundAt}`,
				row.reason,
				row.at && formatMoment(row.at),
			)}
			badge={sequelOf(round, row, device)}
			icon={
				row.type ? (
					<KindIcon kind={row.type} />
				) : (
					<Icon of={CircleQuestionMark} color={colors.muted} />
				)
			}
			action={action()}
			onPress={
				device
					? () => onOpen(device.id)
					: isStray
						? () => onRegister(row.qrId)
						: undefined
			}
		/>
	);
}
