import {
	type Device,
	type DeviceInput,
	isActive,
} from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import type { Sighting } from "@/domain/round/round";
import {
	DEFAULT_REASON,
	FOUND_IT,
	ID_TYPED,
	MATCHED_BY,
} from "@/domain/round/roundResults";
import type { Scan, ScanSource } from "@/domain/scan/scan";
import {
	addDevice,
	editDevice,
	requireDevice,
} from "@/services/ledger/devices";
import { lastFinishedNumber } from "@/services/ledger/lastSeen";
import type { Ledger } from "@/services/ledger/ledger";
import {
	isInRound,
	noteId,
	requireOpenRound,
} from "@/services/ledger/roundMembership";
import { claimPrefixedSerial } from "@/services/ledger/roundUpkeep";
import {
	storeSighting,
	storeStrayCode,
	type Verdict,
} from "@/services/ledger/sightings";
import { Refusal } from "@/utils/failure";

export const byHand = (
	reason: string,
	foundAt: string | null = null,
): Sighting => ({
	method: "Manual",
	reason: reason.trim() || DEFAULT_REASON,
	foundAt,
});

export const byScan = (foundAt: string | null): Sighting => ({
	method: "Scan",
	reason: null,
	foundAt,
});

/** How a scan saw its device. A typed ID does not prove that the label was seen. */
export function sightingOf(
	scan: Scan,
	source: ScanSource,
	foundAt: string | null,
): Sighting {
	if (source === "typed") return byHand(ID_TYPED, foundAt);
	const matchedBy = scan.kind === "device" ? scan.matchedBy : undefined;
	return {
		...byScan(foundAt),
		reason: matchedBy ? MATCHED_BY[matchedBy] : null,
	};
}

/** Stores that a device was seen, whether or not the round counts it. */
export function seeDevice(
	ledger: Ledger,
	deviceId: string,
	{ method, reason, foundAt }: Sighting,
): { kind: Verdict; deviceId: string } {
	const round = requireOpenRound(ledger);
	const device = requireDevice(ledger, deviceId);
	const at = ledger.now().toISOString();
	return {
		kind: storeSighting(ledger, round, device, { method, reason, foundAt, at }),
		deviceId,
	};
}

/** Checks a device of the round, and returns whether the count moved. */
export function checkDevice(
	ledger: Ledger,
	deviceId: string,
	sighting: Sighting,
): boolean {
	const device = requireDevice(ledger, deviceId);
	if (!isInRound(ledger, device, requireOpenRound(ledger)))
		throw new Refusal(
			isActive(device)
				? `${device.name} is not in this round.`
				: `${device.name} is Discarded, so it is not in the round.`,
		);
	return seeDevice(ledger, deviceId, sighting).kind === "checked";
}

export function uncheckDevice(ledger: Ledger, deviceId: string): void {
	ledger.store.delete("checks", deviceId);
}

export type RoundScan =
	{ kind: Verdict; deviceId: string } | Exclude<Scan, { kind: "device" }>;

/** Stores what a scan means for the open round, and says what that was. */
export function recordScan(
	ledger: Ledger,
	scan: Scan,
	sighting: Sighting,
): RoundScan {
	requireOpenRound(ledger);
	if (scan.kind === "device")
		return seeDevice(ledger, scan.device.id, sighting);
	if (scan.kind !== "unknown") return scan;
	// A scan that is stored at a second try may have found its device meanwhile.
	const holder = ledger.index.byQrId(scan.code);
	if (holder) return seeDevice(ledger, holder.id, sighting);
	storeStrayCode(ledger, scan.code, sighting, ledger.now().toISOString());
	return scan;
}

/** For a device that the same act has brought into the round, and checked for the label seen before. */
export const asFirstSeen = (scan: RoundScan): RoundScan =>
	scan.kind === "repeat" ? { ...scan, kind: "checked" } : scan;

export function dismissCode(ledger: Ledger, code: string): void {
	ledger.store.delete("roundNotes", noteId("UnknownSeen", qrKey(code)));
}

export function returnToRound(
	ledger: Ledger,
	deviceId: string,
	sighting: Sighting,
): RoundScan {
	return ledger.store.transaction(() => {
		editDevice(ledger, deviceId, { status: "InOperation" }, "round");
		return asFirstSeen(seeDevice(ledger, deviceId, sighting));
	});
}

/** A device registered from a scan joins the round checked, if it fits the scope. */
export function registerInRound(
	ledger: Ledger,
	input: DeviceInput,
	sighting: Sighting,
): Device {
	return ledger.store.transaction(() => {
		const device = addDevice(ledger, input, "round");
		claimPrefixedSerial(ledger, device);
		seeDevice(ledger, device.id, sighting);
		return device;
	});
}

/** Checks a device that a finished round missed: in the open round if that counts it, and else on its own. */
export function markFound(ledger: Ledger, deviceId: string): void {
	if (isInRound(ledger, requireDevice(ledger, deviceId)))
		checkDevice(ledger, deviceId, byHand(FOUND_IT));
	else
		ledger.store.put("finds", {
			deviceId,
			at: ledger.now().toISOString(),
			afterRound: lastFinishedNumber(ledger),
		});
}
