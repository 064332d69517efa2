import { useEffect, useState } from "react";
import type { Label } from "@/domain/label/labelLayout";
import { labelsPerPage, type Stock } from "@/domain/label/labelStock";
import { previewLabel } from "@/services/labels/drawLabel";
import { reportFailure } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";

/** The first label is also shown enlarged. */
const FIRST_WIDTH = 900;
const OTHER_WIDTH = 320;
const NONE: string[] = [];

/** Pictures of the labels that can be on the first page, arriving a row at a time. Drawing waits while `isPaused`. */
export function useLabelPictures(
	labels: readonly Label[],
	stock: Stock,
	isPaused: boolean,
): string[] {
	const [drawn, setDrawn] = useState({ labels, stock, uris: NONE });
	const uris =
		drawn.labels === labels && drawn.stock === stock ? drawn.uris : NONE;

	useEffect(() => {
		const end = Math.min(uris.length + stock.across, labelsPerPage(stock));
		const row = labels.slice(uris.length, end);
		if (isPaused || row.length === 0) return;
		let isWanted = true;
		async function drawRow() {
			const next = [...uris];
			for (const label of row) {
				await letScreenDraw();
				if (!isWanted) return;
				const width = next.length === 0 ? FIRST_WIDTH : OTHER_WIDTH;
				next.push(await previewLabel(label, stock.label, width));
			}
			if (isWanted) setDrawn({ labels, stock, uris: next });
		}
		drawRow().catch(reportFailure);
		return () => {
			isWanted = false;
		};
	}, [labels, stock, isPaused, uris]);

	return uris;
}
