import sortBy from "lodash/sortBy";
import { textSortKey } from "@/domain/list/sort";
import { valueKey } from "@/utils/searchKey";

export const NO_LOCATION = "No location";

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
			const place = valueKey(location);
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
