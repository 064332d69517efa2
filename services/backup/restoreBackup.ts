import noop from "lodash/noop";
import { photoPath } from "@/domain/photo";
import {
	DUMP_NAME,
	damaged,
	eachWithProgress,
	entryNameOf,
	refusalFor,
	refuseIfOverLimit,
	refuseIfTooLarge,
} from "@/services/backup/backupLayout";
import { type Dump, decodeDump } from "@/services/backup/dump";
import type { Ledger } from "@/services/ledger/ledger";
import {
	type PhotoFiles,
	removeUnusedFiles,
} from "@/services/ledger/photoFiles";
import {
	readDirectory,
	type ZipEntry,
	type ZipSource,
} from "@/services/zip/zipDirectory";
import { ZipFault } from "@/services/zip/zipFault";
import { readEntry, streamEntry } from "@/services/zip/zipReader";
import { Refusal } from "@/utils/failure";
import type { OnProgress } from "@/utils/progress";

/** An archive that has passed every check. */
export type CheckedBackup = Dump & {
	source: ZipSource;
	/** By photo ID. A photo that the archive lacks has none. */
	photoEntries: ReadonlyMap<string, ZipEntry>;
};

/** Zipping an unpacked backup again often puts it inside a folder. */
function findDump(entries: readonly ZipEntry[]): ZipEntry {
	const [dump, another] = entries.filter(({ name }) =>
		`/${name}`.endsWith(`/${DUMP_NAME}`),
	);
	if (!dump)
		throw new Refusal(`This archive is not a backup: it has no ${DUMP_NAME}.`);
	if (another)
		throw new Refusal("This archive holds several backups. Zip one alone.");
	return dump;
}

/** Reads and checks the whole archive, and changes nothing. */
export function checkBackup(
	source: ZipSource,
	onProgress: OnProgress,
): Promise<CheckedBackup> {
	return checkArchive(source, onProgress).catch((error) => {
		throw error instanceof ZipFault ? refusalFor(error) : error;
	});
}

async function checkArchive(
	source: ZipSource,
	onProgress: OnProgress,
): Promise<CheckedBackup> {
	const pause = () => onProgress(0, 1);
	refuseIfOverLimit(source.size);
	await source.prepare?.(onProgress);
	const entries = await readDirectory(source, pause);
	const dumpEntry = findDump(entries);
	refuseIfTooLarge(entries);
	const byName = new Map(entries.map((entry) => [entry.name, entry]));
	if (byName.size < entries.length) throw damaged("It lists a file twice.");

	const dump = await decodeDump(
		await readEntry(source, dumpEntry, pause),
		pause,
	);
	await eachWithProgress(
		entries.filter((entry) => entry !== dumpEntry),
		onProgress,
		(entry) => streamEntry(source, entry, noop),
	);

	const folder = dumpEntry.name.slice(0, -DUMP_NAME.length);
	const photoEntries = new Map<string, ZipEntry>();
	for (const photo of dump.tables.photos) {
		const entry = byName.get(folder + entryNameOf(photo));
		if (entry) photoEntries.set(photo.id, entry);
	}
	return { ...dump, source, photoEntries };
}

/**
 * Stages the photos under new names, then switches the ledger in one write.
 * The old photos are left for `tendPhotoFiles`, which hears of the switch.
 */
export async function restoreBackup(
	ledger: Ledger,
	files: PhotoFiles,
	{ createdAt, tables, source, photoEntries }: CheckedBackup,
	onProgress: OnProgress,
): Promise<void> {
	const photos = [];
	const staged: (ZipEntry & { filePath: string })[] = [];
	for (const photo of tables.photos) {
		const filePath = photoPath(ledger.newId());
		const entry = photoEntries.get(photo.id);
		photos.push({ ...photo, filePath });
		if (entry) staged.push({ ...entry, filePath });
		await onProgress(0, 1);
	}
	const paths = staged.map(({ filePath }) => filePath);

	try {
		await eachWithProgress(staged, onProgress, async (entry) =>
			files.write(entry.filePath, await readEntry(source, entry)),
		);
		// A second browser window that starts meanwhile takes staged files for leftovers.
		const present = new Set(await files.list());
		if (!paths.every((path) => present.has(path)))
			throw new Refusal("Close the app's other windows, then try again.");
		await onProgress(1, 1);

		const settings = tables.settings.map((restored) => ({
			...restored,
			lastQrSeq: Math.max(restored.lastQrSeq, ledger.settings().lastQrSeq),
			lastBackupAt: createdAt,
		}));
		ledger.store.replaceAll({ ...tables, settings, photos });
	} catch (error) {
		await removeUnusedFiles(ledger, files, paths);
		throw error instanceof ZipFault ? refusalFor(error) : error;
	}
}
