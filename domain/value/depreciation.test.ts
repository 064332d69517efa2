import { execFileSync } from "node:child_process";
import fc from "fast-check";
import { firstDayOf, monthOf, yearOf } from "@/domain/days";
import { MAX_PRICE } from "@/domain/money/money";
import {
	bookValueOn,
	depreciationOn,
	finalMonthOf,
	floorMonthOf,
	termsOf,
	valueAtEndOf,
} from "@/domain/value/depreciation";
import { scheduleOf } from "@/domain/value/schedule";
import cases from "@/tests/cases/depreciation-cases.json";
import yearEndCases from "@/tests/cases/year-end-cases.json";
import { days, purchases } from "@/tests/support/purchases";

describe.each([
	["America/Los_Angeles", 480],
	["UTC", 0],
	["Asia/Tokyo", -540],
])("in %s", (zone, offset) => {
	const SAVED = {
		price: 3140,
		life: 4,
		purchaseDate: "2024-04-01",
		today: "2027-01-06",
	};
	let seen;
	beforeAll(() => {
		const output = execFileSync(
			process.execPath,
			["--import", "tsx", "tests/support/inZone.ts"],
			{
				input: JSON.stringify({ cases: [SAVED, ...cases], ...yearEndCases }),
				env: { ...process.env, TZ: zone },
			},
		);
		seen = JSON.parse(String(output));
		expect(seen.offset).toBe(offset);
	});

	test("every depreciation case holds", () => {
		expect(seen.results.slice(1)).toMatchObject(
			cases.map(({ monthlyDep, annualDepShown, monthsElapsed, bookValue }) => ({
				figures: Array(2).fill({
					monthly: monthlyDep,
					annual: annualDepShown,
					monthsElapsed,
					bookValue,
				}),
			})),
		);
	});

	test("every year-end case holds", () => {
		expect(seen.years).toMatchObject(yearEndCases.years);
	});

	test("a date and a price saved three times do not drift", () => {
		expect(seen.results[0]).toMatchObject({
			shownDate: "1 Apr 2024",
			figures: Array(2).fill({ purchaseDate: "2024-04-01", price: 3140 }),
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
	expect(scheduleOf(terms(180_000, 1, "2026-11-20"), 12)).toMatchObject([
		{ opening: 180_000, expense: 30_000, closing: 150_000 },
		{ opening: 150_000, expense: 149_999, closing: 1 },
	]);
});

test("a rounding residue outlasts the life, and a monthly amount of 0 ends with it", () => {
	expect(floorMonthOf(terms(100_000, 4, "2023-01-06"))).toBe(
		monthOf("2027-01-01"),
	);
	expect(floorMonthOf(terms(29, 5, "2017-01-06"))).toBeUndefined();
	expect(
		scheduleOf(terms(29, 5, "2017-01-06"), 12).map(({ lastMonth }) =>
			yearOf(lastMonth),
		),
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
		fc.property(
			purchases,
			fc.integer({ min: 1, max: 12 }),
			(purchase, yearEndMonth) => {
				const each = termsOf(purchase);
				const years = scheduleOf(each, yearEndMonth);
				const { closing } = years[years.length - 1];
				expect(years.reduce((sum, { expense }) => sum + expense, 0)).toBe(
					each.price - closing,
				);
				expect(closing).toBe(bookValueOn(each, "9000-01-01"));
				const final = finalMonthOf(each);
				expect(valueAtEndOf(each, final)).toBe(closing);
				if (each.monthly > 0 && final > each.firstMonth)
					expect(bookValueOn(each, firstDayOf(final))).toBeGreaterThan(1);
			},
		),
		{ seed: 4, numRuns: 300 },
	);
});
