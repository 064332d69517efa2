import type { Answers, Question } from "@/services/import/choices";
import type { Column, HeadedSheet } from "@/services/import/sheet/headedSheet";
import { type Cell, type SheetRow, textOf } from "@/services/xlsx/workbook";
import type { Parsed } from "@/utils/parsed";
import { eachPaced, type OnProgress } from "@/utils/progress";

/** A cell as the form would hold it (empty text is a blank), or as the number to store, or what is wrong with it. */
export type Translated =
	| { text: string; forNotes?: string }
	| (Parsed<number> & { isUnanswered?: true });

export type Translate = (text: string, cell: Cell, row: SheetRow) => Translated;

/** What one column leaves to the user, and how its cells read once that is answered. */
export type ColumnStudy = {
	questions: (Question | undefined)[];
	translator(answers: Answers): Translate;
};

export type Subject = {
	table: HeadedSheet;
	column: Column;
	onProgress: OnProgress;
	/** The answers given for the last file with these headings. */
	remembered?: Answers;
};

/** Asks again about a column whose values go against the answer that was remembered for it. */
export function revised<Answer extends string>(
	question: Question<Answer>,
	evident: Answer,
): Question<Answer> {
	return {
		...question,
		id: `${question.id}:${evident}`,
		revises: question.id,
		text: `This file differs from the last one like it. ${question.text}`,
	};
}

/** No number, date or unit is longer. */
export const MAX_VALUE_LENGTH = 60;

export const unanswered = (problem: string): Translated => ({
	problem,
	isUnanswered: true,
});

/** Visits each different text in a column, with its number of rows. */
export async function eachText(
	{ table, column, onProgress }: Subject,
	visit: (text: string, rows: number) => void,
	counts: (cell: Cell | undefined) => boolean = () => true,
): Promise<void> {
	const rowsByText = new Map<string, number>();
	function tally({ cells }: SheetRow) {
		const cell = cells[column.index];
		const text = counts(cell) && textOf(cell);
		if (text) rowsByText.set(text, (rowsByText.get(text) ?? 0) + 1);
	}
	await eachPaced(table.deviceRows, tally, onProgress);
	await eachPaced([...rowsByText], (entry) => visit(...entry), onProgress);
}

export const isText = (cell: Cell | undefined) => typeof cell === "string";
