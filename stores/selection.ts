import sumBy from "lodash/sumBy";
import { create } from "zustand";
import { ledger } from "@/config/ledger";
import type { ListRow } from "@/services/ledger/deviceList";
import { dismissToast, showToast, useToast } from "@/stores/toast";
import { groupDigits } from "@/utils/text";

type DeviceIds = readonly string[];

type SelectionState = {
	/** In the order of their choosing. Undefined while nothing is being selected. */
	ids?: ReadonlySet<string>;
	/** What each action that has run on it was given. With any, it is spent. */
	runs: readonly DeviceIds[];
	/** A spent selection that has ended by itself, for the next one to offer. */
	last?: ReadonlySet<string>;
};

const NONE: SelectionState = { ids: undefined, runs: [], last: undefined };

export const isSpent = ({ runs }: SelectionState) => runs.length > 0;

/** Devices to act on. Once spent it serves further actions, but never grows: the next job starts a new one. */
function createSelection() {
	const use = create<SelectionState>(() => NONE);
	let offer: (() => void) | undefined;

	function withdrawOffer() {
		if (offer && useToast.getState().toast?.action?.onPress === offer)
			dismissToast();
	}

	function start(deviceIds: DeviceIds, last: Iterable<string> = []) {
		const ids = new Set(deviceIds);
		use.setState({ ...NONE, ids });
		const former = [...last];
		if (former.every((id) => ids.has(id))) return;
		offer = () => {
			dismissToast();
			use.setState(({ ids = [] }) => ({ ids: new Set([...former, ...ids]) }));
		};
		showToast("New selection", {
			staysOnScreen: true,
			action: {
				label: `Add to the last ${groupDigits(former.length)}`,
				onPress: offer,
			},
		});
	}

	/** Starts a selection if there is none. A device that was unticked by a slip may come back to a spent one. */
	function add(deviceIds: DeviceIds) {
		const { ids = [], runs, last } = use.getState();
		const spent = runs[0] && new Set(runs[0]);
		if (spent && !deviceIds.every((id) => spent.has(id))) start(deviceIds, ids);
		else if (last && deviceIds.length > 0) start(deviceIds, last);
		else use.setState({ ids: new Set([...ids, ...deviceIds]) });
	}

	function keep(isKept: (id: string) => boolean) {
		use.setState(({ ids }) => ({
			ids: ids && new Set([...ids].filter(isKept)),
		}));
	}

	return {
		use,
		add,
		keep,
		addAll(deviceIds: DeviceIds) {
			const state = use.getState();
			if (isSpent(state)) start(deviceIds, state.ids);
			else add(deviceIds);
		},
		remove: (deviceId: string) => keep((id) => id !== deviceId),
		/** An action has run on these, the selection's devices. */
		spend(deviceIds: DeviceIds) {
			withdrawOffer();
			use.setState(({ runs }) => ({ runs: [...runs, deviceIds] }));
		},
		end() {
			withdrawOffer();
			use.setState(NONE);
		},
		endIfSpent() {
			const state = use.getState();
			if (isSpent(state)) use.setState({ ...NONE, last: state.ids });
		},
	};
}

export type Selection = ReturnType<typeof createSelection>;

export const listSelection = createSelection();
export const scanSelection = createSelection();
const SELECTIONS = [listSelection, scanSelection];

export const {
	use: useSelection,
	add: select,
	end: endSelection,
} = listSelection;

/** In the list's order, which labels and exports follow. Any that have been deleted come last. */
export function selectedIds(): string[] {
	const rest = new Set(useSelection.getState().ids);
	const ids = ledger.list.search("").map(({ device }) => device.id);
	return ids.filter((id) => rest.delete(id)).concat(Array.from(rest));
}

/** How many of the selected devices the list does not show. */
export const hiddenAmong = (
	ids: SelectionState["ids"],
	rows: readonly ListRow[],
) =>
	ids ? ids.size - sumBy(rows, ({ device }) => Number(ids.has(device.id))) : 0;

export function toggleSelected(deviceId: string): void {
	if (useSelection.getState().ids?.has(deviceId))
		listSelection.remove(deviceId);
	else select([deviceId]);
}

/** For the Undo of an action. The very array that it was given tells its run from any other, however late. */
export function unspend(deviceIds: DeviceIds): void {
	for (const { use } of SELECTIONS)
		use.setState(({ runs }) => ({
			runs: runs.filter((run) => run !== deviceIds),
		}));
}

export function unselectDeleted(): void {
	for (const { keep } of SELECTIONS)
		keep((id) => ledger.store.get("devices", id) !== undefined);
}
