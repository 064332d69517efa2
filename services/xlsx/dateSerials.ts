import type { Day, Moment } from "@/domain/days";

const DAY_MS = 86_400_000;
/** The serial of 1 January 1970. */
const UNIX_EPOCH = 25_569;

/** Excel counts a 29 February 1900 that never was, and other programs do not: they agree from here on. */
export const FIRST_SERIAL_DAY = "1900-03-01";

/** A year that is typed into a date cell is taken for a serial, and becomes a day up to this one. */
export const LAST_DAY_FROM_A_YEAR = "1910-01-31";

export function serialOfDay(day: Day): number {
	return Date.parse(day) / DAY_MS + UNIX_EPOCH;
}

/** In local time, since a spreadsheet has no zones. */
export function serialOfMoment(moment: Moment): number {
	const date = new Date(moment);
	const localMs = date.getTime() - date.getTimezoneOffset() * 60_000;
	return localMs / DAY_MS + UNIX_EPOCH;
}

const DAYS_1900_TO_1904 = 1462;
/** 31 December 9999. */
const LAST_SERIAL = 2_958_465;
const HALF_A_SECOND = 0.5 / 86_400;

/** A serial without its time. A hair before midnight is shown as the next day. */
export const wholeDays = (serial: number) => Math.floor(serial + HALF_A_SECOND);

/** Undefined for a number that is no day, such as a time alone. */
export function dayOfSerial(serial: number, is1904: boolean): Day | undefined {
	const days = wholeDays(serial) + (is1904 ? DAYS_1900_TO_1904 : 0);
	if (!(serial >= 1 && days <= LAST_SERIAL)) return undefined;
	const isBeforeFalseLeapDay = days < 60;
	return new Date((days + Number(isBeforeFalseLeapDay) - UNIX_EPOCH) * DAY_MS)
		.toISOString()
		.slice(0, 10);
}
