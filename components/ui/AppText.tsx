import memoize from "lodash/memoize";
import { memo } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { colors, typeScale } from "@/constants/theme";

type AppTextProps = TextProps & {
	variant?: keyof typeof typeScale;
	color?: string;
	centered?: boolean;
	/** For amounts and counts. Not for names: it also widens Inter's hyphen. */
	tabular?: boolean;
};

// A registered style costs less to apply than a new object, and there are few colours.
const tint = memoize(
	(color: string) => StyleSheet.create({ tint: { color } }).tint,
);

export const AppText = memo(function AppText({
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
				color !== undefined && tint(color),
				centered && styles.centered,
				tabular && styles.tabular,
				style,
			]}
		/>
	);
});

const styles = StyleSheet.create({
	...typeScale,
	text: { color: colors.text, flexShrink: 1, minWidth: 0, maxWidth: "100%" },
	tabular: { fontVariant: ["tabular-nums"] },
	centered: { textAlign: "center" },
});
