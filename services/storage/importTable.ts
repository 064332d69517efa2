import { z } from "zod";
import { id, moment, type TableSpec } from "@/services/storage/tableSpec";

const decisions = z.record(z.string(), z.unknown());

const importedFile = z.object({
	id,
	name: z.string(),
	at: moment,
	tab: z.string(),
	headings: z.array(z.string()),
	/** What was decided on Match columns, and in the preview. */
	choices: decisions,
	options: decisions,
});

/** How the last few files were imported, so that the next with their headings needs no matching. */
export const importedFiles: TableSpec<z.infer<typeof importedFile>> = {
	schema: importedFile,
	partOf: () => "all",
	addedIn: 3,
	staysOnPhone: true,
};
