import { type Day, formatDay, formatMonth } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { OwnField } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";
import { termsOf } from "@/domain/value/depreciation";
import { disposalDayOf } from "@/domain/value/disposal";
import {
	describeThrough,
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
	DEVICE_HEADINGS,
	deviceCells,
	type FinanceReport,
	headingsOf,
	leftOutNote,
	leftOutTable,
	MONTH_RULE,
	type Row,
	summarySheet,
	tableByKind,
	textRow,
} from "@/services/reports/financeReport";
import { ownCells, ownHeadings } from "@/services/reports/ownColumns";
import { eachPaced } from "@/utils/progress";

/** The ledger at one date. */
export async function bookValueReport(
	devices: readonly Device[],
	date: ValuationDate,
	currency: Currency,
	today: Day,
	own: readonly OwnField[] = [],
): Promise<FinanceReport> {
	const valuation = valuationOf(devices, date);
	const { newDevices } = valuation;
	const through = describeThrough(date, newDevices);
	const title = `Book value on ${formatDay(date.day)}, ${through}`;
	const month = formatMonth(date.month);
	const cost: AmountColumn<Figures> = ["Cost", (it) => it.cost];
	const columns: AmountColumn<Figures>[] = [
		[`Expense for ${month}`, (it) => it.monthExpense],
		["Depreciation so far", (it) => it.depreciated],
		[title, (it) => it.bookValue],
	];
	const headings = ["Cost", "Monthly depreciation", ...headingsOf(columns)];

	const [counted, shortLived, leftOut] = [
		new Set(valuation.counted),
		new Set(valuation.shortLived),
		new Set(valuation.leftOut),
	];
	function cellsOf(device: Device): Row | undefined {
		if (leftOut.has(device))
			return [...headings.map(() => null), leftOutNote(device)];
		const terms =
			(counted.has(device) || shortLived.has(device)) && termsOf(device);
		if (!terms) return undefined;
		const figures = figuresOf(terms, disposalDayOf(device), date);
		const note = shortLived.has(device)
			? `Bought and discarded in ${month}, so only in its expense`
			: terms.firstMonth > date.throughMonth
				? `New, so charged for ${month}`
				: null;
		return [
			amountCell(figures.cost, currency),
			amountCell(figures.monthExpense > 0 ? terms.monthly : null, currency),
			...amountCells(columns, figures, currency),
			note,
		];
	}
	const rows: Row[] = [];
	await eachPaced(devices, (device) => {
		const cells = cellsOf(device);
		if (cells)
			rows.push(deviceCells(device).concat(cells, ownCells(own, device)));
	});

	const summary = [
		["Date", { day: date.day }],
		textRow("Depreciated through", formatMonth(date.throughMonth)),
		...(newDevices > 0
			? [[`New devices, charged for ${month}`, newDevices]]
			: []),
		...basisRows(currency, today, date.throughMonth),
		...tableByKind<Totals>(
			["Type", "Devices"],
			[cost, ...columns],
			valuation,
			currency,
		),
		...leftOutTable(valuation.leftOut),
		[],
		["Not owned: discarded by then", valuation.discarded.length],
		["Not owned: bought later", valuation.boughtLater.length],
		...MONTH_RULE,
	];
	return {
		// The longer words would be cut from a file's name.
		fileTitle: `Book value ${date.day} ${newDevices > 0 ? "so far" : through}`,
		sheets: [
			summarySheet(title, summary),
			{
				name: "Devices",
				headings: [
					...DEVICE_HEADINGS,
					...headings,
					"Note",
					...ownHeadings(own),
				],
				rows,
			},
		],
	};
}
