import { useCallback } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

/**
 * Keeps the middle of the picture in the window. A card pushes the window up, and would otherwise hide
 * the very label that it speaks of. Nothing redraws for it.
 */
export function useAim() {
	const screenHeight = useSharedValue(0);
	const areaTop = useSharedValue(0);
	const windowMiddle = useSharedValue(0);
	return {
		pictureStyle: useAnimatedStyle(() => {
			const lift = screenHeight.get() / 2 - areaTop.get() - windowMiddle.get();
			const isMeasured = windowMiddle.get() > 0;
			return {
				transform: [{ translateY: isMeasured ? -Math.max(0, lift) : 0 }],
			};
		}),
		onScreenLayout: ({ nativeEvent }: LayoutChangeEvent) =>
			screenHeight.set(nativeEvent.layout.height),
		/** The area that holds the window. */
		onAreaLayout: ({ nativeEvent }: LayoutChangeEvent) =>
			areaTop.set(nativeEvent.layout.y),
		onWindowMoved: useCallback(
			(middle: number) => windowMiddle.set(middle),
			[windowMiddle],
		),
	};
}
