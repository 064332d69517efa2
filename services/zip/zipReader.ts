import { buf as crc32 } from "crc-32";
import JSZip from "jszip";
import { drainPaced, StreamBroke } from "@/services/zip/drainPaced";
import {
	nameFrom,
	readExactly,
	type ZipEntry,
	type ZipSource,
} from "@/services/zip/zipDirectory";
import { ZipFault } from "@/services/zip/zipFault";
import {
	directoryOf,
	HEADER,
	numbersIn,
	RECORD,
} from "@/services/zip/zipLayout";
import { joinBytes } from "@/utils/joinBytes";
import { restIfDue } from "@/utils/progress";

const ENCRYPTED_FLAG = 1;
const [STORE, DEFLATE] = [0, 8];

/** jszip documents `internalStream`, and leaves it out of its types. */
type Streamable = JSZip.JSZipObject & {
	internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
};

const altered = ({ name }: ZipEntry) => new ZipFault("altered", name);
const READ_BYTES = 262_144;
/** A chunk's rows are parsed and checked with no rest, so it is far smaller than a read. */
const CHUNK_BYTES = 32_768;

const isStored = ({ record }: ZipEntry) =>
	numbersIn(record).get16(RECORD.method) === STORE;

/** The entry's header and the first `dataLength` bytes of its data, as they lie in the archive. */
async function cutOut(
	source: ZipSource,
	entry: ZipEntry,
	dataLength = entry.storedSize,
): Promise<Uint8Array> {
	const fields = numbersIn(entry.record);
	if (fields.get16(RECORD.flags) & ENCRYPTED_FLAG) {
		throw new ZipFault("password");
	}
	if (![STORE, DEFLATE].includes(fields.get16(RECORD.method))) {
		throw new ZipFault("compression");
	}
	// No compression grows a file this much.
	if (entry.storedSize > entry.size * 1.2 + 1000)
		throw new ZipFault("overflows", entry.name);

	const { get16 } = numbersIn(
		await readExactly(source, entry.offset, HEADER.length),
	);
	const extraAt = HEADER.length + get16(HEADER.nameLength);
	const length = extraAt + get16(HEADER.extraLength) + dataLength;
	const bytes = await readExactly(source, entry.offset, length);
	// No checksum covers a name, but the zip spells it twice.
	if (nameFrom(bytes.subarray(HEADER.length, extraAt)) !== entry.name)
		throw altered(entry);
	return bytes;
}

/** A zip of this entry alone, since jszip loads the whole of what it is given. */
function zipOf(entry: ZipEntry, bytes: Uint8Array): Uint8Array {
	const record = new Uint8Array(entry.record);
	const { set32 } = numbersIn(record);
	set32(RECORD.size, entry.size);
	set32(RECORD.storedSize, entry.storedSize);
	set32(RECORD.offset, 0);
	return joinBytes([bytes, directoryOf([record], bytes.length)]);
}

async function inflate(
	entry: ZipEntry,
	bytes: Uint8Array,
	onChunk: (chunk: Uint8Array) => void,
	pause: () => unknown,
): Promise<void> {
	const zip = await JSZip.loadAsync(zipOf(entry, bytes)).catch(() => {
		throw altered(entry);
	});
	const [file] = Object.values(zip.files) as [Streamable];
	await drainPaced(file.internalStream("uint8array"), onChunk, pause).catch(
		(error) => {
			throw error instanceof StreamBroke ? altered(entry) : error;
		},
	);
}

/**
 * Unpacks an entry a chunk at a time, and throws unless it has the size and the checksum that the directory
 * gives. Bytes are counted as they come, because the size may lie. jszip's own check would unpack all first.
 */
export async function streamEntry(
	source: ZipSource,
	entry: ZipEntry,
	onChunk: (chunk: Uint8Array) => void,
	pause: () => unknown = restIfDue,
): Promise<void> {
	let size = 0;
	let checksum = 0;
	function take(chunk: Uint8Array): void {
		size += chunk.length;
		if (size > entry.size) throw new ZipFault("overflows", entry.name);
		checksum = crc32(chunk, checksum);
		onChunk(chunk);
	}

	if (isStored(entry)) {
		const start = entry.offset + (await cutOut(source, entry, 0)).length;
		const end = start + entry.storedSize;
		for (let at = start; at < end; at += READ_BYTES) {
			const read = await readExactly(
				source,
				at,
				Math.min(READ_BYTES, end - at),
			);
			for (let from = 0; from < read.length; from += CHUNK_BYTES) {
				take(read.subarray(from, from + CHUNK_BYTES));
				await pause();
			}
		}
	} else await inflate(entry, await cutOut(source, entry), take, pause);
	if (
		size !== entry.size ||
		checksum >>> 0 !== numbersIn(entry.record).get32(RECORD.checksum)
	)
		throw altered(entry);
}

/** An entry's content, whole and checked. */
export async function readEntry(
	source: ZipSource,
	entry: ZipEntry,
	pause?: () => unknown,
): Promise<Uint8Array> {
	const content = new Uint8Array(entry.size);
	let filled = 0;
	function fill(chunk: Uint8Array): void {
		content.set(chunk, filled);
		filled += chunk.length;
	}
	await streamEntry(source, entry, fill, pause);
	return content;
}
