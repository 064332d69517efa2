import { isActive } from "@/domain/device/device";
import { normaliseMac } from "@/domain/device/network";
import { qrKey, spellingKey } from "@/domain/device/qrId";
import type { CodeIndex } from "@/domain/scan/scan";
import { keyedRows } from "@/services/ledger/keyedRows";
import type { LedgerStore } from "@/services/storage/store";
import {
	deviceIdIn,
	partOf,
	perTable,
	type Rows,
	specOf,
	type Table,
} from "@/services/storage/tables";

export type DeviceIndex = CodeIndex & {
	/** Devices that are not Discarded. */
	activeCount(): number;
	/** Their IDs. It takes one pass, where asking for each device would make its key again. */
	sharingASerial(): Set<string>;
	/** A device's rows in a table that goes with it, or its notes in the open round. */
	rowsOf<Name extends Table>(
		table: Name,
		deviceId: string,
	): readonly Rows[Name][];
};

/** Answers that must not cost more as the ledger grows. */
export function createDeviceIndex(store: LedgerStore): DeviceIndex {
	const qrKeys = keyedRows(store, "devices", ({ qrId }) => qrKey(qrId));
	const serials = keyedRows(
		store,
		"devices",
		({ serial }) => serial && qrKey(serial),
	);
	const macs = keyedRows(store, "devices", ({ mac }) => mac);
	const byDevice = perTable((table) => keyedRows(store, table, deviceIdIn));
	let active: number | undefined;

	store.watch("devices", (change) => {
		if (change === "replaced") active = undefined;
		else if (active !== undefined)
			active +=
				Number(isActive(change.after)) - Number(isActive(change.before));
	});

	return {
		byQrId(qrId) {
			// An older ledger can hold twins: two IDs that only today's key makes equal.
			const holders = qrKeys.with(qrKey(qrId));
			if (!holders[1]) return holders[0];
			return (
				holders.find((twin) => spellingKey(twin.qrId) === spellingKey(qrId)) ??
				holders[0]
			);
		},
		bySerial: (serial) => serials.with(qrKey(serial)),
		sharingASerial: serials.sharers,
		byMac(text) {
			const mac = normaliseMac(text.trim());
			return mac ? macs.with(mac) : [];
		},
		rowsOf<Name extends Table>(table: Name, deviceId: string) {
			const rows = specOf(table).partOf
				? store
						.listPart(table, partOf(table, deviceId))
						.filter((row) => deviceIdIn(row) === deviceId)
				: byDevice[table].with(deviceId);
			return rows as readonly Rows[Name][];
		},
		activeCount() {
			active ??= store.list("devices").filter(isActive).length;
			return active;
		},
	};
}
