import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import type { Month } from "@/domain/days";
import { formatYear } from "@/domain/value/financialYear";
import { useLedger } from "@/hooks/useLedger";
import { closedYearsOf } from "@/services/ledger/closedYears";
import { reopenYear } from "@/services/ledger/yearBooks";
import { showToast, tryOrReport } from "@/stores/toast";

/** Nothing, unless that is the latest closed year. */
export function ReopenYear({ lastMonth }: { lastMonth: Month }) {
	const [isAsking, setAsking] = useState(false);
	const latest = useLedger((it) => closedYearsOf(it).pop());
	if (latest?.lastMonth !== lastMonth) return null;
	const name = formatYear(lastMonth);
	const reopen = () =>
		tryOrReport(() => {
			reopenYear(ledger, lastMonth);
			showToast(`${name} is open again`);
		});
	return (
		<>
			<ActionRow
				label="Reopen"
				aria-label={`Reopen, ${name}`}
				icon={LockOpen}
				color={colors.link}
				onPress={() => setAsking(true)}
			/>
			{isAsking && (
				<ConfirmPanel
					title={`Reopen ${name}?`}
					message="The figures with which it was closed are removed for good. It then follows today's records, which may differ from the file that finance has."
					confirmLabel="Reopen the year"
					onConfirm={reopen}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}
