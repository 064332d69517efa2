import { buf as crc32 } from "crc-32";
import JSZip, { type JSZipObject, type JSZipStreamHelper } from "jszip";
import {
	damaged,
	MAX_UNPACKED_MB,
	MEGABYTE,
	unreadable,
} from "@/services/xlsx/limits";
import { inPieces, type XmlSink } from "@/services/xlsx/xmlScan";
import { drainPaced, type OnProgress } from "@/services/zip/drainPaced";

/** What jszip's types leave out. An empty entry declares nothing. */
type Entry = JSZipObject & {
	_data?: { uncompressedSize?: number; crc32?: number };
	internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
};

export type XlsxPackage = {
	has(path: string): boolean;
	/** A small part, whole. One that is not there is empty. */
	text(path: string | undefined): Promise<string>;
	/** Unpacks long parts in turn, each into its sink. */
	stream(parts: [string, XmlSink][], onProgress?: OnProgress): Promise<void>;
};

// jszip reads sizes as signed numbers.
const declaredSize = (entry?: Entry) =>
	(entry?._data?.uncompressedSize ?? 0) >>> 0;

// Writers disagree with their own links on letter case and slashes.
const keyOf = (path: string) =>
	path.replaceAll("\\", "/").replace(/^\//, "").toLowerCase();

export async function openXlsxPackage(bytes: Uint8Array): Promise<XlsxPackage> {
	const { files } = await JSZip.loadAsync(bytes);
	const entries = new Map<string, Entry>();
	let declared = 0;
	for (const entry of Object.values(files) as Entry[]) {
		entries.set(keyOf(entry.name), entry);
		declared += declaredSize(entry);
	}
	if (declared > MAX_UNPACKED_MB * MEGABYTE) {
		throw unreadable(
			`It is over the limit of ${MAX_UNPACKED_MB} MB once unpacked. Save the sheet of devices in a file of its own.`,
		);
	}

	async function stream(parts: [string, XmlSink][], onProgress?: OnProgress) {
		const sizes = parts.map(([path]) => declaredSize(entries.get(keyOf(path))));
		const total = sizes.reduce((sum, size) => sum + size, 0);
		let done = 0;
		for (const [path, sink] of parts) {
			const entry = entries.get(keyOf(path));
			if (!entry) throw damaged();
			const end = done + declaredSize(entry);
			let checksum = 0;
			const decoder = new TextDecoder("utf-8", { fatal: true });
			await drainPaced(
				entry.internalStream("uint8array"),
				(chunk) => {
					done += chunk.length;
					if (done > end) {
						throw unreadable(
							`It holds more than it declares, so it is damaged or over the limit of ${MAX_UNPACKED_MB} MB once unpacked. Save it again as .xlsx.`,
						);
					}
					checksum = crc32(chunk, checksum);
					sink.write(decoder.decode(chunk, { stream: true }));
				},
				() => onProgress?.(done, total),
			);
			// jszip's own check would unpack every part first, with no limit.
			if (checksum !== (entry._data?.crc32 ?? 0)) throw damaged();
			sink.end();
		}
	}

	const has = (path: string) => entries.has(keyOf(path));

	async function text(path: string | undefined) {
		const pieces: string[] = [];
		if (path !== undefined && has(path))
			await stream([[path, inPieces("\\w+", (xml) => pieces.push(xml))]]);
		return pieces.join("");
	}

	return { has, text, stream };
}
