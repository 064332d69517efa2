import { type Device, isActive } from "@/domain/device/device";
import { normaliseMac } from "@/domain/device/network";
import { qrKey, spellingKey } from "@/domain/device/qrId";
import type { CodeIndex } from "@/domain/scan/scan";
import type { LedgerStore } from "@/services/storage/store";

export type DeviceIndex = CodeIndex & {
	/** Devices that are not Discarded. */
	activeCount(): number;
};

/** Devices by a key that several may share. It is built when first asked. */
function keyedDevices(
	store: LedgerStore,
	keyOf: (device: Device) => string | null,
) {
	let byKey: Map<string, Device[]> | undefined;

	function insert(device: Device): void {
		const key = keyOf(device);
		if (key === null) return;
		const holders = byKey?.get(key);
		if (holders) holders.push(device);
		else byKey?.set(key, [device]);
	}

	function remove(device: Device): void {
		const key = keyOf(device);
		if (key === null) return;
		const others = byKey?.get(key)?.filter(({ id }) => id !== device.id);
		if (others?.length) byKey?.set(key, others);
		else byKey?.delete(key);
	}

	store.watch((changes) => {
		if (changes === "replaced") byKey = undefined;
		if (changes === "replaced" || !byKey) return;
		for (const { table, before, after } of changes) {
			if (table !== "devices") continue;
			if (before) remove(before);
			if (after) insert(after);
		}
	});

	return (key: string): readonly Device[] => {
		if (!byKey) {
			byKey = new Map();
			for (const device of store.list("devices")) insert(device);
		}
		return byKey.get(key) ?? [];
	};
}

/** Answers that must not cost more as the ledger grows. */
export function createDeviceIndex(store: LedgerStore): DeviceIndex {
	const withQrKey = keyedDevices(store, ({ qrId }) => qrKey(qrId));
	const withSerial = keyedDevices(
		store,
		({ serial }) => serial && qrKey(serial),
	);
	const withMac = keyedDevices(store, ({ mac }) => mac);
	let active: number | undefined;

	store.watch((changes) => {
		if (changes === "replaced") active = undefined;
		if (changes === "replaced" || active === undefined) return;
		for (const { table, before, after } of changes) {
			if (table === "devices")
				active += Number(isActive(after)) - Number(isActive(before));
		}
	});

	return {
		byQrId(qrId) {
			// An older ledger can hold twins: two IDs that only today's key makes equal.
			const holders = withQrKey(qrKey(qrId));
			if (!holders[1]) return holders[0];
			return (
				holders.find((twin) => spellingKey(twin.qrId) === spellingKey(qrId)) ??
				holders[0]
			);
		},
		bySerial: (serial) => withSerial(qrKey(serial)),
		byMac(text) {
			const mac = normaliseMac(text.trim());
			return mac ? withMac(mac) : [];
		},
		activeCount() {
			active ??= store.list("devices").filter(isActive).length;
			return active;
		},
	};
}
