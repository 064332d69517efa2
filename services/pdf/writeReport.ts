import sumBy from "lodash/sumBy";
import type { Size } from "@/domain/label/paper";
import type { Pen } from "@/services/pdf/drawnTypeface";
import { createPdf, numbers } from "@/services/pdf/pdfFile";
import {
	createPdfText,
	type PdfText,
	type TextStyle,
} from "@/services/pdf/pdfText";
import {
	type Column,
	type Report,
	type Table,
	textsIn,
} from "@/services/pdf/report";
import type { OnProgress } from "@/utils/progress";

type ReportJob = { report: Report; paper: Size; onProgress: OnProgress };

const MARGIN = 16;
const FOOTER_ROOM = 6;
const COLUMN_GAP = 2.5;
const SECTION_GAP = 7;
const ROOM_TO_SIGN = 16;
/** Enough for the longest ID, and few enough that any row fits a page. */
const MAX_LINES = 30;

const KIND: TextStyle = { size: 3.5, isMuted: true };
const TITLE: TextStyle = { size: 7, isBold: true };
const HEADLINE: TextStyle = { size: 5, isBold: true };
const HEADING: TextStyle = { size: 4, isBold: true };
const BODY: TextStyle = { size: 3 };
const STRONG: TextStyle = { ...BODY, isBold: true };
const MUTED: TextStyle = { ...BODY, isMuted: true };

/** A strip across the page, which a page break never cuts. */
type Band = { height: number; paint(top: number): string };

type Rule = { grey: number; weight: number };
const FIRM: Rule = { grey: 0, weight: 0.25 };
const FAINT: Rule = { grey: 0.8, weight: 0.1 };

const gap = (height: number): Band => ({ height, paint: () => "" });

const line = ({ grey, weight }: Rule, left: number, y: number, width: number) =>
	`${grey} g ${numbers(left, y, width, weight)} re f`;

/** Makes the bands of a page that is `width` wide between its margins. */
function bandsOf({ set }: PdfText, width: number) {
	function cells(columns: readonly Omit<Column, "heading">[]) {
		const unit =
			(width - COLUMN_GAP * (columns.length - 1)) / sumBy(columns, "share");
		return columns.map(({ share, align }, index) => ({
			left:
				MARGIN +
				index * COLUMN_GAP +
				unit * sumBy(columns.slice(0, index), "share"),
			width: unit * share,
			align,
		}));
	}

	function row(
		places: ReturnType<typeof cells>,
		texts: readonly string[],
		styles: TextStyle | TextStyle[],
		rule?: Rule,
		maxLines = MAX_LINES,
	): Band {
		const padding = rule ? 0.6 : 0.3;
		const parts = places.map((place, index) => {
			const style = Array.isArray(styles) ? (styles[index] ?? BODY) : styles;
			return {
				place,
				text: set(texts[index] ?? "", style, place.width, maxLines),
			};
		});
		const height =
			Math.max(...parts.map(({ text }) => text.height)) + 2 * padding;
		return {
			height,
			paint: (top) =>
				[
					...parts.map(({ place, text }) =>
						text.paint(place.left, top + padding, place.align),
					),
					rule ? line(rule, MARGIN, top + height, width) : "",
				].join("\n"),
		};
	}

	const across = cells([{ share: 1 }]);
	const labelled = cells([{ share: 1 }, { share: 8 }]);
	const forFooter = cells([{ share: 5 }, { share: 1, align: "right" }]);
	const forSigning = cells([{ share: 3 }, { share: 3 }, { share: 2 }]);
	return {
		cells,
		row,
		text: (text: string, style: TextStyle) => row(across, [text], style),
		fact: (fact: readonly string[]) => row(labelled, fact, [MUTED, BODY]),
		footer: (texts: string[]) => row(forFooter, texts, MUTED, undefined, 1),
		signature: (signer: string): Band[] => [
			gap(ROOM_TO_SIGN),
			{
				height: 0.6,
				paint: (top) =>
					forSigning
						.map(({ left, width }) => line(FIRM, left, top, width - COLUMN_GAP))
						.join("\n"),
			},
			row(forSigning, [`${signer} (name)`, "Signature", "Date"], MUTED),
		],
	};
}

