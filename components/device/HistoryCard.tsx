import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import { HistoryRow } from "@/components/device/HistoryRow";
import { useHistory } from "@/components/device/useHistory";
import { NoteRow } from "@/components/note/NoteRow";
import { useNotePanel } from "@/components/note/useNotePanel";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { isNote, keyOfHappening } from "@/domain/device/datedNote";
import { formerUserIn } from "@/domain/device/historyText";
import { useSettings } from "@/hooks/useLedger";
import { countOf, dotted } from "@/utils/text";

type HistoryCardProps = { deviceId: string };

const LATEST = 3;

export function HistoryCard({ deviceId }: HistoryCardProps) {
	const navigation = useNavigation<ScreenProps<"DeviceDetail">["navigation"]>();
	const settings = useSettings();
	const { device, entries, notes, happenings } = useHistory(deviceId);
	const { add, correct, panel } = useNotePanel(deviceId);
	if (!device) return null;
	const lost = device.revision - entries.length;
	const former = formerUserIn(entries);
	return (
		<Card title="History">
			{former && <Fact label="Former user" value={former} />}
			{happenings
				.slice(0, LATEST)
				.map((each) =>
					isNote(each) ? (
						<NoteRow
							key={keyOfHappening(each)}
							note={each}
							lines={2}
							onCorrect={correct}
						/>
					) : (
						<HistoryRow
							key={keyOfHappening(each)}
							entry={each}
							currency={settings}
							lines={2}
						/>
					),
				)}
			{device.revision + notes.length === 0 && (
				<AppText color={colors.muted}>No changes recorded</AppText>
			)}
			{lost > 0 && (
				<AppText variant="note" color={colors.caution}>
					{`${countOf(lost, "change")} could not be read: the stored history is damaged.`}
				</AppText>
			)}
			{/* With another status, it stands under that. */}
			{device.status === "InOperation" && (
				<ActionRow
					label="Add note"
					icon={MessageSquarePlus}
					color={colors.link}
					onPress={add}
				/>
			)}
			{happenings.length > 0 && (
				<ActionRow
					label="Show all history"
					caption={dotted(
						entries.length > 0 && countOf(entries.length, "change"),
						notes.length > 0 && countOf(notes.length, "note"),
					)}
					icon={History}
					color={colors.link}
					onPress={() => navigation.navigate("DeviceHistory", { deviceId })}
				/>
			)}
			<AppText variant="caption" color={colors.muted}>
				{`Added ${formatMoment(device.createdAt)}\nUpdated ${formatMoment(device.updatedAt)}`}
			</AppText>
			{panel}
		</Card>
	);
}
