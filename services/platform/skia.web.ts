import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { NotoSansJP_700Bold } from "@expo-google-fonts/noto-sans-jp/700Bold";
import once from "lodash/once";
import { ownAsset } from "@/services/platform/ownAsset.web";

const skiaFiles = () =>
	Promise.all([
		ownAsset(require("canvaskit-wasm/bin/full/canvaskit.wasm")),
		ownAsset(String(Inter_700Bold)),
		ownAsset(String(NotoSansJP_700Bold)),
	]);

export const loadSkia = once(async () => {
	const [wasmUrl, ...fontUris] = await skiaFiles();
	const { LoadSkiaWeb } = await import(
		"@shopify/react-native-skia/lib/module/web/LoadSkiaWeb"
	);
	await LoadSkiaWeb({ locateFile: () => wasmUrl });
	// Skia binds to CanvasKit as it is imported, so this has to come second.
	return { skia: await import("@shopify/react-native-skia"), fontUris };
});

export function fetchSkiaFiles(): void {
	__prefetchImport("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb");
	__prefetchImport("@shopify/react-native-skia");
	void skiaFiles();
}
