import { deleteDevice } from "@/services/ledger/devices";
import { tendPhotoFiles } from "@/services/ledger/photoFiles";
import {
	addPhoto,
	deletePhoto,
	MAX_PHOTOS,
	setCaption,
} from "@/services/ledger/photos";
import { deleteAllData } from "@/services/ledger/wholeLedger";
import { mapFiles } from "@/tests/support/backups";
import { add, memoryLedger } from "@/tests/support/ledgers";

const JPEG = new Uint8Array([1, 2, 3]);
const settle = () => new Promise((resolve) => setTimeout(resolve, 5));

async function withPhotos() {
	const [ledger, files] = [memoryLedger(), mapFiles()];
	const photos = [];
	for (const name of ["A", "B", "C"])
		photos.push(await addPhoto(ledger, files, add(ledger, name).id, JPEG));
	files.values.set("photos/leftover.jpg", JPEG);
	await tendPhotoFiles(ledger, files, () => false).swept;
	const filesLeft = () => settle().then(files.list);
	return { ledger, files, photos, filesLeft };
}

test("a deleted photo's file stays for Undo, and goes at the next launch or with the whole ledger", async () => {
	const { ledger, files, photos, filesLeft } = await withPhotos();
	const [a, b, c] = photos;
	setCaption(ledger, a.id, "Front");
	deletePhoto(ledger, a.id);
	deleteDevice(ledger, b.deviceId);
	expect(await filesLeft()).toEqual([a.filePath, b.filePath, c.filePath]);
	await tendPhotoFiles(ledger, files, () => false).swept;
	expect(await filesLeft()).toEqual([c.filePath]);
	deleteAllData(ledger);
	expect(await filesLeft()).toEqual([]);
});

test("a photo that cannot be added leaves no row and no file", async () => {
	const { ledger, files, photos, filesLeft } = await withPhotos();
	const full = {
		...files,
		async write(path) {
			await files.write(path, JPEG.subarray(1));
			throw new Error("Full");
		},
	};
	await expect(
		addPhoto(ledger, full, photos[0].deviceId, JPEG),
	).rejects.toThrow("Full");
	await expect(addPhoto(ledger, files, "gone", JPEG)).rejects.toThrow(
		"no longer in the ledger",
	);
	expect(ledger.store.list("photos")).toEqual(photos);
	expect(await filesLeft()).toHaveLength(3);
});

test("a photo past the limit is refused before its file is written", async () => {
	const [ledger, files] = [memoryLedger(), mapFiles()];
	const { id } = add(ledger, "Sales-01");
	const photo = await addPhoto(ledger, files, id, new Uint8Array(1));
	for (let count = 1; count < MAX_PHOTOS; count++)
		ledger.store.add("photos", { ...photo, id: `photo-${count}` });
	await expect(addPhoto(ledger, files, id, new Uint8Array(1))).rejects.toThrow(
		"at most 100,000 photos. Delete some",
	);
	expect(files.values.size).toBe(1);
});
