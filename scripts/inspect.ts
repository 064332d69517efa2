// npm run -s inspect -- FILE [--cells]: prints what importing FILE into an empty ledger would do, or its cells.
import { randomUUID } from "node:crypto";
import { readFileSync, statSync } from "node:fs";
import { basename, resolve } from "node:path";
import pick from "lodash/pick";
import { FIELD_KEYS } from "@/domain/fields";
import { initialSettings } from "@/domain/settings";
import { createLedger } from "@/services/ledger/ledger";
import { createMemoryStore } from "@/services/ledger/memoryStore";
import { emptyTables } from "@/services/ledger/store";
import { columnName } from "@/services/spreadsheet/cellNames";
import {
	applyImport,
	openImport,
	planImport,
} from "@/services/spreadsheet/importer";
import { countsOf } from "@/services/spreadsheet/planCounts";
import { type IncomingFile, readSheet } from "@/services/spreadsheet/readSheet";
import type { Survey } from "@/services/spreadsheet/survey";
import { columnAt } from "@/services/spreadsheet/table";
import { plainValue } from "@/services/spreadsheet/workbook";
import { describeFailure, Refusal } from "@/utils/failure";

async function cellsOf(file: IncomingFile) {
	const values: Record<string, unknown> = {};
	for (const { number, cells } of (await readSheet(file)).rows) {
		cells.forEach((cell, column) => {
			const value = plainValue(cell);
			if (value !== "") values[columnName(column) + number] = value;
		});
	}
	return values;
}

function questionsIn(survey: Survey): string[] {
	const { dayOrder, decimalMark, noNames } = survey;
	const offers = noNames?.standIns.map(({ heading }) => `Use “${heading}”?`);
	return [
		...(noNames && offers ? [[noNames.text, ...offers].join(" ")] : []),
		...[dayOrder.question, decimalMark.question].flatMap((question) =>
			question
				? `${question.text} ${question.options.map(({ label }) => label).join(", or ")}.`
				: [],
		),
		...survey.unknownWords.map(
			({ field, text }) => `Which ${field} is “${text}”?`,
		),
	];
}

async function importOf(file: IncomingFile) {
	const settings = initialSettings({
		currencySymbol: "$",
		currencyDecimals: 2,
	});
	const ledger = createLedger({
		store: createMemoryStore(emptyTables(settings)),
		now: () => new Date(),
		newId: randomUUID,
	});
	const opened = await openImport(file);
	const { table, choices, survey } = opened;
	const plan = await planImport(ledger, opened);
	return {
		headerRow: table.header.number,
		mapping: Object.fromEntries(
			FIELD_KEYS.map((key) => [
				key,
				columnAt(table, choices.mapping[key])?.heading,
			]),
		),
		questions: questionsIn(survey),
		counts: countsOf(plan),
		devices: applyImport(ledger, plan).map((device, index) => ({
			row: plan.additions[index]?.row,
			...pick(device, FIELD_KEYS),
		})),
		errors: plan.errors,
	};
}

async function main() {
	const options = process.argv.slice(2);
	const given = options.find((option) => option !== "--cells");
	if (!given) throw new Refusal("Usage: npm run -s inspect -- FILE [--cells]");
	// npm runs a script in the project's root, wherever it was called.
	const path = resolve(process.env.INIT_CWD ?? ".", given);
	const file = {
		name: basename(path),
		size: statSync(path).size,
		read: async () => new Uint8Array(readFileSync(path)),
	};
	const inspect = options.includes("--cells") ? cellsOf : importOf;
	console.log(JSON.stringify(await inspect(file), null, "\t"));
}

main().catch((error) => {
	console.error(describeFailure(error));
	process.exitCode = 1;
});
