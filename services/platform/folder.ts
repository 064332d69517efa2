import { Directory, File } from "expo-file-system";
import attempt from "lodash/attempt";
import differenceBy from "lodash/differenceBy";
import { confirmSize } from "@/services/platform/confirmSize";
import { describeFailure, Refusal, StorageFull } from "@/utils/failure";

/** The address of a folder that the user picked. */
export type Folder = string;

const EXTENSION = /\.\w+$/;

/** Undefined means that the user cancelled, which both systems report as a failure. */
export async function pickFolder(
	startAt?: Folder,
): Promise<Folder | undefined> {
	try {
		return (await Directory.pickDirectoryAsync(startAt)).uri;
	} catch (error) {
		if (/cancelled/.test(String(error))) return undefined;
		throw error;
	}
}

/** Android keeps a folder open to the app for good, and iOS until the app ends. */
export const isStillOpen = (folder: Folder): boolean =>
	attempt(() => new Directory(folder).exists) === true;

/** Copies under the first name that is free, since overwriting would delete the older file first. */
async function copyBeside(
	file: File,
	directory: Directory,
	taken: readonly string[],
): Promise<string> {
	const ownName = file.name;
	for (let number = 1; ; number++) {
		const name =
			number === 1 ? ownName : ownName.replace(EXTENSION, `-${number}$&`);
		if (taken.includes(name)) continue;
		if (name !== ownName) file.rename(name);
		try {
			await file.copy(directory);
			return name;
		} catch (error) {
			// Some Android providers keep a file's name out of its address.
			if (!/Destination already exists/.test(String(error))) throw error;
		} finally {
			if (name !== ownName) file.rename(ownName);
		}
	}
}

/** Gives the name that the copy has. A failure leaves no part of it behind. */
export async function copyToFolder(
	file: File,
	folder: Folder,
): Promise<string> {
	const directory = new Directory(folder);
	try {
		const before = directory.list();
		// Only a listing gives the address of an Android document.
		const findCopy = () => {
			const added = differenceBy(directory.list(), before, "uri");
			const stem = file.name.replace(EXTENSION, "");
			const unnamed = added.filter(({ name }) => !EXTENSION.test(name));
			return [
				...added.filter(({ name }) => name.startsWith(stem)),
				...(unnamed.length === 1 ? unnamed : []),
			].find((entry) => entry instanceof File);
		};
		try {
			const taken = before.map(({ name }) => name);
			const name = await copyBeside(file, directory, taken);
			const copy = findCopy();
			if (!copy) throw new Error("The copy is not there.");
			confirmSize(copy, file.size);
			return name;
		} catch (error) {
			attempt(() => findCopy()?.delete());
			throw error;
		}
	} catch (cause) {
		const full = new StorageFull({ cause });
		throw describeFailure(cause) === full.message
			? full
			: new Refusal(
					"That folder did not take the file, so it was not saved. Choose another folder.",
					{ cause },
				);
	}
}
