import type { Pen } from "@/services/pdf/drawnTypeface";
import { greyPng } from "@/services/platform/greyCanvas";
import { loadLettering } from "@/services/platform/lettering";
import { loadSkia } from "@/services/platform/skia";

/** Pixels to the em: 400 dpi in a report's tables. */
const EM = 48;
/** Room for accents and overhangs that reach outside their line. */
const BLEED = 8;
const ANY_WIDTH = 1e6;

/** Draws a report's text in any script that the phone has a font for. */
export async function loadPen(): Promise<Pen> {
	const [Skia, paragraphOf] = await Promise.all([loadSkia(), loadLettering()]);
	const lineOf = (text: string, isBold: boolean) =>
		paragraphOf(text, { fontSize: EM, width: ANY_WIDTH, maxLines: 1, isBold });

	return {
		widthOf(text, isBold) {
			const line = lineOf(text, isBold);
			const width = line.getMaxIntrinsicWidth();
			line.dispose();
			return width / EM;
		},
		draw(text, isBold) {
			const line = lineOf(text, isBold);
			const baseline = line.getLineMetrics()[0]?.baseline ?? EM;
			const width = Math.ceil(line.getMaxIntrinsicWidth()) + 2 * BLEED;
			const height = Math.ceil(line.getHeight()) + 2 * BLEED;
			const png = greyPng(Skia, {
				width,
				height,
				draw: (canvas) => line.paint(canvas, BLEED, BLEED),
			});
			line.dispose();
			return {
				png,
				box: {
					x: -BLEED / EM,
					y: -(BLEED + baseline) / EM,
					width: width / EM,
					height: height / EM,
				},
			};
		},
	};
}
