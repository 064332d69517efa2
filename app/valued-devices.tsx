import sortBy from "lodash/sortBy";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet } from "react-native";
import { KindIcon } from "@/components/device/KindIcon";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowList } from "@/components/ui/RowList";
import { Screen } from "@/components/ui/Screen";
import { DefaultLifeOffer } from "@/components/value/DefaultLifeOffer";
import { type Entry, listingOf } from "@/components/value/listings";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors, space } from "@/constants/theme";
import { tieKeyOf } from "@/domain/list/sort";
import { moneyAmong } from "@/domain/money/money";
import { lacksOnlyLife, missingForTotals } from "@/domain/value/disposal";
import { type BookedDevice, countDevices } from "@/domain/value/yearEnd";
import { useTables } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";
import { BOOK_TABLES } from "@/services/ledger/yearBooks";
import { countOf, dotted } from "@/utils/text";

const DELETED = { text: "Deleted", color: colors.muted };

/** The devices behind one line of the Book value screen. */
export default function ValuedDevicesScreen({
	navigation,
	route: { params: line },
}: ScreenProps<"ValuedDevices">) {
	const today = useToday();
	const { title, entries, lifeless, money, summary, isToFill } =
		useTables(BOOK_TABLES, () => {
			const listing = listingOf(line, today);
			const { entries, period, total, isToFill } = listing;
			const money = moneyAmong(
				entries.flatMap(({ amount, besides = [] }) => [
					amount ?? 0,
					...besides,
				]),
				listing.currency,
			);
			return {
				...listing,
				entries: sortBy(entries, "order", ({ device }) => tieKeyOf(device)),
				lifeless: isToFill
					? entries.map(({ device }) => device).filter(lacksOnlyLife)
					: [],
				money,
				summary: dotted(
					period,
					countOf(countDevices(entries), "device"),
					total !== undefined && money(total),
				),
			};
		}, [line, today]);

	function open(device: BookedDevice) {
		const [focus] = isToFill ? missingForTotals(device) : [];
		if (focus)
			navigation.navigate("DeviceForm", { deviceId: device.id, focus });
		else navigation.navigate("DeviceDetail", { deviceId: device.id });
	}

	function renderEntry({ item: { device, say } }: { item: Entry }) {
		// A closed year, and the corrections to it, outlive a device.
		const isDeleted = !ledger.store.get("devices", device.id);
		return (
			<ListRow
				title={device.name}
				badge={isDeleted ? DELETED : undefined}
				caption={dotted(device.qrId, device.location)}
				detail={say(money)}
				icon={<KindIcon kind={device.type} />}
				spoken={device.type}
				onPress={isDeleted ? undefined : () => open(device)}
			/>
		);
	}

	return (
		<Screen
			title={title}
			onBack={navigation.goBack}
			footer={lifeless.length > 0 && <DefaultLifeOffer devices={lifeless} />}
		>
			{entries.length === 0 ? (
				<EmptyState
					icon={CircleCheck}
					title="None left"
					message="Go back to see the new totals."
				/>
			) : (
				<>
					<AppText
						variant="note"
						color={colors.onSelected}
						centered
						style={styles.summary}
					>
						{summary}
					</AppText>
					<RowList
						data={entries}
						keyExtractor={({ device }) => device.id + device.type}
						renderItem={renderEntry}
					/>
				</>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	summary: {
		flexShrink: 0,
		paddingHorizontal: space.gutter,
		paddingBottom: space.small,
	},
});
