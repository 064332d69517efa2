import { columnIndex } from "@/services/xlsx/cellNames";
import {
	addRow,
	damaged,
	MAX_CELLS,
	MAX_COLUMNS,
	MAX_ROWS,
	MAX_TEXT,
	tooMany,
	tooManyColumns,
} from "@/services/xlsx/limits";
import { addMerges } from "@/services/xlsx/mergedCells";
import type { NumberFormat } from "@/services/xlsx/numberFormats";
import type { Cell, IncomingSheet, SheetRow } from "@/services/xlsx/workbook";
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
const HIDDEN = /\shidden\s*=\s*["'](?:1|true)/;
const SHEET_END = new RegExp(`</${PREFIX}worksheet\\s*>`);
const STRING_START = new RegExp(`<${PREFIX}si[\\s/>]`);
const MAX_STRINGS = 4_000_000;
/** Excel's own limits. */
const LAST_COLUMN = 16_383;
const MAX_KINDS = 65_490;

/** What a cell's attributes say. */
type CellKind = {
	column: number | undefined;
	type: string;
	format: NumberFormat | undefined;
	isStruck: boolean | undefined;
	isEmpty: boolean;
};

export function scanStrings(strings: string[]): XmlSink {
	return inPieces("si", (xml) => {
		const items = xml.split(STRING_START);
		for (let index = 1; index < items.length; index++)
			strings.push(textOfRuns(items[index] as string));
		if (strings.length > MAX_STRINGS) throw tooMany(MAX_STRINGS, "texts");
	});
}

/** Adds the rows that hold data, and the merges, to a sheet. The size that it claims is never read. */
export function scanCells(
	{ rows, merges }: IncomingSheet,
	strings: readonly string[],
	formats: readonly (NumberFormat | undefined)[],
	struckStyles: readonly boolean[],
): XmlSink {
	// A sheet repeats a few sets of attributes and column names, so each is read once.
	const kinds = new Map<string, CellKind>();
	const columns = new Map<string, number>();
	let rowCount = 0;
	let cellCount = 0;
	let textLength = 0;
	let rowNumber = 0;
	let column = -1;
	let rowAttributes = "";
	let row: SheetRow | undefined;

	function readKind(attributes: string): CellKind {
		const { r, s, t = "n" } = attributesIn(attributes);
		const letters = r?.match(/[A-Za-z]+/)?.[0];
		const kind = {
			column: letters ? columnIndex(letters) : undefined,
			type: t,
			format: formats[Number(s ?? 0)],
			isStruck: struckStyles[Number(s ?? 0)],
			isEmpty: attributes.endsWith("/"),
		};
		if (!r && kinds.set(attributes, kind).size > MAX_KINDS)
			throw tooMany(MAX_KINDS, "styles");
		return kind;
	}

	function readColumn(letters: string): number {
		const index = columnIndex(letters);
		if (index > LAST_COLUMN) throw tooManyColumns(rowNumber);
		columns.set(letters, index);
		return index;
	}

	function cellOf({ type, format }: CellKind, value: string): Cell {
		switch (type) {
			case "s": {
				const text = strings[+value];
				if (text === undefined) throw damaged();
				textLength += text.length;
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
		// Some writers keep a number beside the text that the user typed.
		const own = kind.type === "inlineStr" && textOfRuns(xml);
		if (own) return own;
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
				rowAttributes = parts[at + 3] as string;
				const stated = ROW_NUMBER.exec(rowAttributes)?.[1];
				rowNumber = stated ? +stated : rowNumber + 1;
				rowCount++;
				column = -1;
				row = undefined;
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
			if (!row) {
				row = { number: rowNumber, cells: [] };
				if (HIDDEN.test(rowAttributes)) row.isHidden = true;
				addRow(rows, row);
			}
			row.cells[column] = cell;
			if (kind.isStruck) {
				row.struck ??= [];
				row.struck.push(column);
			}
		}
		cellCount += (parts.length - 1) / PARTS_PER_TAG;
	}

	function checkLimits(): void {
		if (column > LAST_COLUMN) throw tooManyColumns(rowNumber);
		if (rowCount > MAX_ROWS) throw tooMany(MAX_ROWS, "rows");
		if (cellCount > MAX_CELLS) throw tooMany(MAX_CELLS, "cells");
		if (textLength > MAX_TEXT) throw tooMany(MAX_TEXT, "characters");
	}

	let lastPiece = "";
	const pieces = inPieces("(?:c|row|mergeCell)", (xml) => {
		scan(xml);
		addMerges(merges, xml);
		checkLimits();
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
