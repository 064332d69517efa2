import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { FigureRow } from "@/components/value/FigureRow";
import { space } from "@/constants/theme";
import type { Day } from "@/domain/days";
import { moneyAmong } from "@/domain/money/money";
import type { Terms } from "@/domain/value/depreciation";
import { formatYearShort } from "@/domain/value/financialYear";
import { scheduleOf } from "@/domain/value/schedule";
import { useSettings } from "@/hooks/useLedger";

type DepreciationScheduleProps = { terms: Terms; disposalDay?: Day };

const FIGURES = [
	["Opening", "opening"],
	["− Expense", "expense"],
	["− Written off", "writtenOff"],
	["= Closing", "closing"],
] as const;

const WHILE_KEPT = FIGURES.filter(([, key]) => key !== "writtenOff");

/** Each year as a sum. A table's four columns would not fit a phone. */
export function DepreciationSchedule({
	terms,
	disposalDay,
}: DepreciationScheduleProps) {
	const settings = useSettings();
	const years = scheduleOf(terms, settings.yearEndMonth, disposalDay);
	const money = moneyAmong(
		years.flatMap((year) => FIGURES.map(([, key]) => year[key])),
		settings,
	);
	return years.map((year) => (
		<View key={year.lastMonth} accessible style={styles.year}>
			<AppText variant="label">{formatYearShort(year.lastMonth)}</AppText>
			<FigureRow
				figures={(year.writtenOff > 0 ? FIGURES : WHILE_KEPT).map(
					([label, key]) => [label, money(year[key])],
				)}
			/>
		</View>
	));
}

const styles = StyleSheet.create({ year: { paddingBottom: space.hair } });
