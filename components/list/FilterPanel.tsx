import type { LucideIcon } from "lucide-react-native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Handshake from "lucide-react-native/icons/handshake";
import MapPin from "lucide-react-native/icons/map-pin";
import SearchX from "lucide-react-native/icons/search-x";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FieldList } from "@/components/device/FieldList";
import { CountedRow } from "@/components/ui/CountedRow";
import { OpeningRow } from "@/components/ui/OpeningRow";
import { Panel } from "@/components/ui/Panel";
import { PickPanel } from "@/components/ui/PickPanel";
import { ledger } from "@/config/ledger";
import { STATUS_LOOKS } from "@/constants/looks";
import { colors } from "@/constants/theme";
import type { Status } from "@/domain/device/statuses";
import {
	ASSIGNED,
	type FacetKey,
	type FacetValue,
	FLAG_KEYS,
	type FlagKey,
	facetOf,
	otherFacetsIn,
} from "@/domain/list/facets";
import { type Counted, facetCounts } from "@/services/ledger/listing";
import { filterBy, useListFilter } from "@/stores/listFilter";
import { isSameValue } from "@/utils/searchKey";
import { groupDigits } from "@/utils/text";

const OPENED = [...ASSIGNED, "warranty"] as const;

const ICONS: Record<FlagKey | (typeof OPENED)[number], LucideIcon> = {
	notFound: SearchX,
	onLoan: Handshake,
	overdue: CalendarClock,
	sharedSerial: Copy,
	location: MapPin,
	user: User,
	warranty: ShieldCheck,
};

/** Each count is what the list would show with that value picked. Picking the one in force takes it away. */
export function FilterPanel({ onClose }: { onClose: () => void }) {
	const filter = useListFilter((list) => list.filter);
	const [opened, setOpened] = useState<FacetKey | "others">();
	const fields = ledger.fields();
	const countsOf = (key: FacetKey) => facetCounts(ledger, filter, key);

	function isChosen(key: FacetKey, value: FacetValue) {
		const chosen = filter[key];
		return chosen !== undefined && isSameValue(chosen, value);
	}

	function toggle(key: FacetKey, value: FacetValue) {
		onClose();
		filterBy({ [key]: isChosen(key, value) ? undefined : value });
	}

	function inForce(key: FacetKey) {
		const chosen = filter[key];
		return chosen === undefined
			? undefined
			: facetOf(key, fields).nameOf(chosen);
	}

	const choice = (key: FacetKey, counted: Counted, icon?: LucideIcon) => (
		<CountedRow
			key={`${key} ${counted.value}`}
			label={counted.label}
			icon={icon}
			count={groupDigits(counted.count)}
			isChosen={isChosen(key, counted.value)}
			onPress={() => toggle(key, counted.value)}
		/>
	);

	if (opened === "others") {
		return (
			<FieldList
				title="Filter by"
				keys={otherFacetsIn(fields)}
				captionOf={inForce}
				onChoose={setOpened}
				onClose={onClose}
			/>
		);
	}
	if (opened) {
		const { label, choices } = facetOf(opened, fields);
		const counts = countsOf(opened);
		return choices ? (
			<Panel key={opened} title={label} onClose={onClose}>
				<View>{counts.map((counted) => choice(opened, counted))}</View>
			</Panel>
		) : (
			<PickPanel
				title={label}
				options={counts.map((counted) => ({
					...counted,
					count: groupDigits(counted.count),
				}))}
				value={counts.find(({ value }) => isChosen(opened, value))?.value}
				onPick={(value) => toggle(opened, value)}
				onClose={onClose}
			/>
		);
	}
	return (
		<Panel title="Filter" closeLabel="Close" onClose={onClose}>
			<View>
				{countsOf("status").map((counted) =>
					choice("status", counted, STATUS_LOOKS[counted.value as Status].icon),
				)}
				{FLAG_KEYS.flatMap((key) =>
					countsOf(key)
						.filter(({ value, count }) => count > 0 || isChosen(key, value))
						.map((counted) => choice(key, counted, ICONS[key])),
				)}
				<View style={styles.rule} />
				{OPENED.map((key) => (
					<OpeningRow
						key={key}
						label={facetOf(key, fields).label}
						caption={inForce(key)}
						icon={ICONS[key]}
						onPress={() => setOpened(key)}
					/>
				))}
				<OpeningRow
					label="Other fields"
					icon={Ellipsis}
					onPress={() => setOpened("others")}
				/>
			</View>
		</Panel>
	);
}

const styles = StyleSheet.create({
	rule: { height: 1, marginVertical: 4, backgroundColor: colors.selected },
});
