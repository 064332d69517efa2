import { z } from "zod";
import { FIRST_YEAR, isDay, LAST_YEAR } from "@/domain/days";
import type { DeviceInput, EnteredValues } from "@/domain/device/device";
import {
	type BuiltInKey,
	FIELD_KEYS,
	type Field,
	type FieldKey,
	type FieldValue,
	ruleOf,
} from "@/domain/device/fields";
import { KINDS } from "@/domain/device/kinds";
import { normaliseIp, normaliseMac } from "@/domain/device/network";
import { ownEntriesIn } from "@/domain/device/ownValues";
import { isEquipmentCode } from "@/domain/device/qrId";
import { STATUSES } from "@/domain/device/statuses";
import { type Currency, parseAmount, plainAmount } from "@/domain/money/money";
import type { Parsed } from "@/utils/parsed";
import { groupDigits, narrow, visibleIn, withLineFeeds } from "@/utils/text";

/** A device as text, the way that a form or a spreadsheet row holds it. A blank own field may be missing. */
export type Draft = Record<FieldKey, string>;

type ValueOf<Key extends FieldKey> = Key extends BuiltInKey
	? DeviceInput[Key]
	: string | null;

export const MAX_LIFE_YEARS = 50;
const DEFAULT_MAX_LENGTH = 500;

const REQUIRED: Partial<Record<FieldKey, string>> = {
	name: "Enter a name.",
	type: "Choose a type.",
	status: "Choose a status.",
};

const wanted = <Value>(
	value: Value | undefined,
	problem: string,
): Parsed<Value> => (value === undefined ? { problem } : { value });

export const oneLine = (text: string) =>
	text.replace(/\s*[\p{Cc}\u2028\u2029][\p{Cc}\s]*/gu, " ").trim();

const asLine = (text: string) => ({ value: oneLine(text) });

const asLines = (text: string) => ({ value: withLineFeeds(text) });

const kind = z.enum(KINDS);
const status = z.enum(STATUSES);
const life = z
	.string()
	.regex(/^\d+$/)
	.transform(Number)
	.pipe(z.number().min(1).max(MAX_LIFE_YEARS));

/** Each rule reads trimmed text that is not blank. */
const RULES: Record<
	Field["input"],
	(text: string, currency: Currency) => Parsed<string | number>
> = {
	words: asLine,
	code: asLine,
	paragraph: asLines,
	qrId: (text) =>
		wanted(
			isEquipmentCode(text) ? text : undefined,
			"Enter a QR ID as one line of plain text.",
		),
	kind: (text) =>
		wanted(kind.safeParse(text).data, "Choose one of the six types."),
	status: (text) =>
		wanted(status.safeParse(text).data, "Choose one of the three statuses."),
	ip: (text) =>
		wanted(
			normaliseIp(text),
			"Enter an IP address such as 192.168.1.10 or fe80::1.",
		),
	mac: (text) =>
		wanted(
			normaliseMac(text),
			"Enter a MAC address of 12 hex digits, such as AA:BB:CC:DD:EE:FF.",
		),
	day: (text) =>
		wanted(
			isDay(text) ? text : undefined,
			`Enter a real date from ${FIRST_YEAR} to ${LAST_YEAR}.`,
		),
	amount: (text, currency) => parseAmount(text, currency),
	years: (text) =>
		wanted(
			// Narrowing would turn 4² into 42.
			/\p{No}/u.test(text) ? undefined : life.safeParse(narrow(text)).data,
			`Enter whole years from 1 to ${MAX_LIFE_YEARS}.`,
		),
};

/** Trims what was typed, and gives it to `rule` unless it is blank or too long. */
function parseTyped<Value>(
	typed: string,
	maxLength: number,
	rule: (text: string) => Parsed<Value>,
): Parsed<Value | null> {
	const text = typed.trim();
	// An emoji is one character to the user, and two to `length`.
	if (text.length > maxLength && [...text].length > maxLength) {
		return { problem: `Use at most ${groupDigits(maxLength)} characters.` };
	}
	if (visibleIn(text).trim() === "") return { value: null };
	const parsed = rule(text);
	return parsed.value === "" ? { value: null } : parsed;
}

/** The rule of Notes, for lines that are no field of a device. */
export const parseParagraph = (typed: string, maxLength: number) =>
	parseTyped(typed, maxLength, asLines);

/** The one rule for each field, for the form and for imported rows alike. Blank text gives null. */
export function parseField<Key extends FieldKey>(
	key: Key,
	typed: string,
	currency: Currency,
): Parsed<ValueOf<Key>> {
	const { input, maxLength = DEFAULT_MAX_LENGTH } = ruleOf(key);
	const parsed = parseTyped(typed, maxLength, (text) =>
		RULES[input](text, currency),
	) as Parsed<ValueOf<Key>>;
	const problem = parsed.value === null && REQUIRED[key];
	return problem ? { problem } : parsed;
}

/** The fields of a draft that read well, and what is wrong with the others. */
export function parseDraft(
	draft: Partial<Draft>,
	currency: Currency,
): { input: EnteredValues; problems: Partial<Draft> } {
	const input: Partial<Record<FieldKey, unknown>> = {};
	const problems: Partial<Draft> = {};
	for (const key of Object.keys(draft) as FieldKey[]) {
		const text = draft[key];
		if (text === undefined) continue;
		const { value, problem } = parseField(key, text, currency);
		if (problem === undefined) input[key] = value;
		else problems[key] = problem;
	}
	return { input: input as EnteredValues, problems };
}

/** A stored value as it would be typed. */
export function textOf(
	key: FieldKey,
	value: FieldValue,
	{ currencyDecimals }: Currency,
): string {
	return value !== null && ruleOf(key).input === "amount"
		? plainAmount(Number(value), currencyDecimals)
		: String(value ?? "");
}

export function draftOf(device: DeviceInput, currency: Currency): Draft {
	return Object.fromEntries([
		...FIELD_KEYS.map((key) => [key, textOf(key, device[key], currency)]),
		...ownEntriesIn(device.own),
	]) as Draft;
}
