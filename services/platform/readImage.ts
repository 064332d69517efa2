import { scanFromURLAsync } from "expo-camera";
import { Platform } from "react-native";
import { BARCODE_TYPES, type Decoded, symbologyOf } from "@/domain/scan/scan";
import { withFullContrast } from "@/services/platform/contrast";
import { prepareDecoder } from "@/services/platform/decoder";
import {
	openPicture,
	type Picture,
	type PictureView,
} from "@/services/platform/picture";
import { Refusal } from "@/utils/failure";

/** What to add where a picture gave nothing of use. */
export const PICTURE_LIMIT = Platform.select({
	ios: "In a saved picture, this phone reads QR codes only. Scan a barcode with the camera.",
});

const QUICK_SIDE = 1280;
const TILE_SIDE = 2400;
/** Nine tiles, each this share of the picture's sides, overlap by a tenth of it. */
const TILE_SHARE = 0.4;
const TILE_STARTS = [0.3, 0, 0.6];

/** Decoders miss at one scale what they read at another, so each view is a new chance. */
function viewsOf({ width, height }: Picture) {
	const longer = Math.max(width, height);
	const whole = (scale: number) => ({ x: 0, y: 0, width, height, scale });
	const quick = Math.min(1, QUICK_SIDE / longer);
	const tiles = (scale: number) =>
		TILE_STARTS.flatMap((top) =>
			TILE_STARTS.map((left) => ({
				x: Math.floor(left * width),
				y: Math.floor(top * height),
				width: Math.floor(TILE_SHARE * width),
				height: Math.floor(TILE_SHARE * height),
				scale: Math.min(scale, TILE_SIDE / (TILE_SHARE * longer)),
			})),
		);
	return quick < 1
		? {
				first: whole(quick),
				rescaled: [whole(quick / 2), ...tiles(2)],
				relit: [whole(quick), ...tiles(1)],
			}
		: { rescaled: [2, 0.5, 1.5, 0.75, 0.33].map(whole), relit: [whole(1)] };
}

const refuse = (message: string) => (): never => {
	throw new Refusal(message);
};

const decode = (uri: string): Promise<Decoded[]> =>
	scanFromURLAsync(uri, ["qr", ...BARCODE_TYPES]).catch(
		refuse(
			"This phone could not search the picture. Scan with the camera, or type the ID.",
		),
	);

async function decodeRelit(uri: string): Promise<Decoded[]> {
	const relit = await withFullContrast(uri);
	return relit ? decode(relit) : [];
}

/**
 * The codes in a saved picture; none is an empty list, and a picture that cannot be opened is a refusal.
 * A quick look at a large picture is enough only if it finds a code that `isWanted`.
 */
export async function readCodesIn(
	uri: string,
	isWanted: (code: Decoded) => boolean,
): Promise<Decoded[]> {
	await prepareDecoder();
	const picture = await openPicture(uri).catch(
		refuse("This picture could not be opened. Choose a JPEG or PNG photo."),
	);
	const codes: Decoded[] = [];
	// A maker's barcode reads easily, and must not end the search for a small label beside it.
	const isDone = () =>
		codes.some((code) => symbologyOf(code) === "qr" || isWanted(code));
	async function search(views: PictureView[], read: typeof decode) {
		for (const view of views) {
			if (isDone()) return;
			if (Math.min(view.width, view.height) * view.scale >= 1)
				codes.push(...(await picture.withCopy(view, read)));
		}
	}
	try {
		const { first, rescaled, relit } = viewsOf(picture);
		if (first) await search([first], decode);
		if (!codes.some(isWanted)) codes.push(...(await decode(uri)));
		await search(rescaled, decode);
		await search(relit, decodeRelit);
		return codes;
	} finally {
		picture.close();
	}
}
