import type { SkCanvas, SkImage } from "@shopify/react-native-skia";
import type { Size } from "@/domain/label/paper";
import { readGrey, type SkiaApi } from "@/services/platform/skia";
import { Refusal } from "@/utils/failure";
import { restIfDue } from "@/utils/progress";

export type Canvas = SkCanvas;

/** What `draw` puts on white, in pixels. */
export type Drawing = {
	width: number;
	height: number;
	draw(canvas: Canvas): void;
};

// Skia's `ColorType.Gray_8` and `AlphaType.Opaque`. Importing them would start Skia at launch.
const GREY = { colorType: 14, alphaType: 1 };

export function allocated<Thing>(thing: Thing | null): Thing {
	if (!thing)
		throw new Refusal(
			"There is not enough memory to draw. Close other apps, then try again.",
		);
	return thing;
}

/** One byte of grey for each pixel. */
export function greyPixels(
	Skia: SkiaApi,
	{ width, height, draw }: Drawing,
): Uint8Array {
	const surface = allocated(Skia.Surface.Make(width, height));
	try {
		const canvas = surface.getCanvas();
		canvas.clear(Skia.Color("white"));
		draw(canvas);
		return allocated(readGrey(canvas, { width, height, ...GREY }));
	} finally {
		surface.dispose();
	}
}

function encoded<Result>(
	Skia: SkiaApi,
	{ width, height }: Size,
	greys: Uint8Array,
	encode: (image: SkImage) => Result,
): Result {
	const pixels = Skia.Data.fromBytes(greys);
	const image = allocated(
		Skia.Image.MakeImage({ width, height, ...GREY }, pixels, width),
	);
	try {
		return encode(image);
	} finally {
		image.dispose();
		pixels.dispose();
	}
}

export const greyPng = (Skia: SkiaApi, drawing: Drawing) =>
	encoded(Skia, drawing, greyPixels(Skia, drawing), (image) =>
		image.encodeToBytes(),
	);

/** Drawing and packing a large picture each fill a turn, so the screen may draw between them. */
export async function greyPngUri(
	Skia: SkiaApi,
	drawing: Drawing,
): Promise<string> {
	const greys = greyPixels(Skia, drawing);
	await restIfDue();
	return `data:image/png;base64,${encoded(Skia, drawing, greys, (image) => image.encodeToBase64())}`;
}
