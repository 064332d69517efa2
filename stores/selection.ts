import { create } from "zustand";
import { ledger } from "@/config/ledger";

/** The IDs of the devices that are selected on the list. Undefined while nothing is being selected. */
export const useSelection = create<{ ids?: ReadonlySet<string> }>(() => ({}));

/** In the list's order, which labels and exports follow. Any that have been deleted come last. */
export function selectedIds(): string[] {
	const rest = new Set(useSelection.getState().ids);
	const ids = ledger.list.search("").map(({ device }) => device.id);
	return ids.filter((id) => rest.delete(id)).concat(Array.from(rest));
}

/** Adds to the selection, and starts one if there is none. */
export function select(deviceIds: readonly string[]): void {
	useSelection.setState(({ ids = [] }) => ({
		ids: new Set([...ids, ...deviceIds]),
	}));
}

export function toggleSelected(deviceId: string): void {
	const ids = new Set(useSelection.getState().ids);
	if (!ids.delete(deviceId)) ids.add(deviceId);
	useSelection.setState({ ids });
}

export function endSelection(): void {
	useSelection.setState({ ids: undefined });
}

export function unselectDeleted(): void {
	useSelection.setState(({ ids }) => ({
		ids:
			ids && new Set([...ids].filter((id) => ledger.store.get("devices", id))),
	}));
}
