import type { Moment } from "@/domain/days";
import type { Device } from "@/domain/device";
import type { Kind } from "@/domain/kinds";

export type Progress = { checked: number; total: number };

export type Round = {
	id: string;
	name: string;
	startedAt: Moment;
	finishedAt: Moment | null;
	state: "Open" | "Finished";
	/** Frozen at the finish, so that listing past rounds reads none of their rows. */
	progress: Progress | null;
};

/** Only the open round has checks, so the device alone identifies one. */
export type Check = {
	roundId: string;
	deviceId: string;
	checkedAt: Moment;
	method: "Scan" | "Manual";
	reason: string | null;
	/** Where the user said they were. */
	foundAt: string | null;
};

/** How a device came to be checked. */
export type Sighting = Pick<Check, "method" | "reason" | "foundAt">;

export const OUTCOMES = [
	"Scanned",
	"Manual",
	"NotFound",
	"Removed",
	"DiscardedSeen",
	"UnknownSeen",
] as const;

export type Outcome = (typeof OUTCOMES)[number];

/** One line of a round's results. It copies the device's facts, so later edits cannot change it. */
export type ResultRow = {
	/** Null for an unknown code, as are its name and type. */
	deviceId: string | null;
	qrId: string;
	name: string | null;
	type: Kind | null;
	user: string | null;
	location: string | null;
	foundAt: string | null;
	outcome: Outcome;
	reason: string | null;
	at: Moment | null;
};

/** What the open round saw besides its checks: a removal, a discarded device or an unknown code. */
export type RoundNote = {
	id: string;
	row: ResultRow;
	/** A removed device's check, kept in case the device comes back. */
	check: Check | null;
};

export type RoundResult = { id: Round["id"]; rows: ResultRow[] };

export function resultRowOf(
	device: Device,
	outcome: Outcome,
	{ foundAt, reason, at }: Pick<ResultRow, "foundAt" | "reason" | "at">,
): ResultRow {
	const { id: deviceId, qrId, name, type, user, location } = device;
	return {
		deviceId,
		qrId,
		name,
		type,
		user,
		location,
		foundAt,
		outcome,
		reason,
		at,
	};
}
