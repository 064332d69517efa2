import type { Device } from "@/domain/device";
import { looseKey } from "@/utils/text";

/** Nobody can type it, so a match never spans two fields. */
const BETWEEN_FIELDS = "\u001f";

/** What a search looks through, prepared once per device. */
export type Searchable = { searchText: string; macDigits: string };

export function searchTextOf({
	name,
	user,
	ip,
	model,
	location,
	serial,
	qrId,
}: Device): string {
	return [name, user, ip, model, location, serial, qrId]
		.map((text) => (text === null ? "" : looseKey(text)))
		.join(BETWEEN_FIELDS);
}

export function macDigitsOf({ mac }: Device): string {
	return mac === null ? "" : mac.replaceAll(":", "").toLowerCase();
}

/** `macDigits` is blank where the text could not be part of a MAC address. */
export type Query = { text: string; macDigits: string };

// Dots count as separators only beside a full group of `aabb.ccdd.eeff`, so `10.0` stays an IP search.
const MAC_PART =
	/^[0-9a-f:\- ]+$|^(?=.*[0-9a-f]{4})[0-9a-f]{0,4}(?:\.[0-9a-f]{0,4}){1,2}$/;

export function parseQuery(typed: string): Query {
	const text = looseKey(typed).replaceAll(BETWEEN_FIELDS, " ").trim();
	return {
		text,
		macDigits: MAC_PART.test(text) ? text.replace(/[:\-. ]/g, "") : "",
	};
}

/** Whether whatever matches `query` also matched `earlier`, so that only those need a second look. */
export function narrows(query: Query, earlier: Query): boolean {
	return (
		query.text.includes(earlier.text) &&
		(query.macDigits === "" || earlier.macDigits !== "")
	);
}

export function matching<Item extends Searchable>(
	items: readonly Item[],
	{ text, macDigits }: Query,
): Item[] {
	return items.filter(
		(item) =>
			item.searchText.includes(text) ||
			(macDigits !== "" && item.macDigits.includes(macDigits)),
	);
}
