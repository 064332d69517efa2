import { FIELD_KEYS, type FieldKey } from "@/domain/fields";
import { HEADINGS } from "@/services/import/headingWords";
import { listed, wordsIn } from "@/services/import/words";
import { type SheetRow, textOf } from "@/services/xlsx/workbook";

/** The lower the rank, the more specific the heading. */
export type HeadingMatch = { field: FieldKey; key: string; rank: number };

const keyOf = (heading: string) =>
	wordsIn(heading.replace(/#|\bn\s?[°º]/gi, " no "))
		.join("")
		.replace(/(?:number|nr|num)$/, "no");

const KNOWN = new Map<string, HeadingMatch>();
for (const field of FIELD_KEYS) {
	listed(HEADINGS[field]).forEach((heading, rank) => {
		const key = keyOf(heading);
		if (!KNOWN.has(key)) KNOWN.set(key, { field, key, rank });
	});
}

/** Homebox's `HB.name`, Shelf's `cf:brand, type:text`, and a unit, as in `Cost (USD)`. */
const TRIMMINGS =
	/^\s*(?:HB\.|cf:)|,\s*type:.*|[([（].*|[\s_](?:in )?(?:USD|EUR|GBP|JPY|CHF|CAD|AUD|years|yrs)\s*$/gis;
const IN_MONTHS = /month|\bmos?\b|monat|mois|meses|月/i;
const TRIMMED_RANK = 100;

export function matchHeading(heading: string): HeadingMatch | undefined {
	const start = heading.slice(0, 100);
	const exact = KNOWN.get(keyOf(start));
	if (exact) return exact;
	const match = KNOWN.get(keyOf(start.replace(TRIMMINGS, "")));
	if (!match || (match.field === "usefulLifeYears" && IN_MONTHS.test(start)))
		return undefined;
	return { ...match, rank: match.rank + TRIMMED_RANK };
}

/** How many fields the cells of a row name. */
export function countHeadings(cells: SheetRow["cells"]): number {
	const fields = cells.map((cell) => matchHeading(textOf(cell))?.field);
	return new Set(fields.filter(Boolean)).size;
}
