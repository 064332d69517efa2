import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ChartColumn from "lucide-react-native/icons/chart-column";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import ScanLine from "lucide-react-native/icons/scan-line";
import Settings from "lucide-react-native/icons/settings";
import Tags from "lucide-react-native/icons/tags";
import { useCallback, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { DeviceRows } from "@/components/list/DeviceRows";
import { KindFilter } from "@/components/list/KindFilter";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Panel } from "@/components/ui/Panel";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { ledger } from "@/config/ledger";
import type { TabProps } from "@/constants/routes";
import { colors, space } from "@/constants/theme";
import { SORT_KEYS, SORT_ORDERS } from "@/domain/sort";
import { useLedger, useLedgerInFront } from "@/hooks/useLedger";
import { updateSettings } from "@/services/ledger/settings";
import { filterByKind, typeSearch, useListFilter } from "@/stores/listFilter";
import { tryOrReport } from "@/stores/toast";
import { afterPaint } from "@/utils/afterPaint";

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
	const isEmpty = useLedgerInFront(({ store }) => store.count("devices") === 0);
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
					message="Add your first device, or import the spreadsheet that you keep today. Moving from another phone? Restore your backup in Settings."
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
					<DeviceRows onOpen={open} />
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

const prepareList = () => afterPaint(ledger.list.prepare);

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
					onFocus={prepareList}
					placeholder="Name, user, IP, MAC…"
				/>
			</View>
			<IconButton
				label="Sort"
				accessibilityHint={SORT_ORDERS[sortKey].label}
				icon={ArrowUpDown}
				fill={colors.panel}
				onPress={() => {
					setChoosing(true);
					prepareList();
				}}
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
	const counts = useLedgerInFront(({ list }) => list.kindCounts(query));
	return <KindFilter counts={counts} kind={kind} onChoose={filterByKind} />;
}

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
