import { DamagedData } from "@/services/storage/copies";
import { decodeRows } from "@/services/storage/format";
import type { createKeySpace } from "@/services/storage/keySpace";
import type { PartSource } from "@/services/storage/partedRows";
import {
	idOf,
	partOf,
	type Row,
	specOf,
	type Table,
	type Tables,
	tableOfPart,
} from "@/services/storage/tables";

/** Reads the parts that a launch does not. One that is damaged in every copy is noted, and costs only its own rows. */
export function createPartReader(
	keys: () => ReturnType<typeof createKeySpace>,
	derivedTables: () => Partial<Tables>,
) {
	const damaged = new Set<string>();

	function textOf(part: string): string | undefined {
		try {
			return keys().read(part);
		} catch (error) {
			if (!(error instanceof DamagedData)) throw error;
			damaged.add(part);
			return undefined;
		}
	}

	/** No rows, unless the table follows from others. */
	const builtAnew = (table: Table, part: string): Row[] =>
		specOf(table).isDerived
			? (derivedTables()[table] ?? []).filter(
					(row) => partOf(table, idOf(row)) === part,
				)
			: [];

	const sourceOf = (table: Table): PartSource => ({
		names: () =>
			keys()
				.partNames()
				.filter((part) => tableOfPart(part) === table),
		read(part) {
			const text = textOf(part);
			try {
				if (text !== undefined) return decodeRows(table, text);
			} catch {
				damaged.add(part);
			}
			return {
				rows: damaged.has(part) ? builtAnew(table, part) : [],
				characters: 0,
			};
		},
		hasLostRows: (part) => damaged.has(part) || keys().wasDamaged(part),
	});

	return { damaged, textOf, sourceOf };
}
