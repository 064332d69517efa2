import { File } from "expo-file-system";
import { allocated } from "@/services/platform/greyCanvas";
import { loadSkia } from "@/services/platform/skia";

/** Skia's `ImageFormat.JPEG`. Importing it would start Skia at launch. */
const JPEG = 3;

/** Writes a JPEG of a PNG beside it, with white where that was transparent. Gives its address. */
export async function saveOnWhite(
	pngUri: string,
	quality: number,
): Promise<string> {
	const Skia = await loadSkia();
	const held: { dispose(): void }[] = [];
	function hold<Thing extends { dispose(): void }>(thing: Thing | null): Thing {
		held.push(allocated(thing));
		return thing as Thing;
	}
	try {
		const png = hold(Skia.Data.fromBytes(await new File(pngUri).bytes()));
		const image = hold(Skia.Image.MakeImageFromEncoded(png));
		const surface = hold(Skia.Surface.Make(image.width(), image.height()));
		surface.getCanvas().clear(Skia.Color("white"));
		surface.getCanvas().drawImage(image, 0, 0);
		const jpeg = new File(`${pngUri}.jpg`);
		jpeg.create({ overwrite: true });
		await jpeg.write(
			hold(surface.makeImageSnapshot()).encodeToBytes(JPEG, quality * 100),
		);
		return jpeg.uri;
	} finally {
		for (const thing of held) thing.dispose();
	}
}
