import { isCurrencySign } from "@/domain/money/currencySigns";
import type { Currency } from "@/domain/money/money";
import { matchHeading } from "@/services/import/words/headings";
import { looseKey, narrow } from "@/utils/text";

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
		/千|thousands?|tausend|\btsd\b|milliers|\bmiles\b|\b[kt]\s?(?:\p{Sc}|eur(?:os?)?|usd|gbp|chf|jpy)|\p{Sc}\s?k\b|^k$|\b1?[.,]?000s?\b/iu,
	],
];

/** `over $1000` and `30万円未満` say which devices are listed, and not how their prices are written. */
const THRESHOLD =
	/以上|以下|未満|超|まで|\d.{0,4}\+|(?:[<>≤≥]|\b(?:over|above|under|below|min(?:imum)?|max(?:imum)?|from|up to|than|least|ab|uber|bis|unter|mind|plus de|moins de|partir|mas de|menos de|desde|hasta)\b)\D{0,8}\d/;
/** Brackets and commas part a heading, but not the comma of 1,000. */
const PARTS = /[()[\]【】、・;]|,(?!\d)/;
const AROUND_A_UNIT = /単位|\b(?:in|en|of|de|d|x|dollars)\b|[:'’.×]/g;
/** A bare `1000` may be a sum of money. These are not. */
const TIMES_1000 =
	/(?:\b(?:in|en) \p{Sc}?|[x×] ?\p{Sc}?)1[.,]?(?=000)|1[.,]?(?=000s)/u;

/** The zeros that a heading such as `取得価額(千円)` may leave off its amounts. Only a unit that stands alone is sure. */
export function scaleIn(heading: string) {
	const parts = looseKey(heading).replaceAll("_", " ").split(PARTS);
	for (const part of parts.filter((one) => !THRESHOLD.test(one))) {
		const text = part.replace(TIMES_1000, " ");
		const [zeros, unit] = SCALES.find(([, words]) => words.test(text)) ?? [];
		if (!zeros || !unit) continue;
		const rest = text
			.replace(unit, " ")
			.replace(AROUND_A_UNIT, " ")
			.split(" ")
			.filter((word) => word && !isCurrencySign(word))
			.join(" ");
		const isAlone = rest === "" || matchHeading(rest) !== undefined;
		return { zeros, isSure: isAlone && !/[1-9]/.test(text) };
	}
	return undefined;
}

/** As in `12万円` and `1.5 Mio`. */
export const isInWords = (amount: string) =>
	/\d\s*(?:[十百千万億]|(?:k|m|mio|tsd|mil|thousand|million)(?!\p{L}))/u.test(
		looseKey(amount),
	);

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
