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
	bold,
	dayCell,
	type FinanceReport,
	type Row,
	remarks,
} from "@/services/reports/financeReport";
import { ownCells, ownHeadings } from "@/services/reports/ownColumns";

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

/** The devices that are due for replacement, the longest overdue first. */
export function budgetReport(
	devices: readonly Device[],
	date: ValuationDate,
	currency: Currency,
	today: Day,
	own: readonly OwnField[] = [],
): FinanceReport {
	const { budget } = valuationOf(devices, date);
	const groups: [due: string, devices: Device[], cost?: number][] = [
		["Already past their life", budget.pastLife, budget.pastLifeCost],
		["In the next twelve months", budget.ending, budget.endingCost],
		["Due, with no price", budget.unpriced],
	];
	const rows = groups.flatMap(([due, group]) =>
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
				amountCell(device.purchasePrice, currency),
				...ownCells(own, device),
			];
		}),
	);
	const total = budget.pastLifeCost + budget.endingCost;
	const summary = [
		["Date", { day: date.day }],
		...basisRows(currency, today),
		[],
		bold("Due", "Devices", "Purchase price"),
		...groups.map(([due, { length }, cost]) => [
			due,
			length,
			amountCell(cost, currency),
		]),
		[{ heading: "Total" }, rows.length, amountCell(total, currency)],
		...remarks(
			"Basis",
			"Devices in use at the date, at the prices that were paid for them.",
			"A device with no purchase date or no life is never due.",
		),
	];
	const title = `Replacement budget ${formatMonth(date.valuedInMonth)} to ${formatMonth(date.valuedInMonth + 11)}`;
	return {
		fileTitle: title,
		sheets: [
			{ name: "Summary", headings: [title], rows: summary },
			{ name: "Devices", headings: [...HEADINGS, ...ownHeadings(own)], rows },
		],
	};
}
