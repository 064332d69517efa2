import type { Day, Month } from "@/domain/days";
import { useSettings } from "@/hooks/useLedger";
import { useValuePeriod, yearEndIn } from "@/stores/valuePeriod";

/** The last month of the year that Book value shows. */
export function useShownYear(today: Day): Month {
	const { yearEndMonth } = useSettings();
	return useValuePeriod((period) => yearEndIn(period, today, yearEndMonth));
}
