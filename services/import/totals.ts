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

/** A row that says "Total" and has only figures after it. */
export function isTotal({ cells }: SheetRow): boolean {
	const first = cells.findIndex((cell) => !isBlank(cell));
	const label = textOf(cells[first]);
	return (
		label.length <= MAX_LENGTH &&
		TOTAL.test(looseKey(label)) &&
		cells.slice(first + 1).every((cell) => FIGURE.test(textOf(cell)))
	);
}
