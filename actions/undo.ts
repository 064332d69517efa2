import { remarksOn } from "@/actions/remarks";
import { ledger } from "@/config/ledger";
import { undoInTurns } from "@/services/ledger/longBatch";
import {
	NO_LONGER_UNDOABLE,
	type Recorded,
	recordAct,
	type Undone,
	undoAct,
} from "@/services/ledger/undo";
import { runReported, withProgress } from "@/stores/job";
import {
	addRecentChange,
	markUndone,
	type RecentChange,
	recentChange,
} from "@/stores/recentChanges";
import { unselectDeleted } from "@/stores/selection";
import { dismissToast, showToast, tryOrReport, useToast } from "@/stores/toast";
import { Refusal } from "@/utils/failure";
import { countOf, dotted } from "@/utils/text";

export function describeUndone({ undone, skipped, remark }: Undone): string {
	if (skipped === 0) return dotted("Undone", remark);
	if (undone === 0) return "Not undone: it has changed since";
	return dotted(
		`Undone, but for ${countOf(skipped, "device that has", "devices that have")} changed since`,
		remark,
	);
}

/** An Undo that took nothing back stays on offer: it may work once a later act is undone. */
function settle({ id, onUndone }: RecentChange, undone: Undone): string {
	const verdict = describeUndone(undone);
	if (undone.undone > 0) {
		markUndone(id, verdict);
		unselectDeleted();
		onUndone?.();
	}
	return verdict;
}

/** Takes back an act of one turn, and says how that went. It throws if it fails. */
export function undoAtOnce(changeId: number): string {
	const change = recentChange(changeId);
	const [undo] = change?.undos ?? [];
	if (!change || !undo) throw new Refusal(NO_LONGER_UNDOABLE);
	return settle(change, undoAct(ledger, undo));
}

/** Takes back a recent act, and shows how that went. */
export function undoChange(changeId: number): void {
	const change = recentChange(changeId);
	if (!change || change.undos.length <= 1) {
		tryOrReport(() => showToast(undoAtOnce(changeId)));
		return;
	}
	void runReported(async () => {
		const undone = await withProgress("Undoing", (onProgress) =>
			undoInTurns(ledger, change.undos, onProgress),
		);
		showToast(settle(change, undone));
	});
}

export type ActOptions = {
	/** Called once any of the act has been taken back, from wherever. */
	onUndone?: () => void;
	/** A card shows the act and its Undo, so it needs a message only for a remark. */
	hasCard?: boolean;
};

/**
 * Every act that has an Undo passes through here: it gets its message, and its place in Recent changes.
 * It is one turn, unless it was long. Gives its ID there, if it changed anything.
 */
export function offerUndo(
	description: string,
	turns: readonly Recorded[],
	{ onUndone, hasCard }: ActOptions = {},
): number | undefined {
	const undos = turns.flatMap(({ undo }) => undo ?? []);
	if (undos.length === 0) return undefined;
	const remarks = remarksOn(turns.flatMap(({ changes }) => changes));
	const message = dotted(description, ...remarks);
	const changeId = addRecentChange({ message, undos, onUndone });
	if (!hasCard) {
		const action = { label: "Undo", onPress: () => undoChange(changeId) };
		showToast(message, { action, changeId });
	} else if (remarks.length > 0) showToast(message);
	// An earlier act's Undo would be taken for the card's.
	else if (!useToast.getState().toast?.isFailure) dismissToast();
	return changeId;
}

/** Does one act of the user's, and offers Undo if it changed anything. It throws, so that a panel can show the failure beside the text that it keeps. */
export function saveWithUndo<Result>(
	act: () => Result,
	describe: (result: Result) => string,
	options?: ActOptions,
): Result {
	const recorded = recordAct(ledger, act);
	if (recorded.undo) offerUndo(describe(recorded.result), [recorded], options);
	return recorded.result;
}

/** `saveWithUndo` for a tap with no panel. Gives nothing if it failed, which it reports. */
export function doWithUndo<Result>(
	act: () => Result,
	describe: (result: Result) => string,
	options?: ActOptions,
): { result: Result } | undefined {
	return tryOrReport(() => ({ result: saveWithUndo(act, describe, options) }));
}
