import clamp from "lodash/clamp";
import round from "lodash/round";
import { Platform } from "react-native";
import { z } from "zod";
import type { Lens } from "@/components/scan/ScanCamera";
import { useRemembered } from "@/hooks/useRemembered";

const SWITCH = z.boolean().catch(false);
const ZOOM = z.number().min(0).max(1).catch(0);

// The camera's own 0 to 1 runs far past what reads a label. These spans give about 1× to 5×:
// iOS raises its largest factor to that power; Android multiplies it, so its first tenth does nothing.
const [NEAREST, FARTHEST] = Platform.select<[number, number]>({
	ios: [0, 0.35],
	android: [0.1, 0.5],
	default: [0, 1],
});

/** Torch, side and zoom, as the user last left them. */
export function useLens(): Lens {
	const [wantsTorch, setTorch] = useRemembered("camera.torch", SWITCH);
	const [isFront, setFront] = useRemembered("camera.front", SWITCH);
	const [zoom, setZoom] = useRemembered("camera.zoom", ZOOM);
	return {
		isTorchOn: wantsTorch && !isFront,
		isFront,
		zoom,
		cameraZoom: zoom && NEAREST + zoom * (FARTHEST - NEAREST),
		onTorch: () => setTorch(!wantsTorch),
		onFlip: () => setFront(!isFront),
		onZoom: (wanted) => setZoom(round(clamp(wanted, 0, 1), 2)),
	};
}
