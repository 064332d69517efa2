import attempt from "lodash/attempt";
import keyBy from "lodash/keyBy";
import { z } from "zod";
import { isActive, MAX_DEVICES } from "@/domain/device";
import { deviceIdOfEntry } from "@/domain/history";
import { spellingKey } from "@/domain/qrId";
import type { Check } from "@/domain/round";
import {
	BACKED_UP_TABLES,
	idOf,
	perTable,
	type Rows,
	specOf,
	type Table,
	type Tables,
} from "@/services/storage/tables";
import {
	ADDED_IN,
	derivedTables,
	FORMAT_VERSION,
	upgradeRow,
} from "@/services/storage/upgrades";
import { Refusal } from "@/utils/failure";
import { groupDigits } from "@/utils/text";

/** Its message names the rule that the tables break. */
export class BrokenLedger extends Refusal {}

function demand(holds: boolean, otherwise: string): asserts holds {
	if (!holds) throw new BrokenLedger(otherwise);
}

const rowList = z.custom<unknown[]>(Array.isArray);

async function checkRows(
	dump: unknown,
	table: Table,
	pause: () => unknown,
	format: number,
): Promise<Rows[Table][]> {
	if (format < (ADDED_IN[table] ?? 1)) return [];
	const listed = z.object({ [table]: rowList }).safeParse(dump).data?.[table];
	demand(listed !== undefined, `The table "${table}" is missing.`);
	const rows = new Map<string, Rows[Table]>();
	for (const unchecked of listed) {
		const { data: row, error } = specOf(table).schema.safeParse(
			attempt(upgradeRow, table, unchecked, format),
		);
		if (!row || rows.has(idOf(row))) {
			const field = error?.issues[0]?.path.join(".") || "shape";
			throw new BrokenLedger(
				`Row ${groupDigits(rows.size + 1)} of "${table}" ${row ? "repeats an ID" : `has an invalid ${field}`}.`,
			);
		}
		rows.set(idOf(row), row);
		if (table === "roundResults" || rows.size % 100 === 0) await pause();
	}
	return Array.from(rows.values());
}

function checkDevices({ devices, photos, history }: Tables): void {
	demand(
		devices.length <= MAX_DEVICES,
		`There are over ${groupDigits(MAX_DEVICES)} devices.`,
	);
	const keys = new Set<string>();
	for (const { qrId } of devices) {
		const key = spellingKey(qrId);
		demand(!keys.has(key), `Two devices have the QR ID ${qrId}.`);
		keys.add(key);
	}
	const ids = new Set(devices.map(idOf));
	demand(
		photos.every(({ deviceId }) => ids.has(deviceId)),
		"A photo belongs to no device.",
	);
	demand(
		history.every((entry) => ids.has(deviceIdOfEntry(entry))),
		"A history entry belongs to no device.",
	);
}

function checkOpenRound({ devices, rounds, checks, roundNotes }: Tables): void {
	const [open, second] = rounds.filter(({ state }) => state === "Open");
	demand(!second, "Two rounds are open.");
	const isInRound = ({ roundId }: Check) => roundId === open?.id;
	demand(checks.every(isInRound), "A check belongs to no open round.");
	const activeIds = new Set(devices.filter(isActive).map(idOf));
	demand(
		checks.every(({ deviceId }) => activeIds.has(deviceId)),
		"A check belongs to no device in use.",
	);
	demand(
		roundNotes.every(
			({ row, check }) =>
				open &&
				(!check || (isInRound(check) && check.deviceId === row.deviceId)),
		),
		"A round's note belongs to no open round.",
	);
}

function checkFinishedRounds({ rounds, roundResults }: Tables): void {
	const finished = rounds.filter(({ state }) => state === "Finished");
	const resultIds = new Set(roundResults.map(idOf));
	demand(
		finished.every(
			({ id, progress, finishedAt }) =>
				resultIds.has(id) && progress && finishedAt,
		),
		"A finished round has no results.",
	);
	demand(
		resultIds.size === finished.length,
		"Some results belong to no finished round.",
	);
}

/**
 * Checks every row's shape, that IDs are unique and that references hold. Throws `BrokenLedger` if not.
 * Gives the tables in today's format, the derived ones built anew. `pause` is awaited often, so that the screen can draw.
 */
export async function checkLedger(
	dump: unknown,
	pause: () => unknown = () => {},
	format = FORMAT_VERSION,
): Promise<Tables> {
	const checked = perTable<Rows[Table][]>(() => []);
	for (const table of BACKED_UP_TABLES)
		checked[table] = await checkRows(dump, table, pause, format);
	const tables = checked as Tables;
	demand(tables.settings.length === 1, "The settings are missing.");
	for (const check of [checkDevices, checkOpenRound, checkFinishedRounds]) {
		await pause();
		check(tables);
	}
	const results = keyBy(tables.roundResults, idOf);
	return { ...tables, ...derivedTables(tables, (id) => results[id]?.rows) };
}
