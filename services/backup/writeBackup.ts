import chunk from "lodash/chunk";
import countBy from "lodash/countBy";
import sumBy from "lodash/sumBy";
import type { Moment } from "@/domain/days";
import {
	DUMP_NAME,
	DUMPED_TABLES,
	entryNameOf,
	fileNameOfPart,
	refuseIfTooLarge,
	TABLES_IN_PARTS,
} from "@/services/backup/backupLayout";
import { encodeDump, ROWS_PER_STEP } from "@/services/backup/dump";
import {
	BrokenLedger,
	createLedgerCheck,
	withoutOrphans,
} from "@/services/ledger/checkLedger";
import type { Ledger } from "@/services/ledger/ledger";
import type { PhotoFiles } from "@/services/ledger/photoFiles";
import type { LedgerStore } from "@/services/storage/store";
import {
	partOf,
	perTable,
	type Row,
	type Table,
	type Tables,
} from "@/services/storage/tables";
import { FORMAT_VERSION } from "@/services/storage/upgrades";
import { createZipWriter } from "@/services/zip/zipWriter";
import { Refusal } from "@/utils/failure";
import type { OnProgress } from "@/utils/progress";
import { countOf } from "@/utils/text";

export type WrittenBackup = {
	createdAt: Moment;
	/** What could not be read and is not in it, in words. */
	lacks: string | undefined;
};

/** `standIn` is what the archive gets where the stored rows are lost. A round keeps its name and its count. */
type PartToWrite = { table: Table; part: string; standIn: Row[] };

function partsToWrite(store: LedgerStore, table: Table): PartToWrite[] {
	if (table === "closedRows")
		return store
			.list("closedYears")
			.map(({ id }) => ({ table, part: partOf(table, id), standIn: [] }));
	if (table !== "roundResults")
		return store.partsOf(table).map((part) => ({ table, part, standIn: [] }));
	return store
		.list("rounds")
		.filter(({ state }) => state === "Finished")
		.map(({ id }) => ({
			table,
			part: partOf(table, id),
			standIn: [{ id, rows: [] }],
		}));
}

function readPart(
	store: LedgerStore,
	check: ReturnType<typeof createLedgerCheck>,
	{ table, part, standIn }: PartToWrite,
): { rows: Row[]; isWhole: boolean } {
	const stored = withoutOrphans(store, table, store.listPart(table, part));
	try {
		if (stored.length >= standIn.length) {
			const rows = check.take(table, stored, FORMAT_VERSION);
			// A closed year that was restored without its rows has no part to be damaged.
			const isMissing = table === "closedRows" && rows.length === 0;
			return { rows, isWhole: !isMissing && !store.hasLostRows(table, part) };
		}
	} catch (error) {
		// Format 1 has no checksums, so its damage may show only here.
		if (!(error instanceof BrokenLedger)) throw error;
	}
	return { rows: check.take(table, standIn, FORMAT_VERSION), isWhole: false };
}

function describeLosses(lost: readonly PartToWrite[], photos: number) {
	const { roundResults: rounds = 0, closedRows: years = 0 } = countBy(
		lost,
		"table",
	);
	const losses = [
		rounds > 0 && `the results of ${countOf(rounds, "damaged round")}`,
		years > 0 && `the figures of ${countOf(years, "damaged closed year")}`,
		lost.length > rounds + years && "some damaged history",
		photos > 0 &&
			countOf(
				photos,
				"photo whose file is missing",
				"photos whose files are missing",
			),
	];
	return losses.filter(Boolean).join(" and ") || undefined;
}

/** Streams the archive through `write`. It puts all through a restore's checks, so it never finishes one that would be refused. */
export function writeBackup(
	ledger: Ledger,
	files: PhotoFiles,
	write: (bytes: Uint8Array) => Promise<void>,
	onProgress: OnProgress,
): Promise<WrittenBackup> {
	return writeArchive(ledger, files, write, onProgress).catch((error) => {
		throw error instanceof BrokenLedger
			? new Refusal(`The ledger cannot be backed up as it is. ${error.message}`)
			: error;
	});
}

async function writeArchive(
	{ store, now }: Ledger,
	files: PhotoFiles,
	write: (bytes: Uint8Array) => Promise<void>,
	onProgress: OnProgress,
): Promise<WrittenBackup> {
	store.refuseIfStale();
	const createdAt = now().toISOString();
	const parts = TABLES_IN_PARTS.flatMap((table) => partsToWrite(store, table));
	const total = parts.length + 1 + store.count("photos");
	let done = 0;
	const pause = () => onProgress(done, total);
	const zip = createZipWriter(write, pause);
	async function add(name: string, chunks: Uint8Array[]): Promise<void> {
		refuseIfTooLarge(name, sumBy(chunks, "length"));
		await zip.add(name, chunks);
		done++;
	}

	const check = createLedgerCheck();
	const tables = perTable((table) =>
		DUMPED_TABLES.includes(table)
			? withoutOrphans(store, table, store.list(table))
			: [],
	) as Tables;
	for (const table of DUMPED_TABLES) {
		for (const some of chunk<Row>(tables[table], ROWS_PER_STEP)) {
			check.take(table, some, FORMAT_VERSION);
			await pause();
		}
	}
	const lost: PartToWrite[] = [];
	for (const each of parts) {
		const { rows, isWhole } = readPart(store, check, each);
		if (!isWhole) lost.push(each);
		await pause();
		const json = new TextEncoder().encode(JSON.stringify(rows));
		await add(fileNameOfPart(each.part), [json]);
	}
	await check.finish(pause);
	const heading = { createdAt, parts: parts.map(({ part }) => part) };
	await add(DUMP_NAME, await encodeDump(heading, tables, pause));

	let missingPhotos = 0;
	for (const photo of tables.photos) {
		if ((await files.sizeOf(photo.filePath)) === undefined) missingPhotos++;
		else await add(entryNameOf(photo), [await files.read(photo.filePath)]);
		await pause();
	}
	store.refuseIfStale();
	await zip.finish();
	return { createdAt, lacks: describeLosses(lost, missingPhotos) };
}
