import sortBy from "lodash/sortBy";
import {
	entryPrefixOf,
	type HistoryEntry,
	revisionOfEntry,
} from "@/domain/device/history";
import type { Ledger } from "@/services/ledger/ledger";
import { partOf } from "@/services/storage/tables";

/** A device's history, the newest first. */
export function historyOf({ store }: Ledger, deviceId: string): HistoryEntry[] {
	if (!store.get("devices", deviceId)?.revision) return [];
	const prefix = entryPrefixOf(deviceId);
	const entries = store
		.listPart("history", partOf("history", deviceId))
		.filter((entry) => entry.id.startsWith(prefix));
	return sortBy(entries, (entry) => -revisionOfEntry(entry));
}
