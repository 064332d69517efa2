import type { Day, Moment } from "@/domain/days";

/** A string is always written as text, whatever it looks like. Null is an empty cell. */
export type OutgoingCell =
	| string
	| number
	| null
	| { day: Day }
	/** Written in the phone's local time. */
	| { moment: Moment }
	| { minorUnits: number; decimals: number }
	/** Bold, for a table that starts further down a sheet. */
	| { heading: string; isOverNumbers?: boolean }
	/** Text in a column of numbers. */
	| { atRight: string }
	/** A sentence that runs on over the empty cells beside it, and widens no column. */
	| { remark: string };

export type OutgoingSheet = {
	name: string;
	/** The first row. The others may be longer. */
	headings: readonly string[];
	/** It prints on one page across, and its first row is a title that widens no column. */
	isSummary?: boolean;
	rows: readonly (readonly OutgoingCell[])[];
};

/** A sheet too long to hold: it makes each row as that is written. */
export type LongSheet = Omit<OutgoingSheet, "rows"> & {
	rows: Pick<OutgoingSheet["rows"], "length" | "at">;
};

/** One sheet, or several in the order of their tabs. */
export type OutgoingBook = LongSheet | readonly LongSheet[];
