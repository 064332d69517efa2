import attempt from "lodash/attempt";
import { loadBackupWriter } from "@/components/backup/backupCode";
import { ledger } from "@/config/ledger";
import { localDay } from "@/domain/days";
import type { JobRunner } from "@/hooks/useJob";
import { updateSettings } from "@/services/ledger/settings";
import { photoFiles } from "@/services/platform/photoFiles";
import { streamOutgoingFile } from "@/services/platform/share";
import { withProgress } from "@/stores/job";
import { showToast } from "@/stores/toast";
import { countOf, fileNameFrom } from "@/utils/text";

/** Returns the action that creates a backup and opens the share sheet. */
export function useBackup({ run }: JobRunner): () => void {
	return () =>
		run(async () => {
			const name = fileNameFrom(
				`equipment backup ${localDay(ledger.now())}`,
				"zip",
			);
			const { result, share } = await withProgress(
				"Creating the backup",
				async (onProgress) => {
					const { writeBackup } = await loadBackupWriter();
					return streamOutgoingFile(
						{ name, mimeType: "application/zip" },
						(write) => writeBackup(ledger, photoFiles, write, onProgress),
					);
				},
			);
			// A ledger that takes no more writes needs its backup the most.
			attempt(updateSettings, ledger, { lastBackupAt: result.createdAt });
			await share();
			showToast(
				result.missingPhotos > 0
					? `Backup created, without ${countOf(result.missingPhotos, "photo whose file is missing", "photos whose files are missing")}`
					: "Backup created",
			);
		});
}
