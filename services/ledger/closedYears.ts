import sortBy from "lodash/sortBy";
import type { Moment, Month } from "@/domain/days";
import type { ClosedYear } from "@/domain/value/closedYear";
import {
	type FinancialYear,
	formatYearShort,
	yearEndingWith,
} from "@/domain/value/financialYear";
import { type Edit, yearMovedBy } from "@/domain/value/yearDifferences";
import type { Ledger } from "@/services/ledger/ledger";
import type { Change } from "@/services/storage/store";
import { Refusal } from "@/utils/failure";

// What follows from the closed years' headings alone. Nothing here reads their rows.

type WithStore = Pick<Ledger, "store">;

/** The earliest first. They follow each other without a gap. */
export const closedYearsOf = ({ store }: WithStore): ClosedYear[] =>
	sortBy(store.list("closedYears"), "lastMonth");

export const closedYearEnding = ({ store }: WithStore, lastMonth: Month) =>
	store.list("closedYears").find((year) => year.lastMonth === lastMonth);

export const hasClosedYears = ({ store }: WithStore) =>
	store.count("closedYears") > 0;

export const lockedByClosedYear = (what: string) =>
	`${what} cannot change while a year is closed. Reopen the closed years first, under Book value.`;

export function refuseIfClosed(ledger: WithStore, what: string): void {
	if (hasClosedYears(ledger)) throw new Refusal(lockedByClosedYear(what));
}

/** An import may give such a ledger another currency. */
export const hasNoAmounts = (ledger: WithStore) =>
	ledger.store.count("devices") === 0 && !hasClosedYears(ledger);

type Closed = { years: FinancialYear[]; lastClosedAt: Moment };

const known = new WeakMap<readonly ClosedYear[], Closed>();

/** Every act asks, so it is worked out once. The latest year comes first. */
function closedSoFar(ledger: WithStore): Closed {
	const stored = ledger.store.list("closedYears");
	let closed = known.get(stored);
	if (!closed) {
		const latestFirst = closedYearsOf(ledger).reverse();
		closed = {
			years: latestFirst.map(({ lastMonth }) => yearEndingWith(lastMonth)),
			lastClosedAt: latestFirst[0]?.closedAt ?? "",
		};
		known.set(stored, closed);
	}
	return closed;
}

/** Blank while no year is closed. */
export const lastClosedAt = (ledger: WithStore): Moment =>
	closedSoFar(ledger).lastClosedAt;

export const movesClosedYear = (ledger: WithStore, edit: Edit): boolean =>
	yearMovedBy(edit, closedSoFar(ledger).years) !== undefined;

/** For the message of an act that moves a closed year's figures. It names the latest such year. */
export function closedYearRemark(
	ledger: WithStore,
	changes: readonly Change[],
): string | undefined {
	const { years } = closedSoFar(ledger);
	const [latest] = years;
	if (!latest) return undefined;
	let moved: Month | undefined;
	for (const change of changes) {
		const year = change.table === "devices" && yearMovedBy(change, years);
		if (year) moved = Math.max(moved ?? 0, year.lastMonth);
		if (year === latest) break;
	}
	return moved === undefined
		? undefined
		: `${formatYearShort(moved)} is closed: any difference goes into ${formatYearShort(latest.lastMonth + 12)}`;
}
