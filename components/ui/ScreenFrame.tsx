import { useIsFocused, useNavigation } from "@react-navigation/native";
import { createContext, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { CrashBoundary } from "@/components/ui/CrashBoundary";

type ScreenFrameProps = { children: ReactNode };

/** Whether another screen is in front of this one. */
export const IsCovered = createContext(false);

/** What the navigators put around every screen. */
export function ScreenFrame({ children }: ScreenFrameProps) {
	const navigation = useNavigation();
	const isCovered = !useIsFocused();
	return (
		<View style={[styles.frame, isCovered && styles.covered]}>
			<CrashBoundary
				onBack={navigation.canGoBack() ? navigation.goBack : undefined}
			>
				<IsCovered value={isCovered}>{children}</IsCovered>
			</CrashBoundary>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1 },
	// In a browser, a covered list has to keep its size, or FlashList loses its place and mounts every row.
	covered: (Platform.OS === "web"
		? { contentVisibility: "hidden" }
		: {}) as ViewStyle,
});
