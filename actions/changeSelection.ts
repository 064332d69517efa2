import { describeUndone, offerUndo } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import {
	type Batch,
	type BatchChange,
	changeDevices,
} from "@/services/ledger/batch";
import { changeInTurns, undoInTurns } from "@/services/ledger/longBatch";
import { recordAct, type Undo } from "@/services/ledger/undo";
import { runReported, withProgress } from "@/stores/job";
import { unselectDeleted } from "@/stores/selection";
import { showToast, tryOrReport } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";
import { countOf, dotted, groupDigits } from "@/utils/text";

/** More would hold the screen for longer than a tap should. */
const MOST_AT_ONCE = 300;

const undoWithProgress = (undos: readonly Undo[]) =>
	runReported(async () => {
		const undone = await withProgress("Undoing", (onProgress) =>
			undoInTurns(ledger, undos, onProgress),
		);
		showToast(describeUndone(undone));
	});

/** One act on many devices, with one Undo. `describe` is given those that changed, as "12 devices". */
export function changeSelection(
	deviceIds: readonly string[],
	change: BatchChange,
	describe: (devices: string) => string,
): void {
	function report(
		{ changed, unchanged, deleted }: Batch,
		undo: Undo | undefined,
		takeBack?: () => void,
	) {
		const message = dotted(
			undo ? describe(countOf(changed, "device")) : "Nothing to change",
			undo && unchanged > 0 && `${groupDigits(unchanged)} unchanged`,
			deleted > 0 && `${groupDigits(deleted)} deleted meanwhile`,
		);
		if (undo) offerUndo(message, undo, takeBack);
		else showToast(message);
		if (deleted > 0) unselectDeleted();
	}

	if (deviceIds.length <= MOST_AT_ONCE) {
		tryOrReport(() => {
			const { result, undo } = recordAct(ledger, () =>
				changeDevices(ledger, deviceIds, change),
			);
			report(result, undo);
		});
		return;
	}
	void runReported(async () => {
		const { batch, undos } = await withProgress(
			`Changing ${countOf(deviceIds.length, "device")}`,
			async (onProgress) => {
				ledger.list.prepare();
				await letScreenDraw();
				return changeInTurns(ledger, deviceIds, change, onProgress);
			},
		);
		report(batch, undos[0], () => undoWithProgress(undos));
	});
}
