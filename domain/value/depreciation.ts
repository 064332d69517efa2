import { type Day, firstDayOf, type Month, monthOf } from "@/domain/days";
import type { DeviceFields } from "@/domain/device/device";

type Purchase = Pick<
	DeviceFields,
	"purchasePrice" | "purchaseDate" | "usefulLifeYears"
>;

/** What stays the same over a device's life. Amounts are in minor units. */
export type Terms = {
	price: number;
	purchaseDate: Day;
	monthly: number;
	/** Rounded, for display only. */
	annual: number;
	firstMonth: Month;
	lastMonthOfLife: Month;
};

export type Depreciation = Terms & { monthsElapsed: number; bookValue: number };

const endOfLife = (firstMonth: Month, life: number) =>
	firstMonth + life * 12 - 1;

/** It needs no price. */
export function lastMonthOfLifeOf({
	purchaseDate,
	usefulLifeYears: life,
}: Purchase): Month | undefined {
	return purchaseDate === null || life === null
		? undefined
		: endOfLife(monthOf(purchaseDate), life);
}

/** Undefined where the price, the date or the life is missing. */
export function termsOf({
	purchasePrice: price,
	purchaseDate,
	usefulLifeYears: life,
}: Purchase): Terms | undefined {
	if (price === null || purchaseDate === null || life === null)
		return undefined;
	const firstMonth = monthOf(purchaseDate);
	return {
		price,
		purchaseDate,
		monthly: Math.round(price / (life * 12)),
		annual: Math.round(price / life),
		firstMonth,
		lastMonthOfLife: endOfLife(firstMonth, life),
	};
}

/** The calendar months that have ended, and at least the month of purchase. */
function monthsElapsedOn(terms: Terms, day: Day, month: Month): number {
	return day < terms.purchaseDate ? 0 : Math.max(1, month - terms.firstMonth);
}

/** The one formula. A caller that values many devices on one day passes its `month`, to read it once. */
export function bookValueOn(
	terms: Terms,
	day: Day,
	month = monthOf(day),
): number {
	const { price, monthly } = terms;
	return price === 0
		? 0
		: Math.max(1, price - monthly * monthsElapsedOn(terms, day, month));
}

export function depreciationOn(
	purchase: Purchase,
	day: Day,
): Depreciation | undefined {
	const terms = termsOf(purchase);
	return (
		terms && {
			...terms,
			monthsElapsed: monthsElapsedOn(terms, day, monthOf(day)),
			bookValue: bookValueOn(terms, day),
		}
	);
}

export function isAtFloor(bookValue: number): boolean {
	return bookValue <= 1;
}

/** The month at whose end the value is at its floor. Undefined where the monthly amount rounds to 0. */
export function floorMonthOf({
	price,
	monthly,
	firstMonth,
}: Terms): Month | undefined {
	if (isAtFloor(price)) return firstMonth;
	return monthly === 0
		? undefined
		: firstMonth + Math.ceil((price - 1) / monthly) - 1;
}

/** Where the schedule and the chart end: at the floor or, failing that, with the life. */
export function finalMonthOf(terms: Terms): Month {
	return floorMonthOf(terms) ?? terms.lastMonthOfLife;
}

export function valueAtEndOf(terms: Terms, month: Month): number {
	return bookValueOn(terms, firstDayOf(month + 1));
}
