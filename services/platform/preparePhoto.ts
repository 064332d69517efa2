import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import attempt from "lodash/attempt";
import { shrunkSide } from "@/domain/photo";
import {
	dropCachedImage,
	readCachedImage,
} from "@/services/platform/cachedImage";
import { Refusal } from "@/utils/failure";

const JPEG = { format: SaveFormat.JPEG, compress: 0.8 };

/** An upright JPEG of the stored size, with no metadata. The cached original, location and all, is removed. */
export async function preparePhoto(uri: string): Promise<Uint8Array> {
	const context = ImageManipulator.manipulate(uri);
	const held: { release(): void }[] = [context];
	const cached = [uri];
	try {
		// Measured once decoded: a picker may give the sides before they are turned upright, or as 0.
		let image = await context.renderAsync().catch(() => {
			throw new Refusal("This picture could not be read. Choose another.");
		});
		held.push(image);
		const side = shrunkSide(image);
		if (side) {
			image = await context.resize(side).renderAsync();
			held.push(image);
		}
		const saved = await image.saveAsync(JPEG);
		cached.push(saved.uri);
		return await readCachedImage(saved.uri);
	} finally {
		for (const object of held) object.release();
		for (const copy of cached) attempt(dropCachedImage, copy);
	}
}
