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
	const inUse = new Set(store.list("photos").map(({ filePath }) => filePath));
	const unused = paths.filter((path) => !inUse.has(path));
	for (const some of chunk(unused, REMOVALS_PER_FRAME)) {
		await letScreenDraw();
		await Promise.all(some.map((path) => files.remove(path).catch(noop)));
	}
}

/**
 * Removes a photo's file once its row is gone for good, beginning with what a crash left behind.
 * A ledger that cannot be read has no rows to go by, so its files all stay until it is replaced.
 */
export function tendPhotoFiles(
	ledger: Ledger,
	files: PhotoFiles,
	isReadable: boolean,
): { swept: Promise<void>; stop(): void } {
	const sweep = () =>
		files.list().then((all) => removeUnusedFiles(ledger, files, all), noop);

	const stop = ledger.store.subscribe((changes) => {
		if (changes === "replaced") return void sweep();
		const dropped = changes.flatMap(({ table, before, after }) =>
			table === "photos" && before && !after ? before.filePath : [],
		);
		if (dropped.length > 0) void removeUnusedFiles(ledger, files, dropped);
	});
	return { swept: isReadable ? sweep() : Promise.resolve(), stop };
}
