import groupBy from "lodash/groupBy";
import { deviceIdOfEntry } from "@/domain/device/history";
import type { Settings } from "@/domain/settings";
import {
	datedNotes,
	devices,
	history,
	ownFields,
	photos,
} from "@/services/storage/deviceTables";
import { importedFiles } from "@/services/storage/importTable";
import {
	checks,
	finds,
	lastSeen,
	roundNotes,
	roundResults,
	rounds,
} from "@/services/storage/roundTables";
import { settings } from "@/services/storage/settingsTable";
import type { TableSpec } from "@/services/storage/tableSpec";
import { keptUndos } from "@/services/storage/undoTable";
import { closedRows, closedYears } from "@/services/storage/yearTables";

/** The one list of the tables. The store, the journal, backups and their checks all follow it. */
const TABLES = {
	settings,
	ownFields,
	devices,
	photos,
	rounds,
	checks,
	roundNotes,
	finds,
	roundResults,
	history,
	datedNotes,
	lastSeen,
	closedYears,
	closedRows,
	keptUndos,
	importedFiles,
};

export type Table = keyof typeof TABLES;

export type Rows = {
	[Name in Table]: (typeof TABLES)[Name] extends TableSpec<infer Row>
		? Row
		: never;
};

export type Row = Rows[Table];

export type Tables = { [Name in Table]: readonly Rows[Name][] };

export const specOf = (table: Table) => TABLES[table] as TableSpec<Row>;

export const TABLE_NAMES = Object.keys(TABLES) as Table[];

/** Those that a launch reads. */
export const WHOLE_TABLES = TABLE_NAMES.filter(
	(table) => !specOf(table).partOf,
);

export const BACKED_UP_TABLES = TABLE_NAMES.filter(
	(table) => !specOf(table).staysOnPhone,
);

export const DEVICE_OWNED_TABLES = TABLE_NAMES.filter(
	(table) => specOf(table).goesWithDevice,
);

export const isInFormat = (table: Table, format: number) =>
	(specOf(table).addedIn ?? 1) <= format;

export function perTable<Value>(
	valueFor: (table: Table) => Value,
): Record<Table, Value> {
	return Object.fromEntries(
		TABLE_NAMES.map((table) => [table, valueFor(table)]),
	) as Record<Table, Value>;
}

export function emptyTables(firstSettings: Settings): Tables {
	return { ...perTable<never[]>(() => []), settings: [firstSettings] };
}

export function idOf(row: Row): string {
	return "id" in row ? row.id : row.deviceId;
}

/** The device that a row of another table is about, if any. */
export function deviceIdIn(row: Row): string | null {
	if ("changes" in row) return deviceIdOfEntry(row);
	const about = "row" in row ? row.row : row;
	return "deviceId" in about ? about.deviceId : null;
}

/** The name under which a row is stored: its table's, or `table/name` where that is split. */
export function partOf(table: Table, id: string): string {
	const name = specOf(table).partOf?.(id);
	return name === undefined ? table : `${table}/${name}`;
}

export const byPart = (table: Table, rows: readonly Row[]) =>
	Object.entries(groupBy(rows, (row) => partOf(table, idOf(row))));

export const tableOfPart = (part: string) => part.split("/")[0] as Table;
