import { useState } from "react";
import type { useRestore } from "@/components/backup/useRestore";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { TickRow } from "@/components/ui/TickRow";
import { ledger, storedLedger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { counterPastLostIds, IDS_SKIPPED } from "@/domain/backup/lostIds";
import { formatMoment } from "@/domain/days";
import { nameYears } from "@/domain/value/closedYear";
import type { CheckedBackup } from "@/services/backup/restoreBackup";
import { closedYearsOf } from "@/services/ledger/closedYears";
import { describeContents } from "@/services/ledger/wholeLedger";
import { countOf, groupDigits } from "@/utils/text";

function whatIsHere(): string {
	const { count } = ledger.store;
	if (storedLedger.problem()) return "the data that could not be opened";
	return count("devices") + count("rounds") + count("closedYears") > 0
		? `your settings, ${describeContents(count)}`
		: "your settings";
}

type RestorePanelProps = ReturnType<typeof useRestore>;

/** Asks before a checked backup replaces the ledger. */
export function RestorePanel({ offered, ...answers }: RestorePanelProps) {
	return offered ? <Question backup={offered} {...answers} /> : null;
}

function Question({
	backup,
	confirm,
	decline,
}: Pick<RestorePanelProps, "confirm" | "decline"> & { backup: CheckedBackup }) {
	const [skipsIds, setSkipsIds] = useState(true);
	const { createdAt, tables, settings, photoEntries, closedYearIds } = backup;
	const lostYears = closedYearsOf(ledger).filter(
		({ id }) => !closedYearIds.has(id),
	);
	const missing = tables.photos.length - photoEntries.size;
	const safeCounter = counterPastLostIds(
		{ createdAt, lastQrSeq: settings.lastQrSeq },
		ledger.settings().lastQrSeq,
		ledger.now(),
	);
	return (
		<Panel
			title="Restore this backup?"
			message={`It was created on ${formatMoment(createdAt)}, with ${describeContents((table) => tables[table].length)}.`}
			onClose={decline}
			action={
				<Button
					tone="danger"
					label="Replace all data"
					onPress={() => confirm(backup, skipsIds ? safeCounter : undefined)}
				/>
			}
		>
			{missing > 0 && (
				<AppText color={colors.caution}>
					{`${countOf(missing, "photo is", "photos are")} missing from the archive, and will show as missing.`}
				</AppText>
			)}
			{lostYears.length > 0 && (
				<AppText color={colors.caution}>
					{`You lose the figures with which you closed ${nameYears(lostYears)}: this backup does not have them.`}
				</AppText>
			)}
			<AppText>It replaces {whatIsHere()}. This cannot be undone.</AppText>
			{safeCounter !== undefined && (
				<TickRow
					label={`Number new devices ${groupDigits(IDS_SKIPPED)} higher`}
					caption="IDs given out after this backup may be on labels already"
					isTicked={skipsIds}
					onChange={setSkipsIds}
				/>
			)}
		</Panel>
	);
}
