import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import { type Day, isDay } from "@/domain/days";
import { dayOfSerial } from "@/services/xlsx/dateSerials";
import { looseKey } from "@/utils/text";

/** `YM` is a year and a month in six digits, which may also be a day with a short year. */
export type DayOrder = "DMY" | "MDY" | "YMD" | "YM";

export type Readings = Partial<Record<DayOrder, Day>>;

/** A day, or what a date such as `05/06/24` would be in each order. A day here may not exist. */
type WrittenDay = Day | Readings;

/** In English, German, French and Spanish, without accents. */
const MONTH_NAMES = [
	"jan january januar janv janvier ene enero",
	"feb february februar fev fevr fevrier febrero",
	"mar march marz mrz mars marzo",
	"apr april avr avril abr abril",
	"may mai mayo",
	"jun june juni juin junio",
	"jul july juli juil juillet julio",
	"aug august aout ago agosto",
	"sep sept september septembre septiembre",
	"oct october okt oktober octobre octubre",
	"nov november novembre noviembre",
	"dec december dez dezember decembre dic diciembre",
].map((names) => names.split(" "));

/** The year before each Japanese era's first. */
const ERAS: Record<string, number> = {
	r: 2018,
	令和: 2018,
	h: 1988,
	平成: 1988,
};

const MAX_LENGTH = 60;
const TIME =
	/(?:t|,?\s+(?:at\s+)?)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?\s*(?:[ap]\.?m\.?)?\s*(?:z|utc|gmt)?(?:[+-]\d\d:?(?:\d\d)?)?$/;
const FILLERS =
	/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\b|\b(?:of|de)\b|\(.\)$/g;
const ORDINAL = /(\d)(?:st|nd|rd|th|er)\b/;
const ERA_YEAR = /^(令和|平成|r|h)\s*(\d\d?|元)(?=[年./-])/;
const SEPARATORS = /[\s.,/\-年月日]+/;

const isYear = (part: string) => /^\d{4}$/.test(part);

function dayFrom(year: string, month: string | number, day: string): Day {
	// As in POSIX: 68 is 2068, and 69 is 1969.
	const century = year.length !== 2 ? "" : year < "69" ? "20" : "19";
	return `${century}${year}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
}

function readingsOf(first: string, second: string, third: string): Readings {
	const days = {
		DMY: dayFrom(third, second, first),
		MDY: dayFrom(third, first, second),
		YMD: dayFrom(first, second, third),
	};
	return pickBy(days, isDay);
}

/** `20240401`, `202404`, `240401`, or a date serial that lost its format. Four digits are a bare year, and no day. */
function dayOfDigits(digits: string, is1904: boolean): WrittenDay | undefined {
	if (/^[2-6]\d{4}(?:\.\d+)?$/.test(digits))
		return dayOfSerial(Number(digits), is1904);
	const [, first, second = "", third = "", day] =
		/^(\d\d)(\d\d)(\d\d)(\d\d)?$/.exec(digits) ?? [];
	if (!first) return undefined;
	if (day) return dayFrom(first + second, third, day);
	const YM = dayFrom(first + second, third, "1");
	const readings = readingsOf(first, second, third);
	// No ledger means the year 2103.
	return isDay(YM) && YM < "2069" ? { ...readings, YM } : readings;
}

function dayWithMonthName(parts: string[]): WrittenDay | undefined {
	const name = parts.find((part) => /\D/.test(part)) ?? "";
	const month = MONTH_NAMES.findIndex((names) => names.includes(name)) + 1;
	const [first = "", second] = parts.filter((part) => part !== name);
	if (second === undefined)
		return isYear(first) ? dayFrom(first, month, "1") : undefined;
	if (isYear(first)) return dayFrom(first, month, second);
	const yearLast = dayFrom(second, month, first);
	if (isYear(second) || parts[1] !== name) return yearLast;
	// `24-Mar-15` leaves only the year's place open.
	const YMD = dayFrom(first, month, second);
	return pickBy({ DMY: yearLast, MDY: yearLast, YMD }, isDay);
}

/** Reads a date as people write it. A year and a month mean the 1st. */
export function readWrittenDay(
	written: string,
	is1904: boolean,
): WrittenDay | undefined {
	if (written.length > MAX_LENGTH) return undefined;
	const text = looseKey(written)
		.replace(TIME, "")
		.replace(FILLERS, "")
		.replace(ORDINAL, "$1")
		.replace(ERA_YEAR, (_all, era, year) =>
			String((ERAS[era] as number) + (Number(year) || 1)),
		);
	if (/^\d{5,}(?:\.\d+)?$/.test(text)) return dayOfDigits(text, is1904);

	const parts = text.split(SEPARATORS).filter(Boolean);
	const [first = "", second, third, extra] = parts;
	if (second === undefined || extra !== undefined) return undefined;
	if (/\D/.test(parts.join(""))) return dayWithMonthName(parts);
	if (isYear(first)) return dayFrom(first, second, third ?? "1");
	if (third === undefined)
		return isYear(second) ? dayFrom(second, first, "1") : undefined;

	const readings = readingsOf(first, second, third);
	return text.includes("年") ? pick(readings, "YMD") : readings;
}
