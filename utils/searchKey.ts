import { looseKey } from "@/utils/text";

// iOS types these for the straight ones. `looseKey` has already split an inch mark in two.
const CURLY = /′′|[‘’‚‛′ʼ“”„‟‐-―−]/g;

function straight(mark: string): string {
	if (mark === "′′" || "“”„‟".includes(mark)) return '"';
	return "‘’‚‛′ʼ".includes(mark) ? "'" : "-";
}

/** Text without its case, accents or width, and with plain quotes and dashes. */
export const searchKey = (text: string) =>
	looseKey(text).replace(CURLY, straight);
