import type { Moment } from "@/domain/days";
import {
	DUMP_NAME,
	eachWithProgress,
	entryNameOf,
	refuseIfTooLarge,
} from "@/services/backup/backupLayout";
import { encodeDump } from "@/services/backup/dump";
import { BrokenLedger, checkLedger } from "@/services/ledger/checkLedger";
import type { Ledger } from "@/services/ledger/ledger";
import type { PhotoFiles } from "@/services/ledger/photoFiles";
import { tablesOf } from "@/services/ledger/wholeLedger";
import { createZipWriter } from "@/services/zip/zipWriter";
import { Refusal } from "@/utils/failure";
import type { OnProgress } from "@/utils/progress";
import { countOf } from "@/utils/text";

export type WrittenBackup = {
	createdAt: Moment;
	/** What could not be read and is not in it, in words. */
	lacks: string | undefined;
};

/** Streams the archive through `write`. Anything that a restore would refuse is refused before the first byte. */
export async function writeBackup(
	ledger: Ledger,
	files: PhotoFiles,
	write: (bytes: Uint8Array) => Promise<void>,
	onProgress: OnProgress,
): Promise<WrittenBackup> {
	const pause = () => onProgress(0, 1);
	// Past results are parsed on first use, which for all rounds at once would freeze the screen.
	for (const { id } of ledger.store.list("rounds")) {
		ledger.store.get("roundResults", id);
		await pause();
	}
	const createdAt = ledger.now().toISOString();
	const tables = tablesOf(ledger);

	const photos = [];
	for (const photo of tables.photos) {
		const size = await files.sizeOf(photo.filePath);
		const read = () => files.read(photo.filePath);
		if (size !== undefined)
			photos.push({ name: entryNameOf(photo), size, read });
		await pause();
	}
	await checkLedger(tables, pause).catch((error) => {
		throw error instanceof BrokenLedger
			? new Refusal(`The ledger cannot be backed up as it is. ${error.message}`)
			: error;
	});
	const dump = await encodeDump({ createdAt, tables }, pause);
	const entries = [
		{ name: DUMP_NAME, size: dump.length, read: async () => dump },
		...photos,
	];
	refuseIfTooLarge(entries);

	const zip = createZipWriter(write);
	await eachWithProgress(entries, onProgress, async ({ name, read }) =>
		zip.add(name, await read()),
	);
	await zip.finish();
	const missing = tables.photos.length - photos.length;
	return {
		createdAt,
		lacks:
			missing > 0
				? countOf(
						missing,
						"photo whose file is missing",
						"photos whose files are missing",
					)
				: undefined,
	};
}
