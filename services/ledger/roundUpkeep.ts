import { type Device, isActive } from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import { placingIn } from "@/domain/round/placing";
import type { Round, RoundNote } from "@/domain/round/round";
import {
	ID_TYPED,
	MATCHED_BY,
	missingRowOf,
	removedRowOf,
} from "@/domain/round/roundResults";
import { fitsScope } from "@/domain/round/roundScope";
import { serialsIn } from "@/domain/scan/scanReadings";
import { lastCheckedAt, placingInOpenRound } from "@/services/ledger/lastSeen";
import type { Ledger } from "@/services/ledger/ledger";
import {
	isInRound,
	noteId,
	noteOn,
	openRound,
} from "@/services/ledger/roundMembership";
import { storeSighting } from "@/services/ledger/sightings";
import { isSameValue } from "@/utils/searchKey";

/** Has the device's sighting remember that it was judged against an earlier location. */
function keepFinding(ledger: Ledger, device: Device, from: string | null) {
	if (isSameValue(from, device.location)) return;
	const { store } = ledger;
	const check = store.get("checks", device.id);
	if (check && !check.moved) store.put("checks", { ...check, moved: { from } });
	const note = noteOn(ledger, "AlsoSeen", device.id);
	if (note?.row.finding === "Misplaced")
		store.put("roundNotes", {
			...note,
			row: { ...note.row, finding: "MovedSince" },
		});
}

function keepInRound(ledger: Ledger, round: Round, device: Device): void {
	if (fitsScope(round.scope, device) || noteOn(ledger, "Member", device.id))
		return;
	ledger.store.put("roundNotes", {
		id: noteId("Member", device.id),
		row: { ...missingRowOf(device, false), outcome: "Member" },
		check: null,
	});
}

/** It is listed as removed, so that discarding what is missing cannot hide it. */
function leave(ledger: Ledger, device: Device, how: "Discarded" | "Deleted") {
	const { store } = ledger;
	const check = store.get("checks", device.id) ?? null;
	const row = removedRowOf(device, how, check, ledger.now());
	store.put("roundNotes", { id: noteId("Removed", device.id), row, check });
	store.delete("roundNotes", noteId("Member", device.id));
	store.delete("checks", device.id);
}

/** Turns a note that a label was seen into what that now means for its device. */
function claim(
	ledger: Ledger,
	round: Round,
	device: Device,
	{ id, row }: RoundNote,
	reason = row.reason,
): void {
	ledger.store.delete("roundNotes", id);
	const at = row.at ?? round.startedAt;
	// The device may have been seen in another room since, by another of its codes.
	const isOutdated =
		placingInOpenRound(ledger, device).foundAt !== null &&
		(lastCheckedAt(ledger, device.id) ?? at) > at;
	storeSighting(ledger, round, device, {
		method: row.reason === ID_TYPED ? "Manual" : "Scan",
		reason,
		foundAt: isOutdated ? null : row.foundAt,
		at,
		moved: row.deviceId ? placingIn(row, device).moved : null,
	});
}

/** For a device in use that the round did not count until now, and may still not. */
function admit(ledger: Ledger, round: Round, device: Device): void {
	const removal = noteOn(ledger, "Removed", device.id);
	if (removal) {
		ledger.store.delete("roundNotes", removal.id);
		keepInRound(ledger, round, device);
		if (removal.check) ledger.store.put("checks", removal.check);
		keepFinding(ledger, device, removal.row.location);
	}
	const outside = noteOn(ledger, "AlsoSeen", device.id);
	if (outside && isInRound(ledger, device, round))
		claim(ledger, round, device, outside);
	const discarded = noteOn(ledger, "DiscardedSeen", device.id);
	if (discarded) claim(ledger, round, device, discarded);
}

function claimCodesOf(ledger: Ledger, round: Round, device: Device): void {
	const codes: [code: string | null | undefined, reason?: string][] = [
		[device.qrId],
		[device.serial, MATCHED_BY.serial],
		...[":", "-", ""].map((separator): [string | undefined, string] => [
			device.mac?.replaceAll(":", separator),
			MATCHED_BY.mac,
		]),
	];
	for (const [code, reason] of codes) {
		const stray = code && noteOn(ledger, "UnknownSeen", qrKey(code));
		if (stray) claim(ledger, round, device, stray, reason);
	}
}

/** For a device that has just been given a scanned serial, whose code the round noted with its maker's prefix. */
export function claimPrefixedSerial(ledger: Ledger, device: Device): void {
	const round = openRound(ledger);
	for (const note of ledger.store.list("roundNotes")) {
		const isItsCode =
			note.row.outcome === "UnknownSeen" &&
			serialsIn(note.row.qrId).some(({ text }) => text === device.serial);
		if (round && isItsCode)
			claim(ledger, round, device, note, MATCHED_BY.serial);
	}
}

/** Keeps the open round in step with a device that has just been added, edited or deleted. */
export function followDeviceInRound(
	ledger: Ledger,
	before: Device | undefined,
	after: Device | undefined,
): void {
	const round = openRound(ledger);
	if (!round) return;
	if (before && after) keepFinding(ledger, after, before.location);
	if (before && isInRound(ledger, before, round)) {
		if (after && isActive(after)) keepInRound(ledger, round, after);
		else leave(ledger, after ?? before, after ? "Discarded" : "Deleted");
	} else if (after && isActive(after)) admit(ledger, round, after);
	// An edited backup can hold a check that the round does not count.
	else if (before) ledger.store.delete("checks", before.id);
	if (after && ledger.store.count("roundNotes") > 0)
		claimCodesOf(ledger, round, after);
}

/** Gives each unknown code that is now an ID to its device: for devices that came by an Undo or an upgrade. */
export function claimStrayCodes(
	ledger: Ledger,
	notes: readonly (RoundNote | undefined)[],
): void {
	const round = openRound(ledger);
	if (!round) return;
	for (const note of notes) {
		if (note?.row.outcome !== "UnknownSeen") continue;
		const device = ledger.index.byQrId(note.row.qrId);
		if (device) claim(ledger, round, device, note);
	}
}
