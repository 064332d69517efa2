import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import sortBy from "lodash/sortBy";
import truncate from "lodash/truncate";
import { type Day, formatDay, localDay, type Moment } from "@/domain/days";
import { parseParagraph } from "@/domain/device/draft";
import {
	type HistoryEntry,
	revisionOfEntry,
	type Way,
} from "@/domain/device/history";
import type { Parsed } from "@/utils/parsed";
import { withLineFeeds } from "@/utils/text";

/** What happened to a device, in the user's words. */
export type DatedNote = {
	/** The device's ID, and the `noteRevision` that adding this note gave it. */
	id: string;
	deviceId: string;
	/** When it was written. */
	at: Moment;
	/** When it happened, which the user may correct. */
	day: Day;
	way: Way;
	text: string;
};

export type NoteInput = Pick<DatedNote, "day" | "text">;

const MAX_NOTE_LENGTH = 2000;

/** Text from elsewhere as a note. What passes the limit is cut, so that it costs no row. */
export const noteFrom = (text: string) =>
	truncate(withLineFeeds(text), {
		length: MAX_NOTE_LENGTH,
		omission: "…",
	});

export function parseNoteText(typed: string): Parsed<string> {
	const parsed = parseParagraph(typed, MAX_NOTE_LENGTH);
	return parsed.value === null
		? { problem: "Say what happened." }
		: (parsed as Parsed<string>);
}

export const problemWithNoteDay = (day: Day, today: Day) =>
	day > today ? "Choose today or an earlier day." : undefined;

export const newestFirst = (notes: readonly DatedNote[]) =>
	sortBy(notes, ["day", revisionOfEntry]).reverse();

/** Whether the time of writing is also the time that it tells of. */
export const isOfItsDay = ({ at, day }: DatedNote) =>
	localDay(new Date(at)) === day;

/** Its place in time. One that was given another day comes at that day's end. */
export const momentOfNote = (note: DatedNote): Moment =>
	isOfItsDay(note) ? note.at : endOfDay(parseISO(note.day)).toISOString();

type Happening = HistoryEntry | DatedNote;

export const isNote = (happening: Happening): happening is DatedNote =>
	"text" in happening;

/** Both lists are the newest first, and each keeps its order whatever the clock said. */
export function amongChanges(
	entries: readonly HistoryEntry[],
	notes: readonly DatedNote[],
): Happening[] {
	const all: Happening[] = [];
	let next = 0;
	for (const note of notes) {
		const moment = momentOfNote(note);
		while ((entries[next]?.at ?? "") > moment)
			all.push(entries[next++] as HistoryEntry);
		all.push(note);
	}
	return all.concat(entries.slice(next));
}

/** A note beside a status that began on `since`. One of another day says which, as it may be about something else. */
export const noteBesideStatus = (
	{ day, text }: DatedNote,
	since: Day | null,
) => (day === since ? text : `${formatDay(day)}: ${text}`);

/** Unique among a device's changes and notes, whose IDs may be alike. */
export const keyOfHappening = (happening: Happening) =>
	`${isNote(happening) ? "note" : "change"} ${happening.id}`;
