import type { Day } from "@/domain/days";
import {
	disposalDayOf,
	lacksDiscardDate,
	type Valued,
} from "@/domain/value/disposal";
import type { FinancialYear } from "@/domain/value/financialYear";
import {
	type BookedDevice,
	isCounted,
	NO_MOVEMENTS,
	rowOf,
	type YearRow,
} from "@/domain/value/yearEnd";

/** The figure that matters most comes first. The opening, with its corrections, follows from these. */
const COMPARED = [
	"closing",
	"closingCost",
	"disposals",
	"depreciation",
	"additions",
	"disposedCost",
	"proceeds",
] as const;

export type Differing = (typeof COMPARED)[number] | "type";

type Share = YearRow<Valued> | undefined;

export const movementsIn = (row: Share) => row?.movements ?? NO_MOVEMENTS;

function differenceBetween(one: Share, other: Share): Differing | undefined {
	const [these, those] = [movementsIn(one), movementsIn(other)];
	for (const figure of COMPARED)
		if (these[figure] !== those[figure]) return figure;
	const isInBoth = these.closingCost + these.disposedCost > 0;
	return isInBoth && one?.device.type !== other?.device.type
		? "type"
		: undefined;
}

/** A device that today's records would put in a closed year with other figures. */
export type Difference = {
	device: BookedDevice;
	closed: YearRow | undefined;
	present: YearRow | undefined;
	differsIn: Differing;
};

export function differencesFrom(
	closedRows: readonly YearRow[],
	devices: readonly BookedDevice[],
	year: FinancialYear,
): Difference[] {
	const unmet = new Map<string, YearRow>();
	for (const row of closedRows)
		if (isCounted(row)) unmet.set(row.device.id, row);
	const differences: Difference[] = [];
	function compare(device: BookedDevice, present: YearRow | undefined) {
		const closed = unmet.get(device.id);
		unmet.delete(device.id);
		const differsIn = differenceBetween(closed, present);
		if (differsIn) differences.push({ device, closed, present, differsIn });
	}
	for (const device of devices) compare(device, rowOf(device, year));
	for (const { device } of unmet.values()) compare(device, undefined);
	return differences;
}

/** What today's records make of a device's closing, less the closed figure. */
export const closingChangeOf = ({ closed, present }: Difference) =>
	movementsIn(present).closing - movementsIn(closed).closing;

/** A device before and after an act. Undefined is one that is not there. */
export type Edit = { before: Valued | undefined; after: Valued | undefined };

/** Spares a status tap the sums of every closed year. */
function leavesAloneUntil(lastDay: Day, { before, after }: Edit): boolean {
	const isKept = (device: Valued) =>
		!lacksDiscardDate(device) && (disposalDayOf(device) ?? "9") > lastDay;
	return (
		before !== undefined &&
		after !== undefined &&
		before.type === after.type &&
		before.purchasePrice === after.purchasePrice &&
		before.purchaseDate === after.purchaseDate &&
		before.usefulLifeYears === after.usefulLifeYears &&
		isKept(before) &&
		isKept(after)
	);
}

/** The first of `years`, which run from the latest back, in which the edit changes a figure. It needs none of their rows. */
export function yearMovedBy(
	edit: Edit,
	years: readonly FinancialYear[],
): FinancialYear | undefined {
	if (!years[0] || leavesAloneUntil(years[0].lastDay, edit)) return undefined;
	const { before, after } = edit;
	return years.find((year) =>
		differenceBetween(
			before && rowOf(before, year),
			after && rowOf(after, year),
		),
	);
}
