import type { Device } from "@/domain/device/device";
import { editDevice } from "@/services/ledger/devices";
import type { Ledger } from "@/services/ledger/ledger";

/** Writes one device's share of a batch, or nothing where it has none. Gives whether it changed anything. */
export type BatchChange = (device: Device) => boolean;

/** In devices. `deleted` had left the ledger by the time of the batch. */
export type Batch = { changed: number; unchanged: number; deleted: number };

export const editing =
	(ledger: Ledger, fields: Parameters<typeof editDevice>[2]): BatchChange =>
	(device) =>
		editDevice(ledger, device.id, fields, "batch") !== device;

/** The devices that are still in the ledger. */
export function devicesWithIds(
	{ store }: Ledger,
	deviceIds: Iterable<string>,
): Device[] {
	return Array.from(deviceIds, (id) => store.get("devices", id)).filter(
		(device) => device !== undefined,
	);
}

/** Changes them all in one transaction, or none. */
export function changeDevices(
	ledger: Ledger,
	deviceIds: readonly string[],
	change: BatchChange,
): Batch {
	const devices = devicesWithIds(ledger, deviceIds);
	const changed = ledger.store.transaction(() => devices.filter(change).length);
	return {
		changed,
		unchanged: devices.length - changed,
		deleted: deviceIds.length - devices.length,
	};
}
