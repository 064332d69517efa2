import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import FolderDown from "lucide-react-native/icons/folder-down";
import { View } from "react-native";
import { RestorePanel } from "@/components/backup/RestorePanel";
import { SavedQuestion } from "@/components/backup/SavedQuestion";
import { shareRawData } from "@/components/backup/shareRawData";
import { useBackup } from "@/components/backup/useBackup";
import { useRestore } from "@/components/backup/useRestore";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { storedLedger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { useJob } from "@/hooks/useJob";
import { useSettings } from "@/hooks/useLedger";

export function BackupSettings({ onRestored }: { onRestored: () => void }) {
	const { lastBackupAt } = useSettings();
	const job = useJob();
	const backup = useBackup(job);
	const restore = useRestore(job, onRestored);
	return (
		<Card title="Backup">
			<AppText variant="note" color={colors.muted}>
				This phone holds the only copy of your ledger. Keep a backup somewhere
				else.
			</AppText>
			<Fact
				label="Last backup"
				value={lastBackupAt ? formatMoment(lastBackupAt) : "Never"}
			/>
			<View>
				<ActionRow
					label="Create backup"
					icon={Archive}
					disabled={job.isBusy}
					onPress={backup.share}
				/>
				<ActionRow
					label="Save to folder"
					icon={FolderDown}
					disabled={job.isBusy}
					onPress={backup.saveToFolder}
				/>
				<ActionRow
					label="Restore a backup"
					icon={ArchiveRestore}
					disabled={job.isBusy}
					onPress={restore.pick}
				/>
				{storedLedger.hasDataSetAside() && (
					<ActionRow
						label="Share raw data"
						caption="Includes the ledger that was set aside"
						icon={DatabaseZap}
						disabled={job.isBusy}
						onPress={() => job.run(shareRawData)}
					/>
				)}
			</View>
			<SavedQuestion {...backup} />
			<RestorePanel {...restore} />
		</Card>
	);
}
