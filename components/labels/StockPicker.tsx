import chunk from "lodash/chunk";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Segments } from "@/components/ui/Segments";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";
import {
	isRoll,
	labelsPerPage,
	ROLL_KEYS,
	SHEET_KEYS,
	STOCKS,
	type Stock,
	type StockKey,
	sizeInWords,
} from "@/domain/label/labelStock";

type StockPickerProps = {
	value: StockKey;
	disabled: boolean;
	onChoose: (key: StockKey) => void;
	onSwitchForm: () => void;
};

const FORMS = [
	{ value: "sheets", label: "Sheets" },
	{ value: "rolls", label: "Rolls and tapes" },
] as const;

const factsOf = (stock: Stock) => [
	sizeInWords(stock.label),
	stock.label.head
		? `${stock.paper.name} at ${stock.label.head.dpi} dpi`
		: `${labelsPerPage(stock)} on ${stock.paper.name}`,
];

/** A user has an office printer or a label printer, so only the stocks for one of them show. */
export function StockPicker({
	value,
	disabled,
	onChoose,
	onSwitchForm,
}: StockPickerProps) {
	const form = isRoll(STOCKS[value]) ? "rolls" : "sheets";
	const keys: readonly StockKey[] = form === "rolls" ? ROLL_KEYS : SHEET_KEYS;
	return (
		<View style={styles.grid}>
			<Segments
				label="Form of stock"
				options={FORMS.map((option) => ({ ...option, fill: colors.selected }))}
				value={form}
				onChoose={(next) => {
					if (next !== form && !disabled) onSwitchForm();
				}}
			/>
			<View role="radiogroup" aria-label="Label stock" style={styles.grid}>
				{chunk(keys, 2).map((pair) => (
					<View key={pair[0]} style={styles.row}>
						{pair.map((key) => {
							const stock = STOCKS[key];
							const facts = factsOf(stock);
							const isChosen = key === value;
							return (
								<Touchable
									key={key}
									role="radio"
									aria-checked={isChosen}
									label={[stock.name, ...facts].join(", ")}
									disabled={disabled}
									onPress={() => onChoose(key)}
									style={[styles.stock, isChosen && styles.chosen]}
								>
									<AppText variant="label">{stock.name}</AppText>
									<AppText
										variant="caption"
										color={isChosen ? colors.text : colors.onSelected}
									>
										{facts.join("\n")}
									</AppText>
								</Touchable>
							);
						})}
					</View>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { gap: space.small },
	row: { flexDirection: "row", gap: space.small },
	stock: {
		flex: 1,
		paddingHorizontal: 12,
		paddingVertical: space.small,
		borderRadius: space.medium,
		backgroundColor: colors.panel,
	},
	chosen: { backgroundColor: colors.primary },
});
