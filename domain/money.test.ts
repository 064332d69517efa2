import fc from "fast-check";
import {
	formatAmount,
	MAX_PRICE,
	parseAmount,
	plainAmount,
} from "@/domain/money";
import { DOLLARS } from "@/tests/support/ledgers";

test.each([
	["31.40", 3140],
	["120,000", 12_000_000],
	["1299.9", 129_990],
	["$1,299.99", 129_999],
	["2,450.00", 245_000],
	["1,200,000", 120_000_000],
	["1,20,000", 12_000_000],
	["849,90", 84_990],
	["1.299,99 €", 129_999],
	["1.200.000", 120_000_000],
	["1 299,99", 129_999],
	["CHF 1'299.-", 129_900],
	["１２０，０００円", 12_000_000],
	["0.500", 50],
	[".5", 50],
	["12.", 1200],
])("%s is %i cents", (text, value) => {
	expect(parseAmount(text, DOLLARS)).toEqual({ value });
});

test.each([
	["-5", /0 or more/],
	["(5.00)", /0 or more/],
	["abc", /Enter an amount/],
	["12k", /Enter an amount/],
	["12万", /Enter an amount/],
	["1e5", /Enter an amount/],
	["1,2,3", /Enter an amount/],
	["12 34", /Enter an amount/],
	["1.500", /two ways/],
	["1.2345", /2 decimal places/],
	["1000000000", /at most 999,999,999.99/],
])("%s is refused", (text, problem) => {
	expect(parseAmount(text, DOLLARS).problem).toMatch(problem);
});

test("a known decimal mark settles 1.500", () => {
	expect([
		parseAmount("1.500", DOLLARS, ","),
		parseAmount("1.500", DOLLARS, "."),
	]).toEqual([{ value: 150_000 }, { value: 150 }]);
});

test("whole amounts show no cents", () => {
	expect(
		[12_000_000, 129_990, 1].map((amount) => formatAmount(amount, DOLLARS)),
	).toEqual(["$120,000", "$1,299.90", "$0.01"]);
});

test("every amount reads back from how the app writes it", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 0, max: MAX_PRICE }),
			fc.integer({ min: 0, max: 3 }),
			(value, currencyDecimals) => {
				const currency = { currencySymbol: "R$", currencyDecimals };
				expect(
					parseAmount(plainAmount(value, currencyDecimals), currency),
				).toEqual({ value });
				expect(
					parseAmount(formatAmount(value, currency), currency, "."),
				).toEqual({ value });
			},
		),
		{ seed: 5 },
	);
});
