import {
	AccessibilityInfo,
	type GestureResponderEvent,
	Platform,
} from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

type Touch = { at: number; x: number; y: number };

let current: Touch | undefined;
let accepted: (Touch & { repeats: boolean }) | undefined;
let hasScreenReader = false;

/** Whether the next touch could be the second of a double tap. */
export const useIsJustTapped = create(() => false);
let lapse: ReturnType<typeof setTimeout> | undefined;

function setJustTapped(isSo: boolean): void {
	clearTimeout(lapse);
	useIsJustTapped.setState(isSo);
	if (isSo) lapse = setTimeout(setJustTapped, DOUBLE_TAP_MS, false);
}

// VoiceOver acts through made-up touches. Android's reader and a browser's send none.
if (Platform.OS === "ios") {
	const follow = (isOn: boolean) => {
		hasScreenReader = isOn;
	};
	void AccessibilityInfo.isScreenReaderEnabled().then(follow);
	AccessibilityInfo.addEventListener("screenReaderChanged", follow);
}

/** For `onStartShouldSetResponderCapture`. The touch's own time counts: a busy app hears of it late. */
export function noteTouch({ nativeEvent }: GestureResponderEvent): false {
	current = {
		at: nativeEvent.timestamp,
		x: nativeEvent.pageX,
		y: nativeEvent.pageY,
	};
	return false;
}

/** A browser's key press or screen reader. The last touch, which may have been a scroll, has no part in it. */
function isWithoutTouch(event: GestureResponderEvent | undefined): boolean {
	const { detail } = (event?.nativeEvent ?? {}) as { detail?: number };
	return hasScreenReader || detail === 0;
}

/**
 * Whether the touch that has just ended counts. The second of a double tap does not, whatever now lies under
 * the finger, unless both are on a control that `repeats`.
 */
export function acceptTouch(
	event?: GestureResponderEvent,
	repeats = false,
): boolean {
	const touch = current;
	current = undefined;
	if (!touch || isWithoutTouch(event)) return true;
	const isSecond =
		accepted !== undefined &&
		touch.at - accepted.at < DOUBLE_TAP_MS &&
		Math.hypot(touch.x - accepted.x, touch.y - accepted.y) <=
			DOUBLE_TAP_DISTANCE;
	if (isSecond && !(repeats && accepted?.repeats)) return false;
	accepted = { ...touch, repeats };
	setJustTapped(!repeats);
	return true;
}
