import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { dropKeptUndo, undoKeptAct } from "@/services/ledger/keptUndo";
import type { Ledger } from "@/services/ledger/ledger";
import { NO_LONGER_UNDOABLE } from "@/services/ledger/undo";
import { Refusal } from "@/utils/failure";

export const IMPORT_UNDO = "import";

const OFFERED_DAYS = 30;

/** The import that can be undone, if there is one. */
export function lastImport(ledger: Ledger) {
	const kept = ledger.store.get("keptUndos", IMPORT_UNDO);
	return kept && differenceInCalendarDays(ledger.now(), kept.at) <= OFFERED_DAYS
		? kept
		: undefined;
}

/** It holds the values that the import replaced, which nothing can use once it is no longer offered. */
export function dropExpiredImportUndo(ledger: Ledger): void {
	if (!lastImport(ledger)) dropKeptUndo(ledger, IMPORT_UNDO);
}

export function undoImport(ledger: Ledger) {
	if (!lastImport(ledger)) throw new Refusal(NO_LONGER_UNDOABLE);
	return undoKeptAct(ledger, IMPORT_UNDO);
}
