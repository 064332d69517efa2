import type { DeviceInput } from "@/domain/device/device";
import {
	FIELD_KEYS,
	type FieldKey,
	fieldsIn,
	hasField,
} from "@/domain/device/fields";
import type { Kind } from "@/domain/device/kinds";
import type { Status } from "@/domain/device/statuses";

/** What matters most for each kind, besides its user and location. */
const USUAL_FIELDS: Record<Kind, FieldKey[]> = {
	PC: ["os", "ip", "mac"],
	Display: ["manufacturer", "model", "port"],
	Printer: ["manufacturer", "model", "ip", "mac"],
	Network: ["ip", "mac", "port"],
	Peripheral: ["manufacturer", "model", "port"],
	Other: ["manufacturer", "model"],
};

const SHARED_KINDS: readonly Kind[] = ["Printer", "Network"];

const STATUS_FIELDS: FieldKey[] = ["status", "discardedOn"];

const NOT_IN_FORM: FieldKey[] = ["dueBack", "salePrice"];

function openingFields(start: DeviceInput, isNew: boolean, kind: Kind) {
	if (!isNew) return ["user", "location", "name", "type", "qrId"] as const;
	return [
		"type",
		"name",
		// Whichever of them was scanned.
		...(["qrId", "serial"] as const).filter((key) => start[key] !== null),
		...(SHARED_KINDS.includes(kind) ? [] : (["user"] as const)),
		"location",
	] as const;
}

/** The form's fields in order: those that show at once, and those under More fields. `start` is what it opened with. */
export function formOrder(
	start: DeviceInput,
	isNew: boolean,
	now: { type: Kind; status: Status },
): { leading: FieldKey[]; others: FieldKey[] } {
	const applies = (key: FieldKey) =>
		hasField(now.status, key) && !NOT_IN_FORM.includes(key);
	const leading = [
		...openingFields(start, isNew, now.type),
		...USUAL_FIELDS[now.type],
		...fieldsIn("Purchase"),
		...(start.status === "Discarded" ? STATUS_FIELDS : []),
	].filter(applies);
	const others = [
		...FIELD_KEYS.filter((key) => !STATUS_FIELDS.includes(key)),
		...STATUS_FIELDS,
	].filter((key) => applies(key) && !leading.includes(key));
	return { leading, others };
}
