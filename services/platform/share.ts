import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { confirmSize } from "@/services/platform/confirmSize";
import { copyToFolder, type Folder } from "@/services/platform/folder";

export type OutgoingFile = {
	name: string;
	mimeType: string;
	bytes: Uint8Array;
};

/** A file that has been written, and the two ways out. `saveTo` gives the name that it has there. */
export type ReadyFile = {
	share(): Promise<void>;
	saveTo(folder: Folder): Promise<string>;
};

const outbox = () => new Directory(Paths.cache, "outbox");

/** An empty file to be shared, in place of any earlier one of that name. */
function createOutgoingFile(name: string): File {
	const file = new File(outbox(), name);
	file.create({ intermediates: true, overwrite: true });
	return file;
}

export async function writeOutgoingFile({
	name,
	bytes,
}: OutgoingFile): Promise<File> {
	const file = createOutgoingFile(name);
	await file.write(bytes);
	confirmSize(file, bytes.length);
	return file;
}

/** Opens the share sheet. It resolves the same whether the user shared the file or cancelled. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
	const { uri } = await writeOutgoingFile(outgoing);
	await shareAsync(uri, { mimeType: outgoing.mimeType });
}

export async function saveFile(
	outgoing: OutgoingFile,
	folder: Folder,
): Promise<string> {
	return copyToFolder(await writeOutgoingFile(outgoing), folder);
}

/** Writes a file too large for memory. A failure leaves nothing behind. */
export async function streamOutgoingFile<Result>(
	{ name, mimeType }: Omit<OutgoingFile, "bytes">,
	fill: (write: (bytes: Uint8Array) => Promise<void>) => Promise<Result>,
): Promise<ReadyFile & { result: Result }> {
	const file = createOutgoingFile(name);
	let size = 0;
	try {
		const handle = file.open();
		const result = await fill(async (bytes) => {
			await handle.writeBytes(bytes);
			size += bytes.length;
		}).finally(() => handle.close());
		confirmSize(file, size);
		return {
			result,
			share: () => shareAsync(file.uri, { mimeType }),
			saveTo: (folder) => copyToFolder(file, folder),
		};
	} catch (error) {
		if (file.exists) file.delete();
		throw error;
	}
}

/** For launch: the receiver of a shared file may read it long after the sheet has closed. */
export function clearOutbox(): void {
	if (outbox().exists) outbox().delete();
}
