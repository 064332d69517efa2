import Undo2 from "lucide-react-native/icons/undo-2";
import { StyleSheet, View } from "react-native";
import { undoChange } from "@/actions/undo";
import { UndoImport } from "@/components/import/UndoImport";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import { TextButton } from "@/components/ui/TextButton";
import type { ScreenProps } from "@/constants/routes";
import { colors, space } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { useLedger } from "@/hooks/useLedger";
import { lastImport } from "@/services/import/importUndo";
import {
	launchedAt,
	MOST_RECENT_CHANGES,
	type RecentChange,
	useRecentChanges,
} from "@/stores/recentChanges";

export default function RecentChangesScreen({
	navigation,
}: ScreenProps<"RecentChanges">) {
	const { changes } = useRecentChanges();
	const imported = useLedger(lastImport);
	const rows = changes.map((change) => (
		<ChangeRow
			key={change.id}
			{...change}
			onUndo={() => undoChange(change.id)}
		/>
	));
	if (imported && imported.at >= launchedAt) {
		const { summary, at } = imported;
		rows.splice(
			changes.filter((change) => change.at > at).length,
			0,
			<UndoImport key="import">
				{(ask) => (
					<ChangeRow message={`Imported ${summary}`} at={at} onUndo={ask} />
				)}
			</UndoImport>,
		);
	}
	return (
		<Screen title="Recent changes" onBack={navigation.goBack}>
			{rows.length > 0 ? (
				<ScrollingBody>
					<View>{rows}</View>
				</ScrollingBody>
			) : (
				<EmptyState
					icon={Undo2}
					title="Nothing to undo"
					message={`Your last ${MOST_RECENT_CHANGES} changes are listed here, each with its Undo, until the app is closed.`}
				/>
			)}
		</Screen>
	);
}

type ChangeRowProps = Pick<RecentChange, "message" | "at" | "verdict"> & {
	onUndo: () => void;
};

function ChangeRow({ message, at, verdict, onUndo }: ChangeRowProps) {
	return (
		<View style={styles.row}>
			<View accessible style={styles.text}>
				<AppText color={verdict ? colors.muted : colors.text}>
					{message}
				</AppText>
				<AppText variant="caption" color={colors.muted}>
					{verdict ?? formatMoment(at)}
				</AppText>
			</View>
			<View style={styles.action}>
				{!verdict && (
					<TextButton
						label="Undo"
						aria-label={`Undo, ${message}`}
						onPress={onUndo}
					/>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		paddingVertical: 12,
		borderBottomWidth: 1,
		borderBottomColor: colors.panel,
	},
	text: { flex: 1 },
	// As wide without its button, so that an Undo moves no other row.
	action: { width: 76, alignItems: "flex-end" },
});
