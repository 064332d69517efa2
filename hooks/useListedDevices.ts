import { describeFilter } from "@/domain/list/listFilter";
import { useLedgerInFront } from "@/hooks/useLedger";
import type { ListRow } from "@/services/ledger/deviceList";
import { listingOf } from "@/services/ledger/listing";
import { useListFilter } from "@/stores/listFilter";

/** The Device List's rows, as now searched, filtered and sorted. */
export function useListedDevices(): readonly ListRow[] {
	const filter = useListFilter((list) => list.filter);
	return useLedgerInFront((ledger) => listingOf(ledger, filter).rows);
}

/** The search and the filters in force, in words. Blank where there are none. */
export const useFilterWords = (): string =>
	useListFilter(({ filter }) => describeFilter(filter));
