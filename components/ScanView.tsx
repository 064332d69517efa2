import { CameraView } from "expo-camera";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import CameraOff from "lucide-react-native/icons/camera-off";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ToastSlot } from "@/components/ui/Toast";
import { CONTENT_WIDTH, colors, RADIUS, space } from "@/constants/theme";
import type { Decoded } from "@/domain/scan";

export type ScanControls = {
	camera: "off" | "on" | "denied";
	onFrame: (decoded: Decoded) => void;
	onCameraReady: () => void;
	onFromPhoto: () => void;
	onOpenSettings: () => void;
};

type ScanViewProps = {
	title: string;
	controls: ScanControls;
	onBack: () => void;
	/** Stands under the title. */
	status?: ReactNode;
	/** What the last scan found. */
	children?: ReactNode;
};

const QR_ONLY = { barcodeTypes: ["qr" as const] };

/** The full-bleed camera and its controls, for looking up a device and for a round alike. */
export function ScanView({
	title,
	controls,
	onBack,
	status,
	children,
}: ScanViewProps) {
	const insets = useSafeAreaInsets();
	return (
		<View style={styles.screen}>
			{controls.camera === "on" && (
				<CameraView
					testID="camera"
					style={StyleSheet.absoluteFill}
					barcodeScannerSettings={QR_ONLY}
					onBarcodeScanned={controls.onFrame}
					onCameraReady={controls.onCameraReady}
				/>
			)}
			<View
				style={[
					styles.controls,
					{
						paddingTop: insets.top + space.small,
						paddingBottom: insets.bottom + space.medium,
					},
				]}
			>
				<View style={styles.top}>
					<IconButton
						label="Back"
						icon={ArrowLeft}
						fill={colors.panel}
						onPress={onBack}
					/>
					<AppText role="heading" variant="subtitle">
						{title}
					</AppText>
				</View>
				{status}
				<View style={styles.middle}>
					{controls.camera === "denied" ? (
						<EmptyState
							icon={CameraOff}
							title="The camera is not allowed"
							message="The camera reads the QR labels on your equipment. Allow it in system settings, or scan a saved picture."
						>
							<Button label="Open settings" onPress={controls.onOpenSettings} />
						</EmptyState>
					) : (
						<View style={styles.window} />
					)}
					<ToastSlot />
				</View>
				{children}
				<Button
					tone="plain"
					label="From photo"
					icon={ImageIcon}
					onPress={controls.onFromPhoto}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: colors.screen },
	controls: {
		flex: 1,
		width: "100%",
		maxWidth: CONTENT_WIDTH,
		alignSelf: "center",
		gap: space.small,
		paddingHorizontal: space.medium,
	},
	top: { flexDirection: "row", alignItems: "center", gap: space.medium },
	middle: { flex: 1, justifyContent: "center" },
	window: {
		alignSelf: "center",
		width: 220,
		height: 220,
		maxHeight: "100%",
		borderRadius: RADIUS,
		borderWidth: 2,
		borderColor: colors.text,
	},
});
