import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { TOUCH_SIZE } from "@/constants/theme";

type CaptionedButtonProps = Omit<TouchableProps, "children"> & {
	icon: LucideIcon;
	/** Where it is shorter than the label. */
	caption?: string;
	color?: string;
};

/** An icon with a word under it. */
export function CaptionedButton({
	icon,
	caption,
	color,
	style,
	...rest
}: CaptionedButtonProps) {
	return (
		<Touchable {...rest} style={[styles.button, style]}>
			<Icon of={icon} color={color} />
			<AppText
				variant="caption"
				color={color}
				maxFontSizeMultiplier={1.4}
				numberOfLines={1}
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
	},
});
