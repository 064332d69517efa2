import { type BuiltInKey, FIELD_KEYS } from "@/domain/device/fields";
import { HEADINGS } from "@/services/import/words/headingWords";
import { listed, wordsIn } from "@/services/import/words/words";
import { type SheetRow, textOf } from "@/services/xlsx/workbook";

/** The lower the rank, the more specific the heading. */
type HeadingMatch = { field: BuiltInKey; key: string; rank: number };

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

/** Homebox's `HB.name`, Shelf's `cf:brand, type:text`, and anything in brackets. */
const TRIMMINGS = /^\s*(?:HB\.|cf:)|,\s*type:.*|[([（【].*/gis;
/** As in `Cost in k€`, `Preis TEUR` and `Life in months`. */
const UNIT =
	/(?:[\s_,/]+(?:in|en|of|de|d'|[kTM]?(?:USD|EUR|GBP|JPY|CHF|CAD|AUD)|[kTM]?\p{Sc}k?|\p{Sc}?'?000s?|ht|ttc|net(?:to)?|gross|brutto|(?:ex|excl|inc|incl)\.? vat|(?:sin|con) iva|euros?|dollars|yen|thousands|tsd\.?|tausend|milliers|miles|years|yrs|jahren?|ans|années|años|months|monaten?|mois|meses))+\s*$|[千万]?円$/iu;
/** Which of a device's addresses it is, as in `Wireless MAC` and `IP 2`. */
const WIRED =
	/wired|ethernet|\blan\b|有線(?:LAN)?|filaire|cableada|primary|1$/gi;
const SECOND =
	/wireless|wi-?fi|wlan|無線(?:LAN)?|sans fil|inal[aá]mbrica|secondary|second|[2-4]$/gi;
const STEP = 100;

function ranked(heading: string, steps: number): HeadingMatch | undefined {
	const match = KNOWN.get(keyOf(heading));
	return match && { ...match, rank: match.rank + steps * STEP };
}

function addressIn(heading: string): HeadingMatch | undefined {
	const match =
		ranked(heading.replace(WIRED, ""), 1) ??
		ranked(heading.replace(SECOND, ""), 2);
	return match?.field === "ip" || match?.field === "mac" ? match : undefined;
}

export function matchHeading(heading: string): HeadingMatch | undefined {
	const start = heading.slice(0, 100);
	return (
		ranked(start, 0) ??
		addressIn(start) ??
		ranked(start.replace(TRIMMINGS, "").replace(UNIT, ""), 1)
	);
}

/** How many fields the cells of a row name. */
export function countHeadings(cells: SheetRow["cells"]): number {
	const fields = cells.map((cell) => matchHeading(textOf(cell))?.field);
	return new Set(fields.filter(Boolean)).size;
}
