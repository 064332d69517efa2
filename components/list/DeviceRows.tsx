import SearchX from "lucide-react-native/icons/search-x";
import { memo, useCallback } from "react";
import { DeviceRow } from "@/components/device/DeviceRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { RowList } from "@/components/ui/RowList";
import { useSpoken } from "@/components/ui/SpokenText";
import { useDevice, useLedger } from "@/hooks/useLedger";
import { useListedDevices } from "@/hooks/useListedDevices";
import type { ListRow } from "@/services/ledger/deviceList";
import { tickOf } from "@/services/ledger/roundMembership";
import { clearListFilter, useListFilter } from "@/stores/listFilter";
import { countOf } from "@/utils/text";

type DeviceRowsProps = { onOpen: (deviceId: string) => void };

const keyOf = ({ device }: ListRow) => device.id;

/** The Device List's rows. */
export const DeviceRows = memo(function DeviceRows({
	onOpen,
}: DeviceRowsProps) {
	const rows = useListedDevices();
	useSpoken(countOf(rows.length, "device"));
	const filterKey = useListFilter(({ query, kind }) => `${kind} ${query}`);
	const sortKey = useLedger(({ settings }) => settings().sortKey);
	const renderRow = useCallback(
		({ item }: { item: ListRow }) => (
			<Row deviceId={item.device.id} onOpen={onOpen} />
		),
		[onOpen],
	);

	if (rows.length === 0) {
		return (
			<EmptyState
				icon={SearchX}
				title="No matches"
				message="No device fits this search and type."
			>
				<Button tone="plain" label="Clear" onPress={clearListFilter} />
			</EmptyState>
		);
	}
	return (
		<RowList
			data={rows}
			keyExtractor={keyOf}
			renderItem={renderRow}
			resetKey={sortKey + filterKey}
		/>
	);
});

/** Each row follows its own device, so that an edit redraws one row. */
const Row = memo(function Row({
	deviceId,
	onOpen,
}: DeviceRowsProps & { deviceId: string }) {
	const device = useDevice(deviceId);
	const isChecked = useLedger((ledger) => tickOf(ledger, device));
	return device ? (
		<DeviceRow
			device={device}
			isChecked={isChecked}
			onPress={() => onOpen(deviceId)}
		/>
	) : null;
});
