import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { describeUndone } from "@/actions/undo";
import { Button } from "@/components/ui/Button";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { ledger } from "@/config/ledger";
import { formatMoment } from "@/domain/days";
import { useJob } from "@/hooks/useJob";
import { useLedger } from "@/hooks/useLedger";
import { lastImport, undoImport } from "@/services/import/importUndo";
import { showToast } from "@/stores/toast";

type UndoImportProps = {
	onUndone?: () => void;
	/** Draws another control than the button. */
	children?: (ask: () => void) => ReactNode;
};

/** Takes back the last import. It asks first, since this cannot be undone in turn. */
export function UndoImport({ onUndone, children }: UndoImportProps) {
	const last = useLedger(lastImport);
	const [isAsking, setAsking] = useState(false);
	const { isBusy, run } = useJob();
	if (!last) return null;
	const ask = () => setAsking(true);
	const undo = () =>
		run(async () => {
			showToast(describeUndone(undoImport(ledger)));
			onUndone?.();
		});
	return (
		<>
			{children?.(ask) ?? (
				<Button
					tone="plain"
					label="Undo import"
					icon={Undo2}
					isBusy={isBusy}
					onPress={ask}
				/>
			)}
			{isAsking && (
				<ConfirmPanel
					title="Undo the last import?"
					message={`${last.summary}, on ${formatMoment(last.at)}. Its new devices are removed and its updates taken back. A device that has changed since stays as it is.`}
					confirmLabel="Undo import"
					onConfirm={undo}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}
