import { getLocales } from "expo-localization";
import { phoneRegion, regionCurrency } from "@/services/platform/region";

test.each([
	["JPY", "¥", "¥", 0],
	["EUR", "€", "€", 2],
	["KWD", "KD", "KD", 3],
	[null, null, "$", 2],
])(
	"a region with %s starts the ledger with its symbol and decimals",
	(currencyCode, symbol, currencySymbol, currencyDecimals) => {
		getLocales.mockReturnValueOnce([{ currencyCode, currencySymbol: symbol }]);
		expect(regionCurrency()).toEqual({ currencySymbol, currencyDecimals });
	},
);

test.each([
	[",", ".", ",", "."],
	[",", "\u202f", ",", "\u00a0"],
	[".", "’", ".", "’"],
	["٫", "٬", ".", ","],
	[null, null, ".", ","],
])(
	"the separators %s and %s are written as %s and %s",
	(decimalSeparator, digitGroupingSeparator, decimalMark, groupMark) => {
		getLocales.mockReturnValueOnce([
			{ decimalSeparator, digitGroupingSeparator },
		]);
		expect(phoneRegion()).toMatchObject({ decimalMark, groupMark });
	},
);

test.each([
	["de-DE", true],
	["fr-FR", true],
	["nl-NL", false],
	["en-GB", false],
	["en-US@posix", false],
])("in %s the symbol follows the amount: %s", (languageTag, isSymbolAfter) => {
	getLocales.mockReturnValueOnce([{ languageTag, decimalSeparator: "," }]);
	expect(phoneRegion()).toMatchObject({ isSymbolAfter });
});
