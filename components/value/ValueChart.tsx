import clamp from "lodash/clamp";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { colors, space } from "@/constants/theme";
import { formatMonth } from "@/domain/days";
import { type Currency, formatAmount } from "@/domain/money/money";
import {
	type Depreciation,
	finalMonthOf,
	valueAtEndOf,
} from "@/domain/value/depreciation";

type ValueChartProps = { depreciation: Depreciation; currency: Currency };

const WIDTH = 300;
const HEIGHT = 84;
const MARGIN = 7;

export function ValueChart({ depreciation, currency }: ValueChartProps) {
	const { price, firstMonth, monthsElapsed, bookValue } = depreciation;
	const finalMonth = finalMonthOf(depreciation);
	const months = finalMonth - firstMonth + 1;
	const x = (elapsed: number) =>
		MARGIN + (clamp(elapsed, 0, months) / months) * (WIDTH - 2 * MARGIN);
	const y = (value: number) =>
		HEIGHT - MARGIN - (value / price) * (HEIGHT - 2 * MARGIN);
	const finalValue = valueAtEndOf(depreciation, finalMonth);
	// The line is straight but for its last month, which stops at the floor.
	const line = `${x(0)},${y(price)} ${x(months - 1)},${y(valueAtEndOf(depreciation, finalMonth - 1))} ${x(months)},${y(finalValue)}`;
	const [from, to] = [formatMonth(firstMonth), formatMonth(finalMonth)];
	const [start, end, now] = [price, finalValue, bookValue].map((amount) =>
		formatAmount(amount, currency),
	);

	return (
		<View
			accessible
			role="img"
			aria-label={`The value goes from ${start} in ${from} to ${end} in ${to}. Today it is ${now}.`}
		>
			<View style={styles.over}>
				<View style={{ flexGrow: x(monthsElapsed) }} />
				<AppText variant="caption" color={colors.onSelected}>
					Today
				</AppText>
				<View style={{ flexGrow: WIDTH - x(monthsElapsed) }} />
			</View>
			<View style={styles.plot}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
					<Polygon
						points={`${line} ${x(months)},${y(0)} ${x(0)},${y(0)}`}
						fill={colors.panel}
					/>
					<Polyline
						points={line}
						fill="none"
						stroke={colors.link}
						strokeWidth={2}
					/>
					<Line
						x1={x(monthsElapsed)}
						x2={x(monthsElapsed)}
						y1={0}
						y2={y(0)}
						stroke={colors.onSelected}
						strokeDasharray="3 3"
					/>
					<Circle
						cx={x(monthsElapsed)}
						cy={y(bookValue)}
						r={5}
						fill={colors.text}
					/>
				</Svg>
			</View>
			<View style={styles.axis}>
				<AppText variant="caption" color={colors.muted}>
					{from}
				</AppText>

				<AppText variant="caption" color={colors.muted}>
					{to}
				</AppText>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	plot: { aspectRatio: WIDTH / HEIGHT },
	// The word stands over the dashed line, and within the card at either end.
	over: { flexDirection: "row" },
	axis: {
		flexDirection: "row",
		justifyContent: "space-between",
		gap: space.small,
	},
});
