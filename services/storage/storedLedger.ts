import type { Device } from "@/domain/device";
import type { Settings } from "@/domain/settings";
import type { SortKey } from "@/domain/sort";
import {
	encodeJournalEntry,
	encodeRows,
	FORMAT_VERSION,
} from "@/services/storage/format";
import {
	HEAD_KEY,
	type Head,
	type Instance,
	journalKey,
	keysOf,
	partKey,
	readKey,
	removeAllBut,
	sequenceIn,
} from "@/services/storage/instance";
import {
	type Journal,
	type Loaded,
	loadNewest,
	partOf,
	WHOLE_TABLES,
} from "@/services/storage/load";
import { createStore, rowMapsOf } from "@/services/storage/memoryStore";
import { createMirror } from "@/services/storage/mirror";
import {
	emptyTables,
	type LedgerStore,
	type Tables,
} from "@/services/storage/store";
import { describeFailure, Refusal } from "@/utils/failure";

export type Storage = {
	instances: readonly [Instance, ...Instance[]];
	/** Remembers that a ledger was created, so that losing it is never mistaken for a first launch. */
	marker: Instance;
};

/** Devices are stored in the list's order, so that the next start need not sort them. */
export type DeviceOrder = { sortKey: SortKey; devices: readonly Device[] };

export type StoredOrder = DeviceOrder & { unplaced: ReadonlySet<string> };

type StoredLedger = {
	store: LedgerStore;
	storedOrder: StoredOrder | undefined;
	/** Why the stored data cannot be read. Until `replaceAll`, the store is then empty and takes no write. */
	problem(): string | undefined;
	/** Every key and value as it is stored, for rescue by hand. */
	rawData(): string;
	/** Compares the two instances and mends a stale one. The first write would otherwise have to. */
	repair(): void;
	journalIsLong(): boolean;
	/** Rewrites the tables that the journal touched, and drops the journal. */
	compact(order: () => DeviceOrder): void;
};

const MARKER_KEY = "created";
// The journal may grow in step with the tables, which keeps a compact's cost per write the same at any size.
const JOURNAL_SHARE = 1 / 8;
const SHORT_JOURNAL_CHARACTERS = 30_000;

