import {
	BLANK_INPUT,
	type Device,
	type DeviceInput,
} from "@/domain/device/device";
import { initialSettings } from "@/domain/settings";
import { addDevice, editDevice } from "@/services/ledger/devices";
import { createLedger, type Ledger } from "@/services/ledger/ledger";
import { recordAct, undoAct } from "@/services/ledger/undo";
import type { Instance } from "@/services/storage/instance";
import { createMemoryStore } from "@/services/storage/memoryStore";
import type { LedgerStore } from "@/services/storage/store";
import {
	openStoredLedger,
	type Storage,
} from "@/services/storage/storedLedger";
import { emptyTables, type Tables } from "@/services/storage/tables";

export const DOLLARS = { currencySymbol: "$", currencyDecimals: 2 };
const SETTINGS = initialSettings(DOLLARS);

export function tablesWith(devices: Device[] = []): Tables {
	return {
		...emptyTables({ ...SETTINGS, lastQrSeq: devices.length }),
		devices,
	};
}

let lastId = 0;

/** Its clock starts on 6 January 2027, and moves a second each time that it is read. */
function ledgerOn(store: LedgerStore): Ledger {
	let seconds = 0;
	return createLedger({
		store,
		now: () => new Date(Date.UTC(2027, 0, 6, 9, 0, seconds++)),
		newId: () =>
			`00000000-0000-4000-8000-${String(++lastId).padStart(12, "0")}`,
	});
}

export const memoryLedger = (devices: Device[] = []) =>
	ledgerOn(createMemoryStore(tablesWith(devices)));

export const add = (
	ledger: Ledger,
	name: string,
	fields: Partial<DeviceInput> = {},
) => addDevice(ledger, { ...BLANK_INPUT, name, ...fields });

/** Does an act, and gives the function that undoes it. */
export function undoable(ledger: Ledger, act: () => unknown) {
	const { undo } = recordAct(ledger, act);
	return undo && (() => undoAct(ledger, undo));
}

export const setStatus = (
	ledger: Ledger,
	id: string,
	status: Device["status"],
) => editDevice(ledger, id, { status });

/** Like MMKV's, its `file` only grows: it keeps what was removed until it is cleared, and a trim leaves some of that. */
export function mapInstance(values = new Map<string, string>()) {
	const file = [...values.values()];
	const instance: Instance = {
		getString: (key) => values.get(key),
		set(key, value) {
			values.set(key, value);
			file.push(value);
		},
		remove: (key) => values.delete(key),
		getAllKeys: () => [...values.keys()],
		clearAll() {
			values.clear();
			file.length = 0;
		},
		trim() {
			const live = new Set(values.values());
			const left = file.filter((value) => !live.has(value)).join("");
			file.splice(0, file.length, ...live, left.slice(-2000));
		},
		fileBytes: () => file.reduce((sum, { length }) => sum + length, 0),
	};
	return { ...instance, values, file };
}

/** The same instance, which like a browser's refuses to grow by more than `room` characters. */
export function withRoom(
	instance: ReturnType<typeof mapInstance>,
	room: number,
) {
	const size = () => [...instance.values].flat().join("").length;
	const quota = size() + room;
	return {
		...instance,
		set(key: string, value: string) {
			const growth =
				value.length - (instance.getString(key)?.length ?? -key.length);
			if (size() + growth > quota)
				throw new Error("Failed to execute 'setItem'");
			instance.set(key, value);
		},
	};
}

export const mapStorage = (instances = 2) =>
	({
		instances: Array.from({ length: instances }, () => mapInstance()),
		marker: mapInstance(),
	}) as any;

/** Opens the storage as a launch of the app does. */
export function launch(storage: Storage) {
	const stored = openStoredLedger(storage, SETTINGS);
	const ledger = ledgerOn(stored.store);
	return { ledger, stored, compact: stored.compact };
}

/** Every table, in an order that does not depend on how it was stored. */
export function contentsOf({ store }: Pick<Ledger, "store">) {
	const idOf = (row) => row.id ?? row.deviceId;
	return Object.fromEntries(
		Object.keys(tablesWith()).map((table) => [
			table,
			[...store.list(table as keyof Tables)].sort((a, b) =>
				idOf(a) < idOf(b) ? -1 : 1,
			),
		]),
	);
}
