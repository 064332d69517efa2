import truncate from "lodash/truncate";
import Archive from "lucide-react-native/icons/archive";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import MapPin from "lucide-react-native/icons/map-pin";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect } from "react";
import { formatProgress } from "@/components/round/RoundProgress";
import { useCheck } from "@/components/round/useRound";
import type { ShownScan } from "@/components/round/useRoundScans";
import { ScanCard, type ScanCardProps } from "@/components/scan/ScanCard";
import { Button } from "@/components/ui/Button";
import { ledger } from "@/config/ledger";
import { KIND_LOOKS } from "@/constants/looks";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Sighting } from "@/domain/round";
import { isFoundElsewhere } from "@/domain/roundResults";
import { useDevice } from "@/hooks/useLedger";
import { moveToWhereFound, returnToRound } from "@/services/ledger/checks";
import { openProgress } from "@/services/ledger/rounds";
import { announce } from "@/services/platform/announce";
import { dotted } from "@/utils/text";

type RoundCardProps = {
	shown: ShownScan;
	sighting: Sighting;
	/** Runs a button's write, and shows what it returns. */
	attempt: (write: () => ShownScan) => void;
	onUndo: (() => void) | undefined;
	onRegister: (code: string) => void;
	onAssign: (code: string) => void;
};

const LOOKS: Record<
	ShownScan["kind"] | "elsewhere",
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
		verdict: "Seen, but not in this round",
		icon: MapPin,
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
	unknown: {
		verdict: "Unknown code",
		icon: CircleQuestionMark,
		color: KIND_LOOKS.Network.color,
	},
	unusable: {
		verdict: "Not an equipment code",
		icon: CircleX,
		color: colors.error,
	},
	failed: {
		verdict: "Not saved",
		icon: TriangleAlert,
		color: colors.text,
		fill: colors.danger,
	},
};

/** Keeps the card from growing over the camera. */
const brief = (text: string | null | undefined) =>
	truncate(text ?? "", { length: 40, omission: "…" });

/** What the last scan of a round did, and what can be done about it. */
export function RoundCard({
	shown,
	sighting,
	attempt,
	onUndo,
	onRegister,
	onAssign,
}: RoundCardProps) {
	const deviceId = "deviceId" in shown ? shown.deviceId : "";
	const device = useDevice(deviceId);
	const check = useCheck(deviceId);
	const isElsewhere =
		device && check && isFoundElsewhere({ ...device, ...check });
	const canMove = isElsewhere || (check?.foundAt && device?.location === null);
	const look =
		LOOKS[shown.kind === "checked" && isElsewhere ? "elsewhere" : shown.kind];

	const subject = shown.kind === "unknown" ? shown.code : device?.name;
	const detail = dotted(
		shown.kind === "checked" && formatProgress(openProgress(ledger)),
		shown.kind === "undone" && (check ? "Still checked" : "Not checked"),
		shown.kind === "failed" && shown.problem,
		shown.kind === "repeat" && check && formatMoment(check.checkedAt),
		(shown.kind === "unknown" || shown.kind === "discarded") &&
			"Noted in the results",
		brief(device?.user),
		isElsewhere
			? `Recorded in ${brief(device.location)}`
			: brief(device?.location),
	);
	const verdict = shown.kind === "undone" ? shown.verdict : look.verdict;
	const spoken = dotted(verdict, subject, detail);
	// biome-ignore lint/correctness/useExhaustiveDependencies: each scan is spoken once, even if it reads like the last
	useEffect(() => announce(spoken), [shown]);

	const after =
		(
			kind: "checked" | "repeat",
			write: (target: typeof ledger, id: string, seen: Sighting) => unknown,
		) =>
		() =>
			attempt(() => {
				write(ledger, deviceId, sighting);
				return { kind, deviceId };
			});

	const buttons = [
		onUndo && <Button key="undo" tone="plain" label="Undo" onPress={onUndo} />,
		canMove && (
			<Button
				key="move"
				label="Move here"
				onPress={after(
					shown.kind === "repeat" ? "repeat" : "checked",
					moveToWhereFound,
				)}
			/>
		),
		shown.kind === "discarded" && (
			<Button
				key="return"
				label="Return to operation"
				onPress={after("checked", returnToRound)}
			/>
		),
		shown.kind === "unknown" && (
			<Button
				key="register"
				label="Register new device with this ID"
				onPress={() => onRegister(shown.code)}
			/>
		),
		shown.kind === "unknown" && (
			<Button
				key="assign"
				tone="plain"
				label="Use for an existing device"
				onPress={() => onAssign(shown.code)}
			/>
		),
		shown.kind === "failed" && (
			<Button
				key="retry"
				tone="plain"
				label="Try again"
				onPress={shown.retry}
			/>
		),
	].filter(Boolean);

	return (
		<ScanCard {...look} verdict={verdict} subject={subject} detail={detail}>
			{buttons.length > 0 && buttons}
		</ScanCard>
	);
}
