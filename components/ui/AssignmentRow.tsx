import { StyleSheet, View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { colors } from "@/constants/theme";

type AssignmentRowProps = {
	label: string;
	caption: string;
	value: string;
	valueColor: string;
	onPress: () => void;
};

/** A thing on the left, and on the right what it is assigned to. */
export function AssignmentRow({
	value,
	valueColor,
	...row
}: AssignmentRowProps) {
	return (
		<View style={styles.row}>
			<ActionRow
				{...row}
				aria-label={`${row.label}, ${row.caption}: ${value}`}
				accessibilityHint={undefined}
				trailing={
					<AppText variant="label" color={valueColor} style={styles.value}>
						{value}
					</AppText>
				}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { borderBottomWidth: 1, borderBottomColor: colors.panel },
	value: { maxWidth: "45%", textAlign: "right" },
});
