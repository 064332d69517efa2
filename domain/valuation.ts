import {
	type Day,
	firstDayOf,
	lastDayOf,
	type Month,
	monthOf,
} from "@/domain/days";
import { bookValueOn, type Terms, termsOf } from "@/domain/depreciation";
import type { Device } from "@/domain/device";
import { type Kind, perKind } from "@/domain/kinds";

/** The date of a valuation, worked out once for all devices. */
export type ValuationDate = ReturnType<typeof valuationDate>;

/** The end of `monthEnd` or, without one, today. */
export function valuationDate(today: Day, monthEnd?: Month) {
	const month = monthEnd ?? monthOf(today);
	const nextMonthStart = firstDayOf(month + 1);
	// The value at the end of a month is the book value on the first day of the next.
	const valuedOn = monthEnd === undefined ? today : nextMonthStart;
	return {
		month,
		/** The date as the user names it. Devices bought after it do not count. */
		day: monthEnd === undefined ? today : lastDayOf(month),
		valuedOn,
		valuedInMonth: monthOf(valuedOn),
		monthStart: firstDayOf(month),
		nextMonthStart,
	};
}

export type Figures = {
	cost: number;
	depreciated: number;
	bookValue: number;
	monthExpense: number;
};

export type Totals = Figures & { devices: number };

export function figuresOf(terms: Terms, date: ValuationDate): Figures {
	const { price, firstMonth } = terms;
	const bookValue = bookValueOn(terms, date.valuedOn, date.valuedInMonth);
	const opening =
		firstMonth === date.month
			? price
			: bookValueOn(terms, date.monthStart, date.month);
	const closing = bookValueOn(terms, date.nextMonthStart, date.month + 1);
	return {
		cost: price,
		depreciated: price - bookValue,
		bookValue,
		monthExpense: opening - closing,
	};
}

export function isBoughtAfter(
	{ purchaseDate }: Device,
	date: ValuationDate,
): boolean {
	return purchaseDate !== null && purchaseDate > date.day;
}

export function wasDiscardedBy(
	{ discardedOn }: Device,
	date: ValuationDate,
): boolean {
	return discardedOn !== null && discardedOn < date.nextMonthStart;
}

type Valuation = {
	all: Totals;
	/** Without the devices that had been discarded by then. */
	byKind: Record<Kind, Totals>;
	discarded: Totals;
	/** Devices in use whose life ends within twelve months, and what they cost. */
	ending: Device[];
	endingCost: number;
	/** Devices in use whose life has already ended. */
	pastLife: Device[];
	/** Left out for a missing price, date or life. */
	incomplete: Device[];
	/** Left out because they were bought after the date. */
	boughtLater: Device[];
};

const noTotals = (): Totals => ({
	devices: 0,
	cost: 0,
	depreciated: 0,
	bookValue: 0,
	monthExpense: 0,
});

function addTo(totals: Totals, figures: Figures, devices: number): Totals {
	totals.devices += devices;
	totals.cost += figures.cost;
	totals.depreciated += figures.depreciated;
	totals.bookValue += figures.bookValue;
	totals.monthExpense += figures.monthExpense;
	return totals;
}

/** Every figure of the Book value screen, in one pass. */
export function valuationOf(
	devices: readonly Device[],
	date: ValuationDate,
): Valuation {
	const result: Valuation = {
		all: noTotals(),
		byKind: perKind(noTotals),
		discarded: noTotals(),
		ending: [],
		endingCost: 0,
		pastLife: [],
		incomplete: [],
		boughtLater: [],
	};
	for (const device of devices) {
		const terms = termsOf(device);
		if (isBoughtAfter(device, date)) result.boughtLater.push(device);
		else if (!terms) result.incomplete.push(device);
		else if (wasDiscardedBy(device, date))
			addTo(result.discarded, figuresOf(terms, date), 1);
		else {
			addTo(result.byKind[device.type], figuresOf(terms, date), 1);
			const monthsLeft = terms.lastMonthOfLife - date.valuedInMonth;
			if (monthsLeft < 0) result.pastLife.push(device);
			else if (monthsLeft < 12) {
				result.ending.push(device);
				result.endingCost += terms.price;
			}
		}
	}
	for (const totals of [...Object.values(result.byKind), result.discarded])
		addTo(result.all, totals, totals.devices);
	return result;
}
