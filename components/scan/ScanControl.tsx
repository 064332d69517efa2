import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { colors, space, TOUCH_SIZE } from "@/constants/theme";

type ScanControlProps = Omit<TouchableProps, "children" | "style"> & {
	icon: LucideIcon;
	/** Given, it makes the control a switch. */
	isOn?: boolean;
	isBusy?: boolean;
};

/** One control in the row under the camera: an icon above its name. */
export function ScanControl({
	label,
	icon,
	isOn,
	isBusy,
	disabled,
	...rest
}: ScanControlProps) {
	return (
		<Touchable
			label={label}
			role={isOn === undefined ? "button" : "switch"}
			aria-checked={isOn}
			aria-busy={isBusy}
			disabled={disabled || isBusy}
			{...rest}
			style={[styles.control, isOn && styles.on]}
		>
			{isBusy ? (
				<ActivityIndicator aria-hidden color={colors.text} size={24} />
			) : (
				<Icon of={icon} />
			)}
			<AppText variant="caption" centered>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	control: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		minWidth: "20%",
		minHeight: TOUCH_SIZE,
		paddingHorizontal: 2,
		paddingVertical: 6,
		borderRadius: space.medium,
	},
	on: { backgroundColor: colors.primary },
});
