import {
	type Day,
	firstDayOf,
	formatMonth,
	lastDayOf,
	type Month,
	monthOf,
} from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { KINDS, type Kind, perKind } from "@/domain/device/kinds";
import {
	bookValueOn,
	lastMonthOfLifeOf,
	type Terms,
	termsOf,
} from "@/domain/value/depreciation";
import { disposalDayOf, lacksDiscardDate } from "@/domain/value/disposal";
import { countOf } from "@/utils/text";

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
		/** The last month that has been charged, but for a device bought since. */
		throughMonth: monthOf(valuedOn) - 1,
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

/** A kind can have figures and no device left. */
export const kindsWithFigures = (
	byKind: Record<Kind, Record<string, number>>,
) => KINDS.filter((kind) => Object.values(byKind[kind]).some(Boolean));

/** For a device that was owned at some time in the date's month. */
export function figuresOf(
	terms: Terms,
	disposalDay: Day | null,
	date: ValuationDate,
): Figures {
	const { price, firstMonth } = terms;
	const opening =
		firstMonth === date.month
			? price
			: bookValueOn(terms, date.monthStart, date.month);
	const closing =
		disposalDay !== null && disposalDay < date.nextMonthStart
			? bookValueOn(terms, disposalDay)
			: bookValueOn(terms, date.nextMonthStart, date.month + 1);
	const monthExpense = opening - closing;
	if (disposalDay !== null && disposalDay <= date.day)
		return { cost: 0, depreciated: 0, bookValue: 0, monthExpense };
	const bookValue = bookValueOn(terms, date.valuedOn, date.valuedInMonth);
	return {
		cost: price,
		depreciated: price - bookValue,
		bookValue,
		monthExpense,
	};
}

/** Which months a total has been charged for. The month of purchase is charged at once. */
export function describeThrough(date: ValuationDate, newDevices: number) {
	const through = `through ${formatMonth(date.throughMonth)}`;
	return newDevices === 0
		? through
		: `${through}, and ${formatMonth(date.month)} for ${countOf(newDevices, "new device")}`;
}

/** Devices in use that are due within twelve months, and what they once cost. */
export type Budget = {
	ending: Device[];
	endingCost: number;
	pastLife: Device[];
	pastLifeCost: number;
	/** Due, but in neither sum. */
	unpriced: Device[];
	/** They lack a purchase date or a life, so they may be due too. */
	undated: Device[];
};

type Valuation = {
	all: Totals;
	byKind: Record<Kind, Totals>;
	budget: Budget;
	/** Every device in the totals. */
	counted: Device[];
	/** They may have been owned at the date, but lack something that the totals need. */
	leftOut: Device[];
	boughtLater: Device[];
	discarded: Device[];
	/** Those discarded that were also bought in the month. They count in its expense alone. */
	shortLived: Device[];
	/** How many of the counted were bought after `throughMonth`, and are charged for that month too. */
	newDevices: number;
};

const noTotals = (): Totals => ({
	devices: 0,
	cost: 0,
	depreciated: 0,
	bookValue: 0,
	monthExpense: 0,
});

function addTo(totals: Totals, figures: Figures, devices: number): void {
	totals.devices += devices;
	totals.cost += figures.cost;
	totals.depreciated += figures.depreciated;
	totals.bookValue += figures.bookValue;
	totals.monthExpense += figures.monthExpense;
}

function addToBudget(
	budget: Budget,
	device: Device,
	lastMonthOfLife: Month | undefined,
	date: ValuationDate,
): void {
	if (lastMonthOfLife === undefined) {
		budget.undated.push(device);
		return;
	}
	const monthsLeft = lastMonthOfLife - date.valuedInMonth;
	if (monthsLeft >= 12) return;
	if (device.purchasePrice === null) budget.unpriced.push(device);
	else if (monthsLeft < 0) {
		budget.pastLife.push(device);
		budget.pastLifeCost += device.purchasePrice;
	} else {
		budget.ending.push(device);
		budget.endingCost += device.purchasePrice;
	}
}

/** Every figure of one date, in one pass. */
export function valuationOf(
	devices: readonly Device[],
	date: ValuationDate,
): Valuation {
	const result: Valuation = {
		all: noTotals(),
		byKind: perKind(noTotals),
		budget: {
			ending: [],
			endingCost: 0,
			pastLife: [],
			pastLifeCost: 0,
			unpriced: [],
			undated: [],
		},
		counted: [],
		leftOut: [],
		boughtLater: [],
		discarded: [],
		shortLived: [],
		newDevices: 0,
	};
	for (const device of devices) {
		const { purchaseDate } = device;
		const disposalDay = disposalDayOf(device);
		if (purchaseDate !== null && purchaseDate > date.day)
			result.boughtLater.push(device);
		else if (disposalDay !== null && disposalDay <= date.day) {
			result.discarded.push(device);
			const terms = disposalDay >= date.monthStart && termsOf(device);
			if (terms && terms.firstMonth === date.month) {
				const figures = figuresOf(terms, disposalDay, date);
				addTo(result.byKind[device.type], figures, 0);
				result.shortLived.push(device);
			}
		} else if (lacksDiscardDate(device)) result.leftOut.push(device);
		else {
			const terms = termsOf(device);
			if (terms) {
				addTo(
					result.byKind[device.type],
					figuresOf(terms, disposalDay, date),
					1,
				);
				if (terms.firstMonth > date.throughMonth) result.newDevices++;
				result.counted.push(device);
			} else result.leftOut.push(device);
			const lastMonth = terms?.lastMonthOfLife ?? lastMonthOfLifeOf(device);
			addToBudget(result.budget, device, lastMonth, date);
		}
	}
	for (const totals of Object.values(result.byKind))
		addTo(result.all, totals, totals.devices);
	return result;
}
