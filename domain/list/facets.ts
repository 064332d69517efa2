import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { type Day, localDay } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import {
	type FieldKey,
	labelInSentence,
	readField,
} from "@/domain/device/fields";
import { isOnLoan, isOverdue } from "@/domain/device/loan";
import type { FieldTable } from "@/domain/device/ownFields";
import { STATUS_LABELS } from "@/domain/device/statuses";
import { hasWarrantyEnded } from "@/domain/device/warranty";

/** What a facet may know besides the device. */
export type Circumstances = {
	today: Day;
	/** Missed by the last round that covered it. */
	isMissed(device: Device): boolean;
	sharesSerial(device: Device): boolean;
};

export type FacetValue = string | null;

/** One way to divide the devices. It gives each of them one value, and a filter asks for one of those. */
export type Facet = {
	label: string;
	reader(known: Circumstances): (device: Device) => FacetValue;
	/** The values that can be asked for, in order. Without it, they are those that the devices have. */
	choices?: readonly FacetValue[];
	/** A value among the facet's others. */
	nameOf(value: FacetValue): string;
	/** A value on its own, as on a chip. */
	describe(value: FacetValue): string;
	/** The field that a row shows while the facet is in force. */
	shows?: FieldKey;
};

const WARNING_DAYS = 90;

/** A facet of fixed choices. Each has its name, and its description where that says more. */
function choiceOf(
	options: [value: FacetValue, name: string, description?: string][],
) {
	const optionOf = (value: FacetValue) =>
		options.find(([own]) => own === value) ?? [];
	return {
		choices: options.map(([value]) => value),
		nameOf: (value: FacetValue) => optionOf(value)[1] ?? "",
		describe: (value: FacetValue) =>
			optionOf(value)[2] ?? optionOf(value)[1] ?? "",
	};
}

/** A facet with the one choice "yes". */
const flag = (
	label: string,
	holds: (device: Device, known: Circumstances) => boolean,
	shows?: FieldKey,
): Facet => ({
	label,
	...choiceOf([["yes", label]]),
	reader: (known) => (device) => (holds(device, known) ? "yes" : null),
	shows,
});

const FLAGS = {
	notFound: flag("Not found", (device, { isMissed }) => isMissed(device)),
	onLoan: flag("On loan", isOnLoan, "dueBack"),
	overdue: flag(
		"Overdue",
		(device, { today }) => isOverdue(device, today),
		"dueBack",
	),
	sharedSerial: flag(
		"Shared serial",
		(device, { sharesSerial }) => sharesSerial(device),
		"serial",
	),
};

const status: Facet = {
	label: "Status",
	...choiceOf(Object.entries(STATUS_LABELS)),
	reader: () => (device) => device.status,
};

const warranty: Facet = {
	label: "Warranty",
	...choiceOf([
		["ended", "Ended", "Warranty ended"],
		[
			"ending",
			`Ends within ${WARNING_DAYS} days`,
			`Warranty: next ${WARNING_DAYS} days`,
		],
		["later", "Ends later", "Warranty ends later"],
		[null, "None", "No warranty"],
	]),
	reader({ today }) {
		const horizon = localDay(addDays(parseISO(today), WARNING_DAYS));
		return ({ warrantyEnds }) => {
			if (warrantyEnds === null) return null;
			if (hasWarrantyEnded(warrantyEnds, today)) return "ended";
			return warrantyEnds <= horizon ? "ending" : "later";
		};
	},
	shows: "warrantyEnds",
};

const WORKED_OUT = { ...FLAGS, status, warranty };

export type FlagKey = keyof typeof FLAGS;
export type FacetKey = keyof typeof WORKED_OUT | FieldKey;

export const FLAG_KEYS = Object.keys(FLAGS) as FlagKey[];

/** A row always shows these two, and their values need no label. */
export const ASSIGNED = ["location", "user"] as const;

/** The further fields whose values devices have in common. */
export const otherFacetsIn = ({ own }: FieldTable): FieldKey[] => [
	"manufacturer",
	"model",
	"os",
	"port",
	...own.map(({ id }) => id),
];

function wholeValueOf(key: FieldKey, fields: FieldTable): Facet {
	const field = fields.of(key);
	const nameOf = (value: FacetValue) => value ?? `No ${labelInSentence(field)}`;
	const speaksForItself = ASSIGNED.some((assigned) => assigned === key);
	return {
		label: field.label,
		reader: () => (device) => readField(device, key) as FacetValue,
		nameOf,
		describe: (value) =>
			value === null || speaksForItself
				? nameOf(value)
				: `${field.label}: ${value}`,
		shows: key,
	};
}

const isWorkedOut = (key: FacetKey): key is keyof typeof WORKED_OUT =>
	key in WORKED_OUT;

export const facetOf = (key: FacetKey, fields: FieldTable): Facet =>
	isWorkedOut(key) ? WORKED_OUT[key] : wholeValueOf(key, fields);
