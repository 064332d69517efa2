import once from "lodash/once";
import type { PhotoFiles } from "@/services/ledger/photoFiles";
import type { OpenPhoto } from "@/services/platform/photoFiles";

const STORE = "files";

const database = once(
	() =>
		new Promise<IDBDatabase>((resolve, reject) => {
			const request = indexedDB.open("photos");
			request.onupgradeneeded = () => request.result.createObjectStore(STORE);
			request.onsuccess = () => resolve(request.result);
			request.onerror = () => reject(request.error);
		}),
);

/** Resolves once the transaction is stored, which is when a full disk shows. */
async function inStore<Result>(
	mode: IDBTransactionMode,
	ask: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
	const transaction = (await database()).transaction(STORE, mode);
	const request = ask(transaction.objectStore(STORE));
	return new Promise((resolve, reject) => {
		transaction.oncomplete = () => resolve(request.result);
		transaction.onabort = () => reject(transaction.error);
	});
}

const blobAt = (path: string) =>
	inStore<Blob | undefined>("readonly", (store) => store.get(path));

export const photoFiles: PhotoFiles = {
	list: async () =>
		(await inStore("readonly", (store) => store.getAllKeys())).map(String),
	sizeOf: async (path) => (await blobAt(path))?.size,
	async read(path) {
		const blob = await blobAt(path);
		if (!blob) throw new Error(`${path} is missing.`);
		return new Uint8Array(await blob.arrayBuffer());
	},
	async write(path, bytes) {
		const blob = new Blob([bytes as BlobPart], { type: "image/jpeg" });
		await inStore("readwrite", (store) => store.add(blob, path));
	},
	remove: (path) => inStore("readwrite", (store) => store.delete(path)),
};

export async function openPhoto(path: string): Promise<OpenPhoto | undefined> {
	const blob = await blobAt(path);
	if (!blob) return undefined;
	const uri = URL.createObjectURL(blob);
	return { uri, close: () => URL.revokeObjectURL(uri) };
}
