import type { Day } from "@/domain/days";
import { termsOf } from "@/domain/depreciation";
import type { Device } from "@/domain/device";
import { describeMissing, disposalDayOf } from "@/domain/disposal";
import {
	type FinancialYear,
	formatYear,
	isStillToClose,
} from "@/domain/financialYear";
import type { Currency } from "@/domain/money";
import {
	type Movements,
	movementsOf,
	type YearTotals,
	yearEndFigures,
} from "@/domain/yearEnd";
import {
	type AmountColumn,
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
export function yearEndReport(
	devices: readonly Device[],
	year: FinancialYear,
	currency: Currency,
	today: Day,
): FinanceReport {
	const figures = yearEndFigures(devices, year);
	const isForecast = isStillToClose(year.lastMonth, today);
	const title = `Year-end ${formatYear(year.lastMonth)}${isForecast ? ", forecast" : ""}`;

	const leftOut = new Set(figures.leftOut);
	const rows = inOrderOf(devices, figures.counted, figures.leftOut).map(
		(device) => {
			const terms = leftOut.has(device) ? undefined : termsOf(device);
			const moved = terms && movementsOf(terms, disposalDayOf(device), year);
			return [
				...deviceCells(device),
				...amountCells(COLUMNS, moved, currency),
				terms ? null : `Left out. ${describeMissing(device)}`,
			];
		},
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
	const headings = [...DEVICE_HEADINGS, ...headingsOf(COLUMNS), "Note"];
	return {
		fileTitle: title,
		sheets: [
			{ name: "Summary", headings: [title], rows: summary },
			{ name: "Devices", headings, rows },
		],
	};
}
