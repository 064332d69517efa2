import { MAX_DEVICES } from "@/domain/device/device";
import type { SheetRow } from "@/services/xlsx/workbook";
import { Refusal } from "@/utils/failure";
import { groupDigits } from "@/utils/text";

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MB = 50;
export const MAX_UNPACKED_MB = 128;
export const MAX_COLUMNS = 256;
/** Room for the titles, repeated headings and totals among the devices. */
const MAX_FILLED_ROWS = MAX_DEVICES * 1.1;
/** Excel's own limit, which counts empty rows too. */
export const MAX_ROWS = 1_048_576;
/** Empty ones included. */
export const MAX_CELLS = 8_000_000;
/** In characters. A text that cells share counts once for each of them. */
export const MAX_TEXT = 64_000_000;

export function unreadable(cause: string): Refusal {
	return new Refusal(`Could not read this file. ${cause}`);
}

export const damaged = () =>
	unreadable(
		"It is damaged or incomplete. Open it in a spreadsheet program and save it again as .xlsx.",
	);

export const tooManyColumns = (row: number) =>
	unreadable(
		`Row ${row} goes past the limit of ${MAX_COLUMNS} columns. Delete the columns that you do not need.`,
	);

export const tooMany = (limit: number, things: string) =>
	unreadable(
		`It has more than the limit of ${groupDigits(limit)} ${things}. Copy the devices to a new file.`,
	);

export const tooManyRows = () => tooMany(MAX_DEVICES, "rows with data");

export function addRow(rows: SheetRow[], row: SheetRow): void {
	if (rows.push(row) > MAX_FILLED_ROWS) throw tooManyRows();
}
