import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";

type ButtonRowProps = { children: ReactNode };

/** Buttons side by side, which stack when their text needs the room. */
export function ButtonRow({ children }: ButtonRowProps) {
	return (
		<View style={styles.row}>
			{Children.map(
				children,
				(child) => child && <View style={styles.cell}>{child}</View>,
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
	cell: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
});
