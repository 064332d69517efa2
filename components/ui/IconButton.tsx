import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { TOUCH_SIZE } from "@/constants/theme";

type IconButtonProps = Omit<TouchableProps, "children"> & {
	icon: LucideIcon;
	fill?: string;
};

export function IconButton({ icon, fill, style, ...rest }: IconButtonProps) {
	return (
		<Touchable
			{...rest}
			style={[
				styles.round,
				fill !== undefined && { backgroundColor: fill },
				style,
			]}
		>
			<Icon of={icon} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	round: {
		width: TOUCH_SIZE,
		height: TOUCH_SIZE,
		borderRadius: TOUCH_SIZE / 2,
		alignItems: "center",
		justifyContent: "center",
	},
});
