import JSZip from "jszip";
import {
	damaged,
	nameFrom,
	readExactly,
	type ZipEntry,
	type ZipSource,
} from "@/services/backup/zipDirectory";
import {
	directoryOf,
	HEADER,
	joinBytes,
	numbersIn,
	RECORD,
} from "@/services/backup/zipLayout";
import { Refusal } from "@/utils/failure";

const ENCRYPTED_FLAG = 1;
const [STORE, DEFLATE] = [0, 8];

/** jszip documents `internalStream`, and leaves it out of its types. */
type Streamable = JSZip.JSZipObject & {
	internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
};

const altered = ({ name }: ZipEntry) =>
	damaged(`${name} in it has been altered.`);

/** A zip of this entry alone, since jszip loads the whole of what it is given. */
async function cutOut(source: ZipSource, entry: ZipEntry): Promise<Uint8Array> {
	const record = new Uint8Array(entry.record);
	const fields = numbersIn(record);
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

	fields.set32(RECORD.size, entry.size);
	fields.set32(RECORD.storedSize, entry.storedSize);
	fields.set32(RECORD.offset, 0);
	return joinBytes([bytes, directoryOf([record], length)]);
}

/** Counts while it inflates, because the declared size may lie. */
async function unpack(
	zip: Uint8Array,
	size: number,
	onChunk: (chunk: Uint8Array, offset: number) => void,
): Promise<void> {
	const [file] = Object.values((await JSZip.loadAsync(zip)).files);
	const stream = (file as Streamable).internalStream("uint8array");
	let offset = 0;
	await new Promise<void>((resolve, reject) => {
		stream
			.on("data", (chunk) => {
				if (offset + chunk.length <= size) onChunk(chunk, offset);
				else reject(stream.pause());
				offset += chunk.length;
			})
			.on("error", reject)
			.on("end", () => (offset === size ? resolve() : reject()))
			.resume();
	});
}

/** Throws unless the entry has the size and the checksum that the directory gives. */
export async function verifyEntry(
	source: ZipSource,
	entry: ZipEntry,
): Promise<void> {
	const zip = await cutOut(source, entry);
	try {
		// First, since jszip's own check would inflate without a limit.
		await unpack(zip, entry.size, () => {});
		await JSZip.loadAsync(zip, { checkCRC32: true });
	} catch {
		throw altered(entry);
	}
}

/** The content of an entry that has been verified. */
export async function readEntry(
	source: ZipSource,
	entry: ZipEntry,
): Promise<Uint8Array> {
	const zip = await cutOut(source, entry);
	const content = new Uint8Array(entry.size);
	await unpack(zip, entry.size, (chunk, at) => content.set(chunk, at)).catch(
		() => Promise.reject(altered(entry)),
	);
	return content;
}
