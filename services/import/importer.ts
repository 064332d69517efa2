import { FIELD_KEYS } from "@/domain/device/fields";
import { matchFields } from "@/services/import/columns/ownColumns";
import {
	type MatchedSheet,
	surveySheet,
} from "@/services/import/columns/survey";
import {
	type Remembered,
	recall,
	rememberedHeader,
	rememberedTab,
} from "@/services/import/rows/rememberedFiles";
import { headedSheetOf } from "@/services/import/sheet/headedSheet";
import { type LoadedFile, readSheet } from "@/services/import/sheet/readSheet";
import type { Ledger } from "@/services/ledger/ledger";
import { unreadable } from "@/services/xlsx/limits";
import { fillMerges } from "@/services/xlsx/mergedCells";
import type { IncomingSheet } from "@/services/xlsx/workbook";
import { type OnProgress, restIfDue } from "@/utils/progress";

// The app loads this file on demand, and reaches the other steps through it.
export { applyImport, keepIdsFree } from "@/services/import/applyImport";
export { checkRows } from "@/services/import/rows/checkRows";
export { loadFile } from "@/services/import/sheet/readSheet";
export { surveySheet };

/** A file on its way in. */
export type OpenImport = MatchedSheet & {
	file: LoadedFile;
	sheet: IncomingSheet;
	remembered?: Remembered;
};

/** Matches a sheet's columns, as last time if it is remembered, under the row of headings that is given or else found. */
export async function matchSheet(
	ledger: Ledger,
	{ file, sheet }: Pick<OpenImport, "file" | "sheet">,
	headerRow: number | undefined,
	onProgress: OnProgress = restIfDue,
): Promise<OpenImport> {
	const header = headerRow ?? rememberedHeader(ledger, sheet.rows);
	const table = await headedSheetOf(sheet, header, onProgress);
	const { fields, choices: found } = matchFields(ledger, table);
	const remembered = recall(ledger, table.header);
	// Rooms that first clash in this file are told apart all the same.
	const choices = remembered
		? {
				...remembered.choices,
				joins: { ...found.joins, ...remembered.choices.joins },
			}
		: found;
	const survey = await surveySheet(
		ledger,
		table,
		choices.mapping,
		onProgress,
		remembered?.choices.answers,
	);
	return { file, sheet, table, fields, choices, survey, remembered };
}

/** The sheet called `tab`, or else the one with remembered headings, or else the first. */
async function chooseSheet(
	ledger: Ledger,
	file: LoadedFile,
	tab: string | undefined,
	onProgress: OnProgress,
) {
	const first = await readSheet(file, tab, onProgress);
	const last = tab ?? rememberedTab(ledger, first.tabs) ?? first.name;
	if (last === first.name) return first;
	const other = await readSheet(file, last, onProgress);
	return rememberedHeader(ledger, other.rows) ? other : first;
}

export async function openImport(
	ledger: Ledger,
	file: LoadedFile,
	tab?: string,
	onProgress: OnProgress = restIfDue,
): Promise<OpenImport> {
	const sheet = await chooseSheet(ledger, file, tab, onProgress);
	await fillMerges(sheet, onProgress);
	const opened = await matchSheet(
		ledger,
		{ file, sheet },
		undefined,
		onProgress,
	);
	const { rows, header } = opened.table;
	const isKnown = FIELD_KEYS.some((key) => key in opened.choices.mapping);
	// Otherwise the user can still pick another sheet, or say that this row is a device.
	if (
		rows.length === 0 &&
		sheet.tabs.length < 2 &&
		(isKnown || !header.number)
	) {
		throw unreadable(
			header.number
				? `It has nothing below the headings in row ${header.number}.`
				: "It is empty.",
		);
	}
	return opened;
}
