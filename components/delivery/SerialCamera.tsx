import { StyleSheet, View } from "react-native";
import { CameraPane } from "@/components/camera/CameraPane";
import { ReadingRows } from "@/components/camera/ReadingRows";
import type { SerialScans } from "@/components/delivery/useSerialScans";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { SpokenText } from "@/components/ui/SpokenText";
import { colors, RADIUS, space } from "@/constants/theme";
import { countOf, dotted } from "@/utils/text";

type SerialCameraProps = { scans: SerialScans; onLeftOut: () => void };

/** The camera of Add several, with what it has to say or to ask. A question never stops it. */
export function SerialCamera({ scans, onLeftOut }: SerialCameraProps) {
	const { reader, notice, asked, leftOut, hasSerial } = scans;
	const tint = notice?.isRefusal ? colors.caution : colors.good;
	return (
		<View style={styles.stack}>
			<CameraPane reader={reader} />
			{(notice || asked.length === 0) && (
				<SpokenText variant="strong" color={notice ? tint : colors.onSelected}>
					{notice?.text ?? "Scan each serial number, or give a number."}
				</SpokenText>
			)}
			{asked.length > 0 && (
				<View style={styles.question}>
					<SpokenText variant="strong" isNews>
						{hasSerial
							? "Is there a serial number here? Tap it."
							: "Tap the serial number. The other boxes then need no tap."}
					</SpokenText>
					<ReadingRows readings={asked} onChoose={scans.choose} />
					<Button tone="plain" label="No serial here" onPress={scans.ignore} />
				</View>
			)}
			{leftOut.length > 0 && (
				<ActionRow
					label={`${countOf(leftOut.length, "code")} left out`}
					caption={dotted(...leftOut.slice(0, 2).map(([whole]) => whole?.code))}
					color={colors.link}
					onPress={onLeftOut}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	stack: { gap: space.small },
	question: {
		gap: space.small,
		padding: space.medium,
		borderRadius: RADIUS,
		backgroundColor: colors.card,
	},
});
