import upperFirst from "lodash/upperFirst";
import {
	type Answers,
	answerTo,
	type Mapping,
	type Question,
} from "@/services/import/choices";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { knownStatus } from "@/services/import/words/knownWords";
import { rowExcerpt } from "@/services/import/words/words";
import { isBlank, type SheetRow, textOf } from "@/services/xlsx/workbook";
import { groupDigits } from "@/utils/text";

type Use = "leave" | "discard" | "take";

/** Rows that the workbook sets apart, in one way. */
export type MarkedRows = {
	reason: string;
	numbers: ReadonlySet<number>;
	question: Question<Use>;
};

/** One struck cell, such as a former user, does not strike its device. */
function isStruck({ struck, cells }: SheetRow, { qrId, name }: Mapping) {
	return (
		struck !== undefined &&
		(struck.some((column) => column === qrId || column === name) ||
			struck.length * 2 >= cells.filter((cell) => !isBlank(cell)).length)
	);
}

/** People hide or strike out what is gone, but a filter hides rows too. A row that says it is discarded leaves no doubt. */
export function findMarkedRows(
	{ deviceRows }: HeadedSheet,
	mapping: Mapping,
): MarkedRows[] {
	function markOf(row: SheetRow) {
		const mark = isStruck(row, mapping)
			? "struck out"
			: row.isHidden && "hidden";
		return mark &&
			knownStatus(textOf(row.cells[mapping.status ?? -1])) !== "Discarded"
			? mark
			: undefined;
	}
	return (["hidden", "struck out"] as const).flatMap((mark) => {
		const rows = deviceRows.filter((row) => markOf(row) === mark);
		const [first] = rows;
		if (!first) return [];
		const isOne = rows.length === 1;
		const which = isOne
			? `Row ${first.number} is ${mark} in the workbook`
			: `${groupDigits(rows.length)} rows are ${mark} in the workbook, such as row ${first.number}`;
		const them = isOne ? "it" : "them";
		return {
			reason: `${upperFirst(mark)} in the workbook`,
			numbers: new Set(rows.map(({ number }) => number)),
			question: {
				// Next month a filter may hide other rows, so the answer holds for these alone.
				id: `${mark}:${rows.length}:${rowExcerpt(first)}`,
				text: `${which}: ${rowExcerpt(first)}. Import ${them}?`,
				options: [
					{ value: "leave", label: `No, leave ${them} out` },
					{ value: "discard", label: "Yes, as Discarded" },
					{ value: "take", label: "Yes, like the other rows" },
				],
			},
		};
	});
}

/** What becomes of a row that is marked. Until the user has said, it is left out. */
export function fateOf(
	marked: readonly MarkedRows[],
	{ number }: SheetRow,
	answers: Answers,
) {
	const rows = marked.find(({ numbers }) => numbers.has(number));
	return (
		rows && {
			use: answerTo(rows.question, answers) ?? "leave",
			reason: rows.reason,
		}
	);
}
