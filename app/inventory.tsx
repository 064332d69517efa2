import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useCallback, useState } from "react";
import { PastRounds } from "@/components/round/PastRounds";
import { RoundProgress } from "@/components/round/RoundProgress";
import { RoundRooms } from "@/components/round/RoundRooms";
import { useRoundExport } from "@/components/round/useRound";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ChipCloud } from "@/components/ui/ChipCloud";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { FormBody } from "@/components/ui/FormBody";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { ledger } from "@/config/ledger";
import type { TabProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { formatDay } from "@/domain/days";
import type { Round } from "@/domain/round";
import { useLedger, useLedgerInFront } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";
import { openRound } from "@/services/ledger/roundMembership";
import {
	finishRound,
	openProgress,
	startRound,
} from "@/services/ledger/rounds";
import { tryOrReport } from "@/stores/toast";
import { countOf } from "@/utils/text";

type Navigation = Pick<TabProps<"Inventory">, "navigation">;

export default function InventoryScreen({ navigation }: TabProps<"Inventory">) {
	const round = useLedgerInFront(openRound);
	return round ? (
		<OpenRound round={round} navigation={navigation} />
	) : (
		<NoRound navigation={navigation} />
	);
}

function NoRound({ navigation }: Navigation) {
	const today = useToday();
	const [name, setName] = useState<string>();
	const total = useLedger(({ index }) => index.activeCount());
	const start = () => tryOrReport(() => startRound(ledger, name ?? ""));
	return (
		<Screen title="Inventory">
			<FormBody>
				<Card title="New round">
					<AppText color={colors.onSelected}>
						{total === 0
							? "There are no devices to check yet. Any that you add will join the round."
							: `There ${total === 1 ? "is" : "are"} ${countOf(total, "device")} to find. You can stop and carry on at any time.`}
					</AppText>
					<TextField
						label="Round name"
						value={name ?? formatDay(today)}
						onChangeText={setName}
						maxLength={100}
						selectTextOnFocus
					/>
					<Button label="Start round" onPress={start} />
				</Card>
				<Card title="Past rounds">
					<PastRounds
						onOpen={(roundId) =>
							navigation.navigate("RoundResults", { roundId })
						}
					/>
				</Card>
			</FormBody>
		</Screen>
	);
}

function OpenRound({ round, navigation }: Navigation & { round: Round }) {
	const checked = useLedgerInFront(() => openProgress(ledger).checked);
	const total = useLedgerInFront(() => openProgress(ledger).total);
	const hasPastRounds = useLedger(({ store }) => store.count("rounds") > 1);
	const [isFinishing, setFinishing] = useState(false);
	const exporting = useRoundExport();
	const openDevice = useCallback(
		(deviceId: string) => navigation.navigate("DeviceDetail", { deviceId }),
		[navigation],
	);
	const showResults = () =>
		navigation.navigate("RoundResults", { roundId: round.id });
	const left = total - checked;

	return (
		<Screen
			title="Inventory"
			action={
				<IconButton
					label="Export round results"
					icon={FileSpreadsheet}
					disabled={exporting.isBusy}
					onPress={() => exporting.share(round)}
				/>
			}
			footer={
				<ButtonRow>
					<Button
						tone="plain"
						label="Finish round"
						onPress={() => setFinishing(true)}
					/>
					<Button
						label="Scan"
						icon={ScanLine}
						onPress={() => navigation.navigate("RoundScanner")}
					/>
				</ButtonRow>
			}
		>
			<RoundRooms onOpen={openDevice}>
				<RoundProgress progress={{ checked, total }}>
					{round.name}
				</RoundProgress>
				<ChipCloud>
					<Chip label="Results so far" onPress={showResults} />
					{hasPastRounds && (
						<Chip
							label="Past rounds"
							onPress={() => navigation.navigate("PastRounds")}
						/>
					)}
				</ChipCloud>
			</RoundRooms>
			{isFinishing && (
				<ConfirmPanel
					title="Finish this round?"
					message={`${
						left === 0
							? "No device is unchecked."
							: `${countOf(left, "device is", "devices are")} unchecked, and will be listed as not found.`
					} The results cannot be changed afterwards.`}
					tone={left === 0 ? "primary" : "danger"}
					confirmLabel="Finish round"
					onConfirm={() =>
						tryOrReport(() => finishRound(ledger)) && showResults()
					}
					onClose={() => setFinishing(false)}
				/>
			)}
		</Screen>
	);
}
