import { type FieldKey, ruleOf } from "@/domain/device/fields";
import type { RowReading } from "@/services/import/rows/readRow";

export type Range = {
	key: FieldKey;
	least: string | number;
	most: string | number;
};

/** The ends of each column of dates or prices as it was read, where a misreading stands out. */
export function rangesIn(
	rows: readonly RowReading[],
	mapped: FieldKey[],
): Range[] {
	return mapped
		.filter((key) => ["day", "amount"].includes(ruleOf(key).input))
		.flatMap((key) => {
			let range: Range | undefined;
			for (const { values, leftOut } of rows) {
				const value = values[key] ?? null;
				if (value === null || leftOut) continue;
				range ??= { key, least: value, most: value };
				if (value < range.least) range.least = value;
				if (value > range.most) range.most = value;
			}
			return range ?? [];
		});
}
