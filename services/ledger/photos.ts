import { type Photo, photoPath } from "@/domain/device/photo";
import { requireDevice } from "@/services/ledger/devices";
import type { Ledger } from "@/services/ledger/ledger";
import {
	type PhotoFiles,
	removeUnusedFiles,
} from "@/services/ledger/photoFiles";
import { Refusal } from "@/utils/failure";
import { groupDigits } from "@/utils/text";

/** A backup lists its files in memory, and a launch reads a row for each. */
export const MAX_PHOTOS = 100_000;

/** The file is written before the row, so that no row ever names half a file. */
export async function addPhoto(
	ledger: Ledger,
	files: PhotoFiles,
	deviceId: string,
	jpeg: Uint8Array,
): Promise<Photo> {
	if (ledger.store.count("photos") >= MAX_PHOTOS) {
		throw new Refusal(
			`The ledger holds at most ${groupDigits(MAX_PHOTOS)} photos. Delete some that you no longer need.`,
		);
	}
	const id = ledger.newId();
	const filePath = photoPath(id);
	const takenAt = ledger.now().toISOString();
	const photo = { id, deviceId, filePath, caption: null, takenAt };
	try {
		await files.write(filePath, jpeg);
		requireDevice(ledger, deviceId);
		ledger.store.put("photos", photo);
		return photo;
	} catch (error) {
		await removeUnusedFiles(ledger, files, [filePath]);
		throw error;
	}
}

export function setCaption(
	{ store }: Ledger,
	id: string,
	caption: string | null,
): void {
	const photo = store.get("photos", id);
	if (!photo) throw new Refusal("This photo is no longer in the ledger.");
	store.put("photos", { ...photo, caption });
}

/** Its file stays for as long as this can be undone. */
export function deletePhoto({ store }: Ledger, id: string): void {
	store.delete("photos", id);
}
