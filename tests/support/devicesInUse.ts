import type { Device } from "@/domain/device/device";
import { seededDevices } from "@/tests/support/seededDevices";

/** A ledger with no Discarded device, so that labels and rounds take all of it. */
export const devicesInUse = (count: number, seed?: number): Device[] =>
	seededDevices(count, seed).map((device) => ({
		...device,
		status: "InOperation",
		discardedOn: null,
	}));
