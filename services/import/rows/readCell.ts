import memoize from "lodash/memoize";
import { parseField } from "@/domain/device/draft";
import { type Field, type FieldKey, ruleOf } from "@/domain/device/fields";
import type { Currency } from "@/domain/money/money";
import type { Choices } from "@/services/import/choices";
import { readIps, readMacs } from "@/services/import/columns/addresses";
import {
	type Translate,
	type Translated,
	unanswered,
} from "@/services/import/columns/columnStudy";
import type { Survey } from "@/services/import/columns/survey";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { isExported } from "@/services/import/sheet/ownExport";
import {
	knownKind,
	knownStatus,
	saysMoreThanItsStatus,
	wordKey,
} from "@/services/import/words/knownWords";
import { isPlaceholder } from "@/services/import/words/placeholders";
import {
	type Cell,
	isError,
	plainValue,
	type SheetRow,
} from "@/services/xlsx/workbook";

/** A null value is a blank. */
type CellReading = {
	value?: string | number | null;
	forNotes?: string;
	problem?: string;
	isUnanswered?: true;
};

type ReadCell = (text: string, cell: Cell, row: SheetRow) => CellReading;

const SCIENTIFIC = /^\d(?:[.,]\d+)?E\+\d+$/i;
/** What is left of a formula's error in a CSV file. */
const ERROR_TEXT =
	/^#(?:REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|N\/A|BEZUG!|WERT!|NV|#{3,})$/;
const FREE_TEXT: Field["input"][] = ["words", "code", "qrId", "paragraph"];
const BLANK: CellReading = { value: null };

function translatorsFor(
	{ format }: HeadedSheet,
	{ kinds, statuses }: Choices,
): Partial<Record<Field["input"], Translate>> {
	const code: Translate = (text, cell) => {
		const value = plainValue(cell);
		const isRounded =
			typeof value === "number"
				? Math.abs(value) > Number.MAX_SAFE_INTEGER
				: format === "csv" && SCIENTIFIC.test(text);
		return isRounded
			? {
					problem:
						"The spreadsheet has rounded this long number. Format the cell as text and type it again.",
				}
			: { text };
	};
	return {
		qrId: code,
		code,
		ip: readIps,
		mac: readMacs,
		kind: memoize(
			(word: string): Translated => ({
				text: knownKind(word) ?? kinds.get(wordKey(word)) ?? "Other",
			}),
		),
		status: memoize((word: string): Translated => {
			const text = knownStatus(word) ?? statuses.get(wordKey(word));
			return text
				? { text, forNotes: saysMoreThanItsStatus(word) ? word : "" }
				: unanswered(
						"Choose what this word means, under Unknown words on Match columns.",
					);
		}),
	};
}

/** Makes a reader for each field's cells. Each value ends at the form's own rule. */
export function cellReaders(
	table: HeadedSheet,
	choices: Choices,
	{ studies }: Survey,
	currency: Currency,
): (key: FieldKey) => ReadCell {
	const translators = translatorsFor(table, choices);
	return (key) => {
		const { input } = ruleOf(key);
		const translate =
			studies[key]?.translator(choices.answers) ?? translators[input];
		const isFreeText = FREE_TEXT.includes(input);
		return (text, cell, row) => {
			const isLiteral = isFreeText && isExported(table.own, row);
			const isErrorText =
				!isLiteral && table.format === "csv" && ERROR_TEXT.test(text);
			if (isError(cell) || isErrorText) {
				return {
					problem: text
						? "The cell holds an error. Mend its formula."
						: "The cell's formula has no saved result. Open the file in a spreadsheet program and save it again.",
				};
			}
			if (!isLiteral && isPlaceholder(key, text)) return BLANK;
			if (!translate) return parseField(key, text, currency);
			const translated = translate(text, cell, row);
			if (!("text" in translated)) return translated;
			const { value, problem } = parseField(key, translated.text, currency);
			return { value, problem, forNotes: translated.forNotes };
		};
	};
}
