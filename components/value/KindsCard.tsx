import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { FigureRow } from "@/components/value/FigureRow";
import { KIND_LOOKS } from "@/constants/looks";
import { colors, space } from "@/constants/theme";
import { type Kind, perKind } from "@/domain/device/kinds";
import { type Currency, moneyAmong } from "@/domain/money/money";
import { kindsWithFigures } from "@/domain/value/valuation";
import { dotted, groupDigits } from "@/utils/text";

type KindsCardProps<Key extends string> = {
	byKind: Record<Kind, Record<Key | "devices", number>>;
	/** The figure that stands beside each kind's name. */
	main: Key;
	figures: readonly (readonly [label: string, key: Key])[];
	/** With it, a grey bar shows this figure, and its coloured part the main one. */
	barOf?: Key;
	showsCount?: boolean;
	currency: Currency;
};

// Elements that stay the same are not redrawn, and an icon is the dearest part of a row.
const ICONS = perKind((kind) => (
	<Icon
		of={KIND_LOOKS[kind].icon}
		size="medium"
		color={KIND_LOOKS[kind].color}
	/>
));

export function KindsCard<Key extends string>({
	byKind,
	main,
	figures,
	barOf,
	showsCount,
	currency,
}: KindsCardProps<Key>) {
	const kinds = kindsWithFigures(byKind);
	if (kinds.length === 0) return null;
	const amountsOf = (key: Key) => kinds.map((kind) => byKind[kind][key]);
	const money = moneyAmong(
		[main, ...figures.map(([, key]) => key)].flatMap(amountsOf),
		currency,
	);
	const scale = barOf ? Math.max(1, ...amountsOf(barOf)) : 1;
	const width = (amount: number) => `${(amount / scale) * 100}%` as const;

	return (
		<Card title="By type">
			{kinds.map((kind) => {
				const totals = byKind[kind];
				return (
					<View key={kind} accessible style={styles.kind}>
						{ICONS[kind]}
						<AppText style={styles.name}>
							{dotted(kind, showsCount && groupDigits(totals.devices))}
						</AppText>
						<AppText variant="strong" tabular>
							{money(totals[main])}
						</AppText>
						{barOf && (
							<View style={styles.bars}>
								<View style={[styles.bar, { width: width(totals[barOf]) }]} />
								<View
									style={[
										styles.bar,
										{
											width: width(totals[main]),
											backgroundColor: KIND_LOOKS[kind].color,
										},
									]}
								/>
							</View>
						)}
						<FigureRow
							figures={figures.map(([label, key]) => [
								label,
								money(totals[key]),
							])}
						/>
					</View>
				);
			})}
		</Card>
	);
}

const styles = StyleSheet.create({
	kind: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: space.small,
		rowGap: space.hair,
		paddingVertical: space.small,
	},
	name: { flexGrow: 1 },
	bars: { width: "100%", height: 10 },
	bar: {
		position: "absolute",
		height: 10,
		borderRadius: 5,
		backgroundColor: colors.selected,
	},
});
