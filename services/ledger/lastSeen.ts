import isEqual from "lodash/isEqual";
import type { Moment } from "@/domain/days";
import { lastSeenAfter } from "@/domain/round/lastSeen";
import type { Round, RoundResult } from "@/domain/round/round";
import type { Ledger } from "@/services/ledger/ledger";
import { noteOn } from "@/services/ledger/roundMembership";
import { derivedTables } from "@/services/storage/upgrades";

/** Adds a round that has just finished to each of its devices' summaries. */
export function addToLastSeen(
	{ store }: Ledger,
	{ id, rows }: RoundResult,
): void {
	for (const row of rows) {
		if (!row.deviceId || !store.get("devices", row.deviceId)) continue;
		const seen = lastSeenAfter(store.get("lastSeen", row.deviceId), id, row);
		if (seen) store.put("lastSeen", seen);
	}
}

/** Reads every finished round, so it is for when one has been deleted. */
export function rebuildLastSeen({ store }: Ledger): void {
	const { lastSeen } = derivedTables(store);
	const kept = new Set(lastSeen.map(({ deviceId }) => deviceId));
	for (const { deviceId } of store.list("lastSeen")) {
		if (!kept.has(deviceId)) store.delete("lastSeen", deviceId);
	}
	for (const seen of lastSeen) {
		if (!isEqual(seen, store.get("lastSeen", seen.deviceId)))
			store.put("lastSeen", seen);
	}
}

/** When the open round saw the device, also where it is outside that round or has left it since. */
function seenInOpenRoundAt(ledger: Ledger, deviceId: string) {
	const check =
		ledger.store.get("checks", deviceId) ??
		noteOn(ledger, "Removed", deviceId)?.check;
	return check?.checkedAt ?? noteOn(ledger, "AlsoSeen", deviceId)?.row.at;
}

export function lastCheckedAt(ledger: Ledger, deviceId: string): Moment | null {
	return (
		seenInOpenRoundAt(ledger, deviceId) ??
		ledger.store.get("lastSeen", deviceId)?.checkedAt ??
		null
	);
}

/** When a device that a finished round did not find was last checked, if that was after the round. */
export function turnedUpAt(
	ledger: Ledger,
	{ finishedAt }: Round,
	deviceId: string,
): Moment | undefined {
	const seenNow = seenInOpenRoundAt(ledger, deviceId);
	if (seenNow) return seenNow;
	const seen = ledger.store.get("lastSeen", deviceId);
	if (!seen?.checkedAt || !finishedAt) return undefined;
	// The times decide only where it has gone missing again: the clock may have been wrong.
	return !seen.missingIn || seen.checkedAt > finishedAt
		? seen.checkedAt
		: undefined;
}

/** The latest finished round that covered the device, if that did not find it and it has not been checked since. */
export function roundThatMissed(
	ledger: Ledger,
	deviceId: string,
): Round | undefined {
	const missingIn = ledger.store.get("lastSeen", deviceId)?.missingIn;
	return missingIn && !seenInOpenRoundAt(ledger, deviceId)
		? ledger.store.get("rounds", missingIn)
		: undefined;
}
