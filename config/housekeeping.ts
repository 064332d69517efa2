import attempt from "lodash/attempt";
import debounce from "lodash/debounce";
import { AppState } from "react-native";
import { ledger, storedLedger } from "@/config/ledger";
import { fetchOnDemandCode } from "@/config/onDemand";
import { startPhotoCare } from "@/config/photos";
import { clearOutbox } from "@/services/platform/share";
import { afterPaint } from "@/utils/afterPaint";

const QUIET_MS = 3000;

// A fold that fails loses nothing: the journal stays, and the next quiet moment tries again.
const fold = () => attempt(storedLedger.fold, ledger.list.order);

/** Starts the work that waits for the first screen and for quiet moments. Returns how to stop it. */
export function startHousekeeping(): () => void {
	attempt(clearOutbox);
	const cancelFetch = afterPaint(fetchOnDemandCode);
	const stopPhotoCare = startPhotoCare();

	const foldWhenQuiet = debounce(
		() =>
			storedLedger.journalIsLong() ? fold() : attempt(storedLedger.repair),
		QUIET_MS,
	);
	const unsubscribe = ledger.store.subscribe(foldWhenQuiet);
	const appState = AppState.addEventListener("change", (state) => {
		if (state === "background") fold();
	});
	foldWhenQuiet();

	return () => {
		cancelFetch();
		foldWhenQuiet.cancel();
		unsubscribe();
		stopPhotoCare();
		appState.remove();
	};
}
