import { looseKey } from "@/utils/text";

// iOS types these for the straight ones. `looseKey` has already split an inch mark in two.
const CURLY = /′′|[‘’‚‛′ʼ“”„‟‐-―−]/g;

function straight(mark: string): string {
	if (mark === "′′" || "“”„‟".includes(mark)) return '"';
	return "‘’‚‛′ʼ".includes(mark) ? "'" : "-";
}

export const straighten = (loose: string) => loose.replace(CURLY, straight);

/** Text without its case, accents or width, and with plain quotes and dashes. */
export const searchKey = (text: string) => straighten(looseKey(text));
