import { isCurrencySign } from "@/domain/money/currencySigns";
import type { Currency } from "@/domain/money/money";
import { narrow } from "@/utils/text";

const SIGN_OR_WORD =
	/(?:US|CA|AU|NZ|HK|SG|NT|MX|\b[CASR])\$|\p{Sc}|円|[A-Za-zŁłČč]+/gu;
const SCALED_CODE = /^[kKTM]([A-Z]{3})$/;
/** In small letters, most codes are words too: all, top, try. */
const CODE_OR_WORD = /^(?!usd|eur|gbp|jpy|chf|cad|aud|yen)[A-Za-z]?[a-z]{2}$/i;

/** The currency that a heading names, as in `Cost (£)`, `price_eur` and `Preis TEUR`. */
export function signInHeading(heading: string): string | undefined {
	return (narrow(heading).match(SIGN_OR_WORD) ?? [])
		.map((word) => word.replace(SCALED_CODE, "$1").replace(/^dollars?$/i, "$"))
		.filter((word) => word === word.toUpperCase() || !CODE_OR_WORD.test(word))
		.filter(isCurrencySign)
		.pop();
}

const SCALES: [zeros: number, words: RegExp][] = [
	[
		6,
		/百万|\bmill?i?on(?:s|en|es)?\b|\bmio\b|\bm(?:\p{Sc}|eur|usd)|\p{Sc}\s?m\b/iu,
	],
	[4, /万/],
	[
		3,
		/千|thousand|tausend|\btsd\b|milliers|\bmiles\b|\b[kt]\s?(?:\p{Sc}|eur|usd|gbp|chf|jpy)|\p{Sc}\s?k\b|\(k\)|\b1?[.,]?000s?\b/iu,
	],
];

/** How many zeros a heading such as `取得価額(千円)` leaves off its amounts. */
export function zerosIn(heading: string): number {
	const text = narrow(heading).replaceAll("_", " ");
	return SCALES.find(([, words]) => words.test(text))?.[0] ?? 0;
}

const USUAL_SIGNS: Record<string, string> = {
	USD: "$",
	EUR: "€",
	EURO: "€",
	EUROS: "€",
	GBP: "£",
	JPY: "¥",
	YEN: "¥",
	円: "¥",
	KRW: "₩",
	원: "₩",
};
const NO_DECIMALS = /^(?:[¥₩₫]|JP¥|VND|CLP|ISK|PYG|UGX|XAF|XOF|XPF)$/;
const THREE_DECIMALS = /^(?:BHD|IQD|JOD|KWD|LYD|OMR|TND)$/;

/** The settings of a ledger that takes a sheet's currency. */
export function currencyOf(sign: string): Currency {
	const currencySymbol = USUAL_SIGNS[sign.toUpperCase()] ?? sign;
	const key = currencySymbol.toUpperCase();
	const decimals = THREE_DECIMALS.test(key) ? 3 : 2;
	return {
		currencySymbol,
		currencyDecimals: NO_DECIMALS.test(key) ? 0 : decimals,
	};
}
