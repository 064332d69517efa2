import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import once from "lodash/once";
import { Image } from "react-native";

export type SkiaModule = typeof import("@shopify/react-native-skia");

/** Skia and the files of the label's fonts. A phone falls back to its own fonts for other scripts. */
export const loadSkia = once(
	async (): Promise<{ skia: SkiaModule; fontUris: string[] }> => ({
		skia: await import("@shopify/react-native-skia"),
		fontUris: [Image.resolveAssetSource(Inter_700Bold).uri],
	}),
);

export function fetchSkiaFiles(): void {}
