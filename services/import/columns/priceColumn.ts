import compact from "lodash/compact";
import maxBy from "lodash/maxBy";
import memoize from "lodash/memoize";
import { isCurrencySign, meansCurrency } from "@/domain/money/currencySigns";
import { type Currency, currencyNamedIn } from "@/domain/money/money";
import {
	type Answers,
	answerTo,
	type Question,
} from "@/services/import/choices";
import {
	type ColumnStudy,
	MAX_VALUE_LENGTH,
	type Subject,
	unanswered,
} from "@/services/import/columns/columnStudy";
import { studyMarks } from "@/services/import/columns/decimalMarks";
import { readPrice, signOf } from "@/services/import/columns/priceCell";
import {
	currencyOf,
	scaleIn,
	signInHeading,
} from "@/services/import/words/priceUnits";
import { excerpt, wordsIn } from "@/services/import/words/words";
import { type SheetRow, textOf } from "@/services/xlsx/workbook";
import { eachPaced } from "@/utils/progress";
import { groupDigits } from "@/utils/text";

/** The ledger's currency. An empty ledger is free to take another. */
type LedgerCurrency = Currency & { isFree: boolean };

export type PriceStudy = ColumnStudy & {
	/** The ledger's currency once the file is in. */
	currency(answers: Answers): Currency;
	/** Where the column is in another currency than the ledger. */
	foreign?: { sign: string; question: Question<"adopt" | "same" | "notes"> };
};

const CURRENCY_HEADING =
	/^(?:(?:purchase|price|cost) )?(?:currency(?: code)?|curr|ccy)$|^(?:wahrung|devise|moneda|divisa|通貨)$/;
/** A title such as `(単位:千円)` or `Amounts in thousands`. */
const NAMES_A_UNIT = /単位|\b(?:in|en)\b/i;
const isMoreThanZero = (text: string) => /[1-9１-９]/.test(text);

const isSame = (one: string, other: string) =>
	meansCurrency(one, other) || meansCurrency(other, one);

/** The currency of each row, from its price or from a column of currencies. */
function signReader({ table, column }: Subject) {
	// In the app's own export, such a column is one of the user's fields.
	const signs = table.columns.find(
		({ heading }) =>
			!table.own && CURRENCY_HEADING.test(wordsIn(heading).join(" ")),
	);
	return ({ cells }: SheetRow): string | undefined => {
		const beside =
			signs && textOf(cells[signs.index]).slice(0, MAX_VALUE_LENGTH);
		return (
			signOf(cells[column.index]) ??
			(beside && isCurrencySign(beside) ? beside : undefined)
		);
	};
}

/** What most prices name. One that names nothing counts for nothing, unless it is in a large majority. */
async function commonestSign(subject: Subject): Promise<string | undefined> {
	const { table, column, onProgress } = subject;
	const signIn = signReader(subject);
	const rowsBySign = new Map<string, number>();
	let prices = 0;
	function tally(row: SheetRow) {
		if (!isMoreThanZero(textOf(row.cells[column.index]))) return;
		prices++;
		const sign = signIn(row);
		if (sign) rowsBySign.set(sign, (rowsBySign.get(sign) ?? 0) + 1);
	}
	await eachPaced(table.deviceRows, tally, onProgress);
	const [sign, rows = 0] = maxBy([...rowsBySign], ([, rows]) => rows) ?? [];
	return rows * 3 > prices ? sign : undefined;
}

function askAboutCurrency(
	{ column }: Subject,
	sign: string,
	{ currencySymbol, isFree }: LedgerCurrency,
): Question<"adopt" | "same" | "notes"> {
	const adopt = {
		value: "adopt",
		label: `Use ${currencyOf(sign).currencySymbol} for the ledger`,
	} as const;
	return {
		id: `currency:${column.index}:${sign}:${currencySymbol}`,
		text: `The prices in “${excerpt(column.heading)}” are in ${sign}, and the ledger is in ${currencySymbol}. Nothing is converted.`,
		options: [
			...(isFree ? [adopt] : []),
			{ value: "same", label: `Take the numbers as ${currencySymbol}` },
			{ value: "notes", label: "Keep them in the notes" },
		],
	};
}

