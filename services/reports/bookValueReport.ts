import { type Day, formatDay, formatMonth } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { OwnField } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";
import {
	type Figures,
	figuresOf,
	type Totals,
	type ValuationDate,
	valuationOf,
} from "@/domain/value/valuation";
import {
	type AmountColumn,
	amountCell,
	amountCells,
	basisRows,
	devicesSheet,
	type FinanceReport,
	headingsOf,
	leftOutTable,
	MONTH_RULE,
	tableByKind,
} from "@/services/reports/financeReport";

/** The ledger at one date. */
export async function bookValueReport(
	devices: readonly Device[],
	date: ValuationDate,
	currency: Currency,
	today: Day,
	own: readonly OwnField[] = [],
): Promise<FinanceReport> {
	const valuation = valuationOf(devices, date);
	const through = `through ${formatMonth(date.throughMonth)}`;
	const title = `Book value on ${formatDay(date.day)}, ${through}`;
	const cost: AmountColumn<Figures> = ["Cost", (it) => it.cost];
	const columns: AmountColumn<Figures>[] = [
		[`Expense for ${formatMonth(date.month)}`, (it) => it.monthExpense],
		["Depreciation so far", (it) => it.depreciated],
		[title, (it) => it.bookValue],
	];

	const rows = await devicesSheet(
		devices,
		own,
		valuation,
		["Cost", "Monthly depreciation", ...headingsOf(columns)],
		(terms) => [
			amountCell(terms.price, currency),
			amountCell(terms.monthly, currency),
			...amountCells(columns, figuresOf(terms, date), currency),
		],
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
	return {
		fileTitle: `Book value ${date.day} ${through}`,
		sheets: [{ name: "Summary", headings: [title], rows: summary }, rows],
	};
}
