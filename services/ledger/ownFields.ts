import max from "lodash/max";
import { readField } from "@/domain/device/fields";
import {
	fieldTableOf,
	type OwnField,
	parseFieldName,
	parseNewFieldName,
} from "@/domain/device/ownFields";
import { CODE_LENGTH, type OwnKey, ownKeyOf } from "@/domain/device/ownValues";
import { changeDevices, editing } from "@/services/ledger/batch";
import type { Ledger } from "@/services/ledger/ledger";
import { changeInTurns } from "@/services/ledger/longBatch";
import { Refusal } from "@/utils/failure";
import { requireValue } from "@/utils/parsed";
import type { OnProgress } from "@/utils/progress";

/** Fields with keys of their own, not yet checked or stored, so that an import can plan with them. */
export function newOwnFields(
	{ store, newId }: Ledger,
	names: readonly string[],
): OwnField[] {
	const stored = store.list("ownFields");
	const taken = new Set(stored.map(({ id }) => id));
	const last = max(stored.map(({ place }) => place)) ?? 0;
	return names.map((name, index) => {
		// Not a counter: a pending Undo can hold values of a field whose adding was undone.
		let id: OwnKey;
		do id = ownKeyOf(newId().slice(-CODE_LENGTH));
		while (taken.has(id));
		taken.add(id);
		const place = last + 1 + index;
		return { id, name, place, isInReports: false, isRemoved: false };
	});
}

/** Stores them all, or refuses. */
export function addOwnFields(ledger: Ledger, fields: readonly OwnField[]) {
	const { store } = ledger;
	store.transaction(() => {
		for (const field of fields) {
			const { own } = fieldTableOf(store.list("ownFields"));
			store.put("ownFields", {
				...field,
				name: requireValue(parseNewFieldName(field.name, own)),
			});
		}
	});
}

export function addOwnField(ledger: Ledger, name: string): OwnField {
	const [field] = newOwnFields(ledger, [name]) as [OwnField];
	addOwnFields(ledger, [field]);
	return requireOwnField(ledger, field.id);
}

function requireOwnField({ store }: Ledger, id: OwnKey): OwnField {
	const field = store.get("ownFields", id);
	if (!field || field.isRemoved)
		throw new Refusal("This field is no longer in the ledger.");
	return field;
}

/** Renames a field, or ticks it for reports. */
export function changeOwnField(
	ledger: Ledger,
	id: OwnKey,
	changes: Partial<Pick<OwnField, "name" | "isInReports">>,
): OwnField {
	const before = requireOwnField(ledger, id);
	const others = ledger.fields().own.filter((field) => field.id !== id);
	const after = { ...before, ...changes };
	if (changes.name !== undefined)
		after.name = requireValue(parseFieldName(after.name, others));
	if (after.name !== before.name || after.isInReports !== before.isInReports)
		ledger.store.put("ownFields", after);
	return after;
}

export const holdersOf = ({ store }: Ledger, id: OwnKey): string[] =>
	store
		.list("devices")
		.filter((device) => readField(device, id) !== null)
		.map((device) => device.id);

const markRemoved = (ledger: Ledger, id: OwnKey) =>
	ledger.store.put("ownFields", {
		...requireOwnField(ledger, id),
		isRemoved: true,
	});

/** Clears it on every device, which their history records. Gives how many had a value. */
export function removeOwnField(ledger: Ledger, id: OwnKey): number {
	const holders = holdersOf(ledger, id);
	ledger.store.transaction(() => {
		changeDevices(ledger, holders, editing(ledger, { [id]: null }));
		markRemoved(ledger, id);
	});
	return holders.length;
}

/** `removeOwnField` for more devices than the screen can wait for. */
export const removeFieldInTurns = (
	ledger: Ledger,
	id: OwnKey,
	onProgress: OnProgress,
) =>
	changeInTurns(
		ledger,
		holdersOf(ledger, id),
		editing(ledger, { [id]: null }),
		onProgress,
		() => markRemoved(ledger, id),
	);
