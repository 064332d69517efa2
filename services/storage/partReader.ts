import { DamagedData } from "@/services/storage/copies";
import { decodeRows } from "@/services/storage/format";
import type { createKeySpace } from "@/services/storage/keySpace";
import type { PartSource } from "@/services/storage/partedRows";
import { type Table, tableOfPart } from "@/services/storage/tables";

/** Reads the parts that a launch does not. One that is damaged in every copy is noted, and costs only its own rows. */
export function createPieceReader(
	keys: () => ReturnType<typeof createKeySpace>,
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
			return { rows: [], characters: 0 };
		},
		hasLostRows: (part) => damaged.has(part) || keys().wasDamaged(part),
	});

	return { damaged, textOf, sourceOf };
}
