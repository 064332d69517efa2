import sortBy from "lodash/sortBy";
import sortedIndexBy from "lodash/sortedIndexBy";
import { columnIndex } from "@/services/xlsx/cellNames";
import { MAX_COLUMNS, MAX_TEXT, tooMany } from "@/services/xlsx/limits";
import {
	type IncomingSheet,
	type Merge,
	type SheetRow,
	textOf,
} from "@/services/xlsx/workbook";
import { PREFIX } from "@/services/xlsx/xmlScan";
import { eachPaced, type OnProgress } from "@/utils/progress";

const MERGE = new RegExp(
	`<${PREFIX}mergeCell\\s+ref\\s*=\\s*["']([A-Z]{1,3})(\\d+):[A-Z]+(\\d+)`,
	"g",
);
const MAX_MERGES = 500_000;

/** Only merges that span rows matter: one across columns holds its value in the first. */
export function addMerges(merges: Merge[], xml: string): void {
	if (!xml.includes("mergeCell")) return;
	for (const [, letters = "", top, bottom] of xml.matchAll(MERGE)) {
		const column = columnIndex(letters);
		if (top !== bottom && column < MAX_COLUMNS)
			merges.push({ column, top: Number(top), bottom: Number(bottom) });
	}
	if (merges.length > MAX_MERGES) throw tooMany(MAX_MERGES, "merged cells");
}

/** Gives each merged cell's value to the rows below it that hold data. */
export async function fillMerges(
	{ rows, merges }: IncomingSheet,
	onProgress: OnProgress,
): Promise<void> {
	// Merges cannot overlap, so no cell is filled twice whatever a file claims.
	const filledTo: number[] = [];
	let textLength = 0;
	function fill({ column, top, bottom }: Merge) {
		if (top <= (filledTo[column] ?? 0)) return;
		filledTo[column] = bottom;
		let at = sortedIndexBy(rows, { number: top } as SheetRow, "number");
		const cell = rows[at]?.number === top ? rows[at]?.cells[column] : undefined;
		if (cell === undefined) return;
		const { length } = textOf(cell);
		for (let row = rows[++at]; row && row.number <= bottom; row = rows[++at]) {
			row.cells[column] = cell;
			textLength += length;
		}
		if (textLength > MAX_TEXT) throw tooMany(MAX_TEXT, "characters");
	}
	await eachPaced(sortBy(merges, "top"), fill, onProgress);
}
