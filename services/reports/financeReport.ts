import countBy from "lodash/countBy";
import { type Day, formatMonth, type Month } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { KINDS, type Kind } from "@/domain/device/kinds";
import type { OwnField } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";
import { type Terms, termsOf } from "@/domain/value/depreciation";
import { describeMissing } from "@/domain/value/disposal";
import { isStillToClose } from "@/domain/value/financialYear";
import { ownCells, ownHeadings } from "@/services/reports/ownColumns";
import type {
	OutgoingCell,
	OutgoingSheet,
} from "@/services/xlsx/outgoingSheet";
import { eachPaced } from "@/utils/progress";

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

const DEVICE_HEADINGS = [
	"QR ID",
	"Name",
	"Type",
	"Location",
	"Discarded",
	"Purchase date",
	"Useful life",
];

const deviceCells = (device: Device): Row => [
	device.qrId,
	device.name,
	device.type,
	device.location,
	dayCell(device.discardedOn),
	dayCell(device.purchaseDate),
	device.usefulLifeYears,
];

/** A row for each device that counts or is left out, in the order of `devices`. One that is left out says why. */
export async function devicesSheet(
	devices: readonly Device[],
	own: readonly OwnField[],
	{ counted, leftOut }: { counted: Device[]; leftOut: Device[] },
	headings: string[],
	amountsOf: (terms: Terms, device: Device) => Row,
): Promise<OutgoingSheet> {
	const [isCounted, isLeftOut] = [new Set(counted), new Set(leftOut)];
	const blanks = headings.map(() => null);
	const rows: Row[] = [];
	await eachPaced(devices, (device) => {
		const terms = isCounted.has(device) && termsOf(device);
		if (terms)
			rows.push(
				deviceCells(device).concat(
					amountsOf(terms, device),
					null,
					ownCells(own, device),
				),
			);
		else if (isLeftOut.has(device)) {
			const note = `Left out. ${describeMissing(device)}`;
			rows.push(
				deviceCells(device).concat(blanks, note, ownCells(own, device)),
			);
		}
	});
	return {
		name: "Devices",
		headings: [...DEVICE_HEADINGS, ...headings, "Note", ...ownHeadings(own)],
		rows,
	};
}

/** What a reader needs to know before any figure. */
export function basisRows(
	{ currencySymbol }: Currency,
	today: Day,
	lastMonth?: Month,
): Row[] {
	const rows: Row[] = [
		["Currency", currencySymbol],
		["Made on", { day: today }],
	];
	if (lastMonth !== undefined && isStillToClose(lastMonth, today))
		rows.push([
			{ heading: "Forecast" },
			{ remark: `${formatMonth(lastMonth)} has not closed yet.` },
		]);
	return rows;
}

export const bold = (...texts: string[]): Row =>
	texts.map((heading) => ({ heading }));

/** A row for each kind that has devices, and their total. */
export function tableByKind<Totals extends { devices: number }>(
	title: string,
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
		bold(title, "Devices", ...headingsOf(columns)),
		...KINDS.filter((kind) => byKind[kind].devices > 0).map((kind) =>
			row(kind, byKind[kind]),
		),
		row({ heading: "Total" }, all),
	];
}

export function leftOutTable(leftOut: readonly Device[]): Row[] {
	return [
		[],
		[{ heading: "Left out" }, leftOut.length],
		...Object.entries(countBy(leftOut, describeMissing)),
	];
}

export const remarks = (title: string, ...sentences: string[]): Row[] => [
	[],
	bold(title),
	...sentences.map((remark) => [{ remark }]),
];

export const MONTH_RULE = remarks(
	"Month rule",
	"Straight line, by whole months: the price ÷ the months of its life, rounded to the smallest unit of the currency.",
	"The month of purchase is always charged in full. Any other month is charged when it closes, except the month of disposal.",
	"A device leaves the books on its discard date, written off at its book value on that day.",
	"A device that is kept stays at one smallest unit.",
);
