import { StyleSheet, Text, type TextProps } from "react-native";
import { colors, typeScale } from "@/constants/theme";

type AppTextProps = TextProps & {
	variant?: keyof typeof typeScale;
	color?: string;
	centered?: boolean;
	/** For amounts and counts. Not for names: it also widens Inter's hyphen. */
	tabular?: boolean;
};

export function AppText({
	variant = "body",
	color,
	centered,
	tabular,
	style,
	...rest
}: AppTextProps) {
	return (
		<Text
			{...rest}
			style={[
				styles.text,
				styles[variant],
				color !== undefined && { color },
				centered && styles.centered,
				tabular && styles.tabular,
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	...typeScale,
	text: { color: colors.text, flexShrink: 1, minWidth: 0, maxWidth: "100%" },
	tabular: { fontVariant: ["tabular-nums"] },
	centered: { textAlign: "center" },
});
