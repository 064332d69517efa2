import attempt from "lodash/attempt";
import { storedScaleOf } from "@/domain/device/photo";
import {
	dropCachedImage,
	readCachedImage,
} from "@/services/platform/cachedImage";
import { openPicture, type Picture } from "@/services/platform/picture";
import { Refusal } from "@/utils/failure";

const QUALITY = 0.8;

/** An upright JPEG of the stored size, with no metadata. The cached original, location and all, is removed. */
export async function preparePhoto(uri: string): Promise<Uint8Array> {
	let picture: Picture | undefined;
	try {
		// Measured once decoded: a picker may give the sides before they are turned upright, or as 0.
		picture = await openPicture(uri).catch(() => {
			throw new Refusal("This picture could not be read. Choose another.");
		});
		const { width, height } = picture;
		const whole = { x: 0, y: 0, width, height, scale: storedScaleOf(picture) };
		return await picture.withCopy(whole, readCachedImage, QUALITY);
	} finally {
		picture?.close();
		attempt(dropCachedImage, uri);
	}
}
