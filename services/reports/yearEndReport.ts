import type { Day } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { OwnField } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";
import { disposalDayOf } from "@/domain/value/disposal";
import {
	type FinancialYear,
	formatYear,
	isStillToClose,
} from "@/domain/value/financialYear";
import {
	type Movements,
	movementsOf,
	type YearTotals,
	yearEndFigures,
} from "@/domain/value/yearEnd";
import {
	type AmountColumn,
	amountCells,
	basisRows,
	devicesSheet,
	type FinanceReport,
	headingsOf,
	leftOutTable,
	MONTH_RULE,
	tableByKind,
} from "@/services/reports/financeReport";

type Column = AmountColumn<Movements>;

const ADDITIONS: Column = ["Additions", (it) => it.additions];
const DEPRECIATION: Column = ["Depreciation", (it) => it.depreciation];

const ACCOUNTS: Record<string, Column[]> = {
	"Book value": [
		["Opening", (it) => it.opening],
		ADDITIONS,
		DEPRECIATION,
		["Disposals", (it) => it.disposals],
		["Closing", (it) => it.closing],
	],
	Cost: [
		["Opening cost", (it) => it.openingCost],
		ADDITIONS,
		["Cost disposed", (it) => it.disposedCost],
		["Closing cost", (it) => it.closingCost],
	],
	"Accumulated depreciation": [
		["Opening accumulated", (it) => it.openingCost - it.opening],
		DEPRECIATION,
		["Removed on disposal", (it) => it.disposedCost - it.disposals],
		["Closing accumulated", (it) => it.closingCost - it.closing],
	],
};

const COLUMNS = [...new Set(Object.values(ACCOUNTS).flat())];

/** The five figures, and the two accounts that they come from, rolled forward. */
export async function yearEndReport(
	devices: readonly Device[],
	year: FinancialYear,
	currency: Currency,
	today: Day,
	own: readonly OwnField[] = [],
): Promise<FinanceReport> {
	const figures = yearEndFigures(devices, year);
	const isForecast = isStillToClose(year.lastMonth, today);
	const title = `Year-end ${formatYear(year.lastMonth)}${isForecast ? ", forecast" : ""}`;

	const rows = await devicesSheet(
		devices,
		own,
		figures,
		headingsOf(COLUMNS),
		(terms, device) =>
			amountCells(
				COLUMNS,
				movementsOf(terms, disposalDayOf(device), year),
				currency,
			),
	);
	const summary = [
		["From", { day: year.firstDay }],
		["To", { day: year.lastDay }],
		...basisRows(currency, today, year.lastMonth),
		...Object.entries(ACCOUNTS).flatMap(([account, columns]) =>
			tableByKind<YearTotals>(account, columns, figures, currency),
		),
		...leftOutTable(figures.leftOut),
		...MONTH_RULE,
	];
	return {
		fileTitle: title,
		sheets: [{ name: "Summary", headings: [title], rows: summary }, rows],
	};
}
