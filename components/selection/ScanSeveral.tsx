import CircleMinus from "lucide-react-native/icons/circle-minus";
import Layers from "lucide-react-native/icons/layers";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KindIcon } from "@/components/device/KindIcon";
import { SelectionActions } from "@/components/selection/SelectionActions";
import {
	type News,
	OUTCOMES,
	type ScanSeveral,
} from "@/components/selection/useScanSeveral";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { CaptionedButton } from "@/components/ui/CaptionedButton";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { TextButton } from "@/components/ui/TextButton";
import { ledger } from "@/config/ledger";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";
import { captionOf } from "@/domain/list/rowText";
import { devicesWithIds } from "@/services/ledger/batch";
import { useScanHold } from "@/stores/scanHold";
import { groupDigits } from "@/utils/text";

type SeveralProps = { several: ScanSeveral };

const TINTS: Record<News["outcome"], string> = {
	added: colors.good,
	repeat: colors.onSelected,
	takenOut: colors.onSelected,
	unknown: colors.caution,
	unusable: colors.error,
};

const titleOf = ({ deviceIds }: ScanSeveral) =>
	`${groupDigits(deviceIds.length)} scanned`;

export function ScanSeveralSwitch({ several }: SeveralProps) {
	return (
		<CaptionedButton
			inRow
			label="Scan several"
			icon={Layers}
			isOn={several.isOn}
			onPress={several.toggle}
		/>
	);
}

export function ScannedActions({ several }: SeveralProps) {
	return (
		<SelectionActions
			getDeviceIds={several.getDeviceIds}
			isEmpty={several.deviceIds.length === 0}
		/>
	);
}

/** The count and the last scan. It keeps one height, so that the window stays where the user is aiming. */
export function ScannedCard({ several }: SeveralProps) {
	const [isListOpen, setListOpen] = useState(false);
	const { news, deviceIds } = several;
	return (
		<View style={styles.card}>
			<View style={[styles.line, styles.heading]}>
				<AppText variant="subtitle" tabular>
					{titleOf(several)}
				</AppText>
				<TextButton
					label="Show list"
					disabled={deviceIds.length === 0}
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
							? OUTCOMES[news.outcome].words
							: "Point at each label in turn, then choose what to do with them."}
					</AppText>
					{news?.subject ? (
						<AppText variant="strong" numberOfLines={1}>
							{news.subject}
						</AppText>
					) : null}
				</View>
				{news?.deviceId ? (
					<TakeOut several={several} id={news.deviceId} name={news.subject} />
				) : null}
			</View>
			{isListOpen && (
				<ScannedList several={several} onClose={() => setListOpen(false)} />
			)}
		</View>
	);
}

type TakeOutProps = SeveralProps & { id: string; name: string | undefined };

function TakeOut({ several, id, name }: TakeOutProps) {
	return (
		<IconButton
			label={`Take out ${name}`}
			icon={CircleMinus}
			onPress={() => several.takeOut(id, name)}
		/>
	);
}

function ScannedList({
	several,
	onClose,
}: SeveralProps & { onClose: () => void }) {
	useScanHold();
	const newestFirst = devicesWithIds(ledger, several.deviceIds).reverse();
	function empty() {
		several.takeAllOut();
		onClose();
	}
	return (
		<Panel
			title={titleOf(several)}
			closeLabel="Close"
			onClose={onClose}
			action={<Button tone="plain" label="Take all out" onPress={empty} />}
		>
			<View>
				{newestFirst.map((device) => (
					<ListRow
						key={device.id}
						title={device.name}
						caption={captionOf(device, true)}
						icon={<KindIcon kind={device.type} />}
						action={
							<TakeOut several={several} id={device.id} name={device.name} />
						}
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
