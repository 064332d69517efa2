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
import { isInWords } from "@/services/import/words/priceUnits";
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

/** The number and its mark, in an amount that does not show its decimal mark. */
export function doubtIn(text: string) {
	const [number, mark] = /\d+([.,])\d+/.exec(narrow(text)) ?? [];
	return number ? { number, mark: mark as DecimalMark } : undefined;
}

/** An invoice closes an amount in yen with a dash, so that no digit can be added. Elsewhere it may be a minus. */
const CLOSED_YEN = /^([¥￥].*[\d０-９]|.*円)\s*[.．]?[-－ー―–—也]$/;

/** A price in minor units. It never asks the phone's region, so that a file reads the same everywhere. */
export function readPrice(
	text: string,
	cell: Cell,
	currency: Currency,
	decimalMarks: Partial<Record<DecimalMark, DecimalMark>>,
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
	if (isInWords(text))
		return { problem: "This amount is partly in words. Write it in digits." };
	const amount = text.replace(CLOSED_YEN, "$1");
	const doubt = doubtIn(amount);
	const mark =
		evidentDecimalMark(amount) ?? (doubt ? decimalMarks[doubt.mark] : ".");
	return mark
		? parseAmount(amount, currency, mark)
		: unanswered("Choose whether its mark is for thousands or decimals.");
}
