import fc from "fast-check";
import sumBy from "lodash/sumBy";
import { monthOf } from "@/domain/days";
import { yearEndingWith } from "@/domain/value/financialYear";
import { valuationDate } from "@/domain/value/valuation";
import { bookValueReport } from "@/services/reports/bookValueReport";
import { budgetReport } from "@/services/reports/budgetReport";
import { yearEndReport } from "@/services/reports/yearEndReport";
import yearEndCases from "@/tests/cases/year-end-cases.json";
import { DOLLARS } from "@/tests/support/ledgers";
import { boughtOn, days, ownedDevices } from "@/tests/support/purchases";

const TODAY = "2027-01-06";
const plain = (cell) =>
	cell?.minorUnits ?? cell?.heading ?? cell?.day ?? cell?.remark ?? cell;
const rowsIn = (sheet) => sheet.rows.map((row) => row.map(plain));

/** Each amount of the summary's tables is the sum of the column with its heading, over its group of devices. */
function expectRowsToSum({ sheets: [summary, devices] }, groupHeading) {
	const group = devices.headings.indexOf(groupHeading);
	let headings;
	let sums = 0;
	for (const row of summary.rows) {
		if (row[1]?.heading === "Devices") headings = row.map(plain);
		const label = plain(row[0]);
		const own = rowsIn(devices).filter(
			(it) => label === "Total" || it[group] === label,
		);
		row.forEach((cell, index) => {
			if (cell?.minorUnits === undefined) return;
			const column = devices.headings.indexOf(headings[index]);
			expect(column).toBeGreaterThan(0);
			expect(sumBy(own, (it) => it[column] ?? 0)).toBe(cell.minorUnits);
			sums++;
		});
	}
	expect(sums).toBeGreaterThan(0);
}

test("every report's rows sum to its summary", async () => {
	await fc.assert(
		fc.asyncProperty(
			ownedDevices,
			days,
			fc.boolean(),
			async (devices, day, isToday) => {
				const date = valuationDate(day, isToday ? undefined : monthOf(day));
				const year = yearEndingWith(monthOf(day));
				expectRowsToSum(
					await yearEndReport(devices, year, DOLLARS, TODAY),
					"Type",
				);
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
	const reportTo = (day) =>
		yearEndReport(devices, yearEndingWith(monthOf(day)), DOLLARS, TODAY);
	const { fileTitle, sheets } = await reportTo("2026-03-31");
	const summary = rowsIn(sheets[0]);
	expect(summary.filter(([label]) => label === "Total")).toEqual([
		["Total", 10, 387_756, 138_000, 106_696, 208_801, 210_259],
		["Total", 10, 741_777, 138_000, 533_777, 346_000],
		["Total", 10, 354_021, 106_696, 324_976, 135_741],
	]);
	expect(summary).toEqual(
		expect.arrayContaining([
			["From", "2025-04-01"],
			["To", "2026-03-31"],
			["Currency", "$"],
			["Left out", 1],
			["No useful life", 1],
			["Month rule"],
		]),
	);
	expect(rowsIn(sheets[1]).at(-1).at(-1)).toBe("Left out. No useful life");
	expect([fileTitle, (await reportTo("2027-03-31")).fileTitle]).toEqual([
		"Year-end Apr 2025 to Mar 2026",
		"Year-end Apr 2026 to Mar 2027, forecast",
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
