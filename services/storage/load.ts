import sortBy from "lodash/sortBy";
import { SETTINGS_ID } from "@/domain/settings";
import { decodeJournalEntry, decodeRows } from "@/services/storage/format";
import {
	type Head,
	type Instance,
	inspectInstance,
	journalKeysOf,
	NewerFormat,
	readKey,
} from "@/services/storage/instance";
import {
	type RowMap,
	type RowMaps,
	rowMapOf,
} from "@/services/storage/memoryStore";
import type { Rows, Table } from "@/services/storage/store";
import { Refusal } from "@/utils/failure";

/** Tables that are stored whole, under one key each. */
export const WHOLE_TABLES = [
	"settings",
	"devices",
	"photos",
	"rounds",
	"checks",
	"roundNotes",
] as const;

const RESULTS = "roundResults/";

/** A finished round's results are a part of their own, so that starting the app never reads them. */
export const partOf = (table: Table, id: string): string =>
	table === "roundResults" ? RESULTS + id : table;

/** What the journal holds since the last compact. */
export type Journal = {
	sequence: number;
	characters: number;
	touchedParts: Set<string>;
};

export type Loaded = {
	instance: Instance;
	head: Head;
	journal: Journal;
	maps: RowMaps;
	tableCharacters: number;
	/** Devices that the journal wrote, whose place in the stored order is not known. */
	unplaced: Set<string>;
};

function resultsOnDemand(
	head: Head,
	readPart: (part: string) => string,
): RowMap {
	const rows = new Map<string, Rows[Table] | undefined>();
	for (const part of Object.keys(head.parts)) {
		if (part.startsWith(RESULTS))
			rows.set(part.slice(RESULTS.length), undefined);
	}
	function get(id: string) {
		if (rows.has(id) && !rows.get(id))
			rows.set(id, decodeRows("roundResults", readPart(RESULTS + id))[0]);
		return rows.get(id);
	}
	return {
		get,
		set: (id, row) => rows.set(id, row),
		delete: (id) => rows.delete(id),
		values: () => Array.from(rows.keys()).flatMap((id) => get(id) ?? []),
		get size() {
			return rows.size;
		},
	};
}

function load(
	instance: Instance,
	head: Head,
	sequence: number,
	readPart: (part: string) => string,
): Loaded {
	const maps = { roundResults: resultsOnDemand(head, readPart) } as RowMaps;
	let tableCharacters = 0;
	for (const table of WHOLE_TABLES) {
		const text = readKey(instance, String(head.parts[table]));
		tableCharacters += text.length;
		maps[table] = rowMapOf(decodeRows(table, text));
	}

	const journal: Journal = { sequence, characters: 0, touchedParts: new Set() };
	const unplaced = new Set<string>();
	for (const key of journalKeysOf(head, sequence)) {
		const text = readKey(instance, key);
		journal.characters += text.length;
		for (const { table, id, row } of decodeJournalEntry(text)) {
			if (row) maps[table].set(id, row);
			else maps[table].delete(id);
			journal.touchedParts.add(partOf(table, id));
			if (table === "devices") unplaced.add(id);
		}
	}
	if (!maps.settings.get(SETTINGS_ID))
		throw new Error("The settings are missing.");
	return { instance, head, journal, maps, tableCharacters, unplaced };
}

/** Loads the newest instance that is whole. `readPart` fetches a round's results later on. */
export function loadNewest(
	instances: readonly Instance[],
	readPart: (part: string) => string,
): Loaded {
	const inspected = instances.flatMap((instance) => {
		try {
			return [{ instance, ...inspectInstance(instance) }];
		} catch (error) {
			if (error instanceof NewerFormat) throw error;
			return [];
		}
	});
	for (const { instance, head, sequence } of sortBy(
		inspected,
		({ sequence }) => -sequence,
	)) {
		try {
			return load(instance, head, sequence, readPart);
		} catch {
			// Damaged: the other instance holds the same ledger.
		}
	}
	throw new Refusal("The data stored on this device is damaged or missing.");
}
