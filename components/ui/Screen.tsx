import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Header, type HeaderProps } from "@/components/ui/Header";
import { ToastSlot } from "@/components/ui/Toast";
import { CONTENT_WIDTH, colors, space } from "@/constants/theme";

type ScreenProps = HeaderProps & {
	/** Takes the place of the usual header. */
	header?: ReactNode;
	children: ReactNode;
	/** Stays at the bottom, within a thumb's reach. */
	footer?: ReactNode;
};

/** A header, a body that fills the rest, and a footer, all clear of the system's bars. */
export function Screen({ header, children, footer, ...usual }: ScreenProps) {
	const insets = useSafeAreaInsets();
	const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
	const clearance = {
		paddingTop: insets.top,
		paddingBottom: isAboveTabBar ? 0 : insets.bottom,
		paddingLeft: insets.left,
		paddingRight: insets.right,
	};
	return (
		<View style={[styles.screen, clearance]}>
			<View style={styles.column}>
				{header || <Header {...usual} />}
				<View style={styles.body}>{children}</View>
				<ToastSlot />
				{footer ? <View style={styles.footer}>{footer}</View> : null}
			</View>
		</View>
	);
}

/** The usual body of a screen: sections that scroll, inside the gutter. */
export function ScrollingBody({ children }: { children: ReactNode }) {
	return (
		<ScrollView
			contentContainerStyle={styles.content}
			keyboardShouldPersistTaps="handled"
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: colors.screen },
	column: {
		flex: 1,
		width: "100%",
		maxWidth: CONTENT_WIDTH,
		alignSelf: "center",
	},
	body: { flex: 1 },
	content: {
		flexGrow: 1,
		gap: space.large,
		paddingHorizontal: space.gutter,
		paddingTop: space.small,
		paddingBottom: space.large,
	},
	footer: {
		gap: space.small,
		paddingHorizontal: space.gutter,
		paddingVertical: 12,
	},
});

export const bodyContentStyle = styles.content;
