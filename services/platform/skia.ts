import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import type { ImageInfo, SkCanvas } from "@shopify/react-native-skia";
import { Image } from "react-native";

export type SkiaApi = typeof import("@shopify/react-native-skia").Skia;

export async function loadSkia(): Promise<SkiaApi> {
	return (await import("@shopify/react-native-skia")).Skia;
}

export type FontUris = { regular: string; bold: string; others: string[] };

/**
 * In a release build a font's address is a raw resource on Android and a file of the app on iOS,
 * and Skia opens both. For other scripts Skia falls back to the phone's own fonts.
 */
export async function loadFontUris(): Promise<FontUris> {
	return {
		regular: Image.resolveAssetSource(Inter_400Regular).uri,
		bold: Image.resolveAssetSource(Inter_700Bold).uri,
		others: [],
	};
}

export const readGrey = (canvas: SkCanvas, info: ImageInfo) =>
	canvas.readPixels(0, 0, info) as Uint8Array | null;

export function fetchSkiaFiles(): void {}
