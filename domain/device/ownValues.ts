/** The key of one of the user's own fields, which is also its ID. A rename does not change it. */
export type OwnKey = `own-${string}`;

/**
 * A device's own values as one text, since a launch parses one long text far faster than many short ones. The first
 * line has the fields' codes in order, and each further line one value: "3f2a 90c1\nSales\nLeased". None is null.
 */
export type OwnValues = string | null;

type OwnEntry = [key: OwnKey, value: string];

const PREFIX = "own-";
export const CODE_LENGTH = 4;

export const ownKeyOf = (code: string): OwnKey => `${PREFIX}${code}`;

export const isOwnKey = (key: string): key is OwnKey => key.startsWith(PREFIX);

const codeOf = (key: OwnKey) => key.slice(PREFIX.length);

export function ownValueIn(own: OwnValues, key: OwnKey): string | null {
	if (own === null) return null;
	const at = own.indexOf(codeOf(key));
	let start = own.indexOf("\n");
	if (at < 0 || at > start) return null;
	for (let skipped = 0; skipped < at; skipped += CODE_LENGTH + 1)
		start = own.indexOf("\n", start + 1);
	const end = own.indexOf("\n", start + 1);
	return own.slice(start + 1, end < 0 ? own.length : end);
}

export function ownEntriesIn(own: OwnValues): OwnEntry[] {
	if (own === null) return [];
	const [codes = "", ...values] = own.split("\n");
	return codes
		.split(" ")
		.map((code, place) => [ownKeyOf(code), values[place] as string]);
}

export const ownKeysIn = (own: OwnValues): OwnKey[] =>
	own === null ? [] : own.slice(0, own.indexOf("\n")).split(" ").map(ownKeyOf);

/** The values alone, each after a line break: what a search looks through. */
export const ownLinesIn = (own: OwnValues): string =>
	own === null ? "" : own.slice(own.indexOf("\n"));

/** The same values always give the same text. Of two entries for one field, the later counts. */
export function packOwnValues(
	entries: readonly [key: OwnKey, value: string | null][],
): OwnValues {
	const filled = Array.from(new Map(entries))
		.filter((entry): entry is OwnEntry => Boolean(entry[1]))
		.sort(([first], [second]) => (first < second ? -1 : 1));
	if (filled.length === 0) return null;
	return [
		filled.map(([key]) => codeOf(key)).join(" "),
		...filled.map(([, value]) => value.replaceAll("\n", " ")),
	].join("\n");
}
