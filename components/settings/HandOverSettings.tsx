import { SettingRow } from "@/components/settings/SettingRow";
import { Card } from "@/components/ui/Card";
import { EditPanel } from "@/components/ui/EditPanel";
import { ledger } from "@/config/ledger";
import { parseHandOverTerms } from "@/domain/settings";
import { useSettings } from "@/hooks/useLedger";
import { updateSettings } from "@/services/ledger/settings";

const LABEL = "Company and terms";

export function HandOverSettings() {
	const { handOverTerms } = useSettings();
	return (
		<Card title="Hand-over sheet">
			<SettingRow
				label={LABEL}
				value={handOverTerms === null ? "None" : "Change"}
				editor={(close) => (
					<EditPanel
						multiline
						title="Hand-over sheet"
						message="Each sheet prints this above the signatures."
						label={LABEL}
						initial={handOverTerms ?? ""}
						parse={parseHandOverTerms}
						onSave={(terms) => updateSettings(ledger, { handOverTerms: terms })}
						onClose={close}
					/>
				)}
			/>
		</Card>
	);
}
