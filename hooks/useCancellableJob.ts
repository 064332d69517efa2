import { useEffect, useRef, useState } from "react";
import { useJob } from "@/hooks/useJob";
import type { OnProgress } from "@/services/backup/archive";
import { dismissScreenToast } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";

type JobProgress = { title: string; done: number; total: number };

/** A pause costs a frame on a phone, so a job works this long between two. */
const WORK_MS = 50;

class Cancelled extends Error {}

/** One long job at a time, with its progress. Cancelling it, or leaving the screen, stops it at its next step. */
export function useCancellableJob() {
	const job = useJob();
	const [progress, setProgress] = useState<JobProgress>();
	const isCancelled = useRef(false);
	const [cancel] = useState(() => () => {
		isCancelled.current = true;
	});
	useEffect(() => cancel, [cancel]);

	/** Shows `title` and a bar for as long as `work` takes. */
	async function withProgress<Result>(
		title: string,
		work: (onProgress: OnProgress) => Promise<Result>,
	): Promise<Result> {
		isCancelled.current = false;
		let drawnAt = 0;
		async function onProgress(done: number, total: number) {
			if (performance.now() - drawnAt > WORK_MS) {
				setProgress({ title, done, total });
				await letScreenDraw();
				drawnAt = performance.now();
			}
			if (isCancelled.current) throw new Cancelled();
		}
		try {
			await onProgress(0, 1);
			return await work(onProgress);
		} finally {
			setProgress(undefined);
		}
	}

	const run = (work: () => Promise<unknown>) =>
		void job.run(async () => {
			dismissScreenToast();
			await work().catch((error) => {
				if (!(error instanceof Cancelled)) throw error;
			});
		});

	return { isBusy: job.isBusy, progress, run, withProgress, cancel };
}

export type CancellableJob = ReturnType<typeof useCancellableJob>;
