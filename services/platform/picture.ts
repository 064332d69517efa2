import { ImageManipulator } from "expo-image-manipulator";
import { dropCachedImage } from "@/services/platform/cachedImage";

/** A rectangle of a picture, in its pixels, and how much to enlarge it. */
export type PictureView = {
	x: number;
	y: number;
	width: number;
	height: number;
	scale: number;
};

export type Picture = {
	width: number;
	height: number;
	/** Lends `use` a copy of the view, which is gone afterwards. */
	withCopy<Result>(
		view: PictureView,
		use: (uri: string) => Promise<Result>,
	): Promise<Result>;
	close(): void;
};

async function rendered(
	context: ReturnType<typeof ImageManipulator.manipulate>,
) {
	try {
		return await context.renderAsync();
	} finally {
		context.release();
	}
}

/** Decodes a picture once, upright, so that parts of it can be copied. */
export async function openPicture(uri: string): Promise<Picture> {
	const whole = await rendered(ImageManipulator.manipulate(uri));
	return {
		width: whole.width,
		height: whole.height,
		async withCopy({ x, y, width, height, scale }, use) {
			const part = await rendered(
				ImageManipulator.manipulate(whole)
					.crop({ originX: x, originY: y, width, height })
					.resize({ width: Math.round(width * scale) }),
			);
			const copy = await part
				.saveAsync({ compress: 0.95 })
				.finally(() => part.release());
			return use(copy.uri).finally(() => dropCachedImage(copy.uri));
		},
		close: () => whole.release(),
	};
}
