import { create } from "zustand";
import { type Day, type Month, monthOf } from "@/domain/days";
import { lastFinishedYearEnd, yearEndOf } from "@/domain/value/financialYear";

/** What Book value shows. Each segment keeps its month while another is open. */
type ValuePeriod = {
	segment: "today" | "monthEnd" | "year";
	/** Until the user steps, the last that has ended. */
	monthEnd?: Month;
	yearEnd?: Month;
};

const AT_FIRST: ValuePeriod = { segment: "today" };

// A store, so that a step redraws the figures and not the screen around them.
export const useValuePeriod = create(() => AT_FIRST);

export const resetValuePeriod = () => useValuePeriod.setState(AT_FIRST, true);

/** Undefined for today. */
export function monthEndIn(period: ValuePeriod, today: Day): Month | undefined {
	if (period.segment === "today") return undefined;
	return period.monthEnd ?? monthOf(today) - 1;
}

export function yearEndIn(
	{ yearEnd }: ValuePeriod,
	today: Day,
	yearEndMonth: number,
): Month {
	// A year that was stepped to keeps the calendar year of its end when the year's last month changes.
	return yearEnd === undefined
		? lastFinishedYearEnd(today, yearEndMonth)
		: yearEndOf(yearEnd - (yearEnd % 12), yearEndMonth);
}
