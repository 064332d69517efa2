import memoize from "lodash/memoize";
import {
	type Day,
	firstDayOf,
	formatMonth,
	lastDayOf,
	type Month,
	monthOf,
	yearOf,
} from "@/domain/days";

/** Twelve months, with their days worked out once for all devices. */
export type FinancialYear = ReturnType<typeof yearEndingWith>;

export const yearEndingWith = memoize((lastMonth: Month) => ({
	firstMonth: lastMonth - 11,
	lastMonth,
	firstDay: firstDayOf(lastMonth - 11),
	lastDay: lastDayOf(lastMonth),
	nextFirstDay: firstDayOf(lastMonth + 1),
}));

/** The last month of the financial year in which `month` lies. `yearEndMonth` counts from 1. */
export function yearEndOf(month: Month, yearEndMonth: number): Month {
	return month + ((yearEndMonth + 11 - (month % 12)) % 12);
}

export function lastFinishedYearEnd(today: Day, yearEndMonth: number): Month {
	return yearEndOf(monthOf(today), yearEndMonth) - 12;
}

/** The calendar ends a month or a year, which until then is a forecast. Only the user closes one. */
export function hasEnded(lastMonth: Month, today: Day): boolean {
	return lastMonth < monthOf(today);
}

const isCalendarYear = (lastMonth: Month) => lastMonth % 12 === 11;

/** `2026`, or `Apr 2025 to Mar 2026`. */
export function formatYear(lastMonth: Month): string {
	return isCalendarYear(lastMonth)
		? String(yearOf(lastMonth))
		: `${formatMonth(lastMonth - 11)} to ${formatMonth(lastMonth)}`;
}

/** `2026`, or `2025/26`. */
export function formatYearShort(lastMonth: Month): string {
	const year = yearOf(lastMonth);
	return isCalendarYear(lastMonth)
		? String(year)
		: `${year - 1}/${String(year).slice(2)}`;
}
