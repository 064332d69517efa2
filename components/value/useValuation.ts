import { useMemo } from "react";
import type { Month } from "@/domain/days";
import { valuationDate, valuationOf } from "@/domain/valuation";
import { useLedgerInFront } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";

/** The ledger's value at the end of a month or, without one, today. */
export function useValuation(monthEnd: Month | undefined) {
	const today = useToday();
	const devices = useLedgerInFront(({ store }) => store.list("devices"));
	return useMemo(() => {
		const date = valuationDate(today, monthEnd);
		return { today, date, valuation: valuationOf(devices, date) };
	}, [devices, today, monthEnd]);
}
