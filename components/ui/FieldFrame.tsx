import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors, space, TOUCH_SIZE } from "@/constants/theme";

export type FieldFrameProps = {
	label: string;
	problem?: string;
	/** Worth knowing, but it does not block saving. */
	note?: string;
	/** Such as suggestions. */
	below?: ReactNode;
};

/** A field's label, its box, and what there is to say about it. */
export function FieldFrame({
	label,
	problem,
	note,
	below,
	children,
}: FieldFrameProps & { children: ReactNode }) {
	return (
		<View style={styles.field}>
			<AppText variant="label">{label}</AppText>
			<View style={[styles.box, problem !== undefined && styles.refused]}>
				{children}
			</View>
			{problem !== undefined && (
				<AppText role="alert" variant="note" color={colors.error}>
					{problem}
				</AppText>
			)}
			{problem === undefined && note !== undefined && (
				<AppText aria-live="polite" variant="note" color={colors.caution}>
					{note}
				</AppText>
			)}
			{below}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: space.small },
	box: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: TOUCH_SIZE,
		borderWidth: 1,
		borderColor: colors.inputLine,
	},
	refused: { borderColor: colors.error },
});
