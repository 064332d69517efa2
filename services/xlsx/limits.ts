import { MAX_DEVICES } from "@/domain/device";
import type { SheetRow } from "@/services/xlsx/workbook";
import { Refusal } from "@/utils/failure";
import { groupDigits } from "@/utils/text";

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MB = 50;
export const MAX_UNPACKED_MB = 128;
export const MAX_COLUMNS = 256;
const MAX_ROWS = MAX_DEVICES;

export function unreadable(cause: string): Refusal {
	return new Refusal(`Could not read this file. ${cause}`);
}

export const damaged = () =>
	unreadable(
		"It is damaged or incomplete. Open it in a spreadsheet program and save it again as .xlsx.",
	);

export const tooManyColumns = (row: number) =>
	unreadable(
		`Row ${row} has data past the limit of ${MAX_COLUMNS} columns. Delete the columns that you do not need.`,
	);

/** The limit leaves out one row, for the headings. */
export function addRow(rows: SheetRow[], row: SheetRow): void {
	if (rows.push(row) > MAX_ROWS + 1) {
		throw unreadable(
			`It has more than the limit of ${groupDigits(MAX_ROWS)} rows with data.`,
		);
	}
}
