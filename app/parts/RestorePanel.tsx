import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { ledger, storedLedger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { useRestore } from "@/hooks/useRestore";
import { describeContents } from "@/services/ledger/wholeLedger";
import { countOf } from "@/utils/text";

/** Asks before a checked backup replaces the ledger. */
export function RestorePanel({
	offered,
	confirm,
	decline,
}: ReturnType<typeof useRestore>) {
	if (!offered) return null;
	const { createdAt, tables, photoEntries } = offered;
	const missing = tables.photos.length - photoEntries.size;
	const current = storedLedger.problem()
		? "the data that could not be opened"
		: `the ${describeContents(ledger.store.count)} here`;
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
			<AppText>{`It replaces ${current}, and the settings. This cannot be undone.`}</AppText>
		</Panel>
	);
}
