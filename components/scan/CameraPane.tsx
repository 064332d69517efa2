import { StyleSheet, useWindowDimensions, View } from "react-native";
import { NoCamera } from "@/components/scan/NoCamera";
import { ScanCamera } from "@/components/scan/ScanCamera";
import type { CodeReader } from "@/components/scan/useCodeReader";
import { Viewfinder } from "@/components/scan/Viewfinder";
import { colors, RADIUS } from "@/constants/theme";

const SHARE_OF_SCREEN = 0.29;

/** A small camera with a window for barcodes, above what it has read. */
export function CameraPane({ reader }: { reader: CodeReader }) {
	const { height } = useWindowDimensions();
	if (reader.camera === "denied" || reader.camera === "failed")
		return (
			<View>
				<NoCamera reader={reader} isBrief />
			</View>
		);
	return (
		<View style={[styles.pane, { height: height * SHARE_OF_SCREEN }]}>
			{reader.camera === "on" && <ScanCamera {...reader} />}
			<Viewfinder lens={reader.lens} isWide />
		</View>
	);
}

const styles = StyleSheet.create({
	pane: {
		borderRadius: RADIUS,
		overflow: "hidden",
		backgroundColor: colors.card,
	},
});
