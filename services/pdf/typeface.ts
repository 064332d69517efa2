import type { PDFRef } from "@/services/pdf/pdfLib";

/** One way of putting a line of text on a page. */
export type Typeface = {
	/** In ems. */
	widthOf(line: string): number;
	/** The operators that show it, between `BT` and `ET`, at `size` millimetres to the em. */
	show(line: string, size: number): string;
	/** The fonts that those operators named. Ask once, after the last line. */
	fonts(): Record<string, PDFRef>;
};

/** A font's measures are in thousandths of an em. */
export const UNITS_PER_EM = 1000;

export const hexByte = (code: number) => code.toString(16).padStart(2, "0");
