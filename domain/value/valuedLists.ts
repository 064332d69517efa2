import type { Day, Month } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { yearEndingWith } from "@/domain/value/financialYear";
import { valuationDate, valuationOf } from "@/domain/value/valuation";
import { yearEndFigures } from "@/domain/value/yearEnd";

type DateList = "leftOut" | "boughtLater" | "discarded";
type BudgetList = "ending" | "pastLife" | "unpriced";
type YearList = "leftOut" | "additions" | "disposals";

/** The devices behind one line of Book value: at a month's end or today, or in the year that ends with a month. */
export type ValuedList =
	| { list: DateList | BudgetList; monthEnd: Month | undefined }
	| { list: YearList; yearEnd: Month };

export function devicesBehind(
	line: ValuedList,
	devices: readonly Device[],
	today: Day,
): Device[] {
	if ("yearEnd" in line)
		return yearEndFigures(devices, yearEndingWith(line.yearEnd))[line.list];
	const valuation = valuationOf(devices, valuationDate(today, line.monthEnd));
	return { ...valuation, ...valuation.budget }[line.list];
}
