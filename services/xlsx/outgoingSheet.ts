import type { Day, Moment } from "@/domain/days";

/** A string is always written as text, whatever it looks like. Null is an empty cell. */
export type OutgoingCell =
	| string
	| number
	| null
	| { day: Day }
	/** Written in the phone's local time. */
	| { moment: Moment }
	| { minorUnits: number; decimals: number };

export type OutgoingSheet = {
	name: string;
	headings: readonly string[];
	rows: readonly (readonly OutgoingCell[])[];
};
