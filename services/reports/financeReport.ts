import countBy from "lodash/countBy";
import { type Day, formatMonth, type Month } from "@/domain/days";
import type { Kind } from "@/domain/device/kinds";
import type { Currency } from "@/domain/money/money";
import { describeMissing, type Valued } from "@/domain/value/disposal";
import { hasEnded } from "@/domain/value/financialYear";
import { kindsWithFigures } from "@/domain/value/valuation";
import type { BookedDevice } from "@/domain/value/yearEnd";
import { tableHeadings } from "@/services/reports/summaryRows";
import type {
	OutgoingCell,
	OutgoingSheet,
} from "@/services/xlsx/outgoingSheet";

export type Row = OutgoingCell[];

/** A workbook for finance: a summary, then the rows that sum to it. */
export type FinanceReport = {
	fileTitle: string;
	sheets: [summary: OutgoingSheet, devices: OutgoingSheet];
};

/** The same column on both sheets: a device's figure, and the sum of them. */
export type AmountColumn<Figures> = [
	heading: string,
	read: (figures: Figures) => number,
];

export const dayCell = (day: Day | null): OutgoingCell => day && { day };

export const amountCell = (
	minorUnits: number | null | undefined,
	{ currencyDecimals: decimals }: Currency,
): OutgoingCell =>
	typeof minorUnits === "number" ? { minorUnits, decimals } : null;

export const headingsOf = <Figures>(columns: AmountColumn<Figures>[]) =>
	columns.map(([heading]) => heading);

export function amountCells<Figures>(
	columns: AmountColumn<Figures>[],
	figures: Figures,
	currency: Currency,
): Row {
	return columns.map(([, read]) => amountCell(read(figures), currency));
}

export const DEVICE_HEADINGS = [
	"QR ID",
	"Name",
	"Type",
	"Location",
	"Discarded",
	"Purchase date",
	"Useful life",
];

export const deviceCells = (device: BookedDevice): Row => [
	device.qrId,
	device.name,
	device.type,
	device.location,
	dayCell(device.discardedOn),
	dayCell(device.purchaseDate),
	device.usefulLifeYears,
];

export const leftOutNote = (device: Valued) =>
	`Left out. ${describeMissing(device)}`;

/** A Summary's labelled values all stand at the right, as its days and counts do. */
export const textRow = (label: string, text: string): Row => [
	label,
	{ atRight: text },
];

/** What a reader needs to know before any figure. */
export function basisRows(
	{ currencySymbol }: Currency,
	today: Day,
	lastMonth?: Month,
): Row[] {
	const rows: Row[] = [
		textRow("Currency", currencySymbol),
		["Made on", { day: today }],
	];
	if (lastMonth !== undefined && !hasEnded(lastMonth, today))
		rows.push([
			{ heading: "Forecast" },
			{ remark: `${formatMonth(lastMonth)} has not ended yet.` },
		]);
	return rows;
}

/** A row for each kind that has a figure, and their total. */
export function tableByKind<Totals extends { devices: number }>(
	[title, countHeading]: [string, string],
	columns: AmountColumn<Totals>[],
	{ all, byKind }: { all: Totals; byKind: Record<Kind, Totals> },
	currency: Currency,
): Row[] {
	const row = (label: OutgoingCell, totals: Totals): Row => [
		label,
		totals.devices,
		...amountCells(columns, totals, currency),
	];
	return [
		[],
		tableHeadings(title, countHeading, ...headingsOf(columns)),
		...kindsWithFigures(byKind).map((kind) => row(kind, byKind[kind])),
		row({ heading: "Total" }, all),
	];
}

export function leftOutTable(leftOut: readonly Valued[]): Row[] {
	return [
		[],
		[{ heading: "Left out" }, leftOut.length],
		...Object.entries(countBy(leftOut, describeMissing)),
	];
}

export const summarySheet = (title: string, rows: Row[]): OutgoingSheet => ({
	name: "Summary",
	headings: [title],
	rows,
	isSummary: true,
});

export const remarks = (title: string, ...sentences: string[]): Row[] => [
	[],
	[{ heading: title }],
	...sentences.map((remark) => [{ remark }]),
];

export const MONTH_RULE = remarks(
	"Month rule",
	"Straight line, by whole months: the price ÷ the months of its life, rounded to the smallest unit.",
	"The month of purchase is always charged in full.",
	"Any other month is charged when it ends, except the month of disposal.",
	"A device leaves the books on its discard date, written off at its book value on that day.",
	"A device that is kept stays at one smallest unit.",
);
