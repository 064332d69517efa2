import { type FieldTable, fieldTableOf } from "@/domain/device/ownFields";
import { SETTINGS_ID, type Settings } from "@/domain/settings";
import {
	createDeviceIndex,
	type DeviceIndex,
} from "@/services/ledger/deviceIndex";
import {
	createDeviceList,
	type DeviceList,
} from "@/services/ledger/deviceList";
import type { LedgerStore } from "@/services/storage/store";

/** What every operation works on: the store, its indexes, a clock and a source of IDs. */
export type Ledger = {
	store: LedgerStore;
	index: DeviceIndex;
	list: DeviceList;
	settings(): Settings;
	/** The same table until an own field changes. */
	fields(): FieldTable;
	now(): Date;
	newId(): string;
	/** An Undo works only in the era of its act. */
	undoEra: number;
};

export function createLedger({
	store,
	now,
	newId,
}: Pick<Ledger, "store" | "now" | "newId">): Ledger {
	// Every way of filling a store includes the settings row.
	const settings = () => store.get("settings", SETTINGS_ID) as Settings;
	let built: { from: unknown; table: FieldTable } | undefined;
	function fields(): FieldTable {
		const from = store.list("ownFields");
		if (built?.from !== from) built = { from, table: fieldTableOf(from) };
		return built.table;
	}
	const ledger: Ledger = {
		store,
		index: createDeviceIndex(store),
		list: createDeviceList(store, () => settings().sortKey),
		settings,
		fields,
		now,
		newId,
		undoEra: 0,
	};
	store.subscribe((changes) => {
		if (changes === "replaced") ledger.undoEra++;
	});
	return ledger;
}
