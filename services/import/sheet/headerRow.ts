import { matchHeading } from "@/services/import/words/headings";
import { isKindWord, knownStatus } from "@/services/import/words/knownWords";
import { isBlank, type SheetRow, textOf } from "@/services/xlsx/workbook";
import { narrow } from "@/utils/text";

/** How far down the headings may be. */
const TITLE_ROWS = 30;

/** Headings that are also what a device's row says. */
const ALSO_VALUES =
	/^(?:computer|device|equipment|asset|office|room|building|site|windows|owner|employee|gerat|raum|equipo)$/;
/** A number, an amount, a date or an address. */
const FIGURES = /^\D?\d[\d\s.,:/-]*\D?$/;

/** Headings have them too, as in `2025 value` and `FY26`. */
const YEAR = /^(?:\D*(?:19|20)\d\d(?:[/-]\d{2,4})?\D*|\D*\bFY ?\d\d\D*)$/i;

/** `Department, IT, Location, Leeds`: a title block has a value after each label. */
function isLabelled({ cells }: SheetRow): boolean {
	const texts = cells.map(textOf).filter(Boolean);
	return (
		texts.length > 2 &&
		texts.length % 2 === 0 &&
		texts.every((text, place) => {
			const match = place % 2 === 1 && matchHeading(text);
			return !match || ALSO_VALUES.test(match.key);
		})
	);
}

/** Counts a row's cells: all that are filled, the fields that they name, and those that are likelier values. */
function weigh(row: SheetRow) {
	const fields = new Set<string>();
	const count = { filled: 0, figures: 0, knownWords: 0, codes: 0 };
	let years = 0;
	for (const cell of row.cells) {
		if (isBlank(cell)) continue;
		count.filled++;
		const text = narrow(textOf(cell).slice(0, 100));
		const match = matchHeading(text);
		if (match) {
			if (!ALSO_VALUES.test(match.key)) fields.add(match.field);
			continue;
		}
		if (FIGURES.test(text)) count.figures++;
		else if (isKindWord(text) || knownStatus(text)) count.knownWords++;
		else if (/\d/.test(text)) count.codes++;
		if (YEAR.test(text)) years++;
	}
	const values = count.figures + count.knownWords + count.codes;
	return { ...count, row, values, years, named: fields.size };
}

type Weight = ReturnType<typeof weigh>;

const couldBeHeadings = ({ filled, named, values, years, codes }: Weight) =>
	named >= 3 ||
	(named > 0 && named >= values - years) ||
	(values === codes && codes * 4 <= filled);

/** Whether `later` shows that `first` is a title. A device's row may name a field or two by chance. */
function outranks(later: Weight, first: Weight, widest: number): boolean {
	const { filled, named } = later;
	const values = later.values - (named > 1 ? later.years : 0);
	const isWider = filled > first.filled;
	if (named * 0.75 > first.named) {
		if (named >= 3 && (isWider || named > values)) return true;
		if (values === 0 && named * 2 > filled) return true;
	}
	if (!isWider || first.named > 1) return false;
	return first.filled * 2 <= widest || (values === 0 && named > 0);
}

/** Whether `first` is a title block over `later`, which names two fields, or one and spans all that is below it. */
function isBlockOver(later: Weight, first: Weight, top: Weight[]): boolean {
	const { filled, named, values, years } = later;
	if (named === 0 || values > years || !isLabelled(first.row)) return false;
	const below = top.slice(top.indexOf(first) + 1);
	return (
		named > 1 ||
		(filled < first.filled && below.every((row) => row.filled <= filled))
	);
}

/** It is narrower than the headings, or has only a date to tell it from them. */
const couldBeTitle = (above: Weight, header: Weight) =>
	above.filled < header.filled ||
	(above.filled === header.filled && above.values === above.figures);

/** The row of headings, among those that hold data. There is none in a sheet that starts with a device. */
export function findHeader(rows: readonly SheetRow[]): SheetRow | undefined {
	const top = rows.slice(0, TITLE_ROWS).map(weigh);
	const widest = Math.max(...top.map(({ filled }) => filled));
	const [first, ...others] = top.filter(couldBeHeadings);
	if (!first) return undefined;
	const best = others.reduce(
		(best, later) =>
			outranks(later, best, widest) || isBlockOver(later, best, top)
				? later
				: best,
		first,
	);
	const isHeader =
		best.named > 0 ||
		(best.filled * 2 > widest &&
			top
				.slice(0, top.indexOf(best))
				.every((above) => couldBeTitle(above, best)));
	return isHeader ? best.row : undefined;
}
