import attempt from "lodash/attempt";
import sortBy from "lodash/sortBy";
import { z } from "zod";
import { isActive, MAX_DEVICES } from "@/domain/device/device";
import {
	fieldNamed,
	fieldTableOf,
	MAX_OWN_FIELDS,
} from "@/domain/device/ownFields";
import { ownKeysIn } from "@/domain/device/ownValues";
import { spellingKey } from "@/domain/device/qrId";
import type { Check } from "@/domain/round/round";
import { createLastSeenTally } from "@/domain/round/tallyLastSeen";
import type { LedgerStore } from "@/services/storage/store";
import {
	BACKED_UP_TABLES,
	deviceIdIn,
	idOf,
	perTable,
	type Row,
	type Rows,
	specOf,
	type Table,
	type Tables,
} from "@/services/storage/tables";
import { FORMAT_VERSION, upgradeRow } from "@/services/storage/upgrades";
import { Refusal } from "@/utils/failure";
import { groupDigits } from "@/utils/text";

/** Its message names the rule that the tables break. */
export class BrokenLedger extends Refusal {}

function demand(holds: boolean, otherwise: string): asserts holds {
	if (!holds) throw new BrokenLedger(otherwise);
}

/** Rows of `format` as today's, each with an ID that is neither repeated nor `taken`. */
function checkRows(
	table: Table,
	listed: readonly unknown[],
	format: number,
	taken: ReadonlySet<string>,
): Row[] {
	const rows = new Map<string, Row>();
	for (const unchecked of listed) {
		const { data: row, error } = specOf(table).schema.safeParse(
			attempt(upgradeRow, table, unchecked, format),
		);
		if (!row || rows.has(idOf(row)) || taken.has(idOf(row))) {
			const field = error?.issues[0]?.path.join(".") || "shape";
			throw new BrokenLedger(
				`Row ${groupDigits(taken.size + rows.size + 1)} of "${table}" ${row ? "repeats an ID" : `has an invalid ${field}`}.`,
			);
		}
		rows.set(idOf(row), row);
	}
	return Array.from(rows.values());
}

/** For rows that have passed `take` once, and are read again. */
export const rereadRows = (
	table: Table,
	listed: readonly unknown[],
	format: number,
) => checkRows(table, listed, format, new Set());

const needsDevice = (table: Table) =>
	table === "history" || specOf(table).goesWithDevice;

/** Without the rows whose device has gone, which an edited backup can lead to. They say nothing, and must not block the next backup. */
export function withoutOrphans(
	store: LedgerStore,
	table: Table,
	rows: readonly Row[],
): readonly Row[] {
	const deviceOf = (row: Row) => store.get("devices", deviceIdIn(row) ?? "");
	if (table === "checks") return rows.filter((row) => isActive(deviceOf(row)));
	return needsDevice(table) ? rows.filter(deviceOf) : rows;
}

function checkDevices(
	{ devices }: Tables,
	owners: ReadonlyMap<string | null, Table>,
): void {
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
	const ids = new Set<string | null>(devices.map(idOf));
	for (const [id, table] of owners)
		demand(ids.has(id), `A row of "${table}" belongs to no device.`);
}

function checkOwnFields({ ownFields, devices }: Tables): void {
	const { own, has } = fieldTableOf(ownFields);
	demand(
		own.length <= MAX_OWN_FIELDS,
		`There are over ${MAX_OWN_FIELDS} own fields.`,
	);
	for (const field of own)
		demand(
			fieldNamed(own, field.name) === field,
			`Two fields are named ${field.name}.`,
		);
	for (const device of devices)
		demand(
			ownKeysIn(device.own).every(has),
			`${device.qrId} has a value of no field.`,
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

function checkFinishedRounds(
	{ rounds }: Tables,
	resultIds: ReadonlySet<string>,
): void {
	const finished = rounds.filter(({ state }) => state === "Finished");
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

/** A year may lack its rows: they were damaged, and it says so. */
function checkClosedYears(
	{ closedYears, settings: [settings] }: Tables,
	rowIds: ReadonlySet<string>,
): void {
	const months = sortBy(closedYears.map(({ lastMonth }) => lastMonth));
	demand(
		months.every((month, place) => month - place * 12 === months[0]),
		"The closed years do not follow each other.",
	);
	demand(
		closedYears.every(
			({ lastMonth, currencyDecimals }) =>
				(lastMonth % 12) + 1 === settings?.yearEndMonth &&
				currencyDecimals === settings.currencyDecimals,
		),
		"A closed year has another last month, or other decimals, than the settings.",
	);
	demand(
		closedYears.filter(({ id }) => rowIds.has(id)).length === rowIds.size,
		"Some closed figures belong to no closed year.",
	);
}

/**
 * Checks a ledger as its rows come: their shape, that IDs are unique and that references hold. Both calls throw
 * `BrokenLedger`. It keeps no notes, results or history, so their size costs no memory.
 */
export function createLedgerCheck() {
	const kept = perTable<Row[]>(() => []);
	const tables = kept as Tables;
	const ids = perTable(() => new Set<string>());
	const owners = new Map<string | null, Table>();
	const lastSeen = createLastSeenTally(tables.rounds);

	return {
		/** Gives the rows in today's format. History must come a whole part at a time. A throw takes none of them. */
		take(table: Table, listed: readonly unknown[], format: number): Row[] {
			const rows = checkRows(table, listed, format, ids[table]);
			for (const row of rows) {
				if (needsDevice(table) && !owners.has(deviceIdIn(row)))
					owners.set(deviceIdIn(row), table);
				if (table !== "history") ids[table].add(idOf(row));
				if (table === "roundResults") lastSeen.add(row as Rows["roundResults"]);
				if (table === "devices")
					kept.devices.push({ ...row, notes: null } as Row);
				else if (!specOf(table).partOf) kept[table].push(row);
			}
			return rows;
		},

		/** Gives what it kept of the tables, and `lastSeen` built anew. */
		async finish(pause: () => unknown): Promise<Tables> {
			demand(tables.settings.length === 1, "The settings are missing.");
			await pause();
			checkDevices(tables, owners);
			await pause();
			checkOwnFields(tables);
			checkOpenRound(tables);
			checkFinishedRounds(tables, ids.roundResults);
			checkClosedYears(tables, ids.closedRows);
			return { ...tables, lastSeen: lastSeen.all() };
		},
	};
}

const rowList = z.custom<unknown[]>(Array.isArray);

export function rowsListedIn(dump: unknown, table: Table): unknown[] {
	const listed = z.object({ [table]: rowList }).safeParse(dump).data?.[table];
	demand(listed !== undefined, `The table "${table}" is missing.`);
	return listed;
}

/** The same check of a ledger that is in memory whole. Gives all its tables. */
export async function checkLedger(dump: unknown): Promise<Tables> {
	const check = createLedgerCheck();
	const taken = BACKED_UP_TABLES.map((table) => [
		table,
		check.take(table, rowsListedIn(dump, table), FORMAT_VERSION),
	]);
	return { ...(await check.finish(() => {})), ...Object.fromEntries(taken) };
}
