import { useSyncExternalStore } from "react";
import { ledger } from "@/config/ledger";
import type { Ledger } from "@/services/ledger/ledger";

/** Redraws when the selected value changes. Select what the ledger holds, or a primitive: never a new object. */
export function useLedger<Value>(select: (ledger: Ledger) => Value): Value {
	return useSyncExternalStore(ledger.store.subscribe, () => select(ledger));
}

export const useSettings = () => useLedger(({ settings }) => settings());

export const useDevice = (id: string) =>
	useLedger(({ store }) => store.get("devices", id));
