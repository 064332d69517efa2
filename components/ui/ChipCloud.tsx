import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";

type ChipCloudProps = { children: ReactNode };

/** Chips that wrap, where all of them should be seen at once. */
export function ChipCloud({ children }: ChipCloudProps) {
	return <View style={styles.cloud}>{children}</View>;
}

const styles = StyleSheet.create({
	cloud: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
});