export function openStoredLedger(
	{ instances, marker }: Storage,
	firstSettings: Settings,
): StoredLedger {
	let loaded: Loaded | undefined;
	let problem: string | undefined;
	const readPart = (part: string) =>
		readKey(mirror.good(), String(head?.parts[part]));
	const allKeys = instances.flatMap((instance) => instance.getAllKeys());
	// Empty tables with no head are what a first launch leaves if it is cut short.
	const isFirstLaunch =
		marker.getString(MARKER_KEY) === undefined &&
		allKeys.every((key) =>
			WHOLE_TABLES.some((table) => key === partKey(table, 1)),
		);
	try {
		if (!isFirstLaunch) loaded = loadNewest(instances, readPart);
	} catch (error) {
		problem = describeFailure(error);
	}

	const emptyJournal = (sequence: number): Journal => ({
		sequence,
		characters: 0,
		touchedParts: new Set(),
	});
	const highestSequence = () =>
		allKeys.reduce((highest, key) => Math.max(highest, sequenceIn(key)), 0);
	let head = loaded?.head;
	let headText = loaded?.instance.getString(HEAD_KEY);
	let journal =
		loaded?.journal ?? emptyJournal(isFirstLaunch ? 0 : highestSequence());
	let tableCharacters = loaded?.tableCharacters ?? 0;
	const mirror = createMirror(
		instances,
		loaded?.instance ?? instances[0],
		() => head && keysOf(head, journal.sequence),
	);

	function refuseIfWrittenElsewhere(): void {
		const instance = mirror.good();
		if (
			instance.getString(HEAD_KEY) !== headText ||
			instance.getString(journalKey(journal.sequence + 1))
		) {
			throw new Refusal(
				"The ledger was changed in another window. Reload this one, then try again.",
			);
		}
	}

	/** Stages `texts` under new keys, then switches to them by writing the head. */
	function switchTo(
		texts: Map<string, string>,
		keptParts: Head["parts"],
		sortKey: SortKey | null,
	): void {
		if (head) refuseIfWrittenElsewhere();
		const sequence = journal.sequence + 1;
		const next: Head = {
			format: FORMAT_VERSION,
			sequence,
			parts: { ...keptParts },
			sortKey,
		};
		for (const part of texts.keys()) next.parts[part] = partKey(part, sequence);
		const nextText = JSON.stringify(next);
		try {
			mirror.write((instance) => {
				for (const [part, text] of texts)
					instance.set(partKey(part, sequence), text);
				instance.set(HEAD_KEY, nextText);
			});
			[head, headText, journal] = [next, nextText, emptyJournal(sequence)];
			tableCharacters = texts.get("devices")?.length ?? tableCharacters;
		} finally {
			// Frees the old keys or, after a failure, the staged ones.
			if (head)
				mirror.tidy((instance) =>
					removeAllBut(instance, keysOf(head as Head, journal.sequence)),
				);
		}
	}

	function replaceAll(tables: Tables) {
		const texts = new Map<string, string>(
			WHOLE_TABLES.map((table) => [table, encodeRows(table, tables[table])]),
		);
		for (const result of tables.roundResults) {
			texts.set(
				partOf("roundResults", result.id),
				encodeRows("roundResults", [result]),
			);
		}
		switchTo(texts, {}, null);
		problem = undefined;
		return rowMapsOf(tables);
	}

	const store = createStore(
		loaded?.maps ?? rowMapsOf(emptyTables(firstSettings)),
		{
			replaceAll,
			commit(changes) {
				if (!head) throw new Refusal(problem);
				refuseIfWrittenElsewhere();
				const text = encodeJournalEntry(changes);
				mirror.write((instance) =>
					instance.set(journalKey(journal.sequence + 1), text),
				);
				journal.sequence++;
				journal.characters += text.length;
				for (const { table, id } of changes)
					journal.touchedParts.add(partOf(table, id));
			},
		},
	);

	function compact(order: () => DeviceOrder): void {
		if (!head || journal.characters === 0) return;
		const { sortKey, devices } = order();
		if (sortKey !== head.sortKey) journal.touchedParts.add("devices");
		const texts = new Map<string, string>();
		for (const table of WHOLE_TABLES.filter((name) =>
			journal.touchedParts.has(name),
		)) {
			texts.set(
				table,
				encodeRows(table, table === "devices" ? devices : store.list(table)),
			);
		}
		for (const { id } of store.list("rounds")) {
			const part = partOf("roundResults", id);
			const result =
				journal.touchedParts.has(part) && store.get("roundResults", id);
			if (result) texts.set(part, encodeRows("roundResults", [result]));
		}
		const untouched = Object.entries(head.parts).filter(
			([part]) => !journal.touchedParts.has(part),
		);
		switchTo(texts, Object.fromEntries(untouched), sortKey);
	}

	try {
		if (isFirstLaunch) store.replaceAll(emptyTables(firstSettings));
		if (head && marker.getString(MARKER_KEY) === undefined)
			marker.set(MARKER_KEY, "yes");
	} catch (error) {
		if (!head) problem = describeFailure(error);
	}

	return {
		store,
		storedOrder: loaded?.head.sortKey
			? {
					sortKey: loaded.head.sortKey,
					devices: store.list("devices"),
					unplaced: loaded.unplaced,
				}
			: undefined,
		problem: () => problem,
		rawData: () =>
			JSON.stringify(
				instances.map((instance) =>
					Object.fromEntries(
						instance.getAllKeys().map((key) => [key, instance.getString(key)]),
					),
				),
			),
		journalIsLong: () =>
			journal.characters >
			Math.max(SHORT_JOURNAL_CHARACTERS, tableCharacters * JOURNAL_SHARE),
		repair: mirror.repairSuspects,
		compact,
	};
}
