import { formatDay } from "@/domain/days";
import type {
	DeviceFields,
	DeviceInput,
	EnteredValues,
} from "@/domain/device/device";
import {
	isOwnKey,
	type OwnKey,
	ownEntriesIn,
	ownValueIn,
	packOwnValues,
} from "@/domain/device/ownValues";
import { MAX_QR_ID_LENGTH } from "@/domain/device/qrId";
import { STATUS_LABELS, type Status } from "@/domain/device/statuses";
import { type Currency, formatAmount } from "@/domain/money/money";
import { countOf } from "@/utils/text";

export type BuiltInKey = keyof DeviceFields;

export type FieldKey = BuiltInKey | OwnKey;

export type FieldValue = string | number | null;

export type Section =
	"Identity" | "Network" | "Assignment" | "Purchase" | "Notes" | "Own";

export type Field = {
	label: string;
	/** Its name in a row of names, such as "Add IP, MAC, port". */
	short?: string;
	/** Its name in a sentence, where the label is no noun. */
	noun?: string;
	section: Section;
	/** Decides the keyboard and the rule that reads what was typed. */
	input:
		| "words"
		| "code"
		| "paragraph"
		| "qrId"
		| "kind"
		| "status"
		| "ip"
		| "mac"
		| "day"
		| "amount"
		| "years";
	maxLength?: number;
	example?: string;
	/** Offers values that the ledger already holds. */
	suggests?: true;
	/** Two devices rarely share it, so a repeat gets a note. */
	identifies?: true;
	/** A batch shares it, so "Add another like this" copies it. */
	isCopied?: true;
	/** A device with another status does not have this field. */
	onlyWhen?: Status;
};

/** The built-in fields, in the order of an export's columns, so a new one goes last. `FieldTable` adds a ledger's own. */
export const FIELDS: Record<BuiltInKey, Field> = {
	qrId: {
		label: "QR ID",
		section: "Identity",
		input: "qrId",
		maxLength: MAX_QR_ID_LENGTH,
	},
	type: { label: "Type", section: "Identity", input: "kind", isCopied: true },
	name: { label: "Name", section: "Identity", input: "words", maxLength: 100 },
	manufacturer: {
		label: "Manufacturer",
		short: "make",
		section: "Identity",
		input: "words",
		suggests: true,
		isCopied: true,
	},
	model: {
		label: "Model",
		section: "Identity",
		input: "words",
		suggests: true,
		isCopied: true,
	},
	serial: {
		label: "Serial number",
		short: "serial",
		section: "Identity",
		input: "code",
		identifies: true,
	},
	os: {
		label: "OS",
		section: "Identity",
		input: "words",
		suggests: true,
		isCopied: true,
	},
	ip: {
		label: "IP address",
		short: "IP",
		section: "Network",
		input: "ip",
		example: "192.168.1.10",
		identifies: true,
	},
	mac: {
		label: "MAC address",
		short: "MAC",
		section: "Network",
		input: "mac",
		example: "AA:BB:CC:DD:EE:FF",
		identifies: true,
	},
	port: { label: "Port", section: "Network", input: "words" },
	user: {
		label: "User",
		section: "Assignment",
		input: "words",
		suggests: true,
	},
	location: {
		label: "Location",
		section: "Assignment",
		input: "words",
		suggests: true,
		isCopied: true,
	},
	status: { label: "Status", section: "Assignment", input: "status" },
	purchaseDate: {
		label: "Purchase date",
		short: "date",
		section: "Purchase",
		input: "day",
		isCopied: true,
	},
	purchasePrice: {
		label: "Purchase price",
		short: "price",
		section: "Purchase",
		input: "amount",
		isCopied: true,
	},
	usefulLifeYears: {
		label: "Useful life",
		short: "life",
		section: "Purchase",
		input: "years",
		isCopied: true,
	},
	notes: {
		label: "Notes",
		section: "Notes",
		input: "paragraph",
		maxLength: 10_000,
	},
	discardedOn: {
		label: "Discard date",
		section: "Assignment",
		input: "day",
		onlyWhen: "Discarded",
	},
	warrantyEnds: {
		label: "Warranty ends",
		short: "warranty",
		noun: "warranty end",
		section: "Purchase",
		input: "day",
		isCopied: true,
	},
	dueBack: {
		label: "Due back",
		noun: "due date",
		section: "Assignment",
		input: "day",
	},
	salePrice: {
		label: "Sale price",
		section: "Assignment",
		input: "amount",
		onlyWhen: "Discarded",
	},
};

export const FIELD_KEYS = Object.keys(FIELDS) as BuiltInKey[];

/** Those that hold money, in minor units. */
export const AMOUNT_KEYS = ["purchasePrice", "salePrice"] as const;

const OWN_RULE = { section: "Own", input: "words", suggests: true } as const;

/** All of a field but its label, which for an own field only the ledger knows. */
export const ruleOf = (key: FieldKey): Omit<Field, "label"> =>
	isOwnKey(key) ? OWN_RULE : FIELDS[key];

/** The one way to read a field whose key is not known beforehand. */
export const readField = (device: DeviceInput, key: FieldKey): FieldValue =>
	isOwnKey(key) ? ownValueIn(device.own, key) : device[key];

/** A copy of `device` with these values: the one way to write them. */
export function withValues<Holder extends DeviceInput>(
	device: Holder,
	values: EnteredValues,
): Holder {
	const changed: Record<string, unknown> = { ...device };
	const own: [OwnKey, string | null][] = [];
	for (const key of Object.keys(values) as FieldKey[]) {
		if (isOwnKey(key)) own.push([key, values[key] ?? null]);
		else changed[key] = values[key];
	}
	if (own.length > 0)
		changed.own = packOwnValues([...ownEntriesIn(device.own), ...own]);
	return changed as Holder;
}

export function fieldsIn(section: Section): BuiltInKey[] {
	return FIELD_KEYS.filter((key) => FIELDS[key].section === section);
}

export function hasField(status: Status, key: FieldKey): boolean {
	return (ruleOf(key).onlyWhen ?? status) === status;
}

/** The three fields that a book value needs. */
const VALUED_FROM = [
	"purchaseDate",
	"purchasePrice",
	"usefulLifeYears",
] as const;

/** What a device still needs for a book value, in the form's order. */
export function missingPurchaseFields(
	device: Pick<DeviceFields, (typeof VALUED_FROM)[number]>,
): BuiltInKey[] {
	return VALUED_FROM.filter((key) => device[key] === null);
}

/** A label inside a sentence: "serial number", but "IP address". The user's own spelling is kept. */
export const labelInSentence = ({ label, noun, section }: Field) =>
	section === "Own"
		? label
		: (noun ?? label.replace(/^[A-Z][a-z]/, (start) => start.toLowerCase()));

export const shortLabels = (keys: readonly BuiltInKey[]) =>
	keys
		.map((key) => FIELDS[key].short ?? labelInSentence(FIELDS[key]))
		.join(", ");

/** A field's value as the user reads it, or null for a blank. */
export function showValue(
	key: FieldKey,
	value: FieldValue,
	currency: Currency,
): string | null {
	if (value === null) return null;
	switch (ruleOf(key).input) {
		case "status":
			return STATUS_LABELS[value as Status];
		case "day":
			return formatDay(String(value));
		case "amount":
			return formatAmount(Number(value), currency);
		case "years":
			return countOf(Number(value), "year");
		default:
			return String(value);
	}
}

export const showField = (
	device: DeviceInput,
	key: FieldKey,
	currency: Currency,
) => showValue(key, readField(device, key), currency);
