import type { FieldKey } from "@/domain/fields";
import type { Kind } from "@/domain/kinds";
import type { DecimalMark } from "@/domain/money";
import type { Status } from "@/domain/statuses";
import type { DayOrder } from "@/services/import/writtenDays";

/** The column that feeds each field. One column may feed several. */
export type Mapping = Partial<Record<FieldKey, number>>;

/** All that the user decides on the mapping screen. */
export type Choices = {
	mapping: Mapping;
	/** Columns added to the notes, each after its heading. */
	toNotes: readonly number[];
	/** What unknown words mean, by their keys. */
	kinds: ReadonlyMap<string, Kind>;
	statuses: ReadonlyMap<string, Status>;
	dayOrder?: DayOrder;
	decimalMark?: DecimalMark;
};

export function choicesFor(mapping: Mapping): Choices {
	return { mapping, toNotes: [], kinds: new Map(), statuses: new Map() };
}

/** Gives `field` to a column, or to none. An answer about its old column is forgotten. */
export function withField(
	choices: Choices,
	field: FieldKey,
	column: number | undefined,
): Choices {
	return {
		...choices,
		mapping: { ...choices.mapping, [field]: column },
		dayOrder: field === "purchaseDate" ? undefined : choices.dayOrder,
		decimalMark: field === "purchasePrice" ? undefined : choices.decimalMark,
	};
}
