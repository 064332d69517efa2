import type { Day, Moment, Month } from "@/domain/days";
import type { OwnField } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";
import { writeOffOf } from "@/domain/value/disposal";
import {
	type FinancialYear,
	formatYearShort,
} from "@/domain/value/financialYear";
import {
	type BookedDevice,
	NO_MOVEMENTS,
	rowOf,
	type YearRow,
} from "@/domain/value/yearEnd";

/** The little that a launch knows of a closed year. */
export type ClosedYear = Currency & {
	/** New at each closing, so a year that was reopened and closed again is another. */
	id: string;
	lastMonth: Month;
	closedAt: Moment;
	/** As it was on the phone then, since the export must not follow the time zone. */
	closedOn: Day;
	/** The own fields that its export has. */
	fields: readonly OwnField[];
};

/** With a disposal's latest dated note, which says why it went. */
export type NotedRow = YearRow & { note?: { day: Day; text: string } };

/** What a year was closed with. */
export type ClosedRows = {
	id: ClosedYear["id"];
	rows: readonly NotedRow[];
	/** By device, all the proceeds that this and earlier closed years have told of, so the next year reads no other. */
	proceeds: readonly [deviceId: string, amount: number][];
};

export const nameYears = (years: readonly ClosedYear[]) =>
	years.map(({ lastMonth }) => formatYearShort(lastMonth)).join(", ");

export function proceedsToldAfter(
	earlier: ClosedRows["proceeds"],
	rows: readonly YearRow[],
): ClosedRows["proceeds"] {
	const told = new Map(earlier);
	for (const { device, movements } of rows) {
		const more = movements.proceeds + movements.lateProceeds;
		if (more !== 0) told.set(device.id, (told.get(device.id) ?? 0) + more);
	}
	return Array.from(told);
}

const emptyRow = (
	device: BookedDevice,
	standing: YearRow["standing"],
): YearRow => ({ device, standing, movements: NO_MOVEMENTS });

/** The row opens as `closed` closed. What today's records make of that, less that, is its corrections. */
function openedAs(closed: YearRow | undefined, row: YearRow): YearRow {
	const { closing, closingCost } = closed?.movements ?? NO_MOVEMENTS;
	const { opening, openingCost } = row.movements;
	if (opening === closing && openingCost === closingCost) return row;
	return {
		...row,
		movements: {
			...row.movements,
			opening: closing,
			corrections: opening - closing,
			openingCost: closingCost,
			costCorrections: openingCost - closingCost,
		},
	};
}

/** The rows of the year after a closed one. `closedFrom` is the first day of the first closed year. */
export function rowsAfterClosed(
	closed: ClosedRows,
	closedFrom: Day,
	devices: readonly BookedDevice[],
	year: FinancialYear,
): YearRow[] {
	const held = new Map<string, YearRow>();
	for (const row of closed.rows)
		if (row.standing === "Held") held.set(row.device.id, row);
	const told = new Map(closed.proceeds);

	// A deleted device takes no proceeds back: tidying away the record of a sale does not undo the sale.
	function lateProceedsOf(device: BookedDevice): number {
		const before = told.get(device.id);
		const day = device.salePrice === null ? undefined : writeOffOf(device)?.day;
		const isOfClosedYear =
			day !== undefined &&
			day < year.firstDay &&
			(day >= closedFrom || before !== undefined);
		return ((isOfClosedYear && device.salePrice) || 0) - (before ?? 0);
	}

	const rows: YearRow[] = [];
	for (const device of devices) {
		let was = held.get(device.id);
		held.delete(device.id);
		// Each kind opens as it closed, so a device that has changed its kind leaves one and joins the other.
		if (was && was.device.type !== device.type) {
			const former = { ...device, type: was.device.type };
			rows.push(openedAs(was, emptyRow(former, "Retyped")));
			was = undefined;
		}
		const lateProceeds = lateProceedsOf(device);
		const present = rowOf(device, year);
		if (!present && !was && lateProceeds === 0) continue;
		const row = openedAs(was, present ?? emptyRow(device, "NotOwned"));
		rows.push(
			lateProceeds === 0
				? row
				: { ...row, movements: { ...row.movements, lateProceeds } },
		);
	}
	for (const was of held.values())
		rows.push(openedAs(was, emptyRow(was.device, "Deleted")));
	return rows;
}
