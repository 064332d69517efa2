import sumBy from "lodash/sumBy";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KindIcon } from "@/components/device/KindIcon";
import { SelectionActions } from "@/components/selection/SelectionActions";
import {
	type News,
	OUTCOMES,
	type ScanSeveral,
	scannedIds,
} from "@/components/selection/useScanSeveral";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { TextButton } from "@/components/ui/TextButton";
import { ledger } from "@/config/ledger";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";
import { type Device, isActive } from "@/domain/device/device";
import { captionOf } from "@/domain/list/rowText";
import { useTables } from "@/hooks/useLedger";
import { devicesWithIds } from "@/services/ledger/batch";
import { useScanHold } from "@/stores/scanHold";
import { scanSelection } from "@/stores/selection";
import { countOf, dotted, groupDigits } from "@/utils/text";

type SeveralProps = { several: ScanSeveral };

const TINTS: Record<News["outcome"], string> = {
	added: colors.good,
	discarded: colors.caution,
	suggested: colors.caution,
	repeat: colors.onSelected,
	takenOut: colors.onSelected,
	unknown: colors.caution,
	unusable: colors.error,
};

const titleOf = (devices: Device[]) => `${groupDigits(devices.length)} scanned`;

const discardedAmong = (devices: Device[]) =>
	sumBy(devices, (device) => Number(!isActive(device)));

function warnOfDiscarded(): string | undefined {
	const discarded = discardedAmong(devicesWithIds(ledger, scannedIds()));
	return discarded > 0
		? `${countOf(discarded, "scanned device is", "scanned devices are")} Discarded.`
		: undefined;
}

function useScanned(): Device[] {
	const ids = scanSelection.use((state) => state.ids);
	return useTables(["devices"], () => devicesWithIds(ledger, ids ?? []), [ids]);
}

export function ScannedActions() {
	return (
		<SelectionActions
			selection={scanSelection}
			getDeviceIds={scannedIds}
			getWarning={warnOfDiscarded}
		/>
	);
}

/** The count and the last scan. It keeps one height, so that the window stays where the user is aiming. */
export function ScannedCard({ several }: SeveralProps) {
	const [isListOpen, setListOpen] = useState(false);
	const { news } = several;
	const devices = useScanned();
	const discarded = discardedAmong(devices);
	return (
		<View style={styles.card}>
			<View style={[styles.line, styles.heading]}>
				<View>
					<AppText variant="subtitle" tabular>
						{titleOf(devices)}
					</AppText>
					{discarded > 0 && (
						<AppText variant="caption" color={colors.caution}>
							{`${groupDigits(discarded)} Discarded`}
						</AppText>
					)}
				</View>
				<TextButton
					label="Show list"
					disabled={devices.length === 0}
					onPress={() => setListOpen(true)}
				/>
			</View>
			<View style={[styles.line, styles.news]}>
				<View role="status" style={styles.fill}>
					<AppText
						variant="note"
						color={news ? TINTS[news.outcome] : colors.onSelected}
					>
						{news
							? dotted(
									OUTCOMES[news.outcome].words,
									news.hasSkipped && "other code skipped",
								)
							: "Point at each label in turn, then choose what to do with them."}
					</AppText>
					{news?.subject ? (
						<AppText variant="strong" numberOfLines={1}>
							{news.subject}
						</AppText>
					) : null}
				</View>
				{news?.device && (
					<AddOrTakeOut
						several={several}
						device={news.device}
						adds={news.outcome === "suggested"}
					/>
				)}
			</View>
			{isListOpen && (
				<ScannedList several={several} onClose={() => setListOpen(false)} />
			)}
		</View>
	);
}

type AddOrTakeOutProps = SeveralProps & { device: Device; adds?: boolean };

function AddOrTakeOut({ several, device, adds }: AddOrTakeOutProps) {
	return (
		<IconButton
			label={`${adds ? "Add" : "Take out"} ${device.name}`}
			icon={adds ? CirclePlus : CircleMinus}
			fill={adds ? colors.primary : undefined}
			onPress={() => (adds ? several.add(device) : several.takeOut(device))}
		/>
	);
}

function ScannedList({
	several,
	onClose,
}: SeveralProps & { onClose: () => void }) {
	useScanHold();
	const newestFirst = [...useScanned()].reverse();
	function empty() {
		several.takeAllOut();
		onClose();
	}
	return (
		<Panel
			title={titleOf(newestFirst)}
			closeLabel="Close"
			onClose={onClose}
			action={<Button tone="plain" label="Take all out" onPress={empty} />}
		>
			<View>
				{newestFirst.map((device) => (
					<ListRow
						key={device.id}
						title={device.name}
						caption={dotted(
							!isActive(device) && "Discarded",
							captionOf(device, true),
						)}
						icon={<KindIcon kind={device.type} />}
						action={<AddOrTakeOut several={several} device={device} />}
					/>
				))}
			</View>
		</Panel>
	);
}

const styles = StyleSheet.create({
	card: {
		paddingLeft: space.medium,
		paddingRight: space.hair,
		paddingVertical: space.hair,
		borderRadius: RADIUS,
		backgroundColor: colors.card,
	},
	line: { flexDirection: "row", alignItems: "center" },
	heading: { flexWrap: "wrap", justifyContent: "space-between" },
	news: { minHeight: TOUCH_SIZE },
	fill: { flex: 1 },
});
