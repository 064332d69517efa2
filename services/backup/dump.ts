import attempt from "lodash/attempt";
import chunk from "lodash/chunk";
import { z } from "zod";
import type { Moment } from "@/domain/days";
import {
	DUMP_NAME,
	DUMPED_TABLES,
	damaged,
} from "@/services/backup/backupLayout";
import { createListCutter } from "@/services/backup/listCutter";
import { rowsListedIn } from "@/services/ledger/checkLedger";
import { moment } from "@/services/storage/tableSpec";
import { isInFormat, type Table, type Tables } from "@/services/storage/tables";
import { FORMAT_VERSION } from "@/services/storage/upgrades";
import { Refusal } from "@/utils/failure";

/** `parts` names the parts that have a file of their own, so that a lost one is noticed. */
export type DumpHeading = { createdAt: Moment; parts: string[] };

export const ROWS_PER_STEP = 200;

/** JSON with a line for each row, built in steps so that the screen can draw. */
export async function encodeDump(
	{ createdAt, parts }: DumpHeading,
	tables: Tables,
	pause: () => unknown,
): Promise<Uint8Array[]> {
	const chunks: Uint8Array[] = [];
	const add = (text: string) => chunks.push(new TextEncoder().encode(text));
	add(
		`{"schemaVersion":${FORMAT_VERSION},"createdAt":"${createdAt}","tables":{`,
	);
	for (const [place, table] of DUMPED_TABLES.entries()) {
		add(`${place > 0 ? "," : ""}\n"${table}":[`);
		const steps = chunk<object>(tables[table], ROWS_PER_STEP);
		for (const [step, some] of steps.entries()) {
			const lines = some.map((row) => `\n${JSON.stringify(row)}`);
			add(`${step > 0 ? "," : ""}${lines.join(",")}`);
			await pause();
		}
		add("]");
	}
	add(`},\n"pieces":${JSON.stringify(parts)}}\n`);
	return chunks;
}

/** Gives a file's text a chunk at a time. */
type TextStream = (onText: (text: string) => void) => Promise<void>;

export function orNotJson<Value>(name: string, read: () => Value): Value {
	try {
		return read();
	} catch {
		throw damaged(`${name} in it is not JSON in UTF-8.`);
	}
}

const versioned = z.object({ schemaVersion: z.int().min(1) });
const withTables = z.object({ tables: z.record(z.string(), z.unknown()) });
const dated = z.object({ createdAt: moment });
// The archive's word for the parts.
const withParts = z.object({ pieces: z.array(z.string()) });

function formatOf(json: unknown): number | undefined {
	const format = versioned.safeParse(json).data?.schemaVersion;
	if (format !== undefined && format > FORMAT_VERSION) {
		throw new Refusal(
			"A newer version of this app made this backup. Update the app to restore it.",
		);
	}
	return format;
}

/** Format 1 has no parts: its finished rounds are in the dump. */
const tablesInDump = (format: number): Table[] =>
	DUMPED_TABLES.filter((table) => isInFormat(table, format)).concat(
		format === 1 ? "roundResults" : [],
	);

/** Before its lists' items, a dump that the app wrote has a few hundred characters. */
const LONGEST_OUTLINE = 100_000;

/** `rows` parses them, so that a table that is not wanted costs little. */
export type OnRows = (
	table: Table,
	rows: () => unknown[],
	format: number,
) => void;

/** Hands on the rows of `ledger.json` as they are read, unchecked. It never holds the whole of a long one. */
export async function readDump(
	stream: TextStream,
	onRows: OnRows,
): Promise<DumpHeading & { format: number }> {
	const parse = (text: string) => orNotJson(DUMP_NAME, () => JSON.parse(text));
	const cutter = createListCutter((outline) => {
		if (outline.length > LONGEST_OUTLINE) return undefined;
		const soFar = attempt(JSON.parse, `${outline}]}}`);
		const format = formatOf(soFar);
		if (!format || Object.keys(soFar).pop() !== "tables") return undefined;
		const table = Object.keys(soFar.tables).pop() as Table;
		if (!tablesInDump(format).includes(table)) return undefined;
		return (items) => onRows(table, () => parse(`[${items}]`), format);
	});
	await stream(cutter.feed);

	const json = parse(cutter.outline());
	const format = formatOf(json);
	if (format === undefined) {
		throw new Refusal(
			`This archive is not a backup: its ${DUMP_NAME} has no schemaVersion.`,
		);
	}
	const createdAt = dated.safeParse(json).data?.createdAt;
	if (!createdAt) throw damaged("It has no date.");
	const tables = withTables.safeParse(json).data?.tables;
	for (const table of tablesInDump(format)) {
		const uncut = rowsListedIn(tables, table);
		onRows(table, () => uncut, format);
	}
	const parts = format === 1 ? [] : withParts.safeParse(json).data?.pieces;
	if (!parts) throw damaged("It does not list its parts.");
	return { format, createdAt, parts };
}
