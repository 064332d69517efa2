import { type Device, type DeviceInput, isActive } from "@/domain/device";
import { qrKey } from "@/domain/qrId";
import { type ResultRow, resultRowOf, type Sighting } from "@/domain/round";
import { DEFAULT_REASON } from "@/domain/roundResults";
import type { Scan } from "@/domain/scan";
import {
	addDevice,
	editDevice,
	requireDevice,
} from "@/services/ledger/devices";
import type { Ledger } from "@/services/ledger/ledger";
import { noteId } from "@/services/ledger/roundMembership";
import { requireOpenRound } from "@/services/ledger/rounds";
import { Refusal } from "@/utils/failure";
import { dotted } from "@/utils/text";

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

/** Returns whether the count moved. A repeat keeps the first time, and a scan upgrades a check by hand. */
export function checkDevice(
	ledger: Ledger,
	deviceId: string,
	sighting: Sighting,
): boolean {
	const { store } = ledger;
	const round = requireOpenRound(ledger);
	const device = requireDevice(ledger, deviceId);
	if (!isActive(device))
		throw new Refusal(
			`${device.name} is Discarded, so it is not in the round.`,
		);
	const earlier = store.get("checks", deviceId);
	const foundAt = sighting.foundAt ?? earlier?.foundAt ?? null;
	store.transaction(() => {
		store.delete("roundNotes", noteId("UnknownSeen", qrKey(device.qrId)));
		if (!earlier) {
			store.put("checks", {
				roundId: round.id,
				deviceId,
				checkedAt: ledger.now().toISOString(),
				...sighting,
			});
		} else if (earlier.method === "Manual" && sighting.method === "Scan") {
			store.put("checks", { ...earlier, ...sighting, foundAt });
		} else if (foundAt !== earlier.foundAt) {
			store.put("checks", { ...earlier, foundAt });
		}
	});
	return !earlier;
}

export function uncheckDevice(ledger: Ledger, deviceId: string): void {
	ledger.store.delete("checks", deviceId);
}

export type RoundScan =
	| { kind: "checked" | "repeat" | "discarded"; deviceId: string }
	| Exclude<Scan, { kind: "device" }>;

function noteOnce(ledger: Ledger, subject: string, row: ResultRow): void {
	const id = noteId(row.outcome, subject);
	if (!ledger.store.get("roundNotes", id))
		ledger.store.put("roundNotes", { id, row, check: null });
}

/** Stores what a scan means for the open round, and says what that was. */
export function recordScan(
	ledger: Ledger,
	scan: Scan,
	sighting: Sighting,
): RoundScan {
	requireOpenRound(ledger);
	if (scan.kind === "device" && isActive(scan.device)) {
		const deviceId = scan.device.id;
		return {
			kind: checkDevice(ledger, deviceId, sighting) ? "checked" : "repeat",
			deviceId,
		};
	}
	const seen = {
		foundAt: sighting.foundAt,
		reason: null,
		at: ledger.now().toISOString(),
	};
	if (scan.kind === "device") {
		noteOnce(
			ledger,
			scan.device.id,
			resultRowOf(scan.device, "DiscardedSeen", seen),
		);
		return { kind: "discarded", deviceId: scan.device.id };
	}
	if (scan.kind === "unknown") {
		const nobody = {
			deviceId: null,
			name: null,
			type: null,
			user: null,
			location: null,
		};
		noteOnce(ledger, qrKey(scan.code), {
			...nobody,
			qrId: scan.code,
			outcome: "UnknownSeen",
			...seen,
		});
	}
	return scan;
}

export function returnToRound(
	ledger: Ledger,
	deviceId: string,
	sighting: Sighting,
): void {
	ledger.store.transaction(() => {
		editDevice(ledger, deviceId, { status: "InOperation" }, "round");
		checkDevice(ledger, deviceId, sighting);
	});
}

/** A device registered from a scan joins the round checked. */
export function registerInRound(
	ledger: Ledger,
	input: DeviceInput,
	sighting: Sighting,
): Device {
	return ledger.store.transaction(() => {
		const device = addDevice(ledger, input, "round");
		recordScan(ledger, { kind: "device", device }, sighting);
		return device;
	});
}

/** Records the device where it was found. Its check keeps the old location, for the auditor. */
export function moveToWhereFound(ledger: Ledger, deviceId: string): void {
	const { location } = requireDevice(ledger, deviceId);
	const check = ledger.store.get("checks", deviceId);
	if (!check?.foundAt) return;
	ledger.store.transaction(() => {
		editDevice(ledger, deviceId, { location: check.foundAt }, "round");
		if (location)
			ledger.store.put("checks", {
				...check,
				reason: dotted(check.reason, `Moved from ${location}`),
			});
	});
}
