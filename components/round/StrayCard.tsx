import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { dismissStray } from "@/components/round/resultActs";
import type { RoundScans } from "@/components/round/useRoundScans";
import { StrayCodeCard } from "@/components/scan/StrayCodeCard";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import type { Scan } from "@/domain/scan/scan";
import { useLedger } from "@/hooks/useLedger";
import { asFirstSeen, seeDevice } from "@/services/ledger/checks";

type StrayCardProps = {
	shown: Exclude<Scan, { kind: "device" }>;
	scans: RoundScans;
};

/** A code that stands for no device, as a round shows it. */
export function StrayCard({ shown, scans }: StrayCardProps) {
	const navigation = useNavigation<ScreenProps<"RoundScanner">["navigation"]>();
	const code = shown.kind === "unknown" ? shown.code : "";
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
		<StrayCodeCard
			scan={shown}
			note="Noted in the results"
			suggestionVerb="Check"
			onSuggestion={(device) => scans.accept(code, device)}
			onRegister={(field) =>
				navigation.navigate("DeviceForm", {
					[field]: code,
					seenInRound: scans.sighting,
				})
			}
			onAssign={(assign) =>
				scans.attempt(code, () => show(assign().id), `given the code ${code}`)
			}
			onDismiss={() => {
				scans.clearCard();
				if (code) dismissStray(code);
			}}
		/>
	);
}
