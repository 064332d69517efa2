import sumBy from "lodash/sumBy";
import { type Photo, photoPath } from "@/domain/photo";
import type { ZipFault } from "@/services/zip/zipFault";
import { sizeAsZip } from "@/services/zip/zipLayout";
import { Refusal } from "@/utils/failure";
import type { OnProgress } from "@/utils/progress";
import { groupDigits } from "@/utils/text";

export const DUMP_NAME = "ledger.json";

/** A photo is found by its ID. The path in its row means nothing on another phone. */
export const entryNameOf = (photo: Photo): string => photoPath(photo.id);

export const damaged = (cause: string) =>
	new Refusal(`This backup is damaged. ${cause}`);

/** What is wrong with a zip, said of a backup. */
export function refusalFor({ kind, entryName }: ZipFault): Refusal {
	switch (kind) {
		case "notAZip":
			return new Refusal("This file is not a backup: it is no zip archive.");
		case "cutShort":
			return new Refusal(
				"This backup is cut short. Copy it to this phone again.",
			);
		case "badDirectory":
			return damaged("Its list of files cannot be read.");
		case "password":
			return new Refusal(
				"This archive has a password. Unpack it, and zip it again without one.",
			);
		case "compression":
			return new Refusal(
				"This archive uses a compression that the app cannot read. Unpack it, and zip it again with the usual settings.",
			);
		default:
			return damaged(`${entryName} in it has been altered.`);
	}
}

const MB = 1_000_000;
const MAX_BYTES = 2000 * MB;
/** An entry is held in memory whole, and the dump has to fit in one string. */
const MAX_ENTRY_BYTES = 200 * MB;
/** The most that a zip can count without the zip64 extension, which jszip does not write. */
const MAX_ENTRIES = 65_534;

export function refuseIfOverLimit(bytes: number): void {
	if (bytes <= MAX_BYTES) return;
	throw new Refusal(
		`A backup holds at most 2 GB, and this one comes to ${groupDigits(Math.ceil(bytes / MB))} MB.`,
	);
}

/** The same limits for writing and for reading, so that whatever is written can be restored. */
export function refuseIfTooLarge(
	entries: readonly { name: string; size: number }[],
): void {
	refuseIfOverLimit(sizeAsZip(entries));
	if (entries.length > MAX_ENTRIES) {
		throw new Refusal(
			`A backup holds at most ${groupDigits(MAX_ENTRIES - 1)} photos.`,
		);
	}
	const huge = entries.find(({ size }) => size > MAX_ENTRY_BYTES);
	if (huge) {
		throw new Refusal(
			`A file in a backup is at most ${MAX_ENTRY_BYTES / MB} MB, and ${huge.name} is larger.`,
		);
	}
}

/** Works through `entries` in order, and reports progress by their bytes. */
export async function eachWithProgress<Entry extends { size: number }>(
	entries: readonly Entry[],
	onProgress: OnProgress,
	work: (entry: Entry) => Promise<unknown>,
): Promise<void> {
	const total = sumBy(entries, ({ size }) => size);
	let done = 0;
	for (const entry of entries) {
		await work(entry);
		done += entry.size;
		await onProgress(done, total);
	}
}
