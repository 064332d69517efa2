import { buf as crc32 } from "crc-32";
import JSZip from "jszip";
import {
	damaged,
	nameFrom,
	readExactly,
	type ZipEntry,
	type ZipSource,
} from "@/services/zip/zipDirectory";
import {
	directoryOf,
	HEADER,
	numbersIn,
	RECORD,
} from "@/services/zip/zipLayout";
import { Refusal } from "@/utils/failure";
import { joinBytes } from "@/utils/joinBytes";

const ENCRYPTED_FLAG = 1;
const [STORE, DEFLATE] = [0, 8];

/** jszip documents `internalStream`, and leaves it out of its types. */
type Streamable = JSZip.JSZipObject & {
	internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
};

const altered = ({ name }: ZipEntry) =>
	damaged(`${name} in it has been altered.`);

const isStored = ({ record }: ZipEntry) =>
	numbersIn(record).get16(RECORD.method) === STORE;

/** The entry's header and data, as they lie in the archive. */
async function cutOut(source: ZipSource, entry: ZipEntry): Promise<Uint8Array> {
	const fields = numbersIn(entry.record);
	if (fields.get16(RECORD.flags) & ENCRYPTED_FLAG) {
		throw new Refusal(
			"This archive has a password. Unpack it, and zip it again without one.",
		);
	}
	if (![STORE, DEFLATE].includes(fields.get16(RECORD.method))) {
		throw new Refusal(
			"This archive uses a compression that the app cannot read. Unpack it, and zip it again with the usual settings.",
		);
	}
	// No compression grows a file this much.
	if (entry.storedSize > entry.size * 1.2 + 1000) throw altered(entry);

	const { get16 } = numbersIn(
		await readExactly(source, entry.offset, HEADER.length),
	);
	const extraAt = HEADER.length + get16(HEADER.nameLength);
	const length = extraAt + get16(HEADER.extraLength) + entry.storedSize;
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

/** Counts while it inflates, because the declared size may lie. */
async function inflate(zip: Uint8Array, size: number): Promise<Uint8Array> {
	const [file] = Object.values((await JSZip.loadAsync(zip)).files);
	const stream = (file as Streamable).internalStream("uint8array");
	const content = new Uint8Array(size);
	let offset = 0;
	return new Promise((resolve, reject) => {
		stream
			.on("data", (chunk) => {
				if (offset + chunk.length <= size) content.set(chunk, offset);
				else reject(stream.pause());
				offset += chunk.length;
			})
			.on("error", reject)
			.on("end", () => (offset === size ? resolve(content) : reject()))
			.resume();
	});
}

async function contentOf(
	entry: ZipEntry,
	bytes: Uint8Array,
): Promise<Uint8Array> {
	if (isStored(entry)) return bytes.subarray(bytes.length - entry.storedSize);
	return inflate(zipOf(entry, bytes), entry.size).catch(() => {
		throw altered(entry);
	});
}

/** The entry's content. Throws unless it has the size and the checksum that the directory gives. */
export async function verifyEntry(
	source: ZipSource,
	entry: ZipEntry,
): Promise<Uint8Array> {
	const content = await readEntry(source, entry);
	const checksum = numbersIn(entry.record).get32(RECORD.checksum);
	if (content.length !== entry.size || crc32(content) >>> 0 !== checksum)
		throw altered(entry);
	return content;
}

/** The entry's content, unchecked. */
export async function readEntry(
	source: ZipSource,
	entry: ZipEntry,
): Promise<Uint8Array> {
	return contentOf(entry, await cutOut(source, entry));
}
