import sumBy from "lodash/sumBy";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { ledger } from "@/config/ledger";
import { colors, space } from "@/constants/theme";
import { isOverdue } from "@/domain/device/loan";
import { useTables } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";
import { clearListFilter, filterBy, useListFilter } from "@/stores/listFilter";
import { groupDigits } from "@/utils/text";

/** The count is of the whole ledger, so no search or other filter may hide any of them. */
function showOverdue(): void {
	clearListFilter();
	filterBy({ overdue: "yes" });
}

/** One line while a loan is overdue and the list is not already showing those. */
export function OverdueLine() {
	const today = useToday();
	const isShown = useListFilter(({ filter }) => filter.overdue !== undefined);
	const count = useTables(
		["devices"],
		() =>
			sumBy(ledger.store.list("devices"), (device) =>
				Number(isOverdue(device, today)),
			),
		[today],
	);
	if (count === 0 || isShown) return null;
	const line = `${groupDigits(count)} overdue`;
	return (
		<Touchable label={line} onPress={showOverdue} style={styles.line}>
			<Icon of={CalendarClock} size="medium" color={colors.caution} />
			<AppText variant="note" color={colors.caution} style={styles.text}>
				{line}
			</AppText>
			<AppText variant="label" color={colors.link} maxFontSizeMultiplier={1.4}>
				Show
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	line: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		minHeight: 44,
		paddingHorizontal: space.gutter,
	},
	text: { flex: 1 },
});
