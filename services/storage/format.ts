import { seal, unseal } from "@/services/storage/seal";
import type { Change } from "@/services/storage/store";
import { type Row, specOf, type Table } from "@/services/storage/tables";
import {
	FORMAT_VERSION,
	upgradeId,
	upgradeRow,
} from "@/services/storage/upgrades";

/** A row to put or, without one, to delete. */
export type Write = { table: Table; id: string; row: Row | undefined };

export type PackedWrite = [table: string, id: string, row: unknown];

export function packRows(
	table: Table,
	rows: readonly Row[],
): readonly unknown[] {
	const { packing } = specOf(table);
	return packing ? rows.map(packing.pack) : rows;
}

/** Gives the function that reads a table's stored rows of one format as today's. */
function rowReader(table: Table, format: number): (stored: unknown) => Row {
	const { packing, schema, partOf } = specOf(table);
	const unpack = packing?.unpack ?? ((stored: unknown) => stored as Row);
	if (format === FORMAT_VERSION) return unpack;
	// A whole table is checked until it is rewritten. A part is only ever read, and too long for that.
	return (stored) => {
		const row = upgradeRow(table, unpack(stored), format);
		return partOf ? (row as Row) : schema.parse(row);
	};
}

export const encodeRows = (table: Table, rows: readonly Row[]): string =>
	seal(packRows(table, rows));

export function decodeRows(table: Table, value: string) {
	const { format, items } = unseal(value);
	const rows = items.map(rowReader(table, format));
	return { rows, format, characters: value.length };
}

export function packWrite({ table, id, row }: Write): PackedWrite {
	return [table, id, row ? (specOf(table).packing?.pack(row) ?? row) : null];
}

export function unpackWrite(
	[name, id, stored]: PackedWrite,
	format: number,
): Write {
	const table = name as Table;
	const read = rowReader(table, format);
	return {
		table,
		id: upgradeId(table, id, format),
		row: stored === null ? undefined : read(stored),
	};
}

/** The items of a journal entry. */
export function packChanges(changes: readonly Change[]): PackedWrite[] {
	// A row written twice, like the counter during an import, is stored once.
	const tables = new Map<Table, Map<string, Row | undefined>>();
	for (const { table, id, after } of changes) {
		const rows = tables.get(table);
		if (rows) rows.set(id, after);
		else tables.set(table, new Map([[id, after]]));
	}
	const writes: PackedWrite[] = [];
	tables.forEach((rows, table) => {
		rows.forEach((row, id) => {
			writes.push(packWrite({ table, id, row }));
		});
	});
	return writes;
}

export function decodeJournalEntry(value: string) {
	const { format, items } = unseal(value);
	const writes = items.map((write) =>
		unpackWrite(write as PackedWrite, format),
	);
	return { writes, characters: value.length };
}
