import {
	type BuiltInKey,
	FIELDS,
	type Field,
	type FieldKey,
} from "@/domain/device/fields";
import { normaliseMac } from "@/domain/device/network";
import { isOwnKey } from "@/domain/device/ownValues";
import { listed } from "@/services/import/words/words";
import { looseKey } from "@/utils/text";

/** Dots and spaces do not count, but a slash does: Na is a name. */
const keyOf = (text: string) => looseKey(text).replace(/[\s.]/g, "");
const setOf = (words: string) => new Set(listed(words).map(keyOf));

const NOTHING =
	setOf(`n/a, tbd, tbc, tba, none, null, (none), (blank), <none>, not applicable, not available, not set,
	not specified, なし, 無し, 未定, 該当なし, 未設定, keine, keiner, ohne, entfällt, n/v, nicht vorhanden, aucun, aucune, néant, s/o,
	n/d, n/c, à définir, ninguno, ninguna, no aplica, por definir`);
/** These do say something about a status. */
const NOT_KNOWN = setOf(
	"unknown, not known, 不明, unbekannt, inconnu, inconnue, desconocido, desconocida",
);
/** What firmware reports where its maker has set nothing. */
const UNSET = `to be filled by o.e.m., default string, o.e.m., invalid`;
const NO_CODE = `na, nil, no, 無, ka, s/n, missing, pending`;

const BY_FIELD: Partial<Record<BuiltInKey, Set<string>>> = {
	qrId: setOf(
		`${NO_CODE}, no tag, no asset tag, no asset information, untagged, not tagged, no label, unassigned, ${UNSET}`,
	),
	serial: setOf(
		`${NO_CODE}, no serial, system serial number, systemserialnumb, chassis serial number, serial number, ${UNSET}`,
	),
	manufacturer: setOf(`system manufacturer, ${UNSET}`),
	model: setOf(`system product name, ${UNSET}`),
	user: setOf(
		"unassigned, not assigned, nobody, 未割当, niemand, non attribué, sin asignar",
	),
	ip: setOf(`${NO_CODE}, auto, automatic`),
	mac: setOf(NO_CODE),
};

/** A field that is no free text has no use for these words. */
const NO_VALUE = setOf(NO_CODE);
const NOT_TEXT: Field["input"][] = ["day", "amount", "years"];

/** What firmware reports, with digits in it. */
const FILLERS: Partial<Record<FieldKey, RegExp>> = {
	qrId: /^asset-1234567890$/i,
	serial: /^0?1234567890?$/,
};
/** A VPN's or a dial-up adapter's MAC is the same on every PC, and Android hides its own. */
const FILLER_MACS = new Set(
	listed(`00:00:00:00:00:00, FF:FF:FF:FF:FF:FF, 02:00:00:00:00:00, 20:41:53:59:4E:FF, 50:50:54:50:30:30,
		33:50:6F:45:30:30, 00:05:9A:3C:7A:00, 00:09:0F:FE:00:01`),
);

export const isFillerMac = (text: string) =>
	FILLER_MACS.has(normaliseMac(text) ?? "");

/** What PowerShell writes for a list: its type, or empty braces. */
const NO_LIST = /^(?:System\.(?:\w+\[\]|Collections\.\S+)|\{\}|\[\])$/;

const MAX_LENGTH = 30;
const DASHES = /^[-‐–—―−ー_/]*$/;

/** Whether a cell's text only says that there is nothing to say. */
export function isPlaceholder(
	field: FieldKey | undefined,
	text: string,
): boolean {
	if (field === "notes") return false;
	if (NO_LIST.test(text)) return true;
	if (text.length > MAX_LENGTH) return false;
	if (/[1-9]/.test(text)) return Boolean(field && FILLERS[field]?.test(text));
	const key = keyOf(text);
	if (
		DASHES.test(key) ||
		NOTHING.has(key) ||
		/^(?:n\.\s?a|k\.\s?a)\.?$/i.test(text)
	)
		return true;
	if (field === "status") return false;
	if (NOT_KNOWN.has(key) || /^\?+$/.test(key)) return true;
	if (field === "serial" && /^(?:0+|x{3,})$/.test(key)) return true;
	if (!field || isOwnKey(field)) return false;
	const words = NOT_TEXT.includes(FIELDS[field].input)
		? NO_VALUE
		: BY_FIELD[field];
	return Boolean(words?.has(key));
}
