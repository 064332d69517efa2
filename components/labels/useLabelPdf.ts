import { useState } from "react";
import { z } from "zod";
import { sharePdf } from "@/actions/sharePdf";
import type { Label } from "@/domain/label/labelLayout";
import {
	isRoll,
	ROLL_KEYS,
	STOCK_KEYS,
	STOCKS,
	type StockKey,
	usualStockOn,
} from "@/domain/label/labelStock";
import { useJob } from "@/hooks/useJob";
import { useRemembered } from "@/hooks/useRemembered";
import { loadLetterer } from "@/services/labels/drawLabel";
import { regionPaper } from "@/services/platform/regionPaper";

const usualSheet = () => usualStockOn(regionPaper());
const STOCK_KEY = z.enum(STOCK_KEYS).catch(usualSheet);

/** The choices for a run of labels, and the job that shares it as a PDF. */
export function useLabelPdf(labels: readonly Label[]) {
	const [stockKey, setStockKey] = useRemembered("labels.stock", STOCK_KEY);
	const [otherKey, setOtherKey] = useRemembered("labels.otherStock", STOCK_KEY);
	const [skipped, setSkipped] = useState(0);
	const { isBusy, run } = useJob();
	const stock = STOCKS[stockKey];

	const makeAndShare = () =>
		sharePdf(`labels ${stock.name}`, async (onProgress) => {
			const letter = await loadLetterer();
			const { writeLabelPages } = await import("@/services/reports/pdfWriters");
			return writeLabelPages({ labels, stock, skipped, onProgress }, letter);
		});

	function chooseStock(key: StockKey) {
		setStockKey(key);
		if (key !== stockKey) setSkipped(0);
	}

	return {
		stockKey,
		stock,
		skipped,
		isBusy,
		chooseStock,
		/** From sheets to rolls or back, to the stock that was chosen there last. */
		switchForm() {
			const usual = isRoll(stock) ? usualSheet() : ROLL_KEYS[0];
			setOtherKey(stockKey);
			chooseStock(
				isRoll(STOCKS[otherKey]) === isRoll(stock) ? usual : otherKey,
			);
		},
		skip: setSkipped,
		share: () => run(makeAndShare),
	};
}
