import memoize from "lodash/memoize";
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

type ReportJob = {
	reports: readonly Report[];
	paper: Size;
	onProgress: OnProgress;
};

const MARGIN = 16;
const FOOTER_ROOM = 6;
const COLUMN_GAP = 2.5;
const SECTION_GAP = 7;
const ROOM_TO_SIGN = 16;
/** Enough for the longest ID, and few enough that any row fits a page. */
const MAX_LINES = 30;
/** So much of a statement stays with its signatures, which never stand alone. */
const LINES_WITH_SIGNERS = 12;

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

	/** A paragraph as a band for each line, so that it can run on over pages. */
	const linesIn = (style: TextStyle) =>
		memoize((paragraph: string): Band[] => {
			const { lines } = set(paragraph, style, width, Number.POSITIVE_INFINITY);
			return (lines.length > 0 ? lines : [""]).map((text) => {
				const { height, paint } = set(text, style, width, MAX_LINES);
				return { height, paint: (top) => paint(MARGIN, top) };
			});
		});

	const across = cells([{ share: 1 }]);
	const labelled = cells([{ share: 1 }, { share: 8 }]);
	const forFooter = cells([{ share: 5 }, { share: 1, align: "right" }]);
	const forSigning = cells([{ share: 3 }, { share: 3 }, { share: 2 }]);
	return {
		cells,
		row,
		text: (text: string, style: TextStyle) => row(across, [text], style),
		strongLines: linesIn(STRONG),
		lines: linesIn(BODY),
		fact: (fact: readonly string[]) => row(labelled, fact, [MUTED, BODY]),
		footer: (texts: string[]) => row(forFooter, texts, MUTED, undefined, 1),
		signature: (captions: readonly string[]): Band[] => [
			gap(ROOM_TO_SIGN),
			{
				height: 0.6,
				paint: (top) =>
					forSigning
						.map(({ left, width }) => line(FIRM, left, top, width - COLUMN_GAP))
						.join("\n"),
			},
			row(forSigning, captions, MUTED),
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

/** A report's pages, without their footers. A table that runs on repeats its headings. */
async function pagesOf(
	report: Report,
	bands: ReturnType<typeof bandsOf>,
	bottom: number,
	onRow: () => unknown,
): Promise<string[][]> {
	const flow = createFlow(bottom);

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
			await onRow();
			const row = bands.row(places, cells, BODY, FAINT);
			if (index === 0) flow.put([...opening, headings, row]);
			else flow.put([row], continued);
		}
		if (total) flow.put([bands.row(places, total, STRONG, FIRM)], continued);
		if (note) flow.put([gap(1), ...closing]);
	}

	const { kind, title, facts, headline, tables, statement, signers } = report;
	flow.put([
		bands.text(kind, KIND),
		bands.text(title, TITLE),
		gap(2),
		...facts.map(bands.fact),
		...(headline ? [gap(SECTION_GAP - 2), bands.text(headline, HEADLINE)] : []),
	]);
	for (const table of tables) await putTable(table);
	flow.skip(SECTION_GAP);
	const lines = statement.flatMap((paragraph, place) =>
		place === 0 ? bands.strongLines(paragraph) : bands.lines(paragraph),
	);
	const last = lines.splice(-LINES_WITH_SIGNERS);
	for (const band of lines) flow.put([band]);
	flow.put([...last, ...signers.flatMap(bands.signature)]);
	return flow.pages;
}

const nameOf = ({ kind, title }: Report) => `${kind} · ${title}`;

/** Reports as one PDF. Each starts a page, and numbers its own. */
export async function writeReports(
	{ reports, paper, onProgress }: ReportJob,
	loadPen: () => Promise<Pen>,
): Promise<Uint8Array> {
	const [first, second] = reports as [Report, Report?];
	const pdf = createPdf({ title: second ? first.kind : nameOf(first), paper });
	const text = await createPdfText(pdf, reports.flatMap(textsIn), loadPen);
	const bands = bandsOf(text, paper.width - 2 * MARGIN);
	const bottom = paper.height - MARGIN - FOOTER_ROOM;
	// Setting the rows is the first half of the work, and packing the pages the second.
	const allRows = sumBy(
		reports.flatMap(({ tables }) => tables),
		({ rows }) => rows.length,
	);
	let rowsDone = 0;
	const onRow = () => onProgress(rowsDone++, 2 * allRows);

	const pages: { page: string[]; footer: string[] }[] = [];
	for (const report of reports) {
		const own = await pagesOf(report, bands, bottom, onRow);
		for (const [index, page] of own.entries())
			pages.push({
				page,
				footer: [nameOf(report), `Page ${index + 1} of ${own.length}`],
			});
	}

	const resources = pdf.context.nextRef();
	for (const [index, { page, footer }] of pages.entries()) {
		await onProgress(pages.length + index, 2 * pages.length);
		const foot = bands.footer(footer).paint(bottom + FOOTER_ROOM);
		pdf.addPage([...page, foot], resources);
	}
	pdf.context.assign(resources, pdf.context.obj({ Font: text.fonts() }));
	return pdf.save();
}
