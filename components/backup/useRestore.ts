import { useEffect, useRef, useState } from "react";
import { loadBackupReader } from "@/components/backup/backupCode";
import { ledger, storedLedger } from "@/config/ledger";
import type { JobRunner } from "@/hooks/useJob";
import type { CheckedBackup } from "@/services/backup/restoreBackup";
import { describeContents } from "@/services/ledger/wholeLedger";
import { photoFiles } from "@/services/platform/photoFiles";
import {
	type PickedDocument,
	pickDocument,
} from "@/services/platform/pickDocument";
import { updateBackupHabit } from "@/stores/backupHabit";
import { withProgress } from "@/stores/job";
import { showToast } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";

/** Picks an archive, checks it, and offers it until the user confirms or declines. */
export function useRestore({ run }: JobRunner, onRestored?: () => void) {
	const [offered, setOffered] = useState<CheckedBackup>();
	// The picker's copy may be 2 GB, so it goes as soon as it is of no more use.
	const picked = useRef<PickedDocument>(undefined);
	const [dropPicked] = useState(() => () => {
		picked.current?.release();
		picked.current = undefined;
	});
	useEffect(() => dropPicked, [dropPicked]);

	const pick = () =>
		run(async () => {
			const source = await pickDocument();
			if (!source) return;
			picked.current = source;
			try {
				setOffered(
					await withProgress("Checking the backup", async (onProgress) =>
						(await loadBackupReader()).checkBackup(source, onProgress),
					),
				);
			} catch (error) {
				dropPicked();
				throw error;
			}
		});

	const confirm = (backup: CheckedBackup, leastCounter = 0) =>
		run(async () => {
			setOffered(undefined);
			await withProgress("Restoring", async (onProgress) => {
				const { restoreBackup } = await loadBackupReader();
				const salvaged = storedLedger.problem()
					? storedLedger.salvagedCounter()
					: 0;
				await restoreBackup(
					ledger,
					photoFiles,
					backup,
					onProgress,
					Math.max(leastCounter, salvaged),
				);
				updateBackupHabit({ hasChanged: false });
				// The switch, the sort, closing the panel and leaving the screen each take a while, so each gets its own frame.
				await letScreenDraw();
				ledger.list.sorted();
				await letScreenDraw();
			}).finally(dropPicked);
			await letScreenDraw();
			onRestored?.();
			showToast(`Restored ${describeContents(ledger.store.count)}`);
		});

	function decline() {
		setOffered(undefined);
		dropPicked();
	}

	return { pick, offered, confirm, decline };
}
