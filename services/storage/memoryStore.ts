import noop from "lodash/noop";
import sumBy from "lodash/sumBy";
import {
	createPartedRows,
	type PartedRows,
	type PartSource,
} from "@/services/storage/partedRows";
import type {
	Change,
	LedgerStore,
	Listener,
	LongTransaction,
	Staging,
	Watcher,
} from "@/services/storage/store";
import {
	idOf,
	perTable,
	type Row,
	type Rows,
	specOf,
	TABLE_NAMES,
	type Table,
	type Tables,
} from "@/services/storage/tables";
import { Refusal } from "@/utils/failure";

/** What the store needs of a table. A `Map` is one. */
export type RowMap = Pick<Map<string, Row>, "get" | "size"> & {
	set(id: string, row: Row): unknown;
	delete(id: string): unknown;
	values(): Iterable<Row>;
};

export type RowMaps = Record<Table, RowMap>;

export function rowMapOf(rows: readonly Row[]): Map<string, Row> {
	const map = new Map<string, Row>();
	rows.forEach((row) => {
		map.set(idOf(row), row);
	});
	return map;
}

const NOTHING_STORED: PartSource = {
	names: () => [],
	read: () => ({ rows: [], characters: 0 }),
	hasLostRows: () => false,
};

/** Every row in memory. */
export function rowMapsOf(tables: Tables): RowMaps {
	return perTable((table) => {
		if (!specOf(table).partOf) return rowMapOf(tables[table]);
		const rows = createPartedRows(table, NOTHING_STORED);
		for (const row of tables[table]) rows.set(idOf(row), row);
		return rows;
	});
}

/** One transaction on its way to storage. `add` does the slow part, and is called while the store shows those changes. */
export type Entry = { add(changes: readonly Change[]): void; commit(): void };

/** Where the rows are kept between launches. If any call throws, memory stays as it was. */
type Keeper = {
	begin(): Entry;
	refuseIfStale(): void;
	replaceAll(tables: Tables): RowMaps;
	stage(): Staging<RowMaps>;
};

/** A store that keeps nothing: the stand-in for tests and tools. */
export function createMemoryStore(tables: Tables): LedgerStore {
	return createStore(rowMapsOf(tables), {
		begin: () => ({ add: noop, commit: noop }),
		refuseIfStale: noop,
		replaceAll: rowMapsOf,
		stage() {
			const added = perTable<(readonly Row[])[]>(() => []);
			return {
				add: (table, rows) => added[table].push(rows),
				complete: () => {},
				commit: () =>
					rowMapsOf(perTable((table) => added[table].flat()) as Tables),
				discard: () => {},
			};
		},
	});
}

