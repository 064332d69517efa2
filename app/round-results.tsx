import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KindIcon } from "@/components/device/KindIcon";
import { RoundProgress } from "@/components/round/RoundProgress";
import { useOpenGroups } from "@/components/round/useOpenGroups";
import { useRoundExport } from "@/components/round/useRound";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { GroupedList } from "@/components/ui/GroupedList";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors, space } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Round } from "@/domain/round";
import { isFoundElsewhere } from "@/domain/roundResults";
import { summariseRound } from "@/domain/roundSummary";
import {
	deleteFinishedRound,
	openProgress,
	resultRows,
} from "@/services/ledger/rounds";
import { showToast, tryOrReport } from "@/stores/toast";
import { dotted, groupDigits } from "@/utils/text";

const sectionsOf = (round: Round) =>
	summariseRound(round, resultRows(ledger, round)).sections.map(
		({ title, rows }) => ({ title, items: rows }),
	);

export default function RoundResultsScreen({
	navigation,
	route,
}: ScreenProps<"RoundResults">) {
	// Nothing on this screen changes a round, so it reads the results once.
	const [round] = useState(
		() => ledger.store.get("rounds", route.params.roundId) as Round,
	);
	const [sections] = useState(() => sectionsOf(round));
	const { isOpen, toggle } = useOpenGroups(false);
	const [isDeleting, setDeleting] = useState(false);
	const exporting = useRoundExport();
	const groups = useMemo(
		() =>
			sections.map((section) => ({
				...section,
				count: groupDigits(section.items.length),
				isOpen: isOpen(section.title),
			})),
		[sections, isOpen],
	);

	const remove = () =>
		tryOrReport(() => {
			deleteFinishedRound(ledger, round.id);
			navigation.goBack();
			showToast(`Deleted ${round.name}`);
		});

	return (
		<Screen
			title={round.finishedAt ? "Round results" : "Results so far"}
			onBack={navigation.goBack}
			action={
				round.finishedAt && (
					<IconButton
						label="Delete round"
						icon={Trash2}
						onPress={() => setDeleting(true)}
					/>
				)
			}
			footer={
				<Button
					label="Export round results"
					icon={FileSpreadsheet}
					isBusy={exporting.isBusy}
					onPress={() => exporting.share(round)}
				/>
			}
		>
			<GroupedList
				groups={groups}
				onToggle={toggle}
				header={
					<View style={styles.header}>
						<RoundProgress progress={round.progress ?? openProgress(ledger)}>
							{round.name}
						</RoundProgress>
						<AppText variant="caption" color={colors.muted}>
							{dotted(
								`Started ${formatMoment(round.startedAt)}`,
								round.finishedAt &&
									`Finished ${formatMoment(round.finishedAt)}`,
							)}
						</AppText>
					</View>
				}
				renderItem={(row) => (
					<ListRow
						title={row.name ?? row.qrId}
						caption={dotted(row.name && row.qrId, row.location, row.user)}
						detail={dotted(
							row.foundAt &&
								(!row.location || isFoundElsewhere(row)) &&
								`Found in ${row.foundAt}`,
							row.reason,
							row.at && formatMoment(row.at),
						)}
						icon={
							row.type ? (
								<KindIcon kind={row.type} />
							) : (
								<Icon of={CircleQuestionMark} color={colors.muted} />
							)
						}
					/>
				)}
			/>
			{isDeleting && (
				<ConfirmPanel
					title={`Delete ${round.name}?`}
					message="Its results are removed for good. Your devices stay as they are."
					confirmLabel="Delete"
					onConfirm={remove}
					onClose={() => setDeleting(false)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { gap: space.small, paddingBottom: space.small },
});
