import type { Moment } from "@/domain/days";
import type { Progress, ResultRow } from "@/domain/round/round";
import { groupDigits } from "@/utils/text";

/** What has become of a row's device since. It is read from the ledger: the row itself never changes. */
export const SEQUELS = {
	TurnedUp: "Turned up since",
	Discarded: "Discarded since",
	Deleted: "Deleted since",
	StillMissing: "Still missing",
	Registered: "Registered since",
	ToMove: "Not moved yet",
	Moved: "Moved",
	Relocated: "Location changed since",
	SeenElsewhere: "Seen elsewhere since",
} as const;

export type Sequel = keyof typeof SEQUELS;

/** The sequels of a device that was not found. */
const ENDINGS = ["TurnedUp", "Discarded", "Deleted", "StillMissing"] as const;

export type Ending = {
	row: ResultRow;
	sequel: Sequel;
	lastCheckedAt: Moment | null;
};

/** How a finished round has ended, as of `at`. */
export type SinceTheRound = {
	at: Moment;
	/** Those that the round checked and those that have turned up, of its frozen total. */
	found: Progress;
	/** They add up to those that it did not find. */
	groups: { sequel: Sequel; title: string; endings: Ending[] }[];
};

export const SINCE_THE_ROUND = "Since the round";

export function summariseEndings(
	{ checked, total }: Progress,
	all: readonly Ending[],
	at: Moment,
): SinceTheRound {
	const endingIn = (sequel: Sequel) => all.filter((it) => it.sequel === sequel);
	return {
		at,
		found: { checked: checked + endingIn("TurnedUp").length, total },
		groups: ENDINGS.map((sequel) => ({
			sequel,
			title: SEQUELS[sequel],
			endings: endingIn(sequel),
		})),
	};
}

export const hasNews = ({ groups }: SinceTheRound) =>
	groups.some(
		({ sequel, endings }) => sequel !== "StillMissing" && endings.length > 0,
	);

export const foundInTheEnd = ({ found }: SinceTheRound) =>
	`${groupDigits(found.checked)} of ${groupDigits(found.total)} found in the end`;

/** "Turned up since: 3", for each ending that there is. */
export const endingCounts = ({ groups }: SinceTheRound) =>
	groups
		.filter(({ endings }) => endings.length > 0)
		.map(({ title, endings }) => `${title}: ${groupDigits(endings.length)}`);
