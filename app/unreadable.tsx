import DatabaseZap from "lucide-react-native/icons/database-zap";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { storedLedger } from "@/config/ledger";
import { useJob } from "@/hooks/useJob";
import { shareFile } from "@/services/platform/share";

export default function UnreadableScreen() {
	const { isBusy, run } = useJob();
	const shareRawData = () =>
		run(() =>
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
					isBusy={isBusy}
					onPress={shareRawData}
				/>
			</EmptyState>
		</Screen>
	);
}
