import type { Device } from "@/domain/device/device";
import type { Searchable } from "@/domain/list/search";
import { SORT_ORDERS, type SortKey, tieKeyOf } from "@/domain/list/sort";
import { naturalKey } from "@/utils/text";

/** A device's place in the list. It outlives edits, and keeps the keys that were built for it. */
export type Listed = Searchable & {
	/** The start of `tieKey`, and all of it that is needed unless two devices share a name. */
	nameKey: string | undefined;
	tieKey: string | undefined;
	sortedBy: SortKey | undefined;
	sortValue: string;
};

export const listed = (device: Device): Listed => ({
	device,
	nameKey: undefined,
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
	if (old.device.name === device.name) item.nameKey = old.nameKey;
	return item;
}

function withKeys(item: Listed, sortKey: SortKey): Listed {
	item.nameKey ??= naturalKey(item.device.name);
	if (item.sortedBy !== sortKey) {
		item.sortValue = SORT_ORDERS[sortKey].keyOf(item.device);
		item.sortedBy = sortKey;
	}
	return item;
}

function tieKeyIn(item: Listed): string {
	item.tieKey ??= tieKeyOf(item.device);
	return item.tieKey;
}

/** For items that have their keys. lodash's `orderBy` takes six times as long without a JIT. */
function comparerOf(sortKey: SortKey) {
	const lesser = SORT_ORDERS[sortKey].direction === "asc" ? -1 : 1;
	return (first: Listed, second: Listed): number => {
		if (first.sortValue !== second.sortValue)
			return first.sortValue < second.sortValue ? lesser : -lesser;
		if (first.nameKey !== second.nameKey)
			return (first.nameKey as string) < (second.nameKey as string) ? -1 : 1;
		if (first.device.qrId === second.device.qrId) return 0;
		return tieKeyIn(first) < tieKeyIn(second) ? -1 : 1;
	};
}

export function sorted(items: readonly Listed[], sortKey: SortKey): Listed[] {
	return items.map((item) => withKeys(item, sortKey)).sort(comparerOf(sortKey));
}

export function sortsTheSame(
	first: Listed,
	second: Listed,
	sortKey: SortKey,
): boolean {
	const compare = comparerOf(sortKey);
	return compare(withKeys(first, sortKey), withKeys(second, sortKey)) === 0;
}

/** Where `item` is, or belongs, in sorted `items`. */
export function placeOf(
	item: Listed,
	items: readonly Listed[],
	sortKey: SortKey,
): number {
	const compare = comparerOf(sortKey);
	withKeys(item, sortKey);
	let low = 0;
	let high = items.length;
	while (low < high) {
		const middle = (low + high) >>> 1;
		if (compare(items[middle] as Listed, item) < 0) low = middle + 1;
		else high = middle;
	}
	return low;
}
