import type { PdfFile } from "@/services/pdf/pdfFile";
import { StandardFontEmbedder } from "@/services/pdf/pdfLib";
import { hexByte, type Typeface, UNITS_PER_EM } from "@/services/pdf/typeface";

type StandardName = Parameters<typeof StandardFontEmbedder.for>[0];

/** Every PDF reader has Helvetica, with the letters of Western Europe. */
export function helvetica(
	{ context }: PdfFile,
	isBold: boolean,
): Typeface & { canShow(text: string): boolean } {
	const name = isBold ? "Helvetica-Bold" : "Helvetica";
	const embedder = StandardFontEmbedder.for(name as StandardName);
	const { encoding, font } = embedder;
	// The library measures with kerning and draws without, so its widths would be too narrow.
	const letters = new Map(
		encoding.supportedCodePoints.map((point) => {
			const { code, name } = encoding.encodeUnicodeCodePoint(point);
			const width = (font.getWidthOfGlyph(name) || 0) / UNITS_PER_EM;
			return [String.fromCodePoint(point), { hex: hexByte(code), width }];
		}),
	);

	return {
		canShow(text) {
			for (const letter of text) if (!letters.has(letter)) return false;
			return true;
		},
		widthOf(line) {
			let width = 0;
			for (const letter of line) width += letters.get(letter)?.width ?? 0;
			return width;
		},
		show(line, size) {
			let codes = "";
			for (const letter of line) codes += letters.get(letter)?.hex;
			return `/${name} ${size} Tf <${codes}> Tj`;
		},
		fonts: () => ({ [name]: embedder.embedIntoContext(context) }),
	};
}
