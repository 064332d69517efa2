import partition from "lodash/partition";
import { create } from "zustand";
import { ledger } from "@/config/ledger";
import type { Moment } from "@/domain/days";
import { removeUnusedFiles } from "@/services/ledger/photoFiles";
import { canUndo, filesHeldBy, type Undo } from "@/services/ledger/undo";
import { photoFiles } from "@/services/platform/photoFiles";
import { dismissToast, useToast } from "@/stores/toast";

export type RecentChange = {
	id: number;
	message: string;
	at: Moment;
	era: Undo["era"];
	/** One for each turn of the act, until it is undone. */
	undos: readonly Undo[];
	/** What its Undo came to, once that has taken anything back. */
	verdict?: string;
	onUndone?: () => void;
};

export const MOST_RECENT_CHANGES = 20;

export const launchedAt: Moment = ledger.now().toISOString();

/** The acts since the launch, the newest first. */
export const useRecentChanges = create<{ changes: RecentChange[] }>(() => ({
	changes: [],
}));

const recent = () => useRecentChanges.getState().changes;

export const recentChange = (id: number | undefined) =>
	recent().find((change) => change.id === id);

const filesOf = (changes: readonly RecentChange[]) =>
	changes.flatMap(({ undos }) => undos.flatMap(filesHeldBy));

/** A deleted photo's file goes with the last Undo that could bring it back. */
function keep(changes: RecentChange[], dropped: RecentChange[]): void {
	useRecentChanges.setState({ changes });
	const offered = useToast.getState().toast?.changeId;
	if (dropped.some(({ id }) => id === offered)) dismissToast();
	void removeUnusedFiles(ledger, photoFiles, filesOf(dropped));
}

let lastId = 0;

export function addRecentChange(
	act: Omit<RecentChange, "id" | "at" | "era">,
): number {
	const at = ledger.now().toISOString();
	const all = [{ ...act, id: ++lastId, at, era: ledger.undoEra }, ...recent()];
	keep(all.slice(0, MOST_RECENT_CHANGES), all.slice(MOST_RECENT_CHANGES));
	return lastId;
}

/** It stays listed, so that no other Undo moves under the finger. */
export function markUndone(id: number, verdict: string): void {
	useRecentChanges.setState({
		changes: recent().map((change) =>
			change.id === id ? { ...change, undos: [], verdict } : change,
		),
	});
}

ledger.store.subscribe(() => {
	const [live, ended] = partition(recent(), (act) => canUndo(ledger, act));
	if (ended.length > 0) keep(live, ended);
});
