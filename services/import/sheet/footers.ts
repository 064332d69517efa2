import { isBlank, type SheetRow, textOf } from "@/services/xlsx/workbook";
import { looseKey } from "@/utils/text";

const SUM =
	"(?:grand |sub-? ?|sous-)?total(?:s|es|e)?(?: general)?|(?:gesamt|zwischen)?summe|(?:ins)?gesamt|anzahl|sum|suma|count|(?:合|小|総|総合)?計";
const COUNTED =
	"(?:devices?|items?|assets?|rows?|records?|units?|cost|price|value|amount|gerate|stuck|appareils|equipements|equipos|dispositivos|台数?|件数?|金額)";
/** `Total`, `Total cost`, `Total devices: 4`, `合計 4台` or `4 devices in total`. A Total Station is a device. */
const TOTAL = new RegExp(
	[
		`^(?:${SUM})(?: ?(?:of |de |d')?${COUNTED})?(?:[ :=(]+\\D{0,3}\\d[\\d .,]*\\D{0,12}|:)?$`,
		`^(?:${SUM}) [^:]{1,30}:[^a-z]*$`,
		`^\\d[\\d.,]* ?${COUNTED}(?: (?:in |au |en )?(?:${SUM}))?$`,
	].join("|"),
);
const FIGURE = /^\D{0,4}\d[\d\s.,'’]*\D{0,4}$|^$/;
const MAX_LENGTH = 60;

/** The small print under a report. */
const REMARK =
	/^(?:(?:generated|printed|exported|created|last updated|erstellt|gedruckt|imprime|genere|impreso|generado) (?:on|by|at|from|am|von|le|par|el|por|\d)|(?:page|seite|pagina) \d+ (?:of|von|sur|de) |(?:source|note|stand|quelle|fuente|nota|last updated|出力日|作成日|更新日) ?:|※)/;

/** A row that says "Total", or when it was printed, and has only figures after that. */
export function isFooter({ cells }: SheetRow): boolean {
	const first = cells.findIndex((cell) => !isBlank(cell));
	const label = looseKey(textOf(cells[first]).slice(0, MAX_LENGTH));
	return (
		(TOTAL.test(label) || REMARK.test(label)) &&
		cells.slice(first + 1).every((cell) => FIGURE.test(textOf(cell)))
	);
}
