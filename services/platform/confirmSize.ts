import type { File } from "expo-file-system";
import { Refusal } from "@/utils/failure";

/** Writes are not atomic, so a file counts as written only once it has its full size. */
export function confirmSize(file: File, size: number): void {
	if (file.size !== size) {
		throw new Refusal(
			"A file could not be written in full. Free some storage, then try again.",
		);
	}
}
