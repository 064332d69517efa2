import memoize from "lodash/memoize";
import { dayOfSerial, wholeDays } from "@/services/xlsx/dateSerials";
import type { Cell } from "@/services/xlsx/workbook";
import { elementsIn, insideOf } from "@/services/xlsx/xmlScan";

/** Makes a number into the cell that its format shows. */
export type NumberFormat = (value: number) => Cell;

/** Ranges of the formats that need no definition, with those of East Asian and Thai Excel. */
const BUILT_IN_DATES = [
	[14, 17],
	[27, 31],
	[34, 36],
	[50, 58],
	[71, 74],
	[77, 77],
	[81, 81],
] as const;

/** Those of money, without their sign: it is that of whichever computer opens the file. */
const BUILT_IN_CODES = new Map([
	...[1, 3, 5, 6, 37, 38, 41, 42].map((id) => [id, "#,##0"] as const),
	...[2, 4, 7, 8, 39, 40, 43, 44].map((id) => [id, "#,##0.00"] as const),
]);
const BUILT_IN_MOMENT = 22;

/** Excel's own limit. */
const MAX_CODE_LENGTH = 255;
const LITERAL = String.raw`(?:"[^"]*"|\\.|-)*`;
const PADDED = new RegExp(`^(${LITERAL})(0+)(${LITERAL})$`);

const tokensIn = (code: string) =>
	code.replace(/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|general|standard/gi, "");

const isDate = (tokens: string) =>
	/[yd]/i.test(tokens) || (/m/i.test(tokens) && !/[hs]/i.test(tokens));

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

function amountFormat(code: string): NumberFormat | undefined {
	const [positive = ""] = code.split(";");
	const digits = /0(?:\.([0#]+))?[^0#]*$/.exec(tokensIn(positive));
	if (!digits) return undefined;
	const places = digits[1]?.length ?? 0;
	// Written as [$€-407], in quotes, or bare.
	const sign =
		/\[\$([^\]-]+)/.exec(positive)?.[1] ??
		unquoted(positive.replace(/\[[^\]]*\]|[_*]./g, "")).replace(
			/[\d#?.,()\s]/g,
			"",
		);
	return (value) => ({ value, places, sign });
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
	function asMoment(serial: number): Cell {
		const cell = asDate(serial) as number | { day: string };
		return typeof cell === "number" ? cell : { day: cell.day, serial };
	}
	const formatOf = memoize((id: number) => {
		const code = codes.get(id) || BUILT_IN_CODES.get(id);
		if (code) {
			const tokens = tokensIn(code);
			if (isDate(tokens)) return /h/i.test(tokens) ? asMoment : asDate;
			return paddedFormat(code) ?? amountFormat(code);
		}
		if (id === BUILT_IN_MOMENT) return asMoment;
		return BUILT_IN_DATES.some(([first, last]) => id >= first && id <= last)
			? asDate
			: undefined;
	});
	return elementsIn(insideOf(styles, "cellXfs"), "xf").map(({ numFmtId }) =>
		formatOf(Number(numFmtId)),
	);
}
