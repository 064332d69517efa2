import { qrCodeOf } from "@/domain/qrCode";
import { loadSkia } from "@/services/platform/skia";

const WIDTH = 1200;
const HEIGHT = 580;

/** A device's label as a PNG: the code, the name and the ID, black on white. */
export async function drawLabel({
	name,
	qrId,
}: {
	name: string;
	qrId: string;
}): Promise<Uint8Array> {
	const {
		skia: { Skia },
		fontUris,
	} = await loadSkia();
	const fonts = Skia.TypefaceFontProvider.Make();
	for (const uri of fontUris) {
		const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
			await Skia.Data.fromURI(uri),
		);
		if (typeface) fonts.registerFont(typeface, uri);
	}
	const surface = Skia.Surface.Make(WIDTH, HEIGHT);
	if (!surface)
		throw new Error("there is not enough memory to draw the label.");
	const canvas = surface.getCanvas();
	canvas.clear(Skia.Color("white"));

	const code = qrCodeOf(qrId);
	const module = Math.floor(HEIGHT / code.size);
	const ink = Skia.Paint();
	for (const { x, y, length } of code.runs) {
		canvas.drawRect(
			Skia.XYWHRect(x * module, y * module, length * module, module),
			ink,
		);
	}

	const paragraphs = [
		{ text: name, fontSize: 76, maxLines: 3 },
		{ text: qrId, fontSize: 56, maxLines: 2 },
	].map(({ text, fontSize, maxLines }) => {
		const paragraph = Skia.ParagraphBuilder.Make(
			{ maxLines, ellipsis: "…" },
			fonts,
		)
			.pushStyle({
				color: Skia.Color("black"),
				fontFamilies: fontUris,
				fontSize,
			})
			.addText(text)
			.build();
		paragraph.layout(WIDTH - HEIGHT - 48);
		return paragraph;
	});
	let top =
		paragraphs.reduce(
			(free, paragraph) => free - paragraph.getHeight(),
			HEIGHT,
		) / 2;
	for (const paragraph of paragraphs) {
		paragraph.paint(canvas, HEIGHT, top);
		top += paragraph.getHeight();
	}
	return surface.makeImageSnapshot().encodeToBytes();
}
