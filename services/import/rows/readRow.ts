import memoize from "lodash/memoize";
import { noteFrom } from "@/domain/device/datedNote";
import type { Device, FieldValues } from "@/domain/device/device";
import { parseField } from "@/domain/device/draft";
import { FIELDS, type FieldKey, readField } from "@/domain/device/fields";
import { isOwnKey } from "@/domain/device/ownValues";
import { isSecret } from "@/domain/device/qrId";
import type { Currency } from "@/domain/money/money";
import { columnsOf } from "@/services/import/choices";
import { joinedCell } from "@/services/import/columns/joinedColumns";
import { fateOf } from "@/services/import/columns/markedRows";
import type { MatchedSheet } from "@/services/import/columns/survey";
import { cellReaders } from "@/services/import/rows/readCell";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { isExported } from "@/services/import/sheet/ownExport";
import { isKindWordKept, subtypeIn } from "@/services/import/sheetFields";
import {
	knownKind,
	saysMoreThanItsKind,
} from "@/services/import/words/knownWords";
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
	values: FieldValues;
	/** Lines for the notes, which are added to whatever the notes hold. */
	noteLines: string[];
	/** A status word that says more than its status. It was true on that day, so it becomes a dated note. */
	statusNote?: string;
	faults: Fault[];
	/** Why the row is left out until the user takes it, if it is. */
	leftOut?: string;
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

/** Keeps a word such as Laptop in Subtype. One that cannot go there, and that no kind stands for, goes to the notes. */
function kindWordKeeper({ choices, fields }: MatchedSheet, currency: Currency) {
	const { type = -1 } = choices.mapping;
	const subtype = subtypeIn(fields, choices);
	const isKept = isKindWordKept(choices.mapping);
	const study = memoize((word: string) => ({
		saysMore: !isKept && saysMoreThanItsKind(word),
		isKnown: knownKind(word) !== undefined,
		value: subtype && parseField(subtype, word, currency).value,
	}));
	return ({ cells }: SheetRow, { values, noteLines }: RowReading) => {
		const word = textOf(cells[type]);
		const { saysMore, isKnown, value } = study(word);
		if (!values.type || !saysMore) return;
		if (subtype && value) values[subtype] ??= value;
		if (!isKnown && !(subtype && value && values[subtype] === value))
			noteLines.unshift(`${FIELDS.type.label}: ${word}`);
	};
}

/** Reads rows into device fields. `stored` is the device that a row updates. */
export function createRowReader(
	matched: MatchedSheet,
	currency: Currency,
): (row: SheetRow, stored: Device | undefined) => RowReading {
	const { table, choices, survey, fields } = matched;
	const keepKindWord = kindWordKeeper(matched, currency);
	const readerFor = cellReaders(table, choices, survey, currency);
	const sources = [
		...fields.table.keys.flatMap((field) => {
			const index = choices.mapping[field];
			return index === undefined
				? []
				: { field, index, heading: fields.table.of(field).label };
		}),
		...survey.spares.filter(({ index }) => !choices.toNotes.includes(index)),
	].map((source) => {
		const columns = columnsOf(choices, source.field);
		const joined = columns.length > 1 ? columns : undefined;
		return { ...source, joined, read: readerFor(source.field) };
	});
	const noteColumns = table.columns.filter(({ index }) =>
		choices.toNotes.includes(index),
	);

	return (row, stored) => {
		const values: Partial<Record<FieldKey, unknown>> = {};
		const noteLines: string[] = [];
		const faults: Fault[] = [];
		let statusNote: string | undefined;
		if (isShifted(table, row))
			return {
				values: {},
				noteLines,
				faults: [SHIFTED],
				leftOut: table.noDevices.get(row.number),
			};
		const exported = isExported(table.own, row) ? stored : undefined;

		for (const { field, index, joined, heading, read } of sources) {
			const cell = joined ? joinedCell(row, joined) : row.cells[index];
			if (cell === undefined || isBlank(cell)) continue;
			const text = textOf(cell);
			// Today's rules are for what is entered, and not for what the ledger already holds.
			// Due back is read all the same: beside a new user, it keeps the loan.
			if (
				exported &&
				field !== "dueBack" &&
				text === readField(exported, field)
			)
				continue;
			const { value, forNotes, problem, isUnanswered } = read(text, cell, row);
			if (value === null && !forNotes) continue;
			// An own field never costs a row.
			const isForNotes = problem !== undefined && isOwnKey(field);
			if (field in values || isForNotes) {
				if (text) noteLines.push(`${heading}: ${text}`);
			} else if (problem !== undefined) {
				faults.push({
					label: heading,
					text: field === "qrId" && isSecret(text) ? "" : text,
					problem,
					isBadCell: !isUnanswered && field !== "notes",
				});
			} else {
				if (value !== null) values[field] = value;
				if (!forNotes) continue;
				const line = `${heading}: ${forNotes}`;
				if (field === "status") statusNote = noteFrom(line);
				else noteLines.push(line);
			}
		}
		for (const { index, heading } of noteColumns) {
			const text = textOf(row.cells[index]);
			if (text) noteLines.push(`${heading}: ${text}`);
		}
		const fate = fateOf(survey.markedRows, row, choices.answers);
		if (fate?.use === "discard") values.status = "Discarded";
		const leftOut =
			fate?.use === "leave" ? fate.reason : table.noDevices.get(row.number);
		const reading = {
			values: values as FieldValues,
			noteLines,
			statusNote,
			faults,
			leftOut,
		};
		keepKindWord(row, reading);
		return reading;
	};
}
