import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useRef } from "react";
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
	/** A tap takes it away. */
	isRemovable?: boolean;
};

export function Chip({
	label,
	icon,
	iconColor,
	count,
	isChosen,
	isRemovable,
	...rest
}: ChipProps) {
	return (
		<Touchable
			label={count === undefined ? label : `${label} ${count}`}
			role={isChosen === undefined ? "button" : "radio"}
			aria-checked={isChosen}
			{...rest}
			style={[
				styles.chip,
				isChosen && styles.chosen,
				isRemovable && styles.removable,
			]}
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
			{isRemovable && <Icon of={X} size="small" />}
		</Touchable>
	);
}

type ChipStripProps = {
	children: ReactNode;
	label?: string;
	isInset?: boolean;
	/** It scrolls back to its first chip when this turns true. */
	showsFirst?: boolean;
};

/** Chips in one line that scrolls. With a `label`, they are a group of radios. */
export function ChipStrip({
	children,
	label,
	isInset,
	showsFirst,
}: ChipStripProps) {
	const strip = useRef<ScrollView>(null);
	const showedFirst = useRef(showsFirst);
	useEffect(() => {
		if (showsFirst && !showedFirst.current)
			strip.current?.scrollTo({ x: 0, animated: false });
		showedFirst.current = showsFirst;
	}, [showsFirst]);
	return (
		<ScrollView
			ref={strip}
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
	removable: { backgroundColor: colors.selected },
	count: { flexShrink: 0 },
	strip: { flexGrow: 0, flexShrink: 0 },
	chips: { gap: space.small },
	inset: { paddingHorizontal: space.gutter },
});
