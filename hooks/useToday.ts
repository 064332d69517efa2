import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { ledger } from "@/config/ledger";
import { type Day, localDay } from "@/domain/days";

// A poll, because a timer set for midnight misses a change of the clock or the time zone.
const LOOK_EVERY_MS = 30_000;

function onDayChange(listener: () => void): () => void {
	const subscription = AppState.addEventListener("change", listener);
	const timer = setInterval(listener, LOOK_EVERY_MS);
	return () => {
		subscription.remove();
		clearInterval(timer);
	};
}

/** Follows midnight, and catches up at once when the app comes back to the front. */
export function useToday(): Day {
	return useSyncExternalStore(onDayChange, () => localDay(ledger.now()));
}
