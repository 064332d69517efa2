import chunk from "lodash/chunk";
import difference from "lodash/difference";
import { type Photo, photoPath } from "@/domain/device/photo";
import type { Settings } from "@/domain/settings";
import {
	type Archive,
	asRefusal,
	openArchive,
	passOver,
} from "@/services/backup/archive";
import {
	damaged,
	entryNameOf,
	fileNameOfPart,
} from "@/services/backup/backupLayout";
import { type DumpHeading, ROWS_PER_STEP } from "@/services/backup/dump";
import { createLedgerCheck, rereadRows } from "@/services/ledger/checkLedger";
import type { Ledger } from "@/services/ledger/ledger";
import {
	type PhotoFiles,
	removeUnusedFiles,
} from "@/services/ledger/photoFiles";
import { MAX_QR_COUNTER } from "@/services/storage/settingsTable";
import type { Staging } from "@/services/storage/store";
import {
	byPart,
	idOf,
	partOf,
	type Row,
	specOf,
	TABLE_NAMES,
	type Table,
	type Tables,
} from "@/services/storage/tables";
import type { ZipEntry, ZipSource } from "@/services/zip/zipDirectory";
import { Refusal } from "@/utils/failure";
import { eachPaced, type OnProgress } from "@/utils/progress";

/** An archive that has passed every check. */
export type CheckedBackup = DumpHeading & {
	format: number;
	archive: Archive;
	/** Without the devices' notes, the finished rounds' results and the history, which are read again as they are stored. */
	tables: Tables;
	settings: Settings;
	/** By photo ID. A photo that the archive lacks has none. */
	photoEntries: ReadonlyMap<string, ZipEntry>;
	/** The closed years whose rows it holds. */
	closedYearIds: ReadonlySet<string>;
};

/** Reads and checks the whole archive, and changes nothing. */
export function checkBackup(
	source: ZipSource,
	onProgress: OnProgress,
): Promise<CheckedBackup> {
	return checkArchive(source, onProgress).catch((error) => {
		throw asRefusal(error);
	});
}

async function checkArchive(
	source: ZipSource,
	onProgress: OnProgress,
): Promise<CheckedBackup> {
	const archive = await openArchive(source, onProgress);
	const pass = passOver(archive, onProgress);
	const check = createLedgerCheck();
	const heading = await pass.dump((table, rows, format) =>
		check.take(table, rows(), format),
	);
	const closedYearIds = new Set<string>();
	for (const part of heading.parts) {
		const { table, rows } = await pass.part(part);
		const checked = check.take(table, rows, heading.format);
		if (!checked.every((row) => partOf(table, idOf(row)) === part))
			throw damaged(`${fileNameOfPart(part)} in it holds another part's rows.`);
		if (table === "closedRows")
			for (const row of checked) closedYearIds.add(idOf(row));
	}
	const tables = await check.finish(pass.pause);
	await pass.skimTheRest();

	const photoEntries = new Map<string, ZipEntry>();
	for (const photo of tables.photos) {
		const entry = archive.find(entryNameOf(photo));
		if (entry) photoEntries.set(photo.id, entry);
	}
	const settings = tables.settings[0] as Settings;
	return { ...heading, archive, tables, settings, photoEntries, closedYearIds };
}

type Pass = ReturnType<typeof passOver>;

/** What the check did not keep whole. */
const READ_AGAIN: Table[] = ["devices", "roundResults"];

async function stageFromArchive(
	staging: Staging,
	{ format, parts }: CheckedBackup,
	pass: Pass,
): Promise<void> {
	await pass.dump((table, rows) => {
		if (READ_AGAIN.includes(table))
			staging.add(table, rereadRows(table, rows(), format));
	});
	staging.complete("devices");
	for (const part of parts) {
		const { table, rows } = await pass.part(part);
		const checked = rereadRows(table, rows, format);
		await pass.pause();
		staging.add(table, checked);
	}
}

async function stageKept(staging: Staging, tables: Tables, pass: Pass) {
	for (const table of difference(TABLE_NAMES, READ_AGAIN)) {
		const runs = specOf(table).partOf
			? byPart(table, tables[table]).map(([, rows]) => rows)
			: chunk<Row>(tables[table], ROWS_PER_STEP);
		for (const rows of runs) {
			await pass.pause();
			staging.add(table, rows);
		}
		staging.complete(table);
	}
}

/**
 * Stages the photos under new names and the rows beside the ledger, then switches in one write. The QR counter
 * ends no lower than `leastCounter`. The old photos are left for `tendPhotoFiles`, which hears of the switch.
 */
export async function restoreBackup(
	ledger: Ledger,
	files: PhotoFiles,
	backup: CheckedBackup,
	onProgress: OnProgress,
	leastCounter = 0,
): Promise<void> {
	const pass = passOver(backup.archive, onProgress);
	const photos: Photo[] = [];
	const rename = (photo: Photo) =>
		photos.push({ ...photo, filePath: photoPath(ledger.newId()) });
	await eachPaced(backup.tables.photos, rename, pass.pause);
	const settings = {
		...backup.settings,
		lastQrSeq: Math.max(
			ledger.settings().lastQrSeq,
			// Only an edited archive comes near it. The counter needs room to go on, or it would block the next backup.
			Math.min(
				Math.max(backup.settings.lastQrSeq, leastCounter),
				MAX_QR_COUNTER / 2,
			),
		),
		lastBackupAt: backup.createdAt,
	};

	const paths: string[] = [];
	const staging = ledger.store.stage();
	try {
		for (const { id, filePath } of photos) {
			const entry = backup.photoEntries.get(id);
			if (!entry) continue;
			paths.push(filePath);
			await files.write(filePath, await pass.bytes(entry));
		}
		await stageFromArchive(staging, backup, pass);
		const tables = { ...backup.tables, settings: [settings], photos };
		await stageKept(staging, tables, pass);
		// A second browser window that starts meanwhile takes staged files for leftovers.
		const present = new Set(await files.list());
		if (!paths.every((path) => present.has(path)))
			throw new Refusal("Close the app's other windows, then try again.");
		await onProgress(1, 1);
		staging.commit();
	} catch (error) {
		staging.discard();
		await removeUnusedFiles(ledger, files, paths);
		throw asRefusal(error);
	}
}
