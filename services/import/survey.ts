import { type Day, formatDay } from "@/domain/days";
import { type DecimalMark, evidentDecimalMark } from "@/domain/money";
import type { Mapping } from "@/services/import/choices";
import {
	type Column,
	columnAt,
	type HeadedSheet,
} from "@/services/import/headedSheet";
import { knownKind, knownStatus, wordKey } from "@/services/import/knownWords";
import { type DayOrder, readWrittenDay } from "@/services/import/writtenDays";
import { type Cell, textOf } from "@/services/xlsx/workbook";
import { eachPaced } from "@/utils/progress";
import { narrow } from "@/utils/text";

type Question<Answer> = {
	text: string;
	options: { value: Answer; label: string }[];
};

/** How a column is written: its values show it, or the user is asked, or it makes no difference. */
type Finding<Answer> = { evident?: Answer; question?: Question<Answer> };

export type UnknownWord = {
	field: "type" | "status";
	key: string;
	text: string;
	rows: number;
};

/** What the values of the mapped columns settle, and what they leave to the user. */
export type Survey = {
	/** The mapping that it holds for. */
	mapping: Mapping;
	dayOrder: Finding<DayOrder>;
	decimalMark: Finding<DecimalMark>;
	unknownWords: UnknownWord[];
	/** Only for a sheet with no names: what to say, and the columns that could stand in. */
	noNames?: { text: string; standIns: Column[] };
};

/** Each different text in a column, with its number of rows. */
type Texts = [text: string, rows: number][];

const ORDER_LABELS: Record<DayOrder, string> = {
	DMY: "Day first",
	MDY: "Month first",
	YMD: "Year first",
};
const EAST_ASIAN = /[\u3040-\u9fff\uac00-\ud7af]/;
const MAX_AMOUNT_LENGTH = 60;

async function textsIn(
	{ rows }: HeadedSheet,
	column: number | undefined,
	counts: (cell: Cell | undefined) => boolean = () => true,
): Promise<Texts> {
	if (column === undefined) return [];
	const rowsByText = new Map<string, number>();
	await eachPaced(rows, ({ cells }) => {
		const text = counts(cells[column]) && textOf(cells[column]);
		if (text) rowsByText.set(text, (rowsByText.get(text) ?? 0) + 1);
	});
	return [...rowsByText];
}

async function findDayOrder(
	texts: Texts,
	heading: string,
	is1904: boolean,
): Promise<Finding<DayOrder>> {
	// Only East Asian ledgers put a two-digit year first.
	const orders: DayOrder[] = EAST_ASIAN.test(heading)
		? ["YMD", "DMY", "MDY"]
		: ["DMY", "MDY"];
	let fitting = orders;
	let doubtful: { text: string; days: (Day | undefined)[] } | undefined;
	await eachPaced(texts, ([text]) => {
		const written = readWrittenDay(text, is1904);
		if (typeof written !== "object") return;
		const days = orders.map((order) => written[order]);
		const differentDays = new Set(days.filter(Boolean)).size;
		if (differentDays === 0) return;
		fitting = fitting.filter((order) => written[order]);
		if (differentDays > 1) doubtful ??= { text, days };
	});
	if (fitting.length === 1 || (fitting.length > 1 && !doubtful))
		return { evident: fitting[0] };

	const example = doubtful;
	const options = orders.flatMap((value, index) => {
		if (fitting.length > 0 && !fitting.includes(value)) return [];
		const day = example?.days[index];
		const label = ORDER_LABELS[value] + (day ? `: ${formatDay(day)}` : "");
		return { value, label };
	});
	const text = [
		fitting.length === 0 && `The dates in “${heading}” are in mixed orders.`,
		example ? `Which date is ${example.text}?` : "Which order is right?",
	];
	return { question: { text: text.filter(Boolean).join(" "), options } };
}

async function findDecimalMark(texts: Texts): Promise<Finding<DecimalMark>> {
	const marks = new Set<DecimalMark>();
	let doubtful: string | undefined;
	await eachPaced(texts, ([text]) => {
		if (text.length > MAX_AMOUNT_LENGTH) return;
		const mark = evidentDecimalMark(text);
		if (mark) marks.add(mark);
		else doubtful ??= narrow(text).match(/\d+[.,]\d+/)?.[0];
	});
	if (marks.size === 1) return { evident: [...marks][0] };
	if (!doubtful) return {};

	const [whole, rest] = doubtful.split(/[.,]/);
	const [own, other]: [DecimalMark, DecimalMark] = doubtful.includes(".")
		? [".", ","]
		: [",", "."];
	const options = [
		{ value: other, label: `Thousands: ${whole}${rest}` },
		{ value: own, label: `Decimals: about ${whole}` },
	];
	return { question: { text: `Which price is ${doubtful}?`, options } };
}

async function findUnknown(
	texts: Texts,
	field: UnknownWord["field"],
): Promise<UnknownWord[]> {
	const meaningOf = field === "type" ? knownKind : knownStatus;
	const unknown = new Map<string, UnknownWord>();
	await eachPaced(texts, ([text, rows]) => {
		if (meaningOf(text)) return;
		const key = wordKey(text);
		const entry = unknown.get(key) ?? { field, key, text, rows: 0 };
		entry.rows += rows;
		unknown.set(key, entry);
	});
	return [...unknown.values()].sort((one, other) => other.rows - one.rows);
}

function findNoNames(table: HeadedSheet, mapping: Mapping): Survey["noNames"] {
	if (columnAt(table, mapping.name)?.sample) return undefined;
	const standIns = [mapping.qrId, mapping.model, mapping.serial]
		.map((index) => columnAt(table, index))
		.filter((column): column is Column => Boolean(column?.sample));
	const text = Object.values(mapping).some((index) => index !== undefined)
		? "No column holds device names, and a new device needs one."
		: `No heading is known. Only the first sheet is read, and row ${table.header.number} is taken as its headings, not as a device.`;
	return { text, standIns: [...new Set(standIns)] };
}

export async function surveySheet(
	table: HeadedSheet,
	mapping: Mapping,
): Promise<Survey> {
	const isText = (cell: Cell | undefined) => typeof cell === "string";
	return {
		mapping,
		dayOrder: await findDayOrder(
			await textsIn(table, mapping.purchaseDate, isText),
			columnAt(table, mapping.purchaseDate)?.heading ?? "",
			table.is1904,
		),
		decimalMark: await findDecimalMark(
			await textsIn(table, mapping.purchasePrice, isText),
		),
		unknownWords: [
			...(await findUnknown(await textsIn(table, mapping.status), "status")),
			...(await findUnknown(await textsIn(table, mapping.type), "type")),
		],
		noNames: findNoNames(table, mapping),
	};
}
