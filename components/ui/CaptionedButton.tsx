import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { colors, space, TOUCH_SIZE } from "@/constants/theme";

type CaptionedButtonProps = Omit<TouchableProps, "children"> & {
	icon: LucideIcon;
	/** Where it is shorter than the label. */
	caption?: string;
	color?: string;
	/** Given, it makes the button a switch. */
	isOn?: boolean;
	isBusy?: boolean;
	/** It shares the width of a row of them. */
	inRow?: boolean;
};

/** An icon with a word under it. */
export function CaptionedButton({
	icon,
	caption,
	color,
	isOn,
	isBusy,
	inRow,
	style,
	...rest
}: CaptionedButtonProps) {
	return (
		<Touchable
			role={isOn === undefined ? "button" : "switch"}
			aria-checked={isOn}
			aria-busy={isBusy}
			{...rest}
			disabled={rest.disabled || isBusy}
			style={[styles.button, inRow && styles.inRow, isOn && styles.on, style]}
		>
			{isBusy ? (
				<ActivityIndicator aria-hidden color={colors.text} size={24} />
			) : (
				<Icon of={icon} color={color} />
			)}
			<AppText
				variant="caption"
				color={color}
				maxFontSizeMultiplier={1.4}
				centered
			>
				{caption ?? rest.label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minWidth: TOUCH_SIZE,
		minHeight: TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: space.medium,
	},
	inRow: {
		flexGrow: 1,
		paddingHorizontal: space.hair,
		paddingVertical: 6,
	},
	on: { backgroundColor: colors.primary },
});
