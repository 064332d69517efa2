import chunk from "lodash/chunk";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";
import {
	labelsPerSheet,
	STOCK_KEYS,
	STOCKS,
	type StockKey,
} from "@/domain/labelStock";

type StockPickerProps = {
	value: StockKey;
	disabled: boolean;
	onChoose: (key: StockKey) => void;
};

export function StockPicker({ value, disabled, onChoose }: StockPickerProps) {
	return (
		<View role="radiogroup" aria-label="Label stock" style={styles.grid}>
			{chunk(STOCK_KEYS, 2).map((pair) => (
				<View key={pair[0]} style={styles.row}>
					{pair.map((key) => {
						const stock = STOCKS[key];
						const { width, height } = stock.label;
						const size = `${Math.round(width)} × ${Math.round(height)} mm`;
						const sheet = `${labelsPerSheet(stock)} on ${stock.paper.name}`;
						const isChosen = key === value;
						return (
							<Touchable
								key={key}
								role="radio"
								aria-checked={isChosen}
								label={`${stock.name}, ${size}, ${sheet}`}
								disabled={disabled}
								onPress={() => onChoose(key)}
								style={[styles.stock, isChosen && styles.chosen]}
							>
								<AppText variant="label">{stock.name}</AppText>
								<AppText
									variant="caption"
									color={isChosen ? colors.text : colors.onSelected}
								>
									{`${size}\n${sheet}`}
								</AppText>
							</Touchable>
						);
					})}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { gap: space.small },
	row: { flexDirection: "row", gap: space.small },
	stock: {
		flex: 1,
		paddingHorizontal: space.medium,
		paddingVertical: space.small,
		borderRadius: space.medium,
		backgroundColor: colors.panel,
	},
	chosen: { backgroundColor: colors.primary },
});
