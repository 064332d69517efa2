import {
	getPendingResultAsync,
	launchImageLibraryAsync,
} from "expo-image-picker";

type PickedImage = { uri: string; width: number; height: number };

/** The system's picker needs no permission. Undefined means that the user cancelled. */
export async function pickImage(): Promise<PickedImage | undefined> {
	const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
	return assets?.[0];
}

/** What was picked while Android had closed the app. It answers once. */
export async function interruptedPick(): Promise<PickedImage | undefined> {
	const result = await getPendingResultAsync();
	return result && "assets" in result ? result.assets?.[0] : undefined;
}
