import xor from "lodash/xor";
import { View } from "react-native";
import { Panel } from "@/components/ui/Panel";
import { TickRow } from "@/components/ui/TickRow";
import { ValueRow } from "@/components/ui/ValueRow";
import { colors } from "@/constants/theme";
import { FIELD_KEYS, FIELDS } from "@/domain/device/fields";
import { type Choices, withField } from "@/services/import/choices";
import type { Survey } from "@/services/import/columns/survey";
import type { Column } from "@/services/import/sheet/headedSheet";
import { excerpt } from "@/services/import/words/words";

type ColumnRowProps = {
	column: Column;
	choices: Choices;
	survey: Survey;
	onPress: () => void;
};

export function ColumnRow({
	column,
	choices,
	survey,
	onPress,
}: ColumnRowProps) {
	const { index, heading, sample } = column;
	const uses = FIELD_KEYS.filter((key) => choices.mapping[key] === index).map(
		(key) => FIELDS[key].label,
	);
	const spare = survey.spares.find((one) => one.index === index);
	if (choices.toNotes.includes(index)) uses.push("Added to notes");
	else if (spare) uses.push(`${FIELDS[spare.field].label}, or notes`);
	if (survey.quantity?.column.index === index) uses.push("Quantity");
	return (
		<ValueRow
			label={excerpt(heading)}
			caption={excerpt(sample) || "Empty"}
			value={uses.join(", ") || "Not imported"}
			valueColor={uses.length > 0 ? colors.link : colors.muted}
			onPress={onPress}
		/>
	);
}

type ColumnPanelProps = {
	column: Column;
	columns: Column[];
	choices: Choices;
	onChoose: (choices: Choices) => void;
	onClose: () => void;
};

/** The fields that one column feeds. */
export function ColumnPanel({
	column: { index, heading },
	columns,
	choices,
	onChoose,
	onClose,
}: ColumnPanelProps) {
	return (
		<Panel
			title={excerpt(heading)}
			message="Tick each field that this column fills."
			closeLabel="Done"
			onClose={onClose}
		>
			<View>
				<TickRow
					isTicked={choices.toNotes.includes(index)}
					label="Add to notes, with its heading"
					onChange={() =>
						onChoose({ ...choices, toNotes: xor(choices.toNotes, [index]) })
					}
				/>
				{FIELD_KEYS.map((key) => {
					const source = columns.find(
						(column) => column.index === choices.mapping[key],
					);
					const isOwn = source?.index === index;
					return (
						<TickRow
							key={key}
							isTicked={isOwn}
							label={
								source && !isOwn
									? `${FIELDS[key].label} (now ${excerpt(source.heading)})`
									: FIELDS[key].label
							}
							onChange={() =>
								onChoose(withField(choices, key, isOwn ? undefined : index))
							}
						/>
					);
				})}
			</View>
		</Panel>
	);
}
