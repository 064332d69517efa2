import compact from "lodash/compact";
import uniqBy from "lodash/uniqBy";
import {
	type BuiltInKey,
	FIELD_KEYS,
	FIELDS,
	type FieldKey,
} from "@/domain/device/fields";
import type {
	Answers,
	Choices,
	Mapping,
	Question,
} from "@/services/import/choices";
import {
	type ColumnStudy,
	eachText,
	type Subject,
} from "@/services/import/columns/columnStudy";
import { studyDays } from "@/services/import/columns/dayColumn";
import { findOrders } from "@/services/import/columns/dayOrder";
import { studyLives } from "@/services/import/columns/lifeColumn";
import {
	findMarkedRows,
	type MarkedRows,
} from "@/services/import/columns/markedRows";
import {
	askAboutLabels,
	askAboutRowKey,
	spareColumns,
} from "@/services/import/columns/matchColumns";
import {
	type PriceStudy,
	studyPrices,
} from "@/services/import/columns/priceColumn";
import {
	type Quantity,
	studyQuantity,
} from "@/services/import/columns/quantity";
import {
	columnAt,
	type HeadedSheet,
} from "@/services/import/sheet/headedSheet";
import type { SheetFields } from "@/services/import/sheetFields";
import {
	knownKind,
	knownStatus,
	wordKey,
} from "@/services/import/words/knownWords";
import { isPlaceholder } from "@/services/import/words/placeholders";
import { hasNoAmounts } from "@/services/ledger/closedYears";
import type { Ledger } from "@/services/ledger/ledger";
import { type OnProgress, restIfDue } from "@/utils/progress";

export type UnknownWord = {
	field: "type" | "status";
	key: string;
	text: string;
	rows: number;
};

/** What the headings and values of the mapped columns settle, and what they leave to the user. */
export type Survey = {
	/** The mapping that it holds for. */
	mapping: Mapping;
	studies: Partial<Record<FieldKey, ColumnStudy>>;
	prices?: PriceStudy;
	quantity?: Quantity;
	/** Columns that fill an address where its own is blank, and otherwise go to the notes. */
	spares: { field: BuiltInKey; index: number; heading: string }[];
	markedRows: MarkedRows[];
	questions: Question[];
	unknownWords: UnknownWord[];
	/** Why no row can become a new device, if none can. */
	obstacle?: string;
};

/** A sheet with the user's choices so far, and what those leave open. */
export type MatchedSheet = {
	table: HeadedSheet;
	fields: SheetFields;
	choices: Choices;
	survey: Survey;
};

const NAMING: BuiltInKey[] = ["name", "manufacturer", "model", "qrId"];

async function findUnknown(
	subject: Subject,
	field: UnknownWord["field"],
): Promise<UnknownWord[]> {
	const meaningOf = field === "type" ? knownKind : knownStatus;
	const unknown = new Map<string, UnknownWord>();
	await eachText(subject, (text, rows) => {
		if (meaningOf(text) || isPlaceholder(field, text)) return;
		const key = wordKey(text);
		const entry = unknown.get(key) ?? { field, key, text, rows: 0 };
		entry.rows += rows;
		unknown.set(key, entry);
	});
	return [...unknown.values()].sort((one, other) => other.rows - one.rows);
}

function findObstacle(table: HeadedSheet, mapping: Mapping) {
	if (table.rows.length === 0) return "This sheet has no rows of devices.";
	if (NAMING.some((key) => columnAt(table, mapping[key])?.sample))
		return undefined;
	return FIELD_KEYS.some((key) => mapping[key] !== undefined)
		? "No column holds device names, and a new device needs one. Tap a column to use it as the name."
		: "No heading is known. Check the sheet and its row of headings, or tap each column to say what it holds.";
}

export async function surveySheet(
	ledger: Ledger,
	table: HeadedSheet,
	mapping: Mapping,
	onProgress: OnProgress = restIfDue,
	remembered: Answers = {},
): Promise<Survey> {
	const studies: Survey["studies"] = {};
	const unknown: Partial<Record<BuiltInKey, UnknownWord[]>> = {};
	let prices: PriceStudy | undefined;
	const subjects = FIELD_KEYS.flatMap((field) => {
		const column = columnAt(table, mapping[field]);
		return column ? { field, table, column, onProgress, remembered } : [];
	});
	const orders = await findOrders(
		subjects.filter(({ field }) => FIELDS[field].input === "day"),
		ledger.now(),
	);
	for (const subject of subjects) {
		const key = subject.field;
		const { input } = FIELDS[key];
		if (input === "day") studies[key] = studyDays(table, orders.get(key));
		else if (input === "years") studies[key] = await studyLives(subject);
		else if (input === "amount") {
			const isFree = hasNoAmounts(ledger);
			const study = await studyPrices(
				subject,
				{ ...ledger.settings(), isFree },
				prices,
			);
			studies[key] = study;
			prices ??= study;
		} else if (key === "type" || key === "status")
			unknown[key] = await findUnknown(subject, key);
	}
	const quantity = await studyQuantity(table, mapping, onProgress);
	const markedRows = findMarkedRows(table, mapping);
	const questions = [
		askAboutLabels(ledger, table, mapping) ?? askAboutRowKey(table, mapping),
		...markedRows.map(({ question }) => question),
		quantity?.question,
		...Object.values(studies).flatMap((study) => study?.questions),
	];
	return {
		mapping,
		studies,
		prices,
		quantity,
		markedRows,
		spares: spareColumns(table, mapping),
		questions: uniqBy(compact(questions), "id"),
		unknownWords: [unknown.status ?? [], unknown.type ?? []].flat(),
		obstacle: findObstacle(table, mapping),
	};
}
