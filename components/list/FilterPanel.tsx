import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import SearchX from "lucide-react-native/icons/search-x";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { CountedRow } from "@/components/ui/CountedRow";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { PickPanel } from "@/components/ui/PickPanel";
import { ledger } from "@/config/ledger";
import { STATUS_LOOKS } from "@/constants/looks";
import { colors } from "@/constants/theme";
import { FIELDS } from "@/domain/device/fields";
import { STATUS_LABELS, STATUSES } from "@/domain/device/statuses";
import {
	BLANK_LABELS,
	type Facets,
	facetsIn,
	NOT_FOUND,
} from "@/domain/list/listFilter";
import {
	notFoundCount,
	statusCounts,
	valueCounts,
} from "@/services/ledger/listing";
import { filterBy, useListFilter } from "@/stores/listFilter";
import { groupDigits } from "@/utils/text";

const NAMED = [
	{ field: "location", icon: MapPin },
	{ field: "user", icon: User },
] as const;

/** Each count is what the list would show with that value picked. Picking the one in force takes it away. */
export function FilterPanel({ onClose }: { onClose: () => void }) {
	const filter = useListFilter((list) => list.filter);
	const [picking, setPicking] = useState<"location" | "user">();

	if (picking) {
		return (
			<PickPanel
				title={FIELDS[picking].label}
				options={valueCounts(ledger, filter, picking).map(
					({ value, count }) => ({
						value,
						label: value ?? BLANK_LABELS[picking],
						count: groupDigits(count),
					}),
				)}
				value={filter[picking]}
				onPick={(value) => toggle(picking, value)}
				onClose={onClose}
			/>
		);
	}

	function toggle<Key extends keyof Facets>(facet: Key, value: Facets[Key]) {
		onClose();
		filterBy({ [facet]: filter[facet] === value ? undefined : value });
	}

	const counts = statusCounts(ledger, filter);
	const hasFinishedRound = ledger.store
		.list("rounds")
		.some(({ state }) => state === "Finished");
	return (
		<Panel title="Filter" closeLabel="Close" onClose={onClose}>
			<View>
				{STATUSES.map((status) => (
					<CountedRow
						key={status}
						label={STATUS_LABELS[status]}
						icon={STATUS_LOOKS[status].icon}
						count={groupDigits(counts[status] ?? 0)}
						isChosen={filter.status === status}
						onPress={() => toggle("status", status)}
					/>
				))}
				{hasFinishedRound && (
					<CountedRow
						label={NOT_FOUND}
						icon={SearchX}
						count={groupDigits(notFoundCount(ledger, filter))}
						isChosen={filter.isNotFound === true}
						onPress={() => toggle("isNotFound", true)}
					/>
				)}
				<View style={styles.rule} />
				{NAMED.map(({ field, icon }) => (
					<ActionRow
						key={field}
						label={FIELDS[field].label}
						caption={facetsIn({ [field]: filter[field] })[0]?.label}
						icon={icon}
						trailing={<Icon of={ChevronRight} color={colors.muted} />}
						onPress={() => setPicking(field)}
					/>
				))}
			</View>
		</Panel>
	);
}

const styles = StyleSheet.create({
	rule: { height: 1, marginVertical: 4, backgroundColor: colors.selected },
});
