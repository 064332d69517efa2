import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { colors, space } from "@/constants/theme";
import type { Progress } from "@/domain/round/round";
import { groupDigits } from "@/utils/text";

type RoundProgressProps = {
	progress: Progress;
	/** The round's name, or a control in its place. */
	children: ReactNode;
};

export const formatProgress = ({ checked, total }: Progress) =>
	`${groupDigits(checked)} / ${groupDigits(total)}`;

export const RoundBar = ({ checked, total }: Progress) => (
	<ProgressBar
		label="Devices checked"
		done={checked}
		total={total}
		color={colors.good}
	/>
);

export function RoundProgress({ progress, children }: RoundProgressProps) {
	return (
		<View style={styles.progress}>
			<View style={styles.line}>
				{typeof children === "string" ? (
					<AppText variant="strong" numberOfLines={2}>
						{children}
					</AppText>
				) : (
					children
				)}
				<AppText variant="title" tabular>
					{formatProgress(progress)}
				</AppText>
			</View>
			<RoundBar {...progress} />
		</View>
	);
}

const styles = StyleSheet.create({
	progress: { gap: space.small },
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: space.medium,
	},
});
