import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ListFilter from "lucide-react-native/icons/list-filter";
import { memo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { FilterChips } from "@/components/list/FilterChips";
import { FilterPanel } from "@/components/list/FilterPanel";
import { KindFilter } from "@/components/list/KindFilter";
import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { IconButton } from "@/components/ui/IconButton";
import { SearchField } from "@/components/ui/SearchField";
import { ledger } from "@/config/ledger";
import { colors, space } from "@/constants/theme";
import type { Kind } from "@/domain/device/kinds";
import { SORT_KEYS, SORT_ORDERS } from "@/domain/list/sort";
import { useLedger } from "@/hooks/useLedger";
import { useListing } from "@/hooks/useListedDevices";
import { updateSettings } from "@/services/ledger/settings";
import { filterBy, typeSearch, useListFilter } from "@/stores/listFilter";
import { tryOrReport } from "@/stores/toast";
import { afterPaint } from "@/utils/afterPaint";

const SORT_OPTIONS = SORT_KEYS.map((value) => ({
	value,
	label: SORT_ORDERS[value].label,
}));

const prepareList = () => afterPaint(ledger.list.prepare);
const filterByKind = (kind: Kind | undefined) => filterBy({ kind });

/** All that asks the list a question. Each part redraws by itself. */
export const ListTools = memo(function ListTools() {
	return (
		<View style={styles.tools}>
			<View style={styles.row}>
				<Search />
				<Filter />
				<Sort />
			</View>
			<Kinds />
			<FilterChips />
		</View>
	);
});

function Search() {
	const typed = useListFilter((list) => list.typed);
	return (
		<View style={styles.search}>
			<SearchField
				value={typed}
				onChange={typeSearch}
				onFocus={prepareList}
				placeholder="Name, user, IP…"
			/>
		</View>
	);
}

function Filter() {
	const [isOpen, setOpen] = useState(false);
	return (
		<View>
			<IconButton
				label="Filter"
				icon={ListFilter}
				fill={colors.panel}
				onPress={() => {
					Keyboard.dismiss();
					setOpen(true);
				}}
			/>
			{isOpen && <FilterPanel onClose={() => setOpen(false)} />}
		</View>
	);
}

function Sort() {
	const sortKey = useLedger(({ settings }) => settings().sortKey);
	const [isOpen, setOpen] = useState(false);
	return (
		<View>
			<IconButton
				label="Sort"
				accessibilityHint={SORT_ORDERS[sortKey].label}
				icon={ArrowUpDown}
				fill={colors.panel}
				onPress={() => {
					Keyboard.dismiss();
					setOpen(true);
					prepareList();
				}}
			/>
			{isOpen && (
				<ChoicePanel
					title="Sort by"
					options={SORT_OPTIONS}
					value={sortKey}
					onChoose={(chosen) =>
						tryOrReport(() => updateSettings(ledger, { sortKey: chosen }))
					}
					onClose={() => setOpen(false)}
				/>
			)}
		</View>
	);
}

function Kinds() {
	const kind = useListFilter(({ filter }) => filter.kind);
	const counts = useListing("kindCounts");
	return <KindFilter counts={counts} kind={kind} onChoose={filterByKind} />;
}

const styles = StyleSheet.create({
	tools: { gap: space.small, paddingBottom: space.small },
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		paddingHorizontal: space.gutter,
	},
	search: { flex: 1 },
});
