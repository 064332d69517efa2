import fc from "fast-check";
import sumBy from "lodash/sumBy";
import { firstDayOf, lastDayOf, monthOf } from "@/domain/days";
import { MAX_DEVICES } from "@/domain/device/device";
import { MAX_PRICE } from "@/domain/money/money";
import { depreciationOn } from "@/domain/value/depreciation";
import { valuationDate, valuationOf } from "@/domain/value/valuation";
import { boughtOn, days, ownedDevices } from "@/tests/support/purchases";

const names = (devices) => devices.map(({ name }) => name);
const MARCH = valuationDate("2027-01-06", monthOf("2026-03-01"));

test("a total is the sum of the own figures of the devices that were owned then", () => {
	fc.assert(
		fc.property(ownedDevices, days, fc.option(days), (devices, today, end) => {
			const month = end ? monthOf(end) : undefined;
			const day = end ? lastDayOf(month) : today;
			const own = devices
				.filter(
					({ purchaseDate, status, discardedOn }) =>
						purchaseDate <= day &&
						(status !== "Discarded" || discardedOn > day),
				)
				.flatMap(
					(each) =>
						depreciationOn(each, end ? firstDayOf(month + 1) : today) ?? [],
				);
			const { all, counted, leftOut, boughtLater, discarded } = valuationOf(
				devices,
				valuationDate(today, month),
			);
			expect(all).toMatchObject({
				devices: own.length,
				cost: sumBy(own, "price"),
				bookValue: sumBy(own, "bookValue"),
				depreciated: sumBy(own, "price") - sumBy(own, "bookValue"),
			});
			expect(
				names([...counted, ...leftOut, ...boughtLater, ...discarded]).sort(),
			).toEqual(names(devices).sort());
		}),
		{ seed: 9, numRuns: 150 },
	);
});

test("a discarded device leaves the totals on its date, and one with no date is left out", () => {
	const devices = [
		boughtOn("last day", "2026-03-31"),
		boughtOn("next day", "2026-04-01"),
		boughtOn("gone on the last day", "2025-04-10", {
			discardedOn: "2026-03-31",
		}),
		boughtOn("gone next day", "2025-04-10", { discardedOn: "2026-04-01" }),
		boughtOn("gone, no price", "2025-04-10", {
			discardedOn: "2025-05-01",
			purchasePrice: null,
		}),
		boughtOn("undated", "2025-04-10", { status: "Discarded" }),
	];
	const { all, discarded, boughtLater, leftOut } = valuationOf(devices, MARCH);
	expect(all).toEqual({
		devices: 2,
		cost: 240_000,
		depreciated: 32_500,
		bookValue: 207_500,
		monthExpense: 5000,
	});
	expect([discarded, boughtLater, leftOut].map(names)).toEqual([
		["gone on the last day", "gone, no price"],
		["next day"],
		["undated"],
	]);
	expect(
		["2026-03-30", "2026-03-31"].map(
			(today) => valuationOf([devices[2]], valuationDate(today)).all.devices,
		),
	).toEqual([1, 0]);
});

test("the budget prices what is due or overdue, and counts what has no price", () => {
	const { budget } = valuationOf(
		[
			boughtOn("ended in March", "2022-04-10", { purchasePrice: 7 }),
			boughtOn("ends in April", "2022-05-10"),
			boughtOn("ends next March", "2023-04-10"),
			boughtOn("ends later", "2023-05-10"),
			boughtOn("no price", "2020-01-01", { purchasePrice: null }),
			boughtOn("no price, not due", "2026-01-01", { purchasePrice: null }),
			boughtOn("no life", "2020-01-01", { usefulLifeYears: null }),
			boughtOn("no date", null),
			boughtOn("retired", "2019-01-01", { discardedOn: "2023-06-30" }),
			boughtOn("undated", "2019-01-01", { status: "Discarded" }),
		],
		MARCH,
	);
	expect([budget.pastLife, budget.ending, budget.unpriced].map(names)).toEqual([
		["ended in March"],
		["ends in April", "ends next March"],
		["no price"],
	]);
	expect(names(budget.undated)).toEqual(["no life", "no date"]);
	expect([budget.pastLifeCost, budget.endingCost]).toEqual([7, 240_000]);
});

test("totals are exact at the stated limits", () => {
	const devices = Array(MAX_DEVICES).fill(
		boughtOn("A", "2026-01-06", { purchasePrice: MAX_PRICE }),
	);
	const { all } = valuationOf(devices, valuationDate("2027-01-06"));
	expect(BigInt(all.cost)).toBe(BigInt(MAX_PRICE) * BigInt(MAX_DEVICES));
	expect(BigInt(all.bookValue)).toBe(
		BigInt(depreciationOn(devices[0], "2027-01-06").bookValue) *
			BigInt(MAX_DEVICES),
	);
});
