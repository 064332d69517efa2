import { CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { use, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { CameraTurn } from "@/components/camera/CameraTurn";
import type { Lens } from "@/components/camera/useLens";
import { IsCovered } from "@/components/ui/ScreenFrame";
import { BARCODE_TYPES, type Decoded, wasAskedFor } from "@/domain/scan/scan";

export type ScanCameraProps = {
	lens: Lens;
	readsBarcodes: boolean;
	onFrame: (decoded: Decoded) => void;
	onCameraReady: () => void;
	onCameraError: () => void;
};

const QR_ONLY = { barcodeTypes: ["qr" as const] };
const WITH_BARCODES = { barcodeTypes: ["qr" as const, ...BARCODE_TYPES] };

// The camera's own 0 to 1 runs far past what reads a label. These spans give about 1× to 5×:
// iOS raises its largest factor to that power; Android multiplies it, so its first tenth does nothing.
const [NEAREST, FARTHEST] = Platform.select<[number, number]>({
	ios: [0, 0.35],
	android: [0.1, 0.5],
	default: [0, 1],
});

/** The live picture. It stops by itself under another screen, so that its own screen need not redraw then. */
export function ScanCamera(props: ScanCameraProps) {
	if (use(IsCovered)) return null;
	// iOS sets the torch once for each session, and Android the formats, so a change starts a new one.
	const key = `${props.lens.isFront} ${props.readsBarcodes}`;
	return (
		<CameraTurn key={key}>
			<Session {...props} />
		</CameraTurn>
	);
}

function Session({
	lens,
	readsBarcodes,
	onFrame,
	onCameraReady,
	onCameraError,
}: ScanCameraProps) {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	const [isReady, setReady] = useState(false);
	const { zoom: slider } = lens;
	const [zoom, setZoom] = useState(lens.savedZoom);
	// Only this view follows a drag.
	useAnimatedReaction(
		() => slider.get(),
		(moved, before) => {
			if (before !== null && moved !== before) scheduleOnRN(setZoom, moved);
		},
	);
	return (
		<CameraView
			testID="camera"
			style={StyleSheet.absoluteFill}
			facing={lens.isFront ? "front" : "back"}
			// iOS ignores a torch that is asked for before the session runs.
			enableTorch={lens.isTorchOn && isReady}
			zoom={zoom && NEAREST + zoom * (FARTHEST - NEAREST)}
			barcodeScannerSettings={readsBarcodes ? WITH_BARCODES : QR_ONLY}
			// Always set: Android rebuilds its camera when this comes or goes.
			onBarcodeScanned={(decoded) => {
				if (wasAskedFor(decoded, readsBarcodes)) onFrame(decoded);
			}}
			onCameraReady={() => {
				setReady(true);
				onCameraReady();
			}}
			onMountError={onCameraError}
		/>
	);
}
