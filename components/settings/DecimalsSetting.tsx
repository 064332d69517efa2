import { useState } from "react";
import { LockedPanel } from "@/components/settings/LockedPanel";
import { SettingRow } from "@/components/settings/SettingRow";
import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { Fact } from "@/components/ui/Fact";
import { ledger } from "@/config/ledger";
import { formatDay } from "@/domain/days";
import { exampleAmount, formatAmount } from "@/domain/money/money";
import { DECIMAL_CHOICES } from "@/domain/settings";
import { useSettings } from "@/hooks/useLedger";
import { hasClosedYears } from "@/services/ledger/closedYears";
import {
	changeDecimals,
	type TotalChange,
	totalsWithDecimals,
} from "@/services/ledger/settings";
import { tryOrReport } from "@/stores/toast";
import { countOf } from "@/utils/text";

type Proposal = { decimals: number; totals: TotalChange[] };

export function DecimalsSetting() {
	const settings = useSettings();
	const [proposal, setProposal] = useState<Proposal>();

	function propose(decimals: number) {
		if (decimals === settings.currencyDecimals) return;
		tryOrReport(() => {
			const totals = totalsWithDecimals(ledger, decimals);
			if (totals.length > 0) setProposal({ decimals, totals });
			else changeDecimals(ledger, decimals);
		});
	}

	return (
		<>
			<SettingRow
				label="Decimals"
				value={String(settings.currencyDecimals)}
				editor={(close) =>
					hasClosedYears(ledger) ? (
						<LockedPanel what="The decimals" onClose={close} />
					) : (
						<ChoicePanel
							title="Decimals"
							options={DECIMAL_CHOICES.map((value) => ({
								value,
								label: `${countOf(value, "decimal")} (${exampleAmount(value)})`,
							}))}
							value={settings.currencyDecimals}
							onChoose={propose}
							onClose={close}
						/>
					)
				}
			/>
			{proposal && (
				<ConfirmPanel
					title={`Change to ${countOf(proposal.decimals, "decimal")}?`}
					message="Prices stay as they are, but depreciation is rounded anew, also for years that have ended."
					confirmLabel="Change decimals"
					tone="primary"
					onConfirm={() =>
						tryOrReport(() => changeDecimals(ledger, proposal.decimals))
					}
					onClose={() => setProposal(undefined)}
				>
					{proposal.totals.map(({ day, before, after }) => (
						<Fact
							key={day}
							label={`Book value on ${formatDay(day)}`}
							value={`${formatAmount(before, settings)} becomes ${formatAmount(after, { ...settings, currencyDecimals: proposal.decimals })}`}
						/>
					))}
				</ConfirmPanel>
			)}
		</>
	);
}
