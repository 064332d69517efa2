import { type Day, localDay } from "@/domain/days";
import {
	type Device,
	type DeviceInput,
	discardDayOf,
	type FieldValues,
	isActive,
	LEDGER_IS_FULL,
	MAX_DEVICES,
} from "@/domain/device/device";
import { withValues } from "@/domain/device/fields";
import { changesBetween, entryIdOf, type Way } from "@/domain/device/history";
import { endsLoan } from "@/domain/device/loan";
import { ownKeysIn } from "@/domain/device/ownValues";
import { counterAfter, nextQrId } from "@/domain/device/qrId";
import { formerDiscard } from "@/services/ledger/formerDiscard";
import { historyOf } from "@/services/ledger/history";
import type { Ledger } from "@/services/ledger/ledger";
import { followDeviceInRound } from "@/services/ledger/roundUpkeep";
import { updateSettings } from "@/services/ledger/settings";
import { DEVICE_OWNED_TABLES, idOf } from "@/services/storage/tables";
import { Refusal } from "@/utils/failure";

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
		if (
			after.own !== before?.own &&
			!ownKeysIn(after.own).every(ledger.fields().has)
		)
			throw new Refusal("One of these fields is no longer in the ledger.");
		ledger.store.put("devices", after);
		followDeviceInRound(ledger, before, after);
		return after;
	});
}

/** Only a Discarded device has a discard date. */
function discardDateFor(
	device: DeviceInput,
	isDiscardedNow: boolean,
	now: Date,
): Day | null {
	if (device.status !== "Discarded") return null;
	return (
		device.discardedOn ??
		(isDiscardedNow ? discardDayOf(device, localDay(now)) : null)
	);
}

const salePriceFor = ({ status, salePrice }: DeviceInput) =>
	status === "Discarded" ? salePrice : null;

export function addDevice(
	ledger: Ledger,
	input: DeviceInput,
	way: Way = "edit",
): Device {
	if (ledger.store.count("devices") >= MAX_DEVICES) {
		throw new Refusal(LEDGER_IS_FULL);
	}
	return ledger.store.transaction(() => {
		let { qrId } = input;
		if (qrId === null) {
			const upcoming = upcomingQrId(ledger);
			qrId = upcoming.qrId;
			updateSettings(ledger, { lastQrSeq: upcoming.sequence });
		}
		const now = ledger.now();
		const createdAt = now.toISOString();
		return writeDevice(ledger, undefined, {
			...input,
			id: ledger.newId(),
			qrId,
			// A spreadsheet's device may have been discarded long ago.
			discardedOn: discardDateFor(input, way !== "import", now),
			salePrice: salePriceFor(input),
			createdAt,
			updatedAt: createdAt,
			// A spreadsheet does not say since when.
			statusSince: way === "import" ? null : createdAt,
			revision: 0,
			noteRevision: null,
		});
	});
}

/** The fields as an edit would leave them, with all that follows from it. It writes nothing. */
export function afterEdit(
	ledger: Ledger,
	before: Device,
	fields: FieldValues,
	now: Date,
): Device {
	const regained = formerDiscard(ledger, before, fields);
	const after = withValues(before, { ...fields, ...regained });
	after.discardedOn = discardDateFor(after, isActive(before) && !regained, now);
	after.salePrice = salePriceFor(after);
	if (fields.dueBack === undefined && endsLoan(before, fields))
		after.dueBack = null;
	return after;
}

/** Writes only the fields given, and records them. If none differs, nothing is written and `updatedAt` stays. */
export function editDevice(
	ledger: Ledger,
	id: string,
	fields: FieldValues,
	way: Way = "edit",
): Device {
	const before = requireDevice(ledger, id);
	const now = ledger.now();
	const after = afterEdit(ledger, before, fields, now);
	const changes = changesBetween(before, after);
	if (changes.length === 0) return before;
	after.updatedAt = now.toISOString();
	after.revision++;
	if (after.status !== before.status) after.statusSince = after.updatedAt;
	return ledger.store.transaction(() => {
		ledger.store.add("history", {
			id: entryIdOf(after),
			at: after.updatedAt,
			way,
			changes,
			decimals: ledger.settings().currencyDecimals,
		});
		return writeDevice(ledger, before, after);
	});
}

export function deleteDevice(ledger: Ledger, id: string): void {
	const { store } = ledger;
	const device = requireDevice(ledger, id);
	store.transaction(() => {
		for (const table of DEVICE_OWNED_TABLES) {
			for (const row of ledger.index.rowsOf(table, id))
				store.delete(table, idOf(row));
		}
		for (const entry of historyOf(ledger, id))
			store.delete("history", entry.id);
		store.delete("devices", id);
		followDeviceInRound(ledger, device, undefined);
	});
}
