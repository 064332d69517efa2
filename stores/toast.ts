import { Keyboard } from "react-native";
import { create } from "zustand";
import { announce } from "@/services/platform/announce";
import { describeFailure } from "@/utils/failure";

type Toast = {
	message: string;
	isFailure?: boolean;
	action?: { label: string; onPress: () => void };
};

const SHOWN_MS = 6000;

export const useToast = create<{ toast: Toast | undefined }>(() => ({
	toast: undefined,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

function show(toast: Toast | undefined): void {
	clearTimeout(timer);
	useToast.setState({ toast });
	if (!toast) return;
	announce(toast.message);
	// A failure stays until it has been read.
	if (!toast.isFailure) timer = setTimeout(dismissToast, SHOWN_MS);
}

export function dismissToast(): void {
	show(undefined);
}

/** An Undo or a failure belongs to the screen that it came from. */
export function dismissScreenToast(): void {
	if (useToast.getState().toast?.action) dismissToast();
}

export function showToast(message: string, undo?: () => void): void {
	const onPress = () => {
		dismissToast();
		if (undo) tryOrReport(undo);
	};
	show({ message, action: undo && { label: "Undo", onPress } });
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
		if (useToast.getState().toast?.isFailure) dismissToast();
		return work();
	} catch (error) {
		reportFailure(error);
		return undefined;
	}
}
