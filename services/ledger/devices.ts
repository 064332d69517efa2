import {
	type Device,
	type DeviceFields,
	type DeviceInput,
	MAX_DEVICES,
} from "@/domain/device";
import { FIELD_KEYS } from "@/domain/fields";
import { counterAfter, nextQrId } from "@/domain/qrId";
import type { Status } from "@/domain/statuses";
import type { Ledger } from "@/services/ledger/ledger";
import { followDeviceInRound } from "@/services/ledger/roundMembership";
import { updateSettings } from "@/services/ledger/settings";
import { Refusal } from "@/utils/failure";
import { groupDigits } from "@/utils/text";

export function requireDevice(ledger: Ledger, id: string): Device {
	const device = ledger.store.get("devices", id);
	if (!device) throw new Refusal("This device is no longer in the ledger.");
	return device;
}

/** Why `qrId` cannot go to the device `ownId`, if it cannot. */
export function qrIdConflict(
	ledger: Ledger,
	qrId: string,
	ownId?: string,
): string | undefined {
	const holder = ledger.index.byQrId(qrId);
	return holder && holder.id !== ownId
		? `${holder.name} already has this QR ID.`
		: undefined;
}

export function upcomingQrId(ledger: Ledger): {
	qrId: string;
	sequence: number;
} {
	return nextQrId(
		ledger.settings(),
		(qrId) => ledger.index.byQrId(qrId) !== undefined,
	);
}

/** The one way that a device is written, so that IDs stay unique and the open round keeps up. */
function writeDevice(
	ledger: Ledger,
	before: Device | undefined,
	after: Device,
): Device {
	return ledger.store.transaction(() => {
		if (after.qrId !== before?.qrId) {
			const conflict = qrIdConflict(ledger, after.qrId, after.id);
			if (conflict) throw new Refusal(conflict);
			const lastQrSeq = counterAfter(ledger.settings(), after.qrId);
			if (lastQrSeq > ledger.settings().lastQrSeq)
				updateSettings(ledger, { lastQrSeq });
		}
		ledger.store.put("devices", after);
		followDeviceInRound(ledger, before, after);
		return after;
	});
}

export function addDevice(ledger: Ledger, input: DeviceInput): Device {
	if (ledger.store.count("devices") >= MAX_DEVICES) {
		throw new Refusal(
			`The ledger holds at most ${groupDigits(MAX_DEVICES)} devices.`,
		);
	}
	return ledger.store.transaction(() => {
		let { qrId } = input;
		if (qrId === null) {
			const upcoming = upcomingQrId(ledger);
			qrId = upcoming.qrId;
			updateSettings(ledger, { lastQrSeq: upcoming.sequence });
		}
		const now = ledger.now().toISOString();
		return writeDevice(ledger, undefined, {
			id: ledger.newId(),
			...input,
			qrId,
			createdAt: now,
			updatedAt: now,
			discardedAt: input.status === "Discarded" ? now : null,
		});
	});
}

/** Writes only the fields given. If none differs, nothing is written and `updatedAt` stays. */
export function editDevice(
	ledger: Ledger,
	id: string,
	changes: Partial<DeviceFields>,
): Device {
	const before = requireDevice(ledger, id);
	const after = { ...before, ...changes };
	if (FIELD_KEYS.every((key) => after[key] === before[key])) return before;
	after.updatedAt = ledger.now().toISOString();
	if (after.status !== before.status)
		after.discardedAt = after.status === "Discarded" ? after.updatedAt : null;
	return writeDevice(ledger, before, after);
}

/** Returns a function that takes the change back, or undefined if the status was already that one. */
export function setStatus(
	ledger: Ledger,
	id: string,
	status: Status,
): (() => void) | undefined {
	const before = requireDevice(ledger, id);
	const after = editDevice(ledger, id, { status });
	if (after === before) return undefined;
	return () => {
		if (requireDevice(ledger, id) === after) writeDevice(ledger, after, before);
		else editDevice(ledger, id, { status: before.status });
	};
}

export function deleteDevice(ledger: Ledger, id: string): void {
	const { store } = ledger;
	const device = requireDevice(ledger, id);
	store.transaction(() => {
		for (const photo of store.list("photos")) {
			if (photo.deviceId === id) store.delete("photos", photo.id);
		}
		store.delete("devices", id);
		followDeviceInRound(ledger, device, undefined);
	});
}
