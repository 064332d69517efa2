import { memo, useCallback, useMemo, useRef } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { DeviceRow } from "@/components/device/DeviceRow";
import { NoRows } from "@/components/list/NoRows";
import { RowList } from "@/components/ui/RowList";
import { SpokenText, useSpoken } from "@/components/ui/SpokenText";
import { colors, space } from "@/constants/theme";
import type { ListFilter } from "@/domain/list/listFilter";
import { captionOf, lookalikesAmong, reasonsFor } from "@/domain/list/rowText";
import { useFields } from "@/hooks/useFields";
import {
	useDevicesInFront,
	useLedgerInFront,
	useSettings,
} from "@/hooks/useLedger";
import { useFilterWords, useListedDevices } from "@/hooks/useListedDevices";
import type { ListRow } from "@/services/ledger/deviceList";
import { tickOf } from "@/services/ledger/roundMembership";
import { pulse } from "@/services/platform/haptics";
import { useListFilter } from "@/stores/listFilter";
import { select, toggleSelected, useSelection } from "@/stores/selection";
import { countOf } from "@/utils/text";

type DeviceRowsProps = { onOpen: (deviceId: string) => void };

const keyOf = ({ device }: ListRow) => device.id;

/** The Device List's rows. */
export const DeviceRows = memo(function DeviceRows({
	onOpen,
}: DeviceRowsProps) {
	const rows = useListedDevices();
	useSpoken(countOf(rows.length, "device"));
	const filterWords = useFilterWords();
	const filter = useListFilter((list) => list.filter);
	const lastFruitful = useRef<ListFilter>(undefined);
	if (rows.length > 0) lastFruitful.current = filter;
	const settings = useSettings();
	const fields = useFields();
	const reasonsOf = useMemo(
		() => reasonsFor(filter, settings, fields),
		[filter, settings, fields],
	);
	const devices = useDevicesInFront();
	const hasLookalike = useMemo(() => lookalikesAmong(devices), [devices]);
	const renderRow = useCallback(
		({ item: { device } }: { item: ListRow }) => {
			const caption = captionOf(device, hasLookalike(device));
			return (
				<Row
					deviceId={device.id}
					caption={caption}
					reasons={reasonsOf(device, caption)}
					onOpen={onOpen}
				/>
			);
		},
		[hasLookalike, reasonsOf, onOpen],
	);

	if (rows.length === 0)
		return <NoRows filter={filter} hadRows={lastFruitful.current === filter} />;
	return (
		<>
			{filter.byWords && (
				<SpokenText
					isNews
					variant="label"
					color={colors.muted}
					style={styles.inexact}
				>
					Near matches
				</SpokenText>
			)}
			<RowList
				data={rows}
				keyExtractor={keyOf}
				renderItem={renderRow}
				resetKey={settings.sortKey + filterWords}
			/>
		</>
	);
});

type RowProps = DeviceRowsProps & {
	deviceId: string;
	caption: string;
	reasons: string;
};

/** Each row follows its own device and its own place in the selection, so that a change of either redraws one row. */
const Row = memo(function Row({ deviceId, onOpen, ...text }: RowProps) {
	const device = useLedgerInFront(({ store }) =>
		store.get("devices", deviceId),
	);
	const isSelected = useSelection(({ ids }) => ids?.has(deviceId));
	const isChecked = useLedgerInFront((ledger) => tickOf(ledger, device));
	return device ? (
		<DeviceRow
			{...text}
			device={device}
			isChecked={isChecked}
			isSelected={isSelected}
			onPress={() =>
				isSelected === undefined ? onOpen(deviceId) : toggleSelected(deviceId)
			}
			onLongPress={() => {
				// The keyboard would cover the selection's actions.
				Keyboard.dismiss();
				pulse("light");
				select([deviceId]);
			}}
		/>
	) : null;
});

const styles = StyleSheet.create({
	inexact: {
		flexShrink: 0,
		paddingHorizontal: space.gutter,
		paddingTop: space.hair,
	},
});
