import { Keyboard } from "react-native";
import { create } from "zustand";
import { announce } from "@/services/platform/announce";
import { describeFailure } from "@/utils/failure";

type Toast = {
	message: string;
	isFailure?: boolean;
	action?: { label: string; onPress: () => void };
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

/** A failure belongs to the screen and the attempt that it came from. An Undo outlives both. */
export function dismissFailure(): void {
	if (useToast.getState().toast?.isFailure) dismissToast();
}

export function showToast(
	message: string,
	more?: Pick<Toast, "action" | "onGone">,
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
		dismissFailure();
		return work();
	} catch (error) {
		reportFailure(error);
		return undefined;
	}
}
