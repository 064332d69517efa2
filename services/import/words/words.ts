import truncate from "lodash/truncate";
import { type SheetRow, textOf } from "@/services/xlsx/workbook";
import { looseKey } from "@/utils/text";

/** No heading or word that the app knows is longer. */
const MAX_WORD_LENGTH = 100;

/** Text as words, without case, accents, width or punctuation. */
export function wordsIn(text: string): string[] {
	return (
		looseKey(text.slice(0, MAX_WORD_LENGTH)).match(/[\p{L}\p{N}]+/gu) ?? []
	);
}

/** The entries of a list that is written with commas. */
export const listed = (list: string): string[] => list.split(/,\s*/);

/** The start of a cell's text on one line, for a message or a caption. */
export function excerpt(text: string): string {
	const start = text.slice(0, MAX_WORD_LENGTH).replace(/\s+/g, " ");
	return truncate(start, { length: 50, omission: "…" });
}

/** The start of a row, for a caption. */
export const rowExcerpt = ({ cells }: SheetRow) =>
	excerpt(
		cells
			.map((cell) => excerpt(textOf(cell)))
			.filter(Boolean)
			.join(", "),
	);
