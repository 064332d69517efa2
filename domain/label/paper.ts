/** Millimetres, as is every length of what is printed. */
export type Size = { width: number; height: number };

/** From the top left. */
export type Box = Size & { x: number; y: number };

export type Paper = Size & { name: string };

export const MM_PER_INCH = 25.4;

export const LETTER: Paper = { name: "Letter", width: 215.9, height: 279.4 };
export const A4: Paper = { name: "A4", width: 210, height: 297 };

/** Where offices use Letter, by Unicode's CLDR. */
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export const paperIn = (region: string | null | undefined): Paper =>
	LETTER_REGIONS.includes(region ?? "") ? LETTER : A4;
