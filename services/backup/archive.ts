import noop from "lodash/noop";
import sumBy from "lodash/sumBy";
import {
	DUMP_NAME,
	damaged,
	fileNameOfPart,
	refusalFor,
	refuseIfTooLarge,
	TABLES_IN_PARTS,
} from "@/services/backup/backupLayout";
import { type OnRows, orNotJson, readDump } from "@/services/backup/dump";
import { BrokenLedger } from "@/services/ledger/checkLedger";
import { tableOfPart } from "@/services/storage/tables";
import {
	readDirectory,
	type ZipEntry,
	type ZipSource,
} from "@/services/zip/zipDirectory";
import { ZipFault } from "@/services/zip/zipFault";
import { readEntry, streamEntry } from "@/services/zip/zipReader";
import { Refusal } from "@/utils/failure";
import type { OnProgress } from "@/utils/progress";

/** A backup's files, by their names beside `ledger.json`. */
export type Archive = {
	source: ZipSource;
	entries: readonly ZipEntry[];
	dump: ZipEntry;
	find(name: string): ZipEntry | undefined;
};

/** Puts what went wrong while reading an archive into the user's words. */
export function asRefusal(error: unknown): unknown {
	if (error instanceof ZipFault) return refusalFor(error);
	return error instanceof BrokenLedger ? damaged(error.message) : error;
}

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

export async function openArchive(
	source: ZipSource,
	onProgress: OnProgress,
): Promise<Archive> {
	await source.prepare?.(onProgress);
	const entries = await readDirectory(source, () => onProgress(0, 1));
	const dump = findDump(entries);
	for (const { name, size } of entries) refuseIfTooLarge(name, size);
	const byName = new Map(entries.map((entry) => [entry.name, entry]));
	if (byName.size < entries.length) throw damaged("It lists a file twice.");
	const folder = dump.name.slice(0, -DUMP_NAME.length);
	return { source, entries, dump, find: (name) => byName.get(folder + name) };
}

/** One pass over an archive's files, with progress by their bytes. */
export function passOver(archive: Archive, onProgress: OnProgress) {
	const { source, entries } = archive;
	const total = sumBy(entries, ({ size }) => size);
	const unread = new Set(entries);
	let done = 0;
	const pause = () => onProgress(done, total);

	function stream(entry: ZipEntry, onChunk: (chunk: Uint8Array) => void) {
		unread.delete(entry);
		function take(chunk: Uint8Array): void {
			done += chunk.length;
			onChunk(chunk);
		}
		return streamEntry(source, entry, take, pause);
	}

	async function streamText(entry: ZipEntry, onText: (text: string) => void) {
		const decoder = new TextDecoder("utf-8", { fatal: true });
		const decode = (chunk?: Uint8Array) =>
			orNotJson(entry.name, () =>
				decoder.decode(chunk, { stream: chunk !== undefined }),
			);
		await stream(entry, (chunk) => onText(decode(chunk)));
		onText(decode());
	}

	return {
		pause,

		dump: (onRows: OnRows) =>
			readDump((onText) => streamText(archive.dump, onText), onRows),

		/** The table that a part belongs to, and its rows, unchecked. */
		async part(part: string) {
			const [table, name] = [tableOfPart(part), fileNameOfPart(part)];
			const entry = TABLES_IN_PARTS.includes(table) && archive.find(name);
			if (!entry) throw damaged(`It lacks ${name}.`);
			const texts: string[] = [];
			await streamText(entry, (text) => texts.push(text));
			const rows: unknown = orNotJson(name, () => JSON.parse(texts.join("")));
			if (!Array.isArray(rows)) throw damaged(`${name} in it is no list.`);
			await pause();
			return { table, rows };
		},

		async bytes(entry: ZipEntry): Promise<Uint8Array> {
			const bytes = await readEntry(source, entry, pause);
			done += entry.size;
			return bytes;
		},

		/** Checks the files that this pass has not read. */
		async skimTheRest(): Promise<void> {
			for (const entry of unread) await stream(entry, noop);
		},
	};
}
