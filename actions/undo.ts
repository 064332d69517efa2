import { ledger } from "@/config/ledger";
import { removeUnusedFiles } from "@/services/ledger/photoFiles";
import {
	canUndo,
	filesHeldBy,
	recordAct,
	type Undo,
	type Undone,
	undoAct,
} from "@/services/ledger/undo";
import { photoFiles } from "@/services/platform/photoFiles";
import { dismissToast, showToast, tryOrReport } from "@/stores/toast";
import { countOf } from "@/utils/text";

export function describeUndone({ undone, skipped }: Undone): string {
	if (skipped === 0) return "Undone";
	if (undone === 0) return "Not undone: it has changed since";
	return `Undone, but for ${countOf(skipped, "device that has", "devices that have")} changed since`;
}

/** Says what was done, with Undo beside it on whichever screen is in front. */
export function offerUndo(
	message: string,
	undo: Undo,
	takeBack = () =>
		tryOrReport(() => showToast(describeUndone(undoAct(ledger, undo)))),
): void {
	const stopWatching = ledger.store.subscribe(() => {
		if (!canUndo(ledger, undo)) dismissToast();
	});
	showToast(message, {
		action: { label: "Undo", onPress: takeBack },
		onGone() {
			stopWatching();
			void removeUnusedFiles(ledger, photoFiles, filesHeldBy(undo));
		},
	});
}

/** Does one act of the user's, and offers Undo if it changed anything. Gives nothing if it failed, which it reports. */
export function doWithUndo<Result>(
	act: () => Result,
	describe: (result: Result) => string,
): { result: Result } | undefined {
	return tryOrReport(() => {
		const { result, undo } = recordAct(ledger, act);
		if (undo) offerUndo(describe(result), undo);
		return { result };
	});
}
