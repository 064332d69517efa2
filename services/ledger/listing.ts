import once from "lodash/once";
import sortBy from "lodash/sortBy";
import { type Day, localDay } from "@/domain/days";
import { type Kind, perKind } from "@/domain/device/kinds";
import {
	type Facet,
	type FacetKey,
	type FacetValue,
	facetOf,
} from "@/domain/list/facets";
import { facetsIn, type ListFilter } from "@/domain/list/listFilter";
import { textSortKey } from "@/domain/list/sort";
import type { ListRow } from "@/services/ledger/deviceList";
import { ROUND_TABLES, roundThatMissed } from "@/services/ledger/lastSeen";
import type { Ledger } from "@/services/ledger/ledger";
import { valueKey } from "@/utils/searchKey";

/** `kindCounts` leaves the filter's kind aside. */
export type Listing = {
	rows: readonly ListRow[];
	kindCounts: Record<Kind, number>;
};

function readerOf(ledger: Ledger, facet: Facet) {
	// Both flags hold for few devices, so each is looked up from that side.
	const sharers = once(ledger.index.sharingASerial);
	const missed = once(() => {
		const ids = new Set<string>();
		for (const { deviceId, missingIn } of ledger.store.list("lastSeen"))
			if (missingIn && roundThatMissed(ledger, deviceId)) ids.add(deviceId);
		return ids;
	});
	return facet.reader({
		today: localDay(ledger.now()),
		isMissed: ({ id }) => missed().has(id),
		sharesSerial: ({ id }) => sharers().has(id),
	});
}

/** Thousands of devices share a few values. lodash's `memoize` costs more than the work that it would save here. */
function oncePerValue<Result>(work: (value: FacetValue) => Result) {
	const results = new Map<FacetValue, Result>();
	return (value: FacetValue): Result => {
		const known = results.get(value);
		if (known !== undefined) return known;
		const result = work(value);
		results.set(value, result);
		return result;
	};
}

function fitting(
	ledger: Ledger,
	rows: readonly ListRow[],
	filter: ListFilter,
): readonly ListRow[] {
	return facetsIn(filter, ledger.fields()).reduce((left, { facet, value }) => {
		const [read, wanted] = [readerOf(ledger, facet), valueKey(value)];
		const fits = oncePerValue((held) => valueKey(held) === wanted);
		return left.filter(({ device }) => fits(read(device)));
	}, rows);
}

// The last listing of each search, with what it was made from: an edit can change what fits a filter, and not the search.
const remembered = new WeakMap<
	object,
	Listing & { filter: ListFilter; version: number; today: Day }
>();

/** The list as searched, filtered and sorted. Both parts stay the same objects until the filter, the ledger or the day changes. */
export function listingOf(ledger: Ledger, filter: ListFilter): Listing {
	const { list, store } = ledger;
	const { query, kind, byWords } = filter;
	if (facetsIn(filter, ledger.fields()).length === 0)
		return {
			rows: list.search(query, kind, byWords),
			kindCounts: list.kindCounts(query, byWords),
		};

	const found = list.search(query, undefined, byWords);
	const version = store.versionOf(ROUND_TABLES);
	const today = localDay(ledger.now());
	const last = remembered.get(found);
	if (
		last?.filter === filter &&
		last.version === version &&
		last.today === today
	)
		return last;

	const fits = fitting(ledger, found, filter);
	const kindCounts = perKind(() => 0);
	for (const { device } of fits) kindCounts[device.type]++;
	const rows = kind ? fits.filter(({ device }) => device.type === kind) : fits;
	const listing = { rows, kindCounts, filter, version, today };
	remembered.set(found, listing);
	return listing;
}

export type Counted = { value: FacetValue; label: string; count: number };

/** How many the list would show with each value of a facet: its choices, or the blank and then what devices have, in natural order. */
export function facetCounts(
	ledger: Ledger,
	filter: ListFilter,
	facetKey: FacetKey,
): Counted[] {
	const facet = facetOf(facetKey, ledger.fields());
	const { choices } = facet;
	const read = readerOf(ledger, facet);
	const entry = (value: FacetValue) => ({
		value,
		label: facet.nameOf(value),
		count: 0,
	});
	const byKey = new Map(
		(choices ?? [null]).map((value) => [valueKey(value), entry(value)]),
	);
	const entryOf = oncePerValue((value) => {
		const key = valueKey(value);
		if (!choices && !byKey.has(key)) byKey.set(key, entry(value));
		return byKey.get(key) ?? null;
	});
	const found = ledger.list.search(filter.query, filter.kind, filter.byWords);
	const others = { ...filter, [facetKey]: undefined };
	for (const { device } of fitting(ledger, found, others)) {
		const seen = entryOf(read(device));
		if (seen) seen.count++;
	}
	const counted = Array.from(byKey.values());
	return choices
		? counted
		: sortBy(counted, ({ value }) =>
				value === null ? "" : textSortKey(value),
			);
}
