import { isCurrencySign, meansCurrency } from "@/domain/money/currencySigns";
import type { Parsed } from "@/utils/parsed";
import { type Region, region } from "@/utils/region";
import { groupDigits, narrow, visibleIn } from "@/utils/text";

export type Currency = {
	currencySymbol: string;
	/** 2 where 100 minor units make one, 0 for yen. */
	currencyDecimals: number;
};

export type DecimalMark = Region["decimalMark"];

/** In minor units. */
export const MAX_PRICE = 99_999_999_999;

const hasFraction = (minorUnits: number, decimals: number) =>
	minorUnits % 10 ** decimals !== 0;

/** As a form holds it: `1299.99` or `1299,99`, with no symbol or grouping. */
export function plainAmount(
	minorUnits: number,
	decimals: number,
	showsFraction = hasFraction(minorUnits, decimals),
): string {
	const digits = String(minorUnits).padStart(decimals + 1, "0");
	const whole = digits.slice(0, digits.length - decimals);
	return showsFraction
		? `${whole}${region().decimalMark}${digits.slice(whole.length)}`
		: whole;
}

/** A currency, and whether a whole amount shows its `.00`. */
type ShownCurrency = Currency & { showsFraction?: true };

/** With the separators of the phone's region, and the symbol where that puts it. */
export function formatAmount(
	minorUnits: number,
	{ currencySymbol, currencyDecimals, showsFraction }: ShownCurrency,
): string {
	const amount = plainAmount(
		Math.abs(minorUnits),
		currencyDecimals,
		showsFraction,
	).replace(/^\d+/, groupDigits);
	const sign = minorUnits < 0 ? "−" : "";
	if (region().isSymbolAfter && currencySymbol)
		return `${sign}${amount}\u00a0${currencySymbol}`;
	const gap = /\p{L}\.?$/u.test(currencySymbol) ? "\u00a0" : "";
	return `${sign}${currencySymbol}${gap}${amount}`;
}

/** For the amounts of one card or column: if any of them has a fraction, they all show one. */
export function currencyAmong(
	amounts: readonly number[],
	{ currencySymbol, currencyDecimals }: Currency,
): ShownCurrency {
	const showsFraction =
		amounts.some((amount) => hasFraction(amount, currencyDecimals)) ||
		undefined;
	return { currencySymbol, currencyDecimals, showsFraction };
}

export type Money = (minorUnits: number) => string;

export function moneyAmong(
	amounts: readonly number[],
	currency: Currency,
): Money {
	const shown = currencyAmong(amounts, currency);
	return (amount) => formatAmount(amount, shown);
}

/** A change: `+$12` or `−$12`. A word joiner stops a line from breaking between the sign and the symbol. */
export const signed = (money: Money, amount: number) =>
	`${amount > 0 ? "+" : ""}${money(amount)}`.replace(/^[+−](?=\D)/, "$&\u2060");

// The point of "Fr.12" ends a word, and that of "$.50" starts the number.
const AMOUNT =
	/^(\D*?)((?:\d|(?<![\p{L}/])[.,]\d)(?:[\d.,'’\s]*\d)?)(?:([.,][-–—]+)|[.,])?(\D*)$/u;
const GROUPED = /^(?:\d*|[1-9]\d{0,2}(?:(?:\D\d{2,3})*\D\d{3}))$/;

function partsOf(text: string) {
	// Narrowing would turn 1200² into 12002.
	const parts = !/\p{No}/u.test(text) && AMOUNT.exec(narrow(visibleIn(text)));
	if (!parts) return undefined;
	const [, before = "", number = "", ending = "", after = ""] = parts;
	return {
		number,
		ending,
		words: [before.trim(), after.trim()].filter(Boolean),
	};
}

/** The sign or code of a currency in an amount, as written: `€` in `1.299 €`, and `CAD` in `$12 CAD`. */
export function currencyNamedIn(text: string): string | undefined {
	return partsOf(text)?.words.filter(isCurrencySign).pop();
}

/** The decimal mark that an amount shows by itself. `1,299` and `1299` show none. */
export function evidentDecimalMark(text: string): DecimalMark | undefined {
	const { number: digits = "", ending = "" } = partsOf(text) ?? {};
	const number = digits + ending;
	const marks = [...number.matchAll(/([.,])(\d+)/g)];
	const last = marks[marks.length - 1];
	if (!last) return undefined;
	const mark = last[1] as DecimalMark;
	const otherMark = mark === "." ? "," : ".";
	if (marks.length > 1) return marks[0]?.[1] === mark ? otherMark : mark;
	// The dash of 1.299,- stands for the fraction.
	if (/[.,]\d{3}[.,][-–—]/.test(number)) return otherMark;
	const couldBeThousands = /^[1-9]\d{0,2}[.,]\d{3}$/;
	return couldBeThousands.test(number) ? undefined : mark;
}

/** The decimal mark of what is typed into a form. Undefined where it can be read two ways. */
function typedDecimalMark(
	number: string,
	decimals: number,
): DecimalMark | undefined {
	const { decimalMark, groupMark } = region();
	const evident = evidentDecimalMark(number);
	if (evident) return evident;
	if (!/[.,]\d/.test(number)) return decimalMark;
	// What is left is one mark before three digits.
	if (number.includes(",")) return decimals < 3 ? "." : decimalMark;
	if (groupMark === ".") return ",";
	return decimals < 3 ? undefined : ".";
}

/** Without decimals, `120,00` is a slip for `120,000`, and so is `120.00` where a point groups. */
function isSlipInGrouping(number: string, mark: DecimalMark): boolean {
	return mark === ","
		? number.includes(",")
		: region().groupMark === "." && /^\d{1,3}\./.test(number);
}

/** 1,299.99, as this region and these decimals write it. */
export function exampleAmount(decimals: number): string {
	const example = 1300 * 10 ** decimals - 1;
	return formatAmount(example, {
		currencySymbol: "",
		currencyDecimals: decimals,
	});
}

/**
 * Reads an amount into minor units, never through a float. One that names another currency is refused.
 * A file's column gives its `decimalMark`. Without one, the text and then the phone's region decide.
 */
export function parseAmount(
	text: string,
	{ currencySymbol, currencyDecimals: decimals }: Currency,
	decimalMark?: DecimalMark,
): Parsed<number> {
	if (/^\D*[-−(]\D*\d/.test(narrow(text)))
		return { problem: "Enter 0 or more." };
	const notAnAmount = (cause = "") => ({
		problem: `${cause}Enter an amount, such as ${exampleAmount(decimals)}.`,
	});
	const parts = partsOf(text);
	if (!parts) return notAnAmount();
	const { number, ending, words } = parts;
	const stranger = words.find((word) => !meansCurrency(word, currencySymbol));
	if (stranger !== undefined) {
		return isCurrencySign(stranger)
			? {
					problem: `This is in ${stranger}, and the ledger is in ${currencySymbol}. Convert it first.`,
				}
			: notAnAmount(`“${stranger}” is not a currency. `);
	}

	const mark = decimalMark ?? typedDecimalMark(number + ending, decimals);
	if (!mark) {
		return {
			problem: `${number} can be read two ways. Write it without a thousands separator.`,
		};
	}
	const [whole = "", fraction = "", extra] = number.split(mark);
	if (extra !== undefined || !GROUPED.test(whole) || /\D/.test(fraction))
		return notAnAmount();
	if (
		/[1-9]/.test(fraction.slice(decimals)) ||
		(decimals === 0 && !decimalMark && isSlipInGrouping(number, mark))
	) {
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
