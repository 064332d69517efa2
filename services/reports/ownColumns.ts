import type { OwnField } from "@/domain/device/ownFields";
import { type OwnValues, ownValueIn } from "@/domain/device/ownValues";

// Own fields are the last columns of any sheet, so that users' formulas keep pointing at the others.

export const ownHeadings = (fields: readonly OwnField[]) =>
	fields.map(({ name }) => name);

export const ownCells = (
	fields: readonly OwnField[],
	{ own }: { own: OwnValues },
) => fields.map(({ id }) => ownValueIn(own, id));
