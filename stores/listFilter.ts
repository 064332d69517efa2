import debounce from "lodash/debounce";
import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import { create } from "zustand";
import { ledger } from "@/config/ledger";
import type { FieldKey } from "@/domain/device/fields";
import { isOwnKey } from "@/domain/device/ownValues";
import { type ListFilter, NO_FILTER } from "@/domain/list/listFilter";
import { endSelection, listSelection } from "@/stores/selection";

type ListState = {
	/** What the search field shows. The filter's query follows it, a moment later while the typing is fast. */
	typed: string;
	filter: ListFilter;
};

const UNFILTERED: ListState = { typed: "", filter: NO_FILTER };
const SETTLE_MS = 40;

export const useListFilter = create<ListState>(() => UNFILTERED);

/** Sets the parts that are given. Undefined takes one away. */
export function filterBy(parts: Partial<ListFilter>): void {
	useListFilter.setState(({ filter }) => ({ filter: { ...filter, ...parts } }));
}

const searchFor = debounce(
	(query: string) => filterBy({ query, byWords: undefined }),
	SETTLE_MS,
	{
		leading: true,
		maxWait: SETTLE_MS,
	},
);

export function typeSearch(typed: string): void {
	useListFilter.setState({ typed });
	searchFor(typed);
}

export function clearListFilter(): void {
	searchFor.cancel();
	useListFilter.setState(UNFILTERED);
}

useListFilter.subscribe(({ filter }, before) => {
	if (!isEqual(filter, before.filter)) listSelection.endIfSpent();
});

// An empty list has no controls, so a search that outlived its devices would hide the next one.
ledger.store.subscribe((changes) => {
	if (changes !== "replaced" && ledger.store.count("devices") > 0) return;
	clearListFilter();
	endSelection();
});

// No device has a value in a field that has gone.
ledger.store.subscribe(() => {
	const { has } = ledger.fields();
	const keys = Object.keys(useListFilter.getState().filter) as FieldKey[];
	const gone = keys.filter((key) => isOwnKey(key) && !has(key));
	if (gone.length > 0)
		useListFilter.setState(({ filter }) => ({
			filter: omit(filter, gone) as ListFilter,
		}));
});
