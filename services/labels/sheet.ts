import { PDFDocument, type PDFRef, PrintScaling } from "@cantoo/pdf-lib";
import round from "lodash/round";
import {
	type Label,
	type LabelLayout,
	labelLayout,
} from "@/domain/labelLayout";
import {
	type Box,
	cellAt,
	labelsPerSheet,
	type Stock,
} from "@/domain/labelStock";
import { qrCodeOf } from "@/domain/qrCode";
import { readGreyPng } from "@/services/labels/greyPng";
import { letScreenDraw } from "@/utils/letScreenDraw";
import type { OnProgress } from "@/utils/progress";

/** A label's name and ID as a greyscale PNG, and where on the label it goes. */
export type Lettering = { png: Uint8Array; box: Box };

export type SheetJob = {
	labels: readonly Label[];
	stock: Stock;
	/** Places of the first sheet that are already used. */
	skipped: number;
	onProgress: OnProgress;
};

const POINTS_PER_MM = 72 / 25.4;

const matrix = (...values: number[]) =>
	`${values.map((value) => round(value, 5)).join(" ")} cm`;

// One path with one fill, so that no printer leaves a seam between rows.
function codeOperators(qrId: string, { x, y, width }: Box): string {
	const { size, runs } = qrCodeOf(qrId);
	const module = width / size;
	const bars = runs.map((run) => `${run.x} ${run.y} ${run.length} 1 re`);
	return `q ${matrix(module, 0, 0, module, x, y)}\n${bars.join("\n")} f Q`;
}

function embedGrey({ context }: PDFDocument, png: Uint8Array): PDFRef {
	const { width, height, deflatedRows } = readGreyPng(png);
	return context.register(
		context.stream(deflatedRows, {
			Type: "XObject",
			Subtype: "Image",
			Width: width,
			Height: height,
			ColorSpace: "DeviceGray",
			BitsPerComponent: 8,
			Filter: "FlateDecode",
			DecodeParms: { Predictor: 15, Columns: width },
		}),
	);
}

/**
 * The labels as a PDF at true size. Codes are vectors.
 * Text is a picture from `letter`, since no one font that could be embedded has every script.
 */
export async function writeSheets(
	{ labels, stock, skipped, onProgress }: SheetJob,
	letter: (label: Label, layout: LabelLayout) => Lettering,
): Promise<Uint8Array> {
	await letScreenDraw();
	const pdf = await PDFDocument.create({ updateMetadata: false });
	pdf.setTitle("Equipment labels");
	pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
	const layout = labelLayout(stock.label);
	const perSheet = labelsPerSheet(stock);
	const pageWidth = stock.paper.width * POINTS_PER_MM;
	const pageHeight = stock.paper.height * POINTS_PER_MM;

	for (let done = 0; done < labels.length; ) {
		const page = pdf.addPage([pageWidth, pageHeight]).node;
		// From here on, millimetres from the top left.
		const operators = [
			matrix(POINTS_PER_MM, 0, 0, -POINTS_PER_MM, 0, pageHeight),
		];
		let place = done === 0 ? skipped : 0;
		for (const label of labels.slice(done, done + perSheet - place)) {
			await onProgress(done, labels.length);
			const cell = cellAt(stock, place++);
			const { png, box } = letter(label, layout);
			const text = page.newXObject("Text", embedGrey(pdf, png));
			operators.push(
				`q ${matrix(1, 0, 0, 1, cell.x, cell.y)}`,
				codeOperators(label.qrId, layout.code),
				`${matrix(box.width, 0, 0, -box.height, box.x, box.y + box.height)} ${text} Do Q`,
			);
			done++;
		}
		page.addContentStream(
			pdf.context.register(pdf.context.flateStream(operators.join("\n"))),
		);
	}
	return pdf.save({ useObjectStreams: false, objectsPerTick: 200 });
}
