import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, space } from "@/constants/theme";
import { qrCodeOf } from "@/domain/label/qrCode";

type QrPreviewProps = { qrId: string };

const SIDE = 174;

export const QrPreview = memo(function QrPreview({ qrId }: QrPreviewProps) {
	const { size, runs } = qrCodeOf(qrId);
	return (
		<View
			accessible
			role="img"
			aria-label={`QR code for ${qrId}`}
			style={styles.paper}
		>
			<Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
				<Path
					fill={colors.ink}
					d={runs
						.map(({ x, y, length }) => `M${x} ${y}h${length}v1h-${length}z`)
						.join("")}
				/>
			</Svg>
		</View>
	);
});

const styles = StyleSheet.create({
	paper: {
		alignSelf: "center",
		borderRadius: space.medium,
		backgroundColor: colors.paper,
	},
});