/** Stacks bands down pages. */
function createFlow(bottom: number) {
	let page: string[] = [];
	const pages = [page];
	let top = MARGIN;
	return {
		pages,
		/** Keeps the bands together. If they need a new page, it begins with `onNewPage`. */
		put(bands: readonly Band[], onNewPage: readonly Band[] = []) {
			const isFull = top + sumBy(bands, "height") > bottom;
			if (isFull) {
				page = [];
				pages.push(page);
				top = MARGIN;
			}
			for (const band of isFull ? [...onNewPage, ...bands] : bands) {
				page.push(band.paint(top));
				top += band.height;
			}
		},
		skip(height: number) {
			top += height;
		},
	};
}

/** A report as a PDF with numbered pages. A table that runs on repeats its headings. */
export async function writeReport(
	{ report, paper, onProgress }: ReportJob,
	loadPen: () => Promise<Pen>,
): Promise<Uint8Array> {
	const name = `${report.kind} · ${report.title}`;
	const pdf = createPdf({ title: name, paper });
	const text = await createPdfText(pdf, textsIn(report), loadPen);
	const bands = bandsOf(text, paper.width - 2 * MARGIN);
	const bottom = paper.height - MARGIN - FOOTER_ROOM;
	const flow = createFlow(bottom);
	// Setting the rows is the first half of the work, and packing the pages the second.
	const allRows = sumBy(report.tables, ({ rows }) => rows.length);
	let rowsDone = 0;

	async function putTable({ title, lead, note, columns, rows, total }: Table) {
		if (rows.length === 0 && !lead) return;
		const places = bands.cells(columns);
		const headings = bands.row(
			places,
			columns.map(({ heading }) => heading),
			STRONG,
			FIRM,
		);
		const continued = [bands.text(`${title}, continued`, MUTED), headings];
		const opening = [bands.text(title, HEADING), gap(1)];
		if (lead) opening.push(bands.text(lead, STRONG), gap(1));
		const closing = note ? [bands.text(note, BODY)] : [];
		flow.skip(SECTION_GAP);
		if (rows.length === 0) return flow.put([...opening, ...closing]);
		for (const [index, cells] of rows.entries()) {
			await onProgress(rowsDone++, 2 * allRows);
			const row = bands.row(places, cells, BODY, FAINT);
			if (index === 0) flow.put([...opening, headings, row]);
			else flow.put([row], continued);
		}
		if (total) flow.put([bands.row(places, total, STRONG, FIRM)], continued);
		if (note) flow.put([gap(1), ...closing]);
	}

	flow.put([
		bands.text(report.kind, KIND),
		bands.text(report.title, TITLE),
		gap(2),
		...report.facts.map(bands.fact),
		gap(SECTION_GAP - 2),
		bands.text(report.headline, HEADLINE),
	]);
	for (const table of report.tables) await putTable(table);
	flow.skip(SECTION_GAP);
	flow.put([
		...report.statement.map((text, place) =>
			bands.text(text, place === 0 ? STRONG : BODY),
		),
		...report.signers.flatMap(bands.signature),
	]);

	const { pages } = flow;
	const resources = pdf.context.nextRef();
	for (const [index, page] of pages.entries()) {
		await onProgress(pages.length + index, 2 * pages.length);
		const footer = bands.footer([name, `Page ${index + 1} of ${pages.length}`]);
		pdf.addPage([...page, footer.paint(bottom + FOOTER_ROOM)], resources);
	}
	pdf.context.assign(resources, pdf.context.obj({ Font: text.fonts() }));
	return pdf.save();
}
