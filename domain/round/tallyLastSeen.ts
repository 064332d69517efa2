import compact from "lodash/compact";
import { type LastSeen, lastSeenAfter } from "@/domain/round/lastSeen";
import {
	inStartingOrder,
	type ResultRow,
	type Round,
} from "@/domain/round/round";

/**
 * Sums up finished rounds one at a time, and holds only those that come before their turn. `rounds` may be filled
 * after the first results have come.
 */
export function createLastSeenTally(rounds: readonly Round[]) {
	const seen = new Map<string | null, LastSeen | undefined>();
	const waiting = new Map<string, readonly ResultRow[]>();
	let next = 0;

	function catchUp(): void {
		const ordered = inStartingOrder(rounds);
		for (; next < ordered.length; next++) {
			const { id, state } = ordered[next] as Round;
			const rows = state === "Finished" ? waiting.get(id) : [];
			if (!rows) return;
			waiting.delete(id);
			for (const row of rows)
				seen.set(row.deviceId, lastSeenAfter(seen.get(row.deviceId), id, row));
		}
	}

	return {
		add({ id, rows }: { id: string; rows: readonly ResultRow[] }): void {
			waiting.set(id, rows);
			catchUp();
		},
		all(): LastSeen[] {
			catchUp();
			return compact(Array.from(seen.values()));
		},
	};
}
