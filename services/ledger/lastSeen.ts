import isEqual from "lodash/isEqual";
import max from "lodash/max";
import type { Moment } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { lastSeenAfter } from "@/domain/round/lastSeen";
import { type Placing, placingIn, UNPLACED } from "@/domain/round/placing";
import type { Round, RoundResult } from "@/domain/round/round";
import type { Ledger } from "@/services/ledger/ledger";
import { noteOn } from "@/services/ledger/roundMembership";
import { derivedTables } from "@/services/storage/upgrades";

// The evidence about a device, from the oldest: the finished rounds as `lastSeen` sums them up, with a find among
// them, and then the open round.

/** What the evidence, and an open round's lists, are read from. */
export const ROUND_TABLES = [
	"devices",
	"rounds",
	"checks",
	"roundNotes",
	"finds",
	"lastSeen",
] as const;

/** Adds a round that has just finished to each of its devices' summaries. */
export function addToLastSeen(
	{ store }: Ledger,
	{ id, rows }: RoundResult,
): void {
	for (const row of rows) {
		if (!row.deviceId) continue;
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

export function placingInOpenRound(ledger: Ledger, device: Device): Placing {
	const note = noteOn(ledger, "AlsoSeen", device.id);
	return (
		ledger.store.get("checks", device.id) ??
		(note ? placingIn(note.row, device) : UNPLACED)
	);
}

/** The room that the open round saw the device in, or else the one where the finished rounds leave it misplaced. */
export function lastRoomOf(ledger: Ledger, device: Device): string | null {
	return (
		placingInOpenRound(ledger, device).foundAt ??
		ledger.store.get("lastSeen", device.id)?.misplacedIn ??
		null
	);
}

export function lastCheckedAt(ledger: Ledger, deviceId: string): Moment | null {
	const { store } = ledger;
	return (
		seenInOpenRoundAt(ledger, deviceId) ??
		max([
			store.get("lastSeen", deviceId)?.checkedAt,
			store.get("finds", deviceId)?.at,
		]) ??
		null
	);
}

/** It never goes back past a find, even when that one's round is deleted. */
export function lastFinishedNumber({ store }: Ledger): number {
	const finished = store.list("rounds").filter((it) => it.state === "Finished");
	return (
		max([
			...finished.map(({ number }) => number),
			...store.list("finds").map(({ afterRound }) => afterRound),
		]) ?? 0
	);
}

/** Whether the device has been checked since a finished round, other than by one that has finished too. */
function isFoundSince(ledger: Ledger, round: Round, deviceId: string): boolean {
	const find = ledger.store.get("finds", deviceId);
	return (
		(find !== undefined && find.afterRound >= round.number) ||
		Boolean(seenInOpenRoundAt(ledger, deviceId))
	);
}

/** Whether a device that a finished round did not find has been checked since. */
export function hasTurnedUp(
	ledger: Ledger,
	round: Round,
	deviceId: string,
): boolean {
	if (isFoundSince(ledger, round, deviceId)) return true;
	const seen = ledger.store.get("lastSeen", deviceId);
	if (!seen?.checkedAt || !round.finishedAt) return false;
	// The times decide only where it has gone missing again: the clock may have been wrong.
	return !seen.missingIn || seen.checkedAt > round.finishedAt;
}

/** The latest finished round that covered the device, if that did not find it and it has not been checked since. */
export function roundThatMissed(
	ledger: Ledger,
	deviceId: string,
): Round | undefined {
	const missingIn = ledger.store.get("lastSeen", deviceId)?.missingIn;
	const round = missingIn ? ledger.store.get("rounds", missingIn) : undefined;
	return round && !isFoundSince(ledger, round, deviceId) ? round : undefined;
}
