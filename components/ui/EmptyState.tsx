import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { KeyboardSpacer } from "@/components/ui/KeyboardSpacer";
import { colors, space } from "@/constants/theme";

type EmptyStateProps = {
	icon: LucideIcon;
	title: string;
	message: string;
	/** Buttons for what to do next. */
	children?: ReactNode;
};

export function EmptyState({
	icon: Glyph,
	title,
	message,
	children,
}: EmptyStateProps) {
	return (
		<ScrollView
			contentContainerStyle={styles.empty}
			keyboardShouldPersistTaps="handled"
		>
			<Glyph aria-hidden size={48} strokeWidth={1.5} color={colors.link} />
			<AppText role="heading" variant="subtitle" centered>
				{title}
			</AppText>
			<AppText color={colors.muted} centered>
				{message}
			</AppText>
			<View style={styles.actions}>
				<ButtonRow>{children}</ButtonRow>
			</View>
			<KeyboardSpacer />
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	empty: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: space.medium,
		padding: space.gutter,
	},
	actions: { width: "100%", maxWidth: 360, marginTop: space.small },
});
