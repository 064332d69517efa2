import { Panel } from "@/components/ui/Panel";
import { lockedByClosedYear } from "@/services/ledger/closedYears";

type LockedPanelProps = { what: string; onClose: () => void };

/** In place of a choice that would only be refused. */
export function LockedPanel({ what, onClose }: LockedPanelProps) {
	return (
		<Panel
			title="A year is closed"
			message={lockedByClosedYear(what)}
			closeLabel="OK"
			onClose={onClose}
		/>
	);
}
