import { useNavigation } from "@react-navigation/native";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import { useEffect, useState } from "react";
import { brief } from "@/components/round/RoundCard";
import { dismissStray } from "@/components/round/resultActs";
import type { RoundScans } from "@/components/round/useRoundScans";
import { AssignCode } from "@/components/scan/AssignCode";
import { ScanCard } from "@/components/scan/ScanCard";
import { Button } from "@/components/ui/Button";
import { ledger } from "@/config/ledger";
import { KIND_LOOKS } from "@/constants/looks";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import type { Scan } from "@/domain/scan/scan";
import { useLedger } from "@/hooks/useLedger";
import { asFirstSeen, seeDevice } from "@/services/ledger/checks";
import { announce } from "@/services/platform/announce";
import { dotted } from "@/utils/text";

type StrayCardProps<Kind = "unknown" | "unusable"> = {
	shown: Extract<Scan, { kind: Kind }>;
	scans: RoundScans;
};

const UNUSABLE = "Not an equipment code";
const UNKNOWN = "Unknown code";
const NOTED = "Noted in the results";

/** A code that stands for no device, as a round shows it. */
export function StrayCard({ shown, scans }: StrayCardProps) {
	useEffect(
		() =>
			announce(
				shown.kind === "unknown"
					? dotted(UNKNOWN, shown.code, NOTED)
					: UNUSABLE,
			),
		[shown],
	);
	return shown.kind === "unknown" ? (
		<UnknownCode shown={shown} scans={scans} />
	) : (
		<ScanCard verdict={UNUSABLE} icon={CircleX} color={colors.error} />
	);
}

function UnknownCode({ shown, scans }: StrayCardProps<"unknown">) {
	const navigation = useNavigation<ScreenProps<"RoundScanner">["navigation"]>();
	const { code, isBarcode, suggestion } = shown;
	const [isAssigning, setAssigning] = useState(false);
	const register = (field: "qrId" | "serial") => () =>
		navigation.navigate("DeviceForm", {
			[field]: code,
			seenInRound: scans.sighting,
		});
	const show = (deviceId: string) =>
		asFirstSeen(seeDevice(ledger, deviceId, scans.sighting));

	// The device that the form gives the code to is checked by that. Its card then takes the place of this one.
	const ownerId = useLedger(
		({ index }) => (index.byQrId(code) ?? index.bySerial(code)[0])?.id,
	);
	// biome-ignore lint/correctness/useExhaustiveDependencies: only a new owner matters
	useEffect(() => {
		if (ownerId) scans.attempt(ownerId, () => show(ownerId));
	}, [ownerId]);

	return (
		<>
			<ScanCard
				verdict={UNKNOWN}
				icon={CircleQuestionMark}
				color={KIND_LOOKS.Network.color}
				subject={code}
				detail={
					suggestion ? `Ends with the serial of ${suggestion.name}` : NOTED
				}
				onDismiss={() => {
					scans.clearCard();
					dismissStray(code);
				}}
			>
				{suggestion && (
					<Button
						label={`Check ${brief(suggestion.name)}`}
						onPress={() => scans.accept(code, suggestion)}
					/>
				)}
				{isBarcode && !suggestion && (
					<Button
						label="Register with this serial"
						onPress={register("serial")}
					/>
				)}
				<Button
					tone={isBarcode || suggestion ? "plain" : "primary"}
					label="Register new device with this ID"
					onPress={register("qrId")}
				/>
				<Button
					tone="plain"
					label="Use for an existing device"
					onPress={() => setAssigning(true)}
				/>
			</ScanCard>
			{isAssigning && (
				<AssignCode
					code={code}
					isBarcode={isBarcode}
					onAssign={(assign) => {
						setAssigning(false);
						scans.attempt(code, () => show(assign().id));
					}}
					onClose={() => setAssigning(false)}
				/>
			)}
		</>
	);
}
