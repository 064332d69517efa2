import { localDay, type Month } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { OwnField } from "@/domain/device/ownFields";
import { ownValueIn, packOwnValues } from "@/domain/device/ownValues";
import type { Currency } from "@/domain/money/money";
import {
	type ClosedRows,
	type ClosedYear,
	type NotedRow,
	proceedsToldAfter,
	rowsAfterClosed,
} from "@/domain/value/closedYear";
import {
	type FinancialYear,
	formatYear,
	hasEnded,
	yearEndingWith,
	yearEndOf,
} from "@/domain/value/financialYear";
import { differencesFrom } from "@/domain/value/yearDifferences";
import { type BookedDevice, rowsOfYear } from "@/domain/value/yearEnd";
import { closedYearEnding, closedYearsOf } from "@/services/ledger/closedYears";
import { latestNote } from "@/services/ledger/datedNotes";
import type { Ledger } from "@/services/ledger/ledger";
import { Refusal } from "@/utils/failure";

/** One financial year, as it was closed or else by today's records. Its screen, lists and export all come from this. */
export type YearBook = {
	year: FinancialYear;
	closed?: ClosedYear;
	/** It opens with a closed year's closing, and so can have corrections. */
	followsClosed: boolean;
	rows: readonly NotedRow[];
	currency: Currency;
	fields: readonly OwnField[];
};

/** In place of a book that needs the rows of this closed year, which are damaged. */
type LostBook = { lost: ClosedYear };

export const describeLost = ({ lost }: LostBook) =>
	`The figures with which ${formatYear(lost.lastMonth)} was closed are damaged. Restore a backup that has them, or reopen that year and close it again.`;

/** The tables that a book is read from. */
export const BOOK_TABLES = ["devices", "closedYears", "settings"] as const;

const rowsOf = ({ store }: Ledger, { id }: ClosedYear) =>
	store.get("closedRows", id);

/** The rows of an open year are in the order of `devices`. */
export function yearBookOf(
	ledger: Ledger,
	lastMonth: Month,
	devices: readonly Device[] = ledger.store.list("devices"),
): YearBook | LostBook {
	const year = yearEndingWith(lastMonth);
	const closed = closedYearEnding(ledger, lastMonth);
	const previous = closedYearEnding(ledger, lastMonth - 12);
	const followsClosed = previous !== undefined;
	if (closed) {
		const { rows } = rowsOf(ledger, closed) ?? {};
		const { fields } = closed;
		return rows
			? { year, closed, followsClosed, rows, currency: closed, fields }
			: { lost: closed };
	}
	const open = {
		year,
		followsClosed,
		currency: ledger.settings(),
		fields: ledger.fields().inReports,
	};
	if (!previous) return { ...open, rows: rowsOfYear(devices, year) };
	const before = rowsOf(ledger, previous);
	if (!before) return { lost: previous };
	const [first = previous] = closedYearsOf(ledger);
	const { firstDay } = yearEndingWith(first.lastMonth);
	return { ...open, rows: rowsAfterClosed(before, firstDay, devices, year) };
}

/** None for a year that is open, and follows them. */
export const differencesFromToday = (ledger: Ledger, book: YearBook) =>
	book.closed
		? differencesFrom(book.rows, ledger.store.list("devices"), book.year)
		: [];

/** `yearBookOf`, which refuses if the book is lost. */
export function requireBook(...which: Parameters<typeof yearBookOf>): YearBook {
	const book = yearBookOf(...which);
	if ("lost" in book) throw new Refusal(describeLost(book));
	return book;
}

/** In the list's order, and with the disposals' notes. */
export function bookToExport(ledger: Ledger, lastMonth: Month): YearBook {
	const book = requireBook(ledger, lastMonth, ledger.list.sorted());
	if (book.closed) return book;
	const rows = book.rows.map((row): NotedRow => {
		const isSale =
			row.standing === "Disposed" || row.movements.lateProceeds > 0;
		const note = isSale && latestNote(ledger, row.device.id);
		return note ? { ...row, note: { day: note.day, text: note.text } } : row;
	});
	return { ...book, rows };
}

/** Why this year cannot be closed now, if it cannot. */
export function obstacleToClosing(
	ledger: Ledger,
	lastMonth: Month,
): string | undefined {
	const name = formatYear(lastMonth);
	if (yearEndOf(lastMonth, ledger.settings().yearEndMonth) !== lastMonth)
		return `${name} is not a financial year.`;
	if (!hasEnded(lastMonth, localDay(ledger.now())))
		return `${name} has not ended.`;
	if (closedYearEnding(ledger, lastMonth)) return `${name} is closed already.`;
	const latest = closedYearsOf(ledger).pop();
	if (!latest || lastMonth === latest.lastMonth + 12) return undefined;
	return lastMonth < latest.lastMonth
		? "It lies before the first closed year, so it follows today's records."
		: `Years close in order: close ${formatYear(latest.lastMonth + 12)} first.`;
}

/** Nothing but what the export prints. */
const frozen = (
	device: BookedDevice,
	fields: readonly OwnField[],
): BookedDevice => ({
	id: device.id,
	qrId: device.qrId,
	name: device.name,
	type: device.type,
	location: device.location,
	status: device.status,
	purchaseDate: device.purchaseDate,
	purchasePrice: device.purchasePrice,
	usefulLifeYears: device.usefulLifeYears,
	discardedOn: device.discardedOn,
	salePrice: device.salePrice,
	own: packOwnValues(fields.map(({ id }) => [id, ownValueIn(device.own, id)])),
});

/** It has no Undo but `reopenYear`. */
export function closeYear(ledger: Ledger, lastMonth: Month): void {
	const obstacle = obstacleToClosing(ledger, lastMonth);
	if (obstacle) throw new Refusal(obstacle);
	const { rows, currency, fields } = bookToExport(ledger, lastMonth);
	const previous = closedYearEnding(ledger, lastMonth - 12);
	const told = previous && rowsOf(ledger, previous)?.proceeds;
	const closed: ClosedRows = {
		id: ledger.newId(),
		rows: rows.map((row) => ({ ...row, device: frozen(row.device, fields) })),
		proceeds: proceedsToldAfter(told ?? [], rows),
	};
	const now = ledger.now();
	ledger.store.transaction(() => {
		ledger.store.add("closedRows", closed);
		ledger.store.add("closedYears", {
			id: closed.id,
			lastMonth,
			closedAt: now.toISOString(),
			closedOn: localDay(now),
			currencySymbol: currency.currencySymbol,
			currencyDecimals: currency.currencyDecimals,
			fields,
		});
	});
}

export function reopenYear(ledger: Ledger, lastMonth: Month): void {
	const latest = closedYearsOf(ledger).pop();
	if (latest?.lastMonth !== lastMonth)
		throw new Refusal("Only the latest closed year can be reopened.");
	ledger.store.transaction(() => {
		ledger.store.delete("closedYears", latest.id);
		ledger.store.delete("closedRows", latest.id);
	});
}
