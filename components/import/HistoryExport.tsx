import History from "lucide-react-native/icons/history";
import { useState } from "react";
import { shareHistory } from "@/actions/shareWorkbook";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { TickRow } from "@/components/ui/TickRow";
import { colors } from "@/constants/theme";
import { useJob } from "@/hooks/useJob";
import { useDevicesInFront } from "@/hooks/useLedger";
import { useFilterWords, useListedDevices } from "@/hooks/useListedDevices";

export function HistoryExport({ isBusy }: { isBusy: boolean }) {
	const job = useJob();
	const all = useDevicesInFront();
	const listed = useListedDevices();
	const filter = useFilterWords();
	const [isTicked, setTicked] = useState(false);
	if (all.length === 0) return null;
	const canFollow = filter !== "" && listed.length > 0;

	const share = () =>
		canFollow && isTicked
			? shareHistory(
					listed.map(({ device }) => device),
					filter,
				)
			: shareHistory(all);

	return (
		<Card title="History">
			<AppText color={colors.muted}>
				Share an .xlsx file with a row for each change and each dated note.
			</AppText>
			{canFollow && (
				<TickRow
					label="Only the filtered list"
					isTicked={isTicked}
					onChange={setTicked}
				/>
			)}
			<Button
				tone="plain"
				label="Export the history"
				icon={History}
				disabled={isBusy || job.isBusy}
				onPress={() => job.run(share)}
			/>
		</Card>
	);
}
