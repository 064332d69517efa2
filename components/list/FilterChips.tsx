import { StyleSheet, View } from "react-native";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { TextButton } from "@/components/ui/TextButton";
import { facetsIn } from "@/domain/list/listFilter";
import { useFields } from "@/hooks/useFields";
import { useListedDevices } from "@/hooks/useListedDevices";
import { clearListFilter, filterBy, useListFilter } from "@/stores/listFilter";

/** The filters in force, each a chip that removes it. */
export function FilterChips() {
	const facets = facetsIn(
		useListFilter((list) => list.filter),
		useFields(),
	);
	// "No matches" has a Clear of its own.
	const hasRows = useListedDevices().length > 0;
	if (facets.length === 0) return null;
	return (
		<View style={styles.row}>
			<View style={styles.chips}>
				<ChipStrip isInset>
					{facets.map(({ key, facet, value }) => (
						<Chip
							key={key}
							label={facet.describe(value)}
							aria-label={`${facet.describe(value)}, remove this filter`}
							isRemovable
							onPress={() => filterBy({ [key]: undefined })}
						/>
					))}
				</ChipStrip>
			</View>
			{hasRows && <TextButton label="Clear" onPress={clearListFilter} />}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingRight: 12 },
	chips: { flex: 1 },
});
