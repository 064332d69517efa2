import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { StyleSheet, View } from "react-native";
import type { Lens } from "@/components/scan/useLens";
import { IconButton } from "@/components/ui/IconButton";
import { Slider } from "@/components/ui/Slider";
import { colors, space } from "@/constants/theme";

type LensControlsProps = { lens: Lens };

export function LensControls({ lens }: LensControlsProps) {
	return (
		<View style={styles.row}>
			<IconButton
				label="Torch"
				role="switch"
				aria-checked={lens.isTorchOn}
				disabled={lens.isFront}
				icon={lens.isTorchOn ? Flashlight : FlashlightOff}
				fill={lens.isTorchOn ? colors.primary : colors.selected}
				onPress={lens.onTorch}
			/>
			<Slider
				label="Zoom"
				icon={ZoomIn}
				position={lens.zoom}
				value={lens.savedZoom}
				onMove={lens.onZoom}
				onRelease={lens.onZoomEnd}
			/>
			<IconButton
				label="Front camera"
				role="switch"
				aria-checked={lens.isFront}
				icon={SwitchCamera}
				fill={lens.isFront ? colors.primary : colors.selected}
				onPress={lens.onFlip}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: space.small },
});
