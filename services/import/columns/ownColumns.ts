import { oneLine } from "@/domain/device/draft";
import type { FieldKey } from "@/domain/device/fields";
import {
	fieldNamed,
	fieldTableOf,
	MAX_FIELD_NAME_LENGTH,
	MAX_OWN_FIELDS,
	type OwnField,
	parseFieldName,
} from "@/domain/device/ownFields";
import type { OwnKey } from "@/domain/device/ownValues";
import { isSecret } from "@/domain/device/qrId";
import {
	type Choices,
	columnsOf,
	type Mapping,
} from "@/services/import/choices";
import {
	isRowKey,
	matchColumns,
	spareColumns,
} from "@/services/import/columns/matchColumns";
import { quantityColumn } from "@/services/import/columns/quantity";
import type { Column, HeadedSheet } from "@/services/import/sheet/headedSheet";
import {
	type SheetFields,
	type Withheld,
	withOwnColumns,
} from "@/services/import/sheetFields";
import { isSecretHeading } from "@/services/import/words/secretHeadings";
import type { Ledger } from "@/services/ledger/ledger";
import { newOwnFields } from "@/services/ledger/ownFields";
import { textOf } from "@/services/xlsx/workbook";
import { valueKey } from "@/utils/searchKey";

/** Holds a word such as Laptop, which says more than its kind. */
const SUBTYPE = "Subtype";
const SAMPLE_ROWS = 1000;

function shortened(heading: string, ending: string): string {
	const start = [...oneLine(heading.slice(0, 2 * MAX_FIELD_NAME_LENGTH))];
	const length = MAX_FIELD_NAME_LENGTH - ending.length;
	return start.slice(0, length).join("").trim() + ending;
}

/** A name for each column. It follows from the headings alone, so that the same file finds its fields again. */
function namesOf(columns: readonly Column[]): string[] {
	const taken: { name: string }[] = [];
	function take(text: string) {
		const name = parseFieldName(text, taken).value;
		if (name) taken.push({ name });
		return name;
	}
	const exact = columns.map(({ heading }) => take(heading));
	return columns.map(({ heading }, place) => {
		let name = exact[place] ?? take(shortened(heading, ""));
		for (let number = 2; !name; number++)
			name = take(shortened(heading, ` ${number}`));
		return name;
	});
}

/** Whether most rows are stored devices with no QR ID, as in a management tool's export. */
function isRefresh(
	{ store, index }: Ledger,
	{ deviceRows: rows }: HeadedSheet,
	{ qrId = -1, serial = -1, mac = -1, name = -1 }: Mapping,
): boolean {
	const step = Math.ceil(rows.length / SAMPLE_ROWS);
	const sample = rows.filter((_row, place) => place % step === 0);
	const named = Math.max(serial, mac) < 0 ? store.list("devices") : [];
	const names = new Set(named.map((device) => valueKey(device.name)));
	const stored = sample.filter(
		({ cells }) =>
			!index.byQrId(textOf(cells[qrId])) &&
			(index.bySerial(textOf(cells[serial])).length > 0 ||
				index.byMac(textOf(cells[mac])).length > 0 ||
				names.has(valueKey(textOf(cells[name])))),
	);
	return stored.length * 2 > sample.length;
}

/** The columns with values that the choices put to no use. */
export function unusedColumns(table: HeadedSheet, choices: Choices): Column[] {
	const { mapping, toNotes } = choices;
	const used = new Set([
		...(Object.keys(mapping) as FieldKey[]).flatMap((key) =>
			columnsOf(choices, key),
		),
		...toNotes,
		...spareColumns(table, mapping).map(({ index }) => index),
		...Object.values(table.own ?? {}),
		quantityColumn(table, mapping)?.index,
	]);
	return table.columns.filter(
		({ index, sample }) => sample && !used.has(index),
	);
}

function fieldsFor(ledger: Ledger, { columns, own }: HeadedSheet) {
	const stored = ledger.fields().own;
	const notFields = Object.values(own ?? {});
	const offered = columns.filter(({ index }) => !notFields.includes(index));
	const names = namesOf(offered).map((name) => ({ name }));
	const fresh = newOwnFields(
		ledger,
		[...names, ...(fieldNamed(names, SUBTYPE) ? [] : [{ name: SUBTYPE }])]
			.map(({ name }) => name)
			.filter((name) => !fieldNamed(stored, name)),
	);
	const table = fieldTableOf([...ledger.store.list("ownFields"), ...fresh]);
	const keyOf = (name = "") => (fieldNamed(table.own, name) as OwnField).id;
	return {
		table,
		fresh,
		room: MAX_OWN_FIELDS - stored.length,
		ofColumn: new Map(
			offered.map(({ index }, place) => [index, keyOf(names[place]?.name)]),
		),
		subtype: keyOf(SUBTYPE),
		withheld: new Map<number, Withheld>(),
	};
}

/** Finds a field for each column: an own field of that very name, else a built-in one, else a new one. */
export function matchFields(
	ledger: Ledger,
	table: HeadedSheet,
): { fields: SheetFields; choices: Choices } {
	const fields = fieldsFor(ledger, table);
	const stored = ledger.fields();
	const keyOf = ({ index }: Column) => fields.ofColumn.get(index);
	const indexes = (columns: Column[]) => columns.map(({ index }) => index);
	// An export names its own fields too, whichever ledger it is read into.
	const known = table.own ? fields.table : stored;
	const exact = table.columns.filter((column) => {
		const field = fieldNamed(known.own, oneLine(column.heading));
		return field !== undefined && field.id === keyOf(column);
	});
	const rest = table.columns.filter((column) => !exact.includes(column));
	const matched = matchColumns(table, rest);
	const named = withOwnColumns(fields, matched.mapping, indexes(exact));

	const refreshes = !table.own && isRefresh(ledger, table, named);
	function whyNot(column: Column): Withheld | undefined {
		if (table.own || stored.has(keyOf(column) as OwnKey)) return undefined;
		if (isSecretHeading(column.heading) || isSecret(column.sample))
			return "secret";
		if (isRowKey(table, column)) return "rowKey";
		return refreshes ? "refresh" : undefined;
	}
	const others = unusedColumns(table, { ...matched, mapping: named });
	const kept = others.filter((column) => !whyNot(column));
	const mapping = withOwnColumns(fields, named, indexes(kept));
	for (const column of unusedColumns(table, { ...matched, mapping }))
		fields.withheld.set(column.index, whyNot(column) ?? "noRoom");

	const keepsSubtype = !refreshes || stored.has(fields.subtype);
	return { fields, choices: { ...matched, mapping, keepsSubtype } };
}
