import { type Box, MM_PER_INCH, type Size } from "@/domain/label/paper";
import { readGreyPng } from "@/services/pdf/greyPng";
import {
	PDFContext,
	type PDFDict,
	PDFHexString,
	type PDFRef,
	PDFWriter,
} from "@/services/pdf/pdfLib";
import { wellFormed } from "@/utils/wellFormed";

const POINTS_PER_MM = 72 / MM_PER_INCH;
const OBJECTS_PER_TURN = 200;

/** As a page's operators take them: short, and never with an exponent. */
export const numbers = (...values: number[]) =>
	values.map((value) => Math.round(value * 1e5) / 1e5).join(" ");

export const transform = (...values: number[]) => `${numbers(...values)} cm`;

/** Paints the picture of that name over a box whose `y` runs downwards. */
export const pictureAt = (name: string, { x, y, width, height }: Box) =>
	`q ${transform(width, 0, 0, -height, x, y + height)} /${name} Do Q`;

type PdfOptions = {
	title: string;
	paper: Size;
	/** Asks the print dialog not to fit the page to the paper. */
	isTrueSize?: boolean;
};

export type PdfFile = ReturnType<typeof createPdf>;

/**
 * A PDF whose pages are drawn in millimetres from the top left.
 * It skips the library's `PDFDocument`, which walks every page to add one: a roll has thousands.
 */
export function createPdf({ title, paper, isTrueSize }: PdfOptions) {
	const context = PDFContext.create();
	const pageTree = context.nextRef();
	const pages: PDFRef[] = [];
	const width = paper.width * POINTS_PER_MM;
	const height = paper.height * POINTS_PER_MM;
	const toMillimetres = transform(
		POINTS_PER_MM,
		0,
		0,
		-POINTS_PER_MM,
		0,
		height,
	);

	function addGrey(
		png: Uint8Array,
		extras: { Decode?: number[]; SMask?: PDFRef } = {},
	): PDFRef {
		const { width, height, deflatedRows } = readGreyPng(png);
		return context.register(
			context.stream(deflatedRows, {
				Type: "XObject",
				Subtype: "Image",
				Width: width,
				Height: height,
				ColorSpace: "DeviceGray",
				BitsPerComponent: 8,
				Filter: "FlateDecode",
				DecodeParms: { Predictor: 15, Columns: width },
				...extras,
			}),
		);
	}

	return {
		context,

		addPicture: (greyPng: Uint8Array) => addGrey(greyPng),

		/** Black, as opaque as the picture is dark, so that it hides nothing beside it. */
		addInk: (greyPng: Uint8Array) =>
			addGrey(greyPng, {
				Decode: [0, 0],
				SMask: addGrey(greyPng, { Decode: [1, 0] }),
			}),

		addPage(operators: readonly string[], resources: PDFDict | PDFRef): void {
			const drawing = `${toMillimetres}\n${operators.join("\n")}`;
			const page = context.obj({
				Type: "Page",
				Parent: pageTree,
				MediaBox: [0, 0, width, height],
				Resources: resources,
				Contents: context.register(context.flateStream(drawing)),
			});
			pages.push(context.register(page));
		},

		save(): Promise<Uint8Array> {
			context.assign(
				pageTree,
				context.obj({ Type: "Pages", Kids: pages, Count: pages.length }),
			);
			const catalog = context.obj({
				Type: "Catalog",
				Pages: pageTree,
				ViewerPreferences: isTrueSize ? { PrintScaling: "None" } : undefined,
			});
			const info = context.obj({
				Title: PDFHexString.fromText(wellFormed(title)),
			});
			context.trailerInfo.Root = context.register(catalog);
			context.trailerInfo.Info = context.register(info);
			return PDFWriter.forContext(
				context,
				OBJECTS_PER_TURN,
			).serializeToBuffer();
		},
	};
}