/** A unit that is not alone in its heading may mean something else, and one above the headings another column. */
function askAboutScale({ table, column }: Subject): Question | undefined {
	const titles = table.otherRows
		.flatMap(({ role, cells }) => (role === "above" ? cells : []))
		.map((cell) => excerpt(textOf(cell)))
		.filter((text) => NAMES_A_UNIT.test(text));
	const source = [column.heading, ...titles].find(scaleIn);
	const zeros = source && scaleIn(source)?.zeros;
	if (!zeros) return undefined;
	const place =
		source === column.heading ? "A heading" : "Above the headings it";
	return {
		id: `scale:${column.index}:${zeros}`,
		text: `${place} says “${excerpt(source)}”. What is a price of 120?`,
		options: [0, zeros].map((count) => ({
			value: String(count),
			label: groupDigits(120 * 10 ** count),
		})),
	};
}

/** A later column of amounts follows the `first` one's currency, unless it names another. */
export async function studyPrices(
	subject: Subject,
	ledger: LedgerCurrency,
	first?: PriceStudy,
): Promise<PriceStudy> {
	const { heading } = subject.column;
	const { currencySymbol, currencyDecimals } = ledger;
	const lead = first?.foreign;
	const sign =
		signInHeading(heading) ?? (await commonestSign(subject)) ?? lead?.sign;
	const columnSign = sign ?? currencySymbol;
	const isForeign =
		sign !== undefined && (lead || !meansCurrency(sign, currencySymbol));
	const asked = isForeign
		? askAboutCurrency(subject, sign, {
				...ledger,
				isFree: ledger.isFree && !first,
			})
		: undefined;
	const foreign = lead && isSame(lead.sign, columnSign) ? lead.question : asked;
	const unit = scaleIn(heading);
	const scale = unit?.isSure ? undefined : askAboutScale(subject);
	const marks = await studyMarks(
		subject,
		// In thousands, the currency says nothing of the decimals.
		unit || scale
			? undefined
			: (foreign ? currencyOf(columnSign) : ledger).currencyDecimals,
	);
	const signIn = signReader(subject);
	const fitsColumn = memoize((own: string) =>
		foreign ? isSame(own, columnSign) : meansCurrency(own, currencySymbol),
	);

	const currency = (answers: Answers) =>
		first?.currency(answers) ??
		(answerTo(foreign, answers) === "adopt"
			? currencyOf(columnSign)
			: { currencySymbol, currencyDecimals });

	return {
		questions: [foreign, scale, ...marks.questions],
		currency,
		foreign: foreign && { sign: columnSign, question: foreign },
		translator(answers) {
			const use = answerTo(foreign, answers);
			const zeros = scale ? answerTo(scale, answers) : (unit?.zeros ?? 0);
			const decimalMarks = marks.decimalMarks(answers);
			// Thousands are read as a currency with three more decimals, so that no float is involved.
			const decimals = currency(answers).currencyDecimals + Number(zeros);
			return (text, cell, row) => {
				const own = signIn(row);
				if (use === "notes") {
					const times = Number(zeros)
						? `× ${groupDigits(10 ** Number(zeros))}`
						: "";
					const named = currencyNamedIn(text) ? "" : (own ?? columnSign);
					return {
						text: "",
						forNotes: compact([text, times, named]).join(" "),
					};
				}
				if (foreign && !use)
					return unanswered("Choose what to do with its currency.");
				if (zeros === undefined) return unanswered("Choose its unit.");
				if (own && !fitsColumn(own) && isMoreThanZero(text))
					return {
						problem: `This is in ${own}, and its column is in ${columnSign}.`,
					};
				const read = {
					currencySymbol: own ?? columnSign,
					currencyDecimals: decimals,
				};
				return readPrice(text, cell, read, decimalMarks);
			};
		},
	};
}
