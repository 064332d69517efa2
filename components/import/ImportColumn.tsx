import omitBy from "lodash/omitBy";
import sortBy from "lodash/sortBy";
import xor from "lodash/xor";
import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { TickRow } from "@/components/ui/TickRow";
import { ValueRow } from "@/components/ui/ValueRow";
import { colors, space } from "@/constants/theme";
import { FIELDS, type FieldKey, ruleOf } from "@/domain/device/fields";
import { NO_ROOM_FOR_FIELD } from "@/domain/device/ownFields";
import { isOwnKey } from "@/domain/device/ownValues";
import { type Choices, columnsOf, withField } from "@/services/import/choices";
import { joinedCell } from "@/services/import/columns/joinedColumns";
import type { MatchedSheet } from "@/services/import/columns/survey";
import {
	type Column,
	columnAt,
	type HeadedSheet,
	valuesIn,
} from "@/services/import/sheet/headedSheet";
import {
	hasRoomFor,
	type SheetFields,
	subtypeIn,
	type Withheld,
	withOwnColumns,
} from "@/services/import/sheetFields";
import { saysMoreThanItsKind } from "@/services/import/words/knownWords";
import { excerpt } from "@/services/import/words/words";
import { textOf } from "@/services/xlsx/workbook";
import { countOf, dotted } from "@/utils/text";

type Choosing = { opened: MatchedSheet; onChoose: (choices: Choices) => void };

const WITHHELD: Record<Withheld, string> = {
	secret: "May be a password or a key",
	rowKey: "Another system's row key",
	refresh: "",
	noRoom: "No room for another field",
};

const isFresh = ({ fresh }: SheetFields, key: FieldKey) =>
	fresh.some(({ id }) => id === key);

const givesSubtypes = ({ table, choices }: MatchedSheet, column: Column) =>
	choices.mapping.type === column.index &&
	valuesIn(table, column).some(saysMoreThanItsKind);

function usesOf(opened: MatchedSheet, column: Column): string[] {
	const { fields, choices, survey } = opened;
	const { index, heading } = column;
	const uses = fields.table.keys
		.filter((key) => columnsOf(choices, key).includes(index))
		.map((key) => {
			const { label } = fields.table.of(key);
			if (columnsOf(choices, key).length > 1) return `Part of ${label}`;
			if (!isFresh(fields, key)) return label;
			return label === heading ? "New field" : `New field “${label}”`;
		});
	const subtype = subtypeIn(fields, choices);
	if (subtype && givesSubtypes(opened, column))
		uses.push(fields.table.of(subtype).label);
	const spare = survey.spares.find((one) => one.index === index);
	if (choices.toNotes.includes(index)) uses.push("Added to notes");
	else if (spare) uses.push(`${FIELDS[spare.field].label}, or notes`);
	if (survey.quantity?.column.index === index) uses.push("Quantity");
	return uses;
}

type ColumnRowProps = {
	column: Column;
	opened: MatchedSheet;
	onPress: () => void;
};

export function ColumnRow({ column, opened, onPress }: ColumnRowProps) {
	const uses = usesOf(opened, column);
	const why = uses.length === 0 && opened.fields.withheld.get(column.index);
	return (
		<ValueRow
			label={excerpt(column.heading)}
			caption={dotted(excerpt(column.sample) || "Empty", why && WITHHELD[why])}
			value={uses.join(", ") || "Not imported"}
			valueColor={uses.length > 0 ? colors.link : colors.muted}
			onPress={onPress}
		/>
	);
}

