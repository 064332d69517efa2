import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { colors, space } from "@/constants/theme";
import { type Currency, formatAmount } from "@/domain/money";
import type { Totals } from "@/domain/valuation";
import { dotted, groupDigits } from "@/utils/text";

type ValueBarProps = {
	label: string;
	icon: LucideIcon;
	color: string;
	totals: Totals;
	/** The cost that fills the whole width. */
	scale: number;
	currency: Currency;
};

const FIGURES = [
	["Cost", "cost"],
	["Depreciated", "depreciated"],
	["Month's expense", "monthExpense"],
] as const;

/** The grey bar is the cost, and its coloured part is the book value. */
export function ValueBar({
	label,
	icon,
	color,
	totals,
	scale,
	currency,
}: ValueBarProps) {
	const width = (amount: number) =>
		`${scale > 0 ? (amount / scale) * 100 : 0}%` as const;
	const money = (amount: number) => formatAmount(amount, currency);
	return (
		<View accessible style={styles.group}>
			<View style={styles.line}>
				<Icon of={icon} size="medium" color={color} />
				<AppText style={styles.label}>
					{dotted(label, groupDigits(totals.devices))}
				</AppText>
				<AppText variant="strong" tabular>
					{money(totals.bookValue)}
				</AppText>
			</View>
			<View style={styles.bars}>
				<View style={[styles.bar, { width: width(totals.cost) }]} />
				<View
					style={[
						styles.bar,
						{ width: width(totals.bookValue), backgroundColor: color },
					]}
				/>
			</View>
			<View style={styles.figures}>
				{FIGURES.map(([name, key]) => (
					<View key={key}>
						<AppText variant="caption" color={colors.muted}>
							{name}
						</AppText>
						<AppText variant="caption" tabular>
							{money(totals[key])}
						</AppText>
					</View>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	group: { gap: space.hair, paddingVertical: space.small },
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: space.small,
	},
	label: { flexGrow: 1 },
	figures: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: space.small,
	},
	bars: { height: 10 },
	bar: {
		position: "absolute",
		height: 10,
		borderRadius: 5,
		backgroundColor: colors.selected,
	},
});
