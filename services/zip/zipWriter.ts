import JSZip from "jszip";
import { directoryOf, END, numbersIn, RECORD } from "@/services/zip/zipLayout";

/**
 * Writes one ordinary zip through `write`. jszip keeps all that it is given in memory,
 * so it zips each entry alone, and only the small directory records are kept until the end.
 */
export function createZipWriter(write: (bytes: Uint8Array) => Promise<void>) {
	const records: Uint8Array[] = [];
	let offset = 0;
	return {
		async add(name: string, content: Uint8Array): Promise<void> {
			const zip = await new JSZip()
				.file(name, content, { createFolders: false })
				.generateAsync({ type: "uint8array", compression: "STORE" });
			const endAt = zip.length - END.length;
			const entryLength = numbersIn(zip).get32(endAt + END.directoryOffset);
			const record = zip.slice(entryLength, endAt);
			numbersIn(record).set32(RECORD.offset, offset);
			await write(zip.subarray(0, entryLength));
			records.push(record);
			offset += entryLength;
		},
		finish: () => write(directoryOf(records, offset)),
	};
}
