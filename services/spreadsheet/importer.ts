import { type Choices, choicesFor } from "@/services/spreadsheet/choices";
import { matchColumns } from "@/services/spreadsheet/matchColumns";
import type { OnProgress } from "@/services/spreadsheet/pace";
import { type IncomingFile, readSheet } from "@/services/spreadsheet/readSheet";
import { type Survey, surveyTable } from "@/services/spreadsheet/survey";
import { type Table, tableOf } from "@/services/spreadsheet/table";

// The app loads this file on demand, and reaches the later steps through it.
export { applyImport } from "@/services/spreadsheet/applyImport";
export { planImport } from "@/services/spreadsheet/planImport";
export { surveyTable };

/** A file on its way in: its cells, the user's choices so far, and what those leave open. */
export type OpenImport = {
	fileName: string;
	table: Table;
	choices: Choices;
	survey: Survey;
};

export async function openImport(
	file: IncomingFile,
	onProgress?: OnProgress,
): Promise<OpenImport> {
	const table = await tableOf(await readSheet(file, onProgress));
	const mapping = matchColumns(table);
	return {
		fileName: file.name,
		table,
		choices: choicesFor(mapping),
		survey: await surveyTable(table, mapping),
	};
}
