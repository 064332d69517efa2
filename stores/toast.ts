import { Keyboard } from "react-native";
import { create } from "zustand";
import { announce } from "@/services/platform/announce";
import { describeFailure } from "@/utils/failure";

type Toast = {
	message: string;
	isFailure?: boolean;
	action?: { label: string; onPress: () => void };
	/** Like a failure, it belongs to the screen that it came from. */
	staysOnScreen?: boolean;
	/** The recent change whose Undo it offers. */
	changeId?: number;
};

const SHOWN_MS = 6000;

/** `hasLapsed`: the last one went by itself. Its room stays until the user acts, so that nothing moves under a finger. */
export const useToast = create<{ toast?: Toast; hasLapsed?: boolean }>(
	() => ({}),
);

let timer: ReturnType<typeof setTimeout> | undefined;

function show(toast: Toast | undefined, hasLapsed = false): void {
	clearTimeout(timer);
	useToast.setState({ toast, hasLapsed });
	if (!toast) return;
	announce(toast.message);
	// A failure stays until it has been read.
	if (!toast.isFailure)
		timer = setTimeout(() => show(undefined, true), SHOWN_MS);
}

export function dismissToast(): void {
	show(undefined);
}

/** For when the screen changes, or something new is tried. An Undo outlives both. */
export function dismissScreenToast(): void {
	const { toast, hasLapsed } = useToast.getState();
	if (hasLapsed || toast?.isFailure || toast?.staysOnScreen) dismissToast();
}

export function showToast(
	message: string,
	more?: Pick<Toast, "action" | "staysOnScreen" | "changeId">,
): void {
	show({ message, ...more });
}

export function reportFailure(error: unknown): void {
	// It would hide the message.
	Keyboard.dismiss();
	show({
		message: describeFailure(error),
		isFailure: true,
		action: { label: "OK", onPress: dismissToast },
	});
}

/** Runs `work`, and tells the user if it fails. */
export function tryOrReport<Result>(work: () => Result): Result | undefined {
	try {
		dismissScreenToast();
		return work();
	} catch (error) {
		reportFailure(error);
		return undefined;
	}
}
