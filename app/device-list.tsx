import ChartColumn from "lucide-react-native/icons/chart-column";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import ScanLine from "lucide-react-native/icons/scan-line";
import Settings from "lucide-react-native/icons/settings";
import Tags from "lucide-react-native/icons/tags";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useCallback, useState } from "react";
import { Keyboard, View } from "react-native";
import { BackupReminder } from "@/components/backup/BackupReminder";
import { DeviceRows } from "@/components/list/DeviceRows";
import { ListTools } from "@/components/list/ListTools";
import { OverdueLine } from "@/components/list/OverdueLine";
import { ListSelectionActions } from "@/components/selection/ListSelectionActions";
import { SelectionHeader } from "@/components/selection/SelectionHeader";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { CaptionedButton } from "@/components/ui/CaptionedButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Panel } from "@/components/ui/Panel";
import { Screen } from "@/components/ui/Screen";
import type { TabProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { useLedgerInFront } from "@/hooks/useLedger";
import { useListFilter } from "@/stores/listFilter";
import { select, useSelection } from "@/stores/selection";

const MENU = [
	{ route: "RecentChanges", label: "Recent changes", icon: Undo2 },
	{ route: "ImportExport", label: "Import / Export", icon: FileSpreadsheet },
	{ route: "BookValue", label: "Book value", icon: ChartColumn },
	{ route: "PrintLabels", label: "Print labels", icon: Tags },
	{ route: "Settings", label: "Settings", icon: Settings },
] as const;

export default function DeviceListScreen({ navigation }: TabProps<"List">) {
	const isEmpty = useLedgerInFront(({ store }) => store.count("devices") === 0);
	const isSelecting = useSelection(({ ids }) => ids !== undefined);
	const [isMenuOpen, setMenuOpen] = useState(false);
	const add = () =>
		navigation.navigate("DeviceForm", {
			kind: useListFilter.getState().filter.kind,
		});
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
			header={isSelecting && <SelectionHeader />}
			shortcut={
				!isEmpty && (
					<CaptionedButton
						label="Book value"
						caption="Value"
						icon={ChartColumn}
						color={colors.onSelected}
						aria-hidden={isMenuOpen}
						onPress={() => navigation.navigate("BookValue")}
					/>
				)
			}
			action={
				<IconButton
					label="More"
					icon={EllipsisVertical}
					onPress={() => setMenuOpen(true)}
				/>
			}
			footer={
				isSelecting ? (
					<ListSelectionActions />
				) : (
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
				)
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
					<ListTools />
					<DeviceRows onOpen={open} />
					{!isSelecting && <BackupReminder otherwise={<OverdueLine />} />}
				</>
			)}
			{isMenuOpen && (
				<Panel
					title="More"
					closeLabel="Close"
					onClose={() => setMenuOpen(false)}
				>
					<View>
						{!isEmpty && (
							<ActionRow
								label="Select"
								icon={ListChecks}
								onPress={() => {
									setMenuOpen(false);
									select([]);
								}}
							/>
						)}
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
