import chunk from "lodash/chunk";
import memoize from "lodash/memoize";
import type { Ink } from "@/services/pdf/greyPng";
import { numbers, type PdfFile, transform } from "@/services/pdf/pdfFile";
import { PDFHexString, type PDFRef } from "@/services/pdf/pdfLib";
import { hexByte, type Typeface, UNITS_PER_EM } from "@/services/pdf/typeface";

/** Draws text in any script. Its measures are in ems, from the start of the baseline. */
export type Pen = {
	widthOf(text: string, isBold: boolean): number;
	draw(text: string, isBold: boolean): Ink;
};

/** A map from codes to Unicode takes at most 100 in one block. */
const GLYPHS_PER_FONT = 100;
/** Readers give the code 32 the spacing of a word's end, and some take lower ones for controls. */
const FIRST_CODE = 33;

/** Letters that look the same beside any other: Latin, Greek, Cyrillic, Chinese, Japanese, Korean and signs. */
const STAND_ALONE =
	/^[ -\u02ff\u0370-\u0482\u048a-\u052f\u1e00-\u1fff\u2010-\u2027\u2030-\u205e\u20a0-\u20cf\u2100-\u27bf\u3000-\u3029\u3030-\u3096\u309b-\u9fff\uac00-\ud7a3\uff00-\uffef]*$/;

/** A line whose letters join, stack or run from the right is drawn as one glyph. */
const glyphsIn = (line: string) =>
	STAND_ALONE.test(line) ? [...line] : [line];

type Glyph = { text: string; width: number; picture: PDFRef; drawing: PDFRef };

function unicodeMap(glyphs: readonly Glyph[]): string {
	const pairs = glyphs.map(({ text }, index) => {
		// The library starts UTF-16 with a byte order mark, which a map must not have.
		const utf16 = PDFHexString.fromText(text).asString().slice(4);
		return `<${hexByte(FIRST_CODE + index)}> <${utf16}>`;
	});
	return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
${pairs.length} beginbfchar\n${pairs.join("\n")}\nendbfchar
endcmap CMapName currentdict /CMap defineresource pop end end`;
}

/**
 * For what Helvetica lacks: fonts made here (Type 3), whose glyphs are pictures from `pen`.
 * Each letter is drawn once however often it is used, and the text can still be selected and searched.
 */
export function drawnTypeface(
	pdf: PdfFile,
	pen: Pen,
	isBold: boolean,
): Typeface {
	const { context } = pdf;
	const glyphs: Glyph[] = [];
	const fontName = (font: number) => `Drawn${isBold ? "Bold" : ""}${font}`;
	const widthOfGlyph = memoize((text: string) => pen.widthOf(text, isBold));

	const placeOf = memoize((text: string) => {
		const { png, box } = pen.draw(text, isBold);
		const width = Math.round(widthOfGlyph(text) * UNITS_PER_EM);
		// A glyph's own `y` runs upwards.
		const frame = [box.width, 0, 0, box.height, box.x, -box.y - box.height];
		const operators = `${numbers(width)} 0 d0 ${transform(...frame.map((ems) => ems * UNITS_PER_EM))} /g${glyphs.length % GLYPHS_PER_FONT} Do`;
		const drawing = context.register(context.stream(operators));
		return glyphs.push({ text, width, picture: pdf.addInk(png), drawing }) - 1;
	});

	function fontOf(own: readonly Glyph[]): PDFRef {
		const byName = (part: "picture" | "drawing") =>
			Object.fromEntries(own.map((glyph, index) => [`g${index}`, glyph[part]]));
		const drawings = byName("drawing");
		const widest = Math.max(...own.map(({ width }) => width));
		const font = context.obj({
			Type: "Font",
			Subtype: "Type3",
			FontBBox: [
				-UNITS_PER_EM / 4,
				-UNITS_PER_EM / 2,
				widest + UNITS_PER_EM / 4,
				1.25 * UNITS_PER_EM,
			],
			FontMatrix: [1 / UNITS_PER_EM, 0, 0, 1 / UNITS_PER_EM, 0, 0],
			FirstChar: FIRST_CODE,
			LastChar: FIRST_CODE + own.length - 1,
			Widths: own.map(({ width }) => width),
			Encoding: { Differences: [FIRST_CODE, ...Object.keys(drawings)] },
			CharProcs: drawings,
			Resources: { XObject: byName("picture") },
			ToUnicode: context.register(context.stream(unicodeMap(own))),
		});
		return context.register(font);
	}

	return {
		widthOf: (line) =>
			glyphsIn(line).reduce((sum, text) => sum + widthOfGlyph(text), 0),
		show(line, size) {
			const runs: { font: number; codes: string }[] = [];
			for (const text of glyphsIn(line)) {
				const place = placeOf(text);
				const font = Math.floor(place / GLYPHS_PER_FONT);
				const code = hexByte(FIRST_CODE + (place % GLYPHS_PER_FONT));
				const run = runs[runs.length - 1];
				if (run?.font === font) run.codes += code;
				else runs.push({ font, codes: code });
			}
			return runs
				.map(({ font, codes }) => `/${fontName(font)} ${size} Tf <${codes}> Tj`)
				.join(" ");
		},
		fonts: () =>
			Object.fromEntries(
				chunk(glyphs, GLYPHS_PER_FONT).map((own, font) => [
					fontName(font),
					fontOf(own),
				]),
			),
	};
}
