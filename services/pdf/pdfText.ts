import { drawnTypeface, type Pen } from "@/services/pdf/drawnTypeface";
import { helvetica } from "@/services/pdf/helvetica";
import { numbers, type PdfFile } from "@/services/pdf/pdfFile";
import type { Typeface } from "@/services/pdf/typeface";
import { wrapText } from "@/services/pdf/wrapText";
import { eachPaced, restIfDue } from "@/utils/progress";
import { wellFormed } from "@/utils/wellFormed";

/** `size` is the em, in millimetres. */
export type TextStyle = { size: number; isBold?: boolean; isMuted?: boolean };

/** Text broken into lines, and ready to be put on a page. */
type SetText = {
	lines: string[];
	height: number;
	/** The operators that paint it below `top`. */
	paint(left: number, top: number, align?: "right"): string;
};

export type PdfText = Awaited<ReturnType<typeof createPdfText>>;

const LINE_HEIGHT = 1.3;
const BASELINE = 1;
const MUTED_GREY = 0.35;
const PLAIN = /^[!-~]+(?: [!-~]+)*$/;

/** As one line of whole letters. Most text is that already. */
const tidy = (text: string) =>
	PLAIN.test(text)
		? text
		: wellFormed(text)
				.normalize("NFC")
				.replace(/[\s\p{Cc}]+/gu, " ")
				.trim();

/** Sets a document's text. `loadPen` is called only if some of `texts`, which are all that it has, need it. */
export async function createPdfText(
	pdf: PdfFile,
	texts: readonly string[],
	loadPen: () => Promise<Pen>,
) {
	await restIfDue();
	const regular = helvetica(pdf, false);
	await restIfDue();
	const bold = helvetica(pdf, true);
	let needsPen = false;
	await eachPaced(texts, (text) => {
		needsPen ||= !PLAIN.test(text) && !regular.canShow(tidy(text));
	});
	const pen = needsPen ? await loadPen() : undefined;
	const drawn = pen && {
		regular: drawnTypeface(pdf, pen, false),
		bold: drawnTypeface(pdf, pen, true),
	};

	function typefaceFor(text: string, isBold = false): Typeface {
		const faces = drawn && !regular.canShow(text) ? drawn : { regular, bold };
		return isBold ? faces.bold : faces.regular;
	}

	/** What needs more than `maxLines` ends in an ellipsis. */
	function set(
		raw: string,
		{ size, isBold, isMuted }: TextStyle,
		width: number,
		maxLines: number,
	): SetText {
		const text = tidy(raw);
		const face = typefaceFor(text, isBold);
		const fits = (line: string) => face.widthOf(line) * size <= width;
		const lines = text ? wrapText(text, fits) : [];
		if (lines.length > maxLines) {
			const [last] = wrapText(lines[maxLines - 1] ?? "", (line) =>
				fits(`${line}…`),
			);
			lines.splice(maxLines - 1, lines.length, `${last}…`);
		}
		return {
			lines,
			height: Math.max(1, lines.length) * size * LINE_HEIGHT,
			paint(left, top, align) {
				if (lines.length === 0) return "";
				const shown = lines.map((line, index) => {
					const x = align ? left + width - face.widthOf(line) * size : left;
					const y = top + size * (BASELINE + index * LINE_HEIGHT);
					return `1 0 0 -1 ${numbers(x, y)} Tm ${face.show(line, size)}`;
				});
				return `BT ${isMuted ? MUTED_GREY : 0} g ${shown.join(" ")} ET`;
			},
		};
	}

	return {
		set,
		/** The fonts that the painted text names. Ask once, after the last. */
		fonts: () => ({
			...regular.fonts(),
			...bold.fonts(),
			...drawn?.regular.fonts(),
			...drawn?.bold.fonts(),
		}),
	};
}
