import {
	type Change,
	idOf,
	type LedgerStore,
	type Listener,
	type Rows,
	type Table,
	type Tables,
} from "@/services/storage/store";

type Row = Rows[Table];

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

export function rowMapsOf(tables: Tables): RowMaps {
	const maps = Object.entries(tables).map(([table, rows]) => [
		table,
		rowMapOf(rows),
	]);
	return Object.fromEntries(maps);
}

/** Where the rows are kept between launches. If either call throws, memory stays as it was. */
type Keeper = {
	commit(changes: readonly Change[]): void;
	replaceAll(tables: Tables): RowMaps;
};

/** A store that keeps nothing: the stand-in for tests and tools. */
export function createMemoryStore(tables: Tables): LedgerStore {
	return createStore(rowMapsOf(tables), {
		commit: () => {},
		replaceAll: rowMapsOf,
	});
}

export function createStore(initial: RowMaps, keeper: Keeper): LedgerStore {
	let maps = initial;
	let lists: Partial<Record<Table, readonly Row[]>> = {};
	let pending: Change[] | undefined;
	const subscribers = new Set<Listener>();
	const watchers: Listener[] = [];

	function apply(table: Table, id: string, after: Row | undefined): Change {
		const change = { table, id, before: maps[table].get(id), after } as Change;
		if (after) maps[table].set(id, after);
		else maps[table].delete(id);
		lists[table] = undefined;
		for (const watcher of watchers) watcher([change]);
		return change;
	}

	function transaction<Result>(work: () => Result): Result {
		const outer = pending;
		const changes = outer ?? [];
		const start = changes.length;
		let result: Result;
		pending = changes;
		try {
			result = work();
			if (!outer && changes.length > 0) keeper.commit(changes);
		} catch (error) {
			for (const { table, id, before } of changes.splice(start).reverse())
				apply(table, id, before);
			throw error;
		} finally {
			pending = outer;
		}
		if (!outer && changes.length > 0) {
			for (const subscriber of subscribers) subscriber(changes);
		}
		return result;
	}

	function write(table: Table, id: string, after: Row | undefined): void {
		if (!pending) transaction(() => write(table, id, after));
		else if (maps[table].get(id) !== after)
			pending.push(apply(table, id, after));
	}

	return {
		list<Name extends Table>(table: Name) {
			lists[table] ??= Array.from(maps[table].values());
			return lists[table] as readonly Rows[Name][];
		},
		get: <Name extends Table>(table: Name, id: string) =>
			maps[table].get(id) as Rows[Name] | undefined,
		count: (table) => maps[table].size,
		put: (table, row) => write(table, idOf(row), row),
		delete: (table, id) => write(table, id, undefined),
		transaction,
		replaceAll(tables) {
			maps = keeper.replaceAll(tables);
			lists = {};
			for (const listener of [...watchers, ...subscribers])
				listener("replaced");
		},
		subscribe(listener) {
			subscribers.add(listener);
			return () => subscribers.delete(listener);
		},
		watch(listener) {
			watchers.push(listener);
		},
	};
}
