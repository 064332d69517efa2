import sortBy from "lodash/sortBy";
import { textSortKey } from "@/domain/list/sort";
import { looseKey } from "@/utils/text";

export const NO_LOCATION = "No location";

/** Spellings that differ only in case or accents are one room. */
export const placeKey = (location: string | null) =>
	location === null ? null : looseKey(location);

export const isSamePlace = (first: string | null, second: string | null) =>
	first === second || placeKey(first) === placeKey(second);

export type Room<Item> = { location: string | null; items: Item[] };

/** Rooms in natural order, with no location last. */
export function roomsOf<Item extends { location: string | null }>(
	items: readonly Item[],
): Room<Item>[] {
	const bySpelling = new Map<string | null, Room<Item>>();
	const byPlace = new Map<string | null, Room<Item>>();
	for (const item of items) {
		const { location } = item;
		let room = bySpelling.get(location);
		if (!room) {
			const place = placeKey(location);
			room = byPlace.get(place) ?? { location, items: [] };
			byPlace.set(place, room);
			bySpelling.set(location, room);
		}
		room.items.push(item);
	}
	return sortBy(Array.from(byPlace.values()), ({ location }) =>
		textSortKey(location),
	);
}
