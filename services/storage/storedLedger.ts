import attempt from "lodash/attempt";
import type { Device } from "@/domain/device/device";
import type { Settings } from "@/domain/settings";
import {
	type PartTexts,
	textOfPart,
	textsOfTables,
} from "@/services/storage/compaction";
import { packChanges } from "@/services/storage/format";
import { type Instance, partKey } from "@/services/storage/instance";
import { createKeySpace } from "@/services/storage/keySpace";
import { type Loaded, loadNewest } from "@/services/storage/load";
import {
	createStore,
	type Entry,
	type RowMaps,
	rowMapOf,
	rowMapsOf,
} from "@/services/storage/memoryStore";
import {
	createPartedRows,
	type PartedRows,
} from "@/services/storage/partedRows";
import { createPartReader } from "@/services/storage/partReader";
import { highestCounterIn, rawDataOf } from "@/services/storage/rawData";
import { createSealer } from "@/services/storage/seal";
import { createSizeGuard } from "@/services/storage/sizeLimit";
import { createStaging } from "@/services/storage/staging";
import type { LedgerStore, Staging } from "@/services/storage/store";
import {
	emptyTables,
	idOf,
	partOf,
	perTable,
	specOf,
	type Tables,
	tableOfPart,
	WHOLE_TABLES,
} from "@/services/storage/tables";
import { derivedTables } from "@/services/storage/upgrades";
import { createUpkeep } from "@/services/storage/upkeep";
import { describeFailure, Refusal, StorageFull } from "@/utils/failure";

export type Storage = {
	instances: readonly [Instance, ...Instance[]];
	/** Remembers that a ledger was created, so that losing it is never mistaken for a first launch. */
	marker: Instance;
};

type StoredLedger = {
	store: LedgerStore;
	/** Why the stored data cannot be read. Until it is replaced, the store is then empty and takes no write. */
	problem(): string | undefined;
	/** Begins an empty ledger, and keeps the data that cannot be read until the next `replaceAll`. */
	startAfresh(): void;
	hasDataSetAside(): boolean;
	/** The highest QR counter that can be made out in data that cannot be read. */
	salvagedCounter(): number;
	/** Every key and value as it is stored, for rescue by hand. */
	rawData(): Iterable<string>;
	/**
	 * Mends each value's damaged copy, wipes what a replaced ledger left in the files, and trims those that are far
	 * larger than their content. `pause` is awaited after each value.
	 */
	tend(pause?: () => unknown): Promise<void>;
	journalIsLong(): boolean;
	/** Rewrites the parts that the journal touched, and drops the journal. */
	compact(): void;
};

/** Turning rows into text takes several times their size for a moment. */
const WRITES_PER_RUN = 20;
const MARKER_KEY = "created";
// The journal may grow in step with the tables, which keeps a compaction's cost per write the same at any size.
const JOURNAL_SHARE = 1 / 8;
const SHORT_JOURNAL_CHARACTERS = 30_000;

