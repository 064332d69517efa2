// npm run -s inspect -- FILE [--sheet NAME] [--cells]: prints what importing FILE into an empty ledger would do, or its cells.
import { randomUUID } from "node:crypto";
import { readFileSync, statSync } from "node:fs";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";
import pick from "lodash/pick";
import { FIELD_KEYS, readField } from "@/domain/device/fields";
import { isOwnKey, type OwnKey } from "@/domain/device/ownValues";
import { initialSettings } from "@/domain/settings";
import {
	applyImport,
	checkRows,
	loadFile,
	type OpenImport,
	openImport,
} from "@/services/import/importer";
import { offersOf } from "@/services/import/rows/offers";
import { countsOf, reasonOf } from "@/services/import/rows/plan";
import { planImport } from "@/services/import/rows/planImport";
import { columnAt } from "@/services/import/sheet/headedSheet";
import { type LoadedFile, readSheet } from "@/services/import/sheet/readSheet";
import { createLedger } from "@/services/ledger/ledger";
import { createMemoryStore } from "@/services/storage/memoryStore";
import { emptyTables } from "@/services/storage/tables";
import { columnName } from "@/services/xlsx/cellNames";
import { plainValue } from "@/services/xlsx/workbook";
import { describeFailure, Refusal } from "@/utils/failure";

async function cellsOf(file: LoadedFile, tab?: string) {
	const values: Record<string, unknown> = {};
	for (const { number, cells } of (await readSheet(file, tab)).rows) {
		cells.forEach((cell, column) => {
			const value = plainValue(cell);
			if (value !== "") values[columnName(column) + number] = value;
		});
	}
	return values;
}

function questionsIn(
	{ sheet, survey }: OpenImport,
	isSheetChosen: boolean,
): string[] {
	const questions = [
		!isSheetChosen &&
			sheet.tabs.length > 1 &&
			`Which sheet holds the devices? “${sheet.tabs.join("”, or “")}”.`,
		survey.obstacle,
		...survey.questions.map(
			({ text, options }) =>
				`${text} ${options.map(({ label }) => label).join(", or ")}.`,
		),
		...survey.unknownWords.map(
			({ field, text }) => `Which ${field} is “${text}”?`,
		),
	];
	return questions.filter((question) => typeof question === "string");
}

async function importOf(file: LoadedFile, tab?: string) {
	const settings = initialSettings({
		currencySymbol: "$",
		currencyDecimals: 2,
	});
	const ledger = createLedger({
		store: createMemoryStore(emptyTables(settings)),
		now: () => new Date(),
		newId: randomUUID,
	});
	const opened = await openImport(ledger, file, tab);
	const { table, fields, choices } = opened;
	const nameOf = (key: OwnKey) => fields.table.of(key).label;
	const checked = await checkRows(ledger, opened);
	const plan = planImport(checked);
	return {
		headerRow: table.header.number,
		mapping: Object.fromEntries(
			fields.table.keys.map((key) => [
				isOwnKey(key) ? nameOf(key) : key,
				columnAt(table, choices.mapping[key])?.heading,
			]),
		),
		questions: questionsIn(opened, tab !== undefined),
		offers: offersOf(checked, plan).map(({ label }) => label),
		counts: countsOf(plan),
		devices: (await applyImport(ledger, plan, file.name)).map(
			(device, index) => ({
				row: plan.additions[index]?.row,
				...pick(device, FIELD_KEYS),
				own: Object.fromEntries(
					fields.table.own.flatMap(({ id, name }) => {
						const value = readField(device, id);
						return value === null ? [] : [[name, value]];
					}),
				),
			}),
		),
		leftOut: plan.skips.map(({ row, why }) => ({ row, reason: why })),
		errors: plan.errors.map((error) => ({
			row: error.row,
			reason: reasonOf(error),
		})),
	};
}

async function main() {
	const {
		values,
		positionals: [given],
	} = parseArgs({
		options: { cells: { type: "boolean" }, sheet: { type: "string" } },
		allowPositionals: true,
	});
	if (!given)
		throw new Refusal(
			"Usage: npm run -s inspect -- FILE [--sheet NAME] [--cells]",
		);
	// npm runs a script in the project's root, wherever it was called.
	const path = resolve(process.env.INIT_CWD ?? ".", given);
	const file = await loadFile({
		name: basename(path),
		size: statSync(path).size,
		read: async () => new Uint8Array(readFileSync(path)),
	});
	const inspect = values.cells ? cellsOf : importOf;
	console.log(JSON.stringify(await inspect(file, values.sheet), null, "\t"));
}

main().catch((error) => {
	console.error(describeFailure(error));
	process.exitCode = 1;
});
