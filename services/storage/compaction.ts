import { encodeRows, packRows } from "@/services/storage/format";
import type { RowMaps } from "@/services/storage/memoryStore";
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

/** A part as it now stands in `maps`. `stored` gives it as it was last written. */
export function textOfPart(
	part: string,
	maps: RowMaps,
	stored: () => string | undefined,
): string | undefined {
	const table = tableOfPart(part);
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
