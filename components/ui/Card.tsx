import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors, RADIUS, space } from "@/constants/theme";

type CardProps = { title?: string; children: ReactNode };

export function Card({ title, children }: CardProps) {
	return (
		<View style={styles.card}>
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
