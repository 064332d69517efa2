import clamp from "lodash/clamp";
import round from "lodash/round";
import { useMemo } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { z } from "zod";
import { useRemembered } from "@/hooks/useRemembered";

export type Lens = {
	isTorchOn: boolean;
	isFront: boolean;
	/** Where the slider stands, from 0 to 1. A drag moves it without redrawing the screen. */
	zoom: SharedValue<number>;
	/** Where it was last let go. */
	savedZoom: number;
	onTorch: () => void;
	onFlip: () => void;
	onZoom: (zoom: number) => void;
	onZoomEnd: (zoom: number) => void;
};

const SWITCH = z.boolean().catch(false);
const ZOOM = z.number().min(0).max(1).catch(0);

const inRange = (zoom: number) => round(clamp(zoom, 0, 1), 2);

/** Torch, side and zoom, as the user last left them. */
export function useLens(): Lens {
	const [wantsTorch, setTorch] = useRemembered("camera.torch", SWITCH);
	const [isFront, setFront] = useRemembered("camera.front", SWITCH);
	const [savedZoom, saveZoom] = useRemembered("camera.zoom", ZOOM);
	const zoom = useSharedValue(savedZoom);
	// One object, so that a scan does not redraw the viewfinder.
	return useMemo(
		() => ({
			isTorchOn: wantsTorch && !isFront,
			isFront,
			zoom,
			savedZoom,
			onTorch: () => setTorch(!wantsTorch),
			onFlip: () => setFront(!isFront),
			onZoom: (wanted) => zoom.set(inRange(wanted)),
			onZoomEnd(wanted) {
				zoom.set(inRange(wanted));
				saveZoom(inRange(wanted));
			},
		}),
		[wantsTorch, isFront, zoom, savedZoom, setTorch, setFront, saveZoom],
	);
}
