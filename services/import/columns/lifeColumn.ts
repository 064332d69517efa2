import { answerTo, type Question } from "@/services/import/choices";
import {
	type ColumnStudy,
	eachText,
	MAX_VALUE_LENGTH,
	type Subject,
	unanswered,
} from "@/services/import/columns/columnStudy";
import { excerpt } from "@/services/import/words/words";
import { type Cell, plainValue, textOf } from "@/services/xlsx/workbook";
import { countOf, looseKey } from "@/utils/text";

type Unit = "years" | "months";

const IN_MONTHS = /month|\b(?:mos?|mths?)\b|monat|mois|\bmes(?:es)?\b|月/;
const IN_YEARS = /year|\byrs?\b|jahr|\ban(?:s|nees?|os?)?\b|年/;
const LIFE =
	/^(\d+)(?:[.,]0+)?\s*(?:(years?|yrs?|y|年間?|jahren?|jahr|j|ans?|annees?|anos?)|(months?|mos?|mths?|m|[ヶかカケ箇]?月|monaten?|monat|mois|mes|meses))?\.?$/;

function lifeIn(text: string): { count: number; unit?: Unit } | undefined {
	const [, digits, years, months] =
		LIFE.exec(looseKey(text.slice(0, MAX_VALUE_LENGTH))) ?? [];
	if (digits === undefined) return undefined;
	return {
		count: Number(digits),
		unit: years ? "years" : months ? "months" : undefined,
	};
}

/** A number format may add the unit, as in `0" months"`. */
function shownText(cell: Cell): string {
	const shown =
		textOf(cell) +
		(typeof cell === "object" && "sign" in cell ? cell.sign : "");
	return lifeIn(shown) ? shown : textOf(plainValue(cell));
}

function unitInHeading(heading: string): Unit | undefined {
	const words = looseKey(heading).replaceAll("_", " ");
	if (IN_MONTHS.test(words)) return "months";
	return IN_YEARS.test(words) ? "years" : undefined;
}

export async function studyLives(subject: Subject): Promise<ColumnStudy> {
	const { index, heading } = subject.column;
	const stated = unitInHeading(heading);
	let question: Question<Unit> | undefined;
	await eachText(subject, (text) => {
		const { count = 0, unit = stated } = lifeIn(text) ?? {};
		if (unit || count < 12 || count % 6 !== 0) return;
		question ??= {
			id: `life:${index}`,
			text: `Is ${count}, in “${excerpt(heading)}”, months or years?`,
			options: [
				{ value: "months", label: countOf(count, "month") },
				{ value: "years", label: countOf(count, "year") },
			],
		};
	});
	return {
		questions: [question],
		translator(answers) {
			const usual = question
				? answerTo(question, answers)
				: (stated ?? "years");
			return (text, cell) => {
				const life = lifeIn(shownText(cell));
				if (!life) return { text };
				const { count, unit = usual } = life;
				if (!unit) return unanswered("Choose whether it is months or years.");
				if (unit === "years") return { text: String(count) };
				return count % 12 === 0
					? { text: String(count / 12) }
					: { problem: "These months do not make whole years." };
			};
		},
	};
}
