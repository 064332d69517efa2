import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { colors } from "@/constants/theme";

type ValueRowProps = ComponentProps<typeof ActionRow> & {
	value?: string;
	valueColor?: string;
	/** The value only informs, as a count does. */
	isQuiet?: boolean;
};

/** A thing on the left, and its value on the right. */
export function ValueRow({
	value,
	isQuiet,
	valueColor = isQuiet ? colors.onSelected : colors.link,
	trailing,
	...row
}: ValueRowProps) {
	const said = [row.caption, value].filter(Boolean).join(": ");
	return (
		<ActionRow
			{...row}
			aria-label={said ? `${row.label}, ${said}` : row.label}
			trailing={
				<>
					{trailing}
					{value ? (
						<AppText
							variant={isQuiet ? "note" : "label"}
							color={valueColor}
							tabular={isQuiet}
							style={styles.value}
						>
							{value}
						</AppText>
					) : null}
				</>
			}
		/>
	);
}

const styles = StyleSheet.create({
	value: { flexShrink: 0, maxWidth: "45%", textAlign: "right" },
});
