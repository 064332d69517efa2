import type { Label, LabelLayout } from "@/domain/label/labelLayout";
import type { Box } from "@/domain/label/paper";
import type { Drawing } from "@/services/platform/greyCanvas";
import {
	LINE_HEIGHT,
	loadLettering,
	type Paragraph,
} from "@/services/platform/lettering";

/** A label's name, ID and serial, and where on the label they lie. Draw it once: that frees it. */
type LabelText = Drawing & { box: Box };

/** Pixels to the name's em: 300 to 490 dpi, by the label's size. */
const EM = 44;
const ID_SIZE = 0.88 * EM;
const SMALL_SIZE = 0.76 * EM;
const SERIAL_SIZE = 0.7 * EM;
/** However long the ID, the name keeps this many lines. */
const NAME_LINES = 2;
const GAP = Math.ceil(0.2 * EM);
/** Room for accents and overhangs that reach outside their line. */
const BLEED = 4;

const linesIn = (height: number, fontSize: number) =>
	Math.floor(height / Math.ceil(fontSize * LINE_HEIGHT));
const heightOf = (paragraph: Paragraph) => Math.ceil(paragraph.getHeight());
const oneLine = (text: string) => text.replace(/\s+/g, " ");

/** Skia would leave "S/N" alone on the first line. This breaks near the middle, after a hyphen if one is close. */
function inTwoLines(text: string): string {
	const letters = [...text];
	const middle = Math.ceil(letters.length / 2);
	const at =
		[0, 1, -1, 2, -2]
			.map((shift) => middle + shift)
			.find((place) => letters[place - 1] === "-") ?? middle;
	return `${letters.slice(0, at).join("")}\n${letters.slice(at).join("")}`;
}

/**
 * Gives the function that sets a label's text. A name or ID that does not fit is first made smaller, then cut with
 * an ellipsis. The serial takes what room they leave, whole or not at all: like devices differ only at its end.
 */
export async function loadTypesetter() {
	const paragraphOf = await loadLettering();

	return (
		{ name, qrId, serial }: Label,
		{ text: room, nameSize }: LabelLayout,
	): LabelText => {
		const pixelsPerMm = EM / nameSize;
		const roomWidth = Math.floor(room.width * pixelsPerMm) - 2 * BLEED;
		const roomHeight = Math.floor(room.height * pixelsPerMm) - 2 * BLEED;

		const cut = (text: string, fontSize: number, lines: number) =>
			paragraphOf(text, {
				fontSize,
				width: roomWidth,
				maxLines: Math.max(1, lines),
				isBold: true,
			});

		function whole(text: string, size: number, lines: number) {
			const paragraph = cut(text, size, lines + 1);
			if (paragraph.getHeight() < (lines + 0.5) * size * LINE_HEIGHT)
				return paragraph;
			paragraph.dispose();
			return undefined;
		}

		const id =
			whole(qrId, ID_SIZE, 1) ??
			cut(qrId, SMALL_SIZE, linesIn(roomHeight - GAP, SMALL_SIZE) - NAME_LINES);
		const forName = roomHeight - heightOf(id) - GAP;
		const title =
			whole(oneLine(name), EM, linesIn(forName, EM)) ??
			cut(oneLine(name), SMALL_SIZE, linesIn(forName, SMALL_SIZE));
		const spareLines = linesIn(forName - heightOf(title) - GAP, SERIAL_SIZE);
		const serialText = serial && spareLines > 0 && `S/N ${oneLine(serial)}`;
		const serialLine =
			serialText &&
			(whole(serialText, SERIAL_SIZE, 1) ??
				(spareLines > 1 && whole(inTwoLines(serialText), SERIAL_SIZE, 2)));
		const parts = serialLine ? [title, id, serialLine] : [title, id];

		const longest = Math.max(...parts.map((part) => part.getLongestLine()));
		const tall = parts.reduce((sum, part) => sum + GAP + heightOf(part), -GAP);
		const width = Math.min(Math.ceil(longest), roomWidth) + 2 * BLEED;
		const height = Math.min(tall, roomHeight) + 2 * BLEED;
		return {
			width,
			height,
			box: {
				x: room.x,
				y: room.y + (room.height - height / pixelsPerMm) / 2,
				width: width / pixelsPerMm,
				height: height / pixelsPerMm,
			},
			draw(canvas) {
				let top = BLEED;
				for (const part of parts) {
					part.paint(canvas, BLEED, top);
					top += heightOf(part) + GAP;
					part.dispose();
				}
			},
		};
	};
}
