import { useEffect, useRef, useState } from "react";
import { useJob } from "@/hooks/useJob";
import type { OnProgress } from "@/services/backup/backupLayout";
import { dismissScreenToast } from "@/stores/toast";
import { createPace } from "@/utils/pace";

type JobProgress = { title: string; done: number; total: number };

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
		const pace = createPace();
		async function onProgress(done: number, total: number) {
			if (pace.isDue()) {
				setProgress({ title, done, total });
				await pace.rest();
			}
			if (isCancelled.current) throw new Cancelled();
		}
		try {
			setProgress({ title, done: 0, total: 1 });
			await pace.rest();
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
