import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/theme";

type ProgressBarProps = {
	label: string;
	done: number;
	total: number;
	color?: string;
};

export function ProgressBar({
	label,
	done,
	total,
	color = colors.link,
}: ProgressBarProps) {
	const percent = total > 0 ? Math.floor((done / total) * 100) : 0;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<View
				style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	track: {
		height: 8,
		borderRadius: 4,
		overflow: "hidden",
		backgroundColor: colors.panel,
	},
	fill: { height: "100%", borderRadius: 4 },
});
