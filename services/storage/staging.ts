import { decodeRows, encodeRows, packRows } from "@/services/storage/format";
import type { createKeySpace } from "@/services/storage/keySpace";
import { createSealer } from "@/services/storage/seal";
import type { Staging } from "@/services/storage/store";
import {
	byPart,
	perTable,
	type Row,
	specOf,
	type Table,
	type Tables,
	WHOLE_TABLES,
} from "@/services/storage/tables";

type StagedKeys = ReturnType<ReturnType<typeof createKeySpace>["stage"]>;

/** Turns rows into stored values as they come. `commit` gives the tables that a launch would read, and their size. */
export function createStaging(
	keys: StagedKeys,
): Staging<{ tables: Tables; characters: number }> {
	const sealers = perTable(createSealer);
	const tables = perTable<Row[]>(() => []);
	let characters = 0;

	/** Its rows come from its text, as at a launch, so that a long table is never in memory three times. */
	function complete(table: Table): void {
		const text = sealers[table].finish();
		if (text === undefined) return;
		keys.write(table, text);
		tables[table] = decodeRows(table, text).rows;
		characters += text.length;
	}

	return {
		add(table, rows) {
			if (!specOf(table).partOf) sealers[table].add(packRows(table, rows));
			else {
				for (const [part, some] of byPart(table, rows))
					keys.write(part, encodeRows(table, some));
			}
		},
		complete,
		commit() {
			WHOLE_TABLES.forEach(complete);
			keys.adopt();
			return { tables: tables as Tables, characters };
		},
		discard: keys.discard,
	};
}
