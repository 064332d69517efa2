import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import fc from "fast-check";
import { firstDayOf, monthOf } from "@/domain/days";
import {
	bookValueOn,
	depreciationOn,
	finalMonthOf,
	floorMonthOf,
	scheduleOf,
	termsOf,
	valueAtEndOf,
} from "@/domain/depreciation";
import { MAX_PRICE } from "@/domain/money";
import { days, purchases } from "@/tests/support/purchases";

const CASES = "../shared/depreciation-cases.json";

function inZone(zone: string, cases: object[]) {
	const output = execFileSync(
		process.execPath,
		["--import", "tsx", "tests/support/inZone.ts"],
		{
			input: JSON.stringify(cases),
			env: { ...process.env, TZ: zone },
		},
	);
	return JSON.parse(String(output));
}

describe.each([
	["America/Los_Angeles", 480],
	["UTC", 0],
	["Asia/Tokyo", -540],
])("in %s", (zone, offset) => {
	(existsSync(CASES) ? test : test.skip)(
		`every case of ${CASES} holds (skipped where it is absent)`,
		() => {
			const cases = JSON.parse(readFileSync(CASES, "utf8"));
			const { results } = inZone(zone, cases);
			expect(results).toMatchObject(
				cases.map(
					({
						monthlyDep: monthly,
						annualDepShown: annual,
						monthsElapsed,
						bookValue,
					}) => ({
						figures: Array(2).fill({
							monthly,
							annual,
							monthsElapsed,
							bookValue,
						}),
					}),
				),
			);
		},
	);

	test("a date and a price saved three times do not drift", () => {
		expect(
			inZone(zone, [
				{
					price: 3140,
					life: 4,
					purchaseDate: "2024-04-01",
					today: "2027-01-06",
				},
			]),
		).toMatchObject({
			offset,
			results: [
				{
					shownDate: "1 Apr 2024",
					figures: Array(2).fill({ purchaseDate: "2024-04-01", price: 3140 }),
				},
			],
		});
	});
});

const terms = (purchasePrice, usefulLifeYears, purchaseDate) =>
	termsOf({ purchasePrice, usefulLifeYears, purchaseDate });

test("a price of 0 is a price, and a blank is not", () => {
	const purchase = {
		purchasePrice: 0,
		usefulLifeYears: 4,
		purchaseDate: "2026-01-06",
	};
	expect(depreciationOn(purchase, "2027-01-06").bookValue).toBe(0);
	for (const key of Object.keys(purchase))
		expect(
			depreciationOn({ ...purchase, [key]: null }, "2027-01-06"),
		).toBeUndefined();
});

test("1,800.00 bought in November with a life of 1 loses 300.00 by the end of December", () => {
	expect(scheduleOf(terms(180_000, 1, "2026-11-20"))).toEqual([
		{ year: 2026, opening: 180_000, expense: 30_000, closing: 150_000 },
		{ year: 2027, opening: 150_000, expense: 149_999, closing: 1 },
	]);
});

test("a rounding residue outlasts the life, and a monthly amount of 0 ends with it", () => {
	expect(floorMonthOf(terms(100_000, 4, "2023-01-06"))).toBe(
		monthOf("2027-01-01"),
	);
	expect(floorMonthOf(terms(29, 5, "2017-01-06"))).toBeUndefined();
	expect(
		scheduleOf(terms(29, 5, "2017-01-06")).map(({ year }) => year),
	).toEqual([2017, 2018, 2019, 2020, 2021]);
});

test("the value never rises with time, and never passes the floor", () => {
	fc.assert(
		fc.property(purchases, days, days, (purchase, ...twoDays) => {
			const [earlier, later] = twoDays
				.sort()
				.map((day) => bookValueOn(termsOf(purchase), day));
			expect(later).toBeLessThanOrEqual(earlier);
			expect(earlier).toBeLessThanOrEqual(
				Math.min(purchase.purchasePrice, MAX_PRICE),
			);
			expect(later).toBeGreaterThanOrEqual(Math.min(1, purchase.purchasePrice));
		}),
		{ seed: 4, numRuns: 500 },
	);
});

test("a schedule's expenses sum to the price less its last closing value, and it ends where the value stops", () => {
	fc.assert(
		fc.property(purchases, (purchase) => {
			const each = termsOf(purchase);
			const years = scheduleOf(each);
			const { closing } = years[years.length - 1];
			expect(years.reduce((sum, { expense }) => sum + expense, 0)).toBe(
				each.price - closing,
			);
			expect(closing).toBe(bookValueOn(each, "9000-01-01"));
			const final = finalMonthOf(each);
			expect(valueAtEndOf(each, final)).toBe(closing);
			if (each.monthly > 0 && final > each.firstMonth)
				expect(bookValueOn(each, firstDayOf(final))).toBeGreaterThan(1);
		}),
		{ seed: 4, numRuns: 300 },
	);
});
