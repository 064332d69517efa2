import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export type PickedDocument = {
	name: string;
	size: number;
	read(offset: number, length: number): Promise<Uint8Array>;
	/** Removes the picker's copy of the file. */
	release(): void;
};

/** Undefined means that the user cancelled. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
	// Providers disagree on the types of CSV and zip files, and grey out what does not match.
	const { assets } = await getDocumentAsync({
		type: "*/*",
		copyToCacheDirectory: true,
	});
	if (!assets?.[0]) return undefined;
	const copy = new File(assets[0].uri);
	return {
		name: assets[0].name,
		size: copy.size,
		async read(offset, length) {
			const handle = copy.open();
			try {
				handle.offset = offset;
				return await handle.readBytes(length);
			} finally {
				handle.close();
			}
		},
		release() {
			if (copy.exists) copy.delete();
		},
	};
}
