import { create } from "zustand";

/** Where the user says they are. It is forgotten with the round and at a restart: by then they have moved on. */
export const useWhereabouts = create<{
	roundId?: string;
	place: string | null;
}>(() => ({ place: null }));

export function placeIn(
	roundId: string | undefined,
	whereabouts = useWhereabouts.getState(),
): string | null {
	return whereabouts.roundId === roundId ? whereabouts.place : null;
}
