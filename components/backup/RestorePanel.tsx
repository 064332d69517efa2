import type { useRestore } from "@/components/backup/useRestore";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { ledger, storedLedger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { describeContents } from "@/services/ledger/wholeLedger";
import { countOf } from "@/utils/text";

function whatIsHere(): string {
	const { count } = ledger.store;
	if (storedLedger.problem()) return "the data that could not be opened";
	return count("devices") + count("rounds") > 0
		? `your settings, ${describeContents(count)}`
		: "your settings";
}

/** Asks before a checked backup replaces the ledger. */
export function RestorePanel({
	offered,
	confirm,
	decline,
}: ReturnType<typeof useRestore>) {
	if (!offered) return null;
	const { createdAt, tables, photoEntries } = offered;
	const missing = tables.photos.length - photoEntries.size;
	return (
		<Panel
			title="Restore this backup?"
			message={`It was created on ${formatMoment(createdAt)}, with ${describeContents((table) => tables[table].length)}.`}
			onClose={decline}
			action={
				<Button
					tone="danger"
					label="Replace all data"
					onPress={() => confirm(offered)}
				/>
			}
		>
			{missing > 0 && (
				<AppText color={colors.caution}>
					{`${countOf(missing, "photo is", "photos are")} missing from the archive, and will show as missing.`}
				</AppText>
			)}
			<AppText>It replaces {whatIsHere()}. This cannot be undone.</AppText>
		</Panel>
	);
}
