import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import attempt from "lodash/attempt";
import { Platform } from "react-native";
import { Refusal } from "@/utils/failure";
import type { OnProgress } from "@/utils/progress";

export type PickedDocument = {
	name: string;
	size: number;
	/** Where there is one, it comes before the first read. */
	prepare?(onProgress: OnProgress): Promise<void>;
	read(offset: number, length: number): Promise<Uint8Array>;
	/** Removes the app's copy of the file, and never the original. */
	release(): void;
};

const PROGRESS_MS = 100;
const MOST_BYTES_IN_MEMORY = 50_000_000;

const inbox = () => new Directory(Paths.cache, "inbox");

function remove(copy: File): void {
	if (copy.exists) copy.delete();
}

function reading(copy: File): Pick<PickedDocument, "read" | "release"> {
	return {
		async read(offset, length) {
			const handle = copy.open();
			try {
				handle.offset = offset;
				return await handle.readBytes(length);
			} finally {
				handle.close();
			}
		},
		release: () => remove(copy),
	};
}

/** The copy runs on a thread of its own, so its progress is read from its size. It cannot be stopped, only dropped. */
async function copyWithProgress(
	original: File,
	copy: File,
	onProgress: OnProgress,
): Promise<void> {
	const { size } = original;
	inbox().create({ idempotent: true });
	const copying = original.copy(copy).then(() => true);
	const tick = () => new Promise((resolve) => setTimeout(resolve, PROGRESS_MS));
	try {
		while (!(await Promise.race([copying, tick()])))
			await onProgress(copy.exists ? copy.size : 0, size);
	} catch (error) {
		const drop = () => attempt(remove, copy);
		void copying.then(drop, drop);
		throw error;
	}
}

/** A provider that streams is copied as an empty file. It can still be read, though only into memory. */
async function fetchCopy(
	original: File,
	copy: File,
	size: number,
	onProgress: OnProgress,
): Promise<void> {
	await copyWithProgress(original, copy, onProgress);
	if (copy.size > 0) return;
	try {
		if (size <= MOST_BYTES_IN_MEMORY) await copy.write(await original.bytes());
		if (copy.size < size) throw new Error("The copy is cut short.");
	} catch (cause) {
		attempt(remove, copy);
		throw new Refusal(
			"This file cannot be read from where it is. Download it to this phone first, then choose it there.",
			{ cause },
		);
	}
}

/** Undefined means that the user cancelled. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
	// Android's picker would make its copy on the main thread.
	const copiesItself = Platform.OS !== "android";
	// Providers disagree on the types of CSV and zip files, and grey out what does not match.
	const { assets } = await getDocumentAsync({
		type: "*/*",
		copyToCacheDirectory: copiesItself,
	});
	if (!assets?.[0]) return undefined;
	const { name, uri } = assets[0];
	const picked = new File(uri);
	if (copiesItself) return { name, size: picked.size, ...reading(picked) };

	const copy = new File(inbox(), String(Date.now()));
	const size = assets[0].size || picked.size;
	if (size > 0) {
		const prepare = (onProgress: OnProgress) =>
			fetchCopy(picked, copy, size, onProgress);
		return { name, size, prepare, ...reading(copy) };
	}
	// A cloud provider may not know the size until the file has been fetched.
	await fetchCopy(picked, copy, size, () => {});
	return { name, size: copy.size, ...reading(copy) };
}

/** For launch: removes a copy that was left when the app died. */
export function clearInbox(): void {
	if (inbox().exists) inbox().delete();
}
