import { describeFilter } from "@/domain/list/listFilter";
import { useFields } from "@/hooks/useFields";
import { useLedgerInFront } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";
import { type Listing, listingOf } from "@/services/ledger/listing";
import { useListFilter } from "@/stores/listFilter";

/** One part of the Device List, as now searched, filtered and sorted. */
export function useListing<Part extends keyof Listing>(part: Part) {
	const filter = useListFilter((list) => list.filter);
	// What fits a filter can change at midnight.
	useToday();
	return useLedgerInFront((ledger) => listingOf(ledger, filter)[part]);
}

export const useListedDevices = () => useListing("rows");

/** The search and the filters in force, in words. Blank where there are none. */
export function useFilterWords(): string {
	const fields = useFields();
	return useListFilter(({ filter }) => describeFilter(filter, fields));
}
