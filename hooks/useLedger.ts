import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useSyncExternalStore } from "react";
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

/** For what costs a pass over the ledger: a covered screen keeps its last value, and catches up when it is back. */
export function useLedgerInFront<Value>(
	select: (ledger: Ledger) => Value,
): Value {
	const isInFront = useIsFocused();
	const shown = useRef<{ value: Value }>(undefined);
	const value = useSyncExternalStore(
		isInFront ? ledger.store.subscribe : NEVER,
		() => (isInFront || !shown.current ? select(ledger) : shown.current.value),
	);
	useEffect(() => {
		shown.current = { value };
	}, [value]);
	return value;
}
