import { Directory, File } from "expo-file-system";
import attempt from "lodash/attempt";
import differenceBy from "lodash/differenceBy";
import { Platform } from "react-native";
import {
	describeFailure,
	Refusal,
	StorageFull,
	UnconfirmedCopy,
} from "@/utils/failure";

/** The address of a folder that the user picked. */
export type Folder = string;

const EXTENSION = /\.\w+$/;
const SIZE_LOOKS = 12;
const BETWEEN_LOOKS_MS = 250;

const pickedSinceLaunch = new Set<Folder>();

/** Undefined means that the user cancelled, which both systems report as a failure. */
export async function pickFolder(
	startAt?: Folder,
): Promise<Folder | undefined> {
	try {
		// A start folder can crash Android's picker.
		const { uri } = await Directory.pickDirectoryAsync(
			Platform.OS === "android" ? undefined : startAt,
		);
		pickedSinceLaunch.add(uri);
		return uri;
	} catch (error) {
		if (/cancelled/.test(String(error))) return undefined;
		throw error;
	}
}

/** Android keeps a folder open to the app for good. iOS closes it when the app ends, and still says that it exists. */
export const isStillOpen = (folder: Folder): boolean =>
	(Platform.OS === "android" || pickedSinceLaunch.has(folder)) &&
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

/** Gives the function that finds what has since become a copy of `file`. Only a listing gives an Android document's address. */
function copyFinder(
	file: File,
	directory: Directory,
	before: (File | Directory)[],
) {
	const stem = file.name.replace(EXTENSION, "");
	return () => {
		const added = differenceBy(directory.list(), before, "uri");
		const unnamed = added.filter(({ name }) => !EXTENSION.test(name));
		return [
			...added.filter(({ name }) => name.startsWith(stem)),
			...(unnamed.length === 1 ? unnamed : []),
		].find((entry) => entry instanceof File);
	};
}

async function copyOrRefuse(file: File, directory: Directory) {
	let findCopy: ReturnType<typeof copyFinder> | undefined;
	try {
		const before = directory.list();
		findCopy = copyFinder(file, directory, before);
		const taken = before.map(({ name }) => name);
		return { name: await copyBeside(file, directory, taken), findCopy };
	} catch (cause) {
		attempt(() => findCopy?.()?.delete());
		const full = new StorageFull({ cause });
		throw describeFailure(cause) === full.message
			? full
			: new Refusal(
					"That folder did not take the file, so it was not saved. Choose another folder.",
					{ cause },
				);
	}
}

/** Gives the name that the copy has. A copy that fails leaves no part of it behind. */
export async function copyToFolder(
	file: File,
	folder: Folder,
): Promise<string> {
	const { name, findCopy } = await copyOrRefuse(file, new Directory(folder));
	// A cloud folder reports the size late.
	for (let look = 0; look < SIZE_LOOKS; look++) {
		if (attempt(() => findCopy()?.size) === file.size) return name;
		await new Promise((resolve) => setTimeout(resolve, BETWEEN_LOOKS_MS));
	}
	throw new UnconfirmedCopy(
		`${name} was copied, but the folder has not confirmed that it is whole. Look for it there, or choose another folder.`,
	);
}
