import isEqual from "lodash/isEqual";
import type { Moment } from "@/domain/days";
import { type LastSeen, lastSeenAfter } from "@/domain/round/lastSeen";
import type { ResultRow, Round } from "@/domain/round/round";
import type { Ledger } from "@/services/ledger/ledger";
import { noteOn } from "@/services/ledger/roundMembership";
import { derivedTables } from "@/services/storage/upgrades";

type AwaitedRound = { round: Round; rows: Map<string | null, ResultRow> };

// Keyed by the store's array of rounds, which is replaced whenever one changes.
const awaited = new WeakMap<readonly Round[], AwaitedRound | undefined>();

/** The finished round that the stored summaries do not hold yet, if there is one, with its rows by device. */
function awaitedRound({ store }: Ledger): AwaitedRound | undefined {
	const rounds = store.list("rounds");
	if (!awaited.has(rounds)) {
		const round = rounds.find(({ awaitsLastSeen }) => awaitsLastSeen);
		const rows = new Map<string | null, ResultRow>();
		for (const row of (round && store.get("roundResults", round.id)?.rows) ??
			[])
			rows.set(row.deviceId, row);
		awaited.set(rounds, round && { round, rows });
	}
	return awaited.get(rounds);
}

/** What all the finished rounds say of a device. */
export function lastSeenOf(
	ledger: Ledger,
	deviceId: string,
): LastSeen | undefined {
	const stored = ledger.store.get("lastSeen", deviceId);
	const latest = awaitedRound(ledger);
	const row = latest?.rows.get(deviceId);
	return latest && row ? lastSeenAfter(stored, latest.round.id, row) : stored;
}

/** Stores what `lastSeenOf` already gives, so that it need read no round. It changes no answer, so it can wait. */
export function storeLastSeen(ledger: Ledger): void {
	const { store } = ledger;
	const latest = awaitedRound(ledger);
	if (!latest) return;
	store.transaction(() => {
		for (const { id } of store.list("devices")) {
			const seen = latest.rows.has(id) && lastSeenOf(ledger, id);
			if (seen) store.put("lastSeen", seen);
		}
		const { awaitsLastSeen: _, ...round } = latest.round;
		store.put("rounds", round);
	});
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
		lastSeenOf(ledger, deviceId)?.checkedAt ??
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
	const seen = lastSeenOf(ledger, deviceId);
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
	const missingIn = lastSeenOf(ledger, deviceId)?.missingIn;
	return missingIn && !seenInOpenRoundAt(ledger, deviceId)
		? ledger.store.get("rounds", missingIn)
		: undefined;
}
