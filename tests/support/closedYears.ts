import { monthOf } from "@/domain/days";
import { yearEndFigures } from "@/domain/value/yearEnd";
import type { Ledger } from "@/services/ledger/ledger";
import { updateSettings } from "@/services/ledger/settings";
import { bookToExport, requireBook } from "@/services/ledger/yearBooks";
import { yearEndReport } from "@/services/reports/yearEndReport";
import { add } from "@/tests/support/ledgers";

export const december = (year: number) => year * 12 + 11;

export const MARCH_2026 = monthOf("2026-03-31");

export const withStatus = (device) => ({
	...device,
	status: device.discardedOn ? "Discarded" : "InOperation",
});

/** The devices of `year-end-cases.json`, in a ledger whose year ends with March. */
export function addCaseDevices(ledger: Ledger, { devices }): void {
	updateSettings(ledger, { yearEndMonth: 3 });
	for (const device of devices) add(ledger, device.name, withStatus(device));
}

export function figuresIn(ledger: Ledger, lastMonth: number) {
	const { rows, year } = requireBook(ledger, lastMonth);
	return yearEndFigures(rows, year);
}

export const exportOf = (
	ledger: Ledger,
	lastMonth: number,
	today = "2027-01-06",
) => yearEndReport(bookToExport(ledger, lastMonth), today);
