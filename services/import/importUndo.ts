import type { Ledger } from "@/services/ledger/ledger";
import { undoKeptAct } from "@/services/ledger/undo";

export const IMPORT_UNDO = "import";

/** The import that can be undone, if there is one. */
export const lastImport = ({ store }: Ledger) =>
	store.get("keptUndos", IMPORT_UNDO);

export const undoImport = (ledger: Ledger) => undoKeptAct(ledger, IMPORT_UNDO);
