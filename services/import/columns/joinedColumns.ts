import memoize from "lodash/memoize";
import {
	type Column,
	columnAt,
	type HeadedSheet,
} from "@/services/import/sheet/headedSheet";
import { isPlaceholder } from "@/services/import/words/placeholders";
import { wordsIn } from "@/services/import/words/words";
import { isError, type SheetRow, textOf } from "@/services/xlsx/workbook";
import { valueKey } from "@/utils/searchKey";

/** The headings of a person's two names, in the order in which each language says them. */
const NAME_PARTS: [RegExp, RegExp][] = [
	[/(?:first|given|fore)name$/, /(?:last|family|sur)name$/],
	[/^vorname$/, /^(?:nach|familien)name$/],
	[/^vorname$/, /^name$/],
	[/^prenom$/, /^nom(?:defamille)?$/],
	[/^nombre$/, /^apellidos?$/],
	[/^(?:姓|氏|名字)$/, /^(?:名|名前)$/],
];

/** What a room lies in, the widest first. */
const AROUND_A_ROOM = [
	/^(?:site|campus|branch|拠点|事業所|niederlassung|sede)$/,
	/^(?:building|bldg|建物|棟|gebaude|haus|batiment|edificio)(?:no|name)?$/,
	/^(?:floor|階|フロア|etage|stockwerk|planta|piso)(?:no)?$/,
];

const headed = (columns: readonly Column[], pattern: RegExp) =>
	columns.find(({ heading }) => pattern.test(wordsIn(heading).join("")));

/** A first and a last name. Empty unless the sheet has both. */
export function personIn(columns: readonly Column[]): Column[] {
	const pairs = NAME_PARTS.map((parts) =>
		parts.flatMap((part) => headed(columns, part) ?? []),
	);
	return pairs.find((pair) => pair.length === 2) ?? [];
}

/** The cells of several columns as one line of text. An error in any is the whole's. */
export function joinedCell({ cells }: SheetRow, columns: readonly number[]) {
	const parts = columns.map((index) => cells[index]);
	return (
		parts.find(isError) ??
		parts
			.map(textOf)
			.filter((text) => !isPlaceholder(undefined, text))
			.join(" ")
	);
}

/** Whether one place, as `columns` give it, has two values in `wider`. */
function mergesPlaces(rows: SheetRow[], columns: number[], wider: number) {
	const keyOf = memoize((text: string) =>
		isPlaceholder(undefined, text) ? "" : valueKey(text),
	);
	const around = new Map<string, unknown>();
	return rows.some(({ cells }) => {
		const parts = columns.map((index) => keyOf(textOf(cells[index])));
		const outer = keyOf(textOf(cells[wider]));
		if (!outer || !parts[parts.length - 1]) return false;
		const place = parts.join("\0");
		if (!around.has(place)) around.set(place, outer);
		return around.get(place) !== outer;
	});
}

/** The columns of a location: its own, after each wider one without which two rooms would become one. */
export function placeIn(table: HeadedSheet, room: number): number[] {
	const around = AROUND_A_ROOM.map((part) => headed(table.columns, part));
	const own = around.indexOf(columnAt(table, room));
	const wider: number[] = [];
	for (const column of own < 0 ? around : around.slice(0, own)) {
		if (
			column &&
			mergesPlaces(table.deviceRows, [...wider, room], column.index)
		)
			wider.push(column.index);
	}
	return [...wider, room];
}
