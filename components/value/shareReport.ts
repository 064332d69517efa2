import { shareWorkbook } from "@/actions/shareWorkbook";
import { ledger } from "@/config/ledger";
import { type Day, localDay } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { OwnField } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";
import { yearEndingWith } from "@/domain/value/financialYear";
import { valuationDate } from "@/domain/value/valuation";
import { bookValueReport } from "@/services/reports/bookValueReport";
import { budgetReport } from "@/services/reports/budgetReport";
import type { FinanceReport } from "@/services/reports/financeReport";
import { yearEndReport } from "@/services/reports/yearEndReport";
import { monthEndIn, useValuePeriod, yearEndIn } from "@/stores/valuePeriod";

type Reporter<When> = (
	devices: readonly Device[],
	when: When,
	currency: Currency,
	today: Day,
	own: readonly OwnField[],
) => FinanceReport | Promise<FinanceReport>;

async function share<When>(
	report: Reporter<When>,
	whenOn: (today: Day) => When,
) {
	const today = localDay(ledger.now());
	const { fileTitle, sheets } = await report(
		ledger.list.sorted(),
		whenOn(today),
		ledger.settings(),
		today,
		ledger.fields().inReports,
	);
	return shareWorkbook(fileTitle, () => sheets);
}

const shownDate = (today: Day) =>
	valuationDate(today, monthEndIn(useValuePeriod.getState(), today));

const shownYear = (today: Day) =>
	yearEndingWith(
		yearEndIn(useValuePeriod.getState(), today, ledger.settings().yearEndMonth),
	);

/** The year or the date that Book value shows. */
export const shareShownPeriod = () =>
	useValuePeriod.getState().segment === "year"
		? share(yearEndReport, shownYear)
		: share(bookValueReport, shownDate);

export const shareShownBudget = () => share(budgetReport, shownDate);
