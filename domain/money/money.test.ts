import fc from "fast-check";
import { BLANK_INPUT } from "@/domain/device/device";
import { draftOf, parseField } from "@/domain/device/draft";
import {
	currencyNamedIn,
	formatAmount,
	MAX_PRICE,
	moneyAmong,
	parseAmount,
	signed,
} from "@/domain/money/money";
import { parseCurrencySymbol } from "@/domain/settings";
import { DOLLARS } from "@/tests/support/ledgers";
import { PLAIN_REGION, setRegion } from "@/utils/region";

const REGIONS = {
	plain: PLAIN_REGION,
	German: {
		decimalMark: ",",
		groupMark: ".",
		currencyCode: "EUR",
		isSymbolAfter: true,
	},
	French: { decimalMark: ",", groupMark: "\u00a0", currencyCode: "EUR" },
	Swiss: { decimalMark: ".", groupMark: "’", currencyCode: "CHF" },
};
const inCents = (currencySymbol) => ({ currencySymbol, currencyDecimals: 2 });
const EUROS = inCents("€");
const YEN = { currencySymbol: "¥", currencyDecimals: 0 };

afterEach(() => setRegion(PLAIN_REGION));

describe.each(Object.keys(REGIONS))("in the %s region", (name) => {
	beforeEach(() => setRegion(REGIONS[name]));

	test("amounts that show their marks read the same", () => {
		const cents = {
			"31.40": 3140,
			"120,000": 12_000_000,
			"1299.9": 129_990,
			"$1,299.99": 129_999,
			"1,200,000": 120_000_000,
			"1,20,000": 12_000_000,
			"849,90": 84_990,
			"1.299,99 USD": 129_999,
			"1.200.000": 120_000_000,
			"1 299,99": 129_999,
			"US$ 1'299.-": 129_900,
			"1.299,-": 129_900,
			"１２０，０００": 12_000_000,
			"0.500": 50,
			"$.5": 50,
			"12.": 1200,
		};
		for (const [text, value] of Object.entries(cents))
			expect([text, parseAmount(text, DOLLARS)]).toEqual([text, { value }]);
	});

	test.each([
		["-5", /0 or more/],
		["(5.00)", /0 or more/],
		["abc", /Enter an amount/],
		["12万", /“万” is not a currency/],
		["ABC100", /“ABC” is not a currency/],
		["12k€", /“k€” is not a currency/],
		["1.5 MIO", /“MIO” is not a currency/],
		["50¢", /“¢” is not a currency/],
		["¥120,000", /in ¥, and the ledger is in \$/],
		["$12 CAD", /in CAD, and the ledger is in \$/],
		["1200²", /Enter an amount/],
		["1e5", /Enter an amount/],
		["1,2,3", /Enter an amount/],
		["12 34", /Enter an amount/],
		["1.2345", /2 decimal places/],
		["1000000000", /at most 999\D999\D999\D99/],
	])("%s is refused", (text, problem) => {
		expect(parseAmount(text, DOLLARS).problem).toMatch(problem);
	});

	test("in yen a comma is no decimal mark, unless a file's column says so", () => {
		for (const text of ["120,00", "120,0000", "120.5"])
			expect(parseAmount(text, YEN).problem).toMatch(/whole amount/);
		expect([
			parseAmount("１２０，０００円", YEN),
			parseAmount("120000.00", YEN),
			parseAmount("120000,00", YEN, ","),
		]).toEqual(Array(3).fill({ value: 120_000 }));
	});

	test("a column's decimal mark settles 1.500", () => {
		expect([
			parseAmount("1.500", DOLLARS, ","),
			parseAmount("1.500", DOLLARS, "."),
		]).toEqual([{ value: 150_000 }, { value: 150 }]);
	});

	test("every price survives the form, and reads back from how it is shown", () => {
		fc.assert(
			fc.property(
				fc.oneof(fc.nat(MAX_PRICE), fc.nat(999_999)),
				fc.nat(3),
				fc.constantFrom("R$", "Fr.", "KD", "S/.", "د.إ"),
				fc.boolean(),
				(value, currencyDecimals, currencySymbol, isRound) => {
					const currency = { currencySymbol, currencyDecimals };
					const price = isRound ? value - (value % 1000) : value;
					const device = { ...BLANK_INPUT, purchasePrice: price };
					for (const text of [
						draftOf(device, currency).purchasePrice,
						formatAmount(price, currency),
					]) {
						expect(parseField("purchasePrice", text, currency)).toEqual({
							value: price,
						});
					}
				},
			),
			{ seed: 5, numRuns: 300 },
		);
	});
});

test("1.299 is thousands only where a point groups", () => {
	expect(parseAmount("1.299", EUROS).problem).toMatch(/two ways/);
	setRegion(REGIONS.German);
	expect(
		["1.299", "120.000", "1.299,00", "1.299,5 €"].map((text) =>
			formatAmount(parseAmount(text, EUROS).value, EUROS),
		),
	).toEqual(
		["1.299", "120.000", "1.299", "1.299,50"].map((it) => `${it}\u00a0€`),
	);
	expect(parseAmount("120.00", YEN).problem).toMatch(/whole amount/);
});

test("a dollar sign is the region's own dollar", () => {
	setRegion({ ...PLAIN_REGION, currencyCode: "CAD" });
	expect(parseAmount("12 CAD", DOLLARS)).toEqual({ value: 1200 });
	expect(parseAmount("US$12", DOLLARS).problem).toMatch(/in US\$/);
	expect(parseAmount("$12", inCents("CAD"))).toEqual({ value: 1200 });
	expect(parseAmount("Rs.1200", inCents("₹"))).toEqual({ value: 120_000 });
});

test("an amount tells which currency it names", () => {
	expect(
		["1.299 €", "$12 CAD", "kr. 5", "1200", "12k€"].map(currencyNamedIn),
	).toEqual(["€", "CAD", "kr.", undefined, undefined]);
});

test("whole amounts show no cents, unless one beside them has some", () => {
	const amounts = [12_000_000, 129_990, 1];
	expect(amounts.map((amount) => formatAmount(amount, DOLLARS))).toEqual([
		"$120,000",
		"$1,299.90",
		"$0.01",
	]);
	expect(moneyAmong(amounts, DOLLARS)(12_000_000)).toBe("$120,000.00");
	expect(moneyAmong([100, 200], DOLLARS)(100)).toBe("$1");
});

test("a change has its sign before the symbol, and on the same line", () => {
	const money = moneyAmong([50], DOLLARS);
	expect([-129_950, 0, 50].map((it) => signed(money, it))).toEqual([
		"−\u2060$1,299.50",
		"$0.00",
		"+\u2060$0.50",
	]);
});

test("a symbol has a letter or a currency sign, and nothing that reads as a number", () => {
	for (const symbol of ["-", ".", ",", "-$", "$1", " "])
		expect(parseCurrencySymbol(symbol).problem).toMatch(/a sign or a code/);
	for (const symbol of ["€", "Fr.", "円", "S/"])
		expect(parseCurrencySymbol(symbol)).toEqual({ value: symbol });
});
