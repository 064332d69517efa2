import { getLocales } from "expo-localization";
import throttle from "lodash/throttle";
import { useCallback, useEffect, useRef, useState } from "react";
import { z } from "zod";
import { makeLabelPdf } from "@/components/labels/labelCode";
import type { Label } from "@/domain/labelLayout";
import { STOCK_KEYS, STOCKS } from "@/domain/labelStock";
import { useJob } from "@/hooks/useJob";
import { useRemembered } from "@/hooks/useRemembered";
import { shareFile } from "@/services/platform/share";
import { fileNameFrom } from "@/utils/text";

const PROGRESS_MS = 200;
const LETTER_REGIONS = ["US", "CA", "MX"];

const STOCK_KEY = z
	.enum(STOCK_KEYS)
	.catch(() =>
		LETTER_REGIONS.includes(getLocales()[0].regionCode ?? "")
			? "5160"
			: "L7160",
	);

/** The choices for a run of labels, and the job that shares it as a PDF. */
export function useLabelSheet(labels: readonly Label[]) {
	const [stockKey, setStockKey] = useRemembered("labels.stock", STOCK_KEY);
	const [skipped, setSkipped] = useState(0);
	const [done, setDone] = useState(0);
	const { isBusy, run } = useJob();
	const isCancelled = useRef(false);
	const stock = STOCKS[stockKey];

	const cancel = useCallback(() => {
		isCancelled.current = true;
	}, []);
	useEffect(() => cancel, [cancel]);

	async function makeAndShare() {
		const bytes = await makeLabelPdf({
			labels,
			stock,
			skipped,
			onProgress: throttle(setDone, PROGRESS_MS, { trailing: false }),
			isCancelled: () => isCancelled.current,
		});
		if (!bytes || isCancelled.current) return;
		await shareFile({
			name: fileNameFrom(`labels ${stock.name}`, "pdf"),
			mimeType: "application/pdf",
			bytes,
		});
	}

	return {
		stockKey,
		stock,
		skipped,
		/** How many labels are ready, while the PDF is being made. */
		done: isBusy ? done : undefined,
		chooseStock(key: typeof stockKey) {
			setStockKey(key);
			if (key !== stockKey) setSkipped(0);
		},
		skip: setSkipped,
		share() {
			isCancelled.current = false;
			setDone(0);
			void run(makeAndShare);
		},
		cancel,
	};
}
