// npm run -s inspect -- FILE [--cells]: prints what importing FILE into an empty ledger would do, or its cells.
import { randomUUID } from "node:crypto";
import { readFileSync, statSync } from "node:fs";
import { basename, resolve } from "node:path";
import pick from "lodash/pick";
import { FIELD_KEYS } from "@/domain/fields";
import { initialSettings } from "@/domain/settings";
import { columnAt } from "@/services/import/headedSheet";
import {
	applyImport,
	openImport,
	planImport,
} from "@/services/import/importer";
import { countsOf } from "@/services/import/planCounts";
import { type IncomingFile, readSheet } from "@/services/import/readSheet";
import type { Survey } from "@/services/import/survey";
import { createLedger } from "@/services/ledger/ledger";
import { createMemoryStore } from "@/services/storage/memoryStore";
import { emptyTables } from "@/services/storage/tables";
import { columnName } from "@/services/xlsx/cellNames";
import { plainValue } from "@/services/xlsx/workbook";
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
