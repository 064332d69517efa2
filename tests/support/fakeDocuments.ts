import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

const COPY_NAME = "picked";

/**
 * Has the mocked picker answer as a phone's does: with a renamed copy in the cache if it was asked for one, and
 * otherwise with the user's own file. `copies` counts what the app has left in its cache.
 */
export function offerDocument(name: string, content: string | Uint8Array) {
	const original = new File(Paths.document, "original");
	original.write(content);
	jest
		.mocked(getDocumentAsync)
		.mockImplementation(async ({ copyToCacheDirectory }) => {
			const file = copyToCacheDirectory
				? new File(Paths.cache, COPY_NAME)
				: original;
			file.write(content);
			return {
				canceled: false,
				assets: [{ name, uri: file.uri, lastModified: 0 }],
			};
		});
	const inbox = new Directory(Paths.cache, "inbox");
	return {
		original,
		copies: () =>
			Number(new File(Paths.cache, COPY_NAME).exists) +
			(inbox.exists ? inbox.list().length : 0),
	};
}
