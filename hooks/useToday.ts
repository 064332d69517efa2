import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { ledger } from "@/config/ledger";
import { type Day, localDay } from "@/domain/days";

function onReturnToFront(listener: () => void): () => void {
	const subscription = AppState.addEventListener("change", listener);
	return () => subscription.remove();
}

/** Catches up when the app comes back to the front, so that a screen left open overnight does too. */
export function useToday(): Day {
	return useSyncExternalStore(onReturnToFront, () => localDay(ledger.now()));
}
