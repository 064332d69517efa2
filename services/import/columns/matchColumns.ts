import { isDay } from "@/domain/days";
import { type BuiltInKey, FIELD_KEYS, FIELDS } from "@/domain/device/fields";
import { isOwnKey } from "@/domain/device/ownValues";
import { qrKey } from "@/domain/device/qrId";
import {
	type Choices,
	choicesFor,
	type Mapping,
	type Question,
	withField,
} from "@/services/import/choices";
import { personIn, placeIn } from "@/services/import/columns/joinedColumns";
import {
	type Column,
	columnAt,
	type HeadedSheet,
	valuesIn,
} from "@/services/import/sheet/headedSheet";
import { matchHeading } from "@/services/import/words/headings";
import {
	isKindWord,
	isTelling,
	knownKind,
	knownStatus,
} from "@/services/import/words/knownWords";
import { isPlaceholder } from "@/services/import/words/placeholders";
import { excerpt } from "@/services/import/words/words";
import { readWrittenDay } from "@/services/import/words/writtenDays";
import type { Ledger } from "@/services/ledger/ledger";
import { narrow } from "@/utils/text";

const GUID = /^\{?[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\}?$/i;
const PLAIN_NUMBER = /^(?:0|[1-9]\d*)$/;
/** A date, or a try at one. */
const DATE_SHAPE = /\d{4}|\d[./-]\d|\d年\d|^0$/;
/** Their column may hold the kind as well. */
const DESCRIBING: BuiltInKey[] = ["name", "model", "notes"];

/** The columns whose headings mean `field`, the most specific first. */
function columnsFor({ columns }: HeadedSheet, field: BuiltInKey) {
	return columns
		.flatMap((column) => {
			const match = matchHeading(column.heading);
			return match?.field === field ? { ...column, ...match } : [];
		})
		.sort((one, other) => one.rank - other.rank);
}

const meantValues = (table: HeadedSheet, column: Column, field: BuiltInKey) =>
	valuesIn(table, column).filter((value) => !isPlaceholder(field, value));

/** Another system's key is on no label. As QR IDs, the next such file would overwrite this one's devices. */
export function isRowKey(table: HeadedSheet, column: Column): boolean {
	const key = matchHeading(column.heading)?.key;
	const values = meantValues(table, column, "qrId");
	const areAll = (pattern: RegExp) =>
		values.every((value) => pattern.test(value));
	return key === "id"
		? areAll(PLAIN_NUMBER) || areAll(GUID)
		: key !== "qrid" && values.length > 0 && areAll(GUID);
}

/** `Warranty` may head "3 years" as well as a day. */
function holdsDays(table: HeadedSheet, column: Column, field: BuiltInKey) {
	const values = meantValues(table, column, field);
	const days = values.filter((text) => {
		const day = readWrittenDay(text, false) ?? {};
		const readings = typeof day === "string" ? [day] : Object.values(day);
		return DATE_SHAPE.test(narrow(text)) || readings.some(isDay);
	});
	return days.length * 2 >= values.length;
}

function byHeading(table: HeadedSheet, field: BuiltInKey): Column | undefined {
	const fitting = columnsFor(table, field).filter((column) => {
		if (field === "qrId") return !isRowKey(table, column);
		if (FIELDS[field].input === "day") return holdsDays(table, column, field);
		// It is as often part of an address.
		return column.key !== "state" || valuesIn(table, column).some(knownStatus);
	});
	// An empty Name beside a filled Hostname would have every device named by its model.
	const filled = field === "name" && fitting.find(({ sample }) => sample);
	return filled || fitting[0];
}

/** A column of plain kinds or statuses, for a field that no heading gives any. */
function byValues(
	table: HeadedSheet,
	mapping: Mapping,
	field: "type" | "status",
): Column | undefined {
	const headed = columnAt(table, mapping[field]);
	const meaningOf = field === "type" ? knownKind : knownStatus;
	if (headed && valuesIn(table, headed).some((value) => meaningOf(value)))
		return undefined;
	const isPlain = field === "type" ? isKindWord : knownStatus;
	const fieldOf = ({ index }: Column) =>
		FIELD_KEYS.find((key) => mapping[key] === index);
	const fitting = table.columns.filter((column) => {
		const taken = fieldOf(column);
		if (taken && !DESCRIBING.includes(taken)) return false;
		const values = meantValues(table, column, field);
		const known = values.filter((value) => isPlain(value));
		return known.length * 3 >= values.length * 2 && known.some(isTelling);
	});
	return (
		fitting.find((column) => !fieldOf(column)) ??
		(headed ? undefined : fitting[0])
	);
}

function matchEach(table: HeadedSheet): Mapping {
	const mapping: Mapping = {};
	for (const field of FIELD_KEYS) {
		const column = byHeading(table, field);
		if (column) mapping[field] = column.index;
	}
	for (const field of ["type", "status"] as const) {
		const column = !table.own && byValues(table, mapping, field);
		if (column) mapping[field] = column.index;
	}
	return mapping;
}

/** Matches `columns`. Any of the table's may tell two rooms apart. */
export function matchColumns(table: HeadedSheet, columns: Column[]): Choices {
	const person = table.own ? [] : personIn(columns);
	const others = columns.filter((column) => !person.includes(column));
	let choices = choicesFor(matchEach({ ...table, columns: others }));
	const { user, location } = choices.mapping;
	if (user === undefined && person.length > 0)
		choices = withField(
			choices,
			"user",
			person.map(({ index }) => index),
		);
	const place =
		location === undefined || table.own ? [] : placeIn(table, location);
	return place.length > 1 ? withField(choices, "location", place) : choices;
}

/** Further columns for an address that has one, such as a wireless MAC beside the wired. */
export function spareColumns(table: HeadedSheet, mapping: Mapping) {
	const taken = Object.values(mapping);
	return (["ip", "mac"] as const)
		.filter((field) => mapping[field] !== undefined)
		.flatMap((field) => columnsFor(table, field))
		.filter(({ index }) => !taken.includes(index));
}

const idOptions = (qrId: number, freed?: Mapping) => [
	{ value: "no", label: "No, give new IDs", mapping: { qrId: undefined } },
	{ value: "yes", label: "Yes, use it", mapping: { ...freed, qrId } },
];

/** Offers a column that holds this ledger's IDs under another heading, such as Sticker. */
export function askAboutLabels(
	ledger: Ledger,
	table: HeadedSheet,
	mapping: Mapping,
): Question | undefined {
	if (byHeading(table, "qrId")) return undefined;
	const prefix = qrKey(ledger.settings().qrPrefix);
	const isLabel = (text: string) =>
		(prefix && qrKey(text).replace(/\d{6,}$/, "#") === `${prefix}#`) ||
		(!PLAIN_NUMBER.test(text) && ledger.index.byQrId(text));
	const taken = FIELD_KEYS.map((key) => key !== "qrId" && mapping[key]);
	const column = table.columns.find((column) => {
		if (taken.includes(column.index)) return false;
		const values = meantValues(table, column, "qrId");
		return values.filter(isLabel).length * 2 > values.length;
	});
	if (!column || (mapping.qrId ?? column.index) !== column.index)
		return undefined;
	const { index, heading, sample } = column;
	const own = Object.entries(mapping).filter(([, fed]) => fed === index);
	const freed = Object.fromEntries(own.map(([key]) => [key, undefined]));
	return {
		id: `labels:${index}`,
		text: `“${excerpt(heading)}” holds codes such as ${excerpt(sample)}. Is it the QR ID on your labels?`,
		options: idOptions(index, freed),
	};
}

/** Offers a row key as the QR ID, in a sheet that has no better. */
export function askAboutRowKey(
	table: HeadedSheet,
	mapping: Mapping,
): Question | undefined {
	const { qrId } = mapping;
	const own = Object.entries(mapping).flatMap(([key, index]) =>
		isOwnKey(key) ? index : [],
	);
	const column = columnsFor(table, "qrId").find(
		(column) =>
			column.sample && !own.includes(column.index) && isRowKey(table, column),
	);
	if (!column || (qrId ?? column.index) !== column.index) return undefined;
	const { index, heading, sample } = column;
	return {
		id: `rowKey:${index}`,
		text: `“${excerpt(heading)}” looks like another system's row key, as in ${excerpt(sample)}. Is it the QR ID on your labels?`,
		options: idOptions(index),
	};
}
