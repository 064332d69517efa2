import difference from "lodash/difference";
import type { Day } from "@/domain/days";
import type { NotedRow } from "@/domain/value/closedYear";
import { formatYear, hasEnded } from "@/domain/value/financialYear";
import {
	countDevices,
	isCorrected,
	isSold,
	type Movements,
	type YearTotals,
	yearEndFigures,
} from "@/domain/value/yearEnd";
import type { YearBook } from "@/services/ledger/yearBooks";
import {
	type AmountColumn,
	amountCell,
	amountCells,
	basisRows,
	DEVICE_HEADINGS,
	dayCell,
	deviceCells,
	type FinanceReport,
	headingsOf,
	leftOutNote,
	leftOutTable,
	MONTH_RULE,
	type Row,
	remarks,
	summarySheet,
	tableByKind,
	textRow,
} from "@/services/reports/financeReport";
import { ownCells, ownHeadings } from "@/services/reports/ownColumns";
import { tableHeadings } from "@/services/reports/summaryRows";
import { eachPaced } from "@/utils/progress";

type Column = AmountColumn<Movements>;

const ADDITIONS: Column = ["Additions", (it) => it.additions];
const DEPRECIATION: Column = ["Depreciation", (it) => it.depreciation];

const CORRECTIONS: [Column, Column, Column] = [
	["Corrections", (it) => it.corrections],
	["Cost corrections", (it) => it.costCorrections],
	["Accumulated corrections", (it) => it.costCorrections - it.corrections],
];

const ACCOUNTS: Record<string, Column[]> = {
	"Book value": [
		["Opening", (it) => it.opening],
		CORRECTIONS[0],
		ADDITIONS,
		DEPRECIATION,
		["Disposals", (it) => it.disposals],
		["Closing", (it) => it.closing],
	],
	Cost: [
		["Opening cost", (it) => it.openingCost],
		CORRECTIONS[1],
		ADDITIONS,
		["Cost disposed", (it) => it.disposedCost],
		["Closing cost", (it) => it.closingCost],
	],
	"Accumulated depreciation": [
		["Opening accumulated", (it) => it.openingCost - it.opening],
		CORRECTIONS[2],
		DEPRECIATION,
		["Removed on disposal", (it) => it.disposedCost - it.disposals],
		["Closing accumulated", (it) => it.closingCost - it.closing],
	],
};

const SALE: Column[] = [
	["Proceeds", (it) => it.proceeds],
	["Gain or loss", (it) => it.gain],
];
const LATE: Column = ["Late proceeds", (it) => it.lateProceeds];

// Users' formulas point at these, so the other columns of Devices go after its Note.
const FIRST_COLUMNS = difference(
	[...new Set(Object.values(ACCOUNTS).flat())],
	CORRECTIONS,
);

const HEADINGS = [
	...DEVICE_HEADINGS,
	...headingsOf(FIRST_COLUMNS),
	"Note",
	...headingsOf([...CORRECTIONS, ...SALE, LATE]),
	"Latest note",
	"Noted on",
];

const CORRECTED: Record<NotedRow["standing"], string> = {
	Held: "Corrected since the last year was closed",
	Disposed: "Corrected since the last year was closed",
	LeftOut: "It counted when the last year was closed",
	NotOwned: "Not owned in this year, by a correction",
	Deleted: "Deleted since the last year was closed",
	Retyped: "Now of another type",
};

const noteOn = ({ device, standing, movements }: NotedRow) =>
	[
		standing === "LeftOut" && leftOutNote(device),
		isCorrected(movements) && CORRECTED[standing],
		movements.lateProceeds !== 0 &&
			"Its proceeds changed after their year was closed",
	]
		.filter(Boolean)
		.join(". ") || null;

function cellsOf(row: NotedRow, { currency, fields }: YearBook): Row {
	const { device, standing, movements, note } = row;
	const amountsIf = (isShown: boolean, columns: Column[]) =>
		columns.map(([, read]) =>
			amountCell(isShown ? read(movements) : null, currency),
		);
	const hasCorrections = isCorrected(movements);
	return deviceCells(device).concat(
		amountsIf(standing !== "LeftOut" || hasCorrections, FIRST_COLUMNS),
		noteOn(row),
		amountsIf(hasCorrections, CORRECTIONS),
		amountsIf(isSold(row), SALE),
		amountsIf(movements.lateProceeds !== 0, [LATE]),
		note?.text ?? null,
		dayCell(note?.day ?? null),
		ownCells(fields, device),
	);
}

/** A closed year's say nothing of the day of the export, which would change it. */
function standingRows({ year, closed, currency }: YearBook, today: Day): Row[] {
	if (closed)
		return [
			textRow("Currency", currency.currencySymbol),
			["Closed on", { day: closed.closedOn }],
		];
	return [
		...basisRows(currency, today, year.lastMonth),
		[
			{ heading: "Draft" },
			{ remark: "This year is not closed, so its figures can still change." },
		],
	];
}

function titleOf({ year: { lastMonth }, closed }: YearBook, today: Day) {
	const title = `Year-end ${formatYear(lastMonth)}`;
	if (closed) return title;
	return `${title}, Draft${hasEnded(lastMonth, today) ? "" : " forecast"}`;
}

/** The year's figures, the two accounts that they come from, rolled forward, and what was sold. */
export async function yearEndReport(
	book: YearBook,
	today: Day,
): Promise<FinanceReport> {
	const { year, currency, fields, followsClosed } = book;
	const figures = yearEndFigures(book.rows, year);
	const { all, additions, disposals, corrected, soldLate, leftOut } = figures;
	const rows: Row[] = [];
	await eachPaced(book.rows, (row) => rows.push(cellsOf(row, book)));

	const amountTable = (title: string, count: number, columns: Column[]) =>
		count === 0
			? []
			: [
					[],
					tableHeadings(title, "Devices", ...headingsOf(columns)),
					[{ heading: "Total" }, count, ...amountCells(columns, all, currency)],
				];
	const summary: Row[] = [
		["From", { day: year.firstDay }],
		["To", { day: year.lastDay }],
		...standingRows(book, today),
		...Object.entries(ACCOUNTS).flatMap(([account, columns]) =>
			tableByKind<YearTotals>(
				[account, "Devices held"],
				followsClosed ? columns : difference(columns, CORRECTIONS),
				figures,
				currency,
			),
		),
		...amountTable("Sold", disposals.filter(isSold).length, SALE),
		...amountTable("Sold in closed years", soldLate.length, [LATE]),
		[],
		["Devices added", additions.length],
		["Devices disposed of", disposals.length],
		...(followsClosed ? [["Devices corrected", countDevices(corrected)]] : []),
		...leftOutTable(leftOut.map(({ device }) => device)),
		...MONTH_RULE,
		...(followsClosed
			? remarks(
					"Corrections",
					"The year opens as the last one was closed. Corrections are what later edits make of that closing, less it.",
				)
			: []),
	];
	const title = titleOf(book, today);
	return {
		fileTitle: title,
		sheets: [
			summarySheet(title, summary),
			{
				name: "Devices",
				headings: [...HEADINGS, ...ownHeadings(fields)],
				rows,
			},
		],
	};
}
