import { useLedgerInFront } from "@/hooks/useLedger";
import type { ListRow } from "@/services/ledger/deviceList";
import { useListFilter } from "@/stores/listFilter";

/** The Device List's rows, as now searched, filtered and sorted. */
export function useListedDevices(): readonly ListRow[] {
	const query = useListFilter((filter) => filter.query);
	const kind = useListFilter((filter) => filter.kind);
	return useLedgerInFront(({ list }) => list.search(query, kind));
}
