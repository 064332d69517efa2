import sortBy from "lodash/sortBy";
import { type Day, formatMonth, lastDayOf } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { OwnField } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";
import { lastMonthOfLifeOf } from "@/domain/value/depreciation";
import { type ValuationDate, valuationOf } from "@/domain/value/valuation";
import {
	amountCell,
	basisRows,
	dayCell,
	type FinanceReport,
	type Row,
	remarks,
	summarySheet,
} from "@/services/reports/financeReport";
import { ownCells, ownHeadings } from "@/services/reports/ownColumns";
import { tableHeadings } from "@/services/reports/summaryRows";

const HEADINGS = [
	"QR ID",
	"Name",
	"Type",
	"Model",
	"User",
	"Location",
	"Purchase date",
	"Useful life",
	"Life ends",
	"Due",
	"Purchase price",
];

type Group = [due: string, devices: Device[], cost?: number];

/** The devices that are due for replacement, the longest overdue first. */
export function budgetReport(
	devices: readonly Device[],
	date: ValuationDate,
	currency: Currency,
	today: Day,
	own: readonly OwnField[] = [],
): FinanceReport {
	const { budget } = valuationOf(devices, date);
	const priced: Group[] = [
		["Already past their life", budget.pastLife, budget.pastLifeCost],
		["In the next twelve months", budget.ending, budget.endingCost],
	];
	const unknown: Group[] = [
		["Due, with no price", budget.unpriced],
		["No purchase date or life", budget.undated],
	];
	const rows = [...priced, ...unknown].flatMap(([due, group]) =>
		sortBy(group, lastMonthOfLifeOf).map((device): Row => {
			const lastMonth = lastMonthOfLifeOf(device);
			return [
				device.qrId,
				device.name,
				device.type,
				device.model,
				device.user,
				device.location,
				dayCell(device.purchaseDate),
				device.usefulLifeYears,
				lastMonth === undefined ? null : { day: lastDayOf(lastMonth) },
				due,
				// So that the column sums to the total.
				amountCell(
					lastMonth === undefined ? null : device.purchasePrice,
					currency,
				),
				...ownCells(own, device),
			];
		}),
	);
	const total = budget.pastLifeCost + budget.endingCost;
	const groupRow = ([due, { length }, cost]: Group): Row => [
		due,
		length,
		amountCell(cost, currency),
	];
	const summary = [
		["Date", { day: date.day }],
		...basisRows(currency, today),
		[],
		tableHeadings("Due", "Devices", "Purchase price"),
		...priced.map(groupRow),
		[
			{ heading: "Total" },
			budget.pastLife.length + budget.ending.length,
			amountCell(total, currency),
		],
		[],
		[{ heading: "Not in the total" }],
		...unknown.map(groupRow),
		...remarks(
			"Basis",
			"Devices in use at the date, at the prices that were paid for them.",
			"Nobody can say when a device with no purchase date or no life is due.",
		),
	];
	const title = `Replacement budget ${formatMonth(date.valuedInMonth)} to ${formatMonth(date.valuedInMonth + 11)}`;
	return {
		fileTitle: title,
		sheets: [
			summarySheet(title, summary),
			{ name: "Devices", headings: [...HEADINGS, ...ownHeadings(own)], rows },
		],
	};
}
