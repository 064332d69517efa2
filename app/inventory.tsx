import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import History from "lucide-react-native/icons/history";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { NewRound } from "@/components/round/NewRound";
import { OpenRoundLine } from "@/components/round/OpenRoundLine";
import { PastRounds } from "@/components/round/PastRounds";
import { RoundRooms } from "@/components/round/RoundRooms";
import { useRoundExport } from "@/components/round/useRound";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { FormBody } from "@/components/ui/FormBody";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TextButton } from "@/components/ui/TextButton";
import { ledger } from "@/config/ledger";
import type { TabProps } from "@/constants/routes";
import { space } from "@/constants/theme";
import type { Round } from "@/domain/round/round";
import { useLedger, useLedgerInFront } from "@/hooks/useLedger";
import { openRound } from "@/services/ledger/roundMembership";
import { finishRound, openProgress } from "@/services/ledger/rounds";
import { tryOrReport } from "@/stores/toast";
import { countOf } from "@/utils/text";

type Navigation = Pick<TabProps<"Inventory">, "navigation">;

export default function InventoryScreen({ navigation }: TabProps<"Inventory">) {
	const round = useLedgerInFront(openRound);
	if (round)
		return <OpenRound key={round.id} round={round} navigation={navigation} />;
	return (
		<Screen title="Inventory">
			<FormBody>
				<NewRound />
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
	const showResults = (isJustFinished?: boolean) =>
		navigation.navigate("RoundResults", { roundId: round.id, isJustFinished });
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
				<View style={styles.footer}>
					<TextButton label="Finish round" onPress={() => setFinishing(true)} />
					<View style={styles.scan}>
						<Button
							label="Scan"
							icon={ScanLine}
							onPress={() => navigation.navigate("RoundScanner")}
						/>
					</View>
				</View>
			}
		>
			<RoundRooms onOpen={openDevice}>
				<OpenRoundLine
					round={round}
					progress={{ checked, total }}
					onResults={() => showResults()}
				/>
				{hasPastRounds && (
					<IconButton
						label="Past rounds"
						icon={History}
						onPress={() => navigation.navigate("PastRounds")}
					/>
				)}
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
						tryOrReport(() => finishRound(ledger)) && showResults(true)
					}
					onClose={() => setFinishing(false)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	footer: { flexDirection: "row", flexWrap: "wrap", columnGap: space.huge },
	scan: { flexGrow: 1, minWidth: "50%" },
});
