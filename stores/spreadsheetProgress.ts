import { create } from "zustand";
import { announce } from "@/services/platform/announce";
import type { OnProgress } from "@/services/zip/drainPaced";

type Progress = { label: string; done: number; total: number };

/** Kept apart from the screen's state, so that a step of the bar redraws nothing else. */
export const useSpreadsheetProgress = create<{ progress?: Progress }>(
	() => ({}),
);

export function startProgress(label: string): OnProgress {
	const show: OnProgress = (done, total) =>
		useSpreadsheetProgress.setState({ progress: { label, done, total } });
	announce(label);
	show(0, 0);
	return show;
}

export function endProgress(): void {
	useSpreadsheetProgress.setState({ progress: undefined });
}
