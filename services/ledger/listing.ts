import memoize from "lodash/memoize";
import sortBy from "lodash/sortBy";
import type { Device } from "@/domain/device/device";
import { type Kind, perKind } from "@/domain/device/kinds";
import type { Status } from "@/domain/device/statuses";
import {
	type Facet,
	facetsIn,
	type ListFilter,
} from "@/domain/list/listFilter";
import { textSortKey } from "@/domain/list/sort";
import type { ListRow } from "@/services/ledger/deviceList";
import { roundThatMissed } from "@/services/ledger/lastSeen";
import type { Ledger } from "@/services/ledger/ledger";
import { valueKey } from "@/utils/searchKey";

/** `kindCounts` leaves the filter's kind aside. */
type Listing = { rows: readonly ListRow[]; kindCounts: Record<Kind, number> };

function fitting(
	ledger: Ledger,
	rows: readonly ListRow[],
	{ status, isNotFound, location, user }: ListFilter,
): ListRow[] {
	const key = memoize(valueKey);
	const has = (value: string | null, wanted: string | null | undefined) =>
		wanted === undefined || key(value) === key(wanted);
	return rows.filter(
		({ device }) =>
			(!status || device.status === status) &&
			has(device.location, location) &&
			has(device.user, user) &&
			(!isNotFound || roundThatMissed(ledger, device.id) !== undefined),
	);
}

// The last listing of each search, with what it was made from: an edit can change what fits a filter, and not the search.
const remembered = new WeakMap<
	object,
	Listing & { filter: ListFilter; version: number }
>();

/** The list as searched, filtered and sorted. Both parts stay the same objects until the filter or the ledger changes. */
export function listingOf(ledger: Ledger, filter: ListFilter): Listing {
	const { list, store } = ledger;
	const { query, kind, byWords } = filter;
	if (facetsIn(filter).length === 0)
		return {
			rows: list.search(query, kind, byWords),
			kindCounts: list.kindCounts(query, byWords),
		};

	const found = list.search(query, undefined, byWords);
	const version = store.versionOf([
		"devices",
		"rounds",
		"checks",
		"roundNotes",
		"lastSeen",
	]);
	const last = remembered.get(found);
	if (last?.filter === filter && last.version === version) return last;

	const fits = fitting(ledger, found, filter);
	const kindCounts = perKind(() => 0);
	for (const { device } of fits) kindCounts[device.type]++;
	const rows = kind ? fits.filter(({ device }) => device.type === kind) : fits;
	const listing = { rows, kindCounts, filter, version };
	remembered.set(found, listing);
	return listing;
}

/** What the list would show without one facet, which is what its counts are taken from. */
function devicesBut(
	ledger: Ledger,
	filter: ListFilter,
	facet: Facet,
): Device[] {
	return fitting(
		ledger,
		ledger.list.search(filter.query, filter.kind, filter.byWords),
		{
			...filter,
			[facet]: undefined,
		},
	).map(({ device }) => device);
}

export function statusCounts(ledger: Ledger, filter: ListFilter) {
	const counts: Partial<Record<Status, number>> = {};
	for (const { status } of devicesBut(ledger, filter, "status"))
		counts[status] = (counts[status] ?? 0) + 1;
	return counts;
}

export function notFoundCount(ledger: Ledger, filter: ListFilter): number {
	return devicesBut(ledger, filter, "isNotFound").filter(({ id }) =>
		roundThatMissed(ledger, id),
	).length;
}

type Counted = { value: string | null; count: number };

/** The rooms or people that would list anything, in natural order, after the blank. */
export function valueCounts(
	ledger: Ledger,
	filter: ListFilter,
	field: "location" | "user",
): Counted[] {
	const key = memoize(valueKey);
	const byKey = new Map<string | null, Counted>([
		[null, { value: null, count: 0 }],
	]);
	for (const { [field]: value } of devicesBut(ledger, filter, field)) {
		const seen = byKey.get(key(value));
		if (seen) seen.count++;
		else byKey.set(key(value), { value, count: 1 });
	}
	return sortBy(Array.from(byKey.values()), ({ value }) =>
		value === null ? "" : textSortKey(value),
	);
}
