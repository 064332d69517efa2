import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors, space } from "@/constants/theme";
import type { Day } from "@/domain/days";
import type { Terms } from "@/domain/depreciation";
import { formatYearShort } from "@/domain/financialYear";
import { moneyAmong } from "@/domain/money";
import { type ScheduleYear, scheduleOf } from "@/domain/yearEnd";
import { useSettings } from "@/hooks/useLedger";

type DepreciationScheduleProps = { terms: Terms; disposalDay?: Day };

const COLUMNS = [
	["Opening", "opening"],
	["Expense", "expense"],
	["Written off", "writtenOff"],
	["Closing", "closing"],
] as const;

/** Laid out by column, so that each is as wide as its longest amount, and the table scrolls if it has to. */
export function DepreciationSchedule({
	terms,
	disposalDay,
}: DepreciationScheduleProps) {
	const settings = useSettings();
	const years = scheduleOf(terms, settings.yearEndMonth, disposalDay);
	const columns = COLUMNS.filter(
		([, key]) => key !== "writtenOff" || years.some((row) => row[key] > 0),
	);
	const money = moneyAmong(
		years.flatMap((row) => columns.map(([, key]) => row[key])),
		settings,
	);
	const spoken = years.map((row) => {
		const figures = columns.map(
			([heading, key]) => `${heading.toLowerCase()} ${money(row[key])}`,
		);
		return `${formatYearShort(row.lastMonth)}: ${figures.join(", ")}.`;
	});
	const column = (heading: string, cell: (row: ScheduleYear) => string) => (
		<View
			key={heading}
			style={heading === "Year" ? styles.years : styles.amounts}
		>
			<AppText variant="caption" color={colors.muted}>
				{heading}
			</AppText>
			{years.map((row) => (
				<AppText key={row.lastMonth} variant="caption" tabular>
					{cell(row)}
				</AppText>
			))}
		</View>
	);
	return (
		<ScrollView
			horizontal
			accessible
			focusable
			role="figure"
			aria-label={spoken.join(" ")}
			contentContainerStyle={styles.table}
		>
			{column("Year", (row) => formatYearShort(row.lastMonth))}
			{columns.map(([heading, key]) =>
				column(heading, (row) => money(row[key])),
			)}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	table: { flexGrow: 1, justifyContent: "space-between", gap: 12 },
	years: { gap: space.small },
	amounts: { gap: space.small, alignItems: "flex-end" },
});
