import type { FieldValues } from "@/domain/device/device";
import { FIELD_KEYS, FIELDS } from "@/domain/device/fields";
import type { Mapping, Question } from "@/services/import/choices";
import { eachText } from "@/services/import/columns/columnStudy";
import {
	type Column,
	columnAt,
	type HeadedSheet,
} from "@/services/import/sheet/headedSheet";
import { excerpt, wordsIn } from "@/services/import/words/words";
import type { OnProgress } from "@/utils/progress";
import { groupDigits, narrow } from "@/utils/text";

/** `shared` makes that many devices too, and splits the row's price among them. */
type Copies = "one" | "each" | "shared";
export type Quantity = { column: Column; question: Question<Copies> };

const HEADING =
	/^(?:hb )?(?:total )?(?:quantity|qty|count|units|pcs|pieces|no of (?:units|items)|数量|台数|個数|員数|anzahl|menge|stuck|stuckzahl|stk|quantite|qte|cantidad|cant|unidades)(?: \S+)?$/;
const PER_UNIT = /unit|each|単価|einzel|stuck/;
const COUNT =
	/^x?\s*(\d{1,3}(?:[,. ]\d{3})+|\d+)(?:[.,]0{1,2})?\s*\p{L}{0,8}\.?$/iu;

/** How many a cell says. What is no count says one. */
export const countIn = (text: string): number =>
	Number(COUNT.exec(narrow(text.slice(0, 30)))?.[1]?.replace(/\D/g, "")) || 1;

export const quantityColumn = (
	{ columns, own }: HeadedSheet,
	mapping: Mapping,
) =>
	columns.find(
		({ index, heading }) =>
			!own &&
			HEADING.test(wordsIn(heading).join(" ")) &&
			!Object.values(mapping).includes(index),
	);

export async function studyQuantity(
	table: HeadedSheet,
	mapping: Mapping,
	onProgress: OnProgress,
): Promise<Quantity | undefined> {
	const column = quantityColumn(table, mapping);
	if (!column) return undefined;
	let example = 1;
	await eachText({ table, column, onProgress }, (text) => {
		if (example === 1) example = countIn(text);
	});
	if (example === 1) return undefined;

	const many = `${groupDigits(example)} devices`;
	const price = columnAt(table, mapping.purchasePrice);
	const mayBeTotal =
		price?.sample && !PER_UNIT.test(wordsIn(price.heading).join(" "));
	const options: Question<Copies>["options"] = mayBeTotal
		? [
				{ value: "each", label: `${many}, each at that price` },
				{ value: "shared", label: `${many} that share the price` },
			]
		: [{ value: "each", label: many }];
	return {
		column,
		question: {
			id: `quantity:${column.index}`,
			text: `“${excerpt(column.heading)}” says ${groupDigits(example)} in a row. Is such a row one device, or that many?`,
			options: [{ value: "one", label: "One device" }, ...options],
		},
	};
}

const OF_ONE_UNIT = FIELD_KEYS.filter(
	(key) => key === "qrId" || FIELDS[key].identifies,
);

/** The values of each of a row's devices. Only the first has what identifies one unit, and any odd cents. */
export function copiesOf(
	values: FieldValues,
	count: number,
	isPriceShared: boolean,
): FieldValues[] {
	const [first, other] = [{ ...values }, { ...values }];
	for (const key of OF_ONE_UNIT) delete other[key];
	if (isPriceShared && values.purchasePrice) {
		other.purchasePrice = Math.floor(values.purchasePrice / count);
		first.purchasePrice = other.purchasePrice + (values.purchasePrice % count);
	}
	return [first, ...Array(count - 1).fill(other)];
}
