import { File, Paths } from "expo-file-system";

/** MMKV's own `byteSize` counts what has been written, and not the room that its file takes. */
export const storeFileBytes = (id: string): number =>
	new File(Paths.document, "mmkv", id).size;
