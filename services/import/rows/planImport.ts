import {
	BLANK_INPUT,
	type Device,
	type DeviceInput,
	LEDGER_IS_FULL,
} from "@/domain/device/device";
import { FIELDS, withValues } from "@/domain/device/fields";
import type {
	CheckedRow,
	CheckedSheet,
} from "@/services/import/rows/checkRows";
import type { ImportPlan, PlanOptions } from "@/services/import/rows/plan";
import { updatePlanner } from "@/services/import/rows/planUpdate";
import type { Fault } from "@/services/import/rows/readRow";
import { notesWith } from "@/services/import/rows/rowChanges";
import { rowExcerpt } from "@/services/import/words/words";

const CROWDED =
	"Several devices fit it, or several rows fit its device. A tick adds it as new";
const NO_ROOM: Fault = { problem: LEDGER_IS_FULL };
const NO_NAME: Fault = {
	label: FIELDS.name.label,
	problem: "A new device needs a name.",
};

function emptyPlan(checked: CheckedSheet, chosen: PlanOptions): ImportPlan {
	const { source, basis, reserved, currency, fields, firstOptions } = checked;
	return {
		options: { ...firstOptions, ...chosen },
		source,
		basis,
		reserved,
		currency,
		fields: fields.table,
		newFields: [],
		additions: [],
		updates: [],
		skips: [],
		errors: [],
		groups: [],
		cutRows: new Set(),
		tally: {
			serial: 0,
			mac: 0,
			cells: 0,
			name: 0,
			several: 0,
			outdated: 0,
			changedIds: 0,
			badCells: 0,
			noLife: 0,
			defaultNames: 0,
			newDevices: 0,
			storedRows: 0,
			notBlank: 0,
		},
	};
}

/** The stored device that a row is about, as the questions are answered. */
function targetOf(
	{ device, former, match, isOutdated }: CheckedRow,
	{ repeats, namesakes, changedIds }: PlanOptions,
): Device | undefined {
	if (match)
		return (match.by === "name" ? namesakes : repeats) === "add"
			? undefined
			: match.device;
	// In an outdated row, it is likelier the app that has changed the ID.
	return device ?? (isOutdated || changedIds === "change" ? former : undefined);
}

/** A cell's fault already says why there is no name, and a fault of the whole row says more. */
const withoutName = (faults: Fault[]) =>
	faults.every(({ label }) => label && label !== NO_NAME.label)
		? [NO_NAME, ...faults]
		: faults;

/** Works out what importing would do. It is quick enough to run at each tap in the preview. */
export function planImport(
	sheet: CheckedSheet,
	chosen: PlanOptions = {},
): ImportPlan {
	const plan = emptyPlan(sheet, chosen);
	const { options, tally } = plan;
	const update = updatePlanner(plan, sheet.takenOut);
	const filled = new Set<string>();
	let lastBadRow = 0;

	// The devices of a row with a quantity fail, and are left out, as one.
	function fail({ row }: CheckedRow, faults: Fault[]) {
		if (plan.errors[plan.errors.length - 1]?.row !== row)
			plan.errors.push({ row, faults });
	}

	function skip(checked: CheckedRow, why: string, isTaken?: boolean) {
		const { row, values, defaultName, sheetRow } = checked;
		if (plan.skips[plan.skips.length - 1]?.row === row) return;
		const name = values.name ?? defaultName ?? rowExcerpt(sheetRow);
		plan.skips.push({ row, name, why, unticked: [], isTaken });
	}

	function add(checked: CheckedRow, name: string, lines: string[]) {
		const { row, values, match, statusNote } = checked;
		if (plan.additions.length >= sheet.room) return fail(checked, [NO_ROOM]);
		const input = withValues<DeviceInput>(BLANK_INPUT, {
			type: "Other",
			...values,
			name,
			notes: notesWith(values.notes ?? null, lines, () =>
				plan.cutRows.add(row),
			),
		});
		for (const key in values) filled.add(key);
		if (!values.name) tally.defaultNames++;
		if (
			input.usefulLifeYears === null &&
			(input.purchasePrice !== null || input.purchaseDate)
		) {
			tally.noLife++;
			if (options.withDefaultLives)
				input.usefulLifeYears = sheet.defaultLife[input.type];
		}
		plan.additions.push({
			row,
			input,
			statusNote,
			isRepeat: match !== undefined,
		});
	}

	function place(checked: CheckedRow) {
		const { row, faults, match, former, leftOut } = checked;
		const tick = options.ticks?.get(row);
		if (leftOut && !tick) return skip(checked, leftOut, false);
		const device = targetOf(checked, options);
		if (match) tally[match.by]++;
		if (former && !checked.isOutdated) tally.changedIds++;
		const isCrowded = match?.by === "several" && options.repeats !== "add";
		tally[device || isCrowded ? "storedRows" : "newDevices"]++;

		if (device && match && match.by !== "name" && options.repeats !== "update")
			return skip(checked, "Repeats a stored device");
		const doubt = isCrowded
			? CROWDED
			: options.withoutNewRows && "New, and left out";
		if (!device && !(tick ?? !doubt))
			return skip(checked, doubt || "Left out", false);

		const name = device?.name ?? checked.values.name ?? checked.defaultName;
		if (!name) return fail(checked, withoutName(faults));
		if (!faults.every(({ isBadCell }) => isBadCell))
			return fail(checked, faults);
		if (faults.length > 0) {
			if (lastBadRow !== row) tally.badCells++;
			lastBadRow = row;
			if (!options.withBadCells) return fail(checked, faults);
		}
		const lines = [
			...checked.noteLines,
			...faults.flatMap(({ label, text }) => (text ? `${label}: ${text}` : [])),
		];
		return device ? update(checked, device, lines) : add(checked, name, lines);
	}

	sheet.rows.forEach(place);
	for (const { example, isTicked } of plan.groups)
		if (isTicked) filled.add(example.key);
	plan.newFields = sheet.fields.fresh.filter(({ id }) => filled.has(id));
	return plan;
}
