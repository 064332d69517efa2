import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ChartColumn from "lucide-react-native/icons/chart-column";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import ScanLine from "lucide-react-native/icons/scan-line";
import SearchX from "lucide-react-native/icons/search-x";
import Settings from "lucide-react-native/icons/settings";
import Tags from "lucide-react-native/icons/tags";
import { memo, useCallback, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { TabProps } from "@/app/routes";
import { DeviceRow } from "@/components/DeviceRow";
import { KindFilter } from "@/components/KindFilter";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Panel } from "@/components/ui/Panel";
import { RowList } from "@/components/ui/RowList";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { ledger } from "@/config/ledger";
import { colors, space } from "@/constants/theme";
import { isActive } from "@/domain/device";
import { SORT_KEYS, SORT_ORDERS } from "@/domain/sort";
import { useDevice, useLedger } from "@/hooks/useLedger";
import { useListedDevices } from "@/hooks/useListedDevices";
import type { ListRow } from "@/services/ledger/deviceList";
import { openRound } from "@/services/ledger/roundMembership";
import { updateSettings } from "@/services/ledger/settings";
import {
	clearListFilter,
	filterByKind,
	typeSearch,
	useListFilter,
} from "@/stores/listFilter";
import { tryOrReport } from "@/stores/toast";

const SORT_OPTIONS = SORT_KEYS.map((value) => ({
	value,
	label: SORT_ORDERS[value].label,
}));

const MENU = [
	{ route: "ImportExport", label: "Import / Export", icon: FileSpreadsheet },
	{ route: "BookValue", label: "Book value", icon: ChartColumn },
	{ route: "PrintLabels", label: "Print labels", icon: Tags },
	{ route: "Settings", label: "Settings", icon: Settings },
] as const;

export default function DeviceListScreen({ navigation }: TabProps<"List">) {
	const isEmpty = useLedger(({ store }) => store.count("devices") === 0);
	const [isMenuOpen, setMenuOpen] = useState(false);
	const add = () => navigation.navigate("DeviceForm", {});
	const open = useCallback(
		(deviceId: string) => {
			Keyboard.dismiss();
			navigation.navigate("DeviceDetail", { deviceId });
		},
		[navigation],
	);

	return (
		<Screen
			title="Equipment"
			action={
				<IconButton
					label="More"
					icon={EllipsisVertical}
					onPress={() => setMenuOpen(true)}
				/>
			}
			footer={
				<ButtonRow>
					{!isEmpty && (
						<Button tone="plain" label="Add" icon={Plus} onPress={add} />
					)}
					<Button
						tone={isEmpty ? "plain" : "primary"}
						label="Scan"
						icon={ScanLine}
						onPress={() => navigation.navigate("Scanner")}
					/>
				</ButtonRow>
			}
		>
			{isEmpty ? (
				<EmptyState
					icon={QrCode}
					title="No equipment yet"
					message="Add your first device, or import the spreadsheet that you keep today."
				>
					<Button label="Add" icon={Plus} onPress={add} />
					<Button
						tone="plain"
						label="Import"
						icon={FileSpreadsheet}
						onPress={() => navigation.navigate("ImportExport")}
					/>
				</EmptyState>
			) : (
				<>
					<SearchAndSort />
					<Kinds />
					<Rows onOpen={open} />
				</>
			)}
			{isMenuOpen && (
				<Panel
					title="More"
					closeLabel="Close"
					onClose={() => setMenuOpen(false)}
				>
					<View>
						{MENU.map(({ route, label, icon }) => (
							<ActionRow
								key={route}
								label={label}
								icon={icon}
								onPress={() => {
									setMenuOpen(false);
									navigation.navigate(route);
								}}
							/>
						))}
					</View>
				</Panel>
			)}
		</Screen>
	);
}

function SearchAndSort() {
	const typed = useListFilter((filter) => filter.typed);
	const sortKey = useLedger(({ settings }) => settings().sortKey);
	const [isChoosing, setChoosing] = useState(false);
	return (
		<View style={styles.tools}>
			<View style={styles.search}>
				<SearchField
					value={typed}
					onChange={typeSearch}
					placeholder="Name, user, IP, MAC…"
				/>
			</View>
			<IconButton
				label="Sort"
				accessibilityHint={SORT_ORDERS[sortKey].label}
				icon={ArrowUpDown}
				fill={colors.panel}
				onPress={() => setChoosing(true)}
			/>
			{isChoosing && (
				<ChoicePanel
					title="Sort by"
					options={SORT_OPTIONS}
					value={sortKey}
					onChoose={(chosen) =>
						tryOrReport(() => updateSettings(ledger, { sortKey: chosen }))
					}
					onClose={() => setChoosing(false)}
				/>
			)}
		</View>
	);
}

function Kinds() {
	const query = useListFilter((filter) => filter.query);
	const kind = useListFilter((filter) => filter.kind);
	const counts = useLedger(({ list }) => list.kindCounts(query));
	return <KindFilter counts={counts} kind={kind} onChoose={filterByKind} />;
}

type OpenProps = { onOpen: (deviceId: string) => void };

const keyOf = ({ device }: ListRow) => device.id;

const Rows = memo(function Rows({ onOpen }: OpenProps) {
	const rows = useListedDevices();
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
}: OpenProps & { deviceId: string }) {
	const device = useDevice(deviceId);
	const isChecked = useLedger(({ store }) =>
		openRound(ledger) && isActive(device)
			? store.get("checks", deviceId) !== undefined
			: undefined,
	);
	return device ? (
		<DeviceRow
			device={device}
			isChecked={isChecked}
			onPress={() => onOpen(deviceId)}
		/>
	) : null;
});

const styles = StyleSheet.create({
	tools: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		paddingHorizontal: space.gutter,
		paddingBottom: 12,
	},
	search: { flex: 1 },
});
