import { create } from "zustand";

/** The IDs of the devices that are selected on the list. Undefined while nothing is being selected. */
export const useSelection = create<{ ids?: ReadonlySet<string> }>(() => ({}));

export const selectedIds = (): string[] => [
	...(useSelection.getState().ids ?? []),
];

/** Adds to the selection, and starts one if there is none. */
export function select(deviceIds: readonly string[]): void {
	useSelection.setState({ ids: new Set(selectedIds().concat(deviceIds)) });
}

export function toggleSelected(deviceId: string): void {
	const ids = new Set(useSelection.getState().ids);
	if (!ids.delete(deviceId)) ids.add(deviceId);
	useSelection.setState({ ids });
}

export function endSelection(): void {
	useSelection.setState({ ids: undefined });
}
