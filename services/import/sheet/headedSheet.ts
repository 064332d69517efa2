import countBy from "lodash/countBy";
import maxBy from "lodash/maxBy";
import { MAX_DEVICES } from "@/domain/device/device";
import { withoutMarks } from "@/services/import/sheet/cellMarks";
import { findHeader } from "@/services/import/sheet/headerRow";
import { findNoDevices } from "@/services/import/sheet/noDevices";
import {
	isExported,
	type OwnColumns,
	ownColumnsIn,
} from "@/services/import/sheet/ownExport";
import { unitsIn } from "@/services/import/sheet/unitsRow";
import { columnName } from "@/services/xlsx/cellNames";
import { tooManyRows } from "@/services/xlsx/limits";
import {
	type Cell,
	type IncomingSheet,
	type SheetRow,
	textOf,
} from "@/services/xlsx/workbook";
import { eachPaced, type OnProgress } from "@/utils/progress";

export type Column = {
	index: number;
	/** Its letter, where it has no heading. */
	heading: string;
	/** Its first value. Empty if it has none. */
	sample: string;
};

/** A row of headings, or one above them. */
export type OtherRow = SheetRow & { role: "above" | "headings" };

/** A sheet as headings and the rows of devices below them. */
export type HeadedSheet = IncomingSheet & {
	/** Its number is 0 in a sheet that has no headings. */
	header: SheetRow;
	otherRows: OtherRow[];
	/** Why a row below the headings seems to be no device, by its number. The user may still take it. */
	noDevices: ReadonlyMap<number, string>;
	/** The rest of `rows`. Only these say what a column holds. */
	deviceRows: SheetRow[];
	/** Those with a heading or a value. */
	columns: Column[];
	/** How many cells most rows have, empty ones included. */
	usualWidth: number;
	/** Only in the app's own export. */
	own?: OwnColumns;
};

const NO_HEADER: SheetRow = { number: 0, cells: [] };

/** A rule drawn with dashes or other signs is as good as an empty row. */
const ONLY_SIGNS = /^[\s\-–—_=*~#.`]*$/;
const saysSomething = (cell: Cell | undefined) =>
	cell !== undefined && !(typeof cell === "string" && ONLY_SIGNS.test(cell));

/** `headerRow` is the user's choice, by the sheet's own numbers. */
export async function headedSheetOf(
	sheet: IncomingSheet,
	headerRow: number | undefined,
	onProgress: OnProgress,
): Promise<HeadedSheet> {
	const filled = sheet.rows.filter(({ cells }) => cells.some(saysSomething));
	const header =
		(headerRow === undefined
			? findHeader(filled)
			: filled.find(({ number }) => number === headerRow)) ?? NO_HEADER;
	const headings = Array.from(header.cells, textOf);

	const next =
		header === NO_HEADER ? undefined : filled[filled.indexOf(header) + 1];
	const units = next && unitsIn(next);

	function roleOf(row: SheetRow): OtherRow["role"] | undefined {
		if (row.number < header.number) return "above";
		// Sheets laid out for printing repeat their headings on each page.
		const isHeadings =
			header !== NO_HEADER &&
			headings.every((heading, index) => textOf(row.cells[index]) === heading);
		return isHeadings || (units && row === next) ? "headings" : undefined;
	}

	const below: SheetRow[] = [];
	const otherRows: OtherRow[] = [];
	function sort(row: SheetRow) {
		const role = roleOf(row);
		return role ? otherRows.push({ ...row, role }) : below.push(row);
	}
	await eachPaced(filled, sort, onProgress);

	const own = ownColumnsIn(headings);
	const noDevices = await findNoDevices(below, headings, onProgress);
	const rows: SheetRow[] = [];
	const deviceRows: SheetRow[] = [];
	const samples: (string | undefined)[] = Array(headings.length).fill("");
	function take(written: SheetRow) {
		const above = deviceRows[deviceRows.length - 1];
		const row = isExported(own, written)
			? written
			: withoutMarks(written, above);
		rows.push(row);
		if (noDevices.has(row.number)) return;
		deviceRows.push(row);
		for (let index = 0; index < row.cells.length; index++)
			samples[index] ||= textOf(row.cells[index]);
	}
	await eachPaced(below, take, onProgress);
	if (deviceRows.length > MAX_DEVICES) throw tooManyRows();

	const columns = samples.flatMap((sample = "", index) => {
		const unit = units?.[index];
		const heading = unit
			? `${headings[index] ?? ""} (${unit})`
			: headings[index];
		return heading || sample
			? { index, heading: heading || `Column ${columnName(index)}`, sample }
			: [];
	});
	const widths = Object.entries(
		countBy(deviceRows, ({ cells }) => cells.length),
	);
	const usualWidth = Number(maxBy(widths, ([, count]) => count)?.[0]);
	return {
		...sheet,
		rows,
		header,
		otherRows,
		noDevices,
		deviceRows,
		columns,
		usualWidth,
		own,
	};
}

export const columnAt = ({ columns }: HeadedSheet, index: number | undefined) =>
	columns.find((column) => column.index === index);

const SAMPLE_ROWS = 200;

/** Enough of a column's values to tell what it holds. */
export const valuesIn = ({ deviceRows }: HeadedSheet, { index }: Column) =>
	deviceRows
		.slice(0, SAMPLE_ROWS)
		.map(({ cells }) => textOf(cells[index]))
		.filter(Boolean);
