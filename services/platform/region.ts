import { getLocales } from "expo-localization";
import attempt from "lodash/attempt";
import type { Currency } from "@/domain/money/money";
import { PLAIN_REGION, type Region } from "@/utils/region";

/** The currency of the phone's region. A browser names none, and starts with dollars. */
export function regionCurrency(): Currency {
	const { currencyCode, currencySymbol } = getLocales()[0];
	const { maximumFractionDigits = 2 } = new Intl.NumberFormat("en", {
		style: "currency",
		currency: currencyCode ?? "USD",
	}).resolvedOptions();
	return {
		currencySymbol: currencySymbol ?? "$",
		currencyDecimals: maximumFractionDigits,
	};
}

/** A tag that Intl refuses, such as `en-US@posix`, puts the symbol first. */
function putsSymbolAfter(languageTag: string): boolean {
	const sample = attempt(() =>
		new Intl.NumberFormat(languageTag, {
			style: "currency",
			currency: "EUR",
		}).format(1),
	);
	return typeof sample === "string" && /\d\D*(?:€|EUR)/.test(sample);
}

/** Amounts are written in Latin digits, so a region with marks of another script gets the plain ones. */
export function phoneRegion(): Region {
	const {
		decimalSeparator,
		digitGroupingSeparator,
		currencyCode,
		languageTag,
	} = getLocales()[0];
	if (decimalSeparator !== "." && decimalSeparator !== ",")
		return { ...PLAIN_REGION, currencyCode };
	const group = digitGroupingSeparator ?? "";
	return {
		decimalMark: decimalSeparator,
		groupMark:
			/^[.,'’]$/.test(group) && group !== decimalSeparator ? group : "\u00a0",
		currencyCode,
		isSymbolAfter: putsSymbolAfter(languageTag),
	};
}
