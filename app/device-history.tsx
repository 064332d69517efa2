import { StyleSheet } from "react-native";
import { HistoryRow } from "@/components/device/HistoryRow";
import { useHistory } from "@/components/device/useHistory";
import { NoteRow } from "@/components/note/NoteRow";
import { useNotePanel } from "@/components/note/useNotePanel";
import { AppText } from "@/components/ui/AppText";
import { RowList } from "@/components/ui/RowList";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/constants/routes";
import { colors, space } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { isNote, keyOfHappening } from "@/domain/device/datedNote";
import { useSettings } from "@/hooks/useLedger";
import { dotted } from "@/utils/text";

export default function DeviceHistoryScreen({
	navigation,
	route,
}: ScreenProps<"DeviceHistory">) {
	const { deviceId } = route.params;
	const { device, happenings } = useHistory(deviceId);
	const { correct, panel } = useNotePanel(deviceId);
	const settings = useSettings();
	return (
		<Screen title="History" onBack={navigation.goBack}>
			<RowList
				focusable
				data={happenings}
				keyExtractor={keyOfHappening}
				ListHeaderComponent={
					<AppText variant="strong" style={styles.edge}>
						{device
							? dotted(device.name, device.qrId)
							: "This device was deleted."}
					</AppText>
				}
				renderItem={({ item }) =>
					isNote(item) ? (
						<NoteRow note={item} style={styles.row} onCorrect={correct} />
					) : (
						<HistoryRow entry={item} currency={settings} style={styles.row} />
					)
				}
				ListFooterComponent={
					device && (
						<AppText variant="note" color={colors.muted} style={styles.edge}>
							{`Added ${formatMoment(device.createdAt)}`}
						</AppText>
					)
				}
			/>
			{panel}
		</Screen>
	);
}

const styles = StyleSheet.create({
	edge: { paddingVertical: space.medium },
	row: {
		paddingVertical: 12,
		borderBottomWidth: 1,
		borderBottomColor: colors.panel,
	},
});
