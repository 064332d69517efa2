import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { colors, RADIUS, space } from "@/constants/theme";

type ChipProps = Omit<TouchableProps, "children"> & {
	icon?: LucideIcon;
	iconColor?: string;
	count?: string;
	/** Given, it makes the chip one of a set of radios. */
	isChosen?: boolean;
};

export function Chip({
	label,
	icon,
	iconColor,
	count,
	isChosen,
	...rest
}: ChipProps) {
	return (
		<Touchable
			label={count === undefined ? label : `${label} ${count}`}
			role={isChosen === undefined ? "button" : "radio"}
			aria-checked={isChosen}
			{...rest}
			style={[styles.chip, isChosen && styles.chosen]}
		>
			{icon && (
				<Icon
					of={icon}
					size="small"
					color={isChosen ? colors.text : iconColor}
				/>
			)}
			<AppText variant="label" numberOfLines={1}>
				{label}
			</AppText>
			{count !== undefined && (
				<AppText
					style={styles.count}
					variant="note"
					color={isChosen ? colors.text : colors.onSelected}
				>
					{count}
				</AppText>
			)}
		</Touchable>
	);
}

type ChipStripProps = {
	children: ReactNode;
	label?: string;
	isInset?: boolean;
};

/** Chips in one line that scrolls. With a `label`, they are a group of radios. */
export function ChipStrip({ children, label, isInset }: ChipStripProps) {
	return (
		<ScrollView
			horizontal
			role={label ? "radiogroup" : undefined}
			aria-label={label}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.strip}
			contentContainerStyle={[styles.chips, isInset && styles.inset]}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		minHeight: 44,
		maxWidth: 250,
		paddingHorizontal: 14,
		borderRadius: RADIUS,
		borderWidth: 1,
		borderColor: colors.selected,
		backgroundColor: colors.card,
	},
	chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
	count: { flexShrink: 0 },
	strip: { flexGrow: 0, flexShrink: 0 },
	chips: { gap: space.small },
	inset: { paddingHorizontal: space.gutter },
});
