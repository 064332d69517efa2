import {
	ImageManipulator,
	type ImageRef,
	SaveFormat,
} from "expo-image-manipulator";
import { dropCachedImage } from "@/services/platform/cachedImage";
import { saveOnWhite } from "@/services/platform/onWhite";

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
	/** Lends `use` a JPEG of the view on white, with no metadata, which is gone afterwards. */
	withCopy<Result>(
		view: PictureView,
		use: (uri: string) => Promise<Result>,
		quality?: number,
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

const OPAQUE = /\.(?:jpe?g|hei[cf])$/i;

/** The library's own JPEG has no backdrop, so what is transparent would turn black. */
async function saveJpeg(
	image: ImageRef,
	sourceUri: string,
	quality: number,
): Promise<string> {
	if (OPAQUE.test(sourceUri))
		return (
			await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })
		).uri;
	const png = await image.saveAsync({ format: SaveFormat.PNG });
	return saveOnWhite(png.uri, quality).finally(() => dropCachedImage(png.uri));
}

/** Decodes a picture once, upright, so that parts of it can be copied. */
export async function openPicture(uri: string): Promise<Picture> {
	const whole = await rendered(ImageManipulator.manipulate(uri));
	return {
		width: whole.width,
		height: whole.height,
		async withCopy({ x, y, width, height, scale }, use, quality = 0.95) {
			const part = await rendered(
				ImageManipulator.manipulate(whole)
					.crop({ originX: x, originY: y, width, height })
					.resize({ width: Math.round(width * scale) }),
			);
			const copy = await saveJpeg(part, uri, quality).finally(() =>
				part.release(),
			);
			return use(copy).finally(() => dropCachedImage(copy));
		},
		close: () => whole.release(),
	};
}
