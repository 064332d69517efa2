import { Platform } from "react-native";
import { createMMKV } from "react-native-mmkv";
import type { Storage } from "@/services/storage/storedLedger";

export function openLedgerStorage(): Storage {
	const first = createMMKV({ id: "ledger-a" });
	return {
		// A browser's writes are atomic and its quota is small, so one instance serves there.
		instances:
			Platform.OS === "web" ? [first] : [first, createMMKV({ id: "ledger-b" })],
		marker: createMMKV({ id: "ledger-marker" }),
	};
}

/** For what is no loss to forget, such as the camera's zoom. It is kept apart from the ledger. */
export const preferences = createMMKV({ id: "preferences" });
