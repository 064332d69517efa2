import {
	A4,
	type Box,
	LETTER,
	type Paper,
	type Size,
} from "@/domain/label/paper";

export type LabelSize = Size & {
	/** A label printer's: how fine it prints, and how much of the label's middle it reaches. */
	head?: { dpi: number; reach: Size };
};

export type Stock = {
	name: string;
	paper: Paper;
	label: LabelSize;
	across: number;
	down: number;
	/** The corner of the first label. */
	margin: { x: number; y: number };
	pitch: { x: number; y: number };
};

export const SHEET_KEYS = ["5160", "L7160", "L7651", "L6009"] as const;
export const ROLL_KEYS = ["DK-11201", "DK-11209", "99010", "TZe-24"] as const;
export const STOCK_KEYS = [...SHEET_KEYS, ...ROLL_KEYS] as const;

export type StockKey = (typeof STOCK_KEYS)[number];

/** Each label is a page of its own size, with the long side across. */
function oneToAPage(
	name: string,
	form: "Roll" | "Tape",
	size: Size,
	head: LabelSize["head"],
): Stock {
	return {
		name,
		paper: { ...size, name: form },
		label: { ...size, head },
		across: 1,
		down: 1,
		margin: { x: 0, y: 0 },
		pitch: { x: 0, y: 0 },
	};
}

/** Sheets measure as in LibreOffice's label table; rolls and tapes as in the drivers ptouch, brother_ql and glabels. */
export const STOCKS: Record<StockKey, Stock> = {
	5160: {
		name: "Avery 5160",
		paper: LETTER,
		label: { width: 66.68, height: 25.4 },
		across: 3,
		down: 10,
		margin: { x: 4.78, y: 12.7 },
		pitch: { x: 69.85, y: 25.4 },
	},
	L7160: {
		name: "Avery L7160",
		paper: A4,
		label: { width: 63.5, height: 38.1 },
		across: 3,
		down: 7,
		margin: { x: 7.2, y: 15.15 },
		pitch: { x: 66.04, y: 38.1 },
	},
	L7651: {
		name: "Avery L7651",
		paper: A4,
		label: { width: 38.1, height: 21.17 },
		across: 5,
		down: 13,
		margin: { x: 4.67, y: 10.9 },
		pitch: { x: 40.64, y: 21.17 },
	},
	L6009: {
		name: "Avery L6009",
		paper: A4,
		label: { width: 45.72, height: 21.17 },
		across: 4,
		down: 12,
		margin: { x: 9.75, y: 21.41 },
		pitch: { x: 48.26, y: 21.17 },
	},
	"DK-11201": oneToAPage(
		"Brother DK-11201",
		"Roll",
		{ width: 90, height: 29 },
		{ dpi: 300, reach: { width: 83.9, height: 25.9 } },
	),
	"DK-11209": oneToAPage(
		"Brother DK-11209",
		"Roll",
		{ width: 62, height: 29 },
		{ dpi: 300, reach: { width: 58.9, height: 22.9 } },
	),
	99010: oneToAPage(
		"Dymo 99010 / 30252",
		"Roll",
		{ width: 89, height: 28 },
		{ dpi: 300, reach: { width: 81.5, height: 25.3 } },
	),
	// A tape is cut to any length. This one holds about as much text as a page's label.
	"TZe-24": oneToAPage(
		"Brother TZe 24",
		"Tape",
		{ width: 54, height: 24 },
		{ dpi: 180, reach: { width: 48, height: 18.1 } },
	),
};

export const isRoll = ({ label }: Stock) => label.head !== undefined;

export const usualStockOn = (paper: Paper): StockKey =>
	paper === LETTER ? "5160" : "L7160";

export const sizeInWords = ({ width, height }: Size) =>
	`${Math.round(width)} × ${Math.round(height)} mm`;

/** A phone holds the whole PDF in memory while it is made. */
export const MAX_LABELS_PER_PDF = 5000;

export const labelsPerPage = ({ across, down }: Stock) => across * down;

/** Places count from 0, along each row and then down. */
export function cellAt(stock: Stock, place: number): Box {
	const { label, across, margin, pitch } = stock;
	return {
		width: label.width,
		height: label.height,
		x: margin.x + (place % across) * pitch.x,
		y: margin.y + Math.floor(place / across) * pitch.y,
	};
}

/** `skipped` places of the first page are already used. */
export const pagesFor = (stock: Stock, labels: number, skipped: number) =>
	Math.ceil((skipped + labels) / labelsPerPage(stock));
