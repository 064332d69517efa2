import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors } from "@/constants/theme";

type FieldButtonProps = {
	label: string;
	value: string | null;
	placeholder?: string;
	icon: LucideIcon;
	onPress: () => void;
};

/** Fills the box of a field whose value is picked, not typed. */
export function FieldButton({
	label,
	value,
	placeholder,
	icon,
	onPress,
}: FieldButtonProps) {
	const shown = value ?? placeholder;
	return (
		<Touchable
			label={`${label}, ${shown}`}
			onPress={onPress}
			style={styles.button}
		>
			<AppText color={value === null ? colors.muted : undefined}>
				{shown}
			</AppText>
			<Icon of={icon} size="medium" color={colors.muted} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		padding: 12,
	},
});
