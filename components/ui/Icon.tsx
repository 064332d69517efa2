import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { outlineOf } from "@/components/ui/iconOutline";
import { colors, iconSize } from "@/constants/theme";

type IconProps = {
	of: LucideIcon;
	size?: keyof typeof iconSize;
	color?: string;
};

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
	of,
	size = "large",
	color = colors.text,
}: IconProps) {
	const side = iconSize[size];
	return (
		<Svg
			aria-hidden
			width={side}
			height={side}
			viewBox="0 0 24 24"
			style={styles.icon}
		>
			<Path
				d={outlineOf(of)}
				fill="none"
				stroke={color}
				strokeWidth={2}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</Svg>
	);
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
