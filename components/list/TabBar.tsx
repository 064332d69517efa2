import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import List from "lucide-react-native/icons/list";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";

/** The stock bar has a fixed height, which cuts off large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	return (
		<View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
			{state.routes.map(({ key, name }, index) => {
				const isChosen = index === state.index;
				const color = isChosen ? colors.link : colors.muted;
				return (
					<Touchable
						key={key}
						role="tab"
						aria-selected={isChosen}
						label={name}
						onPress={() => navigation.navigate(name)}
						style={styles.tab}
					>
						<Icon of={name === "List" ? List : ClipboardCheck} color={color} />
						<AppText
							variant={isChosen ? "label" : "note"}
							color={color}
							maxFontSizeMultiplier={1.4}
						>
							{name}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", backgroundColor: colors.card },
	tab: {
		flex: 1,
		alignItems: "center",
		paddingTop: space.small,
		paddingBottom: space.hair,
	},
});
