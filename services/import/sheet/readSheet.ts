import { readCsv } from "@/services/import/sheet/readCsv";
import type { PickedDocument } from "@/services/platform/pickDocument";
import {
	damaged,
	MAX_FILE_MB,
	MEGABYTE,
	unreadable,
} from "@/services/xlsx/limits";
import { readXlsx } from "@/services/xlsx/readXlsx";
import type { IncomingSheet } from "@/services/xlsx/workbook";
import { type OnProgress, restIfDue } from "@/utils/progress";
import { groupDigits } from "@/utils/text";

type IncomingFile = Omit<PickedDocument, "release">;

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** The container of old workbooks, and of new ones that have a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
const OTHER_TEXT_FORMAT = /^\s*(?:<[?!a-z]|%PDF|\{\\rtf|[[{]\s*[{"])/i;

const notASpreadsheet = () =>
	unreadable(
		"It is not an .xlsx workbook or a CSV file. Save it as .xlsx or as CSV UTF-8.",
	);

/** UTF-16 passes for UTF-8 with a zero byte after each letter. */
const WIDE_TEXT = /^[^\0]?\0[^\0]\0/;

function utf8In(bytes: Uint8Array): string | undefined {
	try {
		return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
	} catch {
		return undefined;
	}
}

function decode(bytes: Uint8Array, name: string): string {
	const text = utf8In(bytes);
	if (text !== undefined && !text.includes("\0")) return text;
	if (/\.xlsx$/i.test(name)) throw damaged();
	if (!/\.(csv|tsv|txt)$/i.test(name)) throw notASpreadsheet();
	if (text === undefined || WIDE_TEXT.test(text)) {
		throw unreadable(
			"Its text encoding is not UTF-8, so some characters would be garbled. Save it as CSV UTF-8 or as .xlsx.",
		);
	}
	const line = text.slice(0, text.indexOf("\0")).split(/\r\n?|\n/).length;
	throw unreadable(
		`Line ${groupDigits(line)} holds a NUL character, which is no text. Remove it, or export the file again.`,
	);
}

/** A file in memory, so that another of its sheets can be read after the picked copy is gone. */
export type LoadedFile = { name: string; bytes: Uint8Array };

export async function loadFile(
	{ name, size, prepare, read }: IncomingFile,
	onProgress: OnProgress = restIfDue,
): Promise<LoadedFile> {
	if (size === 0) throw unreadable("It is empty.");
	if (size > MAX_FILE_MB * MEGABYTE) {
		throw unreadable(
			`It is over the limit of ${MAX_FILE_MB} MB. Save the sheet of devices in a file of its own.`,
		);
	}
	await prepare?.(onProgress);
	return { name, bytes: await read(0, size) };
}

/** The cells of an .xlsx or CSV file, which is told by its content. Anything else is refused with the cause. */
export async function readSheet(
	{ name, bytes }: LoadedFile,
	tab?: string,
	onProgress: OnProgress = restIfDue,
): Promise<IncomingSheet> {
	const startsWith = (signature: number[]) =>
		signature.every((byte, index) => bytes[index] === byte);

	if (startsWith(ZIP)) return readXlsx(bytes, onProgress, tab);
	if (startsWith(COMPOUND_FILE)) {
		throw unreadable(
			/\.xls$/i.test(name)
				? "It is in the old .xls format. Save it as .xlsx or as CSV UTF-8."
				: "It is protected by a password, or in the old .xls format. Save a copy as .xlsx with no password.",
		);
	}
	const text = decode(bytes, name);
	if (OTHER_TEXT_FORMAT.test(text)) throw notASpreadsheet();
	return readCsv(text, onProgress);
}
