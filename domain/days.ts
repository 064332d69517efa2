import { format } from "date-fns/format";
import { isExists } from "date-fns/isExists";
import clamp from "lodash/clamp";

/** A calendar day, `YYYY-MM-DD`. Never a `Date`, which would slip with the time zone. */
export type Day = string;
/** A moment, as an ISO 8601 string in UTC. */
export type Moment = string;
/** A calendar month, counted from January of year 0. */
export type Month = number;

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;

export function localDay(date: Date): Day {
	return format(date, "yyyy-MM-dd");
}

export function isDay(text: string): boolean {
	if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
	const month = monthOf(text);
	const year = yearOf(month);
	return (
		year >= FIRST_YEAR &&
		year <= LAST_YEAR &&
		isExists(year, Number(text.slice(5, 7)) - 1, Number(text.slice(8)))
	);
}

export function monthOf(day: Day): Month {
	return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

export function yearOf(month: Month): number {
	return Math.floor(month / 12);
}

export function firstDayOf(month: Month): Day {
	return `${yearOf(month)}-${String((month % 12) + 1).padStart(2, "0")}-01`;
}

const dateIn = (month: Month, dayOfMonth: number) =>
	new Date(yearOf(month), month % 12, dayOfMonth);

export function lastDayOf(month: Month): Day {
	return localDay(dateIn(month + 1, 0));
}

/** The nearest month that a day can lie in. */
export function withinCalendar(month: Month): Month {
	return clamp(month, FIRST_YEAR * 12, LAST_YEAR * 12 + 11);
}

export function formatMonth(month: Month): string {
	return format(dateIn(month, 1), "MMM yyyy");
}

/** From 1, for January. */
export function nameOfMonth(monthOfYear: number): string {
	return format(new Date(2000, monthOfYear - 1), "MMMM");
}

export function formatDay(day: Day): string {
	return format(dateIn(monthOf(day), Number(day.slice(8))), "d MMM yyyy");
}

export function formatMoment(moment: Moment): string {
	return format(new Date(moment), "d MMM yyyy, HH:mm");
}
