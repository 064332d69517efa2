import type { Moment } from "@/domain/days";
import type { ResultRow, Round } from "@/domain/round/round";
import { wasChecked } from "@/domain/round/roundResults";

/** What the finished rounds say of one device, so that opening it reads none of them. */
export type LastSeen = {
	deviceId: string;
	checkedAt: Moment | null;
	/** The latest round that covered it, if that did not find it. */
	missingIn: Round["id"] | null;
};

/** The summary once one more round has finished. It is `before` where the row adds nothing. */
export function lastSeenAfter(
	before: LastSeen | undefined,
	roundId: string,
	row: ResultRow,
): LastSeen | undefined {
	const { deviceId } = row;
	if (deviceId === null) return before;
	if (wasChecked(row)) return { deviceId, checkedAt: row.at, missingIn: null };
	if (row.outcome !== "NotFound") return before;
	return { deviceId, checkedAt: before?.checkedAt ?? null, missingIn: roundId };
}
