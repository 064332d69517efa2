import { idOf, partOf, type Row, type Table } from "@/services/storage/tables";

/** Where the parts of a table are stored. */
export type PartSource = {
	names(): string[];
	/** A part that is not stored has no rows, nor has one that is damaged in every copy. */
	read(part: string): { rows: Row[]; characters: number };
	/** Known once the part has been read. */
	hasLostRows(part: string): boolean;
};

type Opened = { rows: Map<string, Row>; characters: number; list?: Row[] };

/** Ten years of rounds are a hundred megabytes, so reading them all must not keep them all. */
const CHARACTERS_KEPT_OPEN = 8_000_000;

/** A table whose parts are read when first needed. A write reads nothing. */
export function createPartedRows(table: Table, source: PartSource) {
	/** By part, the writes that are not yet in the stored part. Undefined is a deletion. */
	const unstored = new Map<string, Map<string, Row | undefined>>();
	const opened = new Map<string, Opened>();
	let openCharacters = 0;

	function read(part: string): Opened {
		const { rows, characters } = source.read(part);
		const found = {
			rows: new Map(rows.map((row) => [idOf(row), row])),
			characters,
		};
		for (const [id, row] of unstored.get(part) ?? []) {
			if (row) found.rows.set(id, row);
			else found.rows.delete(id);
		}
		return found;
	}

	function open(part: string): Opened {
		let found = opened.get(part);
		if (found) return found;
		found = read(part);
		openCharacters += found.characters;
		for (const [oldest, old] of opened) {
			if (openCharacters <= CHARACTERS_KEPT_OPEN) break;
			opened.delete(oldest);
			openCharacters -= old.characters;
		}
		opened.set(part, found);
		return found;
	}

	function write(id: string, row: Row | undefined): void {
		const part = partOf(table, id);
		unstored.set(part, (unstored.get(part) ?? new Map()).set(id, row));
		const found = opened.get(part);
		if (!found) return;
		found.list = undefined;
		if (row) found.rows.set(id, row);
		else found.rows.delete(id);
	}

	function rowsIn(part: string): readonly Row[] {
		const found = open(part);
		found.list ??= Array.from(found.rows.values());
		return found.list;
	}

	const parts = () =>
		Array.from(new Set([...source.names(), ...unstored.keys()]));
	const values = () => parts().flatMap(rowsIn);

	return {
		get(id: string) {
			const part = partOf(table, id);
			const writes = unstored.get(part);
			return writes?.has(id) ? writes.get(id) : open(part).rows.get(id);
		},
		set: write,
		delete: (id: string) => write(id, undefined),
		values,
		get size() {
			return values().length;
		},
		parts,
		rowsIn,
		hasLostRows(part: string): boolean {
			open(part);
			return source.hasLostRows(part);
		},
		passOver: (part: string) => ({
			rows: Array.from((opened.get(part) ?? read(part)).rows.values()),
			hasLostRows: source.hasLostRows(part),
		}),
		unstoredIn: (part: string) =>
			Array.from(unstored.get(part)?.values() ?? []),
		/** Call it once the part has been stored with all its writes. */
		markStored(part: string): void {
			unstored.delete(part);
			openCharacters -= opened.get(part)?.characters ?? 0;
			opened.delete(part);
		},
	};
}

export type PartedRows = ReturnType<typeof createPartedRows>;
