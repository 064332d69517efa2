import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { StyleSheet, View } from "react-native";
import type { Lens } from "@/components/camera/useLens";
import { IconButton } from "@/components/ui/IconButton";
import { Slider } from "@/components/ui/Slider";
import { colors, space } from "@/constants/theme";

type LensControlsProps = { lens: Lens; hasSlider: boolean };

/** Floats over the picture: torch and flip in its top corners, and the zoom at its foot. */
export function LensControls({ lens, hasSlider }: LensControlsProps) {
	return (
		<>
			<IconButton
				label="Torch"
				role="switch"
				aria-checked={lens.isTorchOn}
				disabled={lens.isFront}
				icon={lens.isTorchOn ? Flashlight : FlashlightOff}
				fill={lens.isTorchOn ? colors.primary : colors.scrim}
				onPress={lens.onTorch}
				style={styles.torch}
			/>
			<IconButton
				label="Front camera"
				role="switch"
				aria-checked={lens.isFront}
				icon={SwitchCamera}
				fill={lens.isFront ? colors.primary : colors.scrim}
				onPress={lens.onFlip}
				style={styles.flip}
			/>
			{hasSlider && (
				<View style={styles.zoom}>
					<Slider
						label="Zoom"
						icon={ZoomIn}
						position={lens.zoom}
						value={lens.savedZoom}
						onMove={lens.onZoom}
						onRelease={lens.onZoomEnd}
					/>
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	torch: { position: "absolute", top: space.small, left: space.small },
	flip: { position: "absolute", top: space.small, right: space.small },
	zoom: {
		position: "absolute",
		bottom: space.small,
		alignSelf: "center",
		flexDirection: "row",
		width: 232,
	},
});
