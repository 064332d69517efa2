import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
} from "expo-haptics";

const PULSES = {
	success: () => notificationAsync(NotificationFeedbackType.Success),
	warning: () => notificationAsync(NotificationFeedbackType.Warning),
	error: () => notificationAsync(NotificationFeedbackType.Error),
	light: () => impactAsync(ImpactFeedbackStyle.Light),
	heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export type Pulse = keyof typeof PULSES;

/** A phone may stay silent or refuse, so whatever pulses is also shown. */
export function pulse(kind: Pulse): void {
	PULSES[kind]().catch(() => {});
}
