import countBy from "lodash/countBy";
import maxBy from "lodash/maxBy";
import Papa, { type ParseResult } from "papaparse";
import { countHeadings } from "@/services/import/headings";
import {
	addRow,
	MAX_COLUMNS,
	tooManyColumns,
	unreadable,
} from "@/services/xlsx/limits";
import {
	type IncomingSheet,
	isBlank,
	type SheetRow,
} from "@/services/xlsx/workbook";
import { type OnProgress, restIfDue } from "@/utils/progress";

const DELIMITERS = [",", ";", "\t", "|"];
const BATCH_LENGTH = 65_536;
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
function delimiterOf(text: string): string {
	const start = text.slice(0, BATCH_LENGTH);
	const scoreOf = (delimiter: string) => {
		const rows = parseBatch(start, delimiter, true)
			.data.filter((cells) => cells.length > 1)
			.slice(0, SAMPLE_ROWS);
		const rowsByWidth = Object.values(countBy(rows, "length"));
		return (
			Math.max(0, ...rows.map(countHeadings)) * (SAMPLE_ROWS + 1) +
			Math.max(0, ...rowsByWidth)
		);
	};
	return maxBy(DELIMITERS, scoreOf) as string;
}

function cellsOf(texts: string[], row: number): SheetRow["cells"] {
	if (!texts.splice(MAX_COLUMNS).every(isBlank)) throw tooManyColumns(row);
	return texts.map((text) =>
		text[0] === "=" ? text.replace(KEPT_AS_TEXT, "$1") : text || undefined,
	);
}

export async function readCsv(
	fileText: string,
	onProgress: OnProgress = restIfDue,
): Promise<IncomingSheet> {
	const text = fileText.replace(/\r\n?/g, "\n");
	const delimiter = delimiterOf(text);
	const rows: SheetRow[] = [];
	let number = 0;
	let length = BATCH_LENGTH;
	for (let from = 0; from < text.length; ) {
		const isLast = from + length >= text.length;
		const batch = text.slice(from, from + length);
		const { data, errors, meta } = parseBatch(batch, delimiter, isLast);
		// A stray quote swallows the rows after it, so none of them can be trusted.
		const fault = errors.find(({ row = 0 }) => row < data.length);
		if (fault) {
			throw unreadable(
				`A quotation mark in row ${number + (fault.row ?? 0) + 1} is not closed at the end of its cell. Remove it, or write it twice inside quotes.`,
			);
		}
		for (const texts of data) {
			number++;
			if (!texts.every(isBlank))
				addRow(rows, { number, cells: cellsOf(texts, number) });
		}
		from += isLast ? length : meta.cursor;
		length = data.length > 0 ? BATCH_LENGTH : length * 2;
		await onProgress(from, text.length);
	}
	return { rows, format: "csv", is1904: false };
}
