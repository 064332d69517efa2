import { type Day, formatDay, formatMonth } from "@/domain/days";
import { termsOf } from "@/domain/depreciation";
import type { Device } from "@/domain/device";
import { describeMissing } from "@/domain/disposal";
import type { Currency } from "@/domain/money";
import {
	type Figures,
	figuresOf,
	type Totals,
	type ValuationDate,
	valuationOf,
} from "@/domain/valuation";
import {
	type AmountColumn,
	amountCell,
	amountCells,
	basisRows,
	DEVICE_HEADINGS,
	deviceCells,
	type FinanceReport,
	headingsOf,
	inOrderOf,
	leftOutTable,
	MONTH_RULE,
	tableByKind,
} from "@/services/reports/financeReport";

/** The ledger at one date. A device that is left out has a row too, which says why. */
export function bookValueReport(
	devices: readonly Device[],
	date: ValuationDate,
	currency: Currency,
	today: Day,
): FinanceReport {
	const valuation = valuationOf(devices, date);
	const through = `through ${formatMonth(date.throughMonth)}`;
	const title = `Book value on ${formatDay(date.day)}, ${through}`;
	const cost: AmountColumn<Figures> = ["Cost", (it) => it.cost];
	const columns: AmountColumn<Figures>[] = [
		[`Expense for ${formatMonth(date.month)}`, (it) => it.monthExpense],
		["Depreciation so far", (it) => it.depreciated],
		[title, (it) => it.bookValue],
	];

	const leftOut = new Set(valuation.leftOut);
	const rows = inOrderOf(devices, valuation.counted, valuation.leftOut).map(
		(device) => {
			const terms = leftOut.has(device) ? undefined : termsOf(device);
			return [
				...deviceCells(device),
				amountCell(terms?.price, currency),
				amountCell(terms?.monthly, currency),
				...amountCells(columns, terms && figuresOf(terms, date), currency),
				terms ? null : `Left out. ${describeMissing(device)}`,
			];
		},
	);
	const summary = [
		["Date", { day: date.day }],
		["Depreciated through", formatMonth(date.throughMonth)],
		...basisRows(currency, today, date.throughMonth),
		...tableByKind<Totals>("Type", [cost, ...columns], valuation, currency),
		...leftOutTable(valuation.leftOut),
		[],
		["Not owned: discarded by then", valuation.discarded.length],
		["Not owned: bought later", valuation.boughtLater.length],
		...MONTH_RULE,
	];
	const headings = [
		...DEVICE_HEADINGS,
		"Cost",
		"Monthly depreciation",
		...headingsOf(columns),
		"Note",
	];
	return {
		fileTitle: `Book value ${date.day} ${through}`,
		sheets: [
			{ name: "Summary", headings: [title], rows: summary },
			{ name: "Devices", headings, rows },
		],
	};
}
