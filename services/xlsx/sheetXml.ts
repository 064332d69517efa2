import { createByteWriter } from "@/services/xlsx/bytes";
import { columnName } from "@/services/xlsx/cellNames";
import {
	FIRST_SERIAL_DAY,
	serialOfDay,
	serialOfMoment,
} from "@/services/xlsx/dateSerials";
import type { OutgoingCell } from "@/services/xlsx/outgoingSheet";
import {
	MAIN_NAMESPACE,
	STYLE,
	XML_START,
} from "@/services/xlsx/workbookParts";
import { escapeText } from "@/services/xlsx/xmlText";

const MAX_COLUMN_WIDTH = 60;
const LINE_POINTS = 15;
const SHORT_HEADING = 13;
const WIDE_CHARACTERS = /[\u2e80-\uff60]/g;
const MOMENT_WIDTH = "2000-01-01 00:00".length;

const FITS_PAGE = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const ONE_PAGE_ACROSS =
	'<pageSetup orientation="landscape" fitToWidth="1" fitToHeight="0"/>';

const widthOf = (text: string) =>
	text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);

/** A long heading over numbers takes several lines, so that its table stays narrow. */
function wrappedWidthOf(heading: string): number {
	const width = widthOf(heading);
	return Math.min(width, Math.max(SHORT_HEADING, width / 3));
}

/** LibreOffice gives a row no more height by itself. */
function heightOf(cells: readonly OutgoingCell[]): string {
	const lines = cells.map((cell) =>
		typeof cell === "object" && cell && "isOverNumbers" in cell
			? Math.ceil(widthOf(cell.heading) / wrappedWidthOf(cell.heading))
			: 1,
	);
	const most = Math.max(...lines);
	return most > 1 ? ` ht="${most * LINE_POINTS}" customHeight="1"` : "";
}

/** The texts of all sheets, each once. A cell holds the number of its text. */
export function createSharedTexts() {
	const xml = createByteWriter();
	const ids = new Map<string, number>();
	return {
		idOf(text: string): number {
			let id = ids.get(text);
			if (id === undefined) {
				id = ids.size;
				ids.set(text, id);
				const space = text === text.trim() ? "" : ' xml:space="preserve"';
				xml.write(`<si><t${space}>${escapeText(text)}</t></si>`);
			}
			return id;
		},
		finish: () =>
			xml.wrap(
				`${XML_START}<sst ${MAIN_NAMESPACE} uniqueCount="${ids.size}">`,
				"</sst>",
			),
	};
}

type Column = {
	/** A cell's XML up to its row number. */
	start: string;
	width: number;
	/** The XML after the row number, for each text that the column has held: most of them repeat. */
	textEnds: Map<string, string>;
};

/** Writes rows of cells, and learns on the way how wide each column must be. */
export function createSheetWriter(
	idOf: (text: string) => number,
	isSummary = false,
) {
	const rows = createByteWriter();
	const columns: Column[] = [];
	let rowCount = 0;

	function widen(column: Column, width: number) {
		if (width > column.width) column.width = width;
	}

	function newTextEnd(text: string, column: Column): string {
		if (text.length * 2 > column.width) widen(column, widthOf(text));
		const end = `" t="s"><v>${idOf(text)}</v></c>`;
		column.textEnds.set(text, end);
		return end;
	}

	function valueEnd(
		cell: Exclude<OutgoingCell, string | null>,
		column: Column,
	): string {
		if (typeof cell === "number") {
			widen(column, String(cell).length);
			return `"><v>${cell}</v></c>`;
		}
		if ("minorUnits" in cell) {
			// Room for the separators and the decimal mark.
			widen(column, String(cell.minorUnits).length + 4);
			return `" s="${STYLE.amount + cell.decimals}"><v>${cell.minorUnits / 10 ** cell.decimals}</v></c>`;
		}
		if ("moment" in cell) {
			widen(column, MOMENT_WIDTH);
			return `" s="${STYLE.moment}"><v>${serialOfMoment(cell.moment)}</v></c>`;
		}
		if ("day" in cell) {
			if (cell.day < FIRST_SERIAL_DAY) return newTextEnd(cell.day, column);
			widen(column, cell.day.length);
			return `" s="${STYLE.day}"><v>${serialOfDay(cell.day)}</v></c>`;
		}
		if ("remark" in cell) return `" t="s"><v>${idOf(cell.remark)}</v></c>`;
		const styled = (style: number, text: string) =>
			`" s="${style}" t="s"><v>${idOf(text)}</v></c>`;
		if ("atRight" in cell) {
			widen(column, widthOf(cell.atRight));
			return styled(STYLE.atRight, cell.atRight);
		}
		if (cell.isOverNumbers) {
			widen(column, wrappedWidthOf(cell.heading));
			return styled(STYLE.overNumbers, cell.heading);
		}
		if (!isSummary || rowCount > 1) widen(column, widthOf(cell.heading));
		return styled(STYLE.heading, cell.heading);
	}

	function addRow(cells: readonly OutgoingCell[]): void {
		while (columns.length < cells.length) {
			const start = `<c r="${columnName(columns.length)}`;
			columns.push({ start, width: 0, textEnds: new Map() });
		}
		const number = String(++rowCount);
		let xml = `<row r="${number}"${isSummary ? heightOf(cells) : ""}>`;
		for (let index = 0; index < cells.length; index++) {
			const cell = cells[index] ?? "";
			if (cell === "") continue;
			const column = columns[index] as Column;
			xml +=
				column.start +
				number +
				(typeof cell === "string"
					? (column.textEnds.get(cell) ?? newTextEnd(cell, column))
					: valueEnd(cell, column));
		}
		rows.write(`${xml}</row>`);
	}

	function finish(): Uint8Array[] {
		const widths = columns.map(
			({ width }, index) =>
				`<col min="${index + 1}" max="${index + 1}" width="${Math.min(Math.ceil(width * 1.15) + 2, MAX_COLUMN_WIDTH)}" customWidth="1"/>`,
		);
		return rows.wrap(
			`${XML_START}<worksheet ${MAIN_NAMESPACE}>${isSummary ? FITS_PAGE : ""}<dimension ref="A1:${columnName(columns.length - 1)}${rowCount}"/><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>${widths.join("")}</cols><sheetData>`,
			`</sheetData>${isSummary ? ONE_PAGE_ACROSS : ""}</worksheet>`,
		);
	}

	return { addRow, finish };
}
