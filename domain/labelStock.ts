/** Millimetres, as is every length of a label or a sheet. */
export type Size = { width: number; height: number };

/** From the top left. */
export type Box = Size & { x: number; y: number };

export type Stock = {
	name: string;
	paper: Size & { name: string };
	label: Size;
	across: number;
	down: number;
	/** The corner of the first label. */
	margin: { x: number; y: number };
	pitch: { x: number; y: number };
};

const LETTER = { name: "Letter", width: 215.9, height: 279.4 };
const A4 = { name: "A4", width: 210, height: 297 };

export const STOCK_KEYS = ["5160", "L7160", "L7651", "L6009"] as const;

export type StockKey = (typeof STOCK_KEYS)[number];

/** The measures are those of LibreOffice's label table. */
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
};

/** A phone holds the whole PDF in memory while it is made. */
export const MAX_LABELS_PER_PDF = 5000;

export const labelsPerSheet = ({ across, down }: Stock) => across * down;

/** Places count from 0, along each row and then down. */
export function cellAt(stock: Stock, place: number): Box {
	const { label, across, margin, pitch } = stock;
	return {
		...label,
		x: margin.x + (place % across) * pitch.x,
		y: margin.y + Math.floor(place / across) * pitch.y,
	};
}

/** `skipped` places of the first sheet are already used. */
export const sheetsFor = (stock: Stock, labels: number, skipped: number) =>
	Math.ceil((skipped + labels) / labelsPerSheet(stock));
