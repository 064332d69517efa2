import range from "lodash/range";
import { memo } from "react";
import { LockedPanel } from "@/components/settings/LockedPanel";
import { SettingRow } from "@/components/settings/SettingRow";
import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { ledger } from "@/config/ledger";
import { nameOfMonth } from "@/domain/days";
import { useSettings } from "@/hooks/useLedger";
import { hasClosedYears } from "@/services/ledger/closedYears";
import { updateSettings } from "@/services/ledger/settings";
import { tryOrReport } from "@/stores/toast";

export const YearEndSetting = memo(function YearEndSetting() {
	const { yearEndMonth } = useSettings();
	return (
		<SettingRow
			label="Year ends with"
			value={nameOfMonth(yearEndMonth)}
			editor={(close) =>
				hasClosedYears(ledger) ? (
					<LockedPanel what="The year's last month" onClose={close} />
				) : (
					<ChoicePanel
						title="Financial year ends with"
						options={range(1, 13).map((value) => ({
							value,
							label: nameOfMonth(value),
						}))}
						value={yearEndMonth}
						onChoose={(month) =>
							tryOrReport(() => updateSettings(ledger, { yearEndMonth: month }))
						}
						onClose={close}
					/>
				)
			}
		/>
	);
});
