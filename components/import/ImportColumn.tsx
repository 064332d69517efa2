import xor from "lodash/xor";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { AssignmentRow } from "@/components/ui/AssignmentRow";
import { Panel } from "@/components/ui/Panel";
import { colors } from "@/constants/theme";
import { FIELD_KEYS, FIELDS } from "@/domain/fields";
import { type Choices, withField } from "@/services/import/choices";
import type { Column } from "@/services/import/headedSheet";
import { excerpt } from "@/services/import/words";

type ColumnRowProps = { column: Column; choices: Choices; onPress: () => void };

export function ColumnRow({ column, choices, onPress }: ColumnRowProps) {
	const { index, heading, sample } = column;
	const uses = FIELD_KEYS.filter((key) => choices.mapping[key] === index).map(
		(key) => FIELDS[key].label,
	);
	if (choices.toNotes.includes(index)) uses.push("Added to notes");
	return (
		<AssignmentRow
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
	const tick = (isTicked: boolean) =>
		({
			role: "checkbox",
			"aria-checked": isTicked,
			icon: isTicked ? SquareCheck : Square,
			color: isTicked ? colors.link : undefined,
		}) as const;
	return (
		<Panel
			title={excerpt(heading)}
			message="Tick each field that this column fills."
			closeLabel="Done"
			onClose={onClose}
		>
			<View>
				<ActionRow
					{...tick(choices.toNotes.includes(index))}
					label="Add to notes, with its heading"
					onPress={() =>
						onChoose({ ...choices, toNotes: xor(choices.toNotes, [index]) })
					}
				/>
				{FIELD_KEYS.map((key) => {
					const source = columns.find(
						(column) => column.index === choices.mapping[key],
					);
					const isOwn = source?.index === index;
					return (
						<ActionRow
							key={key}
							{...tick(isOwn)}
							label={
								source && !isOwn
									? `${FIELDS[key].label} (now ${excerpt(source.heading)})`
									: FIELDS[key].label
							}
							onPress={() =>
								onChoose(withField(choices, key, isOwn ? undefined : index))
							}
						/>
					);
				})}
			</View>
		</Panel>
	);
}
