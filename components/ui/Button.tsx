import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import {
	SpringyTouchable,
	type TouchableProps,
} from "@/components/ui/Touchable";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";

type ButtonProps = Omit<TouchableProps, "children"> & {
	tone?: "primary" | "plain" | "danger";
	icon?: LucideIcon;
	isBusy?: boolean;
};

export function Button({
	label,
	tone = "primary",
	icon,
	isBusy,
	disabled,
	style,
	...rest
}: ButtonProps) {
	return (
		<SpringyTouchable
			label={label}
			aria-busy={isBusy}
			disabled={disabled || isBusy}
			{...rest}
			style={[styles.button, styles[tone], style]}
		>
			{isBusy ? (
				<ActivityIndicator aria-hidden color={colors.text} />
			) : (
				icon && <Icon of={icon} size="medium" />
			)}
			<AppText variant="strong" centered>
				{label}
			</AppText>
		</SpringyTouchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.small,
		minHeight: TOUCH_SIZE,
		maxWidth: "100%",
		paddingHorizontal: space.medium,
		paddingVertical: space.small,
		borderRadius: RADIUS,
	},
	primary: { backgroundColor: colors.primary },
	plain: { backgroundColor: colors.selected },
	danger: { backgroundColor: colors.danger },
});
