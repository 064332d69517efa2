import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";

type AlarmProps = {
	text: string;
	onPress: () => void;
	/** A button that ends it. */
	remedy?: { label: string; onPress: () => void };
};

/** A red line that says what is wrong. */
export function Alarm({ text, onPress, remedy }: AlarmProps) {
	return (
		<View style={styles.alarm}>
			<Touchable label={text} onPress={onPress} style={styles.words}>
				<Icon of={TriangleAlert} size="medium" />
				<AppText variant="strong" numberOfLines={2}>
					{text}
				</AppText>
			</Touchable>
			{remedy && <Button tone="plain" {...remedy} style={styles.remedy} />}
		</View>
	);
}

const styles = StyleSheet.create({
	alarm: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		marginVertical: -space.small,
		padding: space.hair,
		borderRadius: RADIUS + space.hair,
		backgroundColor: colors.danger,
	},
	words: {
		flexGrow: 1,
		flexBasis: "55%",
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		minHeight: TOUCH_SIZE,
		paddingHorizontal: 12,
	},
	remedy: { backgroundColor: colors.screen },
});
