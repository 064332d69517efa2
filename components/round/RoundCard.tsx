import Archive from "lucide-react-native/icons/archive";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import MapPin from "lucide-react-native/icons/map-pin";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { formatProgress } from "@/components/round/RoundProgress";
import { useCheck } from "@/components/round/useRound";
import {
	type RoundScans,
	type ShownScan,
	seenDeviceOn,
} from "@/components/round/useRoundScans";
import { ScanCard, type ScanCardProps } from "@/components/scan/ScanCard";
import { Button } from "@/components/ui/Button";
import { ledger } from "@/config/ledger";
import { colors, space } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { findingOf, UNPLACED } from "@/domain/round/placing";
import { useDevice, useLedger } from "@/hooks/useLedger";
import { returnToRound } from "@/services/ledger/checks";
import { placingInOpenRound } from "@/services/ledger/lastSeen";
import { leftIn, openProgress } from "@/services/ledger/rounds";
import { announce } from "@/services/platform/announce";
import { isSameValue } from "@/utils/searchKey";
import { shortened } from "@/utils/shortened";
import { dotted, groupDigits } from "@/utils/text";

type DeviceScan = Extract<ShownScan, { deviceId: string }>;

type RoundCardProps = {
	shown: DeviceScan;
	scans: RoundScans;
	/** Where the user says they are. */
	place: string | null;
	onListLeft: () => void;
};

const FLAGGED = {
	icon: MapPin,
	color: colors.caution,
	fill: colors.cautionFill,
};

const LOOKS: Record<
	DeviceScan["kind"] | "elsewhere" | "unlocated",
	Pick<ScanCardProps, "icon" | "color" | "fill" | "verdict">
> = {
	checked: {
		verdict: "Checked",
		icon: CircleCheck,
		color: colors.good,
		fill: colors.goodFill,
	},
	elsewhere: {
		verdict: "Checked, but recorded elsewhere",
		...FLAGGED,
	},
	unlocated: {
		verdict: "Checked, but has no location",
		...FLAGGED,
	},
	repeat: { verdict: "Already checked", icon: CheckCheck, color: colors.link },
	outside: {
		verdict: "Also seen, not in this round",
		icon: Eye,
		color: colors.onSelected,
	},
	undone: {
		verdict: "Undone",
		icon: Undo2,
		color: colors.onSelected,
	},
	discarded: {
		verdict: "Discarded, not counted",
		icon: Archive,
		color: colors.onSelected,
		fill: colors.panel,
	},
};

/** The rooms that the card speaks of. */
function useRooms(shown: DeviceScan, place: string | null) {
	const device = useDevice(shown.deviceId);
	const location = device?.location ?? null;
	const placing = () =>
		device ? placingInOpenRound(ledger, device) : UNPLACED;
	const foundAt = useLedger(() => placing().foundAt);
	const finding = useLedger(() => findingOf(placing(), location));
	const isSeen = seenDeviceOn(shown) !== undefined;
	return {
		location,
		foundAt,
		/** An Undo can bring a finding back, and the card then has no Move to say so. */
		isMisplacedAgain: shown.kind === "undone" && finding === "Misplaced",
		moveTo: isSeen && finding === "Misplaced" ? foundAt : null,
		/** The user's room, where it was named after the label was read. */
		newRoom: isSeen && !isSameValue(place, foundAt) ? place : null,
	};
}

/** What the last scan of a device did to the round, and what can be done about it. */
export function RoundCard({ shown, scans, place, onListLeft }: RoundCardProps) {
	const { deviceId } = shown;
	const device = useDevice(deviceId);
	const check = useCheck(deviceId);
	const left = useLedger(() => (place ? leftIn(ledger, place) : undefined));
	const { location, foundAt, moveTo, newRoom, isMisplacedAgain } = useRooms(
		shown,
		place,
	);
	const named = (text: string) => shortened(text, [location, foundAt, place]);
	const flag = location === null ? "unlocated" : "elsewhere";
	const look = LOOKS[shown.kind === "checked" && moveTo ? flag : shown.kind];

	const facts = (name: (text: string) => string) =>
		newRoom || isMisplacedAgain
			? dotted(
					isMisplacedAgain && check && "Still checked",
					foundAt ? `Seen in ${name(foundAt)}` : "Seen with no room set",
					location &&
						!isSameValue(location, foundAt) &&
						`Recorded in ${name(location)}`,
				)
			: dotted(
					shown.kind === "checked" && formatProgress(openProgress(ledger)),
					shown.kind === "undone" && (check ? "Still checked" : "Not checked"),
					shown.kind === "repeat" && check && formatMoment(check.checkedAt),
					shown.kind === "discarded" && "Noted in the results",
					check?.method === "Scan" && check.reason,
					device?.user && name(device.user),
					location && `${moveTo ? "Recorded in " : ""}${name(location)}`,
				);
	const verdict = shown.kind === "undone" ? shown.verdict : look.verdict;
	const leftHere =
		left === undefined
			? undefined
			: `${left === 0 ? "None" : groupDigits(left)} left in this room`;
	const spoken = dotted(
		verdict,
		device?.name,
		facts((whole) => whole),
		leftHere,
	);
	// biome-ignore lint/correctness/useExhaustiveDependencies: each scan is spoken once, even if it reads like the last
	useEffect(() => announce(spoken), [shown]);

	// Its registering has been undone.
	if (!device) return null;

	const toRoom = (
		words: string,
		room: string,
		act: (room: string) => void,
	) => ({
		label: `${words} ${named(room)}`,
		"aria-label": `${words} ${room}`,
		onPress: () => act(room),
	});
	const returning = shown.kind === "discarded" && {
		label: "Return to operation",
		onPress: () =>
			scans.attempt(
				deviceId,
				() => returnToRound(ledger, deviceId, scans.sighting),
				"returned to operation",
			),
	};
	const main = moveTo ? toRoom("Move to", moveTo, scans.moveTo) : returning;
	const correcting = newRoom && toRoom("It is in", newRoom, scans.seeIn);
	const listing = leftHere &&
		left !== 0 && { label: leftHere, onPress: onListLeft };
	// Two rows of buttons are all that a small phone has room for.
	const [first, second] = [main, correcting, listing].filter((it) => !!it);
	const [upper, lower] = second ? [first, second] : [undefined, first];
	const toneOf = (action: typeof first) =>
		action === main ? "primary" : "plain";

	return (
		<ScanCard
			{...look}
			verdict={verdict}
			subject={upper ? shortened(device.name) : device.name}
			detail={dotted(facts(named), left === 0 && !newRoom && leftHere)}
		>
			{(scans.undo || lower) && (
				<View style={styles.buttons}>
					{upper && <Button tone={toneOf(upper)} {...upper} />}
					<View style={styles.row}>
						{scans.undo && (
							<Button
								tone="plain"
								label="Undo"
								onPress={scans.undo}
								style={styles.undo}
							/>
						)}
						{lower && (
							<Button tone={toneOf(lower)} {...lower} style={styles.wide} />
						)}
					</View>
				</View>
			)}
		</ScanCard>
	);
}

// Unlike in a ButtonRow, Undo may be narrow, so that a small phone fits another button beside it.
const styles = StyleSheet.create({
	buttons: { gap: space.small },
	row: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
	undo: { flexGrow: 1 },
	wide: { flexGrow: 20, flexBasis: "55%" },
});
