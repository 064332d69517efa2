import type { SkParagraph } from "@shopify/react-native-skia";
import memoize from "lodash/memoize";
import once from "lodash/once";
import type { Label, LabelLayout } from "@/domain/labelLayout";
import type { Box } from "@/domain/labelStock";
import type { Drawing } from "@/services/platform/greyCanvas";
import { loadFontUris, loadSkia } from "@/services/platform/skia";
import { letScreenDraw } from "@/utils/letScreenDraw";
import { wellFormed } from "@/utils/wellFormed";

/** A label's name and ID, and where on the label they lie. Draw it once: that frees it. */
type LabelText = Drawing & { box: Box };

/** Pixels to the name's em: 300 to 490 dpi, by the label's size. */
const EM = 44;
const LINE_HEIGHT = 1.24;
const ID_SIZE = 0.88 * EM;
const SMALL_SIZE = 0.76 * EM;
/** However long the ID, the name keeps this many lines. */
const NAME_LINES = 2;
const GAP = 0.2 * EM;
/** Room for accents and overhangs that reach outside their line. */
const BLEED = 4;

const linesIn = (height: number, fontSize: number) =>
	Math.max(1, Math.floor(height / Math.ceil(fontSize * LINE_HEIGHT)));

/** Gives the function that sets a label's text. What does not fit is first made smaller, then cut with an ellipsis. */
export const loadTypesetter = once(async () => {
	const [Skia, fontFamilies] = await Promise.all([loadSkia(), loadFontUris()]);
	const fonts = Skia.TypefaceFontProvider.Make();
	for (const uri of fontFamilies) {
		const data = await Skia.Data.fromURI(uri);
		await letScreenDraw();
		const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
		if (typeface) fonts.registerFont(typeface, uri);
	}
	const color = Skia.Color("black");
	// Reused: each builder looks its fonts up anew, and a browser never frees one.
	const builderOf = memoize((maxLines: number) =>
		Skia.ParagraphBuilder.Make({ maxLines, ellipsis: "…" }, fonts),
	);

	function paragraphOf(
		text: string,
		fontSize: number,
		maxLines: number,
		width: number,
	): SkParagraph {
		const builder = builderOf(maxLines);
		builder.reset();
		builder.pushStyle({
			color,
			fontFamilies,
			fontSize,
			// Bold, for the fonts that a phone falls back to.
			fontStyle: { weight: 700 },
			heightMultiplier: LINE_HEIGHT,
			halfLeading: true,
		});
		builder.addText(wellFormed(text));
		const paragraph = builder.build();
		paragraph.layout(width);
		return paragraph;
	}

	// Skia's first paragraph is slow, so it gets a turn of its own.
	await letScreenDraw();
	paragraphOf("EQ", EM, 1, 10 * EM).dispose();
	await letScreenDraw();

	return (
		{ name, qrId }: Label,
		{ text: room, nameSize }: LabelLayout,
	): LabelText => {
		const pixelsPerMm = EM / nameSize;
		const roomWidth = Math.floor(room.width * pixelsPerMm) - 2 * BLEED;
		const roomHeight = Math.floor(room.height * pixelsPerMm) - 2 * BLEED;

		function fitted(
			text: string,
			size: number,
			lines: number,
			mostLines: number,
		) {
			const usual = paragraphOf(text, size, lines + 1, roomWidth);
			if (usual.getHeight() < (lines + 0.5) * size * LINE_HEIGHT) return usual;
			usual.dispose();
			return paragraphOf(text, SMALL_SIZE, mostLines, roomWidth);
		}

		const idLines = linesIn(roomHeight - GAP, SMALL_SIZE) - NAME_LINES;
		const id = fitted(qrId, ID_SIZE, 1, Math.max(1, idLines));
		const free = roomHeight - id.getHeight() - GAP;
		const title = fitted(
			name.replace(/\s+/g, " "),
			EM,
			linesIn(free, EM),
			linesIn(free, SMALL_SIZE),
		);

		const idTop = Math.ceil(title.getHeight() + GAP);
		const longest = Math.max(title.getLongestLine(), id.getLongestLine());
		const width = Math.min(Math.ceil(longest), roomWidth) + 2 * BLEED;
		const height =
			Math.min(idTop + Math.ceil(id.getHeight()), roomHeight) + 2 * BLEED;
		return {
			width,
			height,
			box: {
				x: room.x,
				y: room.y + (room.height - height / pixelsPerMm) / 2,
				width: width / pixelsPerMm,
				height: height / pixelsPerMm,
			},
			draw(canvas) {
				title.paint(canvas, BLEED, BLEED);
				id.paint(canvas, BLEED, BLEED + idTop);
				title.dispose();
				id.dispose();
			},
		};
	};
});
