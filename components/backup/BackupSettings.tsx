import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { View } from "react-native";
import { RestorePanel } from "@/components/backup/RestorePanel";
import { useBackup } from "@/components/backup/useBackup";
import { useRestore } from "@/components/backup/useRestore";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { JobPanel } from "@/components/ui/JobPanel";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { useCancellableJob } from "@/hooks/useCancellableJob";
import { useSettings } from "@/hooks/useLedger";

export function BackupSettings({ onRestored }: { onRestored: () => void }) {
	const { lastBackupAt } = useSettings();
	const job = useCancellableJob();
	const backUp = useBackup(job);
	const restore = useRestore(job, onRestored);
	return (
		<Card title="Backup">
			<AppText variant="note" color={colors.muted}>
				This phone holds the only copy of your ledger. Keep a backup somewhere
				else.
			</AppText>
			<Fact
				label="Last created"
				value={lastBackupAt ? formatMoment(lastBackupAt) : "Never"}
			/>
			<View>
				<ActionRow
					label="Create backup"
					icon={Archive}
					disabled={job.isBusy}
					onPress={backUp}
				/>
				<ActionRow
					label="Restore a backup"
					icon={ArchiveRestore}
					disabled={job.isBusy}
					onPress={restore.pick}
				/>
			</View>
			<RestorePanel {...restore} />
			{job.progress && <JobPanel {...job.progress} onCancel={job.cancel} />}
		</Card>
	);
}
