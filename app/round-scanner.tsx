import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LeftInRoom } from "@/components/round/LeftInRoom";
import { PlacePicker } from "@/components/round/PlacePicker";
import { RoundCard } from "@/components/round/RoundCard";
import { RoundProgress } from "@/components/round/RoundProgress";
import { StrayCard } from "@/components/round/StrayCard";
import { UnsavedCard } from "@/components/round/UnsavedCard";
import { useOpenProgress, useOpenRound } from "@/components/round/useRound";
import { useRoundScans } from "@/components/round/useRoundScans";
import { ScanView } from "@/components/scan/ScanView";
import { useScanControls } from "@/components/scan/useScanControls";
import { Chip } from "@/components/ui/Chip";
import type { ScreenProps } from "@/constants/routes";
import { colors, RADIUS, space } from "@/constants/theme";
import { useLeaveOnceGone } from "@/hooks/useLeaveOnceGone";
import { placeIn, useWhereabouts } from "@/stores/whereabouts";
import { shortened } from "@/utils/shortened";

export default function RoundScannerScreen({
	navigation,
}: ScreenProps<"RoundScanner">) {
	const round = useOpenRound();
	useLeaveOnceGone(round !== undefined);
	const progress = useOpenProgress();
	const place = useWhereabouts((it) => placeIn(round?.id, it));
	const [panel, setPanel] = useState<"place" | "left">();
	const scans = useRoundScans();
	const { shown } = scans;
	const controls = useScanControls(scans.record, {
		onPictured: scans.recordAll,
	});
	const closePanel = () => setPanel(undefined);

	return (
		<ScanView
			title="Inventory"
			controls={controls}
			onBack={navigation.goBack}
			status={
				<View style={styles.status}>
					<RoundProgress progress={progress}>
						<Chip
							label={place ? `In ${shortened(place)}` : "Set where you are"}
							aria-label={place ? `In ${place}` : "Set where you are"}
							icon={MapPin}
							iconColor={colors.link}
							onPress={() => setPanel("place")}
						/>
					</RoundProgress>
				</View>
			}
		>
			{scans.unsaved.length > 0 && (
				<UnsavedCard
					unsaved={scans.unsaved}
					isBrief={shown !== undefined}
					onDismiss={scans.forgetUnsaved}
				/>
			)}
			{shown &&
				("deviceId" in shown ? (
					<RoundCard
						shown={shown}
						scans={scans}
						place={place}
						onListLeft={() => setPanel("left")}
					/>
				) : (
					<StrayCard shown={shown} scans={scans} />
				))}
			{panel === "place" && (
				<PlacePicker
					place={place}
					onChoose={(room) =>
						useWhereabouts.setState({ roundId: round?.id, place: room })
					}
					onClose={closePanel}
				/>
			)}
			{panel === "left" && place && (
				<LeftInRoom
					place={place}
					onOpen={(deviceId) =>
						navigation.navigate("DeviceDetail", { deviceId })
					}
					onClose={closePanel}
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
