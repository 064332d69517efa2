import sortBy from "lodash/sortBy";
import type { Moment } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { Kind } from "@/domain/device/kinds";
import type { OwnValues } from "@/domain/device/ownValues";
import type { Scope } from "@/domain/round/roundScope";

export type Progress = { checked: number; total: number };

export type Round = {
	id: string;
	name: string;
	startedAt: Moment;
	finishedAt: Moment | null;
	state: "Open" | "Finished";
	/** Frozen at the finish, so that listing past rounds reads none of their rows. */
	progress: Progress | null;
	/** Blank for a round of everything. */
	scope: Scope | null;
	/** Counts the rounds as they are started. It is 0 for those from before format 3. */
	number: number;
};

/** The oldest first. The number holds even where the clock was wrong. */
export const inStartingOrder = (rounds: readonly Round[]): Round[] =>
	sortBy(rounds, "number", "startedAt", "id");

/** Only the open round has checks, so the device alone identifies one. */
export type Check = {
	roundId: string;
	deviceId: string;
	checkedAt: Moment;
	method: "Scan" | "Manual";
	reason: string | null;
	/** Where the user said they were. */
	foundAt: string | null;
	/** The location that `foundAt` was judged against, once the device has been given another. */
	moved: { from: string | null } | null;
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
	"AlsoSeen",
] as const;

export type Outcome = (typeof OUTCOMES)[number];

/** That a device was seen away from its recorded location, and whether its record has been given another since. */
export const FINDINGS = ["Misplaced", "MovedSince"] as const;

/** One line of a round's results. It copies the device's facts, so later edits cannot change it. */
export type ResultRow = {
	/** Null for an unknown code, as are its name and type. */
	deviceId: string | null;
	qrId: string;
	name: string | null;
	type: Kind | null;
	/** Blank in a round that format 1 finished. */
	serial: string | null;
	user: string | null;
	/** Of a device that was seen in a named room, the location recorded at that time. */
	location: string | null;
	foundAt: string | null;
	outcome: Outcome;
	reason: string | null;
	at: Moment | null;
	/** Of a removed device: it had been checked. */
	hadCheck: boolean;
	/** All of them, since a field can be ticked for reports after the finish. */
	own: OwnValues;
	/** Blank where it was seen in its place or in no named room, and for what is neither checked nor also seen. */
	finding: (typeof FINDINGS)[number] | null;
};

/** "Member" is no result: it keeps a device in the round that no longer fits the scope. */
export type NoteKind = Outcome | "Member";

/** What the open round knows besides its scope and checks: a member, a removal, or a label that it does not count. */
export type RoundNote = {
	id: string;
	row: Omit<ResultRow, "outcome"> & { outcome: NoteKind };
	/** A removed device's check, kept in case the device comes back. */
	check: Check | null;
};

export type RoundResult = { id: Round["id"]; rows: ResultRow[] };

export function resultRowOf(
	device: Device,
	outcome: Outcome,
	{ foundAt, reason, at }: Pick<ResultRow, "foundAt" | "reason" | "at">,
): ResultRow {
	const { id: deviceId, qrId, name, type, serial, user, location } = device;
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
		serial,
		hadCheck: false,
		own: device.own,
		finding: null,
	};
}
