import { z } from "zod";
import { isDay } from "@/domain/days";
import { MAX_LIFE_YEARS } from "@/domain/device/draft";
import { KINDS } from "@/domain/device/kinds";
import { ownEntriesIn, packOwnValues } from "@/domain/device/ownValues";

/** How a row is stored, where that is not the row itself. */
export type Packing<Row> = {
	pack(row: Row): unknown;
	/** Throws on what no release could have written. */
	unpack(stored: unknown): Row;
};

export type TableSpec<Row> = {
	/**
	 * All that any release could store, so it never borrows a rule for input: one that is tightened later
	 * must not lock out older data.
	 */
	schema: z.ZodType<Row>;
	packing?: Packing<Row>;
	/** Splits the table into parts that are read only when needed. Without it, a launch reads it whole. */
	partOf?(id: string): string;
	/** Its rows are never rewritten, so a part can grow without being parsed. */
	isAppendOnly?: true;
	/** The format that added it, if the first had none. An older ledger or backup then has no rows in it. */
	addedIn?: number;
	/** Each row belongs to the device in its `deviceId`, and is deleted with it. In parts, it takes `shardOfDevice`. */
	goesWithDevice?: true;
	/** `derivedTables` builds it from the others, after a restore, an upgrade or damage. */
	isDerived?: true;
	/** A backup leaves it out. */
	staysOnPhone?: true;
};

/** A column that may be blank, as it is in data from before it was added. */
export const blank = <Value>(schema: z.ZodType<Value>) =>
	schema.nullable().default(null);

// IDs become storage keys and names in the next backup, so they hold nothing like a path.
export const id = z.string().regex(/^[\w-]{1,64}$/);
export const text = blank(z.string());
export const count = z.int().min(0);
export const kind = z.enum(KINDS);
export const life = z.int().min(1).max(MAX_LIFE_YEARS);
export const day = z.string().refine(isDay);
export const moment = z.iso.datetime();
export const ownValues = blank(
	z
		.string()
		.regex(/^[0-9a-f]{4}(?: [0-9a-f]{4})*\n/)
		.refine((own) => packOwnValues(ownEntriesIn(own)) === own),
);

/**
 * Stores rows as arrays, which halves their size and their parsing time. `read` names the columns in their
 * order, and a new one goes last. `isSound` is what a row must pass.
 */
export function asColumns<Row extends object>(
	read: (cells: never[]) => { [Column in keyof Row]: Row[Column] | undefined },
	isSound: (row: Row) => boolean = () => true,
): Packing<Row> {
	const columns = Object.keys(read([])) as (keyof Row)[];
	return {
		pack: (row) => columns.map((column) => row[column]),
		unpack(stored) {
			const cells = stored as unknown[];
			while (cells.length < columns.length) cells.push(null);
			const row = read(cells as never[]) as Row;
			if (!isSound(row)) throw new Error("A row is damaged.");
			return row;
		},
	};
}

const SHARDS = 256;

// A row is read and then written, and each step asks for its part.
let last = { rowId: "", shard: "0" };

/** The part for a row whose ID starts with a device's. A part for each device would slow every launch. */
export function shardOfDevice(rowId: string): string {
	if (rowId === last.rowId) return last.shard;
	const end = rowId.indexOf(":");
	let hash = 0;
	for (let at = (end < 0 ? rowId.length : end) - 1; at >= 0; at--)
		hash = (hash * 31 + rowId.charCodeAt(at)) % 65_521;
	last = { rowId, shard: String(hash % SHARDS) };
	return last.shard;
}
