import { Platform } from "react-native";
import { createMMKV } from "react-native-mmkv";
import { storeFileBytes } from "@/services/platform/storeFile";
import type { Instance } from "@/services/storage/instance";
import type { Storage } from "@/services/storage/storedLedger";

function openInstance(id: string): Instance {
	const mmkv = createMMKV({ id });
	return {
		getString: (key) => mmkv.getString(key),
		set: (key, value) => mmkv.set(key, value),
		remove: (key) => mmkv.remove(key),
		getAllKeys: () => mmkv.getAllKeys(),
		clearAll: () => mmkv.clearAll(),
		trim: () => mmkv.trim(),
		fileBytes: () => storeFileBytes(id),
	};
}

export function openLedgerStorage(): Storage {
	const first = openInstance("ledger-a");
	return {
		// A browser's writes are atomic and its quota is small, so one instance serves there.
		instances:
			Platform.OS === "web" ? [first] : [first, openInstance("ledger-b")],
		marker: openInstance("ledger-marker"),
	};
}

/** For what is no loss to forget, such as the camera's zoom. It is kept apart from the ledger. */
export const preferences = createMMKV({ id: "preferences" });
