import sumBy from "lodash/sumBy";
import ChevronsDownUp from "lucide-react-native/icons/chevrons-down-up";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import SearchIcon from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CheckByHand } from "@/components/round/CheckByHand";
import { RoundRow } from "@/components/round/RoundRow";
import { useOpenGroups } from "@/components/round/useOpenGroups";
import { AppText } from "@/components/ui/AppText";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconButton } from "@/components/ui/IconButton";
import { NearMatches } from "@/components/ui/NearMatches";
import { SearchField } from "@/components/ui/SearchField";
import { Segments } from "@/components/ui/Segments";
import { ledger } from "@/config/ledger";
import { colors, space } from "@/constants/theme";
import type { Device } from "@/domain/device/device";
import type { Search } from "@/domain/list/search";
import { NO_LOCATION } from "@/domain/round/rooms";
import { useTables } from "@/hooks/useLedger";
import { ROUND_TABLES } from "@/services/ledger/lastSeen";
import { openRooms } from "@/services/ledger/rounds";
import { groupDigits } from "@/utils/text";

type Side = "unchecked" | "checked";

type RoundRoomsProps = {
	/** Stands above the tabs, in one line with the button that folds the list. */
	children: ReactNode;
	onOpen: (deviceId: string) => void;
};

/** The open round's Checked and Unchecked tabs, room by room. */
export function RoundRooms({ children, onOpen }: RoundRoomsProps) {
	const [side, setSide] = useState<Side>("unchecked");
	// Undefined while the search is put away, to leave its room to the rows.
	const [search, setSearch] = useState<Search>();
	const query = search?.query;
	const [checking, setChecking] = useState<Device>();
	const { areOpen, isOpen, toggle, toggleAll } = useOpenGroups(true);

	const rooms = useTables(ROUND_TABLES, () => openRooms(ledger, search), [
		search,
	]);
	const near =
		query && rooms.length === 0
			? sumBy(
					openRooms(ledger, { query, byWords: true }),
					({ checked, unchecked }) => checked.length + unchecked.length,
				)
			: 0;
	const groups = useMemo(
		() =>
			rooms
				.filter((room) => room[side].length > 0)
				.map((room) => {
					const title = room.location ?? NO_LOCATION;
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
		if (query && rooms.length === 0) return "No matches";
		if (query) return `None of the matches is ${side}.`;
		if (rooms.length === 0)
			return "This round has no devices. Any that you add or import will join it, if they fit its scope.";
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
						<View style={styles.line}>
							{children}
							<IconButton
								label={areOpen ? "Show rooms only" : "Show devices"}
								icon={areOpen ? ChevronsDownUp : ChevronsUpDown}
								onPress={toggleAll}
							/>
						</View>
						<View style={styles.line}>
							<View style={styles.tabs}>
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
							</View>
							<IconButton
								label={
									query === undefined ? "Search the round" : "Close search"
								}
								icon={query === undefined ? SearchIcon : SearchX}
								onPress={() => setSearch(search ? undefined : { query: "" })}
							/>
						</View>
						{query !== undefined && (
							<SearchField
								autoFocus
								value={query}
								onChange={(typed) => setSearch({ query: typed })}
								placeholder="Name, user, location…"
							/>
						)}
					</View>
				}
				empty={
					<View style={styles.empty}>
						<AppText centered color={colors.muted}>
							{emptyMessage()}
						</AppText>
						{search && near > 0 && (
							<NearMatches
								count={near}
								onShow={() => setSearch({ ...search, byWords: true })}
							/>
						)}
					</View>
				}
				renderItem={(device) => (
					<RoundRow
						device={device}
						check={ledger.store.get("checks", device.id)}
						onOpen={onOpen}
						onCheck={setChecking}
					/>
				)}
			/>
			{checking && (
				<CheckByHand
					deviceIds={[checking.id]}
					onClose={() => setChecking(undefined)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	header: { gap: space.small },
	// The icons' own padding reaches into the gutter.
	line: { flexDirection: "row", alignItems: "center", marginRight: -12 },
	tabs: { flex: 1, marginRight: space.hair },
	empty: { gap: space.medium, paddingVertical: space.huge },
});
