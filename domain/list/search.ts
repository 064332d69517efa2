import mapValues from "lodash/mapValues";
import type { Device } from "@/domain/device/device";
import { type BuiltInKey, FIELDS, type FieldKey } from "@/domain/device/fields";
import { ownEntriesIn, ownLinesIn } from "@/domain/device/ownValues";
import { searchKey } from "@/utils/searchKey";

/**
 * Beside the own fields, and the MAC, which is searched without its separators. Reading them by name takes half as
 * long as a loop over their keys.
 */
const searchedIn = <Value>(fields: Record<BuiltInKey, Value>) => [
	fields.name,
	fields.user,
	fields.ip,
	fields.location,
	fields.qrId,
	fields.manufacturer,
	fields.model,
	fields.serial,
	fields.os,
	fields.port,
	fields.notes,
];

const SEARCHED = searchedIn(
	mapValues(FIELDS, (_field, key) => key as BuiltInKey),
);

/** Nobody can type it, so a match never spans two fields. */
const BETWEEN_FIELDS = "\u001f";

/** What a search looks through, prepared once per device. */
export type Searchable = {
	device: Device;
	searchText: string;
	macDigits: string;
};

export function searchTextOf(device: Device): string {
	const values = searchedIn<unknown>(device);
	values.push(ownLinesIn(device.own));
	return searchKey(values.join(BETWEEN_FIELDS));
}

export function macDigitsOf({ mac }: Device): string {
	return mac === null ? "" : mac.replaceAll(":", "").toLowerCase();
}

/** Text to look for. The other two are how it reads as part of a MAC or a padded IP, or blank where it cannot. */
export type Term = { text: string; macDigits: string; ipPart: string };

// Dots count as separators only beside a full group of `aabb.ccdd.eeff`, so `10.0` stays an IP search.
const MAC_PART =
	/^[0-9a-f:\- ]+$|^(?=.*[0-9a-f]{4})[0-9a-f]{0,4}(?:\.[0-9a-f]{0,4}){1,2}$/;
const PADDED_IP = /^(?=.*\b0\d)\d{1,3}\.\d{1,3}(?:\.\d{0,3}){1,2}$/;

/** Three digits are a whole number, so `.010` does not find `.100`. */
const withoutPadding = (ip: string) =>
	ip.replace(/\d{3}$/, "$&.").replace(/\b0+(?=\d)/g, "");

const termOf = (text: string): Term => ({
	text,
	macDigits: MAC_PART.test(text) ? text.replace(/[:\-. ]/g, "") : "",
	ipPart: PADDED_IP.test(text) ? withoutPadding(text) : "",
});

export function parseQuery(typed: string): Term {
	return termOf(searchKey(typed).replaceAll(BETWEEN_FIELDS, " ").trim());
}

/** A search is for the whole text within one field. `byWords`, it is for every word, in any fields. */
export type Search = { query: string; byWords?: true };

export function termsOf({ query, byWords }: Search): Term[] {
	const whole = parseQuery(query);
	return byWords ? whole.text.split(/\s+/).map(termOf) : [whole];
}

/** Whether whatever matches `term` also matched `earlier`, so that only those need a second look. */
export function narrows(term: Term, earlier: Term): boolean {
	return (
		term.text.includes(earlier.text) &&
		term.ipPart === "" &&
		(term.macDigits === "" || earlier.macDigits !== "")
	);
}

const hasIpPart = ({ ip }: Device, ipPart: string) =>
	ipPart !== "" && `${ip}.`.includes(ipPart);

export function matching<Item extends Searchable>(
	items: readonly Item[],
	{ text, macDigits, ipPart }: Term,
): Item[] {
	return items.filter(
		(item) =>
			item.searchText.includes(text) ||
			(macDigits !== "" && item.macDigits.includes(macDigits)) ||
			hasIpPart(item.device, ipPart),
	);
}

/** The field in which a term was found. Those that a row always shows come first. */
export function fieldWith(
	device: Device,
	{ text, macDigits, ipPart }: Term,
): FieldKey | undefined {
	if (hasIpPart(device, ipPart)) return "ip";
	return (
		SEARCHED.find((key) =>
			searchKey(String(device[key] ?? "")).includes(text),
		) ??
		ownEntriesIn(device.own).find(([, value]) =>
			searchKey(value).includes(text),
		)?.[0] ??
		(macDigits !== "" && macDigitsOf(device).includes(macDigits)
			? "mac"
			: undefined)
	);
}

const LEAD_IN = 16;
const EXCERPT_LENGTH = 80;

/** A long value from shortly before the term, on one line. */
export function excerptOf(value: string, { text }: Term): string {
	const key = searchKey(value);
	const at = [...key.slice(0, Math.max(0, key.indexOf(text)))].length;
	const letters = [...value];
	const start =
		at > 2 * LEAD_IN
			? Math.max(letters.lastIndexOf(" ", at - LEAD_IN) + 1, at - 2 * LEAD_IN)
			: 0;
	const shown = letters.slice(start, start + EXCERPT_LENGTH).join("");
	return (start > 0 ? "…" : "") + shown.replace(/\s+/g, " ");
}
