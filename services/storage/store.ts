import type { Device } from "@/domain/device";
import type { Photo } from "@/domain/photo";
import type { Check, Round, RoundNote, RoundResult } from "@/domain/round";
import type { Settings } from "@/domain/settings";

export type Rows = {
	settings: Settings;
	devices: Device;
	photos: Photo;
	rounds: Round;
	checks: Check;
	roundNotes: RoundNote;
	roundResults: RoundResult;
};

export type Table = keyof Rows;

export type Tables = { [Name in Table]: readonly Rows[Name][] };

export function emptyTables(settings: Settings): Tables {
	return {
		settings: [settings],
		devices: [],
		photos: [],
		rounds: [],
		checks: [],
		roundNotes: [],
		roundResults: [],
	};
}

export function idOf(row: Rows[Table]): string {
	return "id" in row ? row.id : row.deviceId;
}

/** A row before and after a write. Undefined is a row that is not there. */
export type Change = {
	[Name in Table]: {
		table: Name;
		id: string;
		before: Rows[Name] | undefined;
		after: Rows[Name] | undefined;
	};
}[Table];

/** "replaced" follows `replaceAll`: nothing known before still holds. */
export type Listener = (changes: readonly Change[] | "replaced") => void;

/** Rows are never changed in place, and `list` gives the same array until its table changes. */
export interface LedgerStore {
	list<Name extends Table>(table: Name): readonly Rows[Name][];
	get<Name extends Table>(table: Name, id: string): Rows[Name] | undefined;
	count(table: Table): number;
	put<Name extends Table>(table: Name, row: Rows[Name]): void;
	delete(table: Table, id: string): void;
	/** Stores every write of `work`, or none. One inside another joins it. */
	transaction<Result>(work: () => Result): Result;
	/** Swaps the whole ledger in one write. It alone may replace data that cannot be read. */
	replaceAll(tables: Tables): void;
	/** Hears of each transaction once it is stored. */
	subscribe(listener: Listener): () => void;
	/** Hears of each write as it happens, and of its undoing: for indexes that a transaction reads. */
	watch(listener: Listener): void;
}
