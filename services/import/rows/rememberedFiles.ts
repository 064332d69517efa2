import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import omitBy from "lodash/omitBy";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import sortBy from "lodash/sortBy";
import type { Moment } from "@/domain/days";
import type { FieldKey } from "@/domain/device/fields";
import type { Choices } from "@/services/import/choices";
import type { ImportPlan, PlanOptions } from "@/services/import/rows/plan";
import type { Ledger } from "@/services/ledger/ledger";
import type { Rows } from "@/services/storage/tables";
import { type SheetRow, textOf } from "@/services/xlsx/workbook";

const MAX_FILES = 8;
/** How far down a sheet the user can pick its headings. */
const TOP_ROWS = 40;

export type Remembered = {
	name: string;
	at: Moment;
	choices: Choices;
	options: PlanOptions;
};

type StoredChoices = Omit<Choices, "kinds" | "statuses"> &
	Record<"kinds" | "statuses", [string, never][]>;

export function headingsOf({ cells }: SheetRow): string[] {
	const headings = Array.from(cells, textOf);
	while (headings[headings.length - 1] === "") headings.pop();
	return headings;
}

const newestFirst = ({ store }: Ledger) =>
	sortBy(store.list("importedFiles"), "at").reverse();

function fileWith(files: Rows["importedFiles"][], header: SheetRow) {
	const headings = headingsOf(header);
	return files.find((file) => isEqual(file.headings, headings));
}

/** The number of the row that holds a remembered file's headings. */
export function rememberedHeader(ledger: Ledger, rows: readonly SheetRow[]) {
	const files = newestFirst(ledger);
	return rows.slice(0, TOP_ROWS).find((row) => fileWith(files, row))?.number;
}

/** The one of a workbook's sheets that was read last. */
export const rememberedTab = (ledger: Ledger, tabs: string[]) =>
	newestFirst(ledger).find(({ tab }) => tabs.includes(tab))?.tab;

/** How a file with these headings was last imported. A field that has been removed since stays out. */
export function recall(
	ledger: Ledger,
	header: SheetRow,
): Remembered | undefined {
	const file = fileWith(newestFirst(ledger), header);
	if (!file) return undefined;
	const { mapping, kinds, statuses, ...rest } = file.choices as StoredChoices;
	const choices = {
		...rest,
		mapping: pickBy(mapping, (_column, key) =>
			ledger.fields().has(key as FieldKey),
		),
		kinds: new Map(kinds),
		statuses: new Map(statuses),
	};
	return { name: file.name, at: file.at, choices, options: file.options };
}

/** Without what holds only for this file's rows, or could double the ledger or undo the user's work unasked. */
function lastingOptions(options: PlanOptions): PlanOptions {
	const { repeats, fieldTicks } = options;
	return {
		...pick(
			options,
			"withBadCells",
			"withDefaultLives",
			"withBlanksOnly",
			"withoutNewRows",
		),
		...(repeats !== "add" && { repeats }),
		fieldTicks: omitBy(fieldTicks, (_on, tick) => tick.startsWith("bringBack")),
	};
}

/** Goes in the import's transaction, so that Undo import forgets it too. */
export function remember(
	ledger: Ledger,
	{ source, options }: ImportPlan,
	name: string,
): void {
	if (!source) return;
	const { tab, headings, choices } = source;
	const files = newestFirst(ledger);
	const others = files.filter((file) => !isEqual(file.headings, headings));
	const kept = others.slice(0, MAX_FILES - 1);
	for (const file of files)
		if (!kept.includes(file)) ledger.store.delete("importedFiles", file.id);
	// As a restart would read it back.
	const asStored = (value: object) => JSON.parse(JSON.stringify(value));
	ledger.store.put("importedFiles", {
		id: ledger.newId(),
		name,
		at: ledger.now().toISOString(),
		tab,
		headings,
		choices: asStored({
			...choices,
			// That columns were taken apart must outlast JSON.
			joins: mapValues(choices.joins, (columns) => columns ?? []),
			kinds: [...choices.kinds],
			statuses: [...choices.statuses],
		}),
		options: asStored(lastingOptions(options)),
	});
}
