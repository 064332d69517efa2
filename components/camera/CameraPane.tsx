import { StyleSheet, useWindowDimensions, View } from "react-native";
import { NoCamera } from "@/components/camera/NoCamera";
import { ScanCamera } from "@/components/camera/ScanCamera";
import type { CodeReader } from "@/components/camera/useCodeReader";
import { heightForWindow, Viewfinder } from "@/components/camera/Viewfinder";
import { colors, RADIUS } from "@/constants/theme";

const SHARE_OF_SCREEN = 0.29;

/** A small camera with a window for barcodes, above what it has read. */
export function CameraPane({ reader }: { reader: CodeReader }) {
	const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
	// The picture reaches above the pane, so that its middle is the window's.
	const top = heightForWindow(height) - height;
	if (reader.camera === "denied" || reader.camera === "failed")
		return (
			<View>
				<NoCamera {...reader} isBrief />
			</View>
		);
	return (
		<View style={[styles.pane, { height }]}>
			<View style={[StyleSheet.absoluteFill, { top }]}>
				{reader.camera === "on" && <ScanCamera {...reader} />}
			</View>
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
