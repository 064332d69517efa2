import round from "lodash/round";
import { isCurrencySign } from "@/domain/money/currencySigns";
import {
	type Currency,
	currencyNamedIn,
	type DecimalMark,
	evidentDecimalMark,
	parseAmount,
} from "@/domain/money/money";
import {
	MAX_VALUE_LENGTH,
	type Translated,
	unanswered,
} from "@/services/import/columns/columnStudy";
import { type Cell, plainValue, textOf } from "@/services/xlsx/workbook";
import { narrow } from "@/utils/text";

/** How a CSV file holds the result of a formula, or a number too wide for its column. */
export const CALCULATED = /^\d+(?:[.,]\d{5,}|(?:[.,]\d+)?E[+-]\d\d?)$/i;
/** Nobody types a price with as many decimals. */
const CALCULATED_PLACES = 4;

const formatOf = (cell: Cell | undefined) =>
	typeof cell === "object" && "places" in cell ? cell : undefined;

/** The currency that a cell shows, in its text or by its format. */
export function signOf(cell: Cell | undefined): string | undefined {
	if (typeof cell === "string")
		return currencyNamedIn(cell.slice(0, MAX_VALUE_LENGTH));
	const sign = formatOf(cell)?.sign;
	return sign && isCurrencySign(sign) ? sign : undefined;
}

function numberIn(text: string, cell: Cell): number | undefined {
	const value = plainValue(cell);
	if (typeof value === "number") return value;
	return CALCULATED.test(text) ? Number(text.replace(",", ".")) : undefined;
}

/** A price in minor units. It never asks the phone's region, so that a file reads the same everywhere. */
export function readPrice(
	text: string,
	cell: Cell,
	currency: Currency,
	columnMark: DecimalMark | undefined,
): Translated {
	const number = numberIn(text, cell);
	if (number !== undefined) {
		const { currencyDecimals } = currency;
		const places = textOf(number).split(".")[1]?.length ?? 0;
		const isRounded =
			places >= CALCULATED_PLACES ||
			(formatOf(cell)?.places ?? Infinity) <= currencyDecimals;
		const shown = isRounded ? round(number, currencyDecimals) : number;
		return parseAmount(textOf(shown), currency, ".");
	}
	if (text.length > MAX_VALUE_LENGTH) return { problem: "This is no amount." };
	const mark = evidentDecimalMark(text) ?? columnMark;
	if (!mark && /\d[.,]\d/.test(narrow(text)))
		return unanswered("Choose whether its mark is for thousands or decimals.");
	return parseAmount(text, currency, mark ?? ".");
}
