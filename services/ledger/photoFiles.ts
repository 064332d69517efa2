import chunk from "lodash/chunk";
import noop from "lodash/noop";
import type { Ledger } from "@/services/ledger/ledger";
import { letScreenDraw } from "@/utils/letScreenDraw";

/** Where photos are kept, by the path that their rows hold. */
export type PhotoFiles = {
	list(): Promise<string[]>;
	/** Undefined for a file that is not there. */
	sizeOf(path: string): Promise<number | undefined>;
	read(path: string): Promise<Uint8Array>;
	/** Throws unless the whole file was stored. */
	write(path: string, bytes: Uint8Array): Promise<void>;
	/** Does nothing to a file that is not there. */
	remove(path: string): Promise<void>;
};

const REMOVALS_PER_FRAME = 50;

/** Removes those of `paths` that no row names. It never fails: the next launch removes what is left. */
export async function removeUnusedFiles(
	{ store }: Ledger,
	files: PhotoFiles,
	paths: readonly string[],
): Promise<void> {
	if (paths.length === 0) return;
	const inUse = new Set(store.list("photos").map(({ filePath }) => filePath));
	const unused = paths.filter((path) => !inUse.has(path));
	for (const some of chunk(unused, REMOVALS_PER_FRAME)) {
		await letScreenDraw();
		await Promise.all(some.map((path) => files.remove(path).catch(noop)));
	}
}

/**
 * Removes the files that no row names: what a crash left behind, and then the old ones after each restore.
 * While `mayHaveOwners`, rows that cannot be read may name them, so they all stay.
 */
export function tendPhotoFiles(
	ledger: Ledger,
	files: PhotoFiles,
	mayHaveOwners: () => boolean,
): { swept: Promise<void>; stop(): void } {
	async function sweep() {
		if (mayHaveOwners()) return;
		await files
			.list()
			.then((all) => removeUnusedFiles(ledger, files, all), noop);
	}
	const stop = ledger.store.subscribe((changes) => {
		if (changes === "replaced") void sweep();
	});
	return { swept: sweep(), stop };
}
