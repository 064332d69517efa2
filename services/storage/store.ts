import type { Row, Rows, Table, Tables } from "@/services/storage/tables";

/** A row before and after a write. Undefined is a row that is not there. */
type ChangeIn<Name extends Table> = {
	table: Name;
	id: string;
	before: Rows[Name] | undefined;
	after: Rows[Name] | undefined;
};

export type Change = { [Name in Table]: ChangeIn<Name> }[Table];

/** "replaced" follows `replaceAll`: nothing known before still holds. */
export type Listener = (changes: readonly Change[] | "replaced") => void;

export type Watcher<Name extends Table> = (
	change: ChangeIn<Name> | "replaced",
) => void;

/** A replacement of the whole ledger, stored beside it a part at a time. */
export type Staging<Switched = void> = {
	/** A table in parts must come a whole part at a time. Any other may come in runs. */
	add(table: Table, rows: readonly Row[]): void;
	/** Stores a table that has all its rows, which leaves `commit` less to do. */
	complete(table: Table): void;
	/** Switches to what was added, in one write. */
	commit(): Switched;
	/** Frees what was added. It does nothing after `commit`, and never fails. */
	discard(): void;
};

/** One transaction that is worked out in turns. Until `commit`, the store shows none of it, so it can just be dropped. */
export type LongTransaction = {
	/** `work` does not see what earlier turns wrote, so each must keep to rows of its own. */
	add<Result>(work: () => Result): Result;
	/** Stores every turn in one write, unless anything else was written meanwhile. Subscribers hear of it after `pause`. */
	commit(pause: () => Promise<void>): Promise<void>;
};

/** Rows are never changed in place, and `list` gives the same array until its table changes. */
export interface LedgerStore {
	/** Of a table in parts, this and `count` read every part. */
	list<Name extends Table>(table: Name): readonly Rows[Name][];
	/** The parts that a table has, and the rows of one. Only the parts that were read last stay in memory. */
	partsOf(table: Table): string[];
	listPart<Name extends Table>(
		table: Name,
		part: string,
	): readonly Rows[Name][];
	/** Whether a part was damaged in every copy. It then reads as empty, so that the rest of the ledger stays usable. */
	hasLostRows(table: Table, part: string): boolean;
	/** Both of those for a job that reads each part once. It keeps none of them in memory. */
	passOverPart<Name extends Table>(
		table: Name,
		part: string,
	): { rows: readonly Rows[Name][]; hasLostRows: boolean };
	get<Name extends Table>(table: Name, id: string): Rows[Name] | undefined;
	count(table: Table): number;
	/** A number that grows whenever one of these tables changes. */
	versionOf(tables: readonly Table[]): number;
	/** Throws if another browser window has changed the ledger, so that nothing is made from old rows. */
	refuseIfStale(): void;
	put<Name extends Table>(table: Name, row: Rows[Name]): void;
	/** `put` for a row that is known to be new. It reads nothing. */
	add<Name extends Table>(table: Name, row: Rows[Name]): void;
	delete(table: Table, id: string): void;
	/** Stores every write of `work`, or none. One inside another joins it. */
	transaction<Result>(work: () => Result): Result;
	/** Runs `work` as a transaction, and says what it changed. */
	record<Result>(work: () => Result): {
		result: Result;
		changes: readonly Change[];
	};
	/** For what is kept outside the tables: runs `effect` once the present transaction is stored, ahead of the subscribers. */
	whenStored(effect: () => void): void;
	beginLong(): LongTransaction;
	/** Swaps the whole ledger in one write. Only this and `stage` may replace data that cannot be read. */
	replaceAll(tables: Tables): void;
	/** `replaceAll` for a ledger that is too large to hold at once. */
	stage(): Staging;
	/** Hears of each transaction once it is stored. */
	subscribe(listener: Listener): () => void;
	/** Hears of each write to a table as it happens, and of its undoing: for indexes that a transaction reads. */
	watch<Name extends Table>(table: Name, watcher: Watcher<Name>): void;
}
