import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { dismissStray } from "@/components/round/resultActs";
import type { RoundScans } from "@/components/round/useRoundScans";
import { StrayCodeCard } from "@/components/scan/StrayCodeCard";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import type { Device } from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import type { Scan } from "@/domain/scan/scan";
import { serialsIn } from "@/domain/scan/scanReadings";
import { useLedger } from "@/hooks/useLedger";
import { asFirstSeen, seeDevice } from "@/services/ledger/checks";
import { noteOn } from "@/services/ledger/roundMembership";
import { claimPrefixedSerial } from "@/services/ledger/roundUpkeep";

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

	function showAssigned(device: Device) {
		claimPrefixedSerial(ledger, device);
		return show(device.id);
	}

	// The device that the form gives the code to is checked by that. Its card then takes the place of this one.
	const ownerId = useLedger(({ index }) => {
		// A serial without its prefix counts only once the user has chosen it, which ends the code's note.
		const serials = noteOn(ledger, "UnknownSeen", qrKey(code))
			? [code]
			: serialsIn(code).map(({ text }) => text);
		return (
			index.byQrId(code) ?? serials.flatMap((it) => index.bySerial(it))[0]
		)?.id;
	});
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
			onRegister={(field, text) =>
				navigation.navigate("DeviceForm", {
					[field]: text,
					seenInRound: scans.sighting,
				})
			}
			onAssign={(assign) =>
				scans.attempt(
					code,
					() => showAssigned(assign()),
					`given the code ${code}`,
				)
			}
			onDismiss={() => {
				scans.clearCard();
				if (code) dismissStray(code);
			}}
		/>
	);
}
