import { shareWorkbook } from "@/actions/shareWorkbook";
import { ledger } from "@/config/ledger";
import { localDay, type Month } from "@/domain/days";
import { valuationDate } from "@/domain/value/valuation";
import { bookToExport } from "@/services/ledger/yearBooks";
import { bookValueReport } from "@/services/reports/bookValueReport";
import { budgetReport } from "@/services/reports/budgetReport";
import type { FinanceReport } from "@/services/reports/financeReport";
import { yearEndReport } from "@/services/reports/yearEndReport";
import { monthEndIn, useValuePeriod } from "@/stores/valuePeriod";

const today = () => localDay(ledger.now());

const share = ({ fileTitle, sheets }: FinanceReport) =>
	shareWorkbook(fileTitle, () => sheets);

async function shareAtShownDate(
	report: typeof bookValueReport | typeof budgetReport,
) {
	const day = today();
	return share(
		await report(
			ledger.list.sorted(),
			valuationDate(day, monthEndIn(useValuePeriod.getState(), day)),
			ledger.settings(),
			day,
			ledger.fields().inReports,
		),
	);
}

export const shareShownDate = () => shareAtShownDate(bookValueReport);

export const shareShownBudget = () => shareAtShownDate(budgetReport);

export const shareYear = async (lastMonth: Month) =>
	share(await yearEndReport(bookToExport(ledger, lastMonth), today()));
