import { localDay } from "@/domain/days";
import { createLastSeenTally } from "@/domain/round/tallyLastSeen";
import { DECEMBER } from "@/domain/settings";
import type { LedgerStore } from "@/services/storage/store";
import type { Table, Tables } from "@/services/storage/tables";

type OlderRow = Record<string, unknown>;

/** What one format changed in each table's rows. A new column that starts blank needs no entry. */
type Upgrade = Partial<Record<Table, (row: OlderRow) => OlderRow>>;

/** From format 1 onwards, in order. They serve a stored ledger and a backup alike. */
const UPGRADES: Upgrade[] = [
	{
		settings: (row) => ({ ...row, yearEndMonth: DECEMBER }),
		// A stored row has `discardedAt` in the column that is now `discardedOn`.
		devices: ({ discardedOn, discardedAt = discardedOn, ...row }) => ({
			...row,
			// A device that came in as Discarded was stamped with that moment, which is not when it was thrown away.
			discardedOn:
				typeof discardedAt === "string" && discardedAt !== row.createdAt
					? localDay(new Date(discardedAt))
					: null,
			revision: 0,
		}),
	},
];

export const FORMAT_VERSION = UPGRADES.length + 1;

/** The format that added each table which the first one lacks. */
export const ADDED_IN: Partial<Record<Table, number>> = {
	history: 2,
	lastSeen: 2,
	keptUndos: 2,
};

/** A row of `format` as today's format has it. It has yet to be checked. */
export function upgradeRow(
	table: Table,
	row: unknown,
	format: number,
): unknown {
	let upgraded = row as OlderRow;
	for (let from = format; from < FORMAT_VERSION; from++)
		upgraded = UPGRADES[from - 1]?.[table]?.(upgraded) ?? upgraded;
	return upgraded;
}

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
	return { lastSeen: tally.of(store.list("devices")) };
}
