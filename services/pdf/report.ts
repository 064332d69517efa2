export type Column = {
	heading: string;
	/** Its part of the table's width, against the other columns'. */
	share: number;
	align?: "right";
};

export type Table = {
	title: string;
	/** A line under the table. */
	note?: string;
	columns: readonly Column[];
	rows: readonly (readonly string[])[];
	/** A last row, in bold. */
	total?: readonly string[];
};

/** What a printed report says, from top to bottom. */
export type Report = {
	/** What kind of report it is. */
	kind: string;
	title: string;
	facts: readonly (readonly [label: string, value: string])[];
	/** The result in one line. */
	headline: string;
	tables: readonly Table[];
	/** A line to sign on for each. */
	signers: readonly string[];
};

export const textsIn = ({
	kind,
	title,
	facts,
	headline,
	tables,
	signers,
}: Report): string[] =>
	[
		[kind, title, headline],
		signers,
		...facts,
		...tables.flatMap(({ title, note = "", columns, rows, total = [] }) => [
			[title, note],
			columns.map(({ heading }) => heading),
			total,
			...rows,
		]),
	].flat();
