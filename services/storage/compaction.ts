import type { Device } from "@/domain/device/device";
import type { SortKey } from "@/domain/list/sort";
import { encodeRows, packRows } from "@/services/storage/format";
import type { RowMap, RowMaps } from "@/services/storage/memoryStore";
import type { PartedRows } from "@/services/storage/partedRows";
import { extend } from "@/services/storage/seal";
import {
	byPart,
	type Row,
	specOf,
	TABLE_NAMES,
	type Tables,
	tableOfPart,
} from "@/services/storage/tables";

/** Devices are stored in the list's order, so that the next start need not sort them. */
export type DeviceOrder = { sortKey: SortKey; devices: readonly Device[] };

/** The text of each part to store. Undefined is a part with no rows, which takes no key. */
export type PartTexts = Map<string, string | undefined>;

const textOf = (part: string, rows: readonly Row[]) =>
	rows.length > 0 ? encodeRows(tableOfPart(part), rows) : undefined;

export function textsOfTables(tables: Tables): PartTexts {
	const texts: PartTexts = new Map();
	for (const table of TABLE_NAMES) {
		for (const [part, rows] of byPart(table, tables[table]))
			texts.set(part, textOf(part, rows));
	}
	return texts;
}

/** The store's own rows, each once. The order is a hint: one that it lacks or repeats is no loss. */
function inOrder(rows: RowMap, hint: readonly Device[]): Row[] {
	const ordered = new Set<Row>();
	for (const { id } of hint) {
		const row = rows.get(id);
		if (row) ordered.add(row);
	}
	if (ordered.size < rows.size) {
		for (const row of rows.values()) ordered.add(row);
	}
	return Array.from(ordered);
}

/** A part as it now stands in `maps`. `stored` gives it as it was last written. */
export function textOfPart(
	part: string,
	maps: RowMaps,
	stored: () => string | undefined,
	deviceHint: readonly Device[] = [],
): string | undefined {
	const table = tableOfPart(part);
	if (table === "devices")
		return textOf(part, inOrder(maps.devices, deviceHint));
	if (part === table) return textOf(part, Array.from(maps[table].values()));

	const rows = maps[table] as PartedRows;
	const added = rows.unstoredIn(part);
	const before =
		specOf(table).isAppendOnly &&
		added.length > 0 &&
		added.every(Boolean) &&
		stored();
	return (
		(before && extend(before, packRows(table, added as Row[]))) ||
		textOf(part, rows.rowsIn(part))
	);
}
