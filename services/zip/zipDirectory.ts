import { ZipFault } from "@/services/zip/zipFault";
import {
	END,
	HEADER,
	numbersIn,
	RECORD,
	ZIP64,
} from "@/services/zip/zipLayout";
import type { OnProgress } from "@/utils/progress";

export type ZipSource = {
	size: number;
	/** Where there is one, it comes before the first read. */
	prepare?(onProgress: OnProgress): Promise<void>;
	read(offset: number, length: number): Promise<Uint8Array>;
};

export type ZipEntry = {
	/** Only ever compared, never used as a path. */
	name: string;
	size: number;
	storedSize: number;
	offset: number;
	/** Its record in the directory, as it stands there. */
	record: Uint8Array;
};

const MAX_COMMENT_BYTES = 0xffff;
/** Room for the most entries that a backup has, with another tool's longer records. */
const MAX_DIRECTORY_BYTES = 32_000_000;

const badDirectory = () => new ZipFault("badDirectory");

/** Windows tools may separate folders with a backslash. */
export const nameFrom = (bytes: Uint8Array): string =>
	new TextDecoder().decode(bytes).replaceAll("\\", "/");

export async function readExactly(
	source: ZipSource,
	offset: number,
	length: number,
): Promise<Uint8Array> {
	if (offset < 0 || offset + length > source.size) throw badDirectory();
	return source.read(offset, length);
}

async function faultWithoutEnd(source: ZipSource): Promise<ZipFault> {
	const startsAsZip =
		source.size >= 4 &&
		numbersIn(await source.read(0, 4)).get32(0) === HEADER.signature;
	return new ZipFault(startsAsZip ? "cutShort" : "notAZip");
}

async function locateDirectory(source: ZipSource) {
	if (source.size < END.length) throw await faultWithoutEnd(source);
	const length = Math.min(
		source.size,
		ZIP64.locator.length + END.length + MAX_COMMENT_BYTES,
	);
	const tail = numbersIn(await source.read(source.size - length, length));
	let at = length - END.length;
	while (at >= 0 && tail.get32(at) !== END.signature) at--;
	if (at < 0) throw await faultWithoutEnd(source);

	const { locator, end } = ZIP64;
	const locatorAt = at - locator.length;
	if (locatorAt < 0 || tail.get32(locatorAt) !== locator.signature) {
		return {
			count: tail.get16(at + END.count),
			size: tail.get32(at + END.directorySize),
			offset: tail.get32(at + END.directoryOffset),
		};
	}
	const endOffset = tail.get64(locatorAt + locator.endOffset);
	const { get64 } = numbersIn(await readExactly(source, endOffset, end.length));
	return {
		count: get64(end.count),
		size: get64(end.directorySize),
		offset: get64(end.directoryOffset),
	};
}

/** The entry whose record begins `bytes`. */
function entryAt(bytes: Uint8Array): ZipEntry {
	const { get16, get32, get64 } = numbersIn(bytes);
	if (get32(0) !== RECORD.signature) throw badDirectory();
	const extraAt = RECORD.length + get16(RECORD.nameLength);
	const commentAt = extraAt + get16(RECORD.extraLength);

	// Each extra field is an ID, a length and its data. The zip64 one lists the marked values in turn.
	let wideAt = extraAt;
	while (wideAt < commentAt && get16(wideAt) !== ZIP64.extraId)
		wideAt += 4 + get16(wideAt + 2);
	let marked = 0;
	const valueAt = (field: number) =>
		get32(field) === ZIP64.marker
			? get64(wideAt + 4 + 8 * marked++)
			: get32(field);

	return {
		name: nameFrom(bytes.subarray(RECORD.length, extraAt)),
		size: valueAt(RECORD.size),
		storedSize: valueAt(RECORD.storedSize),
		offset: valueAt(RECORD.offset),
		record: bytes.subarray(0, commentAt + get16(RECORD.commentLength)),
	};
}

/** Lists a zip's entries without reading any of them. */
export async function readDirectory(
	source: ZipSource,
	pause: () => unknown,
): Promise<ZipEntry[]> {
	const { count, size, offset } = await locateDirectory(source);
	if (size > MAX_DIRECTORY_BYTES) throw badDirectory();
	const directory = await readExactly(source, offset, size);
	const entries: ZipEntry[] = [];
	for (let at = 0; at < size; await pause()) {
		try {
			const entry = entryAt(directory.subarray(at));
			entries.push(entry);
			at += entry.record.length;
		} catch {
			throw badDirectory();
		}
	}
	if (entries.length !== count) throw badDirectory();
	return entries;
}
