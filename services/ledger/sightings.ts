import type { Moment } from "@/domain/days";
import { type Device, isActive } from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import {
	type Check,
	type ResultRow,
	type Round,
	resultRowOf,
	type Sighting,
} from "@/domain/round/round";
import { isFoundElsewhere } from "@/domain/round/roundResults";
import type { Ledger } from "@/services/ledger/ledger";
import { isInRound, noteId, noteOn } from "@/services/ledger/roundMembership";
import { isSameValue } from "@/utils/searchKey";

export type Verdict = "checked" | "repeat" | "outside" | "discarded";

/** A repeat keeps the first time. A scan upgrades a check by hand, and another room is judged afresh. */
function checkSeenAgain(earlier: Check, sighting: Sighting): Check {
	let check = earlier;
	if (earlier.method === "Manual" && sighting.method === "Scan")
		check = { ...check, method: "Scan", reason: sighting.reason };
	const { foundAt } = sighting;
	if (foundAt === null || isSameValue(foundAt, earlier.foundAt)) return check;
	const location = earlier.moved?.from ?? null;
	const isFindingStill =
		isFoundElsewhere({ location, foundAt: earlier.foundAt }) &&
		isFoundElsewhere({ location, foundAt });
	return { ...check, foundAt, moved: isFindingStill ? earlier.moved : null };
}

/** One note for each subject, which keeps its first time and follows it to another room. */
function note(ledger: Ledger, subject: string, row: ResultRow): void {
	const earlier = noteOn(ledger, row.outcome, subject)?.row;
	const isNews =
		!earlier ||
		(row.foundAt !== null && !isSameValue(row.foundAt, earlier.foundAt));
	if (isNews)
		ledger.store.put("roundNotes", {
			id: noteId(row.outcome, subject),
			row: { ...row, at: earlier?.at ?? row.at },
			check: null,
		});
}

/** Stores that a device was seen: as a check if the round counts it, and else as a note. */
export function storeSighting(
	ledger: Ledger,
	round: Round,
	device: Device,
	sighting: Sighting,
	at: Moment,
): Verdict {
	const { store } = ledger;
	if (!isInRound(ledger, device, round)) {
		const outcome = isActive(device) ? "AlsoSeen" : "DiscardedSeen";
		note(ledger, device.id, resultRowOf(device, outcome, { ...sighting, at }));
		return isActive(device) ? "outside" : "discarded";
	}
	const earlier = store.get("checks", device.id);
	store.put(
		"checks",
		earlier
			? checkSeenAgain(earlier, sighting)
			: {
					roundId: round.id,
					deviceId: device.id,
					checkedAt: at,
					...sighting,
					moved: null,
				},
	);
	return earlier ? "repeat" : "checked";
}

export function storeStrayCode(
	ledger: Ledger,
	code: string,
	{ foundAt, reason }: Sighting,
	at: Moment,
): void {
	note(ledger, qrKey(code), {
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
		at,
		hadCheck: false,
		own: null,
	});
}
