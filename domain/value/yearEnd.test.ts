import fc from "fast-check";
import mapValues from "lodash/mapValues";
import range from "lodash/range";
import sumBy from "lodash/sumBy";
import zip from "lodash/zip";
import { formatMonth, monthOf } from "@/domain/days";
import { KINDS } from "@/domain/device/kinds";
import { termsOf } from "@/domain/value/depreciation";
import { disposalDayOf, writeOffOf } from "@/domain/value/disposal";
import {
	formatYear,
	formatYearShort,
	hasEnded,
	lastFinishedYearEnd,
	yearEndingWith,
} from "@/domain/value/financialYear";
import { scheduleOf } from "@/domain/value/schedule";
import { valuationDate, valuationOf } from "@/domain/value/valuation";
import {
	isCounted,
	NO_MOVEMENTS,
	rowsOfYear,
	yearEndFigures,
} from "@/domain/value/yearEnd";
import { boughtOn, days, ownedDevices } from "@/tests/support/purchases";

const yearTo = (devices, month) =>
	yearEndFigures(
		rowsOfYear(devices, yearEndingWith(month)),
		yearEndingWith(month),
	);
const eachTotal = ({ all, byKind }) => [
	all,
	...KINDS.map((kind) => byKind[kind]),
];

const holds = (check) =>
	fc.assert(fc.property(ownedDevices, days.map(monthOf), check), {
		seed: 18,
		numRuns: 200,
	});

test("the five figures add up exactly, in total and by kind, and so does the cost", () =>
	holds((devices, month) => {
		const year = yearTo(devices, month);
		for (const it of eachTotal(year)) {
			expect(it.opening + it.additions - it.depreciation - it.disposals).toBe(
				it.closing,
			);
			expect(it.openingCost + it.additions - it.disposedCost).toBe(
				it.closingCost,
			);
			expect(it.depreciation).toBeGreaterThanOrEqual(0);
		}
		expect(year.all).toEqual(
			mapValues(year.all, (_total, key) =>
				sumBy(Object.values(year.byKind), key),
			),
		);
	}));

test("a year opens as the last one closed", () =>
	holds((devices, month) => {
		expect(
			eachTotal(yearTo(devices, month)).map((it) => [
				it.opening,
				it.openingCost,
			]),
		).toEqual(
			eachTotal(yearTo(devices, month - 12)).map((it) => [
				it.closing,
				it.closingCost,
			]),
		);
	}));

test("a year closes at the Month end figure of its last month", () =>
	holds((devices, month) => {
		const monthEnd = valuationOf(devices, valuationDate("2027-01-06", month));
		expect(
			eachTotal(yearTo(devices, month)).map((it) => [
				it.closing,
				it.closingCost,
			]),
		).toEqual(eachTotal(monthEnd).map((it) => [it.bookValue, it.cost]));
	}));

test("twelve months' expenses add up to the year's depreciation", () =>
	holds((devices, month) => {
		const months = range(month - 11, month + 1).map((each) =>
			eachTotal(valuationOf(devices, valuationDate("2027-01-06", each))),
		);
		expect(
			eachTotal(yearTo(devices, month)).map((it) => it.depreciation),
		).toEqual(zip(...months).map((totals) => sumBy(totals, "monthExpense")));
	}));

test("the devices behind a year sum to its additions, disposals and depreciation", () =>
	holds((devices, month) => {
		const { all, additions, disposals } = yearTo(devices, month);
		const counted = rowsOfYear(devices, yearEndingWith(month)).filter(
			isCounted,
		);
		const expenseOf = ({ device }) =>
			scheduleOf(termsOf(device), (month % 12) + 1, disposalDayOf(device)).find(
				({ lastMonth }) => lastMonth === month,
			)?.expense ?? 0;
		expect(all).toMatchObject({
			additions: sumBy(additions, "device.purchasePrice"),
			disposals: sumBy(disposals, ({ device }) => writeOffOf(device).amount),
			depreciation: sumBy(counted, expenseOf),
		});
	}));

test("a schedule follows the financial year, and ends with the write-off", () => {
	const rows = scheduleOf(
		termsOf(boughtOn("A", "2025-02-10")),
		3,
		"2026-06-15",
	);
	expect(
		rows.map(({ lastMonth, ...row }) => [
			formatYearShort(lastMonth),
			...Object.values(row),
		]),
	).toEqual([
		["2024/25", 120_000, 5000, 0, 115_000],
		["2025/26", 115_000, 30_000, 0, 85_000],
		["2026/27", 85_000, 5000, 80_000, 0],
	]);
});

test("a device that is written off years after its value stopped still closes at 0", () => {
	const terms = termsOf(boughtOn("A", "2020-01-10", { usefulLifeYears: 1 }));
	expect(
		scheduleOf(terms, 12, "2026-06-15").map(
			({ lastMonth, writtenOff, closing }) => [
				formatYearShort(lastMonth),
				writtenOff,
				closing,
			],
		),
	).toEqual([
		["2020", 0, 1],
		["2026", 1, 0],
	]);
});

test("a year leaves out only what may have been owned in it", () => {
	const noLife = { usefulLifeYears: null };
	const { leftOut } = yearTo(
		[
			boughtOn("no date", null),
			boughtOn("undated", "2020-01-01", { status: "Discarded" }),
			boughtOn("gone in it", "2020-01-01", {
				...noLife,
				discardedOn: "2026-01-01",
			}),
			boughtOn("gone before", "2020-01-01", {
				...noLife,
				discardedOn: "2025-12-31",
			}),
			boughtOn("later", "2027-01-01", noLife),
		],
		monthOf("2026-12-01"),
	);
	expect(leftOut.map(({ device }) => device.name)).toEqual([
		"no date",
		"undated",
		"gone in it",
	]);
});

test.each([
	["2027-01-01", 12, "Dec 2026", "2026"],
	["2027-03-31", 3, "Mar 2026", "Apr 2025 to Mar 2026"],
	["2027-04-01", 3, "Mar 2027", "Apr 2026 to Mar 2027"],
])(
	"on %s the last finished year to month %i ended with %s",
	(today, month, end, name) => {
		const last = lastFinishedYearEnd(today, month);
		expect([formatMonth(last), formatYear(last)]).toEqual([end, name]);
		expect([last, last + 12].map((it) => hasEnded(it, today))).toEqual([
			true,
			false,
		]);
	},
);

test("the manual's worked year", () => {
	const overFive = (purchasePrice) => ({ purchasePrice, usefulLifeYears: 5 });
	const devices = [
		boughtOn("Laptop", "2024-06-10"),
		boughtOn("Display", "2025-10-20", overFive(30_000)),
		boughtOn("Printer", "2023-01-15", {
			...overFive(60_000),
			discardedOn: "2025-09-20",
		}),
	];
	expect(yearTo(devices, monthOf("2026-03-01")).all).toEqual({
		...NO_MOVEMENTS,
		devices: 2,
		opening: 128_000,
		additions: 30_000,
		depreciation: 38_000,
		disposals: 28_000,
		closing: 92_000,
		openingCost: 180_000,
		disposedCost: 60_000,
		closingCost: 150_000,
	});
});
