import { Directory, File, Paths } from "expo-file-system";
import { PHOTO_FOLDER } from "@/domain/device/photo";
import type { PhotoFiles } from "@/services/ledger/photoFiles";
import { confirmSize } from "@/services/platform/confirmSize";

const fileAt = (path: string) => new File(Paths.document, path);

export const photoFiles: PhotoFiles = {
	async list() {
		const folder = new Directory(Paths.document, PHOTO_FOLDER);
		// `list` would parse two URLs for each file, which freezes a launch with many photos.
		const names = folder.exists ? folder.info().files : [];
		return (names ?? []).map((name) => `${PHOTO_FOLDER}/${name}`);
	},
	async sizeOf(path) {
		const file = fileAt(path);
		return file.exists ? file.size : undefined;
	},
	read: (path) => fileAt(path).bytes(),
	async write(path, bytes) {
		const file = fileAt(path);
		file.create({ intermediates: true });
		await file.write(bytes);
		confirmSize(file, bytes.length);
	},
	async remove(path) {
		const file = fileAt(path);
		if (file.exists) file.delete();
	},
};

export type OpenPhoto = { uri: string; close(): void };

/** An address that `Image` can show. Undefined for a file that is not there. */
export async function openPhoto(path: string): Promise<OpenPhoto | undefined> {
	const { exists, uri } = fileAt(path);
	return exists ? { uri, close() {} } : undefined;
}
