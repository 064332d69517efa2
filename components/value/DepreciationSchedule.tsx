import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors, space } from "@/constants/theme";
import { type Day, formatDay } from "@/domain/days";
import { moneyAmong } from "@/domain/money/money";
import type { Terms } from "@/domain/value/depreciation";
import { formatYearShort } from "@/domain/value/financialYear";
import { type ScheduleYear, scheduleOf } from "@/domain/value/yearEnd";
import { useSettings } from "@/hooks/useLedger";

type DepreciationScheduleProps = { terms: Terms; disposalDay?: Day };

const COLUMNS = [
	["Opening", "opening"],
	["Expense", "expense"],
	["Closing", "closing"],
] as const;

/** Laid out by column, so that each is as wide as its longest amount, and the table scrolls if it has to. */
export function DepreciationSchedule({
	terms,
	disposalDay,
}: DepreciationScheduleProps) {
	const settings = useSettings();
	// A write-off stands under Closing, with a line of its own below: a fifth column would not fit a phone.
	const years = scheduleOf(terms, settings.yearEndMonth, disposalDay).map(
		(row) => ({ ...row, closing: row.closing + row.writtenOff }),
	);
	const money = moneyAmong(
		years.flatMap((row) => COLUMNS.map(([, key]) => row[key])),
		settings,
	);
	const spoken = years.map((row) => {
		const figures = COLUMNS.map(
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
				<AppText key={row.lastMonth} variant="note" tabular>
					{cell(row)}
				</AppText>
			))}
		</View>
	);
	return (
		<>
			<ScrollView
				horizontal
				accessible
				focusable
				role="figure"
				aria-label={spoken.join(" ")}
				contentContainerStyle={styles.table}
			>
				{column("Year", (row) => formatYearShort(row.lastMonth))}
				{COLUMNS.map(([heading, key]) =>
					column(heading, (row) => money(row[key])),
				)}
			</ScrollView>
			{disposalDay && (
				<AppText variant="caption" color={colors.muted}>
					The last value is written off on {formatDay(disposalDay)}.
				</AppText>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	table: { flexGrow: 1, justifyContent: "space-between", gap: 12 },
	years: { gap: space.small },
	amounts: { gap: space.small, alignItems: "flex-end" },
});
