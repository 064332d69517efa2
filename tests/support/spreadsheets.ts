import { existsSync, readFileSync } from "node:fs";
import { resolve } from "node:path";
import JSZip from "jszip";
import type { Choices } from "@/services/import/choices";
import {
	applyImport,
	openImport,
	planImport,
	surveySheet,
} from "@/services/import/importer";
import { countsOf } from "@/services/import/planCounts";
import { readSheet } from "@/services/import/readSheet";
import { columnName } from "@/services/xlsx/cellNames";
import { plainValue } from "@/services/xlsx/workbook";
import { memoryLedger } from "@/tests/support/ledgers";

export function fileOf(content: string | Uint8Array, name?: string) {
	const isText = typeof content === "string";
	const bytes = isText ? new TextEncoder().encode(content) : content;
	return {
		name: name ?? (isText ? "ledger.csv" : "ledger.xlsx"),
		size: bytes.length,
		read: async () => bytes,
	};
}

/** Takes a file through every step. `choose` stands for the user on the mapping screen. */
export async function importFile(
	content: string | Uint8Array,
	ledger = memoryLedger(),
	choose: (opened: any) => Partial<Choices> = () => ({}),
) {
	const opened = await openImport(fileOf(content));
	const choices = { ...opened.choices, ...choose(opened) };
	const survey = await surveySheet(opened.table, choices.mapping);
	const plan = await planImport(ledger, { ...opened, choices, survey });
	const added = applyImport(ledger, plan);
	return { ...opened, survey, plan, added, counts: countsOf(plan) };
}

/** A file's cells as `{ A1: value }`. */
export async function cellsOf(content: string | Uint8Array, name?: string) {
	const { rows } = await readSheet(fileOf(content, name));
	return Object.fromEntries(
		rows.flatMap(({ number, cells }) =>
			cells.flatMap((cell, column) =>
				cell === undefined
					? []
					: [[columnName(column) + number, plainValue(cell)]],
			),
		),
	);
}

const link = (type: string, target: string) =>
	`<Relationship Id="${type}" Type="x/${type}" Target="${target}"/>`;

/** The parts of a workbook around hand-written rows. Style n + 1 has the number format `formats[n]`. */
export function workbookParts(rows: string, formats: string[] = []) {
	return {
		"_rels/.rels": `<Relationships>${link("officeDocument", "xl/workbook.xml")}</Relationships>`,
		"xl/workbook.xml":
			'<workbook><sheets><sheet name="A" r:id="worksheet"/></sheets></workbook>',
		"xl/_rels/workbook.xml.rels": `<Relationships>${link("worksheet", "sheet.xml")}${link("styles", "styles.xml")}</Relationships>`,
		"xl/styles.xml": `<styleSheet><numFmts>${formats.map((code, index) => `<numFmt numFmtId="${164 + index}" formatCode='${code}'/>`).join("")}</numFmts><cellXfs><xf numFmtId="0"/>${formats.map((_, index) => `<xf numFmtId="${164 + index}"/>`).join("")}</cellXfs></styleSheet>`,
		"xl/sheet.xml": `<worksheet><dimension ref="A1:XFD1048576"/><sheetData>${rows}</sheetData></worksheet>`,
	};
}

export function zipOf(
	parts: Record<string, string | Uint8Array>,
	compression: "STORE" | "DEFLATE" = "DEFLATE",
): Promise<Uint8Array> {
	const zip = new JSZip();
	for (const [path, content] of Object.entries(parts)) zip.file(path, content);
	return zip.generateAsync({ type: "uint8array", compression });
}

/** A row of inline strings and numbers. An object is a cell's own XML. */
export const rowXml = (...cells: (string | number | { xml: string })[]) =>
	`<row>${cells
		.map((cell) =>
			typeof cell === "object"
				? cell.xml
				: typeof cell === "number"
					? `<c><v>${cell}</v></c>`
					: `<c t="inlineStr"><is><t>${cell}</t></is></c>`,
		)
		.join("")}</row>`;

/** Other people's files, kept beside the project because of their licences. Empty where they are absent. */
export function outsideSamples(folder: string): [string, any, Uint8Array][] {
	const path = resolve("../shared/samples", folder);
	if (!existsSync(path)) return [];
	const { files } = JSON.parse(readFileSync(`${path}/expected.json`, "utf8"));
	return Object.entries(files).map(([name, expected]) => [
		name,
		expected,
		new Uint8Array(readFileSync(`${path}/${name}`)),
	]);
}
