import { columnIndex } from "@/services/xlsx/cellNames";
import {
	addRow,
	damaged,
	MAX_COLUMNS,
	tooManyColumns,
} from "@/services/xlsx/limits";
import type { NumberFormat } from "@/services/xlsx/numberFormats";
import type { Cell, SheetRow } from "@/services/xlsx/workbook";
import {
	attributesIn,
	inPieces,
	PREFIX,
	textOfRuns,
	type XmlSink,
} from "@/services/xlsx/xmlScan";
import { unescapeText } from "@/services/xlsx/xmlText";

/** A cell's tag (its column letters if they come first, its other attributes, a bare value) or a row's (its attributes). */
const TAG = new RegExp(
	`<${PREFIX}(?:c(?: r="([A-Z]+)\\d+")?([\\s/][^<>]*|)>(?:<v>([^<]*)</v></c>)?|row([\\s/][^<>]*|)>)`,
);
/** The tag's four groups, and the XML up to the next tag. */
const PARTS_PER_TAG = 5;
const VALUE = new RegExp(`<${PREFIX}v(?:\\s[^<>]*)?>([^<]*)`);
const FORMULA = new RegExp(`<${PREFIX}f[\\s/>]`);
const ROW_NUMBER = /\sr\s*=\s*["'](\d+)/;
const SHEET_END = new RegExp(`</${PREFIX}worksheet\\s*>`);
const STRING_START = new RegExp(`<${PREFIX}si[\\s/>]`);

/** What a cell's attributes say. */
type CellKind = {
	column: number | undefined;
	type: string;
	format: NumberFormat | undefined;
	isEmpty: boolean;
};

export function scanStrings(strings: string[]): XmlSink {
	return inPieces("si", (xml) => {
		const items = xml.split(STRING_START);
		for (let index = 1; index < items.length; index++)
			strings.push(textOfRuns(items[index] as string));
	});
}

/** Adds each row that holds data to `rows`. The size that a sheet claims is never read. */
export function scanCells(
	rows: SheetRow[],
	strings: readonly string[],
	formats: readonly (NumberFormat | undefined)[],
): XmlSink {
	// A sheet repeats a few sets of attributes and column names, so each is read once.
	const kinds = new Map<string, CellKind>();
	const columns = new Map<string, number>();
	let rowNumber = 0;
	let column = -1;
	let cells: SheetRow["cells"] | undefined;

	function readKind(attributes: string): CellKind {
		const { r, s, t = "n" } = attributesIn(attributes);
		const letters = r?.match(/[A-Za-z]+/)?.[0];
		const kind = {
			column: letters ? columnIndex(letters) : undefined,
			type: t,
			format: formats[Number(s ?? 0)],
			isEmpty: attributes.endsWith("/"),
		};
		if (!r) kinds.set(attributes, kind);
		return kind;
	}

	function readColumn(letters: string): number {
		const index = columnIndex(letters);
		columns.set(letters, index);
		return index;
	}

	function cellOf({ type, format }: CellKind, value: string): Cell {
		switch (type) {
			case "s": {
				const text = strings[+value];
				if (text === undefined) throw damaged();
				return text;
			}
			case "n": {
				const number = +value;
				if (!Number.isFinite(number)) return unescapeText(value);
				return format ? format(number) : number;
			}
			case "b":
				return value === "1" || value === "true";
			case "e":
				return { error: unescapeText(value) };
			case "d":
				return /^\d{4}-\d\d-\d\d/.test(value)
					? { day: value.slice(0, 10) }
					: value;
			default:
				return unescapeText(value);
		}
	}

	/** A cell with more inside it than a value: a formula, or a string of its own. */
	function cellWithin(kind: CellKind, xml: string): Cell {
		const value = VALUE.exec(xml)?.[1];
		if (value && (kind.type === "str" || value.trim()))
			return cellOf(kind, value);
		const isUncalculated = kind.type === "n" && FORMULA.test(xml);
		return textOfRuns(xml) || (isUncalculated ? { error: "" } : "");
	}

	function scan(xml: string): void {
		// One flat list costs an interpreter far less than a match object for each tag.
		const parts: (string | undefined)[] = xml.split(TAG);
		for (let at = 1; at < parts.length; at += PARTS_PER_TAG) {
			const attributes = parts[at + 1];
			if (attributes === undefined) {
				const stated = ROW_NUMBER.exec(parts[at + 3] as string)?.[1];
				rowNumber = stated ? +stated : rowNumber + 1;
				column = -1;
				cells = undefined;
				continue;
			}
			const kind = kinds.get(attributes) ?? readKind(attributes);
			const letters = parts[at];
			column = letters
				? (columns.get(letters) ?? readColumn(letters))
				: (kind.column ?? column + 1);
			if (kind.isEmpty) continue;

			const value = parts[at + 2];
			const cell = value
				? cellOf(kind, value)
				: cellWithin(kind, parts[at + 4] as string);
			if (cell === "") continue;

			if (column >= MAX_COLUMNS) throw tooManyColumns(rowNumber);
			if (!cells) {
				cells = [];
				addRow(rows, { number: rowNumber, cells });
			}
			cells[column] = cell;
		}
	}

	let lastPiece = "";
	const pieces = inPieces("row", (xml) => {
		scan(xml);
		lastPiece = xml;
	});
	return {
		write: pieces.write,
		end() {
			pieces.end();
			if (!SHEET_END.test(lastPiece)) throw damaged();
		},
	};
}
