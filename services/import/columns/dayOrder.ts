import { addYears } from "date-fns/addYears";
import compact from "lodash/compact";
import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import uniq from "lodash/uniq";
import uniqWith from "lodash/uniqWith";
import { type Day, formatDay, localDay } from "@/domain/days";
import type { BuiltInKey } from "@/domain/device/fields";
import type { Question } from "@/services/import/choices";
import {
	eachText,
	revised,
	type Subject,
} from "@/services/import/columns/columnStudy";
import { excerpt } from "@/services/import/words/words";
import {
	type DayOrder,
	type Readings,
	readWrittenDay,
} from "@/services/import/words/writtenDays";
import { narrow } from "@/utils/text";

export const ORDER_LABELS: Record<DayOrder, string> = {
	DMY: "Day first",
	MDY: "Month first",
	YMD: "Year first",
	YM: "Year and month",
};
const EAST_ASIAN = /[\u3040-\u9fff\uac00-\ud7af]/;

/** As in `Bought (dd/mm/yyyy)`, `TT.MM.JJJJ` and `jj/mm/aaaa`. */
const ORDER_PATTERNS: Record<DayOrder, RegExp> = {
	DMY: /\b[dtj]{1,2}[./-]?mm?[./-]?[yja]{2}/i,
	MDY: /\bmm?[./-]?[dtj]{1,2}[./-]?[yja]{2}/i,
	YMD: /\byy(?:yy)?[./-]?mm?[./-]?d/i,
	YM: /\byyyymm\b/i,
};

type DayColumn = Subject & { field: BuiltInKey };

/** Neither is there for a column whose dates all read one way. */
export type Order = { evident?: DayOrder; question?: Question<DayOrder> };

/** A column's dates that depend on an order. */
type Evidence = DayColumn & {
	dates: { text: string; rows: number; days: Readings }[];
};

async function evidenceIn(subject: DayColumn, now: Date): Promise<Evidence> {
	const latest = localDay(addYears(now, 1));
	const dates: Evidence["dates"] = [];
	await eachText(subject, (text, rows) => {
		const days = readWrittenDay(text, subject.table.is1904);
		if (typeof days !== "object") return;
		const isAhead =
			subject.field === "purchaseDate" && (days.YMD ?? "") > latest;
		if (isAhead && Object.keys(days).length > 1) delete days.YMD;
		if (Object.keys(days).length > 0) dates.push({ text, rows, days });
	});
	return { ...subject, dates };
}

const ORDERS = Object.keys(ORDER_LABELS) as DayOrder[];

const fittingAll = (columns: Evidence[]) =>
	ORDERS.filter((order) =>
		columns.every(({ dates }) => dates.every(({ days }) => days[order])),
	);

/** Its separator, and whether its year has four digits. */
function styleOf({ dates }: Evidence): string {
	const text = narrow(dates[0]?.text ?? "");
	return `${/\D/.exec(text)?.[0]}${/\d{4}/.test(text)}`;
}

/** The order of columns that are written alike. */
function orderOf(columns: Evidence[]): Order {
	const dates = columns.flatMap((column) => column.dates);
	const [first] = columns;
	if (!first || dates.length === 0) return {};
	const headings = columns.map(({ column }) => column.heading);
	const isEastAsian = headings.some((heading) => EAST_ASIAN.test(heading));
	const rowsIn = (order: DayOrder) =>
		sumBy(dates, ({ rows, days }) => (days[order] ? rows : 0));
	const ranked = sortBy(
		ORDERS.filter(rowsIn),
		(order) => -rowsIn(order),
		(order) => !(isEastAsian && order === "YMD"),
	);
	const fitting = fittingAll(columns);
	const isMixed = fitting.length === 0;
	// Where months are named, day first and month first are one choice.
	const orders = uniqWith(
		ranked.filter((order) => isMixed || fitting.includes(order)),
		(one, other) => dates.every(({ days }) => days[one] === days[other]),
	);
	const readingsIn = ({ days }: Evidence["dates"][number]) =>
		uniq(compact(orders.map((order) => days[order]))).length;
	const doubtful = maxBy(
		dates.filter((date) => readingsIn(date) > 1),
		readingsIn,
	);

	const [best, next] = orders as [DayOrder, DayOrder?];
	const isClear =
		!doubtful &&
		!(isMixed && next && rowsIn(next) === rowsIn(best)) &&
		(best !== "YMD" || isEastAsian);
	const evident =
		fitting.find((order) =>
			headings.some((heading) => ORDER_PATTERNS[order].test(heading)),
		) ?? (isClear ? best : undefined);

	const id = `order:${first.column.index}`;
	const earlier = first.remembered?.[id] as DayOrder | undefined;
	const contradicting = earlier && dates.find(({ days }) => !days[earlier]);
	if (evident && !contradicting) return { evident };

	const example = (evident && contradicting) || doubtful || dates[0];
	const where = `“${headings.map(excerpt).join("” and “")}”`;
	const question = {
		id: isMixed && !evident ? `${id}:mixed` : id,
		text:
			isMixed && !evident
				? `The dates in ${where} are in mixed orders. ${doubtful ? `Which date is ${doubtful.text}?` : "Which order is right?"}`
				: `Which date is ${example?.text}, in ${where}?`,
		options: (evident && earlier ? uniq([evident, earlier]) : orders).map(
			(value) => {
				const day: Day | undefined = example?.days[value];
				const label = ORDER_LABELS[value] + (day ? `: ${formatDay(day)}` : "");
				return { value, label };
			},
		),
	};
	return { question: evident ? revised(question, evident) : question };
}

/** The order of each column's dates. Those that are written alike share their evidence and one answer, unless they disagree. */
export async function findOrders(
	subjects: readonly DayColumn[],
	now: Date,
): Promise<Map<BuiltInKey, Order>> {
	const columns: Evidence[] = [];
	for (const subject of subjects) columns.push(await evidenceIn(subject, now));
	const groups = Object.values(
		groupBy(
			columns.filter(({ dates }) => dates.length > 0),
			styleOf,
		),
	).flatMap((alike) =>
		fittingAll(alike).length > 0 ? [alike] : alike.map((column) => [column]),
	);
	return new Map(
		groups.flatMap((group) => {
			const order = orderOf(group);
			return group.map(({ field }) => [field, order] as const);
		}),
	);
}
