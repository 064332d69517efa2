import noop from "lodash/noop";
import { ledger, storedLedger } from "@/config/ledger";
import { tendPhotoFiles } from "@/services/ledger/photoFiles";
import { addPhoto } from "@/services/ledger/photos";
import { photoFiles } from "@/services/platform/photoFiles";
import { interruptedPick, pickImage } from "@/services/platform/pickImage";
import { preparePhoto } from "@/services/platform/preparePhoto";
import { preferences } from "@/services/platform/storage";

/** Android may close the app while its picker is open, so the device waits here. */
const PICKING_FOR = "pickingPhotoFor";

export async function keepPhoto(deviceId: string, uri: string): Promise<void> {
	await addPhoto(ledger, photoFiles, deviceId, await preparePhoto(uri));
}

export async function pickPhotoFor(deviceId: string): Promise<void> {
	preferences.set(PICKING_FOR, deviceId);
	const image = await pickImage().finally(() =>
		preferences.remove(PICKING_FOR),
	);
	if (image) await keepPhoto(deviceId, image.uri);
}

async function finishInterruptedPick(): Promise<void> {
	const deviceId = preferences.getString(PICKING_FOR);
	if (deviceId === undefined) return;
	preferences.remove(PICKING_FOR);
	const image = await interruptedPick();
	if (image) await keepPhoto(deviceId, image.uri);
}

/** Keeps the photo files in step with the ledger. Returns how to stop. */
export function startPhotoCare(): () => void {
	const hasUnreadRows = () =>
		storedLedger.problem() !== undefined || storedLedger.hasDataSetAside();
	const { swept, stop } = tendPhotoFiles(ledger, photoFiles, hasUnreadRows);
	// After the sweep, which would take a file without its row for a leftover. If this fails, the gallery still has the picture.
	swept.then(finishInterruptedPick).catch(noop);
	return stop;
}
