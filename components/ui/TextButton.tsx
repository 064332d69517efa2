import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { colors } from "@/constants/theme";

/** A button with no fill, for beside a title or a row of chips. */
export function TextButton(props: Omit<TouchableProps, "children" | "style">) {
	return (
		<Touchable {...props} style={styles.button}>
			<AppText variant="label" color={colors.link} maxFontSizeMultiplier={1.4}>
				{props.label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { minHeight: 44, justifyContent: "center", paddingHorizontal: 12 },
});
