import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState } from "react";
import { BackupOffer } from "@/components/backup/BackupReminder";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { Fact } from "@/components/ui/Fact";
import { shareYear } from "@/components/value/shareReport";
import { useShownYear } from "@/components/value/useShownYear";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { type Day, formatDay, type Month } from "@/domain/days";
import { formatAmount } from "@/domain/money/money";
import { formatYear } from "@/domain/value/financialYear";
import { yearEndFigures } from "@/domain/value/yearEnd";
import { useJob } from "@/hooks/useJob";
import { useLedger } from "@/hooks/useLedger";
import { closedYearEnding } from "@/services/ledger/closedYears";
import {
	closeYear,
	obstacleToClosing,
	requireBook,
	type YearBook,
} from "@/services/ledger/yearBooks";
import { tryOrReport } from "@/stores/toast";
import { countOf } from "@/utils/text";

/** Finance gets either figures that will not move, or a file that says Draft. */
export function YearActions({ today }: { today: Day }) {
	const yearEnd = useShownYear(today);
	const closed = useLedger((it) => closedYearEnding(it, yearEnd));
	const canClose = useLedger((it) => !obstacleToClosing(it, yearEnd));
	const lastBackupAt = useLedger(({ settings }) => settings().lastBackupAt);
	const [asked, setAsked] = useState<YearBook>();
	const { isBusy, run } = useJob();
	const share = () => run(() => shareYear(yearEnd));
	const closeAndShare = (lastMonth: Month) =>
		run(() => {
			closeYear(ledger, lastMonth);
			return shareYear(lastMonth);
		});

	if (!canClose)
		return (
			<>
				{closed && closed.closedAt > (lastBackupAt ?? "") && (
					<BackupOffer line="This closed year is in no backup yet" isInline />
				)}
				<Button
					label={closed ? "Export" : "Export a draft"}
					icon={FileSpreadsheet}
					isBusy={isBusy}
					onPress={share}
				/>
			</>
		);
	return (
		<>
			<ButtonRow>
				<Button tone="plain" label="Draft" disabled={isBusy} onPress={share} />
				<Button
					label="Close and export"
					disabled={isBusy}
					onPress={() =>
						tryOrReport(() => setAsked(requireBook(ledger, yearEnd)))
					}
				/>
			</ButtonRow>
			{asked && (
				<CloseQuestion
					book={asked}
					onConfirm={() => closeAndShare(asked.year.lastMonth)}
					onClose={() => setAsked(undefined)}
				/>
			)}
		</>
	);
}

type CloseQuestionProps = {
	book: YearBook;
	onConfirm: () => void;
	onClose: () => void;
};

function CloseQuestion({ book, ...answers }: CloseQuestionProps) {
	const { year, rows, currency } = book;
	const { all, leftOut } = yearEndFigures(rows, year);
	return (
		<ConfirmPanel
			title={`Close ${formatYear(year.lastMonth)}?`}
			message="Its figures then stay as they are. What you correct later goes into the next year."
			confirmLabel="Close the year"
			tone="primary"
			{...answers}
		>
			<Fact label="Last day" value={formatDay(year.lastDay)} />
			<Fact label="Closing" value={formatAmount(all.closing, currency)} />
			{leftOut.length > 0 ? (
				<AppText color={colors.caution}>
					{`${countOf(leftOut.length, "device is", "devices are")} left out, for lack of a price, a date or a life.`}
				</AppText>
			) : (
				<Fact label="Left out" value="No device" />
			)}
		</ConfirmPanel>
	);
}
