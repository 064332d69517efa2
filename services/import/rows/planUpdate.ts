import partition from "lodash/partition";
import type { Device, FieldValues } from "@/domain/device/device";
import { datesOutOfOrder } from "@/domain/device/discardDate";
import { FIELDS, hasField } from "@/domain/device/fields";
import { endsLoan } from "@/domain/device/loan";
import type { Status } from "@/domain/device/statuses";
import type { CheckedRow } from "@/services/import/rows/checkRows";
import type {
	ChangeGroup,
	ImportPlan,
	PlanOptions,
	Update,
} from "@/services/import/rows/plan";
import {
	type Change,
	changesTo,
	fillsBlank,
	isTickedAtFirst,
	notesWith,
	tickOf,
} from "@/services/import/rows/rowChanges";
import type { TakenOut } from "@/services/import/rows/usersWork";

/** What a row says about its stored device. `lines` are for the notes. */
function valuesFor(
	checked: CheckedRow,
	device: Device,
	lines: string[],
	onCut: () => void,
) {
	const { notes, ...values }: FieldValues = checked.values;
	// The stored spelling of an ID is the one on the label.
	if (!checked.former) delete values.qrId;
	// Only the app's own export holds a device's whole notes.
	const all =
		checked.isExported || device.notes === null
			? notesWith(notes ?? device.notes, lines, onCut)
			: notesWith(device.notes, notes ? [notes, ...lines] : lines, onCut);
	return all === device.notes ? values : { ...values, notes: all };
}

/** A status word is noted once, and again only when it changes the status. */
function noteChange(
	{ statusNote, isNoted, values }: CheckedRow,
	device: Device,
): Change[] {
	return statusNote && (!isNoted || values.status !== device.status)
		? [{ kind: "note", key: "status", from: null, to: statusNote }]
		: [];
}

/** Where `changes` end a loan, the preview shows that, unless the row itself holds the date. */
function settleLoan(
	{ values }: CheckedRow,
	{ device, changes, taken }: Pick<Update, "device" | "changes" | "taken">,
): void {
	if ("dueBack" in changes || !endsLoan(device, changes)) return;
	const from = device.dueBack;
	changes.dueBack = values.dueBack === from ? from : null;
	if (changes.dueBack === null)
		taken.push({ kind: "replace", key: "dueBack", from, to: null });
}

/** Why an update is left out until it is ticked, if it is. */
function doubtAbout(
	{ match, isOutdated }: CheckedRow,
	device: Device,
	options: PlanOptions,
): string | undefined {
	if (isOutdated && options.outdated !== "apply")
		return "Older than the device's last change";
	if (match && device.status === "Discarded") return "Its device is Discarded";
	if (match?.by === "name" && options.namesakes !== "update")
		return "Shares only its name with a stored device";
	return undefined;
}

/** Gives the function that puts a row about a stored device into `plan`. */
export function updatePlanner(
	plan: ImportPlan,
	takenOutById: ReadonlyMap<string, TakenOut[]>,
) {
	const { options, tally } = plan;
	const groups = new Map<string, ChangeGroup>();

	/** Counts a change with those that share its tick, and says whether that is set. */
	function isTicked(change: Change): boolean {
		const tick = tickOf(change);
		let group = groups.get(tick);
		if (!group) {
			const isTicked = options.fieldTicks?.[tick] ?? isTickedAtFirst(change);
			group = { example: change, count: 0, isTicked };
			groups.set(tick, group);
			plan.groups.push(group);
		}
		group.count++;
		return group.isTicked;
	}

	return (checked: CheckedRow, device: Device, lines: string[]) => {
		const { row, match } = checked;
		const skip = (why: string, unticked: Change[], isTaken?: boolean) =>
			plan.skips.push({ row, name: device.name, why, unticked, isTaken });
		const takenOut = takenOutById.get(device.id) ?? [];
		const onCut = () => plan.cutRows.add(row);
		const all = changesTo(device, valuesFor(checked, device, lines, onCut), {
			isRefresh: match !== undefined,
			takenOut,
		});
		all.push(...noteChange(checked, device));
		if (all.length === 0) return skip("Changes nothing", []);
		if (checked.isOutdated) tally.outdated++;

		const blanks = all.filter((change) => fillsBlank(change, takenOut));
		if (blanks.length < all.length) tally.notBlank++;
		const wanted = options.withBlanksOnly ? blanks : all;
		if (wanted.length === 0) return skip("Fills no blank", all);

		const doubt = doubtAbout(checked, device, options);
		const tick = options.ticks?.get(row);
		if (!(tick ?? !doubt)) return skip(doubt ?? "Left out", wanted, false);

		const [ticked, unticked] = partition(wanted, isTicked);
		const status = (ticked.find(
			({ kind, key }) => key === "status" && kind !== "note",
		)?.to ?? device.status) as Status;
		const taken = ticked.filter(({ kind, key }) =>
			kind === "note"
				? status === checked.values.status
				: hasField(status, key),
		);
		if (taken.length === 0)
			return skip("None of its fields is ticked", wanted, tick);
		const [[note], ofFields] = partition(taken, { kind: "note" });
		const changes = Object.fromEntries(
			ofFields.map(({ key, to }) => [key, to]),
		) as FieldValues;
		const statusNote = note && checked.statusNote;
		const update = { row, device, changes, statusNote, taken, unticked };
		settleLoan(checked, update);
		// Only now is it known which of the row's dates meet which stored ones.
		const late = datesOutOfOrder(changes, device);
		if (!late) return plan.updates.push(update);
		const fault = { label: FIELDS[late.key].label, problem: late.problem };
		return plan.errors.push({ row, faults: [fault] });
	};
}
