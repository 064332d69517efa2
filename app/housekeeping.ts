import attempt from "lodash/attempt";
import debounce from "lodash/debounce";
import noop from "lodash/noop";
import once from "lodash/once";
import { AppState } from "react-native";
import { fetchOnDemandCode } from "@/app/onDemand";
import { startPhotoCare } from "@/components/photo/photoCare";
import { ledger, storedLedger } from "@/config/ledger";
import { dropExpiredImportUndo } from "@/services/import/importUndo";
import { clearInbox } from "@/services/platform/pickDocument";
import { clearOutbox } from "@/services/platform/share";
import { watchForChanges } from "@/stores/backupHabit";
import { useRunningJob } from "@/stores/job";
import { afterPaint } from "@/utils/afterPaint";
import { restIfDue } from "@/utils/progress";

const QUIET_MS = 3000;

// A compaction that fails loses nothing: the journal stays, and the next quiet moment tries again.
const compact = () => attempt(storedLedger.compact);

const tend = () => storedLedger.tend(restIfDue).catch(noop);

/** Starts the work that waits for the first screen and for quiet moments. Returns how to stop it. */
export function startHousekeeping(): () => void {
	let stopPhotoCare = noop;
	const cancelStart = afterPaint(() => {
		attempt(clearOutbox);
		attempt(clearInbox);
		fetchOnDemandCode();
		stopPhotoCare = startPhotoCare();
	});

	const tendOnce = once(tend);
	const tidyWhenQuiet = debounce(() => {
		// A write would make a long job fail.
		if (!useRunningJob.getState().job) attempt(dropExpiredImportUndo, ledger);
		if (storedLedger.journalIsLong()) compact();
		void tendOnce();
	}, QUIET_MS);
	const unsubscribe = ledger.store.subscribe((changes) => {
		if (changes === "replaced") void tend();
		tidyWhenQuiet();
	});
	const stopWatching = watchForChanges();
	const appState = AppState.addEventListener("change", (state) => {
		if (state === "background") compact();
	});
	tidyWhenQuiet();

	return () => {
		cancelStart();
		tidyWhenQuiet.cancel();
		unsubscribe();
		stopWatching();
		stopPhotoCare();
		appState.remove();
	};
}
