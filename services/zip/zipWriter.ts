import { buf as crc32 } from "crc-32";
import JSZip from "jszip";
import {
	directoryOf,
	END,
	HEADER,
	numbersIn,
	placedAt,
	RECORD,
} from "@/services/zip/zipLayout";

/** The header and the directory's record of an entry that is still empty. */
async function frameOf(name: string) {
	const zip = await new JSZip()
		.file(name, new Uint8Array(), { createFolders: false })
		.generateAsync({ type: "uint8array", compression: "STORE" });
	const endAt = zip.length - END.length;
	const recordAt = numbersIn(zip).get32(endAt + END.directoryOffset);
	return { header: zip.slice(0, recordAt), record: zip.slice(recordAt, endAt) };
}

/**
 * Writes one ordinary zip through `write`, uncompressed. jszip keeps copies of all that it is given,
 * so it only frames each entry, and only the small directory records are kept until the end.
 */
export function createZipWriter(
	write: (bytes: Uint8Array) => Promise<void>,
	pause: () => unknown = () => {},
) {
	const records: Uint8Array[] = [];
	let offset = 0;
	return {
		async add(name: string, chunks: readonly Uint8Array[]): Promise<void> {
			let [size, checksum] = [0, 0];
			for (const chunk of chunks) {
				size += chunk.length;
				checksum = crc32(chunk, checksum);
				await pause();
			}
			const { header, record } = await frameOf(name);
			for (const [bytes, field] of [
				[header, HEADER],
				[record, RECORD],
			] as const) {
				const { set32 } = numbersIn(bytes);
				set32(field.checksum, checksum);
				set32(field.storedSize, size);
				set32(field.size, size);
			}
			for (const chunk of [header, ...chunks]) {
				await write(chunk);
				await pause();
			}
			records.push(placedAt(record, offset));
			offset += header.length + size;
		},
		finish: () => write(directoryOf(records, offset)),
	};
}
