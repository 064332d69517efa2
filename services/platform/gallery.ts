import { Asset, requestPermissionsAsync } from "expo-media-library";
import {
	type OutgoingFile,
	writeOutgoingFile,
} from "@/services/platform/share";
import { Refusal } from "@/utils/failure";

export async function saveToGallery(image: OutgoingFile): Promise<void> {
	const writeOnly = true;
	const { granted } = await requestPermissionsAsync(writeOnly);
	if (!granted) {
		throw new Refusal(
			"Adding to the gallery is not allowed. Allow it in system settings, or share the label.",
		);
	}
	await Asset.create((await writeOutgoingFile(image)).uri);
}
