import type { Moment } from "@/domain/days";
import {
	MAX_LIFE_YEARS,
	parseField,
	parseParagraph,
} from "@/domain/device/draft";
import type { Kind } from "@/domain/device/kinds";
import { isSecret } from "@/domain/device/qrId";
import type { SortKey } from "@/domain/list/sort";
import type { Currency } from "@/domain/money/money";
import type { Parsed } from "@/utils/parsed";

export const SETTINGS_ID = "settings";

export const DECEMBER = 12;

export type Settings = Currency & {
	id: typeof SETTINGS_ID;
	qrPrefix: string;
	lastQrSeq: number;
	defaultLife: Record<Kind, number>;
	sortKey: SortKey;
	lastBackupAt: Moment | null;
	/** The month with which the financial year ends, from 1 to 12. */
	yearEndMonth: number;
	/** The company's name and terms, which a hand-over sheet prints. */
	handOverTerms: string | null;
};

export function initialSettings(currency: Currency): Settings {
	return {
		id: SETTINGS_ID,
		...currency,
		qrPrefix: "EQ-",
		lastQrSeq: 0,
		defaultLife: {
			PC: 4,
			Display: 5,
			Printer: 5,
			Network: 10,
			Peripheral: 5,
			Other: 5,
		},
		sortKey: "nameAsc",
		lastBackupAt: null,
		yearEndMonth: DECEMBER,
		handOverTerms: null,
	};
}

export const DECIMAL_CHOICES = [0, 1, 2, 3];

const MAX_SYMBOL_LENGTH = 8;
const MAX_PREFIX_LENGTH = 20;
const MAX_TERMS_LENGTH = 5000;
const NOT_PLAIN_TEXT = /[\p{Cc}\p{Cs}\ufffd]/u;

function parseShortText(typed: string, maxLength: number): Parsed<string> {
	const text = typed.trim();
	if ([...text].length > maxLength)
		return { problem: `Use at most ${maxLength} characters.` };
	return NOT_PLAIN_TEXT.test(text)
		? { problem: "Enter one line of plain text." }
		: { value: text };
}

/** A digit, or a symbol of nothing but marks and dashes, would read as part of every amount. */
export function parseCurrencySymbol(typed: string): Parsed<string> {
	return !/[\p{L}\p{Sc}]/u.test(typed) || /^\s*[-−(]|\p{N}/u.test(typed)
		? { problem: "Enter a sign or a code without digits, such as € or CHF." }
		: parseShortText(typed, MAX_SYMBOL_LENGTH);
}

/** A blank prefix gives IDs of digits alone. One that a scan would refuse is refused. */
export function parseQrPrefix(typed: string): Parsed<string> {
	return isSecret(typed)
		? {
				problem:
					"A scan would take these IDs for Wi-Fi or password codes. Choose another prefix.",
			}
		: parseShortText(typed, MAX_PREFIX_LENGTH);
}

export const parseHandOverTerms = (typed: string) =>
	parseParagraph(typed, MAX_TERMS_LENGTH);

/** The form's rule for a life, except that a default cannot be blank. */
export function parseDefaultLife(
	typed: string,
	currency: Currency,
): Parsed<number> {
	const { value, problem = `Enter whole years from 1 to ${MAX_LIFE_YEARS}.` } =
		parseField("usefulLifeYears", typed, currency);
	return value ? { value } : { problem };
}
