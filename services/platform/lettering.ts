import type { SkParagraph } from "@shopify/react-native-skia";
import memoize from "lodash/memoize";
import once from "lodash/once";
import { loadFontUris, loadSkia } from "@/services/platform/skia";
import { letScreenDraw } from "@/utils/letScreenDraw";
import { wellFormed } from "@/utils/wellFormed";

export type Paragraph = SkParagraph;

export const LINE_HEIGHT = 1.24;

/** In pixels. What needs more than `maxLines` is cut with an ellipsis. */
type Setting = {
	fontSize: number;
	width: number;
	maxLines: number;
	isBold: boolean;
};

/** Gives the function that sets text in any script. Dispose of each paragraph that it makes. */
export const loadLettering = once(async () => {
	const [Skia, uris] = await Promise.all([loadSkia(), loadFontUris()]);
	const fonts = Skia.TypefaceFontProvider.Make();
	for (const uri of [uris.regular, uris.bold, ...uris.others]) {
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
		{ fontSize, width, maxLines, isBold }: Setting,
	): Paragraph {
		const builder = builderOf(maxLines);
		builder.reset();
		builder.pushStyle({
			color,
			fontFamilies: [isBold ? uris.bold : uris.regular, ...uris.others],
			fontSize,
			// For the fonts that a phone falls back to.
			fontStyle: { weight: isBold ? 700 : 400 },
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
	paragraphOf("EQ", {
		fontSize: 10,
		width: 100,
		maxLines: 1,
		isBold: true,
	}).dispose();
	await letScreenDraw();
	return paragraphOf;
});
