import sortBy from "lodash/sortBy";
import { SETTINGS_ID } from "@/domain/settings";
import { DamagedData, wholeCopy } from "@/services/storage/copies";
import { decodeJournalEntry, decodeRows } from "@/services/storage/format";
import {
	type Instance,
	inspectInstance,
	journalKeysOf,
	NewerFormat,
} from "@/services/storage/instance";
import { type RowMaps, rowMapOf } from "@/services/storage/memoryStore";
import {
	createPartedRows,
	type PartSource,
} from "@/services/storage/partedRows";
import {
	partOf,
	perTable,
	specOf,
	type Table,
} from "@/services/storage/tables";
import { FORMAT_VERSION } from "@/services/storage/upgrades";

/** What has been written since the last compaction. */
export type Journal = {
	sequence: number;
	characters: number;
	touchedParts: Set<string>;
};

type Inspected = ReturnType<typeof inspectInstance>;

function load(
	inspected: Inspected,
	instances: readonly Instance[],
	sourceOf: (table: Table) => PartSource,
) {
	const { instance, head, sequence } = inspected;
	const ownFirst = sortBy(instances, (each) => each !== instance);
	let copiesAgree = true;
	function read(key: string): string {
		const { value, agree } = wholeCopy(ownFirst, key);
		copiesAgree &&= agree;
		if (value === undefined) throw new DamagedData();
		return value;
	}

	const journal: Journal = { sequence, characters: 0, touchedParts: new Set() };
	let tableCharacters = 0;
	const maps: RowMaps = perTable((table) => {
		if (specOf(table).partOf) return createPartedRows(table, sourceOf(table));
		const key = head.parts[table];
		if (key === undefined) return rowMapOf([]);
		const { rows, format, characters } = decodeRows(table, read(key));
		tableCharacters += characters;
		if (format < FORMAT_VERSION) journal.touchedParts.add(table);
		return rowMapOf(rows);
	});
	const hasOlderTables = journal.touchedParts.size > 0;

	for (const key of journalKeysOf(head, sequence)) {
		const { writes, characters } = decodeJournalEntry(read(key));
		journal.characters += characters;
		for (const { table, id, row } of writes) {
			if (row) maps[table].set(id, row);
			else maps[table].delete(id);
			journal.touchedParts.add(partOf(table, id));
		}
	}
	specOf("settings").schema.parse(maps.settings.get(SETTINGS_ID));
	return {
		...inspected,
		journal,
		maps,
		tableCharacters,
		hasOlderTables,
		copiesAgree,
	};
}

export type Loaded = ReturnType<typeof loadNewest>;

/** Loads the newest ledger that is whole, each value from whichever instance has it undamaged. */
export function loadNewest(
	instances: readonly Instance[],
	sourceOf: (table: Table) => PartSource,
) {
	const inspected = instances.flatMap((instance) => {
		try {
			return [inspectInstance(instance)];
		} catch (error) {
			if (error instanceof NewerFormat) throw error;
			return [];
		}
	});
	for (const newest of sortBy(
		inspected,
		({ sequence }) => -sequence,
		({ format }) => -format,
	)) {
		try {
			const loaded = load(newest, instances, sourceOf);
			const twins = inspected.filter(
				({ headText, sequence }) =>
					headText === newest.headText && sequence === newest.sequence,
			);
			return {
				...loaded,
				isSameEverywhere:
					loaded.copiesAgree && twins.length === instances.length,
			};
		} catch {
			// Its last writes are damaged, and the other instance may be whole without them.
		}
	}
	throw new DamagedData();
}
