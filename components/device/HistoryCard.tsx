import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import { HistoryRow } from "@/components/device/HistoryRow";
import { useHistory } from "@/components/device/useHistory";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { formerUserIn } from "@/domain/device/historyText";
import { useSettings } from "@/hooks/useLedger";
import { countOf } from "@/utils/text";

type HistoryCardProps = { deviceId: string };

const LATEST = 3;

export function HistoryCard({ deviceId }: HistoryCardProps) {
	const navigation = useNavigation<ScreenProps<"DeviceDetail">["navigation"]>();
	const settings = useSettings();
	const { device, entries } = useHistory(deviceId);
	if (!device) return null;
	const lost = device.revision - entries.length;
	const former = formerUserIn(entries);
	return (
		<Card title="History">
			{former && <Fact label="Former user" value={former} />}
			{entries.slice(0, LATEST).map((entry) => (
				<HistoryRow
					key={entry.id}
					entry={entry}
					currency={settings}
					lines={2}
				/>
			))}
			{device.revision === 0 && (
				<AppText color={colors.muted}>No changes recorded</AppText>
			)}
			{lost > 0 && (
				<AppText variant="note" color={colors.caution}>
					{`${countOf(lost, "change")} could not be read: the stored history is damaged.`}
				</AppText>
			)}
			{entries.length > 0 && (
				<ActionRow
					label="Show all history"
					caption={countOf(entries.length, "change")}
					icon={History}
					color={colors.link}
					onPress={() => navigation.navigate("DeviceHistory", { deviceId })}
				/>
			)}
			<AppText variant="caption" color={colors.muted}>
				{`Added ${formatMoment(device.createdAt)}\nUpdated ${formatMoment(device.updatedAt)}`}
			</AppText>
		</Card>
	);
}
