import type { SkCanvas } from "@shopify/react-native-skia";
import {
	type Label,
	type LabelLayout,
	labelLayout,
	SINGLE_LABEL,
} from "@/domain/labelLayout";
import type { Size } from "@/domain/labelStock";
import { qrCodeOf } from "@/domain/qrCode";
import type { Lettering } from "@/services/labels/sheet";
import {
	type Drawing,
	greyPng,
	greyPngUri,
} from "@/services/platform/greyCanvas";
import { loadTypesetter } from "@/services/platform/labelText";
import { loadSkia } from "@/services/platform/skia";

const SINGLE_LABEL_PIXELS = 1200;

async function labelDrawing(
	label: Label,
	size: Size,
	width: number,
): Promise<Drawing> {
	const [Skia, typeset] = await Promise.all([loadSkia(), loadTypesetter()]);
	const pixelsPerMm = width / size.width;
	const pixels = (mm: number) => Math.round(mm * pixelsPerMm);
	const layout = labelLayout(size);

	function drawCode(canvas: SkCanvas) {
		const code = qrCodeOf(label.qrId);
		const side = pixels(layout.code.width);
		// Whole pixels to a module keep every edge sharp.
		const module = Math.max(1, Math.floor(side / code.size));
		const slack = (side - module * code.size) >> 1;
		const ink = Skia.Paint();
		canvas.save();
		canvas.translate(
			pixels(layout.code.x) + slack,
			pixels(layout.code.y) + slack,
		);
		canvas.scale(module, module);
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
			const text = typeset(label, layout);
			const scale = (text.box.width * pixelsPerMm) / text.width;
			canvas.translate(pixels(text.box.x), pixels(text.box.y));
			canvas.scale(scale, scale);
			text.draw(canvas);
		},
	};
}

/** A device's label as a PNG: the code, the name and the ID, black on white. */
export async function drawLabel(label: Label): Promise<Uint8Array> {
	return greyPng(
		await loadSkia(),
		await labelDrawing(label, SINGLE_LABEL, SINGLE_LABEL_PIXELS),
	);
}

/** The address of a picture, `width` pixels wide, of a label as a sheet prints it. */
export async function previewLabel(
	label: Label,
	size: Size,
	width: number,
): Promise<string> {
	return greyPngUri(await loadSkia(), await labelDrawing(label, size, width));
}

/** Gives the function that draws a label's text alone, for a sheet. */
export async function loadLetterer() {
	const [Skia, typeset] = await Promise.all([loadSkia(), loadTypesetter()]);
	return (label: Label, layout: LabelLayout): Lettering => {
		const text = typeset(label, layout);
		return { box: text.box, png: greyPng(Skia, text) };
	};
}
