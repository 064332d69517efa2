import chunk from "lodash/chunk";
import difference from "lodash/difference";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import {
	type BuiltInKey,
	FIELD_KEYS,
	FIELDS,
	type FieldKey,
	showField,
	withValues,
} from "@/domain/device/fields";
import type {
	Addition,
	ImportPlan,
	RowError,
	Update,
} from "@/services/import/rows/planImport";
import type {
	HeadedSheet,
	OtherRow,
} from "@/services/import/sheet/headedSheet";
import { excerpt, rowExcerpt } from "@/services/import/words/words";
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

const ROLES: Record<OtherRow["role"], string> = {
	above: "Above the headings",
	headings: "Headings",
};

/** The rows that are skipped, and those that hold no device. */
export function skipLines(
	{ skips }: ImportPlan,
	{ otherRows }: HeadedSheet,
): Line[] {
	const lines = [
		...otherRows.map((row) => ({
			row: row.number,
			name: rowExcerpt(row),
			why: ROLES[row.role],
		})),
		...skips.map(({ row, name, isRepeat, why }) => ({
			row,
			name,
			why: why ?? (isRepeat ? "Repeats a stored device" : "Changes nothing"),
		})),
	];
	return sortBy(lines, "row").map(({ row, name, why }) => ({
		title: dotted(`Row ${row}`, name),
		detail: why,
	}));
}

export function updateLine(
	{ row, device, changes, isOutdated }: Update,
	{ fields, currency }: ImportPlan,
): Line {
	const after = withValues(device, changes);
	const lines = (Object.keys(changes) as FieldKey[]).map((key) => {
		const [from, to] = [device, after].map(
			(side) => showField(side, key, currency) ?? "blank",
		) as [string, string];
		// Notes often differ only at their end, so the new ones are shown whole.
		return `${fields.of(key).label}: ${excerpt(from)} → ${to}`;
	});
	if (isOutdated) lines.unshift("Older than the device's last change");
	return { title: dotted(`Row ${row}`, device.name), detail: lines.join("\n") };
}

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
export function additionLine(
	{ row, input, isRepeat }: Addition,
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
	];
	return {
		title: dotted(`Row ${row}`, input.name),
		detail: lines.filter(Boolean).join("\n"),
	};
}

/** Adds up to the sheet's last row. */
export function accountOf({ rows, otherRows }: HeadedSheet): string {
	const last = Math.max(
		...[rows, otherRows].map((list) => list[list.length - 1]?.number ?? 0),
	);
	const empty = last - rows.length - otherRows.length;
	const count = (role: OtherRow["role"], one: string, many: string) => {
		const { length } = otherRows.filter((row) => row.role === role);
		return length > 0 && countOf(length, one, many);
	};
	const parts = [
		countOf(rows.length, "with a device", "with devices"),
		count("headings", "of headings", "of headings"),
		count("above", "above them", "above them"),
		empty > 0 && countOf(empty, "empty", "empty"),
	];
	return `The sheet has ${countOf(last, "row")}: ${parts.filter(Boolean).join(", ")}.`;
}
