import JSZip from "jszip";
import { createByteWriter } from "@/services/xlsx/bytes";
import { columnName } from "@/services/xlsx/cellNames";
import {
	FIRST_SERIAL_DAY,
	serialOfDay,
	serialOfMoment,
} from "@/services/xlsx/dateSerials";
import type {
	OutgoingCell,
	OutgoingSheet,
} from "@/services/xlsx/outgoingSheet";
import {
	fixedParts,
	MAIN_NAMESPACE,
	SHEET_PATH,
	STRINGS_PATH,
	STYLE,
	XML_START,
} from "@/services/xlsx/workbookParts";
import { escapeText } from "@/services/xlsx/xmlText";
import { drainPaced } from "@/services/zip/drainPaced";
import { joinBytes } from "@/utils/joinBytes";
import { eachPaced, type OnProgress, restIfDue } from "@/utils/progress";

/** Compressing takes several times as long as the rest, so only a file too large for a 25 MB mail gets it. */
const MAILABLE_BYTES = 18_000_000;
const MAX_COLUMN_WIDTH = 60;
const WIDE_CHARACTERS = /[\u2e80-\uff60]/g;

const widthOf = (text: string) =>
	text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);

/** Writes rows of cells, and learns on the way how wide each column must be. */
function createSheetWriter(headings: readonly string[]) {
	const rows = createByteWriter();
	const strings = createByteWriter();
	const stringIds = new Map<string, number>();
	const cellStarts = headings.map((_, column) => `<c r="${columnName(column)}`);
	const widths = headings.map(widthOf);
	let rowNumber = 0;

	function widen(column: number, width: number) {
		if (width > (widths[column] as number)) widths[column] = width;
	}

	function textCell(text: string, column: number): string {
		let id = stringIds.get(text);
		if (id === undefined) {
			id = stringIds.size;
			stringIds.set(text, id);
			const space = text === text.trim() ? "" : ' xml:space="preserve"';
			strings.write(`<si><t${space}>${escapeText(text)}</t></si>`);
		}
		if (text.length * 2 > (widths[column] as number))
			widen(column, widthOf(text));
		return rowNumber > 1
			? `" t="s"><v>${id}</v></c>`
			: `" s="${STYLE.heading}" t="s"><v>${id}</v></c>`;
	}

	/** A cell's XML, from just after its name. */
	function cellEnd(cell: NonNullable<OutgoingCell>, column: number): string {
		if (typeof cell === "string") return textCell(cell, column);
		if (typeof cell === "number") {
			widen(column, String(cell).length);
			return `"><v>${cell}</v></c>`;
		}
		if ("moment" in cell) {
			widen(column, "2000-01-01 00:00".length);
			return `" s="${STYLE.moment}"><v>${serialOfMoment(cell.moment)}</v></c>`;
		}
		if ("day" in cell) {
			if (cell.day < FIRST_SERIAL_DAY) return cellEnd(cell.day, column);
			widen(column, cell.day.length);
			return `" s="${STYLE.day}"><v>${serialOfDay(cell.day)}</v></c>`;
		}
		// Room for the separators and the decimal mark.
		widen(column, String(cell.minorUnits).length + 4);
		return `" s="${STYLE.amount + cell.decimals}"><v>${cell.minorUnits / 10 ** cell.decimals}</v></c>`;
	}

	function addRow(cells: readonly OutgoingCell[]): void {
		const number = String(++rowNumber);
		let xml = `<row r="${number}">`;
		for (let column = 0; column < cellStarts.length; column++) {
			const cell = cells[column] ?? "";
			if (cell !== "")
				xml += cellStarts[column] + number + cellEnd(cell, column);
		}
		rows.write(`${xml}</row>`);
	}

	function finish(): Record<string, Uint8Array> {
		const columns = widths.map(
			(width, index) =>
				`<col min="${index + 1}" max="${index + 1}" width="${Math.min(Math.ceil(width * 1.15) + 2, MAX_COLUMN_WIDTH)}" customWidth="1"/>`,
		);
		return {
			[SHEET_PATH]: rows.wrap(
				`${XML_START}<worksheet ${MAIN_NAMESPACE}><dimension ref="A1:${columnName(widths.length - 1)}${rowNumber}"/><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>${columns.join("")}</cols><sheetData>`,
				"</sheetData></worksheet>",
			),
			[STRINGS_PATH]: strings.wrap(
				`${XML_START}<sst ${MAIN_NAMESPACE} uniqueCount="${stringIds.size}">`,
				"</sst>",
			),
		};
	}

	addRow(headings);
	return { addRow, finish };
}

/** An .xlsx file of one sheet, with its headings bold and frozen. */
export async function writeXlsx(
	{ name, headings, rows }: OutgoingSheet,
	onProgress: OnProgress = restIfDue,
): Promise<Uint8Array> {
	const writer = createSheetWriter(headings);
	await eachPaced(rows, writer.addRow, onProgress);

	const zip = new JSZip();
	const options = { createFolders: false };
	for (const [path, xml] of Object.entries(fixedParts(name)))
		zip.file(path, XML_START + xml, options);
	let size = 0;
	for (const [path, bytes] of Object.entries(writer.finish())) {
		zip.file(path, bytes, options);
		size += bytes.length;
	}

	const chunks: Uint8Array[] = [];
	await drainPaced(
		zip.generateInternalStream({
			type: "uint8array",
			compression: size > MAILABLE_BYTES ? "DEFLATE" : "STORE",
			compressionOptions: { level: 1 },
		}),
		(chunk) => chunks.push(chunk),
		() => onProgress(1, 1),
	);
	return joinBytes(chunks);
}
