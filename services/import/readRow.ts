import memoize from "lodash/memoize";
import type { DeviceFields } from "@/domain/device";
import { parseField } from "@/domain/draft";
import { FIELD_KEYS, FIELDS, type Field, type FieldKey } from "@/domain/fields";
import {
	type Currency,
	type DecimalMark,
	evidentDecimalMark,
	parseAmount,
	plainAmount,
} from "@/domain/money";
import type { Choices } from "@/services/import/choices";
import type { HeadedSheet } from "@/services/import/headedSheet";
import { knownKind, knownStatus, wordKey } from "@/services/import/knownWords";
import type { Survey } from "@/services/import/survey";
import { excerpt } from "@/services/import/words";
import { readWrittenDay } from "@/services/import/writtenDays";
import {
	type Cell,
	isBlank,
	plainValue,
	type SheetRow,
	textOf,
} from "@/services/xlsx/workbook";
import type { Parsed } from "@/utils/parsed";
import { narrow } from "@/utils/text";

export type RowReading = {
	/** Only the fields whose cells hold a good value. */
	values: Partial<DeviceFields>;
	/** Lines for the notes, which are added to whatever the notes hold. */
	extraNotes: string[];
	problems: string[];
};

/** Turns a cell's text into what the form would hold. Empty text is a blank. */
type Translation = (text: string, cell: Cell) => Parsed<string>;

const NOTHING = /^(?:[-‐–—−ー]+|n\/a)$/i;
const YEARS_UNIT = /(?:[.,]0+)?\s*(?:years?|yrs?\.?|y|年|jahre?|ans?|años?)?$/i;
const SCIENTIFIC = /^\d(?:[.,]\d+)?E\+\d+$/i;
const MAX_NUMBER_LENGTH = 60;

const orBlank =
	(translate: Translation): Translation =>
	(text, cell) =>
		NOTHING.test(narrow(text)) ? { value: "" } : translate(text, cell);

function translationsFor(
	{ format, is1904 }: HeadedSheet,
	choices: Choices,
	survey: Survey,
	currency: Currency,
): Partial<Record<Field["input"], Translation>> {
	const dayOrder = survey.dayOrder.evident ?? choices.dayOrder;
	const columnMark = survey.decimalMark.evident ?? choices.decimalMark;

	const day = memoize((text: string): Parsed<string> => {
		const written = readWrittenDay(text, is1904) ?? text;
		if (typeof written === "string") return { value: written };
		if (!dayOrder)
			return { problem: "Choose whether the day or the month comes first." };
		return { value: written[dayOrder] ?? text };
	});

	function amount(text: string, mark?: DecimalMark): Parsed<string> {
		if (text.length > MAX_NUMBER_LENGTH) return { value: text };
		const decimalMark = mark ?? evidentDecimalMark(text) ?? columnMark;
		if (!decimalMark && /\d[.,]\d/.test(narrow(text)))
			return {
				problem: "Choose whether its mark is for thousands or decimals.",
			};
		const { value, problem } = parseAmount(text, currency, decimalMark);
		return problem === undefined
			? { value: plainAmount(value, currency.currencyDecimals) }
			: { problem };
	}

	const code: Translation = (text, cell) =>
		(
			typeof cell === "number"
				? Math.abs(cell) > Number.MAX_SAFE_INTEGER
				: format === "csv" && SCIENTIFIC.test(text)
		)
			? {
					problem:
						"The spreadsheet has rounded this long number. Format the cell as text and type it again.",
				}
			: { value: text };

	return {
		qrId: code,
		code,
		status: memoize((word: string) => {
			const value = knownStatus(word) ?? choices.statuses.get(wordKey(word));
			return value
				? { value }
				: { problem: "Choose what this word means, under Unknown words." };
		}),
		ip: orBlank((text) => ({ value: /^dhcp$/i.test(text) ? "" : text })),
		mac: orBlank((text) => ({ value: text })),
		day: orBlank(day),
		amount: orBlank((text, cell) =>
			typeof plainValue(cell) === "number"
				? amount(textOf(plainValue(cell)), ".")
				: amount(text),
		),
		years: orBlank((text, cell) => ({
			value:
				text.length > MAX_NUMBER_LENGTH
					? text
					: textOf(plainValue(cell)).replace(YEARS_UNIT, "") || text,
		})),
	};
}

/** In a CSV file, a separator inside an unquoted value moves every cell after it into the wrong column. */
function isShifted(
	{ format, header, usualWidth }: HeadedSheet,
	{ cells }: SheetRow,
) {
	const width = header.cells.length;
	return (
		format === "csv" &&
		cells.length > width &&
		(cells.length > usualWidth || !cells.slice(width).every(isBlank))
	);
}

/** Reads rows into device fields. Each value ends at the form's own rule. */
export function createRowReader(
	table: HeadedSheet,
	choices: Choices,
	survey: Survey,
	currency: Currency,
): (row: SheetRow) => RowReading {
	const translations = translationsFor(table, choices, survey, currency);
	const kindOf = memoize(
		(word: string) => knownKind(word) ?? choices.kinds.get(wordKey(word)),
	);
	const mapped = FIELD_KEYS.flatMap((key) => {
		const column = choices.mapping[key];
		return column === undefined ? [] : { key, column };
	});
	const noteColumns = table.columns.filter(({ index }) =>
		choices.toNotes.includes(index),
	);

	function readCell(key: FieldKey, text: string, cell: Cell) {
		if (typeof cell === "object" && "error" in cell) {
			return {
				problem: cell.error
					? "The cell holds an error. Mend its formula."
					: "The cell's formula has no saved result. Open the file in a spreadsheet program and save it again.",
			};
		}
		const typed = translations[FIELDS[key].input]?.(text, cell) ?? {
			value: text,
		};
		return typed.problem === undefined
			? parseField(key, typed.value, currency)
			: typed;
	}

	return (row) => {
		const values: Partial<Record<FieldKey, unknown>> = {};
		const extraNotes: string[] = [];
		const problems: string[] = [];
		if (isShifted(table, row)) {
			problems.push(
				"This row has more cells than there are headings. Put quotation marks around any value that holds the separator.",
			);
			return { values: {}, extraNotes, problems };
		}

		for (const { key, column } of mapped) {
			const cell = row.cells[column];
			if (cell === undefined || isBlank(cell)) continue;
			const text = textOf(cell);
			if (key === "type" && text) {
				values.type = kindOf(text) ?? "Other";
				if (!kindOf(text)) extraNotes.push(`${FIELDS.type.label}: ${text}`);
				continue;
			}
			const { value, problem } = readCell(key, text, cell);
			if (problem !== undefined) {
				const subject = [FIELDS[key].label, text && `“${excerpt(text)}”`];
				problems.push(`${subject.join(" ").trim()}: ${problem}`);
			} else if (value !== null) values[key] = value;
		}
		for (const { index, heading } of noteColumns) {
			const text = textOf(row.cells[index]);
			if (text) extraNotes.push(`${heading}: ${text}`);
		}

		return { values: values as Partial<DeviceFields>, extraNotes, problems };
	};
}
