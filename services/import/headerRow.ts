import { matchHeading } from "@/services/import/headings";
import { isKindWord, knownStatus } from "@/services/import/knownWords";
import { isBlank, type SheetRow, textOf } from "@/services/xlsx/workbook";
import { narrow } from "@/utils/text";

/** How far down the headings may be. */
export const TITLE_ROWS = 30;

/** Headings that are also what a device's row says. */
const ALSO_VALUES =
	/^(?:computer|device|equipment|asset|office|room|building|site|windows|owner|employee|gerat|raum|equipo)$/;
/** A number, an amount, a date or an address. */
const FIGURES = /^\D?\d[\d\s.,:/-]*\D?$/;

function weigh({ cells }: SheetRow) {
	const fields = new Set<string>();
	const row = { filled: 0, named: 0, values: 0, codes: 0 };
	for (const cell of cells) {
		if (isBlank(cell)) continue;
		row.filled++;
		const text = narrow(textOf(cell).slice(0, 100));
		const match = matchHeading(text);
		if (match) {
			if (!ALSO_VALUES.test(match.key)) fields.add(match.field);
		} else if (FIGURES.test(text) || isKindWord(text) || knownStatus(text))
			row.values++;
		else if (/\d/.test(text)) row.codes++;
	}
	return { ...row, named: fields.size };
}

type Weight = ReturnType<typeof weigh>;

const couldBeHeadings = ({ filled, named, values, codes }: Weight) =>
	named >= 3 ||
	(named > 0 && named >= values + codes) ||
	(values === 0 && codes * 4 <= filled);

/** The row of headings, among those that hold data. There is none in a sheet that starts with a device. */
export function findHeader(rows: readonly SheetRow[]): SheetRow | undefined {
	const top = rows.slice(0, TITLE_ROWS).map(weigh);
	const candidates = top.filter(couldBeHeadings);
	const mostNamed = Math.max(0, ...candidates.map(({ named }) => named));
	const widest = Math.max(...top.map(({ filled }) => filled));
	const rowOf = (weight: Weight | undefined) =>
		weight && rows[top.indexOf(weight)];

	// A title may name a field or two, so the header is the first row that names nearly as many as any does.
	if (mostNamed > 1 || (mostNamed === 1 && widest === 1))
		return rowOf(candidates.find(({ named }) => named >= mostNamed * 0.75));

	// Otherwise it is the first wide row of words, with only narrower rows above it.
	const first = candidates.find(({ filled }) => filled * 2 > widest);
	const above = top.slice(0, first ? top.indexOf(first) : 0);
	return first &&
		(first.named > 0 || above.every(({ filled }) => filled < first.filled))
		? rowOf(first)
		: undefined;
}
