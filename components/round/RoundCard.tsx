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
import {
	brief,
	ScanCard,
	type ScanCardProps,
} from "@/components/scan/ScanCard";
import { Button } from "@/components/ui/Button";
import { ledger } from "@/config/ledger";
import { colors, space } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { isFoundElsewhere } from "@/domain/round/roundResults";
import { useDevice, useLedger } from "@/hooks/useLedger";
import { returnToRound, whereFound } from "@/services/ledger/checks";
import { leftIn, openProgress } from "@/services/ledger/rounds";
import { announce } from "@/services/platform/announce";
import { isSameValue } from "@/utils/searchKey";
import { dotted, groupDigits } from "@/utils/text";

type DeviceScan = Extract<ShownScan, { deviceId: string }>;

type RoundCardProps = {
	shown: DeviceScan;
	scans: RoundScans;
	/** Where the user says they are. */
	place: string | null;
	onListLeft: () => void;
};

const LOOKS: Record<
	DeviceScan["kind"] | "elsewhere",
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
		icon: MapPin,
		color: colors.caution,
		fill: colors.cautionFill,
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
		fill: colors.selected,
	},
};

/** What the last scan of a device did to the round, and what can be done about it. */
export function RoundCard({ shown, scans, place, onListLeft }: RoundCardProps) {
	const { deviceId } = shown;
	const device = useDevice(deviceId);
	const check = useCheck(deviceId);
	const foundAt = useLedger(() => whereFound(ledger, deviceId));
	const left = useLedger(() => (place ? leftIn(ledger, place) : undefined));
	const location = device?.location ?? null;
	const isElsewhere = isFoundElsewhere({ location, foundAt });
	const room = place ?? foundAt;
	const canMove = seenDeviceOn(shown) && room && !isSameValue(room, location);
	const look =
		LOOKS[shown.kind === "checked" && isElsewhere ? "elsewhere" : shown.kind];

	const subject = device?.name;
	const detail = dotted(
		shown.kind === "checked" && formatProgress(openProgress(ledger)),
		shown.kind === "undone" && (check ? "Still checked" : "Not checked"),
		shown.kind === "repeat" && check && formatMoment(check.checkedAt),
		shown.kind === "discarded" && "Noted in the results",
		check?.method === "Scan" && check.reason,
		brief(device?.user),
		location && (canMove || isElsewhere)
			? `Recorded in ${brief(location)}`
			: brief(location),
	);
	const verdict = shown.kind === "undone" ? shown.verdict : look.verdict;
	const leftHere =
		left === undefined
			? undefined
			: `${left === 0 ? "None" : groupDigits(left)} left in this room`;
	const spoken = dotted(verdict, subject, detail, leftHere);
	// biome-ignore lint/correctness/useExhaustiveDependencies: each scan is spoken once, even if it reads like the last
	useEffect(() => announce(spoken), [shown]);

	// Its registering has been undone.
	if (!device) return null;

	const buttons = [
		scans.undo && (
			<Button
				key="undo"
				tone="plain"
				label="Undo"
				onPress={scans.undo}
				style={styles.undo}
			/>
		),
		canMove && (
			<Button
				key="move"
				style={styles.wide}
				tone={isSameValue(room, foundAt) ? "primary" : "plain"}
				label={`Move to ${brief(room)}`}
				onPress={() => scans.seeIn(room, true)}
			/>
		),
		shown.kind === "discarded" && (
			<Button
				key="return"
				style={styles.wide}
				label="Return to operation"
				onPress={() =>
					scans.attempt(
						deviceId,
						() => returnToRound(ledger, deviceId, scans.sighting),
						"returned to operation",
					)
				}
			/>
		),
		leftHere && left !== 0 && (
			<Button
				key="left"
				style={styles.wide}
				tone="plain"
				label={leftHere}
				onPress={onListLeft}
			/>
		),
	].filter(Boolean);

	return (
		<ScanCard
			{...look}
			verdict={verdict}
			subject={subject}
			detail={dotted(detail, left === 0 && leftHere)}
		>
			{buttons.length > 0 && <View style={styles.buttons}>{buttons}</View>}
		</ScanCard>
	);
}

// Unlike in a ButtonRow, Undo may be narrow, so that a small phone fits another button beside it.
const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
	undo: { flexGrow: 1 },
	wide: { flexGrow: 4 },
});
