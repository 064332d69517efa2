import { getLocales } from "expo-localization";
import type { Currency } from "@/domain/money";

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
