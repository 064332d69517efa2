import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { ledger } from "@/config/ledger";
import type { Round } from "@/domain/round/round";
import { deleteFinishedRound } from "@/services/ledger/rounds";
import { showToast, tryOrReport } from "@/stores/toast";

type DeleteRoundProps = { round: Round; onClose: () => void };

export function DeleteRound({ round, onClose }: DeleteRoundProps) {
	const remove = () =>
		tryOrReport(() => {
			deleteFinishedRound(ledger, round.id);
			showToast(`Deleted ${round.name}`);
		});
	return (
		<ConfirmPanel
			title={`Delete ${round.name}?`}
			message="Its results are removed for good. Your devices stay as they are."
			confirmLabel="Delete"
			onConfirm={remove}
			onClose={onClose}
		/>
	);
}
