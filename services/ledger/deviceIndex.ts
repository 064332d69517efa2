import { type Device, isActive } from "@/domain/device";
import { qrKey, spellingKey } from "@/domain/qrId";
import type { LedgerStore } from "@/services/storage/store";

export type DeviceIndex = {
	byQrId(qrId: string): Device | undefined;
	/** Devices that are not Discarded. */
	activeCount(): number;
};

// An older ledger can hold twins: two IDs that only today's key makes equal.
function insert(byKey: Map<string, Device[]>, device: Device): void {
	const key = qrKey(device.qrId);
	byKey.set(key, byKey.get(key)?.concat(device) ?? [device]);
}

function remove(byKey: Map<string, Device[]>, device: Device): void {
	const key = qrKey(device.qrId);
	const twins = byKey.get(key)?.filter(({ id }) => id !== device.id);
	if (twins?.length) byKey.set(key, twins);
	else byKey.delete(key);
}

/** Answers that must not cost more as the ledger grows. Each is built when first asked for. */
export function createDeviceIndex(store: LedgerStore): DeviceIndex {
	let byKey: Map<string, Device[]> | undefined;
	let active: number | undefined;

	store.watch((changes) => {
		if (changes === "replaced") {
			byKey = active = undefined;
			return;
		}
		for (const { table, before, after } of changes) {
			if (table !== "devices") continue;
			if (byKey && before) remove(byKey, before);
			if (byKey && after) insert(byKey, after);
			if (active !== undefined)
				active += Number(isActive(after)) - Number(isActive(before));
		}
	});

	return {
		byQrId(qrId) {
			if (!byKey) {
				byKey = new Map();
				for (const device of store.list("devices")) insert(byKey, device);
			}
			const holders = byKey.get(qrKey(qrId));
			if (!holders?.[1]) return holders?.[0];
			return (
				holders.find((twin) => spellingKey(twin.qrId) === spellingKey(qrId)) ??
				holders[0]
			);
		},
		activeCount() {
			active ??= store.list("devices").filter(isActive).length;
			return active;
		},
	};
}
