import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space, TOUCH_SIZE } from "@/constants/theme";

type SettingRowProps = {
	label: string;
	value: string;
	/** The panel that a tap opens. */
	editor: (close: () => void) => ReactNode;
};

export function SettingRow({ label, value, editor }: SettingRowProps) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Touchable
				label={`${label}, ${value}`}
				onPress={() => setOpen(true)}
				style={styles.row}
			>
				<AppText>{label}</AppText>
				<AppText variant="strong" color={colors.link} style={styles.value}>
					{value}
				</AppText>
			</Touchable>
			{isOpen && editor(() => setOpen(false))}
		</>
	);
}

const styles = StyleSheet.create({
	value: { maxWidth: "100%" },
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "center",
		justifyContent: "space-between",
		columnGap: space.medium,
		minHeight: TOUCH_SIZE,
		paddingVertical: space.small,
	},
});
