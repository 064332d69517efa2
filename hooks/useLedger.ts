import { useIsFocused } from "@react-navigation/native";
import { useRef, useSyncExternalStore } from "react";
import { ledger } from "@/config/ledger";
import type { Ledger } from "@/services/ledger/ledger";

/** Redraws when the selected value changes. Select what the ledger holds, or a primitive: never a new object. */
export function useLedger<Value>(select: (ledger: Ledger) => Value): Value {
	return useSyncExternalStore(ledger.store.subscribe, () => select(ledger));
}

export const useSettings = () => useLedger(({ settings }) => settings());

export const useDevice = (id: string) =>
	useLedger(({ store }) => store.get("devices", id));

const NEVER = () => () => {};

/**
 * A covered screen keeps its last value, and catches up when it is back in front. For what costs a pass
 * over the ledger, and for whatever mounts or fills a list: a covered one cannot measure its rows.
 */
export function useLedgerInFront<Value>(
	select: (ledger: Ledger) => Value,
): Value {
	const isInFront = useIsFocused();
	const last = useRef<{ value: Value }>(undefined);
	return useSyncExternalStore(
		isInFront ? ledger.store.subscribe : NEVER,
		() => {
			if (isInFront || !last.current) last.current = { value: select(ledger) };
			return last.current.value;
		},
	);
}
