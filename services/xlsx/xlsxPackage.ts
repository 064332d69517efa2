import sumBy from "lodash/sumBy";
import {
	damaged,
	MAX_UNPACKED_MB,
	MEGABYTE,
	tooMany,
	unreadable,
} from "@/services/xlsx/limits";
import { inPieces, type XmlSink } from "@/services/xlsx/xmlScan";
import { readDirectory } from "@/services/zip/zipDirectory";
import { streamEntry } from "@/services/zip/zipReader";
import type { OnProgress } from "@/utils/progress";

export type XlsxPackage = {
	has(path: string): boolean;
	/** A small part, whole. One that is not there is empty. */
	text(path: string | undefined): Promise<string>;
	/** Unpacks long parts in turn, each into its sink. */
	stream(parts: [string, XmlSink][]): Promise<void>;
};

const MAX_SMALL_PART_MB = 32;

// Writers disagree with their own links on letter case and slashes.
const keyOf = (path: string) =>
	path.replaceAll("\\", "/").replace(/^\//, "").toLowerCase();

export async function openXlsxPackage(
	bytes: Uint8Array,
	onProgress: OnProgress,
): Promise<XlsxPackage> {
	const source = {
		size: bytes.length,
		read: async (offset: number, length: number) =>
			bytes.subarray(offset, offset + length),
	};
	const listed = await readDirectory(source, () => onProgress(0, 1));
	const entries = new Map(listed.map((entry) => [keyOf(entry.name), entry]));
	const total = sumBy(listed, ({ size }) => size);
	if (total > MAX_UNPACKED_MB * MEGABYTE) {
		throw unreadable(
			`It is over the limit of ${MAX_UNPACKED_MB} MB once unpacked. Save the sheet of devices in a file of its own.`,
		);
	}

	const sizeOf = (path: string) => entries.get(keyOf(path))?.size ?? 0;
	let done = 0;

	async function stream(parts: [string, XmlSink][]) {
		for (const [path, sink] of parts) {
			const entry = entries.get(keyOf(path));
			if (!entry) throw damaged();
			const decoder = new TextDecoder("utf-8", { fatal: true });
			await streamEntry(
				source,
				entry,
				(chunk) => {
					done += chunk.length;
					sink.write(decoder.decode(chunk, { stream: true }));
				},
				() => onProgress(done, total),
			);
			sink.end();
		}
	}

	const has = (path: string) => entries.has(keyOf(path));

	async function text(path: string | undefined) {
		const pieces: string[] = [];
		if (path === undefined || !has(path)) return "";
		if (sizeOf(path) > MAX_SMALL_PART_MB * MEGABYTE)
			throw tooMany(MAX_SMALL_PART_MB, "MB of styles or names");
		await stream([[path, inPieces("\\w+", (xml) => pieces.push(xml))]]);
		return pieces.join("");
	}

	return { has, text, stream };
}
