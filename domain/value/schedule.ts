import range from "lodash/range";
import { type Day, type Month, monthOf } from "@/domain/days";
import { finalMonthOf, type Terms } from "@/domain/value/depreciation";
import { yearEndingWith, yearEndOf } from "@/domain/value/financialYear";
import { movementsOf } from "@/domain/value/yearEnd";

type ScheduleYear = {
	lastMonth: Month;
	/** In the first year, the price. */
	opening: number;
	expense: number;
	writtenOff: number;
	closing: number;
};

/** One device's share of each financial year until its value stops, and of the year in which it is written off. */
export function scheduleOf(
	terms: Terms,
	yearEndMonth: number,
	disposalDay: Day | null = null,
): ScheduleYear[] {
	const [first, stops] = [terms.firstMonth, finalMonthOf(terms)].map((month) =>
		yearEndOf(month, yearEndMonth),
	) as [Month, Month];
	const last = disposalDay
		? yearEndOf(monthOf(disposalDay), yearEndMonth)
		: stops;
	return [...range(first, Math.min(stops + 12, last), 12), last].map(
		(lastMonth) => {
			const year = movementsOf(terms, disposalDay, yearEndingWith(lastMonth));
			return {
				lastMonth,
				opening: year.opening + year.additions,
				expense: year.depreciation,
				writtenOff: year.disposals,
				closing: year.closing,
			};
		},
	);
}
