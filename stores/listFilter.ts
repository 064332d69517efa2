import debounce from "lodash/debounce";
import { create } from "zustand";
import type { Kind } from "@/domain/kinds";

type ListFilter = {
	/** What the search field shows. */
	typed: string;
	/** What the list is searched for: `typed`, a moment later while the typing is fast. */
	query: string;
	kind: Kind | undefined;
};

const UNFILTERED: ListFilter = { typed: "", query: "", kind: undefined };
const SETTLE_MS = 40;

export const useListFilter = create<ListFilter>(() => UNFILTERED);

const searchFor = debounce(
	(query: string) => useListFilter.setState({ query }),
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

export function filterByKind(kind: Kind | undefined): void {
	useListFilter.setState({ kind });
}

export function clearListFilter(): void {
	searchFor.cancel();
	useListFilter.setState(UNFILTERED);
}
