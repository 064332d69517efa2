import memoize from "lodash/memoize";
import { dayOfSerial, wholeDays } from "@/services/xlsx/dateSerials";
import type { Cell } from "@/services/xlsx/workbook";
import { elementsIn, insideOf } from "@/services/xlsx/xmlScan";

/** Makes a number into the cell that its format shows. */
export type NumberFormat = (value: number) => Cell;

/** Ranges of the formats that need no definition, with those of East Asian and Thai Excel. */
const BUILT_IN_DATES = [
	[14, 17],
	[22, 22],
	[27, 31],
	[34, 36],
	[50, 58],
	[71, 74],
	[77, 77],
	[81, 81],
] as const;

/** Excel's own limit. */
const MAX_CODE_LENGTH = 255;
const LITERAL = String.raw`(?:"[^"]*"|\\.|-)*`;
const PADDED = new RegExp(`^(${LITERAL})(0+)(${LITERAL})$`);

function isDateCode(code: string): boolean {
	const tokens = code.replace(
		/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|general|standard/gi,
		"",
	);
	return /[yd]/i.test(tokens) || (/m/i.test(tokens) && !/[hs]/i.test(tokens));
}

const unquoted = (literal: string) =>
	literal.replace(/"([^"]*)"|\\(.)/g, "$1$2");

function paddedFormat(code: string): NumberFormat | undefined {
	const [, before = "", zeros, after = ""] = PADDED.exec(code) ?? [];
	if (!zeros || code === "0") return undefined;
	const [start, end] = [unquoted(before), unquoted(after)];
	return (value) =>
		Number.isSafeInteger(value) && value >= 0
			? {
					value,
					shown: start + String(value).padStart(zeros.length, "0") + end,
				}
			: value;
}

/** By a cell's style number. Undefined is a plain number. */
export function numberFormatsIn(
	styles: string,
	is1904: boolean,
): (NumberFormat | undefined)[] {
	const codes = new Map(
		elementsIn(insideOf(styles, "numFmts"), "numFmt").map((format) => [
			Number(format.numFmtId),
			format.formatCode?.slice(0, MAX_CODE_LENGTH),
		]),
	);
	const dayCells = new Map<number, Cell>();
	function asDate(serial: number): Cell {
		const days = wholeDays(serial);
		const known = dayCells.get(days);
		if (known) return known;
		const day = dayOfSerial(days, is1904);
		if (day) dayCells.set(days, { day });
		return dayCells.get(days) ?? serial;
	}
	const formatOf = memoize((id: number) => {
		const code = codes.get(id);
		if (code) return isDateCode(code) ? asDate : paddedFormat(code);
		return BUILT_IN_DATES.some(([first, last]) => id >= first && id <= last)
			? asDate
			: undefined;
	});
	return elementsIn(insideOf(styles, "cellXfs"), "xf").map(({ numFmtId }) =>
		formatOf(Number(numFmtId)),
	);
}
