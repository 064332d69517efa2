import { looseKeyWith } from "@/utils/text";

// iOS types these for the straight ones. `looseKey` has already split an inch mark in two.
const CURLY = /′′|[‘’‚‛′ʼ“”„‟‐-―−]/g;

function straight(mark: string): string {
	if (mark === "′′" || "“”„‟".includes(mark)) return '"';
	return "‘’‚‛′ʼ".includes(mark) ? "'" : "-";
}

/** Text without its case, accents or width, and with plain quotes and dashes. */
export const searchKey = looseKeyWith((run) => run.replace(CURLY, straight));

/** The one rule for whether two spellings are one value, such as one room or one person. */
export const valueKey = (value: string | null) => value && searchKey(value);

export const isSameValue = (first: string | null, second: string | null) =>
	first === second ||
	(first !== null && second !== null && valueKey(first) === valueKey(second));
