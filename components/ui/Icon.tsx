import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { colors, iconSize } from "@/constants/theme";

type IconProps = {
	of: LucideIcon;
	size?: keyof typeof iconSize;
	color?: string;
};

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
	of: Glyph,
	size = "large",
	color = colors.text,
}: IconProps) {
	return <Glyph size={iconSize[size]} color={color} />;
});
