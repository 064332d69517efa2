import truncate from "lodash/truncate";
import type { Device, FieldValues } from "@/domain/device/device";
import {
	FIELDS,
	type FieldKey,
	type FieldValue,
	readField,
} from "@/domain/device/fields";
import type { TakenOut } from "@/services/import/rows/usersWork";
import { isSameValue } from "@/utils/searchKey";

/**
 * `replace` is by a row with the device's QR ID, and `refresh` by one without. `bringBack` would undo the user's own
 * work. `note` changes no field, and adds its `to` as a dated note. In the order that they need looking at.
 */
export const CHANGE_KINDS = [
	"replace",
	"refresh",
	"bringBack",
	"add",
	"fill",
	"note",
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export type Change = {
	kind: ChangeKind;
	key: FieldKey;
	from: FieldValue;
	to: FieldValue;
};

/** Names the tick that a change shares with others. */
export const tickOf = ({ kind, key }: Pick<Change, "kind" | "key">) =>
	`${kind}:${key}`;

export const isTickedAtFirst = ({ kind }: Change) =>
	kind !== "refresh" && kind !== "bringBack";

const linesIn = (text: FieldValue) =>
	String(text ?? "")
		.split(/\r\n?|\n/)
		.map((line) => line.trim())
		.filter(Boolean);

export const MAX_NOTES_LENGTH = FIELDS.notes.maxLength as number;

/** Adds the lines that the notes lack. Where they pass the limit they are cut, so that they cost no row. */
export function notesWith(
	notes: string | null,
	added: string[],
	onCut: () => void,
): string | null {
	if (added.length === 0) return notes;
	const held = new Set(linesIn(notes));
	const lines = added.flatMap(linesIn).filter((line) => !held.has(line));
	if (lines.length === 0) return notes;
	const start = notes ? `${notes}\n` : "";
	const [text, room] = [lines.join("\n"), MAX_NOTES_LENGTH - start.length];
	if (text.length > room) onCut();
	return room > 0
		? start + truncate(text, { length: room, omission: "…" })
		: notes;
}

const isSame = (one: FieldValue, other: FieldValue) =>
	typeof one === "string" && typeof other === "string"
		? isSameValue(one, other)
		: one === other;

function bringsBack({ key, from, to }: Change, { value }: TakenOut): boolean {
	if (key !== "notes") return isSame(value, to);
	const [before, held] = [linesIn(value), linesIn(from)];
	return linesIn(to).some(
		(line) => before.includes(line) && !held.includes(line),
	);
}

type Rules = {
	/** The row was matched without a QR ID. */
	isRefresh: boolean;
	takenOut: readonly TakenOut[];
};

/** What `values` would change in a device. */
export function changesTo(
	device: Device,
	values: FieldValues,
	{ isRefresh, takenOut }: Rules,
): Change[] {
	const changes: Change[] = [];
	for (const key of Object.keys(values) as FieldKey[]) {
		const from = readField(device, key);
		const to = values[key] ?? null;
		// A management tool's other spelling, such as LENOVO, is no news.
		if (from === to || (isRefresh && isSame(from, to))) continue;
		const change: Change = { kind: "fill", key, from, to };
		if (key === "notes" && String(to).startsWith(`${from}\n`))
			change.kind = "add";
		else if (from !== null) change.kind = isRefresh ? "refresh" : "replace";
		if (
			isRefresh &&
			takenOut.some((one) => one.key === key && bringsBack(change, one))
		)
			change.kind = "bringBack";
		changes.push(change);
	}
	return changes;
}

/** Whether a change fills a blank that the user did not make. */
export const fillsBlank = (
	{ key, from }: Change,
	takenOut: readonly TakenOut[],
) => from === null && !takenOut.some((one) => one.key === key && one.isCleared);
