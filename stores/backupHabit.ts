import attempt from "lodash/attempt";
import { z } from "zod";
import { create } from "zustand";
import { ledger } from "@/config/ledger";
import { preferences } from "@/services/platform/storage";
import type { Change } from "@/services/storage/store";

const KEY = "backup.habit";

const habit = z.object({
	hasChanged: z.boolean(),
	/** Where the last backup went. Null is the share sheet. */
	folder: z.string().nullable(),
	putOffAt: z.string().nullable(),
});

type Habit = z.infer<typeof habit>;

/** Kept apart from the ledger, so that it costs a transaction nothing. Losing it only brings the reminder sooner. */
export const useBackupHabit = create<Habit>(() =>
	habit
		.catch({ hasChanged: true, folder: null, putOffAt: null })
		.parse(attempt(JSON.parse, preferences.getString(KEY))),
);

export function updateBackupHabit(changes: Partial<Habit>): void {
	useBackupHabit.setState(changes);
	attempt(() =>
		preferences.set(KEY, JSON.stringify(useBackupHabit.getState())),
	);
}

const needsNoBackup = ({ table, before, after }: Change) =>
	table === "keptUndos" ||
	(table === "settings" && before?.sortKey !== after?.sortKey);

/** Notes the first change after a backup. Returns how to stop. */
export function watchForChanges(): () => void {
	return ledger.store.subscribe((changes) => {
		if (useBackupHabit.getState().hasChanged) return;
		if (changes === "replaced" || !changes.every(needsNoBackup))
			updateBackupHabit({ hasChanged: true });
	});
}
