import { type Day, type Month, monthOf } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { type Kind, perKind } from "@/domain/device/kinds";
import {
	bookValueOn,
	finalMonthOf,
	type Terms,
	termsOf,
} from "@/domain/value/depreciation";
import { disposalDayOf, lacksDiscardDate } from "@/domain/value/disposal";
import {
	type FinancialYear,
	yearEndingWith,
	yearEndOf,
} from "@/domain/value/financialYear";

/** Opening + additions − depreciation − disposals = closing. The costs are the same devices at their prices. */
export type Movements = {
	opening: number;
	additions: number;
	depreciation: number;
	disposals: number;
	closing: number;
	openingCost: number;
	disposedCost: number;
	closingCost: number;
};

export type YearTotals = Movements & { devices: number };

/** For a device that was owned at some time in the year. Its depreciation is the difference of two book values. */
export function movementsOf(
	terms: Terms,
	disposalDay: Day | null,
	year: FinancialYear,
): Movements {
	const { price } = terms;
	const isNew = terms.firstMonth >= year.firstMonth;
	const isGone = disposalDay !== null && disposalDay <= year.lastDay;
	const first = isNew
		? price
		: bookValueOn(terms, year.firstDay, year.firstMonth);
	const last = isGone
		? bookValueOn(terms, disposalDay)
		: bookValueOn(terms, year.nextFirstDay, year.lastMonth + 1);
	return {
		opening: isNew ? 0 : first,
		additions: isNew ? price : 0,
		depreciation: first - last,
		disposals: isGone ? last : 0,
		closing: isGone ? 0 : last,
		openingCost: isNew ? 0 : price,
		disposedCost: isGone ? price : 0,
		closingCost: isGone ? 0 : price,
	};
}

type YearEnd = {
	all: YearTotals;
	byKind: Record<Kind, YearTotals>;
	/** Every device in the totals. */
	counted: Device[];
	additions: Device[];
	disposals: Device[];
	/** They may have been owned in the year, but lack something that the totals need. */
	leftOut: Device[];
};

const noTotals = (): YearTotals => ({
	devices: 0,
	opening: 0,
	additions: 0,
	depreciation: 0,
	disposals: 0,
	closing: 0,
	openingCost: 0,
	disposedCost: 0,
	closingCost: 0,
});

// Field by field: a loop over the keys is several times slower without a JIT.
function addTo(totals: YearTotals, more: Movements, devices: number): void {
	totals.devices += devices;
	totals.opening += more.opening;
	totals.additions += more.additions;
	totals.depreciation += more.depreciation;
	totals.disposals += more.disposals;
	totals.closing += more.closing;
	totals.openingCost += more.openingCost;
	totals.disposedCost += more.disposedCost;
	totals.closingCost += more.closingCost;
}

/** Every figure of a year, in one pass. */
export function yearEndFigures(
	devices: readonly Device[],
	year: FinancialYear,
): YearEnd {
	const result: YearEnd = {
		all: noTotals(),
		byKind: perKind(noTotals),
		counted: [],
		additions: [],
		disposals: [],
		leftOut: [],
	};
	for (const device of devices) {
		const { purchaseDate } = device;
		const disposalDay = disposalDayOf(device);
		if (purchaseDate !== null && purchaseDate > year.lastDay) continue;
		if (disposalDay !== null && disposalDay < year.firstDay) continue;
		const terms = termsOf(device);
		if (!terms || lacksDiscardDate(device)) {
			result.leftOut.push(device);
			continue;
		}
		addTo(result.byKind[device.type], movementsOf(terms, disposalDay, year), 1);
		result.counted.push(device);
		if (terms.firstMonth >= year.firstMonth) result.additions.push(device);
		if (disposalDay !== null && disposalDay <= year.lastDay)
			result.disposals.push(device);
	}
	for (const totals of Object.values(result.byKind))
		addTo(result.all, totals, totals.devices);
	return result;
}

export type ScheduleYear = {
	lastMonth: Month;
	/** In the first year, the price. */
	opening: number;
	expense: number;
	writtenOff: number;
	closing: number;
};

/** One device's share of each financial year, until its value stops or it is written off. */
export function scheduleOf(
	terms: Terms,
	yearEndMonth: number,
	disposalDay: Day | null = null,
): ScheduleYear[] {
	const finalMonth = Math.min(
		finalMonthOf(terms),
		disposalDay === null ? Number.POSITIVE_INFINITY : monthOf(disposalDay),
	);
	const years: ScheduleYear[] = [];
	for (
		let lastMonth = yearEndOf(terms.firstMonth, yearEndMonth);
		lastMonth - 11 <= finalMonth;
		lastMonth += 12
	) {
		const year = movementsOf(terms, disposalDay, yearEndingWith(lastMonth));
		years.push({
			lastMonth,
			opening: year.opening + year.additions,
			expense: year.depreciation,
			writtenOff: year.disposals,
			closing: year.closing,
		});
	}
	return years;
}
