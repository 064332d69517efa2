import { useRef, useState } from "react";
import { dismissFailure, reportFailure, showToast } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";
import { Cancelled } from "@/utils/progress";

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
		dismissFailure();
		try {
			await letScreenDraw();
			await job();
		} catch (error) {
			if (error instanceof Cancelled)
				showToast(`${error.message} was cancelled`);
			else reportFailure(error);
		} finally {
			isRunning.current = false;
			setBusy(false);
		}
	}

	return { isBusy, run };
}
