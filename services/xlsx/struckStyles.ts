import { elementsIn, insideOf, PREFIX } from "@/services/xlsx/xmlScan";

const FONT_START = new RegExp(`<${PREFIX}font[\\s/>]`);

/** Whether its font is struck through, by a cell's style number. */
export function struckStylesIn(styles: string): boolean[] {
	const fonts = insideOf(styles, "fonts").split(FONT_START).slice(1);
	const struck = fonts.map((font) =>
		elementsIn(font, "strike").some(({ val = "1" }) => /1|true/.test(val)),
	);
	return elementsIn(insideOf(styles, "cellXfs"), "xf").map(
		({ fontId = 0 }) => struck[Number(fontId)] ?? false,
	);
}
