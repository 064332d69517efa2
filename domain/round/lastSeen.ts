import type { Moment } from "@/domain/days";
import type { ResultRow, Round } from "@/domain/round/round";
import { wasChecked } from "@/domain/round/roundResults";

/** What the finished rounds say of one device, so that opening it reads none of them. */
export type LastSeen = {
	deviceId: string;
	checkedAt: Moment | null;
	/** The latest round that covered it, if that did not find it. */
	missingIn: Round["id"] | null;
	/** The last room that it was seen in, if that was not its recorded one. */
	misplacedIn: string | null;
};

/** A check that the user made outside any round, of a device that a round had missed. Only the latest is kept. */
export type Find = {
	deviceId: string;
	at: Moment;
	/** The number of the last round that had finished, which places it among them whatever the clock said. */
	afterRound: number;
};

/** The summary once one more round has finished. It is `before` where the row adds nothing. */
export function lastSeenAfter(
	before: LastSeen | undefined,
	roundId: string,
	row: ResultRow,
): LastSeen | undefined {
	const { deviceId } = row;
	if (deviceId === null) return before;
	let misplacedIn = before?.misplacedIn ?? null;
	if (row.foundAt !== null) misplacedIn = row.finding && row.foundAt;
	if (wasChecked(row))
		return { deviceId, checkedAt: row.at, missingIn: null, misplacedIn };
	if (row.outcome === "NotFound") {
		const checkedAt = before?.checkedAt ?? null;
		return { deviceId, checkedAt, missingIn: roundId, misplacedIn };
	}
	return before && before.misplacedIn !== misplacedIn
		? { ...before, misplacedIn }
		: before;
}
