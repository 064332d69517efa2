import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo, useState } from "react";
import { BackupReminder } from "@/components/backup/BackupReminder";
import { hasLostResults, LostResults } from "@/components/backup/LostResults";
import { FollowUp } from "@/components/round/FollowUp";
import { ResultLine } from "@/components/round/ResultLine";
import { colorOf, ResultsSummary } from "@/components/round/ResultsSummary";
import { RoundReportButton } from "@/components/round/RoundReportButton";
import { moveWithUndo } from "@/components/round/resultActs";
import { useOpenGroups } from "@/components/round/useOpenGroups";
import { useLeaveWithout, useRoundExport } from "@/components/round/useRound";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import type { Round } from "@/domain/round/round";
import { type Section, summariseRound } from "@/domain/round/roundSummary";
import { useLedger, useLedgerInFront } from "@/hooks/useLedger";
import { deviceToMove } from "@/services/ledger/checks";
import { deleteFinishedRound, resultRows } from "@/services/ledger/rounds";
import { showToast, tryOrReport } from "@/stores/toast";
import { groupDigits } from "@/utils/text";

type Props = ScreenProps<"RoundResults">;

/** A longer section starts folded, so that it does not hide those below it. */
const LONGEST_OPEN = 20;

const startsOpen = ({ isException, rows }: Section) =>
	isException && rows.length <= LONGEST_OPEN;

function moveAll({ title, isException, rows }: Section) {
	const movable = isException
		? rows.filter((row) => deviceToMove(ledger, row))
		: [];
	return (
		movable.length > 0 && (
			<Button
				tone="plain"
				label="Move all"
				aria-label={`Move all, ${title}`}
				onPress={() => moveWithUndo(movable)}
			/>
		)
	);
}

export default function RoundResultsScreen(props: Props) {
	const { roundId } = props.route.params;
	const stored = useLedger(({ store }) => store.get("rounds", roundId));
	useLeaveWithout(stored);
	// A deleted round's screen stays as it was while it slides away.
	const [round] = useState(stored);
	const [isLost] = useState(() => stored && hasLostResults(stored));
	if (round && isLost)
		return <LostResults round={round} onBack={props.navigation.goBack} />;
	return round ? <Results {...props} round={round} /> : null;
}

function Results({ navigation, route, round }: Props & { round: Round }) {
	const devices = useLedgerInFront(({ store }) => store.list("devices"));
	const checks = useLedgerInFront(({ store }) => store.list("checks"));
	const notes = useLedgerInFront(({ store }) => store.list("roundNotes"));
	// The tables stand for what is read through the ledger, and cannot change a finished round.
	const changes = useMemo(() => ({}), [devices, checks, notes]);
	const source = round.finishedAt ?? changes;
	const summary = useMemo(
		() => summariseRound(round, resultRows(ledger, round)),
		[round, source],
	);
	const { isOpen: isToggled, toggle } = useOpenGroups(false);
	const [opened] = useState(() => summary.sections.map(startsOpen));
	const groups = useMemo(
		() =>
			summary.sections
				.map((section, place) => ({
					title: section.title,
					count: groupDigits(section.rows.length),
					color: colorOf(section, round),
					action: moveAll(section),
					items: section.rows,
					isOpen: opened[place] !== isToggled(section.title),
				}))
				.filter(({ items }) => items.length > 0),
		[summary, round, opened, isToggled, changes],
	);
	const [isDeleting, setDeleting] = useState(false);
	const exporting = useRoundExport();

	const remove = () =>
		tryOrReport(() => {
			deleteFinishedRound(ledger, round.id);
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
						{round.finishedAt && <FollowUp round={round} changes={changes} />}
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
