import type { Day } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { type Kind, perKind } from "@/domain/device/kinds";
import { bookValueOn, type Terms, termsOf } from "@/domain/value/depreciation";
import {
	disposalDayOf,
	gainOn,
	lacksDiscardDate,
	type Valued,
} from "@/domain/value/disposal";
import type { FinancialYear } from "@/domain/value/financialYear";

/** Opening + corrections + additions − depreciation − disposals = closing. The costs are the same devices at their prices. */
export type Movements = {
	opening: number;
	/** What today's records make of the last year's closing, less the figure with which it was closed. */
	corrections: number;
	additions: number;
	depreciation: number;
	disposals: number;
	closing: number;
	openingCost: number;
	costCorrections: number;
	disposedCost: number;
	closingCost: number;
	/** Of the year's disposals that have a sale price. */
	proceeds: number;
	gain: number;
	/** What the proceeds of closed years have changed by since. */
	lateProceeds: number;
};

export const NO_MOVEMENTS: Movements = {
	opening: 0,
	corrections: 0,
	additions: 0,
	depreciation: 0,
	disposals: 0,
	closing: 0,
	openingCost: 0,
	costCorrections: 0,
	disposedCost: 0,
	closingCost: 0,
	proceeds: 0,
	gain: 0,
	lateProceeds: 0,
};

/** All that a year's lists and export say of a device. */
export type BookedDevice = Valued &
	Pick<Device, "id" | "qrId" | "name" | "location" | "own">;

/**
 * One that is left out may have been owned in the year, but lacks something that the totals need. The last three
 * have a row only for what a closed year said of them: by today's records, it is no device of this year or kind.
 */
export const STANDINGS = [
	"Held",
	"Disposed",
	"LeftOut",
	"NotOwned",
	"Deleted",
	"Retyped",
] as const;

type Standing = (typeof STANDINGS)[number];

/** A device's share of a year. */
export type YearRow<Holder = BookedDevice> = {
	device: Holder;
	standing: Standing;
	movements: Movements;
};

export const isCounted = ({ standing }: YearRow<unknown>) =>
	standing === "Held" || standing === "Disposed";

export const isSold = ({ device, standing }: YearRow) =>
	standing === "Disposed" && device.salePrice !== null;

export const isCorrected = ({ corrections, costCorrections }: Movements) =>
	corrections !== 0 || costCorrections !== 0;

/** A device that has changed its kind has two rows. */
export const countDevices = (rows: readonly { device: BookedDevice }[]) =>
	new Set(rows.map(({ device }) => device.id)).size;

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
		corrections: 0,
		additions: isNew ? price : 0,
		depreciation: first - last,
		disposals: isGone ? last : 0,
		closing: isGone ? 0 : last,
		openingCost: isNew ? 0 : price,
		costCorrections: 0,
		disposedCost: isGone ? price : 0,
		closingCost: isGone ? 0 : price,
		proceeds: 0,
		gain: 0,
		lateProceeds: 0,
	};
}

/** By today's records alone. Undefined for a device that was not owned in the year. */
export function rowOf<Holder extends Valued>(
	device: Holder,
	year: FinancialYear,
): YearRow<Holder> | undefined {
	const { purchaseDate } = device;
	const disposalDay = disposalDayOf(device);
	if (purchaseDate !== null && purchaseDate > year.lastDay) return undefined;
	if (disposalDay !== null && disposalDay < year.firstDay) return undefined;
	const terms = termsOf(device);
	if (!terms || lacksDiscardDate(device))
		return { device, standing: "LeftOut", movements: NO_MOVEMENTS };
	const movements = movementsOf(terms, disposalDay, year);
	if (disposalDay === null || disposalDay > year.lastDay)
		return { device, standing: "Held", movements };
	movements.proceeds = device.salePrice ?? 0;
	movements.gain = gainOn(device, movements.disposals) ?? 0;
	return { device, standing: "Disposed", movements };
}

export function rowsOfYear(
	devices: readonly BookedDevice[],
	year: FinancialYear,
): YearRow[] {
	const rows: YearRow[] = [];
	for (const device of devices) {
		const row = rowOf(device, year);
		if (row) rows.push(row);
	}
	return rows;
}

/** `devices` counts those held at the year's end. */
export type YearTotals = Movements & { devices: number };

export type YearList =
	"additions" | "disposals" | "leftOut" | "corrected" | "soldLate";

type YearEnd = Record<YearList, YearRow[]> & {
	all: YearTotals;
	byKind: Record<Kind, YearTotals>;
};

const noTotals = (): YearTotals => ({ devices: 0, ...NO_MOVEMENTS });

// Field by field: a loop over the keys is several times slower without a JIT.
function addTo(totals: YearTotals, more: Movements, devices: number): void {
	totals.devices += devices;
	totals.opening += more.opening;
	totals.corrections += more.corrections;
	totals.additions += more.additions;
	totals.depreciation += more.depreciation;
	totals.disposals += more.disposals;
	totals.closing += more.closing;
	totals.openingCost += more.openingCost;
	totals.costCorrections += more.costCorrections;
	totals.disposedCost += more.disposedCost;
	totals.closingCost += more.closingCost;
	totals.proceeds += more.proceeds;
	totals.gain += more.gain;
	totals.lateProceeds += more.lateProceeds;
}

/** Every figure of a year, in one pass. */
export function yearEndFigures(
	rows: readonly YearRow[],
	year: FinancialYear,
): YearEnd {
	const result: YearEnd = {
		all: noTotals(),
		byKind: perKind(noTotals),
		additions: [],
		disposals: [],
		leftOut: [],
		corrected: [],
		soldLate: [],
	};
	for (const row of rows) {
		const { device, standing, movements } = row;
		addTo(result.byKind[device.type], movements, standing === "Held" ? 1 : 0);
		if ((device.purchaseDate ?? "") >= year.firstDay && isCounted(row))
			result.additions.push(row);
		if (standing === "Disposed") result.disposals.push(row);
		if (standing === "LeftOut") result.leftOut.push(row);
		if (isCorrected(movements)) result.corrected.push(row);
		if (movements.lateProceeds !== 0) result.soldLate.push(row);
	}
	for (const totals of Object.values(result.byKind))
		addTo(result.all, totals, totals.devices);
	return result;
}
