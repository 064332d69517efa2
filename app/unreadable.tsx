import DatabaseZap from "lucide-react-native/icons/database-zap";
import { RestorePanel } from "@/components/backup/RestorePanel";
import { useRestore } from "@/components/backup/useRestore";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { JobPanel } from "@/components/ui/JobPanel";
import { Screen } from "@/components/ui/Screen";
import { storedLedger } from "@/config/ledger";
import { useCancellableJob } from "@/hooks/useCancellableJob";
import { shareFile } from "@/services/platform/share";

export default function UnreadableScreen() {
	const job = useCancellableJob();
	const restore = useRestore(job);
	const shareRawData = () =>
		job.run(() =>
			shareFile({
				name: "ledger-raw-data.json",
				mimeType: "application/json",
				bytes: new TextEncoder().encode(storedLedger.rawData()),
			}),
		);
	return (
		<Screen title="Equipment">
			<EmptyState
				icon={DatabaseZap}
				title="Your ledger could not be opened"
				message={`${storedLedger.problem()} Nothing has been changed.`}
			>
				<Button
					tone="plain"
					label="Share raw data"
					disabled={job.isBusy}
					onPress={shareRawData}
				/>
				<Button
					label="Restore a backup"
					disabled={job.isBusy}
					onPress={restore.pick}
				/>
			</EmptyState>
			<RestorePanel {...restore} />
			{job.progress && <JobPanel {...job.progress} onCancel={job.cancel} />}
		</Screen>
	);
}
