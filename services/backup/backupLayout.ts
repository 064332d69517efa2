import { type Photo, photoPath } from "@/domain/device/photo";
import { BACKED_UP_TABLES, specOf } from "@/services/storage/tables";
import type { ZipFault } from "@/services/zip/zipFault";
import { Refusal } from "@/utils/failure";

export const DUMP_NAME = "ledger.json";

/** The tables in `ledger.json`: those that a launch reads. */
export const DUMPED_TABLES = BACKED_UP_TABLES.filter(
	(table) => !specOf(table).partOf,
);

/** The others have a file for each part that the store keeps them in. */
export const TABLES_IN_PARTS = BACKED_UP_TABLES.filter(
	(table) => specOf(table).partOf,
);

export const fileNameOfPart = (part: string): string => `${part}.json`;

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

/** Twice what a phone can store as one value, so only a file that the app did not write comes near it. */
const MAX_ENTRY_MB = 500;

export function refuseIfTooLarge(name: string, size: number): void {
	if (size <= MAX_ENTRY_MB * 1_000_000) return;
	throw new Refusal(
		`A file in a backup is at most ${MAX_ENTRY_MB} MB, and ${name} is larger.`,
	);
}
