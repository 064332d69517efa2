import { matchHeading } from "@/services/import/words/headings";
import { isBlank, type SheetRow, textOf } from "@/services/xlsx/workbook";
import { eachPaced, type OnProgress } from "@/utils/progress";
import { looseKey } from "@/utils/text";

const SUM =
	"(?:grand |sub-? ?|sous-)?total(?:s|es|e)?(?: general)?|(?:gesamt|zwischen)?summe|(?:ins)?gesamt|anzahl|sum|suma|count|(?:合|小|総|総合)?計";
const COUNTED =
	"(?:devices?|items?|assets?|rows?|records?|units?|cost|price|value|amount|gerate|stuck|appareils|equipements|equipos|dispositivos|台数?|件数?|金額)";
/** `Total`, `Total cost (ex VAT)`, `Total devices: 4`, `合計 4台` or `4 devices in total`. A Total Station is a device. */
const TOTAL = new RegExp(
	[
		`^(?:${SUM})(?: ?(?:of |de |d')?${COUNTED})?(?: ?\\([^()]*\\)| (?:ex|inc)c?l?\\.? \\w+| ht| ttc)?(?:[ :=(]+\\D{0,3}\\d[\\d .,]*\\D{0,12}|:)?$`,
		`^(?:${SUM}) [^:]{1,30}:[^a-z]*$`,
		`^\\d[\\d.,]* ?${COUNTED}(?: (?:in |au |en )?(?:${SUM}))?$`,
	].join("|"),
);
/** Beside figures alone, any label with such a word: `Laptops subtotal`, `Total first floor`. */
const NAMES_A_SUM = new RegExp(`(?:^| )(?:${SUM})(?:[ :]|$)|[合小総]計`);
const FIGURE = /^\D{0,4}\d[\d\s.,'’]*\D{0,4}$|^$/;
const MAX_LENGTH = 60;

/** The small print under a report. */
const REMARK =
	/^(?:(?:generated|printed|exported|created|last updated|erstellt|gedruckt|imprime|genere|impreso|generado) (?:on|by|at|from|am|von|le|par|el|por|\d)|(?:page|seite|pagina) \d+ (?:of|von|sur|de) |(?:source|note|stand|quelle|fuente|nota|last updated|出力日|作成日|更新日) ?:|※)/;

/** A tag, a serial or a host name, unlike `2024`, `3F` and `Floor 2`. */
const CODE = /^(?!\d{1,4}[a-z]?$)(?=\D*\d)[!-~]+$/i;
/** With fewer columns, a device's row may be as bare as a heading. */
const WIDE_SHEET = 3;

/** A row's first cell, if it has only figures after that. */
function labelOf({ cells }: SheetRow) {
	const column = cells.findIndex((cell) => !isBlank(cell));
	let figures = 0;
	for (let index = column + 1; index < cells.length; index++) {
		const text = textOf(cells[index]);
		if (!FIGURE.test(text)) return undefined;
		if (text) figures++;
	}
	const text = looseKey(textOf(cells[column]).slice(0, MAX_LENGTH));
	return { text, column, figures };
}

/** The rows that read as a total, a remark or a section's heading, each with its reason for the user. */
export async function findNoDevices(
	rows: readonly SheetRow[],
	headings: readonly string[],
	onProgress: OnProgress,
): Promise<Map<number, string>> {
	const reasons = new Map<number, string>();
	const lone: number[] = [];
	const isWide = headings.filter(Boolean).length >= WIDE_SHEET;
	// In a list of names and users, a name alone is a device.
	const isUsualAlone = headings.map(
		(heading) => !isWide && matchHeading(heading)?.field !== "qrId",
	);
	function weigh(row: SheetRow) {
		const label = labelOf(row);
		if (!label) return;
		const { text, column, figures } = label;
		const isSparse = figures > 0 && figures + 1 < headings.length && isWide;
		if (TOTAL.test(text) || (isSparse && NAMES_A_SUM.test(text)))
			reasons.set(row.number, "Reads as a total");
		else if (REMARK.test(text)) reasons.set(row.number, "Reads as a remark");
		else if (figures === 0 && !isUsualAlone[column] && !CODE.test(text))
			lone.push(row.number);
	}
	await eachPaced(rows, weigh, onProgress);
	// Where most rows have one cell, that is how the sheet lists its devices.
	if (lone.length * 2 <= rows.length) {
		for (const row of lone) reasons.set(row, "Reads as a heading or a remark");
	}
	return reasons;
}
