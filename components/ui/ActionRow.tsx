import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { colors, space, TOUCH_SIZE } from "@/constants/theme";

type ActionRowProps = Omit<TouchableProps, "children"> & {
	icon?: LucideIcon;
	caption?: string;
	color?: string;
	trailing?: ReactNode;
};

/** A row of a menu or a card that does something when tapped. */
export function ActionRow({
	label,
	icon,
	caption,
	color,
	trailing,
	...rest
}: ActionRowProps) {
	return (
		<Touchable
			label={caption ? `${label}, ${caption}` : label}
			{...rest}
			style={styles.row}
		>
			{icon && <Icon of={icon} color={color} />}
			<View style={styles.text}>
				<AppText color={color}>{label}</AppText>
				{caption ? (
					<AppText variant="caption" color={colors.muted}>
						{caption}
					</AppText>
				) : null}
			</View>
			{trailing}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.medium,
		minHeight: TOUCH_SIZE,
		paddingVertical: space.small,
	},
	text: { flex: 1 },
});
