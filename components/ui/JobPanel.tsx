import { useKeepAwake } from "expo-keep-awake";
import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/ui/Panel";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { colors, RADIUS, space } from "@/constants/theme";

type JobPanelProps = {
	title: string;
	done: number;
	total: number;
	onCancel: () => void;
};

/** Covers the screen and keeps it lit while a long job runs. */
export function JobPanel({ title, done, total, onCancel }: JobPanelProps) {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return (
		<Panel title={title} message="Keep the app open." isFirm onClose={onCancel}>
			<View style={styles.well}>
				<ProgressBar label={title} done={done} total={total} />
			</View>
		</Panel>
	);
}

const styles = StyleSheet.create({
	// The bar's track has the panel's own colour.
	well: {
		padding: space.hair,
		borderRadius: RADIUS,
		backgroundColor: colors.screen,
	},
});
