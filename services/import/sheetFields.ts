import pickBy from "lodash/pickBy";
import type { FieldTable, OwnField } from "@/domain/device/ownFields";
import type { OwnKey } from "@/domain/device/ownValues";
import type { Choices, Mapping } from "@/services/import/choices";

/** Why a column that fills no field is left out at first. */
export type Withheld = "secret" | "rowKey" | "refresh" | "noRoom";

/** The fields that a sheet can fill. */
export type SheetFields = {
	/** The ledger's fields, and the new ones. */
	table: FieldTable;
	/** Not stored until a device has a value in them. */
	fresh: readonly OwnField[];
	/** How many more the ledger can take. */
	room: number;
	/** The own field that each column's heading names, by the column's index. */
	ofColumn: ReadonlyMap<number, OwnKey>;
	subtype: OwnKey;
	withheld: ReadonlyMap<number, Withheld>;
};

/** Whether the ledger can take the field `key` beside the new ones that `mapping` fills. */
export function hasRoomFor(
	{ fresh, room }: SheetFields,
	mapping: Mapping,
	key: OwnKey,
): boolean {
	const others = fresh.filter(({ id }) => id !== key);
	const filled = others.filter(({ id }) => mapping[id] !== undefined);
	return others.length === fresh.length || filled.length < room;
}

/** Gives each of `columns` the own field that it names, for as long as there is room. */
export function withOwnColumns(
	fields: SheetFields,
	mapping: Mapping,
	columns: readonly number[],
): Mapping {
	const wider = { ...mapping };
	for (const index of columns) {
		const key = fields.ofColumn.get(index);
		if (key && hasRoomFor(fields, wider, key)) wider[key] = index;
	}
	return wider;
}

/** The field for a word that says more than its kind, unless it is left out or the word is kept anyway. */
export function subtypeIn(
	fields: SheetFields,
	choices: Choices,
): OwnKey | undefined {
	const { subtype } = fields;
	return choices.keepsSubtype &&
		!isKindWordKept(choices.mapping) &&
		hasRoomFor(fields, choices.mapping, subtype)
		? subtype
		: undefined;
}

/** Whether the column of kinds fills another field too, as it does the name in a list of accessories. */
export const isKindWordKept = (mapping: Mapping) =>
	Object.keys(pickBy(mapping, (index) => index === mapping.type)).length > 1;
