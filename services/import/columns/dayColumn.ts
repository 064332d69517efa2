import memoize from "lodash/memoize";
import { type Day, formatDay, isDay } from "@/domain/days";
import { answerTo, type Question } from "@/services/import/choices";
import {
	type ColumnStudy,
	eachText,
	isText,
	type Subject,
	type Translated,
	unanswered,
} from "@/services/import/columns/columnStudy";
import { excerpt } from "@/services/import/words/words";
import {
	type DayOrder,
	readWrittenDay,
} from "@/services/import/words/writtenDays";
import { LAST_DAY_FROM_A_YEAR } from "@/services/xlsx/dateSerials";
import { narrow } from "@/utils/text";

const ORDER_LABELS: Record<DayOrder, string> = {
	DMY: "Day first",
	MDY: "Month first",
	YMD: "Year first",
};
const EAST_ASIAN = /[\u3040-\u9fff\uac00-\ud7af]/;
/** What databases and spreadsheets write for no date, with or without a time. */
const NO_DATE =
	/^(?:0[0./-]*|(?:1900|0001)[./-]0?1[./-]0?[01]|0?[01][./-]0?[01][./-](?:1900|0001)|1899-12-3[01])(?:[T ]\d\d?:.*)?$/;

/** As in `Bought (dd/mm/yyyy)`, `TT.MM.JJJJ` and `jj/mm/aaaa`. */
const ORDER_PATTERNS: Record<DayOrder, RegExp> = {
	DMY: /\b[dtj]{1,2}[./-]mm?[./-][yja]{2}/i,
	MDY: /\bmm?[./-][dtj]{1,2}[./-][yja]{2}/i,
	YMD: /\byy(?:yy)?[./-]mm?[./-]d/i,
};

async function findOrder(
	subject: Subject,
): Promise<{ evident?: DayOrder; question?: Question<DayOrder> }> {
	const { table, column } = subject;
	// Only East Asian ledgers put a two-digit year first.
	const orders: DayOrder[] = EAST_ASIAN.test(column.heading)
		? ["YMD", "DMY", "MDY"]
		: ["DMY", "MDY"];
	let fitting = orders;
	let doubtful: { text: string; days: (Day | undefined)[] } | undefined;
	function weigh(text: string) {
		const written = readWrittenDay(text, table.is1904);
		if (typeof written !== "object") return;
		const days = orders.map((order) => written[order]);
		const differentDays = new Set(days.filter(Boolean)).size;
		if (differentDays === 0) return;
		fitting = fitting.filter((order) => written[order]);
		if (differentDays > 1) doubtful ??= { text, days };
	}
	await eachText(subject, weigh, isText);
	const stated = fitting.find((order) =>
		ORDER_PATTERNS[order].test(column.heading),
	);
	if (stated) return { evident: stated };
	if (fitting.length === 1 || (fitting.length > 1 && !doubtful))
		return { evident: fitting[0] };

	const example = doubtful;
	const options = orders.flatMap((value, index) => {
		if (fitting.length > 0 && !fitting.includes(value)) return [];
		const day = example?.days[index];
		const label = ORDER_LABELS[value] + (day ? `: ${formatDay(day)}` : "");
		return { value, label };
	});
	const heading = `“${excerpt(column.heading)}”`;
	const text =
		fitting.length === 0
			? `The dates in ${heading} are in mixed orders. ${example ? `Which date is ${example.text}?` : "Which order is right?"}`
			: `Which date is ${example?.text}, in ${heading}?`;
	return { question: { id: `order:${column.index}`, text, options } };
}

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
	if (typeof written === "object" && !order)
		return unanswered("Choose whether the day or the month comes first.");
	const day =
		typeof written === "string" ? written : (order && written[order]) || text;
	return isDay(day) && day <= LAST_DAY_FROM_A_YEAR
		? {
				problem:
					"A year alone, typed into a date cell, turns into a day like this. Write the year with its month.",
			}
		: { text: day };
}

export async function studyDays(subject: Subject): Promise<ColumnStudy> {
	const { evident, question } = await findOrder(subject);
	const { is1904, own } = subject.table;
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
