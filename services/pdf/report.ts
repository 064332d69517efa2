export type Column = {
	heading: string;
	/** Its part of the table's width, against the other columns'. */
	share: number;
	align?: "right";
};

export type Table = {
	title: string;
	/** The table's answer in one line, above it. With one, a table is printed even if it has no rows. */
	lead?: string;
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
	headline?: string;
	tables: readonly Table[];
	/** What the signers vouch for. Its first paragraph is bold, and its end is kept on one page with their lines. */
	statement: readonly string[];
	/** A line to sign on for each, by its three captions. */
	signers: readonly (readonly string[])[];
};

export const signedBy = (signer: string, date = "Date") => [
	`${signer} (name)`,
	"Signature",
	date,
];

export const textsIn = ({
	kind,
	title,
	facts,
	headline = "",
	tables,
	statement,
	signers,
}: Report): string[] =>
	[
		[kind, title, headline],
		statement,
		...signers,
		...facts,
		...tables.flatMap(
			({ title, lead = "", note = "", columns, rows, total = [] }) => [
				[title, lead, note],
				columns.map(({ heading }) => heading),
				total,
				...rows,
			],
		),
	].flat();
