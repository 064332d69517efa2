import { scanFromURLAsync } from "expo-camera";
import type { Decoded } from "@/domain/scan";
import { prepareDecoder } from "@/services/platform/decoder";
import type { PickedImage } from "@/services/platform/pickImage";

/** The QR codes in a saved picture. */
export async function readCodesIn({ uri }: PickedImage): Promise<Decoded[]> {
	await prepareDecoder();
	return scanFromURLAsync(uri, ["qr"]);
}
