import {
	type Label,
	type LabelLayout,
	labelLayout,
	placeCode,
} from "@/domain/label/labelLayout";
import { cellAt, labelsPerPage, type Stock } from "@/domain/label/labelStock";
import { qrCodeOf } from "@/domain/label/qrCode";
import type { Ink } from "@/services/pdf/greyPng";
import {
	createPdf,
	numbers,
	pictureAt,
	transform,
} from "@/services/pdf/pdfFile";
import type { PDFRef } from "@/services/pdf/pdfLib";
import type { OnProgress } from "@/utils/progress";

type PagesJob = {
	labels: readonly Label[];
	stock: Stock;
	/** Places of the first page that are already used. */
	skipped: number;
	onProgress: OnProgress;
};

/** In modules. A printer inks every dot that a shape touches, so an edge right on the grid would gain a row. */
const OFF_THE_DOT = 0.005;

// One path with one fill, so that no printer leaves a seam between rows.
function codeOperators(qrId: string, layout: LabelLayout): string {
	const { size, runs } = qrCodeOf(qrId);
	const { x, y, module } = placeCode(layout.code, size, layout.dpi);
	const inset = layout.dpi ? OFF_THE_DOT : 0;
	const bars = runs.map(
		(run) =>
			`${numbers(run.x + inset, run.y + inset, run.length - 2 * inset, 1 - 2 * inset)} re`,
	);
	return `q ${transform(module, 0, 0, module, x, y)}\n${bars.join("\n")} f Q`;
}

/**
 * The labels as a PDF at true size. Codes are vectors.
 * Text is a picture from `letter`, since no one font that could be embedded has every script.
 */
export async function writeLabelPages(
	{ labels, stock, skipped, onProgress }: PagesJob,
	letter: (label: Label, layout: LabelLayout) => Ink,
): Promise<Uint8Array> {
	const pdf = createPdf({
		title: "Equipment labels",
		paper: stock.paper,
		isTrueSize: true,
	});
	const layout = labelLayout(stock.label);
	const perPage = labelsPerPage(stock);

	for (let done = 0; done < labels.length; ) {
		const operators: string[] = [];
		const pictures: Record<string, PDFRef> = {};
		let place = done === 0 ? skipped : 0;
		for (const label of labels.slice(done, done + perPage - place)) {
			await onProgress(done, labels.length);
			const cell = cellAt(stock, place++);
			const { png, box } = letter(label, layout);
			const name = `Text${place}`;
			pictures[name] = pdf.addPicture(png);
			operators.push(
				`q ${transform(1, 0, 0, 1, cell.x, cell.y)}`,
				codeOperators(label.qrId, layout),
				`${pictureAt(name, box)} Q`,
			);
			done++;
		}
		pdf.addPage(operators, pdf.context.obj({ XObject: pictures }));
	}
	return pdf.save();
}
