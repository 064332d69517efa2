import fc from "fast-check";
import sumBy from "lodash/sumBy";
import { firstDayOf, lastDayOf, monthOf } from "@/domain/days";
import { depreciationOn } from "@/domain/depreciation";
import { MAX_DEVICES } from "@/domain/device";
import { MAX_PRICE } from "@/domain/money";
import { valuationDate, valuationOf } from "@/domain/valuation";
import { bookValueSheet } from "@/services/reports/bookValueSheet";
import { days, purchases } from "@/tests/support/purchases";
import { seededDevices } from "@/tests/support/seededDevices";

const DEVICES = seededDevices(30);
const device = (name, purchaseDate, more = {}) => ({
	...DEVICES[0],
	name,
	type: "PC",
	purchaseDate,
	purchasePrice: 120_000,
	usefulLifeYears: 4,
	discardedOn: null,
	...more,
});
const names = (devices) => devices.map(({ name }) => name);

test("totals and the export equal the sum of the devices' own figures", () => {
	fc.assert(
		fc.property(
			fc.array(fc.option(purchases), { maxLength: 30 }),
			days,
			fc.option(days),
			(bought, today, monthEnd) => {
				const devices = bought.map((purchase, index) => ({
					...DEVICES[index],
					...(purchase ?? { purchasePrice: null }),
				}));
				const month = monthEnd ? monthOf(monthEnd) : undefined;
				const date = valuationDate(today, month);
				const own = devices
					.filter(
						({ purchaseDate }) =>
							purchaseDate <= (monthEnd ? lastDayOf(month) : today),
					)
					.flatMap(
						(each) =>
							depreciationOn(each, monthEnd ? firstDayOf(month + 1) : today) ??
							[],
					);
				const { all, incomplete, boughtLater } = valuationOf(devices, date);
				expect(all).toMatchObject({
					devices: own.length,
					cost: sumBy(own, "price"),
					bookValue: sumBy(own, "bookValue"),
				});
				expect(all.cost - all.depreciated).toBe(all.bookValue);
				expect(all.devices + incomplete.length + boughtLater.length).toBe(
					devices.length,
				);
				const { rows } = bookValueSheet(devices, date, 2);
				expect(rows).toHaveLength(all.devices + incomplete.length);
				expect(sumBy(rows, (row: any) => row[11]?.minorUnits ?? 0)).toBe(
					all.bookValue,
				);
				if (monthEnd) {
					const before = valuationOf(
						devices,
						valuationDate(today, month - 1),
					).all;
					expect(all.monthExpense).toBe(all.depreciated - before.depreciated);
				}
			},
		),
		{ seed: 9, numRuns: 150 },
	);
});

test("a month end counts what was owned then, and sets apart what was discarded by then", () => {
	const { byKind, discarded, boughtLater, ending, pastLife } = valuationOf(
		[
			device("last day", "2026-03-31"),
			device("next day", "2026-04-01"),
			device("discarded before", "2025-04-10", {
				discardedOn: "2026-03-15",
			}),
			device("discarded after", "2025-04-10", {
				discardedOn: "2026-04-15",
			}),
			device("ended in March", "2022-04-10"),
			device("ends in April", "2022-05-10"),
			device("ends next March", "2023-04-10"),
			device("ends later", "2023-05-10"),
		] as any,
		valuationDate("2027-01-06", monthOf("2026-03-01")),
	);
	expect(discarded).toEqual({
		devices: 1,
		cost: 120_000,
		depreciated: 30_000,
		bookValue: 90_000,
		monthExpense: 2500,
	});
	expect(byKind.PC.devices).toBe(6);
	expect([boughtLater, pastLife, ending].map(names)).toEqual([
		["next day"],
		["ended in March"],
		["ends in April", "ends next March"],
	]);
});

test("totals are exact at the stated limits", () => {
	const devices = Array(MAX_DEVICES).fill(
		device("A", "2026-01-06", { purchasePrice: MAX_PRICE }),
	);
	const { all } = valuationOf(devices, valuationDate("2027-01-06"));
	expect(BigInt(all.cost)).toBe(BigInt(MAX_PRICE) * BigInt(MAX_DEVICES));
	expect(BigInt(all.bookValue)).toBe(
		BigInt(depreciationOn(devices[0], "2027-01-06").bookValue) *
			BigInt(MAX_DEVICES),
	);
});
