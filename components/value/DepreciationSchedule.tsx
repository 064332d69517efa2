import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors, space } from "@/constants/theme";
import { scheduleOf, type Terms } from "@/domain/depreciation";
import { type Currency, formatAmount } from "@/domain/money";

type DepreciationScheduleProps = { terms: Terms; currency: Currency };

const COLUMNS = [
	["Year", "year"],
	["Opening", "opening"],
	["Expense", "expense"],
	["Closing", "closing"],
] as const;

/** Laid out by column, so that each is as wide as its longest amount, and the table scrolls if it has to. */
export function DepreciationSchedule({
	terms,
	currency,
}: DepreciationScheduleProps) {
	const years = scheduleOf(terms);
	const money = (amount: number) => formatAmount(amount, currency);
	const spoken = years.map(
		({ year, opening, expense, closing }) =>
			`${year}: opening ${money(opening)}, expense ${money(expense)}, closing ${money(closing)}.`,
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
			{COLUMNS.map(([heading, key]) => (
				<View key={key} style={key === "year" ? styles.years : styles.amounts}>
					<AppText variant="caption" color={colors.muted}>
						{heading}
					</AppText>
					{years.map((row) => (
						<AppText key={row.year} variant="note" tabular>
							{key === "year" ? row.year : money(row[key])}
						</AppText>
					))}
				</View>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	table: { flexGrow: 1, justifyContent: "space-between", gap: 12 },
	years: { gap: space.small },
	amounts: { gap: space.small, alignItems: "flex-end" },
});
