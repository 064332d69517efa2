import { create } from "zustand";
import { announce } from "@/services/platform/announce";
import { dismissScreenToast, reportFailure, showToast } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";
import { Cancelled, type OnProgress, restIfDue } from "@/utils/progress";

type Job = { title: string; done: number; total: number; onCancel(): void };

/** Kept apart from any screen's state, so that a step of the bar redraws nothing else. */
export const useRunningJob = create<{ job?: Job }>(() => ({}));

/** Covers the screen with `title`, a bar and Cancel for as long as `work` takes. Cancel stops it at its next step. */
export async function withProgress<Result>(
	title: string,
	work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
	let isCancelled = false;
	const onCancel = () => {
		isCancelled = true;
	};
	const show = (done: number, total: number) =>
		useRunningJob.setState({ job: { title, done, total, onCancel } });
	function stopIfCancelled() {
		if (isCancelled) throw new Cancelled(title);
	}
	const onProgress: OnProgress = (done, total) => {
		stopIfCancelled();
		const rest = restIfDue();
		if (rest) show(done, total);
		return rest?.then(stopIfCancelled);
	};

	announce(title);
	show(0, 1);
	try {
		await letScreenDraw();
		return await work(onProgress);
	} finally {
		useRunningJob.setState({ job: undefined });
	}
}

/** Runs `job`, and tells the user if it fails or was cancelled. */
export async function runReported(job: () => Promise<unknown>): Promise<void> {
	dismissScreenToast();
	try {
		await job();
	} catch (error) {
		if (error instanceof Cancelled) showToast(`${error.message} was cancelled`);
		else reportFailure(error);
	}
}
