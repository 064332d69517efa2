import isEqual from "lodash/isEqual";
import type { Device } from "@/domain/device/device";
import { type OwnField, parseNewFieldName } from "@/domain/device/ownFields";
import {
	type OwnKey,
	ownEntriesIn,
	ownKeysIn,
	ownValueIn,
	packOwnValues,
} from "@/domain/device/ownValues";
import type { UndoStep } from "@/services/ledger/inverse";
import type { Ledger } from "@/services/ledger/ledger";
import { Refusal } from "@/utils/failure";

// Whatever is undone, and in whichever order, a device has values only in fields that the ledger has.

/** Each own field has a step to itself. */
export const isOfOwnField = ({ writes }: UndoStep) =>
	writes[0]?.table === "ownFields";

/** Puts a field back as it was before the act, ahead of its values. False where the act added it. */
export function restoreField(ledger: Ledger, { writes }: UndoStep): boolean {
	const field = writes[0]?.row as OwnField | undefined;
	if (!field) return false;
	const others = ledger.fields().own.filter(({ id }) => id !== field.id);
	const { problem } = parseNewFieldName(field.name, others);
	if (problem) throw new Refusal(`${field.name} cannot come back. ${problem}`);
	ledger.store.put("ownFields", field);
	return true;
}

/** Takes out a field that the act added, once its devices are undone. One that still holds a value stays. */
export function dropAddedField(
	{ store }: Ledger,
	{ writes }: UndoStep,
): boolean {
	const [write] = writes;
	if (!write || write.row) return false;
	const hasValue = ({ own }: Device) =>
		ownValueIn(own, write.id as OwnKey) !== null;
	if (store.list("devices").some(hasValue)) return false;
	store.delete("ownFields", write.id);
	return true;
}

/** A device that comes back, without its values in the fields that have gone meanwhile. */
export function withinFields(ledger: Ledger, device: Device): Device {
	const { has } = ledger.fields();
	if (ownKeysIn(device.own).every(has)) return device;
	const kept = ownEntriesIn(device.own).filter(([key]) => has(key));
	return { ...device, own: packOwnValues(kept) };
}

/** By the row of a removed field: the devices that came back without their value in it, as they were with it. */
const shortOf = new WeakMap<OwnField, Map<string, Device>>();

/** Stores a device as it was before an act. Its values in removed fields wait for the Undo of those removals. */
export function putBack(ledger: Ledger, device: Device): void {
	const { store } = ledger;
	store.put("devices", withinFields(ledger, device));
	for (const key of ownKeysIn(device.own)) {
		const field = store.get("ownFields", key);
		if (!field?.isRemoved) continue;
		store.whenStored(() => {
			const waiting = shortOf.get(field) ?? new Map<string, Device>();
			shortOf.set(field, waiting.set(device.id, device));
		});
	}
}

/** Of the fields that these steps are about to bring back. A removal's own steps know only the devices that it cleared. */
export function valuesWaitingFor({ store }: Ledger, steps: UndoStep[]) {
	return steps.flatMap(({ writes }) => {
		const field = store.get("ownFields", writes[0]?.id ?? "");
		const waiting = field && shortOf.get(field);
		return waiting
			? Array.from(waiting.values(), (device) => ({ key: field.id, device }))
			: [];
	});
}

/** False where the device has changed since it came back. */
export function restoreValue(
	{ store }: Ledger,
	{ key, device }: { key: OwnKey; device: Device },
): boolean {
	const present = store.get("devices", device.id);
	if (!present || !isEqual({ ...present, own: device.own }, device))
		return false;
	const own = packOwnValues([
		...ownEntriesIn(present.own),
		[key, ownValueIn(device.own, key)],
	]);
	store.put("devices", { ...present, own });
	return true;
}
