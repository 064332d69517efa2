import type { Day, Moment } from "@/domain/days";

const DAY_MS = 86_400_000;
/** The serial of 1 January 1970. */
const UNIX_EPOCH = 25_569;

/** Excel counts a 29 February 1900 that never was, and other programs do not: they agree from here on. */
export const FIRST_SERIAL_DAY = "1900-03-01";

export function serialOfDay(day: Day): number {
	return Date.parse(day) / DAY_MS + UNIX_EPOCH;
}

/** In local time, since a spreadsheet has no zones. */
export function serialOfMoment(moment: Moment): number {
	const date = new Date(moment);
	const localMs = date.getTime() - date.getTimezoneOffset() * 60_000;
	return localMs / DAY_MS + UNIX_EPOCH;
}
