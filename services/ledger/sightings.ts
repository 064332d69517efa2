import isEqual from "lodash/isEqual";
import type { Moment } from "@/domain/days";
import { type Device, isActive } from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import {
	type Placing,
	placingAfter,
	placingIn,
	UNPLACED,
} from "@/domain/round/placing";
import type { Check, ResultRow, Round, Sighting } from "@/domain/round/round";
import { seenRowOf } from "@/domain/round/roundResults";
import type { Ledger } from "@/services/ledger/ledger";
import { isInRound, noteId, noteOn } from "@/services/ledger/roundMembership";
import { isSameValue } from "@/utils/searchKey";

export type Verdict = "checked" | "repeat" | "outside" | "discarded";

/** A sighting at a time. One that is stored late has `moved`, if the device's record has moved since. */
type Seen = Sighting & { at: Moment; moved?: Placing["moved"] };

function placingOf(earlier: Placing, { foundAt, moved }: Seen, device: Device) {
	if (!moved || foundAt === null)
		return placingAfter(earlier, foundAt, device.location);
	const placing = placingAfter(earlier, foundAt, moved.from);
	return { ...placing, moved: placing.moved ?? moved };
}

/** A repeat keeps the first time, and a scan upgrades a check by hand. */
function checkOf(
	round: Round,
	device: Device,
	earlier: Check | undefined,
	seen: Seen,
): Check {
	const isUpgrade = earlier?.method === "Manual" && seen.method === "Scan";
	const { method, reason } = earlier && !isUpgrade ? earlier : seen;
	const { foundAt, moved } = placingOf(earlier ?? UNPLACED, seen, device);
	return {
		roundId: round.id,
		deviceId: device.id,
		checkedAt: earlier?.checkedAt ?? seen.at,
		method,
		reason,
		foundAt,
		moved,
	};
}

function putNote(ledger: Ledger, subject: string, row: ResultRow): void {
	const id = noteId(row.outcome, subject);
	ledger.store.put("roundNotes", { id, row, check: null });
}

/** One note for each device, which keeps its first time and follows it to another room. */
function noteDevice(ledger: Ledger, device: Device, seen: Seen): void {
	const outcome = isActive(device) ? "AlsoSeen" : "DiscardedSeen";
	const earlier = noteOn(ledger, outcome, device.id)?.row;
	const before = earlier ? placingIn(earlier, device) : UNPLACED;
	const placing = placingOf(before, seen, device);
	if (earlier && isEqual(placing, before)) return;
	const row = seenRowOf(
		device,
		outcome,
		{ ...placing, reason: seen.reason },
		earlier?.at ?? seen.at,
	);
	putNote(
		ledger,
		device.id,
		isActive(device) ? row : { ...row, finding: null },
	);
}

/** Stores that a device was seen: as a check if the round counts it, and else as a note. */
export function storeSighting(
	ledger: Ledger,
	round: Round,
	device: Device,
	seen: Seen,
): Verdict {
	if (!isInRound(ledger, device, round)) {
		noteDevice(ledger, device, seen);
		return isActive(device) ? "outside" : "discarded";
	}
	const earlier = ledger.store.get("checks", device.id);
	const check = checkOf(round, device, earlier, seen);
	if (!isEqual(check, earlier)) ledger.store.put("checks", check);
	return earlier ? "repeat" : "checked";
}

export function storeStrayCode(
	ledger: Ledger,
	code: string,
	{ foundAt, reason }: Sighting,
	at: Moment,
): void {
	const earlier = noteOn(ledger, "UnknownSeen", qrKey(code))?.row;
	if (earlier && (foundAt === null || isSameValue(foundAt, earlier.foundAt)))
		return;
	putNote(ledger, qrKey(code), {
		deviceId: null,
		qrId: code,
		name: null,
		type: null,
		serial: null,
		user: null,
		location: null,
		foundAt,
		outcome: "UnknownSeen",
		reason,
		at: earlier?.at ?? at,
		hadCheck: false,
		own: null,
		finding: null,
	});
}
