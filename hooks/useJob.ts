import { useRef, useState } from "react";
import { runReported } from "@/stores/job";
import { letScreenDraw } from "@/utils/letScreenDraw";

export type JobRunner = {
	isBusy: boolean;
	run(job: () => Promise<unknown>): Promise<void>;
};

/** Runs one job at a time, and tells the user if it fails or was cancelled. Its long steps go in `withProgress`. */
export function useJob(): JobRunner {
	const [isBusy, setBusy] = useState(false);
	const isRunning = useRef(false);

	async function run(job: () => Promise<unknown>) {
		if (isRunning.current) return;
		isRunning.current = true;
		setBusy(true);
		await runReported(async () => {
			await letScreenDraw();
			await job();
		});
		isRunning.current = false;
		setBusy(false);
	}

	return { isBusy, run };
}
