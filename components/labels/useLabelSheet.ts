import { getLocales } from "expo-localization";
import { useState } from "react";
import { z } from "zod";
import { makeLabelPdf } from "@/components/labels/labelCode";
import type { Label } from "@/domain/labelLayout";
import { STOCK_KEYS, STOCKS } from "@/domain/labelStock";
import { useJob } from "@/hooks/useJob";
import { useRemembered } from "@/hooks/useRemembered";
import { shareFile } from "@/services/platform/share";
import { withProgress } from "@/stores/job";
import { fileNameFrom } from "@/utils/text";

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
	const { isBusy, run } = useJob();
	const stock = STOCKS[stockKey];

	async function makeAndShare() {
		const bytes = await withProgress("Making the PDF", async (onProgress) => {
			const pdf = await makeLabelPdf({ labels, stock, skipped, onProgress });
			await onProgress(1, 1);
			return pdf;
		});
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
		isBusy,
		chooseStock(key: typeof stockKey) {
			setStockKey(key);
			if (key !== stockKey) setSkipped(0);
		},
		skip: setSkipped,
		share: () => run(makeAndShare),
	};
}
