import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors, space } from "@/constants/theme";

type FactProps = { label: string; value: string | null };

/** A label and its value on one line, or on two where they do not fit. */
export const Fact = memo(function Fact({ label, value }: FactProps) {
	return (
		<View accessible style={styles.fact}>
			<AppText variant="note" color={colors.muted}>
				{label}
			</AppText>
			<AppText selectable color={value === null ? colors.muted : undefined}>
				{value ?? "–"}
			</AppText>
		</View>
	);
});

const styles = StyleSheet.create({
	fact: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: space.medium,
	},
});
