import type { SkCanvas } from "@shopify/react-native-skia";
import { greyPixels, greyPngUri } from "@/services/platform/greyCanvas";
import { loadSkia } from "@/services/platform/skia";

const SAMPLE_SIDE = 160;
/** So many of the darkest and the lightest samples are taken for specks. */
const SPECKS = 5;
/** Over fewer greys than the first there is only noise; over more than the second, decoders manage. */
const [FEWEST_GREYS, ENOUGH_GREYS] = [5, 100];

/** A dark or washed-out picture with its greys spread from black to white. Undefined where that would not help. */
export async function withFullContrast(
	uri: string,
): Promise<string | undefined> {
	const Skia = await loadSkia();
	const file = await Skia.Data.fromURI(uri);
	const image = Skia.Image.MakeImageFromEncoded(file);
	const paint = Skia.Paint();
	try {
		if (!image) return undefined;
		const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
		const drawnAt = (width: number, height: number) => ({
			width,
			height,
			draw: (canvas: SkCanvas) =>
				canvas.drawImageRect(image, whole, { ...whole, width, height }, paint),
		});
		const greys = greyPixels(Skia, drawnAt(SAMPLE_SIDE, SAMPLE_SIDE)).sort();
		const darkest = greys[SPECKS] ?? 0;
		const range = (greys[greys.length - 1 - SPECKS] ?? 0) - darkest;
		if (range < FEWEST_GREYS || range > ENOUGH_GREYS) return undefined;

		const brightness = [0.21, 0.72, 0.07].map((share) => (share * 255) / range);
		const channel = [...brightness, 0, -darkest / range];
		const spread = Skia.ColorFilter.MakeMatrix([
			...channel,
			...channel,
			...channel,
			0,
			0,
			0,
			1,
			0,
		]);
		paint.setColorFilter(spread);
		spread.dispose();
		return greyPngUri(Skia, drawnAt(whole.width, whole.height));
	} finally {
		paint.dispose();
		image?.dispose();
		file.dispose();
	}
}
