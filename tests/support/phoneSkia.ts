// For a test file that starts with `@jest-environment @shopify/react-native-skia/jestEnv.js`.
// Skia then draws through CanvasKit. This fills in the two places where a phone's Skia does more.
import { readFileSync } from "node:fs";
import { Skia } from "@shopify/react-native-skia";
import { Image } from "react-native";

const GRAY_8 = 14;
const RGBA_8888 = 4;

/** What an Android release build calls the font: a raw resource, with no scheme. */
const FONT = "node_modules_expogooglefonts_inter_700bold_inter_700bold";

/** The files that Skia can open, by address. */
export const skiaFiles = new Map<string, Uint8Array>([
	[
		FONT,
		readFileSync(
			"node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
		),
	],
]);

Image.resolveAssetSource = () => ({ uri: FONT }) as any;
Skia.Data.fromURI = async (uri) =>
	Skia.Data.fromBytes(new Uint8Array(skiaFiles.get(uri)));

const canvases = Object.getPrototypeOf(Skia.Surface.Make(1, 1).getCanvas());
const { readPixels } = canvases;
canvases.readPixels = function (x, y, info) {
	if (info.colorType !== GRAY_8) return readPixels.call(this, x, y, info);
	return readPixels
		.call(this, x, y, { ...info, colorType: RGBA_8888 })
		.filter((_, at) => at % 4 === 1);
};

/** A PNG's greys, by position. */
export function opened(png: Uint8Array) {
	const image = Skia.Image.MakeImageFromEncoded(
		Skia.Data.fromBytes(new Uint8Array(png)),
	);
	const [width, height] = [image.width(), image.height()];
	const colours = image.readPixels(0, 0, {
		width,
		height,
		colorType: RGBA_8888,
		alphaType: 1,
	});
	return {
		width,
		height,
		at: (x: number, y: number) => colours[4 * (y * width + x)],
	};
}
