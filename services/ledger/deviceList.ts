import type { Device } from "@/domain/device/device";
import { type Kind, perKind } from "@/domain/device/kinds";
import {
	macDigitsOf,
	matching,
	narrows,
	parseQuery,
	searchTextOf,
	type Term,
	termsOf,
} from "@/domain/list/search";
import type { SortKey } from "@/domain/list/sort";
import {
	type Listed,
	listed,
	placeOf,
	relisted,
	sorted,
	sortsTheSame,
} from "@/services/ledger/deviceOrder";
import type { LedgerStore } from "@/services/storage/store";

/** `device` is always the current one: an edit that moves nothing leaves the array of rows as it was. */
export type ListRow = { readonly device: Device };

export type DeviceList = {
	/** The devices that match, in the list's order. The same array comes back until its rows or order change. */
	search(text: string, kind?: Kind, byWords?: true): readonly ListRow[];
	/** How many of each kind match. */
	kindCounts(text: string, byWords?: true): Record<Kind, number>;
	/** Every device, in the list's order. */
	sorted(): Device[];
	/** Builds the keys that the first search or change of sort would, while the user is still reaching for it. */
	prepare(): void;
};

type Found = {
	items: readonly Listed[];
	byKind?: Record<Kind, Listed[]>;
	counts?: Record<Kind, number>;
};

/** Its `items` have the whole text. */
type Searched = Found & { whole: Term; byWords?: Found };

/** Past this share of the list, sorting again beats placing each changed row. */
const RESORT_SHARE = 1 / 20;
const REMEMBERED_SEARCHES = 8;

function makeSearchable(item: Listed): Listed {
	item.searchText = searchTextOf(item.device);
	item.macDigits = macDigitsOf(item.device);
	return item;
}

/** The ledger's devices in the chosen sort, kept in order one edit at a time. */
export function createDeviceList(
	store: LedgerStore,
	chosenSort: () => SortKey,
): DeviceList {
	let items: Listed[] | undefined;
	/** The list before a change too large to follow row by row. Its keys and its order make the next sort cheap. */
	let outdated: readonly Listed[] = [];
	let sortKey = chosenSort();
	let isSearchable = false;
	const searches = new Map<string, Searched>();

	const isFew = (count: number, among: readonly unknown[]) =>
		count <= 1 + among.length * RESORT_SHARE;

	/** False where `before` is not in its place, so that the order cannot be trusted. */
	function move(
		order: Listed[],
		before: Device | undefined,
		after: Device | undefined,
	): boolean {
		const place = before ? placeOf(listed(before), order, sortKey) : -1;
		const old = before && order[place];
		if (old?.device.id !== before?.id) return false;
		const fresh = after && (old ? relisted(old, after) : listed(after));
		if (fresh && isSearchable) makeSearchable(fresh);
		if (old && fresh && sortsTheSame(old, fresh, sortKey)) {
			const matchesTheSame =
				old.searchText === fresh.searchText &&
				old.macDigits === fresh.macDigits;
			if (!matchesTheSame || before.type !== after.type) searches.clear();
			Object.assign(old, fresh);
			return true;
		}
		if (old) order.splice(place, 1);
		if (fresh) order.splice(placeOf(fresh, order, sortKey), 0, fresh);
		searches.clear();
		return true;
	}

	store.subscribe((changes) => {
		const edits =
			changes === "replaced"
				? undefined
				: changes.filter((change) => change.table === "devices");
		const order = items;
		const isKept =
			order &&
			edits &&
			isFew(edits.length, order) &&
			edits.every(({ before, after }) => move(order, before, after));
		if (!isKept) {
			outdated = edits ? (order ?? outdated) : [];
			items = undefined;
			isSearchable = false;
		}
	});

	function everyDevice(): Listed[] {
		const kept: Listed[] = [];
		for (const old of outdated) {
			const device = store.get("devices", old.device.id);
			if (device) kept.push(relisted(old, device));
		}
		outdated = [];
		const hasAll = kept.length === store.count("devices");
		return hasAll ? kept : store.list("devices").map(listed);
	}

	function inOrder(): Listed[] {
		if (!items || sortKey !== chosenSort()) {
			sortKey = chosenSort();
			items = sorted(items ?? everyDevice(), sortKey);
			searches.clear();
		}
		return items;
	}

	function ensureSearchable(all: Listed[]): void {
		if (!isSearchable) all.forEach(makeSearchable);
		isSearchable = true;
	}

	function itemsMatching(whole: Term, all: Listed[]): Listed[] {
		// A copy, because `all` is reordered in place.
		if (whole.text === "") return all.slice();
		ensureSearchable(all);
		let candidates: readonly Listed[] = all;
		for (const earlier of searches.values()) {
			if (
				earlier.items.length < candidates.length &&
				narrows(whole, earlier.whole)
			)
				candidates = earlier.items;
		}
		return matching(candidates, whole);
	}

	function find(text: string, byWords?: true): Found {
		const all = inOrder();
		let found = searches.get(text);
		if (!found) {
			const whole = parseQuery(text);
			found = { whole, items: itemsMatching(whole, all) };
		}
		// Setting it anew makes it the last to be forgotten.
		searches.delete(text);
		searches.set(text, found);
		if (searches.size > REMEMBERED_SEARCHES)
			searches.delete(searches.keys().next().value as string);
		if (!byWords) return found;
		ensureSearchable(all);
		found.byWords ??= {
			items: termsOf({ query: text, byWords }).reduce(matching, all),
		};
		return found.byWords;
	}

	function splitByKind(found: Found): Record<Kind, Listed[]> {
		if (!found.byKind) {
			const byKind = perKind<Listed[]>(() => []);
			for (const item of found.items) byKind[item.device.type].push(item);
			found.byKind = byKind;
		}
		return found.byKind;
	}

	return {
		search(text, kind, byWords) {
			const found = find(text, byWords);
			return kind ? splitByKind(found)[kind] : found.items;
		},
		kindCounts(text, byWords) {
			const found = find(text, byWords);
			found.counts ??= perKind((kind) => splitByKind(found)[kind].length);
			return found.counts;
		},
		sorted: () => inOrder().map((item) => item.device),
		prepare() {
			ensureSearchable(inOrder());
		},
	};
}
