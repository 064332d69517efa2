import { normaliseIp, normaliseMac } from "@/domain/device/network";
import type { Translated } from "@/services/import/columns/columnStudy";
import { isFillerMac } from "@/services/import/words/placeholders";
import { narrow } from "@/utils/text";

const MAX_LENGTH = 500;
const PREFIX_LENGTH = /\/\s?\d{1,3}(?![\d.:a-f])|%\w+/gi;
const HOW_ASSIGNED =
	/\b(?:dhcp|static|dynamic|fixed|reserved|statisch|dynamisch|fest|fixe|statique|dynamique|fija|est[aá]tica|din[aá]mica)\b|固定|自動(?:取得)?/gi;
const REMARK = /\(([^()]*)\)/g;
/** A management tool writes a list as `{a, b}` or `["a", "b"]`, and cuts a long one short with dots. */
const BETWEEN = /(?:[\s,;|/、{}[\]"']|\.{3})+/;
const SIX_GROUPS =
	/\b[\da-f]{1,2}([:-])[\da-f]{1,2}(?:\1[\da-f]{1,2}){4}\b|\b[\da-f]{2}(?:[ .][\da-f]{2}){5}\b/gi;

/** The first address in a cell. Any others, and a remark in brackets, are for the notes. */
function firstAddress(
	text: string,
	tidy: (text: string) => string,
	normalise: (text: string) => string | undefined,
): Translated {
	if (text.length > MAX_LENGTH) return { text };
	const remarks: string[] = [];
	const addresses = tidy(narrow(text))
		.replace(REMARK, (_all, remark: string) => {
			if (remark.trim()) remarks.push(remark.trim());
			return " ";
		})
		.split(BETWEEN)
		.filter((address) => address && !isFillerMac(address));
	if (!addresses.every(normalise)) return { text };
	const [first = "", ...others] = addresses;
	return { text: first, forNotes: [...others, ...remarks].join(", ") };
}

const bareIps = (text: string) =>
	text.replace(PREFIX_LENGTH, " ").replace(HOW_ASSIGNED, " ");

const paddedMacs = (text: string) =>
	text.replace(SIX_GROUPS, (groups) =>
		groups
			.split(/\W/)
			.map((group) => group.padStart(2, "0"))
			.join(":"),
	);

export const readIps = (text: string) =>
	firstAddress(text, bareIps, normaliseIp);

export const readMacs = (text: string) =>
	firstAddress(text, paddedMacs, normaliseMac);
