import {
	type Device,
	type DeviceInput,
	isActive,
} from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import type { ResultRow, Sighting } from "@/domain/round/round";
import {
	DEFAULT_REASON,
	ID_TYPED,
	isCheckedRow,
	isFoundElsewhere,
	MATCHED_BY,
} from "@/domain/round/roundResults";
import type { Scan, ScanSource } from "@/domain/scan/scan";
import {
	addDevice,
	editDevice,
	requireDevice,
} from "@/services/ledger/devices";
import type { Ledger } from "@/services/ledger/ledger";
import {
	isInRound,
	noteId,
	noteOn,
	requireOpenRound,
} from "@/services/ledger/roundMembership";
import { claimPrefixedSerial } from "@/services/ledger/roundUpkeep";
import {
	storeSighting,
	storeStrayCode,
	type Verdict,
} from "@/services/ledger/sightings";
import { Refusal } from "@/utils/failure";
import { isSameValue } from "@/utils/searchKey";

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
	sighting: Sighting,
): { kind: Verdict; deviceId: string } {
	const round = requireOpenRound(ledger);
	const device = requireDevice(ledger, deviceId);
	const at = ledger.now().toISOString();
	return { kind: storeSighting(ledger, round, device, sighting, at), deviceId };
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

const lastSightingOf = (ledger: Ledger, deviceId: string) =>
	ledger.store.get("checks", deviceId) ??
	noteOn(ledger, "AlsoSeen", deviceId)?.row;

/** The room where the open round saw the device. */
export const whereFound = (ledger: Ledger, deviceId: string) =>
	lastSightingOf(ledger, deviceId)?.foundAt ?? null;

/** Whether the device was seen somewhere other than its record says, or in no named room. */
export function isPlaceInDoubt(ledger: Ledger, deviceId: string): boolean {
	const foundAt = whereFound(ledger, deviceId);
	const device = ledger.store.get("devices", deviceId);
	const isSeen = lastSightingOf(ledger, deviceId) !== undefined;
	return (
		isSeen &&
		device !== undefined &&
		(foundAt === null || !isSameValue(foundAt, device.location))
	);
}

export function moveToWhereFound(ledger: Ledger, deviceId: string): void {
	const location = whereFound(ledger, deviceId);
	if (location !== null) editDevice(ledger, deviceId, { location }, "round");
}

/** The device of a row that was found elsewhere, if it is still in use and has not been moved since. */
export function deviceToMove(
	{ store }: Ledger,
	row: ResultRow,
): Device | undefined {
	if (row.deviceId === null || !isFoundElsewhere(row)) return undefined;
	if (!isCheckedRow(row) && row.outcome !== "AlsoSeen") return undefined;
	const device = store.get("devices", row.deviceId);
	return device &&
		isActive(device) &&
		isSameValue(device.location, row.location)
		? device
		: undefined;
}

/** Records each device where its row found it, in an open or a finished round. Returns how many moved. */
export function moveFound(ledger: Ledger, rows: readonly ResultRow[]): number {
	return ledger.store.transaction(
		() =>
			rows.filter((row) => {
				const device = deviceToMove(ledger, row);
				if (device)
					editDevice(ledger, device.id, { location: row.foundAt }, "round");
				return device;
			}).length,
	);
}
