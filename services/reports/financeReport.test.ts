import fc from "fast-check";
import { monthOf } from "@/domain/days";
import { valuationDate } from "@/domain/value/valuation";
import { bookToExport } from "@/services/ledger/yearBooks";
import { bookValueReport } from "@/services/reports/bookValueReport";
import { budgetReport } from "@/services/reports/budgetReport";
import { yearEndReport } from "@/services/reports/yearEndReport";
import yearEndCases from "@/tests/cases/year-end-cases.json";
import {
	expectRowsToSum,
	recordsIn,
	rowsIn,
} from "@/tests/support/financeReports";
import { DOLLARS, memoryLedger } from "@/tests/support/ledgers";
import { boughtOn, days, ownedDevices } from "@/tests/support/purchases";

const TODAY = "2027-01-06";
const yearReport = (devices, month) =>
	yearEndReport(bookToExport(memoryLedger(devices), month), TODAY);

test("every report's rows sum to its summary", async () => {
	await fc.assert(
		fc.asyncProperty(
			ownedDevices,
			days,
			fc.boolean(),
			async (devices, day, isToday) => {
				const date = valuationDate(day, isToday ? undefined : monthOf(day));
				expectRowsToSum(await yearReport(devices, monthOf(day)), "Type");
				expectRowsToSum(
					await bookValueReport(devices, date, DOLLARS, TODAY),
					"Type",
				);
				expectRowsToSum(budgetReport(devices, date, DOLLARS, TODAY), "Due");
			},
		),
		{ seed: 18, numRuns: 40 },
	);
});

test("a year's summary rolls both accounts forward, and says what it left out", async () => {
	const devices = [
		...yearEndCases.devices.map((it) => boughtOn(it.name, null, it as any)),
		boughtOn("No life", "2025-01-01", { usefulLifeYears: null }),
	];
	const reportTo = (day) => yearReport(devices, monthOf(day));
	const { fileTitle, sheets } = await reportTo("2026-03-31");
	const summary = rowsIn(sheets[0]);
	expect(summary.filter(([label]) => label === "Total")).toEqual([
		["Total", 5, 387_756, 138_000, 106_696, 208_801, 210_259],
		["Total", 5, 741_777, 138_000, 533_777, 346_000],
		["Total", 5, 354_021, 106_696, 324_976, 135_741],
	]);
	expect(summary).toEqual(
		expect.arrayContaining([
			["From", "2025-04-01"],
			["To", "2026-03-31"],
			["Currency", "$"],
			["Devices added", 4],
			["Devices disposed of", 5],
			["Draft", expect.any(String)],
			["Left out", 1],
			["No useful life", 1],
			["Month rule"],
		]),
	);
	expect(recordsIn(sheets[1]).find(({ Name }) => Name === "No life").Note).toBe(
		"Left out. No useful life",
	);
	expect([fileTitle, (await reportTo("2027-03-31")).fileTitle]).toEqual([
		"Year-end Apr 2025 to Mar 2026, Draft",
		"Year-end Apr 2026 to Mar 2027, Draft forecast",
	]);
});

test("on 31 March, Today and Month end say which month they run through", async () => {
	const today = "2027-03-31";
	const reports = await Promise.all(
		[undefined, monthOf(today)].map((monthEnd) =>
			bookValueReport(
				[boughtOn("A", "2026-04-01")],
				valuationDate(today, monthEnd),
				DOLLARS,
				today,
			),
		),
	);
	expect(
		reports.map(({ fileTitle, sheets }) => [
			fileTitle,
			sheets[1].headings[11],
			rowsIn(sheets[1])[0][11],
		]),
	).toEqual([
		[
			"Book value 2027-03-31 through Feb 2027",
			"Book value on 31 Mar 2027, through Feb 2027",
			92_500,
		],
		[
			"Book value 2027-03-31 through Mar 2027",
			"Book value on 31 Mar 2027, through Mar 2027",
			90_000,
		],
	]);
});

test("Today's file says that a new device is charged for this month, and what else is in the month's expense", async () => {
	const { sheets } = await bookValueReport(
		[
			boughtOn("Kept", "2026-01-10"),
			boughtOn("New", "2027-01-02"),
			boughtOn("Returned", "2027-01-02", { discardedOn: "2027-01-05" }),
			boughtOn("Leaving", "2026-01-10", { discardedOn: "2027-01-20" }),
			boughtOn("Spent", "2020-01-10"),
		],
		valuationDate(TODAY),
		DOLLARS,
		TODAY,
	);
	expect(sheets[0].headings).toEqual([
		"Book value on 6 Jan 2027, through Dec 2026, and Jan 2027 for 1 new device",
	]);
	expect(
		recordsIn(sheets[1]).map((it) => [
			it.Name,
			it["Monthly depreciation"],
			it["Expense for Jan 2027"],
			it.Note,
		]),
	).toEqual([
		["Kept", 2500, 2500, null],
		["New", 2500, 2500, "New, so charged for Jan 2027"],
		[
			"Returned",
			2500,
			2500,
			"Bought and discarded in Jan 2027, so only in its expense",
		],
		["Leaving", null, 0, null],
		["Spent", null, 0, null],
	]);
});

test("the budget's total counts what the screen does, and its file lists the rest", () => {
	const { sheets } = budgetReport(
		[
			boughtOn("Overdue", "2020-01-10"),
			boughtOn("Gift", "2020-01-10", { purchasePrice: null }),
			boughtOn("No life", "2020-01-10", { usefulLifeYears: null }),
		],
		valuationDate(TODAY),
		DOLLARS,
		TODAY,
	);
	expect(rowsIn(sheets[0])).toEqual(
		expect.arrayContaining([
			["Total", 1, 120_000],
			["Due, with no price", 1, null],
			["No purchase date or life", 1, null],
		]),
	);
	expect(recordsIn(sheets[1]).map(({ Name }) => Name)).toEqual([
		"Overdue",
		"Gift",
		"No life",
	]);
});
