import type { Device, DeviceFields } from "@/domain/device/device";
import { type BuiltInKey, FIELD_KEYS, FIELDS } from "@/domain/device/fields";
import { isSecret } from "@/domain/device/qrId";
import type { Currency } from "@/domain/money/money";
import type { Choices } from "@/services/import/choices";
import type { Survey } from "@/services/import/columns/survey";
import { cellReaders } from "@/services/import/rows/readCell";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { isExported } from "@/services/import/sheet/ownExport";
import { isBlank, type SheetRow, textOf } from "@/services/xlsx/workbook";

export type Fault = {
	/** The field's label, and its cell's text. A fault of the whole row has neither. */
	label?: string;
	text?: string;
	problem: string;
	/** The row can go in without this cell. */
	isBadCell?: boolean;
};

export type RowReading = {
	/** Only the fields whose cells hold a good value. */
	values: Partial<DeviceFields>;
	/** Lines for the notes, which are added to whatever the notes hold. */
	noteLines: string[];
	faults: Fault[];
};

/** In a CSV file, a separator inside an unquoted value moves every cell after it into the wrong column. */
function isShifted(
	{ format, header, usualWidth }: HeadedSheet,
	{ cells }: SheetRow,
) {
	const width = header.cells.length;
	return (
		format === "csv" &&
		width > 0 &&
		cells.length > width &&
		(cells.length > usualWidth || !cells.slice(width).every(isBlank))
	);
}

const SHIFTED: Fault = {
	problem:
		"This row has more cells than there are headings. Put quotation marks around any value that holds the separator.",
};

/** Reads rows into device fields. `stored` is the device that a row updates. */
export function createRowReader(
	table: HeadedSheet,
	choices: Choices,
	survey: Survey,
	currency: Currency,
): (row: SheetRow, stored: Device | undefined) => RowReading {
	const readerFor = cellReaders(table, choices, survey, currency);
	const sources = [
		...FIELD_KEYS.flatMap((field) => {
			const index = choices.mapping[field];
			return index === undefined
				? []
				: { field, index, heading: FIELDS[field].label };
		}),
		...survey.spares.filter(({ index }) => !choices.toNotes.includes(index)),
	].map((source) => ({ ...source, read: readerFor(source.field) }));
	const noteColumns = table.columns.filter(({ index }) =>
		choices.toNotes.includes(index),
	);

	return (row, stored) => {
		const values: Partial<Record<BuiltInKey, unknown>> = {};
		const noteLines: string[] = [];
		const faults: Fault[] = [];
		if (isShifted(table, row))
			return { values: {}, noteLines, faults: [SHIFTED] };
		const exported = isExported(table.own, row) ? stored : undefined;

		for (const { field, index, heading, read } of sources) {
			const cell = row.cells[index];
			if (cell === undefined || isBlank(cell)) continue;
			const text = textOf(cell);
			// Today's rules are for what is entered, and not for what the ledger already holds.
			if (text === exported?.[field]) continue;
			const { value, forNotes, problem, isUnanswered } = read(text, cell, row);
			if (value === null && !forNotes) continue;
			if (field in values) noteLines.push(`${heading}: ${text}`);
			else if (problem !== undefined) {
				faults.push({
					label: heading,
					text: field === "qrId" && isSecret(text) ? "" : text,
					problem,
					isBadCell: !isUnanswered && field !== "notes",
				});
			} else {
				if (value !== null) values[field] = value;
				if (forNotes) noteLines.push(`${heading}: ${forNotes}`);
			}
		}
		for (const { index, heading } of noteColumns) {
			const text = textOf(row.cells[index]);
			if (text) noteLines.push(`${heading}: ${text}`);
		}
		return { values: values as Partial<DeviceFields>, noteLines, faults };
	};
}
