import type { Device, DeviceInput, FieldValues } from "@/domain/device/device";
import type { FieldTable, OwnField } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";
import type { Choices } from "@/services/import/choices";
import type { Match } from "@/services/import/rows/matchRows";
import type { Fault } from "@/services/import/rows/readRow";
import type { Change } from "@/services/import/rows/rowChanges";
import { excerpt } from "@/services/import/words/words";
import type { Ledger } from "@/services/ledger/ledger";

export type Treatment = "update" | "skip" | "add";

/** All that the user decides in the preview. */
export type PlanOptions = {
	/** For rows with no QR ID that are stored devices. */
	repeats?: Treatment;
	/** For those that share only their name with one. */
	namesakes?: Treatment;
	/** For rows of an export that are older than their devices. */
	outdated?: "skip" | "apply";
	/** For rows of an export whose QR ID was changed. */
	changedIds?: "add" | "change";
	withBadCells?: boolean;
	withDefaultLives?: boolean;
	withBlanksOnly?: boolean;
	withoutNewRows?: boolean;
	/** The changes that were ticked or unticked, by `tickOf`. */
	fieldTicks?: Readonly<Record<string, boolean>>;
	/** Single rows that were ticked or unticked. */
	ticks?: ReadonlyMap<number, boolean>;
};

export type Addition = {
	row: number;
	input: DeviceInput;
	statusNote?: string;
	isRepeat: boolean;
};

export type Update = {
	row: number;
	device: Device;
	changes: FieldValues;
	statusNote?: string;
	/** The same as those two, and those whose field is not ticked. */
	taken: Change[];
	unticked: Change[];
};

export type Skip = {
	row: number;
	name: string;
	why: string;
	/** What it would have changed. */
	unticked: Change[];
	/** Only where a tick decides whether the row is taken. */
	isTaken?: boolean;
};

export type RowError = { row: number; faults: Fault[] };

/** The changes of one kind to one field. */
export type ChangeGroup = { example: Change; count: number; isTicked: boolean };

/** How many rows each of the preview's questions, offers and remarks is about. */
export type Tally = Record<
	| Match["by"]
	| "outdated"
	| "changedIds"
	| "badCells"
	| "noLife"
	| "defaultNames"
	| "newDevices"
	| "storedRows"
	| "notBlank",
	number
>;

/** A file as the next one with its headings would be matched. */
export type Source = { tab: string; headings: string[]; choices: Choices };

/** The stored rows that a plan was made against. */
export type Basis = { devices: readonly Device[]; fields: readonly OwnField[] };

/** An Undo that is tapped under the preview changes them. */
export const stillHolds = ({ store, fields }: Ledger, basis: Basis) =>
	store.count("devices") === basis.devices.length &&
	fields().own.length === basis.fields.length &&
	basis.devices.every((device) => store.get("devices", device.id) === device) &&
	basis.fields.every((field) => store.get("ownFields", field.id) === field);

export type ImportPlan = {
	/** As they were chosen, or else stand at first. */
	options: PlanOptions;
	source?: Source;
	basis: Basis;
	/** The comparison keys of the file's QR IDs, those of its bad rows included. */
	reserved: ReadonlySet<string>;
	/** The ledger's, once the file is in. */
	currency: Currency;
	fields: FieldTable;
	/** The fields that this import adds to the ledger. */
	newFields: OwnField[];
	additions: Addition[];
	updates: Update[];
	skips: Skip[];
	errors: RowError[];
	groups: ChangeGroup[];
	/** Those with more text than their device's notes have room for. */
	cutRows: Set<number>;
	tally: Tally;
};

export const countsOf = ({
	additions,
	updates,
	skips,
	errors,
}: ImportPlan) => ({
	new: additions.length,
	update: updates.length,
	skip: skips.length,
	error: errors.length,
});

export const changesNothing = ({ additions, updates }: ImportPlan) =>
	additions.length + updates.length === 0;

/** The rows that the preview must ask about before Confirm. */
export const repeatsIn = ({ serial, mac, cells, several }: Tally) =>
	serial + mac + cells + several;

/** Such as `Purchase date “2021”: A year alone is no date.` */
export function reasonOf({ faults }: RowError): string {
	return faults
		.map(({ label, text, problem }) =>
			label
				? `${label}${text ? ` “${excerpt(text)}”` : ""}: ${problem}`
				: problem,
		)
		.join(" ");
}