/** Keeps, in one tap, the columns that were left out because the file refreshes stored devices. */
export function NewColumnsTick({ opened, onChoose }: Choosing) {
	const { table, fields, choices } = opened;
	const columns = table.columns.filter(
		({ index }) => fields.withheld.get(index) === "refresh",
	);
	if (columns.length === 0) return null;
	const indexes = columns.map(({ index }) => index);
	const keys = indexes.map((index) => fields.ofColumn.get(index));
	const without = omitBy(choices.mapping, (_index, key) =>
		keys.some((one) => one === key),
	);
	return (
		<TickRow
			label={`Keep ${countOf(columns.length, "other column as a field", "other columns as fields")}`}
			caption={columns.map(({ heading }) => excerpt(heading)).join(", ")}
			isTicked={keys.some((key) => key && choices.mapping[key] !== undefined)}
			onChange={(isKept) =>
				onChoose({
					...choices,
					mapping: withOwnColumns(fields, without, isKept ? indexes : []),
					keepsSubtype: isKept || !isFresh(fields, fields.subtype),
				})
			}
		/>
	);
}

/** The first row's value, as these columns would give it. */
const exampleOf = (
	{ deviceRows: [row] }: HeadedSheet,
	columns: readonly number[],
) => row && excerpt(textOf(joinedCell(row, columns)));

/** The fields that one column feeds. */
export function ColumnPanel({
	column,
	opened,
	onChoose,
	onClose,
}: Choosing & { column: Column; onClose: () => void }) {
	const { table, fields, choices } = opened;
	const { index, heading } = column;
	const named = fields.ofColumn.get(index);
	// A column that this one displaces can be joined to it, or have its field back.
	const [before] = useState(choices);

	// A column that is given another use needs no new field.
	const reused =
		named && isFresh(fields, named) ? withField(choices, named, []) : choices;

	function tickFor(key: FieldKey) {
		const feeding = columnsOf(choices, key);
		const isTicked = feeding.includes(index);
		const others = columnsOf(before, key).filter((other) => other !== index);
		const name = fields.table.of(key).label;
		const label = isFresh(fields, key) ? `New field “${name}”` : name;
		if (isOwnKey(key) && !hasRoomFor(fields, choices.mapping, key)) {
			return (
				<AppText key={key} variant="note" color={colors.muted}>
					{NO_ROOM_FOR_FIELD}
				</AppText>
			);
		}
		const rest = others
			.map((other) => excerpt(columnAt(table, other)?.heading ?? ""))
			.join(" and ");
		const isJoined = isTicked && feeding.length > 1;
		const joined = isJoined ? feeding : sortBy([...others, index]);
		const give = (columns: readonly number[]) =>
			onChoose(withField(key === named ? choices : reused, key, columns));
		return (
			<Fragment key={key}>
				<TickRow
					isTicked={isTicked}
					label={rest && !isTicked ? `${label} (now ${rest})` : label}
					onChange={(isOn) =>
						isOn ? give([index]) : onChoose(withField(choices, key, others))
					}
				/>
				{isTicked && others.length > 0 && ruleOf(key).input === "words" && (
					<View style={styles.join}>
						<TickRow
							isTicked={isJoined}
							label={`Join with ${rest}`}
							caption={exampleOf(table, joined)}
							onChange={(isOn) => give(isOn ? joined : [index])}
						/>
					</View>
				)}
			</Fragment>
		);
	}

	return (
		<Panel
			title={excerpt(heading)}
			message="Tick each field that this column fills."
			closeLabel="Done"
			onClose={onClose}
		>
			<View>
				{named && tickFor(named)}
				{givesSubtypes(opened, column) && (
					<TickRow
						isTicked={choices.keepsSubtype}
						label="Keep a word such as Laptop in Subtype"
						onChange={(keepsSubtype) => onChoose({ ...choices, keepsSubtype })}
					/>
				)}
				<TickRow
					isTicked={choices.toNotes.includes(index)}
					label="Add to notes, with its heading"
					onChange={() =>
						onChoose({ ...reused, toNotes: xor(choices.toNotes, [index]) })
					}
				/>
				{fields.table.keys
					.filter((key) => key !== named && !isFresh(fields, key))
					.map(tickFor)}
			</View>
		</Panel>
	);
}

const styles = StyleSheet.create({ join: { paddingLeft: space.large } });
