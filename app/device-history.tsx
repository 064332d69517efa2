import { StyleSheet } from "react-native";
import { HistoryRow } from "@/components/device/HistoryRow";
import { useHistory } from "@/components/device/useHistory";
import { AppText } from "@/components/ui/AppText";
import { RowList } from "@/components/ui/RowList";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/constants/routes";
import { colors, space } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { useSettings } from "@/hooks/useLedger";
import { dotted } from "@/utils/text";

export default function DeviceHistoryScreen({
	navigation,
	route,
}: ScreenProps<"DeviceHistory">) {
	const { device, entries } = useHistory(route.params.deviceId);
	const settings = useSettings();
	return (
		<Screen title="History" onBack={navigation.goBack}>
			<RowList
				focusable
				data={entries}
				keyExtractor={({ id }) => id}
				ListHeaderComponent={
					<AppText variant="strong" style={styles.edge}>
						{device
							? dotted(device.name, device.qrId)
							: "This device was deleted."}
					</AppText>
				}
				renderItem={({ item }) => (
					<HistoryRow entry={item} currency={settings} style={styles.row} />
				)}
				ListFooterComponent={
					device && (
						<AppText variant="note" color={colors.muted} style={styles.edge}>
							{`Added ${formatMoment(device.createdAt)}`}
						</AppText>
					)
				}
			/>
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
