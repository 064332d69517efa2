import { type Choices, choicesFor } from "@/services/import/choices";
import { type HeadedSheet, headedSheetOf } from "@/services/import/headedSheet";
import { matchColumns } from "@/services/import/matchColumns";
import { type IncomingFile, readSheet } from "@/services/import/readSheet";
import { type Survey, surveySheet } from "@/services/import/survey";
import type { OnProgress } from "@/utils/progress";

// The app loads this file on demand, and reaches the later steps through it.
export { applyImport } from "@/services/import/applyImport";
export { planImport } from "@/services/import/planImport";
export { surveySheet };

/** A file on its way in: its cells, the user's choices so far, and what those leave open. */
export type OpenImport = {
	fileName: string;
	table: HeadedSheet;
	choices: Choices;
	survey: Survey;
};

export async function openImport(
	file: IncomingFile,
	onProgress?: OnProgress,
): Promise<OpenImport> {
	const table = await headedSheetOf(await readSheet(file, onProgress));
	const mapping = matchColumns(table);
	return {
		fileName: file.name,
		table,
		choices: choicesFor(mapping),
		survey: await surveySheet(table, mapping),
	};
}
