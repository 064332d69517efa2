import Constants from "expo-constants";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { BackupSettings } from "@/components/backup/BackupSettings";
import { FieldSettings } from "@/components/settings/FieldSettings";
import { HandOverSettings } from "@/components/settings/HandOverSettings";
import {
	CurrencySettings,
	LifeSettings,
	QrSettings,
} from "@/components/settings/LedgerSettings";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { deleteAllData, describeContents } from "@/services/ledger/wholeLedger";
import { updateBackupHabit } from "@/stores/backupHabit";
import { clearListFilter } from "@/stores/listFilter";
import { showToast, tryOrReport } from "@/stores/toast";
import { useWhereabouts } from "@/stores/whereabouts";

export default function SettingsScreen({
	navigation,
}: ScreenProps<"Settings">) {
	const [isDeleting, setDeleting] = useState(false);

	/** No search, filter or place of the old ledger carries over to the new one. */
	function restart() {
		clearListFilter();
		useWhereabouts.setState(useWhereabouts.getInitialState(), true);
		navigation.popTo("Tabs", { screen: "List" });
	}

	const deleteAll = () =>
		tryOrReport(() => {
			deleteAllData(ledger);
			updateBackupHabit({ putOffAt: null });
			restart();
			showToast("All data deleted");
		});

	return (
		<Screen title="Settings" onBack={navigation.goBack}>
			<ScrollingBody>
				<BackupSettings onRestored={restart} />
				<FieldSettings />
				<CurrencySettings />
				<QrSettings />
				<LifeSettings />
				<HandOverSettings />
				<ActionRow
					label="Delete all data"
					icon={Trash2}
					color={colors.error}
					onPress={() => setDeleting(true)}
				/>
				<AppText variant="caption" color={colors.muted}>
					Version {Constants.expoConfig?.version}
				</AppText>
			</ScrollingBody>
			{isDeleting && (
				<ConfirmPanel
					title="Delete all data?"
					message={`${describeContents(ledger.store.count)} are removed for good. ${ledger.fields().own.length > 0 ? "So are your fields, but other" : "Your"} settings stay.`}
					confirmLabel="Delete everything"
					onConfirm={deleteAll}
					onClose={() => setDeleting(false)}
				/>
			)}
		</Screen>
	);
}