export function createStore(initial: RowMaps, keeper: Keeper): LedgerStore {
	let maps = initial;
	let lists: Partial<Record<Table, readonly Row[]>> = {};
	let pending: Change[] | undefined;
	const effects: (() => void)[] = [];
	let commits = 0;
	const versions = perTable(() => 0);
	const subscribers = new Set<Listener>();
	const watchers = perTable<Watcher<Table>[]>(() => []);

	function apply(
		table: Table,
		id: string,
		before: Row | undefined,
		after: Row | undefined,
	): Change {
		const change = { table, id, before, after } as Change;
		if (after) maps[table].set(id, after);
		else maps[table].delete(id);
		lists[table] = undefined;
		versions[table]++;
		for (const watcher of watchers[table]) watcher(change);
		return change;
	}

	function takeBack(changes: Change[]): void {
		for (const { table, id, before, after } of [...changes].reverse())
			apply(table, id, after, before);
	}

	function tell(changes: readonly Change[]): void {
		for (const subscriber of subscribers) subscriber(changes);
	}

	function transaction<Result>(
		work: () => Result,
		prepared?: Entry,
		onStored = tell,
	): Result {
		const outer = pending;
		const changes = outer ?? [];
		const start = changes.length;
		const effectsBefore = effects.length;
		let result: Result;
		pending = changes;
		try {
			result = work();
			if (!outer && changes.length > 0) {
				const entry = prepared ?? keeper.begin();
				if (!prepared) entry.add(changes);
				entry.commit();
			}
		} catch (error) {
			takeBack(changes.splice(start));
			effects.splice(effectsBefore);
			throw error;
		} finally {
			pending = outer;
		}
		if (!outer) for (const effect of effects.splice(0)) effect();
		if (!outer && changes.length > 0) {
			commits++;
			onStored(changes);
		}
		return result;
	}

	function write(
		table: Table,
		id: string,
		before: Row | undefined,
		after: Row | undefined,
	): void {
		if (!pending) transaction(() => write(table, id, before, after));
		else if (before !== after) pending.push(apply(table, id, before, after));
	}

	const replace = (table: Table, id: string, after: Row | undefined) =>
		write(table, id, maps[table].get(id), after);

	function beginLong(): LongTransaction {
		const commitsBefore = commits;
		const planned: Change[] = [];
		const plannedEffects: typeof effects = [];
		const entry = keeper.begin();
		return {
			add(work) {
				const changes: Change[] = [];
				pending = changes;
				try {
					const result = work();
					if (changes.length > 0) entry.add(changes);
					for (const change of changes) planned.push(change);
					plannedEffects.push(...effects);
					return result;
				} finally {
					pending = undefined;
					effects.length = 0;
					takeBack(changes);
				}
			},
			async commit(pause) {
				if (commits !== commitsBefore)
					throw new Refusal(
						"The ledger changed meanwhile, so nothing was saved. Try again.",
					);
				transaction(
					() => {
						for (const { table, id, before, after } of planned)
							write(table, id, before, after);
						effects.push(...plannedEffects);
					},
					entry,
					noop,
				);
				await pause();
				if (planned.length > 0) tell(planned);
			},
		};
	}

	function switchTo(next: RowMaps): void {
		commits++;
		maps = next;
		lists = {};
		for (const table of TABLE_NAMES) versions[table]++;
		for (const listener of [...Object.values(watchers).flat(), ...subscribers])
			listener("replaced");
	}

	return {
		list<Name extends Table>(table: Name) {
			lists[table] ??= Array.from(maps[table].values());
			return lists[table] as readonly Rows[Name][];
		},
		get: <Name extends Table>(table: Name, id: string) =>
			maps[table].get(id) as Rows[Name] | undefined,
		count: (table) => maps[table].size,
		versionOf: (tables) => sumBy(tables, (table) => versions[table]),
		refuseIfStale: keeper.refuseIfStale,
		partsOf: (table) => (maps[table] as PartedRows).parts(),
		listPart: <Name extends Table>(table: Name, part: string) =>
			(maps[table] as PartedRows).rowsIn(part) as readonly Rows[Name][],
		hasLostRows: (table, part) => (maps[table] as PartedRows).hasLostRows(part),
		passOverPart<Name extends Table>(table: Name, part: string) {
			const { rows, hasLostRows } = (maps[table] as PartedRows).passOver(part);
			return { rows: rows as Rows[Name][], hasLostRows };
		},
		put: (table, row) => replace(table, idOf(row), row),
		add: (table, row) => write(table, idOf(row), undefined, row),
		delete: (table, id) => replace(table, id, undefined),
		transaction,
		whenStored: (effect) => void transaction(() => effects.push(effect)),
		beginLong,
		record: (work) =>
			transaction(() => {
				const changes = pending as Change[];
				const start = changes.length;
				return { result: work(), changes: changes.slice(start) };
			}),
		replaceAll: (tables) => switchTo(keeper.replaceAll(tables)),
		stage() {
			const staging = keeper.stage();
			return { ...staging, commit: () => switchTo(staging.commit()) };
		},
		subscribe(listener) {
			subscribers.add(listener);
			return () => subscribers.delete(listener);
		},
		watch(table, watcher) {
			watchers[table].push(watcher as Watcher<Table>);
		},
	};
}
