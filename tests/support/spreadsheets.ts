import { existsSync, readFileSync } from "node:fs";
import { resolve } from "node:path";
import JSZip from "jszip";
import { readField } from "@/domain/device/fields";
import { type Choices, withAnswer } from "@/services/import/choices";
import {
	applyImport,
	checkRows,
	loadFile,
	type OpenImport,
	openImport,
	surveySheet,
} from "@/services/import/importer";
import {
	countsOf,
	type PlanOptions,
	reasonOf,
} from "@/services/import/rows/plan";
import { planImport } from "@/services/import/rows/planImport";
import { readSheet } from "@/services/import/sheet/readSheet";
import type { Ledger } from "@/services/ledger/ledger";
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

export const lines = (...rows: string[]) => `${rows.join("\n")}\n`;

export const openFile = async (
	content: string | Uint8Array,
	{ ledger = memoryLedger(), tab = undefined, name = undefined } = {},
) => openImport(ledger, await loadFile(fileOf(content, name)), tab);

type User = PlanOptions & {
	ledger?: Ledger;
	tab?: string;
	/** What the user changes on the mapping screen. */
	choose?: (opened: OpenImport) => Partial<Choices>;
	/** The label of each answer that the user taps there. */
	answers?: (string | RegExp)[];
};

/** Takes a file through every step. */
export async function importFile(
	content: string | Uint8Array,
	{ ledger = memoryLedger(), tab, choose, answers = [], ...options }: User = {},
) {
	const opened = await openFile(content, { ledger, tab });
	let choices = { ...opened.choices, ...choose?.(opened) };
	const surveyOf = () => surveySheet(ledger, opened.table, choices.mapping);
	for (const answer of answers) {
		const [[question, { value }]] = (await surveyOf()).questions.flatMap(
			(asked) =>
				asked.options
					.filter(({ label }) =>
						answer instanceof RegExp ? answer.test(label) : label === answer,
					)
					.map((option) => [asked, option] as const),
		);
		choices = withAnswer(choices, question, value);
	}
	const survey = await surveyOf();
	const checked = await checkRows(ledger, { ...opened, choices, survey });
	const plan = planImport(checked, options);
	return {
		...opened,
		ledger,
		survey,
		checked,
		plan,
		added: await applyImport(ledger, plan, opened.file.name),
		counts: countsOf(plan),
		questions: survey.questions.map(({ text }) => text),
		errors: plan.errors.map((error) => ({
			row: error.row,
			reason: reasonOf(error),
		})),
	};
}

/** Imports one column of values beside a name. */
export async function importColumn(
	heading: string,
	cells: string[],
	user: User = {},
) {
	const rows = cells.map((cell, index) => `PC-${index},"${cell}"`);
	const result = await importFile(lines(`Name,"${heading}"`, ...rows), user);
	const [field] =
		Object.entries(result.choices.mapping).find(([, column]) => column === 1) ??
		[];
	return { ...result, values: result.added.map((device) => device[field]) };
}

/** A device's own values, by the names of their fields. */
export const ownOf = (ledger: Ledger, device) =>
	Object.fromEntries(
		ledger
			.fields()
			.own.map(({ id, name }) => [name, readField(device, id)])
			.filter(([, value]) => value !== null),
	);

export const sheetOf = async (content: string | Uint8Array, name?: string) =>
	readSheet(await loadFile(fileOf(content, name)));

export const fixture = (name: string) =>
	new Uint8Array(readFileSync(`tests/fixtures/${name}`));

/** A file's cells as `{ A1: value }`. */
export async function cellsOf(content: string | Uint8Array, name?: string) {
	const { rows } = await sheetOf(content, name);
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

export const workbookOf = (rows: string[], formats?: string[]) =>
	zipOf(workbookParts(rows.join(""), formats));

/** A number under the style whose format is `formats[style - 1]`. */
export const styled = (style: number, value: number) => ({
	xml: `<c s="${style}"><v>${value}</v></c>`,
});
