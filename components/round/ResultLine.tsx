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
import { NO_LOCATION } from "@/domain/round/rooms";
import type { ResultRow, Round } from "@/domain/round/round";
import { remarkOn } from "@/domain/round/roundResults";
import { SEQUELS, type Sequel } from "@/domain/round/sequel";
import { deviceOfRow, sequelOf } from "@/services/ledger/roundSequel";
import { dotted } from "@/utils/text";

type ResultLineProps = {
	round: Round;
	row: ResultRow;
	onOpen: (deviceId: string) => void;
	onRegister: (code: string) => void;
};

const QUIET = { color: colors.onSelected, fill: colors.selected };
const GOOD = { color: colors.good, fill: colors.goodFill };

/** The others go without saying. */
const BADGES: Partial<Record<Sequel, { color: string; fill: string }>> = {
	TurnedUp: GOOD,
	Registered: GOOD,
	Moved: GOOD,
	Discarded: QUIET,
	Deleted: QUIET,
	Relocated: QUIET,
	SeenElsewhere: QUIET,
};

/** One row of a round's results. It opens its device, or registers an unknown code. */
export function ResultLine({
	round,
	row,
	onOpen,
	onRegister,
}: ResultLineProps) {
	const isStray = row.deviceId === null;
	const device = deviceOfRow(ledger, row);
	const sequel = sequelOf(ledger, round, row);
	const badge = sequel && BADGES[sequel];

	function action() {
		if (sequel === "ToMove")
			return (
				<Button
					tone="plain"
					label="Move"
					aria-label={`Move ${row.name} to ${row.foundAt}`}
					onPress={() => moveWithUndo(round, [row])}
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
					: dotted(
							row.qrId,
							row.location ?? (row.finding && NO_LOCATION),
							row.user,
						)
			}
			detail={dotted(remarkOn(row), row.at && formatMoment(row.at))}
			badge={badge && { text: SEQUELS[sequel], ...badge }}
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
