import chunk from "lodash/chunk";
import { z } from "zod";
import type { Moment } from "@/domain/days";
import { DUMP_NAME, damaged } from "@/services/backup/backupLayout";
import { BrokenLedger, checkLedger } from "@/services/ledger/checkLedger";
import { moment } from "@/services/storage/tableSpec";
import { BACKED_UP_TABLES, type Tables } from "@/services/storage/tables";
import { FORMAT_VERSION } from "@/services/storage/upgrades";
import { Refusal } from "@/utils/failure";
import { joinBytes } from "@/utils/joinBytes";

export type Dump = { createdAt: Moment; tables: Tables };

const ROWS_PER_STEP = 200;
const BYTES_PER_STEP = 65_536;

/** JSON with a line for each row, built in steps so that the screen can draw. */
export async function encodeDump(
	{ createdAt, tables }: Dump,
	pause: () => unknown,
): Promise<Uint8Array> {
	const parts: Uint8Array[] = [];
	const add = (text: string) => parts.push(new TextEncoder().encode(text));
	add(
		`{"schemaVersion":${FORMAT_VERSION},"createdAt":"${createdAt}","tables":{`,
	);
	for (const [place, table] of BACKED_UP_TABLES.entries()) {
		add(`${place > 0 ? "," : ""}\n"${table}":[`);
		const steps = chunk<object>(
			tables[table],
			table === "roundResults" ? 1 : ROWS_PER_STEP,
		);
		for (const [step, some] of steps.entries()) {
			const lines = some.map((row) => `\n${JSON.stringify(row)}`);
			add(`${step > 0 ? "," : ""}${lines.join(",")}`);
			await pause();
		}
		add("]");
	}
	add("}}\n");
	return joinBytes(parts);
}

async function parseJson(
	bytes: Uint8Array,
	pause: () => unknown,
): Promise<unknown> {
	const readOrRefuse = <Value>(read: () => Value): Value => {
		try {
			return read();
		} catch {
			throw damaged(`${DUMP_NAME} in it is not JSON in UTF-8.`);
		}
	};
	const decoder = new TextDecoder("utf-8", { fatal: true });
	const texts: string[] = [];
	for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
		const end = at + BYTES_PER_STEP;
		const stream = end < bytes.length;
		texts.push(
			readOrRefuse(() => decoder.decode(bytes.subarray(at, end), { stream })),
		);
		await pause();
	}
	return readOrRefuse(() => JSON.parse(texts.join("")));
}

const versioned = z.object({ schemaVersion: z.int().min(1) });
const dated = z.object({ createdAt: moment, tables: z.unknown().optional() });

export async function decodeDump(
	bytes: Uint8Array,
	pause: () => unknown,
): Promise<Dump> {
	const json = await parseJson(bytes, pause);
	await pause();
	const version = versioned.safeParse(json).data?.schemaVersion;
	if (version === undefined) {
		throw new Refusal(
			`This archive is not a backup: its ${DUMP_NAME} has no schemaVersion.`,
		);
	}
	if (version > FORMAT_VERSION) {
		throw new Refusal(
			"A newer version of this app made this backup. Update the app to restore it.",
		);
	}
	const dump = dated.safeParse(json).data;
	if (!dump) throw damaged("It has no date.");
	try {
		return { ...dump, tables: await checkLedger(dump.tables, pause, version) };
	} catch (error) {
		throw error instanceof BrokenLedger ? damaged(error.message) : error;
	}
}
