import { ledger } from "@/config/ledger";
import { undoInTurns } from "@/services/ledger/longBatch";
import { removeUnusedFiles } from "@/services/ledger/photoFiles";
import {
	canUndo,
	filesHeldBy,
	type Recorded,
	recordAct,
	type Undone,
	undoAct,
} from "@/services/ledger/undo";
import { photoFiles } from "@/services/platform/photoFiles";
import { runReported, withProgress } from "@/stores/job";
import { dismissToast, showToast, tryOrReport } from "@/stores/toast";
import { countOf } from "@/utils/text";

export function describeUndone({ undone, skipped }: Undone): string {
	if (skipped === 0) return "Undone";
	if (undone === 0) return "Not undone: it has changed since";
	return `Undone, but for ${countOf(skipped, "device that has", "devices that have")} changed since`;
}

export type ActOptions = {
	/** Called once any of the act has been taken back, from wherever. */
	onUndone?: () => void;
};

/** Every act that has an Undo is announced here, if it changed anything. It is one turn, unless it was long. */
export function offerUndo(
	description: string,
	turns: readonly Recorded[],
	{ onUndone }: ActOptions = {},
): void {
	const undos = turns.flatMap(({ undo }) => undo ?? []);
	const [first, second] = undos;
	if (!first) return;
	function report(undone: Undone) {
		showToast(describeUndone(undone));
		if (undone.undone > 0) onUndone?.();
	}
	const takeBack = () =>
		second
			? runReported(() =>
					withProgress("Undoing", (onProgress) =>
						undoInTurns(ledger, undos, onProgress),
					).then(report),
				)
			: tryOrReport(() => report(undoAct(ledger, first)));
	const stopWatching = ledger.store.subscribe(() => {
		if (!canUndo(ledger, first)) dismissToast();
	});
	showToast(description, {
		action: { label: "Undo", onPress: takeBack },
		onGone() {
			stopWatching();
			void removeUnusedFiles(ledger, photoFiles, undos.flatMap(filesHeldBy));
		},
	});
}

/** Does one act of the user's, and offers Undo if it changed anything. Gives nothing if it failed, which it reports. */
export function doWithUndo<Result>(
	act: () => Result,
	describe: (result: Result) => string,
	options?: ActOptions,
): { result: Result } | undefined {
	return tryOrReport(() => {
		const recorded = recordAct(ledger, act);
		if (recorded.undo)
			offerUndo(describe(recorded.result), [recorded], options);
		return recorded;
	});
}
