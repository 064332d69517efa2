import { ledger } from "@/config/ledger";
import { type BatchChange, changeDevices } from "@/services/ledger/batch";
import { recordAct } from "@/services/ledger/undo";
import { showToast, tryOrReport } from "@/stores/toast";
import { offerUndo } from "@/stores/undo";
import { countOf, dotted, groupDigits } from "@/utils/text";

/** One act on many devices, with one Undo. `describe` is given those that changed, as "12 devices". */
export function changeSelection(
	deviceIds: readonly string[],
	change: BatchChange,
	describe: (devices: string) => string,
): void {
	tryOrReport(() => {
		const { result, undo } = recordAct(ledger, () =>
			changeDevices(ledger, deviceIds, change),
		);
		const { changed, unchanged, deleted } = result;
		const message = dotted(
			undo ? describe(countOf(changed, "device")) : "Nothing to change",
			undo && unchanged > 0 && `${groupDigits(unchanged)} unchanged`,
			deleted > 0 && `${groupDigits(deleted)} deleted meanwhile`,
		);
		if (undo) offerUndo(message, undo);
		else showToast(message);
	});
}
