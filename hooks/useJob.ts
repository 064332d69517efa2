import { useRef, useState } from "react";
import { reportFailure } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";

/** Runs one slow job at a time, so that a double tap starts one, and tells the user if it fails. */
export function useJob(): {
	isBusy: boolean;
	run(job: () => Promise<unknown>): Promise<void>;
} {
	const [isBusy, setBusy] = useState(false);
	const isRunning = useRef(false);

	async function run(job: () => Promise<unknown>) {
		if (isRunning.current) return;
		isRunning.current = true;
		setBusy(true);
		try {
			await letScreenDraw();
			await job();
		} catch (error) {
			reportFailure(error);
		} finally {
			isRunning.current = false;
			setBusy(false);
		}
	}

	return { isBusy, run };
}
