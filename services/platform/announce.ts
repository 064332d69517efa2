import { AccessibilityInfo } from "react-native";

/** Speaks through the phone's screen reader. A browser reads the `status` and `alert` roles in its place. */
export function announce(message: string): void {
	AccessibilityInfo.announceForAccessibility(message);
}
