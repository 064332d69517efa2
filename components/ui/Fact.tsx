import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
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

type FactButtonProps = {
	label?: string;
	value: string | null;
	/** Stands where there is no value, and says what a tap does. */
	invitation: string;
	/** The card's heading says what it is. */
	hidesLabel?: boolean;
	/** The value is a sentence, set like a label. */
	isQuiet?: boolean;
	onPress: () => void;
	onCopy?: () => void;
};

/** The chevron hangs in the card's padding, so that values stay in one column. */
const CHEVRON = 12;

const COPY_ACTION = [{ name: "longpress", label: "Copy" }];

/** A fact that a tap changes. */
export function FactButton({
	label,
	value,
	invitation,
	hidesLabel,
	isQuiet,
	onPress,
	onCopy,
}: FactButtonProps) {
	const shown = value ?? invitation;
	const valueColor = isQuiet ? colors.muted : undefined;
	return (
		<Touchable
			label={label ? `${label}, ${shown}` : shown}
			accessibilityActions={onCopy && COPY_ACTION}
			onAccessibilityAction={onCopy}
			onPress={onPress}
			onLongPress={onCopy}
			style={[styles.fact, styles.button]}
		>
			{label !== undefined && !hidesLabel && (
				<AppText variant="note" color={colors.muted}>
					{label}
				</AppText>
			)}
			<AppText
				variant={isQuiet ? "note" : undefined}
				color={value === null ? colors.link : valueColor}
			>
				{shown}
			</AppText>
			{value !== null && (
				<AppText
					aria-hidden
					allowFontScaling={false}
					color={colors.muted}
					style={styles.chevron}
				>
					›
				</AppText>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	fact: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		justifyContent: "space-between",
		columnGap: space.medium,
	},
	// It takes up its card's gap, so that rows of a thumb's height touch.
	button: {
		minHeight: 44,
		marginVertical: -space.hair,
		paddingVertical: space.hair,
		marginRight: -CHEVRON,
		paddingRight: CHEVRON,
	},
	chevron: { position: "absolute", right: 0 },
});
