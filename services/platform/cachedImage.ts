import { File, Paths } from "expo-file-system";

export function readCachedImage(uri: string): Promise<Uint8Array> {
	return new File(uri).bytes();
}

/** Removes the copy that the camera, picker or manipulator made, and never a user's original. */
export function dropCachedImage(uri: string): void {
	if (!uri.startsWith(Paths.cache.uri)) return;
	const file = new File(uri);
	if (file.exists) file.delete();
}
