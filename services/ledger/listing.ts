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
import { searchKey } from "@/utils/searchKey";

/** `kindCounts` leaves the filter's kind aside. */
type Listing = { rows: readonly ListRow[]; kindCounts: Record<Kind, number> };

/** Spellings that differ only in case, accents or the shape of a quote are one value. */
const keyOf = (value: string | null) => value && searchKey(value);

function fitting(
	ledger: Ledger,
	rows: readonly ListRow[],
	{ status, isNotFound, location, user }: ListFilter,
): ListRow[] {
	const key = memoize(keyOf);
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

// Keyed by the search's rows. An edit can change what fits and leave those as they were, hence the sources.
const remembered = new WeakMap<object, Listing & { sources: unknown[] }>();

/** The list as searched, filtered and sorted. Both parts stay the same objects until the filter or the ledger changes. */
export function listingOf(ledger: Ledger, filter: ListFilter): Listing {
	const { list, store } = ledger;
	const { query, kind } = filter;
	if (facetsIn(filter).length === 0)
		return {
			rows: list.search(query, kind),
			kindCounts: list.kindCounts(query),
		};

	const found = list.search(query);
	const sources = [
		filter,
		store.list("devices"),
		store.list("rounds"),
		store.list("checks"),
	];
	const last = remembered.get(found);
	if (last?.sources.every((source, at) => source === sources[at])) return last;

	const fits = fitting(ledger, found, filter);
	const kindCounts = perKind(() => 0);
	for (const { device } of fits) kindCounts[device.type]++;
	const rows = kind ? fits.filter(({ device }) => device.type === kind) : fits;
	const listing = { rows, kindCounts, sources };
	remembered.set(found, listing);
	return listing;
}

/** What the list would show without one facet, which is what its counts are taken from. */
function devicesBut(
	ledger: Ledger,
	filter: ListFilter,
	facet: Facet,
): Device[] {
	return fitting(ledger, ledger.list.search(filter.query, filter.kind), {
		...filter,
		[facet]: undefined,
	}).map(({ device }) => device);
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
	const key = memoize(keyOf);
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
