import difference from "lodash/difference";
import uniq from "lodash/uniq";
import type { DeviceInput } from "@/domain/device/device";
import {
	type FieldKey,
	fieldsIn,
	hasField,
	readField,
} from "@/domain/device/fields";
import type { Kind } from "@/domain/device/kinds";
import type { FieldTable } from "@/domain/device/ownFields";
import type { Status } from "@/domain/device/statuses";

/** What is printed on a device comes before what has to be looked up. */
const DESCRIBING: FieldKey[] = [
	"serial",
	"manufacturer",
	"model",
	"os",
	"ip",
	"mac",
	"port",
];

/** Which of those matter most for each kind, besides its serial and model. */
const USUAL_FIELDS: Record<Kind, FieldKey[]> = {
	PC: ["os", "ip", "mac"],
	Display: ["manufacturer", "port"],
	Printer: ["manufacturer", "ip", "mac"],
	Network: ["ip", "mac", "port"],
	Peripheral: ["manufacturer", "port"],
	Other: ["manufacturer"],
};

const SHARED_KINDS: readonly Kind[] = ["Printer", "Network"];

const STATUS_FIELDS: FieldKey[] = ["status", "discardedOn", "salePrice"];

const NOT_IN_FORM: FieldKey[] = ["dueBack"];

function openingFields(start: DeviceInput, isNew: boolean, kind: Kind) {
	if (!isNew) return ["user", "location", "name", "type", "qrId"] as const;
	// A copied purchase is likely to be an old one, so it shows without a scroll.
	const purchase = fieldsIn("Purchase");
	const isCopy = purchase.some(
		(key) => key !== "usefulLifeYears" && start[key] !== null,
	);
	return [
		...(isCopy
			? (["name", ...purchase, "type"] as const)
			: (["type", "name"] as const)),
		// Whichever of them was scanned.
		...(["qrId", "serial"] as const).filter((key) => start[key] !== null),
		...(SHARED_KINDS.includes(kind) ? [] : (["user"] as const)),
		"location",
	] as const;
}

/** The form's fields in order: those that show at once, and those under More fields. `start` is what it opened with. */
export function formOrder(
	fields: FieldTable,
	start: DeviceInput,
	isNew: boolean,
	now: { type: Kind; status: Status },
): { leading: FieldKey[]; others: FieldKey[] } {
	const applies = (key: FieldKey) => hasField(now.status, key);
	const plain = difference(fields.keys, STATUS_FIELDS, NOT_IN_FORM);
	// A new device is never saved with a value that was out of sight.
	const prefilled = isNew
		? plain.filter((key) => (readField(start, key) ?? "") !== "")
		: [];
	const usual = ["serial", "model", ...USUAL_FIELDS[now.type], ...prefilled];
	const leading = uniq([
		...openingFields(start, isNew, now.type),
		...DESCRIBING.filter((key) => usual.includes(key)),
		...fieldsIn("Purchase"),
		...prefilled,
		...(start.status === "Discarded" ? STATUS_FIELDS : []),
	]).filter(applies);
	const others = difference([...plain, ...STATUS_FIELDS], leading).filter(
		applies,
	);
	return { leading, others };
}
