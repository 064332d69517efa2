import orderBy from "lodash/orderBy";
import type { Device } from "@/domain/device/device";
import type { Searchable } from "@/domain/list/search";
import { SORT_ORDERS, type SortKey, tieKeyOf } from "@/domain/list/sort";

/** A device's place in the list. It outlives edits, and keeps the keys that were built for it. */
export type Listed = Searchable & {
	tieKey: string | undefined;
	sortedBy: SortKey | undefined;
	sortValue: string;
};

export const listed = (device: Device): Listed => ({
	device,
	tieKey: undefined,
	sortedBy: undefined,
	sortValue: "",
	searchText: "",
	macDigits: "",
});

/** The item for a device as it is now, with those of its keys that still hold. */
export function relisted(old: Listed, device: Device): Listed {
	if (old.device === device) return old;
	const item = listed(device);
	if (old.device.name === device.name && old.device.qrId === device.qrId)
		item.tieKey = old.tieKey;
	return item;
}

function withKeys(item: Listed, sortKey: SortKey): Listed {
	item.tieKey ??= tieKeyOf(item.device);
	if (item.sortedBy !== sortKey) {
		item.sortValue = SORT_ORDERS[sortKey].keyOf(item.device);
		item.sortedBy = sortKey;
	}
	return item;
}

export function sorted(items: readonly Listed[], sortKey: SortKey): Listed[] {
	return orderBy(
		items.map((item) => withKeys(item, sortKey)),
		[(item) => item.sortValue, (item) => item.tieKey],
		[SORT_ORDERS[sortKey].direction, "asc"],
	);
}

export function sortsTheSame(
	first: Listed,
	second: Listed,
	sortKey: SortKey,
): boolean {
	return (
		withKeys(first, sortKey).sortValue ===
			withKeys(second, sortKey).sortValue && first.tieKey === second.tieKey
	);
}

function precedes(first: Listed, second: Listed, sortKey: SortKey): boolean {
	const { sortValue, tieKey = "" } = withKeys(second, sortKey);
	return withKeys(first, sortKey).sortValue === sortValue
		? (first.tieKey as string) < tieKey
		: first.sortValue < sortValue ===
				(SORT_ORDERS[sortKey].direction === "asc");
}

/** Where `item` is, or belongs, in sorted `items`. Builds keys only for the few that it passes. */
export function placeOf(
	item: Listed,
	items: readonly Listed[],
	sortKey: SortKey,
): number {
	let low = 0;
	let high = items.length;
	while (low < high) {
		const middle = (low + high) >>> 1;
		if (precedes(items[middle] as Listed, item, sortKey)) low = middle + 1;
		else high = middle;
	}
	return low;
}
