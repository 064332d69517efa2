import type { Month } from "@/domain/days";
import type { YearList } from "@/domain/value/yearEnd";

type DateList = "leftOut" | "boughtLater" | "discarded";
type BudgetList = "ending" | "pastLife" | "unpriced" | "undated";

export type DateLine = {
	list: DateList | BudgetList;
	monthEnd: Month | undefined;
};

export type YearLine = { list: YearList | "differing"; yearEnd: Month };

/** The devices behind one line of Book value: at a month's end or today, or in the year that ends with a month. */
export type ValuedList = DateLine | YearLine;
