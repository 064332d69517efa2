import type { Day } from "@/domain/days";

export type Cell =
	| string
	| number
	| boolean
	/** `serial` is there where the format shows a time too. */
	| { day: Day; serial?: number }
	/** A number whose format shows so many decimals, and perhaps a currency. */
	| { value: number; places: number; sign?: string }
	/** A number whose format adds zeros or text, as in `004210`. */
	| { value: number; shown: string }
	/** Such as `#REF!`. Empty for a formula that was saved without its result. */
	| { error: string };

/** `number` is the sheet's own, from 1. An empty cell is undefined. */
export type SheetRow = {
	number: number;
	cells: (Cell | undefined)[];
	isHidden?: true;
	/** The columns whose cells are struck through. */
	struck?: number[];
};

/** Rows that share the cell at their top. */
export type Merge = { column: number; top: number; bottom: number };

export type IncomingSheet = {
	/** Its tab's name, and those of all visible tabs. A CSV file has none. */
	name: string;
	tabs: string[];
	merges: Merge[];
	/** Only those that hold data. */
	rows: SheetRow[];
	format: "csv" | "xlsx";
	/** Whether date serials count from 1904, as in old Mac workbooks. */
	is1904: boolean;
};

/** Excel's own limit. It is past every field's, so text that is cut here is refused anyway. */
const MAX_TEXT_LENGTH = 32_767;

/** A cell as its text, with no spaces around it. */
export function textOf(cell: Cell | undefined): string {
	if (typeof cell === "string") return cell.slice(0, MAX_TEXT_LENGTH).trim();
	if (cell === undefined) return "";
	if (typeof cell === "boolean") return cell ? "TRUE" : "FALSE";
	if (typeof cell === "number") {
		// A spreadsheet shows 15 digits, which hides the noise in 1299.9899999999998.
		return String(Number.isInteger(cell) ? cell : Number(cell.toPrecision(15)));
	}
	if ("places" in cell) return textOf(cell.value);
	return "day" in cell ? cell.day : "shown" in cell ? cell.shown : cell.error;
}

/** A cell without its format: a day or an error is its text. */
export function plainValue(cell: Cell | undefined): string | number | boolean {
	if (typeof cell !== "object") return cell ?? "";
	return "value" in cell ? cell.value : textOf(cell);
}

export function isBlank(cell: Cell | undefined): boolean {
	return cell === undefined || (typeof cell === "string" && cell.trim() === "");
}

export const isError = (cell: Cell | undefined): cell is { error: string } =>
	typeof cell === "object" && "error" in cell;
