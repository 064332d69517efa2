import type { SheetRow } from "@/services/xlsx/workbook";

const DITTO =
	/^\s*(?:["“”„″〃＂]|''|[-–]\s?["“”]\s?[-–]|同上|ditt?o|dto\.|idem|(?:same )?as above)\s*$/i;
/** It tells a spreadsheet that a code or a formula is text. `'90s iMac` has none. */
const GUARD = /^'(?=[=+@-]|(?=\D*\d)[^\s']+$)/;

/** A row with the value above for each ditto mark, and without guards. The sheet's own row stays as it was read. */
export function withoutMarks(row: SheetRow, above?: SheetRow): SheetRow {
	let { cells } = row;
	for (let index = 0; index < cells.length; index++) {
		const cell = cells[index];
		if (typeof cell !== "string") continue;
		const isDitto = above && DITTO.test(cell);
		if (!isDitto && !(cell[0] === "'" && GUARD.test(cell))) continue;
		if (cells === row.cells) cells = [...cells];
		cells[index] = isDitto ? above.cells[index] : cell.slice(1);
	}
	return cells === row.cells ? row : { ...row, cells };
}
