import truncate from "lodash/truncate";
import {
	BLANK_INPUT,
	type Device,
	type DeviceInput,
	type FieldValues,
	LEDGER_IS_FULL,
} from "@/domain/device/device";
import {
	FIELDS,
	type FieldKey,
	readField,
	withValues,
} from "@/domain/device/fields";
import type { FieldTable, OwnField } from "@/domain/device/ownFields";
import type {
	CheckedRow,
	CheckedSheet,
} from "@/services/import/rows/checkRows";
import type { Fault } from "@/services/import/rows/readRow";
import { excerpt } from "@/services/import/words/words";

/** All that the user decides in the preview. */
export type PlanOptions = {
	/** For rows with no QR ID that repeat stored devices. */
	repeats?: "skip" | "add";
	/** For rows of an export that are older than their devices. */
	outdated?: "skip" | "apply";
	/** For rows of an export whose QR ID was changed. */
	changedIds?: "add" | "change";
	withBadCells?: boolean;
	withDefaultLives?: boolean;
	/** Single updates that were ticked or unticked, by row. */
	ticks?: ReadonlyMap<number, boolean>;
};

export type Addition = { row: number; input: DeviceInput; isRepeat: boolean };
export type Update = {
	row: number;
	device: Device;
	changes: FieldValues;
	isOutdated: boolean;
	isTaken: boolean;
};
export type Skip = {
	row: number;
	name: string;
	isRepeat: boolean;
	why?: string;
};
export type RowError = { row: number; faults: Fault[] };

export type ImportPlan = Pick<CheckedSheet, "reserved" | "currency"> & {
	/** As they were chosen, or else stand at first. */
	options: PlanOptions;
	fields: FieldTable;
	/** The fields that this import adds to the ledger. */
	newFields: OwnField[];
	additions: Addition[];
	/** Those that are left out too. */
	updates: Update[];
	skips: Skip[];
	errors: RowError[];
	/** How many devices each of the preview's questions and remarks is about. */
	tally: Record<
		| "repeats"
		| "outdated"
		| "changedIds"
		| "badCells"
		| "noLife"
		| "defaultNames",
		number
	>;
};

const NO_ROOM: Fault = {
	problem: LEDGER_IS_FULL,
};

/** Adds lines to the notes, unless an earlier import already did. What passes their limit is cut, so that it costs no row. */
function notesWith(notes: string, added: string[]) {
	const lines = added
		.map((line) => line.replace(/\r\n?/g, "\n"))
		.filter((line) => !`\n${notes}\n`.includes(`\n${line}\n`));
	return truncate([notes, ...lines].join("\n").trim(), {
		length: FIELDS.notes.maxLength,
		omission: "…",
	});
}

function changesTo(device: Device, values: FieldValues) {
	const changes: Partial<Record<FieldKey, unknown>> = {};
	for (const key of Object.keys(values) as FieldKey[]) {
		if (values[key] !== readField(device, key)) changes[key] = values[key];
	}
	return changes as FieldValues;
}

/** Works out what importing would do. It is quick enough to run at each tap in the preview. */
export function planImport(
	{
		rows,
		fields,
		isExport,
		reserved,
		currency,
		defaultLife,
		room,
	}: CheckedSheet,
	chosen: PlanOptions = {},
): ImportPlan {
	// An export says what the ledger held, a blank life included.
	const options = { withDefaultLives: !isExport, ...chosen };
	const filled = new Set<string>();
	const tally = {
		repeats: 0,
		outdated: 0,
		changedIds: 0,
		badCells: 0,
		noLife: 0,
		defaultNames: 0,
	};
	const plan: ImportPlan = {
		options,
		fields: fields.table,
		newFields: [],
		additions: [],
		updates: [],
		skips: [],
		errors: [],
		tally,
		reserved,
		currency,
	};

	function fail(row: number, faults: Fault[]) {
		// The devices of one row fail as one.
		if (plan.errors[plan.errors.length - 1]?.row !== row)
			plan.errors.push({ row, faults });
	}

	function update(
		{ row, isOutdated, former }: CheckedRow,
		device: Device,
		values: FieldValues,
	) {
		const changes = changesTo(device, values);
		// The stored spelling of an ID is the one on the label.
		if (!former) delete changes.qrId;
		if (Object.keys(changes).length === 0) {
			plan.skips.push({ row, name: device.name, isRepeat: false });
			return;
		}
		if (isOutdated) tally.outdated++;
		const isTaken =
			options.ticks?.get(row) ?? (!isOutdated || options.outdated === "apply");
		if (isTaken) for (const key in changes) filled.add(key);
		plan.updates.push({ row, device, changes, isOutdated, isTaken });
	}

	function add(
		{ row, isRepeat, hasDefaultName }: CheckedRow,
		values: FieldValues,
	) {
		if (plan.additions.length >= room) return fail(row, [NO_ROOM]);
		const input = withValues<DeviceInput>(BLANK_INPUT, {
			type: "Other",
			...values,
		});
		for (const key in values) filled.add(key);
		if (hasDefaultName) tally.defaultNames++;
		if (
			input.usefulLifeYears === null &&
			(input.purchasePrice !== null || input.purchaseDate)
		) {
			tally.noLife++;
			if (options.withDefaultLives)
				input.usefulLifeYears = defaultLife[input.type];
		}
		plan.additions.push({ row, input, isRepeat });
	}

	function place(checked: CheckedRow) {
		const { row, faults, isRepeat, former } = checked;
		if (checked.leftOut && !options.ticks?.get(row)) {
			plan.skips.push({
				row,
				name: checked.values.name ?? "",
				isRepeat,
				why: checked.leftOut,
			});
			return;
		}
		if (!faults.every(({ isBadCell }) => isBadCell)) return fail(row, faults);
		if (isRepeat) tally.repeats++;
		if (isRepeat && options.repeats === "skip") {
			plan.skips.push({ row, name: checked.values.name ?? "", isRepeat });
			return;
		}
		if (faults.length > 0) tally.badCells++;
		if (faults.length > 0 && !options.withBadCells) return fail(row, faults);
		// In an outdated row, it is likelier the app that has changed the ID.
		if (former && !checked.isOutdated) tally.changedIds++;
		const isRenumbered = checked.isOutdated || options.changedIds === "change";
		const device = checked.device ?? (isRenumbered ? former : undefined);
		const lines = [
			...checked.noteLines,
			...faults.flatMap(({ label, text }) => (text ? `${label}: ${text}` : [])),
		];
		let { values } = checked;
		if (lines.length > 0)
			values = {
				...values,
				notes: notesWith(values.notes ?? device?.notes ?? "", lines),
			};
		return device ? update(checked, device, values) : add(checked, values);
	}

	rows.forEach(place);
	plan.newFields = fields.fresh.filter(({ id }) => filled.has(id));
	return plan;
}

export function countsOf({ additions, updates, skips, errors }: ImportPlan) {
	const taken = updates.filter(({ isTaken }) => isTaken).length;
	return {
		new: additions.length,
		update: taken,
		skip: skips.length + updates.length - taken,
		error: errors.length,
	};
}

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
