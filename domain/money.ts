import type { Parsed } from "@/utils/parsed";
import { groupDigits, narrow } from "@/utils/text";

export type Currency = {
	currencySymbol: string;
	/** 2 where 100 minor units make one, 0 for yen. */
	currencyDecimals: number;
};

export type DecimalMark = "." | ",";

/** In minor units. */
export const MAX_PRICE = 99_999_999_999;

/** `1299.99`, with no symbol or grouping. Whole amounts have no `.00`. */
export function plainAmount(minorUnits: number, decimals: number): string {
	const digits = String(minorUnits).padStart(decimals + 1, "0");
	const whole = digits.slice(0, digits.length - decimals);
	const fraction = digits.slice(whole.length);
	return Number(fraction) === 0 ? whole : `${whole}.${fraction}`;
}

export function formatAmount(
	minorUnits: number,
	{ currencySymbol, currencyDecimals }: Currency,
): string {
	const amount = plainAmount(minorUnits, currencyDecimals).replace(
		/^\d+/,
		(whole) => groupDigits(whole),
	);
	const gap = /\p{L}$/u.test(currencySymbol) ? "\u00a0" : "";
	return `${currencySymbol}${gap}${amount}`;
}

// Only signs and codes of money: dropping any other word would read "12k" or "12万" as 12.
const SYMBOL = String.raw`(?:[A-Za-z]{0,3}\p{Sc}|[A-Z]{3}|(?:eur|usd|gbp|kr|Kr|Fr|Rs|Rp|RM|zł|Kč|Ft|lei)\.?|[円元원])`;
const AMOUNT = new RegExp(
	String.raw`^${SYMBOL}?\s*([\d.,][\d.,'’\s]*?)(?:[.,]-+)?\s*${SYMBOL}?$`,
	"u",
);
const GROUPED = /^(?:\d*|[1-9]\d{0,2}(?:(?:\D\d{2,3})*\D\d{3}))$/;
const NOT_AN_AMOUNT = "Enter an amount, such as 1,299.99.";

/** The decimal mark that an amount shows by itself. `1,299` and `1299` show none. */
export function evidentDecimalMark(text: string): DecimalMark | undefined {
	const marks = [...narrow(text).matchAll(/([.,])(\d+)/g)];
	const last = marks[marks.length - 1];
	if (!last) return undefined;
	const mark = last[1] as DecimalMark;
	if (marks.length > 1) {
		const otherMark = mark === "." ? "," : ".";
		return marks[0]?.[1] === mark ? otherMark : mark;
	}
	const couldBeThousands = /(?:^|[^\d\s'’]\s*)[1-9]\d{0,2}[.,]\d{3}(?!\d)/;
	return couldBeThousands.test(narrow(text).trim()) ? undefined : mark;
}

/**
 * Reads an amount as people type it, into minor units and never through a float.
 * Without a `decimalMark` the text decides, and `1,299` is thousands, as the app writes it.
 */
export function parseAmount(
	text: string,
	{ currencySymbol, currencyDecimals: decimals }: Currency,
	decimalMark?: DecimalMark,
): Parsed<number> {
	const typed = narrow(text).trim();
	if (/^\D*[-−(]\D*\d/.test(typed)) return { problem: "Enter 0 or more." };
	const ownSymbol = narrow(currencySymbol);
	const number =
		AMOUNT.exec(typed)?.[1] ?? AMOUNT.exec(typed.replace(ownSymbol, "$$"))?.[1];
	if (!number || !/\d/.test(number)) return { problem: NOT_AN_AMOUNT };

	const mark = decimalMark ?? evidentDecimalMark(number);
	if (!mark && (decimals < 3 ? /\.\d/ : /,\d/).test(number)) {
		return {
			problem: `${number} can be read two ways. Write it without a thousands separator.`,
		};
	}
	const [whole = "", fraction = "", extra] = number.split(mark ?? ".");
	if (extra !== undefined || !GROUPED.test(whole) || /\D/.test(fraction)) {
		return { problem: NOT_AN_AMOUNT };
	}
	if (/[1-9]/.test(fraction.slice(decimals))) {
		return {
			problem:
				decimals === 0
					? "Enter a whole amount: the currency has no decimals."
					: `Enter at most ${decimals} decimal places.`,
		};
	}
	const value = Number(
		whole.replace(/\D/g, "") +
			fraction.slice(0, decimals).padEnd(decimals, "0"),
	);
	if (value > MAX_PRICE) {
		return {
			problem: `Enter at most ${formatAmount(MAX_PRICE, { currencySymbol: "", currencyDecimals: decimals })}.`,
		};
	}
	return { value };
}
