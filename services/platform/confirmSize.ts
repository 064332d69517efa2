import type { File } from "expo-file-system";
import { StorageFull } from "@/utils/failure";

/** Writes are not atomic, so a file counts as written only once it has its full size. */
export function confirmSize(file: File, size: number): void {
	if (file.size !== size) throw new StorageFull();
}
