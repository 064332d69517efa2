import deburr from "lodash/deburr";
import memoize from "lodash/memoize";
import { region } from "@/utils/region";

const NON_ASCII = /[^ -~]/;

/** Full-width digits and letters as ordinary ones. ASCII skips `normalize`, which is slow on Android. */
export function narrow(text: string): string {
	return NON_ASCII.test(text) ? text.normalize("NFKC") : text;
}

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** Text without zero-width spaces, direction marks and the like, which pasting brings along. */
export function visibleIn(text: string): string {
	return NON_ASCII.test(text) ? text.replace(INVISIBLE, "") : text;
}

/**
 * All but ASCII and the common Chinese characters, which have no other width and no accents. Some words of another
 * script make one run.
 */
const FOLDABLE =
	/[\u0080-\u4dff\ua000-\uffff]+(?: [\u0080-\u4dff\ua000-\uffff]+){0,20}/g;

const loosened = (run: string) =>
	deburr(run.normalize("NFKD"))
		.normalize("NFC")
		.toLowerCase()
		.replaceAll("ς", "σ");

/** A `looseKey` that also has `finish` work on what is not ASCII. Only those runs take the slow way. */
export function looseKeyWith(finish: (run: string) => string) {
	const fold = (run: string) => finish(loosened(run));
	// A lone accented letter is by far the commonest run, and there are few of them to remember.
	const foldLetter = memoize(fold);
	const foldRun = (run: string) =>
		run.length === 1 ? foldLetter(run) : fold(run);
	return (text: string) => text.replace(FOLDABLE, foldRun).toLowerCase();
}

/** Text without its case, accents or width, for comparing. */
export const looseKey = looseKeyWith((run) => run);

const DIGIT_RUN = /0*(\d+)/g;
// A run's length goes before it, as "0" and one character, so that numbers still sort before letters.
const withLength = (_run: string, digits: string) =>
	`0${String.fromCharCode(48 + digits.length)}${digits}`;

/** A key that puts `PC-2` before `PC-10` under plain `<`. */
export function naturalKey(text: string): string {
	return looseKey(text).replace(DIGIT_RUN, withLength);
}

export const withLineFeeds = (text: string) => text.replace(/\r\n?/g, "\n");

export function groupDigits(whole: number | string): string {
	return String(whole).replace(/\B(?=(\d{3})+$)/g, region().groupMark);
}

export function countOf(count: number, one: string, many = `${one}s`): string {
	return `${groupDigits(count)} ${count === 1 ? one : many}`;
}

/** Joins the parts of a caption that are present. */
export function dotted(
	...parts: (string | null | undefined | false)[]
): string {
	return parts.filter(Boolean).join(" · ");
}

/** Users' text as a file name: letters, digits and hyphens, so never a path. */
export function fileNameFrom(text: string, extension: string): string {
	const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ["untitled"];
	return `${[...words.join("-")].slice(0, 60).join("")}.${extension}`;
}
