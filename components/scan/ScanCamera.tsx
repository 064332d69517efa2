import { CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { StyleSheet } from "react-native";
import type { Decoded } from "@/domain/scan";

export type Lens = {
	isTorchOn: boolean;
	isFront: boolean;
	/** Where the slider stands, from 0 to 1. */
	zoom: number;
	/** The same, on the scale of this phone's camera. */
	cameraZoom: number;
	onTorch: () => void;
	onFlip: () => void;
	onZoom: (zoom: number) => void;
};

export type ScanCameraProps = {
	lens: Lens;
	onFrame: (decoded: Decoded) => void;
	onCameraReady: () => void;
	onCameraError: () => void;
};

const QR_ONLY = { barcodeTypes: ["qr" as const] };

/** The live picture. The phone stays awake for as long as it is mounted. */
export function ScanCamera({
	lens,
	onFrame,
	onCameraReady,
	onCameraError,
}: ScanCameraProps) {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return (
		<CameraView
			testID="camera"
			style={StyleSheet.absoluteFill}
			facing={lens.isFront ? "front" : "back"}
			enableTorch={lens.isTorchOn}
			zoom={lens.cameraZoom}
			barcodeScannerSettings={QR_ONLY}
			// Always set: Android rebuilds its camera when this comes or goes.
			onBarcodeScanned={onFrame}
			onCameraReady={onCameraReady}
			onMountError={onCameraError}
		/>
	);
}
