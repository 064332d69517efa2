import {
	type Label,
	type LabelLayout,
	labelLayout,
	placeCode,
	SINGLE_LABEL,
} from "@/domain/label/labelLayout";
import type { LabelSize } from "@/domain/label/labelStock";
import { MM_PER_INCH } from "@/domain/label/paper";
import { qrCodeOf } from "@/domain/label/qrCode";
import { loadTypesetter } from "@/services/labels/labelText";
import type { Ink } from "@/services/pdf/greyPng";
import {
	type Canvas,
	type Drawing,
	greyPng,
	greyPngUri,
} from "@/services/platform/greyCanvas";
import { loadSkia } from "@/services/platform/skia";
import { restIfDue } from "@/utils/progress";

const SINGLE_LABEL_PIXELS = 1200;

async function labelDrawing(
	label: Label,
	size: LabelSize,
	width: number,
): Promise<Drawing> {
	const [Skia, typeset] = await Promise.all([loadSkia(), loadTypesetter()]);
	const pixelsPerMm = width / size.width;
	const pixels = (mm: number) => Math.round(mm * pixelsPerMm);
	const layout = labelLayout(size);
	const code = qrCodeOf(label.qrId);
	const text = typeset(label, layout);
	await restIfDue();

	function drawCode(canvas: Canvas) {
		// Whole pixels to a module keep every edge sharp.
		const at = placeCode(layout.code, code.size, pixelsPerMm * MM_PER_INCH);
		const ink = Skia.Paint();
		canvas.save();
		canvas.translate(pixels(at.x), pixels(at.y));
		canvas.scale(pixels(at.module), pixels(at.module));
		for (const { x, y, length } of code.runs)
			canvas.drawRect({ x, y, width: length, height: 1 }, ink);
		canvas.restore();
		ink.dispose();
	}

	return {
		width,
		height: pixels(size.height),
		draw(canvas) {
			drawCode(canvas);
			const scale = (text.box.width * pixelsPerMm) / text.width;
			canvas.translate(pixels(text.box.x), pixels(text.box.y));
			canvas.scale(scale, scale);
			text.draw(canvas);
		},
	};
}

/** A device's label as a PNG: the code, the name, the ID and the serial, black on white. */
export async function drawLabel(label: Label): Promise<Uint8Array> {
	return greyPng(
		await loadSkia(),
		await labelDrawing(label, SINGLE_LABEL, SINGLE_LABEL_PIXELS),
	);
}

/** The address of a picture, `width` pixels wide, of a label as a stock prints it. */
export async function previewLabel(
	label: Label,
	size: LabelSize,
	width: number,
): Promise<string> {
	return greyPngUri(await loadSkia(), await labelDrawing(label, size, width));
}

/** Gives the function that draws a label's text alone, for a page. */
export async function loadLetterer() {
	const [Skia, typeset] = await Promise.all([loadSkia(), loadTypesetter()]);
	return (label: Label, layout: LabelLayout): Ink => {
		const text = typeset(label, layout);
		return { box: text.box, png: greyPng(Skia, text) };
	};
}
