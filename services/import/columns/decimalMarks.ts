import { type DecimalMark, evidentDecimalMark } from "@/domain/money/money";
import {
	type Answers,
	answerTo,
	type Question,
} from "@/services/import/choices";
import {
	eachText,
	isText,
	MAX_VALUE_LENGTH,
	revised,
	type Subject,
} from "@/services/import/columns/columnStudy";
import { CALCULATED, doubtIn } from "@/services/import/columns/priceCell";

type Meaning = "thousands" | "decimals";

const otherMark = (mark: DecimalMark) => (mark === "." ? "," : ".");

/**
 * What a point or a comma before three digits means in a column. The other prices can show that it is for thousands,
 * but one `99,50` does not make decimals of `1,200`, unless the currency has three.
 */
export async function studyMarks(subject: Subject, decimals?: number) {
	const shown = new Set<DecimalMark>();
	const doubts = new Map<DecimalMark, string>();
	function weigh(text: string) {
		if (text.length > MAX_VALUE_LENGTH || CALCULATED.test(text)) return;
		const evident = evidentDecimalMark(text);
		const doubt = evident ? undefined : doubtIn(text);
		if (evident) shown.add(evident);
		else if (doubt && !doubts.has(doubt.mark))
			doubts.set(doubt.mark, doubt.number);
	}
	await eachText(subject, weigh, isText);

	function meaningOf(mark: DecimalMark): Meaning | undefined {
		if (shown.has(mark))
			return decimals === 3 && shown.size === 1 ? "decimals" : undefined;
		return shown.size > 0 || (decimals === 0 && mark === ",")
			? "thousands"
			: undefined;
	}

	const marks = [...doubts].map(([mark, number]) => {
		const [whole, rest] = number.split(mark);
		const asked: Question<Meaning> = {
			// An answer about `1,200` alone does not hold for a later file that has `99,50` beside it.
			id: `mark:${subject.column.index}:${mark}${shown.has(mark) ? ":mixed" : ""}`,
			text: `Which price is ${number}?`,
			options: [
				{ value: "thousands", label: `Thousands: ${whole}${rest}` },
				{ value: "decimals", label: `Decimals: about ${whole}` },
			],
		};
		const evident = meaningOf(mark);
		if (!evident) return { mark, question: asked };
		return (subject.remembered?.[asked.id] ?? evident) === evident
			? { mark, evident }
			: { mark, question: revised(asked, evident) };
	});

	return {
		questions: marks.map(({ question }) => question),
		/** The decimal mark of a price such as `1,200`, by the mark that it has. */
		decimalMarks(answers: Answers) {
			const decided: Partial<Record<DecimalMark, DecimalMark>> = {};
			for (const { mark, evident, question } of marks) {
				const meaning = evident ?? answerTo(question, answers);
				if (meaning)
					decided[mark] = meaning === "decimals" ? mark : otherMark(mark);
			}
			return decided;
		},
	};
}
