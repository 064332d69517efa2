import { type Device, isActive } from "@/domain/device";
import { qrKey } from "@/domain/qrId";
import type { LedgerStore } from "@/services/storage/store";

export type DeviceIndex = {
	byQrId(qrId: string): Device | undefined;
	/** Devices that are not Discarded. */
	activeCount(): number;
};

/** Answers that must not cost more as the ledger grows. Each is built when first asked for. */
export function createDeviceIndex(store: LedgerStore): DeviceIndex {
	let byKey: Map<string, Device> | undefined;
	let active: number | undefined;

	store.watch((changes) => {
		if (changes === "replaced") {
			byKey = active = undefined;
			return;
		}
		for (const { table, before, after } of changes) {
			if (table !== "devices") continue;
			if (before) byKey?.delete(qrKey(before.qrId));
			if (after) byKey?.set(qrKey(after.qrId), after);
			if (active !== undefined)
				active += Number(isActive(after)) - Number(isActive(before));
		}
	});

	return {
		byQrId(qrId) {
			byKey ??= new Map(
				store.list("devices").map((device) => [qrKey(device.qrId), device]),
			);
			return byKey.get(qrKey(qrId));
		},
		activeCount() {
			active ??= store.list("devices").filter(isActive).length;
			return active;
		},
	};
}