export function openStoredLedger(
	{ instances, marker }: Storage,
	firstSettings: Settings,
): StoredLedger {
	const reader = createPartReader(
		() => keys,
		() => derivedTables(store),
	);
	const { sourceOf } = reader;

	// Empty tables with no head are what a first launch leaves if it is cut short.
	const isFirstLaunch =
		marker.getString(MARKER_KEY) === undefined &&
		instances
			.flatMap((instance) => instance.getAllKeys())
			.every((key) => WHOLE_TABLES.some((table) => key === partKey(table, 1)));
	let loaded: Loaded | undefined;
	let problem: string | undefined;
	try {
		if (!isFirstLaunch) loaded = loadNewest(instances, sourceOf);
	} catch (error) {
		problem = describeFailure(error);
	}

	const keys = createKeySpace(instances, loaded, isFirstLaunch);
	const upkeep = createUpkeep(instances, marker, keys);
	let maps = loaded?.maps ?? rowMapsOf(emptyTables(firstSettings));
	let tableCharacters = loaded?.tableCharacters ?? 0;
	let hasOlderTables = loaded?.hasOlderTables ?? false;
	let isSettingAside = false;

	function switchWhole(tables: Tables): void {
		const texts = textsOfTables(tables);
		if (!isFirstLaunch || keys.keysInUse().length > 0) upkeep.askForWipe();
		try {
			keys.switchTo(texts, { keeps: [], setsAside: isSettingAside });
		} catch (error) {
			// Deleting everything must work when there is no room even for the settings.
			if (!(error instanceof StorageFull) || problem || texts.size > 1)
				throw error;
			keys.switchTo(new Map(), { keeps: ["settings"] });
			keys.journal().touchedParts.add("settings");
			attempt(() => keys.switchTo(texts, { keeps: [] }));
		}
		tableCharacters = texts.get("devices")?.length ?? 0;
	}

	/** Call it once the head names `tables`. Of those in parts, it needs no rows. */
	function runOn(tables: Tables): RowMaps {
		problem = undefined;
		reader.damaged.clear();
		hasOlderTables = false;
		maps = perTable((table) =>
			specOf(table).partOf
				? createPartedRows(table, sourceOf(table))
				: rowMapOf(tables[table]),
		);
		return maps;
	}

	function stage(): Staging<RowMaps> {
		const staging = createStaging(keys.stage());
		return {
			...staging,
			commit() {
				upkeep.askForWipe();
				const { tables, characters } = staging.commit();
				tableCharacters = characters;
				return runOn(tables);
			},
		};
	}

	function begin(): Entry {
		const sealer = createSealer();
		const guard = createSizeGuard(
			() => maps.devices.values() as Iterable<Device>,
		);
		const touched = new Set<string>();
		return {
			add(changes) {
				if (problem) throw new Refusal(problem);
				const writes = packChanges(changes);
				for (let at = 0; at < writes.length; at += WRITES_PER_RUN)
					sealer.add(writes.slice(at, at + WRITES_PER_RUN));
				guard(
					changes,
					tableCharacters + keys.journal().characters + sealer.characters(),
				);
				for (const { table, id } of changes) touched.add(partOf(table, id));
			},
			commit() {
				keys.append(sealer.finish() as string);
				for (const part of touched) keys.journal().touchedParts.add(part);
			},
		};
	}

	const store: LedgerStore = createStore(maps, {
		stage,
		replaceAll(tables) {
			switchWhole(tables);
			return runOn(tables);
		},
		begin,
		refuseIfStale: keys.refuseIfWrittenElsewhere,
	});

	function textsOf(parts: Iterable<string>): PartTexts {
		return new Map(
			Array.from(parts, (part) => [
				part,
				textOfPart(part, maps, () => reader.textOf(part)),
			]),
		);
	}

	function markStored(texts: PartTexts): void {
		for (const part of texts.keys()) {
			const table = tableOfPart(part);
			if (part !== table) (maps[table] as PartedRows).markStored(part);
			keys.journal().touchedParts.delete(part);
		}
	}

	function compact(): void {
		const parts = new Set(keys.journal().touchedParts);
		if (problem || parts.size === 0) return;
		const texts = textsOf(parts);
		const damaged = [...reader.damaged].filter((part) => parts.has(part));
		keys.switchTo(texts, { damaged });
		for (const part of damaged) reader.damaged.delete(part);
		markStored(texts);
		tableCharacters = texts.get("devices")?.length ?? tableCharacters;
		hasOlderTables = false;
	}

	/**
	 * Older rows are upgraded as they are read, so a compaction finishes the job. Without room for it, the ledger
	 * runs as it is, and the next launch tries again.
	 */
	function upgrade(): void {
		const derived = derivedTables(store);
		for (const table of Object.keys(derived) as (keyof typeof derived)[]) {
			for (const row of derived[table]) {
				maps[table].set(idOf(row), row);
				keys.journal().touchedParts.add(partOf(table, idOf(row)));
			}
		}
		// An earlier release left replaced ledgers in the files.
		upkeep.askForWipe();
		keys.markAsCurrent();
		compact();
	}

	try {
		if (isFirstLaunch) store.replaceAll(emptyTables(firstSettings));
	} catch (error) {
		problem = describeFailure(error);
	}
	if (hasOlderTables) attempt(upgrade);
	if (!problem && marker.getString(MARKER_KEY) === undefined)
		attempt(() => marker.set(MARKER_KEY, "yes"));

	return {
		store,
		problem: () => problem,
		startAfresh() {
			// Printed labels outlive the ledger, so the numbering goes on from whatever can still be read.
			const lastQrSeq = highestCounterIn(instances);
			isSettingAside = true;
			try {
				store.replaceAll(emptyTables({ ...firstSettings, lastQrSeq }));
			} finally {
				isSettingAside = false;
			}
		},
		salvagedCounter: () => highestCounterIn(instances),
		hasDataSetAside: keys.hasDataSetAside,
		rawData: () => rawDataOf(instances),
		journalIsLong: () =>
			hasOlderTables ||
			keys.journal().characters >
				Math.max(SHORT_JOURNAL_CHARACTERS, tableCharacters * JOURNAL_SHARE),
		tend: upkeep.tend,
		compact,
	};
}
