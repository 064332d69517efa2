import sumBy from "lodash/sumBy";
import ChevronsDownUp from "lucide-react-native/icons/chevrons-down-up";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import Hand from "lucide-react-native/icons/hand";
import Undo2 from "lucide-react-native/icons/undo-2";
import { memo, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KindIcon } from "@/components/device/KindIcon";
import { CheckByHand, takeCheckBack } from "@/components/round/CheckByHand";
import { useOpenGroups } from "@/components/round/useOpenGroups";
import { AppText } from "@/components/ui/AppText";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { SearchField } from "@/components/ui/SearchField";
import { Segments } from "@/components/ui/Segments";
import { ledger } from "@/config/ledger";
import { colors, space } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Device } from "@/domain/device";
import type { Check } from "@/domain/round";
import { isFoundElsewhere } from "@/domain/roundResults";
import { useLedgerInFront } from "@/hooks/useLedger";
import { openRooms } from "@/services/ledger/rounds";
import { dotted, groupDigits } from "@/utils/text";

type Side = "unchecked" | "checked";

type RoundRoomsProps = {
	/** Stands above the tabs. */
	children: ReactNode;
	onOpen: (deviceId: string) => void;
};

/** The open round's Checked and Unchecked tabs, room by room. */
export function RoundRooms({ children, onOpen }: RoundRoomsProps) {
	const [side, setSide] = useState<Side>("unchecked");
	const [query, setQuery] = useState("");
	const [checking, setChecking] = useState<Device>();
	const { areOpen, isOpen, toggle, toggleAll } = useOpenGroups(true);

	const devices = useLedgerInFront(({ store }) => store.list("devices"));
	const checks = useLedgerInFront(({ store }) => store.list("checks"));
	// The two tables stand for what is read through the ledger.
	const rooms = useMemo(
		() => openRooms(ledger, query),
		[query, devices, checks],
	);
	const groups = useMemo(
		() =>
			rooms
				.filter((room) => room[side].length > 0)
				.map((room) => {
					const title = room.location ?? "No location";
					const count = `${groupDigits(room[side].length)} of ${groupDigits(room.checked.length + room.unchecked.length)}`;
					return {
						title,
						count: `${count} ${side === "checked" ? "checked" : "left"}`,
						items: room[side],
						isOpen: isOpen(title),
					};
				}),
		[rooms, side, isOpen],
	);
	const tab = (value: Side, name: string) => ({
		value,
		label: `${name} ${groupDigits(sumBy(rooms, (room) => room[value].length))}`,
	});

	function emptyMessage() {
		if (query) return "No matches";
		if (rooms.length === 0)
			return "This round has no devices. Any that you add or import will join it.";
		return side === "checked"
			? "Nothing is checked yet. Tap Scan to begin."
			: "Everything is checked. You can finish the round.";
	}

	return (
		<>
			<GroupedList
				groups={groups}
				onToggle={toggle}
				header={
					<View style={styles.header}>
						{children}
						<Segments
							label="Devices"
							role="tab"
							options={[
								tab("unchecked", "Unchecked"),
								tab("checked", "Checked"),
							]}
							value={side}
							onChoose={setSide}
						/>
						<View style={styles.tools}>
							<View style={styles.search}>
								<SearchField
									value={query}
									onChange={setQuery}
									placeholder="Name, user, location…"
								/>
							</View>
							<IconButton
								label={areOpen ? "Show rooms only" : "Show devices"}
								icon={areOpen ? ChevronsDownUp : ChevronsUpDown}
								fill={colors.panel}
								onPress={toggleAll}
							/>
						</View>
					</View>
				}
				empty={
					<AppText centered color={colors.muted} style={styles.empty}>
						{emptyMessage()}
					</AppText>
				}
				renderItem={(device) => (
					<Row
						device={device}
						check={ledger.store.get("checks", device.id)}
						onOpen={onOpen}
						onCheck={setChecking}
					/>
				)}
			/>
			{checking && (
				<CheckByHand device={checking} onClose={() => setChecking(undefined)} />
			)}
		</>
	);
}

type RowProps = Pick<RoundRoomsProps, "onOpen"> & {
	device: Device;
	check: Check | undefined;
	onCheck: (device: Device) => void;
};

const Row = memo(function Row({ device, check, onOpen, onCheck }: RowProps) {
	return (
		<ListRow
			title={device.name}
			caption={
				check
					? dotted(
							isFoundElsewhere({ ...device, ...check }) &&
								`Found in ${check.foundAt}`,
							check.method === "Manual" && `By hand: ${check.reason}`,
							formatMoment(check.checkedAt),
						)
					: dotted(device.qrId, device.user)
			}
			icon={<KindIcon kind={device.type} />}
			action={
				check ? (
					<IconButton
						label={`Uncheck ${device.name}`}
						icon={Undo2}
						onPress={() => takeCheckBack(device)}
					/>
				) : (
					<IconButton
						label={`Check ${device.name} by hand`}
						icon={Hand}
						fill={colors.panel}
						onPress={() => onCheck(device)}
					/>
				)
			}
			onPress={() => onOpen(device.id)}
		/>
	);
});

const styles = StyleSheet.create({
	header: { gap: 12, paddingBottom: space.hair },
	tools: { flexDirection: "row", alignItems: "center", gap: space.small },
	search: { flex: 1 },
	empty: { paddingVertical: space.huge },
});
