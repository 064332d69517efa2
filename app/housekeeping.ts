import attempt from "lodash/attempt";
import debounce from "lodash/debounce";
import { AppState } from "react-native";
import { fetchOnDemandCode } from "@/app/onDemand";
import { startPhotoCare } from "@/components/photo/photoCare";
import { ledger, storedLedger } from "@/config/ledger";
import { clearOutbox } from "@/services/platform/share";
import { afterPaint } from "@/utils/afterPaint";

const QUIET_MS = 3000;

// A compact that fails loses nothing: the journal stays, and the next quiet moment tries again.
const compact = () => attempt(storedLedger.compact, ledger.list.order);

/** Starts the work that waits for the first screen and for quiet moments. Returns how to stop it. */
export function startHousekeeping(): () => void {
	attempt(clearOutbox);
	const cancelFetch = afterPaint(fetchOnDemandCode);
	const stopPhotoCare = startPhotoCare();

	const compactWhenQuiet = debounce(
		() =>
			storedLedger.journalIsLong() ? compact() : attempt(storedLedger.repair),
		QUIET_MS,
	);
	const unsubscribe = ledger.store.subscribe(compactWhenQuiet);
	const appState = AppState.addEventListener("change", (state) => {
		if (state === "background") compact();
	});
	compactWhenQuiet();

	return () => {
		cancelFetch();
		compactWhenQuiet.cancel();
		unsubscribe();
		stopPhotoCare();
		appState.remove();
	};
}
