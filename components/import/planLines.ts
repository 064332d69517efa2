import chunk from "lodash/chunk";
import difference from "lodash/difference";
import groupBy from "lodash/groupBy";
import {
	type BuiltInKey,
	FIELD_KEYS,
	FIELDS,
	type FieldKey,
	showField,
	showValue,
} from "@/domain/device/fields";
import {
	type Addition,
	type ImportPlan,
	type RowError,
	reasonOf,
	type Skip,
	type Update,
} from "@/services/import/rows/plan";
import type { Change } from "@/services/import/rows/rowChanges";
import type {
	HeadedSheet,
	OtherRow,
} from "@/services/import/sheet/headedSheet";
import { excerpt } from "@/services/import/words/words";
import { countOf, dotted } from "@/utils/text";

// A plan in the user's words.

export type Line = { title: string; detail: string; isError?: boolean };

/** Keeps a group of thousands of rows from being one view. */
const ROWS_PER_LINE = 40;

/** One line for each problem, with the rows that have it. */
export function errorLines(errors: RowError[]): Line[] {
	const rowsByProblem = new Map<string, string[]>();
	for (const { row, faults } of errors) {
		for (const { label, text, problem } of faults) {
			const title = label ? `${label}: ${problem}` : problem;
			const rows = rowsByProblem.get(title) ?? [];
			rowsByProblem.set(title, rows);
			rows.push(text ? `${row} “${excerpt(text)}”` : String(row));
		}
	}
	return [...rowsByProblem].flatMap(([title, rows]) =>
		chunk(rows, ROWS_PER_LINE).map((some, index) => ({
			title: index === 0 ? title : "",
			detail: `${some.length > 1 ? "Rows" : "Row"} ${some.join(", ")}`,
			isError: true,
		})),
	);
}

/** Such as `Windows 10 → Windows 11`. Of notes that grow, only what they gain. */
export function describeChange(
	{ kind, key, from, to }: Change,
	{ currency }: ImportPlan,
	isBrief = false,
): string {
	if (kind === "note") return `Dated note “${excerpt(String(to))}”`;
	const [before = "", after = ""] = [from, to].map(
		(value) => showValue(key, value, currency) ?? "blank",
	);
	const gained = kind === "add" ? after.slice(before.length + 1) : after;
	// Notes often differ only at their end, so a row shows the new ones whole.
	const shown = isBrief ? excerpt(gained) : gained;
	return kind === "add" ? `+ ${shown}` : `${excerpt(before)} → ${shown}`;
}

const changeLines = (changes: Change[], plan: ImportPlan) =>
	changes.map(
		(change) =>
			`${plan.fields.of(change.key).label}: ${describeChange(change, plan)}`,
	);

function updateLine(
	{ row, device, taken, unticked }: Update,
	plan: ImportPlan,
): Line {
	const labels = unticked.map(({ key }) => plan.fields.of(key).label);
	const lines = changeLines(taken, plan);
	if (labels.length > 0) lines.push(`Not ticked: ${labels.join(", ")}`);
	return { title: dotted(`Row ${row}`, device.name), detail: lines.join("\n") };
}

const skipLine = (
	{ row, name, why, unticked }: Skip,
	plan: ImportPlan,
): Line => ({
	title: dotted(`Row ${row}`, name),
	detail: [why, ...changeLines(unticked, plan)].join("\n"),
});

/** Their values alone would not say what they are. */
const LABELLED = ["warrantyEnds", "dueBack", "salePrice"] as const;
/** The fields that a new device's first and last lines show. The others have a line for each section. */
const SHOWN_APART: BuiltInKey[] = [
	"name",
	"qrId",
	"type",
	"status",
	"discardedOn",
	"notes",
	...LABELLED,
];
const FACTS = Object.values(
	groupBy(difference(FIELD_KEYS, SHOWN_APART), (key) => FIELDS[key].section),
);

/** Every value of a new device, as it will be stored. */
function additionLine(
	{ row, input, statusNote, isRepeat }: Addition,
	{ fields, currency }: ImportPlan,
): Line {
	const show = (key: FieldKey) => showField(input, key, currency);
	const labelled = [...LABELLED, ...fields.own.map(({ id }) => id)].map(
		(key) => show(key) && `${fields.of(key).label}: ${show(key)}`,
	);
	const lines = [
		dotted(
			isRepeat && "Repeats a stored device",
			input.qrId ?? "New QR ID",
			input.type,
			input.status !== "InOperation" && show("status"),
			show("discardedOn"),
		),
		...FACTS.map((keys) => dotted(...keys.map(show))),
		dotted(...labelled),
		input.notes && `Notes: ${input.notes.replaceAll("\n", "; ")}`,
		statusNote && `Dated note “${statusNote}”`,
	];
	return {
		title: dotted(`Row ${row}`, input.name),
		detail: lines.filter(Boolean).join("\n"),
	};
}

export type Entry = Addition | Update | Skip | RowError;

/** One row's line, and its tick if it has one. */
export function entryLine(
	entry: Entry,
	plan: ImportPlan,
): Line & { isTaken?: boolean } {
	if ("why" in entry)
		return { ...skipLine(entry, plan), isTaken: entry.isTaken };
	if ("input" in entry) return { ...additionLine(entry, plan), isTaken: true };
	if ("device" in entry) return { ...updateLine(entry, plan), isTaken: true };
	return { title: `Row ${entry.row}`, detail: reasonOf(entry), isTaken: true };
}

/** Adds up to the sheet's last row. */
export function accountOf({
	rows,
	deviceRows,
	noDevices,
	otherRows,
}: HeadedSheet): string {
	const last = Math.max(
		...[rows, otherRows].map((list) => list[list.length - 1]?.number ?? 0),
	);
	const empty = last - rows.length - otherRows.length;
	const count = (role: OtherRow["role"], one: string, many: string) => {
		const { length } = otherRows.filter((row) => row.role === role);
		return length > 0 && countOf(length, one, many);
	};
	const parts = [
		countOf(deviceRows.length, "with a device", "with devices"),
		noDevices.size > 0 &&
			countOf(
				noDevices.size,
				"that reads as no device",
				"that read as no device",
			),
		count("headings", "of headings", "of headings"),
		count("above", "above them", "above them"),
		empty > 0 && countOf(empty, "empty", "empty"),
	];
	return `The sheet has ${countOf(last, "row")}: ${parts.filter(Boolean).join(", ")}.`;
}
