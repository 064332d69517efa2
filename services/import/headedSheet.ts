import countBy from "lodash/countBy";
import maxBy from "lodash/maxBy";
import { countHeadings } from "@/services/import/headings";
import { columnName } from "@/services/xlsx/cellNames";
import { unreadable } from "@/services/xlsx/limits";
import {
	type IncomingSheet,
	isBlank,
	type SheetRow,
	textOf,
} from "@/services/xlsx/workbook";
import { eachPaced } from "@/utils/progress";

export type Column = {
	index: number;
	/** Its letter, where it has no heading. */
	heading: string;
	/** Its first value. Empty if it has none. */
	sample: string;
};

/** A sheet as headings and the rows below them. */
export type HeadedSheet = IncomingSheet & {
	header: SheetRow;
	/** Those with a heading or a value. */
	columns: Column[];
	/** How many cells most rows have, empty ones included. */
	usualWidth: number;
};

const TITLE_ROWS = 30;
const TOTAL = /^(?:(?:grand |sub-? ?)?totals?|summe|gesamt|合計|小計):?$/i;
const FIGURE = /^\D{0,4}\d[\d\s.,'’]*\D{0,4}$|^$/;

/** A row that says "Total" and has only figures after it. */
function isTotal({ cells }: SheetRow): boolean {
	const first = cells.findIndex((cell) => !isBlank(cell));
	return (
		TOTAL.test(textOf(cells[first])) &&
		cells.slice(first + 1).every((cell) => FIGURE.test(textOf(cell)))
	);
}

/** A title may name a field or two, so the header is the first row that names nearly as many as any does. */
function headerIndexIn(rows: SheetRow[]): number {
	const top = rows.slice(0, TITLE_ROWS).map(({ cells }) => ({
		named: countHeadings(cells),
		filled: cells.filter((cell) => !isBlank(cell)).length,
	}));
	const mostNamed = Math.max(...top.map(({ named }) => named));
	if (mostNamed > 1)
		return top.findIndex(({ named }) => named >= mostNamed * 0.75);
	const widest = Math.max(...top.map(({ filled }) => filled));
	const isLoneColumn = widest === 1 && mostNamed === 1;
	return top.findIndex(({ named, filled }) =>
		isLoneColumn ? named === 1 : filled * 2 > widest,
	);
}

export async function headedSheetOf(
	sheet: IncomingSheet,
): Promise<HeadedSheet> {
	const filled = sheet.rows.filter(({ cells }) => !cells.every(isBlank));
	const headerIndex = headerIndexIn(filled);
	const header = filled[headerIndex];
	if (!header) throw unreadable("Its first sheet is empty.");
	const headings = Array.from(header.cells, textOf);
	// Sheets laid out for printing repeat their headings on each page.
	const repeatsHeader = ({ cells }: SheetRow) =>
		headings.every((heading, index) => textOf(cells[index]) === heading);

	const rows: SheetRow[] = [];
	const samples: (string | undefined)[] = Array(headings.length).fill("");
	await eachPaced(filled.slice(headerIndex + 1), (row) => {
		if (repeatsHeader(row) || isTotal(row)) return;
		rows.push(row);
		for (let index = 0; index < row.cells.length; index++)
			samples[index] ||= textOf(row.cells[index]);
	});
	if (rows.length === 0) {
		throw unreadable(
			`Its first sheet has nothing below the headings in row ${header.number}.`,
		);
	}

	const columns = samples.flatMap((sample = "", index) => {
		const heading = headings[index];
		return heading || sample
			? { index, heading: heading || `Column ${columnName(index)}`, sample }
			: [];
	});
	const widths = Object.entries(countBy(rows, ({ cells }) => cells.length));
	const usualWidth = Number(maxBy(widths, ([, count]) => count)?.[0]);
	return { ...sheet, rows, header, columns, usualWidth };
}

export const columnAt = ({ columns }: HeadedSheet, index: number | undefined) =>
	columns.find((column) => column.index === index);
