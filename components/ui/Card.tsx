import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors, RADIUS, space } from "@/constants/theme";

type CardProps = {
	title?: string;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
};

export function Card({ title, style, children }: CardProps) {
	return (
		<View style={[styles.card, style]}>
			{title ? (
				<AppText role="heading" variant="label" color={colors.link}>
					{title}
				</AppText>
			) : null}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	card: {
		gap: space.small,
		padding: 20,
		borderRadius: RADIUS,
		backgroundColor: colors.card,
	},
});
