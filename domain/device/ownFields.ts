import sortBy from "lodash/sortBy";
import { oneLine } from "@/domain/device/draft";
import {
	FIELD_KEYS,
	FIELDS,
	type Field,
	type FieldKey,
	ruleOf,
} from "@/domain/device/fields";
import { isOwnKey, type OwnKey } from "@/domain/device/ownValues";
import type { Parsed } from "@/utils/parsed";
import { isSameValue } from "@/utils/searchKey";
import { visibleIn } from "@/utils/text";

export const OWN_FIELDS_TITLE = "Your fields";
export const MAX_OWN_FIELDS = 40;
export const MAX_FIELD_NAME_LENGTH = 40;
export const NO_ROOM_FOR_FIELD = `A ledger has at most ${MAX_OWN_FIELDS} fields of your own. Remove one in Settings first.`;

/** A field that the user has added. */
export type OwnField = {
	id: OwnKey;
	name: string;
	/** Orders the fields, wherever they are listed. */
	place: number;
	/** Finance's and a round's exports give it a column. */
	isInReports: boolean;
	/** No device has a value in it. It stays so that history can name it. */
	isRemoved: boolean;
};

/** One ledger's fields, built-in and own together. */
export type FieldTable = {
	/** The built-in fields, then the own ones. */
	keys: readonly FieldKey[];
	/** Without those that were removed. */
	own: readonly OwnField[];
	/** Those that are ticked for reports. */
	inReports: readonly OwnField[];
	has(key: FieldKey): boolean;
	/** It also answers for a field that has gone. */
	of(key: FieldKey): Field;
};

export function fieldTableOf(stored: readonly OwnField[]): FieldTable {
	const own = sortBy(
		stored.filter(({ isRemoved }) => !isRemoved),
		({ place }) => place,
	);
	const keys = [...FIELD_KEYS, ...own.map(({ id }) => id)];
	const inUse = new Set(keys);
	const labels = new Map(
		stored.map(({ id, name, isRemoved }) => [
			id,
			isRemoved ? `${name} (removed)` : name,
		]),
	);
	return {
		keys,
		own,
		inReports: own.filter(({ isInReports }) => isInReports),
		has: (key) => inUse.has(key),
		of: (key) =>
			isOwnKey(key)
				? { ...ruleOf(key), label: labels.get(key) ?? "Removed field" }
				: FIELDS[key],
	};
}

/** The built-in fields' labels, and the headings of the ledger's export. */
const RESERVED_NAMES = [
	...FIELD_KEYS.map((key) => FIELDS[key].label),
	...FIELD_KEYS,
	"id",
	"createdAt",
	"updatedAt",
	"bookValue",
	"Book value",
];

export const fieldNamed = <Named extends { name: string }>(
	fields: readonly Named[],
	name: string,
) =>
	fields.find((field) => isSameValue(visibleIn(field.name), visibleIn(name)));

/** The one rule for a field's name. `others` are the own fields besides it. */
export function parseFieldName(
	typed: string,
	others: readonly { name: string }[],
): Parsed<string> {
	const name = oneLine(typed);
	const visible = visibleIn(name).trim();
	if (visible === "") return { problem: "Enter a name for the field." };
	if ([...name].length > MAX_FIELD_NAME_LENGTH)
		return { problem: `Use at most ${MAX_FIELD_NAME_LENGTH} characters.` };
	if (RESERVED_NAMES.some((reserved) => isSameValue(reserved, visible)))
		return { problem: `The app already has “${name}”. Choose another name.` };
	const twin = fieldNamed(others, name);
	return twin
		? { problem: `You already have a field named “${twin.name}”.` }
		: { value: name };
}

/** `parseFieldName` for one more field, which may be one too many. */
export const parseNewFieldName = (
	typed: string,
	others: readonly { name: string }[],
): Parsed<string> =>
	others.length < MAX_OWN_FIELDS
		? parseFieldName(typed, others)
		: { problem: NO_ROOM_FOR_FIELD };
