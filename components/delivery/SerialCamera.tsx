import { StyleSheet, View } from "react-native";
import { CameraPane } from "@/components/camera/CameraPane";
import { ReadingRows } from "@/components/camera/ReadingRows";
import type { SerialScans } from "@/components/delivery/useSerialScans";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { SpokenText } from "@/components/ui/SpokenText";
import { colors, RADIUS, space } from "@/constants/theme";

/** The camera of Add several, with what it has to say or to ask. A question never stops it. */
export function SerialCamera({ scans }: { scans: SerialScans }) {
	const { reader, choice, notice, doubtful } = scans;
	const isChoosing = choice.readings.length > 0;
	const tint = notice?.isRefusal ? colors.caution : colors.good;
	return (
		<View style={styles.stack}>
			<CameraPane reader={reader} />
			<SpokenText
				variant="strong"
				color={notice && !isChoosing ? tint : colors.onSelected}
			>
				{isChoosing
					? "Tap the serial number. The other boxes then need no tap."
					: (notice?.text ?? "Scan each serial number, or give a number.")}
			</SpokenText>
			{isChoosing && (
				<ReadingRows readings={choice.readings} onChoose={choice.choose} />
			)}
			{doubtful && (
				<View style={styles.question}>
					<SpokenText isNews>
						{`Is ${doubtful.text} a serial number too?`}
					</SpokenText>
					<ButtonRow>
						<Button
							tone="plain"
							label="Ignore it"
							onPress={() => scans.answer(false)}
						/>
						<Button label="Add it" onPress={() => scans.answer(true)} />
					</ButtonRow>
				</View>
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
