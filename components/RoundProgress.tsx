import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { colors, space } from "@/constants/theme";
import type { Progress } from "@/domain/round";
import { groupDigits } from "@/utils/text";

type RoundProgressProps = { name: string; progress: Progress };

export const formatProgress = ({ checked, total }: Progress) =>
	`${groupDigits(checked)} / ${groupDigits(total)}`;

export function RoundProgress({ name, progress }: RoundProgressProps) {
	return (
		<View style={styles.progress}>
			<View style={styles.line}>
				<AppText variant="strong" numberOfLines={2}>
					{name}
				</AppText>
				<AppText variant="title" tabular>
					{formatProgress(progress)}
				</AppText>
			</View>
			<ProgressBar
				label="Devices checked"
				done={progress.checked}
				total={progress.total}
				color={colors.good}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	progress: { gap: space.small },
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: space.medium,
	},
});
