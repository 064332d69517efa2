import type { CameraView } from "expo-camera";
import { Refusal } from "@/utils/failure";

const RETRY_MS = 100;
const PATIENCE_MS = 10_000;

/** A browser's camera says that it is ready before its first frame has come. */
function ignoreIfEarly(error: { code?: string }): undefined {
	if (error.code !== "ERR_CAMERA_NOT_READY") throw error;
}

/** The address of a picture, taken as soon as the camera can. Undefined where the camera has gone meanwhile. */
export async function takeWhenReady(
	camera: { current: CameraView | null },
	isReady: () => boolean,
): Promise<string | undefined> {
	for (let waited = 0; waited < PATIENCE_MS; waited += RETRY_MS) {
		if (!camera.current) return undefined;
		const picture =
			isReady() &&
			(await camera.current
				.takePictureAsync({ imageType: "jpg" })
				.catch(ignoreIfEarly));
		if (picture) return picture.uri;
		await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
	}
	throw new Refusal(
		"The camera gives no picture. Close any other app that uses it, then try again.",
	);
}
