import { offerUndo } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import {
	type Batch,
	type BatchChange,
	changeDevices,
} from "@/services/ledger/batch";
import { changeInTurns, MOST_AT_ONCE } from "@/services/ledger/longBatch";
import { type Recorded, recordAct } from "@/services/ledger/undo";
import { runReported, withProgress } from "@/stores/job";
import { unselectDeleted, unspend } from "@/stores/selection";
import { showToast, tryOrReport } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";
import { countOf, dotted, groupDigits } from "@/utils/text";

/**
 * One act on many devices, with one Undo. `describe` is given those that changed, as "12 devices".
 * `refused` counts those that `change` passes over because they cannot take it.
 */
export function changeSelection(
	deviceIds: readonly string[],
	change: BatchChange,
	describe: (devices: string) => string,
	refused = 0,
): void {
	function report(
		{ changed, unchanged, deleted }: Batch,
		turns: readonly Recorded[],
	) {
		const hasUndo = turns.some(({ undo }) => undo);
		const message = dotted(
			hasUndo ? describe(countOf(changed, "device")) : "Nothing to change",
			hasUndo &&
				unchanged > refused &&
				`${groupDigits(unchanged - refused)} unchanged`,
			refused > 0 && `${groupDigits(refused)} could not take it`,
			deleted > 0 && `${groupDigits(deleted)} deleted meanwhile`,
		);
		if (hasUndo)
			offerUndo(message, turns, { onUndone: () => unspend(deviceIds) });
		else showToast(message);
		if (deleted > 0) unselectDeleted();
	}

	if (deviceIds.length <= MOST_AT_ONCE) {
		tryOrReport(() => {
			const recorded = recordAct(ledger, () =>
				changeDevices(ledger, deviceIds, change),
			);
			report(recorded.result, [recorded]);
		});
		return;
	}
	void runReported(async () => {
		const { batch, turns } = await withProgress(
			`Changing ${countOf(deviceIds.length, "device")}`,
			async (onProgress) => {
				ledger.list.prepare();
				await letScreenDraw();
				return changeInTurns(ledger, deviceIds, change, onProgress);
			},
		);
		report(batch, turns);
	});
}
