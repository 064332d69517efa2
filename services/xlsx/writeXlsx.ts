import JSZip from "jszip";
import sumBy from "lodash/sumBy";
import type { OutgoingBook } from "@/services/xlsx/outgoingSheet";
import { createSharedTexts, createSheetWriter } from "@/services/xlsx/sheetXml";
import {
	fixedParts,
	STRINGS_PATH,
	sheetPath,
	XML_START,
} from "@/services/xlsx/workbookParts";
import { drainPaced } from "@/services/zip/drainPaced";
import { createZipWriter } from "@/services/zip/zipWriter";
import { joinBytes } from "@/utils/joinBytes";
import { eachPaced, type OnProgress, restIfDue } from "@/utils/progress";

/** Compressing takes several times as long as the rest, so only a file too large for a 25 MB mail gets it. */
const MAILABLE_BYTES = 18_000_000;

type Part = { path: string; chunks: Uint8Array[] };

async function partsOf(
	book: OutgoingBook,
	onProgress: OnProgress,
): Promise<Part[]> {
	const sheets = [book].flat();
	const encoder = new TextEncoder();
	const parts: Part[] = Object.entries(
		fixedParts(sheets.map(({ name }) => name)),
	).map(([path, xml]) => ({ path, chunks: [encoder.encode(XML_START + xml)] }));

	const texts = createSharedTexts();
	const total = sumBy(sheets, ({ rows }) => rows.length);
	let written = 0;
	for (const [index, { headings, rows, isSummary }] of sheets.entries()) {
		const writer = createSheetWriter(texts.idOf, isSummary);
		writer.addRow(headings.map((heading) => ({ heading })));
		await eachPaced(rows, writer.addRow, (done) =>
			onProgress(written + done, total),
		);
		written += rows.length;
		parts.push({ path: sheetPath(index), chunks: writer.finish() });
	}
	return [...parts, { path: STRINGS_PATH, chunks: texts.finish() }];
}

type Zipper = (
	parts: Part[],
	write: (bytes: Uint8Array) => void,
	pause: () => unknown,
) => Promise<void>;

const store: Zipper = async (parts, write, pause) => {
	const zip = createZipWriter(async (bytes) => write(bytes), pause);
	for (const { path, chunks } of parts) await zip.add(path, chunks);
	await zip.finish();
};

const compress: Zipper = (parts, write, pause) => {
	const zip = new JSZip();
	for (const { path, chunks } of parts)
		zip.file(path, joinBytes(chunks), { createFolders: false });
	const stream = zip.generateInternalStream({
		type: "uint8array",
		compression: "DEFLATE",
		compressionOptions: { level: 1 },
	});
	return drainPaced(stream, write, pause);
};

/** An .xlsx file. Each sheet's headings are bold and frozen. */
export async function writeXlsx(
	book: OutgoingBook,
	onProgress: OnProgress = restIfDue,
): Promise<Uint8Array> {
	const parts = await partsOf(book, onProgress);
	const size = sumBy(parts, ({ chunks }) => sumBy(chunks, "length"));
	const zipped: Uint8Array[] = [];
	await (size > MAILABLE_BYTES ? compress : store)(
		parts,
		(bytes) => zipped.push(bytes),
		() => onProgress(1, 1),
	);
	return joinBytes(zipped);
}
