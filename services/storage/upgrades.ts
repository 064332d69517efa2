import { localDay } from "@/domain/days";
import { createLastSeenTally } from "@/domain/round/tallyLastSeen";
import { DECEMBER } from "@/domain/settings";
import type { LedgerStore } from "@/services/storage/store";
import type { Table, Tables } from "@/services/storage/tables";
import { isSameValue } from "@/utils/searchKey";

type OlderRow = Record<string, unknown>;

/** What one format changed in a table's rows, and in their IDs. A new column that starts blank needs no entry. */
type Upgrade = Partial<
	Record<Table, { row(row: OlderRow): OlderRow; id?(id: string): string }>
>;

/** Format 2 stored no finding, and saw none where the location was blank. */
function wasMisplaced({ outcome, location, foundAt }: OlderRow): boolean {
	return (
		typeof location === "string" &&
		typeof foundAt === "string" &&
		!isSameValue(location, foundAt) &&
		["Scanned", "Manual", "AlsoSeen"].includes(outcome as string)
	);
}

const withCodes = (row: OlderRow): OlderRow => ({
	...row,
	// Format 2 said only in words that a removed device had been checked.
	hadCheck:
		row.outcome === "Removed" && /after being checked$/.test(`${row.reason}`),
	finding: wasMisplaced(row) ? "Misplaced" : null,
});

/** Format 2 noted a device that stays in the round under the outcome "NotFound". */
const asMember = (name: string) => name.replace(/^NotFound/, "Member");

/** From format 1 onwards, in order. They serve a stored ledger, a backup and a kept Undo alike. */
const UPGRADES: Upgrade[] = [
	{
		settings: { row: (row) => ({ ...row, yearEndMonth: DECEMBER }) },
		devices: {
			// A stored row has `discardedAt` in the column that is now `discardedOn`.
			row: ({ discardedOn, discardedAt = discardedOn, ...row }) => ({
				...row,
				// A device that came in as Discarded was stamped with that moment, which is not when it was thrown away.
				discardedOn:
					typeof discardedAt === "string" && discardedAt !== row.createdAt
						? localDay(new Date(discardedAt))
						: null,
				revision: 0,
			}),
		},
	},
	{
		rounds: { row: (row) => ({ ...row, number: 0 }) },
		roundResults: {
			row: (row) => ({
				...row,
				rows: (row.rows as OlderRow[]).map(withCodes),
			}),
		},
		roundNotes: {
			id: asMember,
			row(note) {
				const row = withCodes(note.row as OlderRow);
				return {
					...note,
					id: asMember(note.id as string),
					row: { ...row, outcome: asMember(row.outcome as string) },
				};
			},
		},
	},
];

export const FORMAT_VERSION = UPGRADES.length + 1;

/** A row of `format` as today's format has it. It has yet to be checked. */
export function upgradeRow(
	table: Table,
	row: unknown,
	format: number,
): unknown {
	let upgraded = row as OlderRow;
	for (let from = format; from < FORMAT_VERSION; from++)
		upgraded = UPGRADES[from - 1]?.[table]?.row(upgraded) ?? upgraded;
	return upgraded;
}

export const upgradeId = (table: Table, id: string, format: number): string =>
	UPGRADES.slice(format - 1).reduce(
		(older, upgrade) => upgrade[table]?.id?.(older) ?? older,
		id,
	);

/** The tables that follow from the others, built anew from a stored ledger. */
export function derivedTables(
	store: Pick<LedgerStore, "list" | "get">,
): Pick<Tables, "lastSeen"> {
	const rounds = store.list("rounds");
	const tally = createLastSeenTally(rounds);
	for (const { id, state } of rounds) {
		if (state === "Finished")
			tally.add({ id, rows: store.get("roundResults", id)?.rows ?? [] });
	}
	return { lastSeen: tally.all() };
}
