import ListChecks from "lucide-react-native/icons/list-checks";
import SearchX from "lucide-react-native/icons/search-x";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NearMatches } from "@/components/ui/NearMatches";
import type { ListFilter } from "@/domain/list/listFilter";
import { useLedgerInFront } from "@/hooks/useLedger";
import { listingOf } from "@/services/ledger/listing";
import { clearListFilter, filterBy } from "@/stores/listFilter";

type NoRowsProps = {
	filter: ListFilter;
	/** The same search and filters listed devices, until those were changed. */
	hadRows: boolean;
};

export function NoRows({ filter, hadRows }: NoRowsProps) {
	const near = useLedgerInFront((ledger) =>
		hadRows || filter.byWords
			? 0
			: listingOf(ledger, { ...filter, byWords: true }).rows.length,
	);
	const words = hadRows
		? {
				icon: ListChecks,
				title: "None left",
				message: "No device fits this search and these filters any more.",
			}
		: {
				icon: SearchX,
				title: "No matches",
				message: "No device fits this search and these filters.",
			};
	return (
		<EmptyState {...words}>
			{near > 0 && (
				<NearMatches count={near} onShow={() => filterBy({ byWords: true })} />
			)}
			<Button tone="plain" label="Clear" onPress={clearListFilter} />
		</EmptyState>
	);
}
