import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { BackupReminder } from "@/components/backup/BackupReminder";
import { DeleteRound } from "@/components/round/DeleteRound";
import { FollowUp } from "@/components/round/FollowUp";
import { hasLostResults, LostResults } from "@/components/round/LostResults";
import { ResultLine } from "@/components/round/ResultLine";
import { colorOf, ResultsSummary } from "@/components/round/ResultsSummary";
import { RoundReportButton } from "@/components/round/RoundReportButton";
import { moveWithUndo } from "@/components/round/resultActs";
import { useOpenGroups } from "@/components/round/useOpenGroups";
import { useRoundExport } from "@/components/round/useRound";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import type { Round } from "@/domain/round/round";
import { type Section, summariseRound } from "@/domain/round/roundSummary";
import { useLeaveOnceGone } from "@/hooks/useLeaveOnceGone";
import { useLedger, useTables } from "@/hooks/useLedger";
import { ROUND_TABLES } from "@/services/ledger/lastSeen";
import { rowsToMove } from "@/services/ledger/roundSequel";
import { resultRows } from "@/services/ledger/rounds";
import { groupDigits } from "@/utils/text";

type Props = ScreenProps<"RoundResults">;

/** A longer section starts folded, so that it does not hide those below it. */
const LONGEST_OPEN = 20;

const startsOpen = ({ exceptions, rows }: Section) =>
	exceptions.length > 0 && rows.length <= LONGEST_OPEN;

function moveAll({ title, exceptions }: Section, round: Round) {
	const movable = rowsToMove(ledger, round, exceptions);
	return (
		movable.length > 0 && (
			<Button
				tone="plain"
				label="Move all"
				aria-label={`Move all, ${title}`}
				onPress={() => moveWithUndo(round, movable)}
			/>
		)
	);
}

export default function RoundResultsScreen(props: Props) {
	const { roundId } = props.route.params;
	const stored = useLedger(({ store }) => store.get("rounds", roundId));
	useLeaveOnceGone(stored !== undefined);
	// A deleted round's screen stays as it was while it slides away.
	const [round] = useState(stored);
	const [isLost] = useState(() => stored && hasLostResults(stored));
	if (round && isLost)
		return <LostResults round={round} onBack={props.navigation.goBack} />;
	return round ? <Results {...props} round={round} /> : null;
}

function Results({ navigation, route, round }: Props & { round: Round }) {
	const summary = useTables(
		round.finishedAt ? [] : ROUND_TABLES,
		() => summariseRound(round, resultRows(ledger, round)),
		[round],
	);
	const { isOpen: isToggled, toggle } = useOpenGroups(false);
	const [opened] = useState(() => summary.sections.map(startsOpen));
	const groups = useTables(
		ROUND_TABLES,
		() =>
			summary.sections
				.map((section, place) => ({
					title: section.title,
					count: groupDigits(section.rows.length),
					color: colorOf(section, round),
					action: moveAll(section, round),
					items: section.rows,
					isOpen: opened[place] !== isToggled(section.title),
				}))
				.filter(({ items }) => items.length > 0),
		[summary, round, opened, isToggled],
	);
	const [isDeleting, setDeleting] = useState(false);
	const exporting = useRoundExport();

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
				<ButtonRow>
					<RoundReportButton round={round} />
					<Button
						tone="plain"
						label="Export"
						aria-label="Export round results"
						icon={FileSpreadsheet}
						isBusy={exporting.isBusy}
						onPress={() => exporting.share(round)}
					/>
				</ButtonRow>
			}
		>
			<GroupedList
				groups={groups}
				onToggle={toggle}
				header={
					<ResultsSummary round={round} summary={summary}>
						{round.finishedAt && <FollowUp round={round} />}
						{route.params.isJustFinished && <BackupReminder afterRound />}
					</ResultsSummary>
				}
				renderItem={(row) => (
					<ResultLine
						round={round}
						row={row}
						onOpen={(deviceId) =>
							navigation.navigate("DeviceDetail", { deviceId })
						}
						onRegister={(qrId) => navigation.navigate("DeviceForm", { qrId })}
					/>
				)}
			/>
			{isDeleting && (
				<DeleteRound round={round} onClose={() => setDeleting(false)} />
			)}
		</Screen>
	);
}
