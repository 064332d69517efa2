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
	onGone?: () => void;
};

const SHOWN_MS = 6000;

export const useToast = create<{ toast: Toast | undefined }>(() => ({
	toast: undefined,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

function show(toast: Toast | undefined): void {
	clearTimeout(timer);
	const gone = useToast.getState().toast;
	useToast.setState({ toast });
	gone?.onGone?.();
	if (!toast) return;
	announce(toast.message);
	// A failure stays until it has been read.
	if (!toast.isFailure) timer = setTimeout(dismissToast, SHOWN_MS);
}

export function dismissToast(): void {
	show(undefined);
}

/** For when the screen changes, or something new is tried. An Undo outlives both. */
export function dismissScreenToast(): void {
	const { toast } = useToast.getState();
	if (toast?.isFailure || toast?.staysOnScreen) dismissToast();
}

export function showToast(
	message: string,
	more?: Pick<Toast, "action" | "staysOnScreen" | "onGone">,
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
