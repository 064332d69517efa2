import { SelectionActions } from "@/components/selection/SelectionActions";
import { ledger } from "@/config/ledger";
import { listingOf } from "@/services/ledger/listing";
import { useListFilter } from "@/stores/listFilter";
import {
	hiddenAmong,
	listSelection,
	selectedIds,
	useSelection,
} from "@/stores/selection";
import { countOf } from "@/utils/text";

function warnOfHidden(): string | undefined {
	const { rows } = listingOf(ledger, useListFilter.getState().filter);
	const hidden = hiddenAmong(useSelection.getState().ids, rows);
	return hidden > 0
		? `${countOf(hidden, "selected device is", "selected devices are")} hidden by the search or a filter.`
		: undefined;
}

/** The list's footer during a selection. */
export function ListSelectionActions() {
	return (
		<SelectionActions
			selection={listSelection}
			getDeviceIds={selectedIds}
			getWarning={warnOfHidden}
		/>
	);
}
