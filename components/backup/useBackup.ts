import attempt from "lodash/attempt";
import { useState } from "react";
import { loadBackupWriter } from "@/components/backup/backupCode";
import { ledger } from "@/config/ledger";
import { localDay } from "@/domain/days";
import type { JobRunner } from "@/hooks/useJob";
import type { WrittenBackup } from "@/services/backup/writeBackup";
import { updateSettings } from "@/services/ledger/settings";
import {
	type Folder,
	isStillOpen,
	pickFolder,
} from "@/services/platform/folder";
import { photoFiles } from "@/services/platform/photoFiles";
import { type ReadyFile, streamOutgoingFile } from "@/services/platform/share";
import { updateBackupHabit, useBackupHabit } from "@/stores/backupHabit";
import { withProgress } from "@/stores/job";
import { showToast } from "@/stores/toast";
import { UnconfirmedCopy } from "@/utils/failure";
import { fileNameFrom } from "@/utils/text";

type Backup = ReadyFile & { result: WrittenBackup };

function createBackup(): Promise<Backup> {
	const name = fileNameFrom(
		`equipment backup ${localDay(ledger.now())}`,
		"zip",
	);
	return withProgress("Creating the backup", async (onProgress) => {
		const { writeBackup } = await loadBackupWriter();
		return streamOutgoingFile({ name, mimeType: "application/zip" }, (write) =>
			writeBackup(ledger, photoFiles, write, onProgress),
		);
	});
}

function countAsSaved(
	{ createdAt, lacks }: WrittenBackup,
	folder: Folder | null,
	message: string,
): void {
	// A ledger that takes no more writes needs its backup the most.
	attempt(updateSettings, ledger, { lastBackupAt: createdAt });
	updateBackupHabit({ hasChanged: false, putOffAt: null, folder });
	showToast(lacks ? `${message}, without ${lacks}` : message);
}

const lastFolder = () => useBackupHabit.getState().folder ?? undefined;

async function saveIn(folder: Folder | undefined, made?: Backup) {
	if (!folder) return;
	const backup = made ?? (await createBackup());
	const name = await withProgress("Saving the backup", () =>
		backup.saveTo(folder),
	).catch((error) => {
		if (!(error instanceof UnconfirmedCopy) && folder === lastFolder())
			updateBackupHabit({ folder: null });
		throw error;
	});
	countAsSaved(backup.result, folder, `Backup saved as ${name}`);
}

/** The ways to make a backup. `SavedQuestion` must be drawn with what this returns. */
export function useBackup({ run }: JobRunner) {
	// A cancelled share looks like a finished one, so only the user can say.
	const [shared, setShared] = useState<Backup>();

	async function share() {
		const backup = await createBackup();
		await backup.share();
		setShared(backup);
	}

	return {
		shared,
		share: () => run(share),
		saveToFolder: () =>
			run(async () => {
				setShared(undefined);
				await saveIn(await pickFolder(lastFolder()), shared);
			}),
		backUpAsLastTime: () =>
			run(async () => {
				const folder = lastFolder();
				if (!folder) return share();
				await saveIn(isStillOpen(folder) ? folder : await pickFolder(folder));
			}),
		answer(wasSaved: boolean) {
			setShared(undefined);
			if (shared && wasSaved) countAsSaved(shared.result, null, "Backup saved");
		},
	};
}
