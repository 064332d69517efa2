import countBy from "lodash/countBy";
import maxBy from "lodash/maxBy";
import Papa, { type ParseResult } from "papaparse";
import { countHeadings } from "@/services/import/words/headings";
import {
	addRow,
	MAX_CELLS,
	MAX_COLUMNS,
	MAX_ROWS,
	tooMany,
	tooManyColumns,
	unreadable,
} from "@/services/xlsx/limits";
import type { IncomingSheet, SheetRow } from "@/services/xlsx/workbook";
import { type OnProgress, restIfDue } from "@/utils/progress";
import { groupDigits, withLineFeeds } from "@/utils/text";

const DELIMITERS = [",", ";", "\t", "|"];
const DATA = /[^\s,;|"]/;
const BATCH_LENGTH = 65_536;
const MAX_ROW_LENGTH = 1_000_000;
const SAMPLE_ROWS = 30;
/** How a CSV file asks Excel to keep leading zeros. */
const KEPT_AS_TEXT = /^="([^"]*)"$/;

/** The whole rows in `text`. Unless it ends the file, its last row may be cut, and is left for the next batch. */
function parseBatch(
	text: string,
	delimiter: string,
	isLast: boolean,
): ParseResult<string[]> {
	return new Papa.Parser({ delimiter, newline: "\n" }).parse(text, 0, !isLast);
}

/** The one that finds most headings or, failing that, most rows of one width. Papa's own guess trips on titles and decimal commas. */
function delimiterOf(start: string): string {
	const scoreOf = (delimiter: string) => {
		const rows = parseBatch(start, delimiter, true)
			.data.filter((cells) => cells.length > 1)
			.slice(0, SAMPLE_ROWS);
		const rowsByWidth = Object.values(countBy(rows, "length"));
		return (
			Math.max(
				0,
				...rows.map((cells) => countHeadings(cells.slice(0, MAX_COLUMNS))),
			) *
				(SAMPLE_ROWS + 1) +
			Math.max(0, ...rowsByWidth)
		);
	};
	return maxBy(DELIMITERS, scoreOf) as string;
}

const holdsText = (text: string) => text !== "" && text.trim() !== "";

function cellsOf(texts: string[], row: number): SheetRow["cells"] {
	if (texts.splice(MAX_COLUMNS).some(holdsText)) throw tooManyColumns(row);
	return texts.map((text) =>
		text[0] === "=" ? text.replace(KEPT_AS_TEXT, "$1") : text || undefined,
	);
}

/** Two bare ditto marks read as quotes around all that lies between them: the end of a cell, and the start of another. */
function swallowsCells(texts: string[], delimiter: string, width: number) {
	const isEdge = (sign?: string) => sign === delimiter || sign === "\n";
	return texts.some(
		(text) =>
			isEdge(text[0]) &&
			isEdge(text[text.length - 1]) &&
			(text[0] === delimiter || text.endsWith(delimiter)) &&
			(text.includes("\n") || texts.length < width),
	);
}

/** A spreadsheet saves its formatted rows too, which can be a million rows of separators. */
async function withoutEmptyEnd(text: string, onProgress: OnProgress) {
	let from = text.length - BATCH_LENGTH;
	while (from > 0 && !DATA.test(text.slice(from, from + BATCH_LENGTH))) {
		from -= BATCH_LENGTH;
		await onProgress(0, 1);
	}
	// A batch to spare, since the last cell may end in line breaks and a quote.
	const lineEnd = /[\r\n]/g;
	lineEnd.lastIndex = from + 2 * BATCH_LENGTH;
	return text.slice(0, lineEnd.exec(text)?.index);
}

export async function readCsv(
	wholeText: string,
	onProgress: OnProgress = restIfDue,
): Promise<IncomingSheet> {
	const text = await withoutEmptyEnd(wholeText, onProgress);
	const delimiter = delimiterOf(withLineFeeds(text.slice(0, BATCH_LENGTH)));
	const rows: SheetRow[] = [];
	let number = 0;
	let cellCount = 0;
	let width = 0;
	let cutRow = "";
	for (let from = 0; from < text.length; ) {
		// A long row doubles the batch, so that it is not parsed over and over.
		let to = from + Math.max(BATCH_LENGTH, cutRow.length);
		if (text[to] === "\n") to++;
		const batch = cutRow + withLineFeeds(text.slice(from, to));
		const { data, errors, meta } = parseBatch(
			batch,
			delimiter,
			to >= text.length,
		);
		// A stray quote swallows the rows after it, so none of them can be trusted.
		const fault = errors.find(({ row = 0 }) => row < data.length);
		if (fault) {
			throw unreadable(
				`A quotation mark in row ${number + (fault.row ?? 0) + 1} is not closed at the end of its cell. Remove it, or write it twice inside quotes.`,
			);
		}
		const hasQuotes = batch.includes('"');
		for (const texts of data) {
			number++;
			cellCount += texts.length;
			if (!texts.some(holdsText)) continue;
			if (hasQuotes && swallowsCells(texts, delimiter, width)) {
				throw unreadable(
					`Row ${number} has a quotation mark alone in a cell. If it is a ditto mark, write the value itself.`,
				);
			}
			width = texts.length;
			addRow(rows, { number, cells: cellsOf(texts, number) });
		}
		cutRow = batch.slice(meta.cursor);
		if (cutRow.length > MAX_ROW_LENGTH) {
			throw unreadable(
				`Row ${number + 1} is over the limit of ${groupDigits(MAX_ROW_LENGTH)} characters. Look for a quotation mark in it that is not closed.`,
			);
		}
		if (number > MAX_ROWS) throw tooMany(MAX_ROWS, "rows");
		if (cellCount > MAX_CELLS) throw tooMany(MAX_CELLS, "cells");
		from = to;
		await onProgress(from, text.length);
	}
	return { name: "", tabs: [], rows, merges: [], format: "csv", is1904: false };
}
