import DatabaseZap from "lucide-react-native/icons/database-zap";
import { useState } from "react";
import { RestorePanel } from "@/components/backup/RestorePanel";
import { shareRawData } from "@/components/backup/shareRawData";
import { useRestore } from "@/components/backup/useRestore";
import { Button } from "@/components/ui/Button";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { storedLedger } from "@/config/ledger";
import { useJob } from "@/hooks/useJob";
import { tryOrReport } from "@/stores/toast";

export default function UnreadableScreen() {
	const job = useJob();
	const restore = useRestore(job);
	const [isStartingAfresh, setStartingAfresh] = useState(false);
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
					onPress={() => job.run(shareRawData)}
				/>
				<Button
					tone="plain"
					label="Start afresh"
					disabled={job.isBusy}
					onPress={() => setStartingAfresh(true)}
				/>
				<Button
					label="Restore a backup"
					disabled={job.isBusy}
					onPress={restore.pick}
				/>
			</EmptyState>
			{isStartingAfresh && (
				<ConfirmPanel
					title="Start with an empty ledger?"
					message="The data that could not be opened is set aside, with its photos. You can share it from Settings, until you restore a backup or delete all data."
					confirmLabel="Start afresh"
					onConfirm={() => tryOrReport(storedLedger.startAfresh)}
					onClose={() => setStartingAfresh(false)}
				/>
			)}
			<RestorePanel {...restore} />
		</Screen>
	);
}
