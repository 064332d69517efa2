import memoize from "lodash/memoize";
import { isDay } from "@/domain/days";
import { answerTo } from "@/services/import/choices";
import {
	type ColumnStudy,
	isText,
	type Translated,
	unanswered,
} from "@/services/import/columns/columnStudy";
import { ORDER_LABELS, type Order } from "@/services/import/columns/dayOrder";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import {
	type DayOrder,
	readWrittenDay,
} from "@/services/import/words/writtenDays";
import { LAST_DAY_FROM_A_YEAR } from "@/services/xlsx/dateSerials";
import { narrow } from "@/utils/text";

/** What databases and spreadsheets write for no date, with or without a time. */
const NO_DATE =
	/^(?:0[0./-]*|(?:1900|0001)[./-]0?1[./-]0?[01]|0?[01][./-]0?[01][./-](?:1900|0001)|1899-12-3[01])(?:[T ]\d\d?:.*)?$/;

function readDay(
	text: string,
	order: DayOrder | undefined,
	is1904: boolean,
): Translated {
	if (NO_DATE.test(text)) return { text: "" };
	if (/^\d{4}[.,]1$/.test(narrow(text))) {
		return {
			problem:
				"A spreadsheet drops the last zero of a number, so this may be January or October. Write it as 2024-10.",
		};
	}
	if (/^\d{4}年?$/.test(narrow(text)))
		return { problem: "A year alone is no date. Add its month." };
	const written = readWrittenDay(text, is1904) ?? text;
	if (typeof written === "object" && Object.keys(written).length > 0) {
		if (!order)
			return unanswered("Choose the order of its day, month and year.");
		if (!written[order]) {
			return {
				problem: `Its column is read ${ORDER_LABELS[order].toLowerCase()}, and this date does not fit that order.`,
			};
		}
	}
	const day =
		typeof written === "string" ? written : (order && written[order]) || text;
	return isDay(day) && day <= LAST_DAY_FROM_A_YEAR
		? {
				problem:
					"A year alone, typed into a date cell, turns into a day like this. Write the year with its month.",
			}
		: { text: day };
}

export function studyDays(
	{ is1904, own }: HeadedSheet,
	{ evident, question }: Order = {},
): ColumnStudy {
	return {
		questions: [question],
		translator(answers) {
			const order = evident ?? answerTo(question, answers);
			const read = memoize((text: string) => readDay(text, order, is1904));
			// An export writes the earliest days as text, so that they are not taken for mistakes.
			return (text, cell) =>
				own && isText(cell) && isDay(text) ? { text } : read(text);
		},
	};
}
