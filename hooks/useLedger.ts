import { useNavigation } from "@react-navigation/native";
import over from "lodash/over";
import {
	type DependencyList,
	useCallback,
	useMemo,
	useRef,
	useSyncExternalStore,
} from "react";
import { ledger } from "@/config/ledger";
import type { Ledger } from "@/services/ledger/ledger";
import type { Table } from "@/services/storage/tables";

/** Redraws when the selected value changes. Select what the ledger holds, or a primitive: never a new object. */
export function useLedger<Value>(select: (ledger: Ledger) => Value): Value {
	return useSyncExternalStore(ledger.store.subscribe, () => select(ledger));
}

export const useSettings = () => useLedger(({ settings }) => settings());

export const useDevice = (id: string) =>
	useLedger(({ store }) => store.get("devices", id));

/**
 * For what costs a pass over the ledger: a covered screen keeps its last value, and catches up when it is back.
 * Being covered does not itself redraw it, which would delay the screen that is opening.
 */
export function useLedgerInFront<Value>(
	select: (ledger: Ledger) => Value,
): Value {
	const navigation = useNavigation();
	const shown = useRef<{ value: Value }>(undefined);
	const subscribe = useCallback(
		(listener: () => void) =>
			over(
				ledger.store.subscribe(listener),
				navigation.addListener("focus", listener),
			),
		[navigation],
	);
	const value = useSyncExternalStore(subscribe, () =>
		navigation.isFocused() || !shown.current
			? select(ledger)
			: shown.current.value,
	);
	// What was drawn, not what was last selected: one tap can change the ledger and then cover the screen.
	shown.current = { value };
	return value;
}

/** What `read` makes of the ledger, worked out again when one of `tables` or `inputs` changes and the screen is in front. */
export function useTables<Value>(
	tables: readonly Table[],
	read: () => Value,
	inputs: DependencyList,
): Value {
	const version = useLedgerInFront(({ store }) => store.versionOf(tables));
	// biome-ignore lint/correctness/useExhaustiveDependencies: the lint checks `inputs` where this is called
	return useMemo(read, [version, ...inputs]);
}

export const useDevicesInFront = () =>
	useLedgerInFront(({ store }) => store.list("devices"));
