import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PlacePicker } from "@/components/round/PlacePicker";
import { RoundCard } from "@/components/round/RoundCard";
import { RoundProgress } from "@/components/round/RoundProgress";
import { useOpenProgress, useOpenRound } from "@/components/round/useRound";
import { useRoundScans } from "@/components/round/useRoundScans";
import { AssignCode } from "@/components/scan/AssignCode";
import { ScanView } from "@/components/scan/ScanView";
import { useScanControls } from "@/components/scan/useScanControls";
import { Chip } from "@/components/ui/Chip";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors, RADIUS, space } from "@/constants/theme";
import { useLedger } from "@/hooks/useLedger";
import { recordScan } from "@/services/ledger/checks";
import { placeIn, useWhereabouts } from "@/stores/whereabouts";

export default function RoundScannerScreen({
	navigation,
}: ScreenProps<"RoundScanner">) {
	const roundId = useOpenRound()?.id;
	const progress = useOpenProgress();
	const place = useWhereabouts((whereabouts) => placeIn(roundId, whereabouts));
	const [isPickingPlace, setPickingPlace] = useState(false);
	const [assigning, setAssigning] = useState<string>();
	const { shown, sighting, record, attempt, undo } = useRoundScans();
	const controls = useScanControls(record);

	// The form checks the device that it registers. Its card then takes the place of the unknown code's.
	const registeredId = useLedger(({ index, store }) => {
		const device =
			shown?.kind === "unknown" ? index.byQrId(shown.code) : undefined;
		return device && store.get("checks", device.id)?.deviceId;
	});
	// biome-ignore lint/correctness/useExhaustiveDependencies: only a newly registered device matters
	useEffect(() => {
		if (registeredId)
			attempt(() => ({ kind: "checked", deviceId: registeredId }));
	}, [registeredId]);

	return (
		<ScanView
			title="Inventory"
			controls={controls}
			onBack={navigation.goBack}
			status={
				<View style={styles.status}>
					<RoundProgress progress={progress}>
						<Chip
							label={place ? `In ${place}` : "Set where you are"}
							icon={MapPin}
							iconColor={colors.link}
							onPress={() => setPickingPlace(true)}
						/>
					</RoundProgress>
				</View>
			}
		>
			{shown && (
				<RoundCard
					shown={shown}
					sighting={sighting}
					attempt={attempt}
					onUndo={undo}
					onRegister={(qrId) =>
						navigation.navigate("DeviceForm", { qrId, seenInRound: sighting })
					}
					onAssign={setAssigning}
				/>
			)}
			{isPickingPlace && (
				<PlacePicker
					place={place}
					onChoose={(chosen) =>
						useWhereabouts.setState({ roundId, place: chosen })
					}
					onClose={() => setPickingPlace(false)}
				/>
			)}
			{assigning !== undefined && (
				<AssignCode
					code={assigning}
					onAssign={(assign) => {
						setAssigning(undefined);
						attempt(() =>
							recordScan(
								ledger,
								{ kind: "device", device: assign() },
								sighting,
							),
						);
					}}
					onClose={() => setAssigning(undefined)}
				/>
			)}
		</ScanView>
	);
}

const styles = StyleSheet.create({
	status: {
		padding: 12,
		paddingHorizontal: space.medium,
		borderRadius: RADIUS,
		backgroundColor: colors.card,
	},
});
