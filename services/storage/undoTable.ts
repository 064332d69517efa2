import { z } from "zod";
import {
	blank,
	count,
	id,
	moment,
	type TableSpec,
} from "@/services/storage/tableSpec";

const keptUndo = z.object({
	/** Names the kind of act, with a number on each row after the first. The next act of that kind takes its place. */
	id,
	/** What the user is told that it would take back. */
	summary: z.string(),
	at: moment,
	/** The round that was open then. */
	roundId: blank(id),
	/** The format of the rows in `steps`, which are packed. */
	format: count,
	steps: z.array(
		z.object({
			deviceId: z.string().nullable(),
			stamp: z.string(),
			twinId: z.string().optional(),
			writes: z.array(z.tuple([z.string(), z.string(), z.unknown()])),
		}),
	),
});

/** An Undo that outlives a restart. */
export const keptUndos: TableSpec<z.infer<typeof keptUndo>> = {
	schema: keptUndo,
	partOf: (name) => name,
	addedIn: 2,
	staysOnPhone: true,
};
