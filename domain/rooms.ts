import sortBy from "lodash/sortBy";
import { type Device, isActive } from "@/domain/device";
import { textSortKey } from "@/domain/sort";
import { looseKey } from "@/utils/text";

/** The round's devices that are recorded at one location. */
type Room = {
	location: string | null;
	checked: Device[];
	unchecked: Device[];
};

/** Rooms in natural order, with no location last. Spellings that differ only in case or accents are one room. */
export function roomsOf(
	rows: readonly { device: Device }[],
	isChecked: (deviceId: string) => boolean,
): Room[] {
	const bySpelling = new Map<string | null, Room>();
	const byPlace = new Map<string | null, Room>();
	for (const { device } of rows) {
		if (!isActive(device)) continue;
		const { location } = device;
		let room = bySpelling.get(location);
		if (!room) {
			const place = location && looseKey(location);
			room = byPlace.get(place) ?? { location, checked: [], unchecked: [] };
			byPlace.set(place, room);
			bySpelling.set(location, room);
		}
		(isChecked(device.id) ? room.checked : room.unchecked).push(device);
	}
	return sortBy(Array.from(byPlace.values()), ({ location }) =>
		textSortKey(location),
	);
}
