import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { NotoSansJP_400Regular } from "@expo-google-fonts/noto-sans-jp/400Regular";
import type { ImageInfo, SkCanvas } from "@shopify/react-native-skia";
import once from "lodash/once";
import { ownAsset } from "@/services/platform/ownAsset.web";
import type { FontUris, SkiaApi } from "@/services/platform/skia";
import { letScreenDraw } from "@/utils/letScreenDraw";

const skiaWasm = () =>
	ownAsset(require("canvaskit-wasm/bin/full/canvaskit.wasm"));

export const loadSkia = once(async (): Promise<SkiaApi> => {
	const [wasmUrl, { LoadSkiaWeb }] = await Promise.all([
		skiaWasm(),
		import("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb"),
	]);
	await LoadSkiaWeb({ locateFile: () => wasmUrl });
	await letScreenDraw();
	// The package's root would also start its React renderer, which the app does not use.
	const { JsiSkApi } = await import(
		"@shopify/react-native-skia/lib/module/skia/web"
	);
	// The package declares the same types in two folders.
	return JsiSkApi(CanvasKit) as unknown as SkiaApi;
});

/** A browser lends Skia none of its fonts, so the build carries a Japanese one. */
export async function loadFontUris(): Promise<FontUris> {
	const uriOf = (font: number) => ownAsset(String(font));
	const [regular, bold, japanese] = await Promise.all([
		uriOf(Inter_400Regular),
		uriOf(Inter_700Bold),
		uriOf(NotoSansJP_400Regular),
	]);
	return { regular, bold, others: [japanese] };
}

/** CanvasKit hands out colour only. Green stands for brightness. */
export function readGrey(canvas: SkCanvas, info: ImageInfo) {
	const colorType = CanvasKit.ColorType.RGBA_8888.value;
	const colours = canvas.readPixels(0, 0, { ...info, colorType });
	if (!colours) return null;
	const grey = new Uint8Array(colours.length / 4);
	for (let at = 0; at < grey.length; at++) grey[at] = colours[4 * at + 1] ?? 0;
	return grey;
}

export function fetchSkiaFiles(): void {
	__prefetchImport("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb");
	__prefetchImport("@shopify/react-native-skia/lib/module/skia/web");
	void skiaWasm();
	void loadFontUris();
}
