import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors, space } from "@/constants/theme";

type FigureRowProps = { figures: [label: string, amount: string][] };

/** Amounts side by side under their labels. They wrap, so none is ever cut. */
export function FigureRow({ figures }: FigureRowProps) {
	return (
		<View style={styles.figures}>
			{figures.map(([label, amount]) => (
				<Figure
					key={label}
					label={label}
					amount={amount}
					isPaired={figures.length > 3}
				/>
			))}
		</View>
	);
}

type FigureProps = { label: string; amount: string; isPaired: boolean };

const Figure = memo(function Figure({ label, amount, isPaired }: FigureProps) {
	return (
		<AppText
			variant="caption"
			color={colors.muted}
			style={isPaired && styles.paired}
		>
			{`${label}\n`}
			<AppText variant="caption" tabular>
				{amount}
			</AppText>
		</AppText>
	);
});

const styles = StyleSheet.create({
	figures: {
		width: "100%",
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: space.small,
		rowGap: space.hair,
	},
	paired: { minWidth: "46%" },
});
