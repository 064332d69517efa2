import type { LedgerStore } from "@/services/storage/store";
import { idOf, type Rows, type Table } from "@/services/storage/tables";

/** A table's rows by a key that several may share. It is built when first asked, and then follows each write. */
export function keyedRows<Name extends Table>(
	store: LedgerStore,
	table: Name,
	keyOf: (row: Rows[Name]) => string | null,
) {
	type Keyed = Rows[Name];
	// Most keys have one row, which needs no map of its own.
	let byKey: Map<string, Keyed | Map<string, Keyed>> | undefined;

	function put(key: string | null, row: Keyed): void {
		if (key === null) return;
		const held = byKey?.get(key);
		if (held instanceof Map) held.set(idOf(row), row);
		else if (!held || idOf(held as Keyed) === idOf(row)) byKey?.set(key, row);
		else
			byKey?.set(
				key,
				new Map([held as Keyed, row].map((it) => [idOf(it), it])),
			);
	}

	function remove(key: string | null, id: string): void {
		if (key === null) return;
		const held = byKey?.get(key);
		if (held instanceof Map) held.delete(id);
		else byKey?.delete(key);
	}

	store.watch(table, (change) => {
		if (change === "replaced") byKey = undefined;
		if (change === "replaced" || !byKey) return;
		const { id, before, after } = change;
		const oldKey = before ? keyOf(before) : null;
		const newKey = after ? keyOf(after) : null;
		if (oldKey !== newKey) remove(oldKey, id);
		if (after) put(newKey, after);
	});

	function built() {
		if (!byKey) {
			byKey = new Map();
			for (const row of store.list(table)) put(keyOf(row), row);
		}
		return byKey;
	}

	return {
		with(key: string): readonly Keyed[] {
			const held = built().get(key);
			if (held instanceof Map) return Array.from(held.values());
			return held ? [held] : [];
		},
		/** The IDs of the rows whose key another has too. */
		sharers(): Set<string> {
			const ids = new Set<string>();
			built().forEach((held) => {
				if (held instanceof Map && held.size > 1)
					for (const id of held.keys()) ids.add(id);
			});
			return ids;
		},
	};
}
