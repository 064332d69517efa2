import type { Device } from "@/domain/device/device";
import type { Check, ResultRow } from "@/domain/round/round";
import { isSameValue } from "@/utils/searchKey";

/** The room of a device's latest sighting that had one, and what was recorded then. */
export type Placing = Pick<Check, "foundAt" | "moved">;

export const UNPLACED: Placing = { foundAt: null, moved: null };

/** The location that a sighting is judged against, so that later edits neither make nor erase a finding. */
export const recordedAt = (
	{ foundAt, moved }: Placing,
	location: string | null,
) => (moved && foundAt !== null ? moved.from : location);

export function findingOf(
	placing: Placing,
	location: string | null,
): ResultRow["finding"] {
	const { foundAt, moved } = placing;
	if (foundAt === null || isSameValue(foundAt, recordedAt(placing, location)))
		return null;
	return moved ? "MovedSince" : "Misplaced";
}

/** A sighting in a room is judged afresh against `location`. One that confirms a move keeps the finding that led to it. */
export function placingAfter(
	earlier: Placing,
	room: string | null,
	location: string | null,
): Placing {
	const { foundAt, moved } = earlier;
	if (room === null) return { foundAt, moved };
	const confirmsMove =
		findingOf(earlier, location) === "MovedSince" &&
		isSameValue(room, location) &&
		!isSameValue(room, recordedAt(earlier, location));
	return {
		foundAt: isSameValue(room, foundAt) ? foundAt : room,
		moved: confirmsMove ? moved : null,
	};
}

/** The placing that a round's note holds of a device. */
export function placingIn(
	{
		foundAt,
		location,
		finding,
	}: Pick<ResultRow, "foundAt" | "location" | "finding">,
	device: Device,
): Placing {
	const wasMoved =
		finding === "MovedSince" || !isSameValue(location, device.location);
	return { foundAt, moved: wasMoved ? { from: location } : null };
}
