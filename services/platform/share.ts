import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type OutgoingFile = {
	name: string;
	mimeType: string;
	bytes: Uint8Array;
};

const outbox = () => new Directory(Paths.cache, "outbox");

/** An empty file to be shared, in place of any earlier one of that name. */
export function createOutgoingFile(name: string): File {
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
	return file;
}

/** Opens the share sheet. It resolves the same whether the user shared the file or cancelled. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
	const { uri } = await writeOutgoingFile(outgoing);
	await shareAsync(uri, { mimeType: outgoing.mimeType });
}

/** For launch: the receiver of a shared file may read it long after the sheet has closed. */
export function clearOutbox(): void {
	if (outbox().exists) outbox().delete();
}
