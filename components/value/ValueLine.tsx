import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";

type ValueLineProps = {
	label: string;
	/** Its place in a sum. */
	sign?: "+" | "−" | "±" | "=";
	caption?: string;
	amount?: string;
	color?: string;
	/** Opens the devices behind it. */
	onPress?: (() => void) | false;
};

const CHEVRON = <Icon of={ChevronRight} size="small" color={colors.muted} />;

/** A line of a card, with its amount at the right edge, so that a column of them can be added up. */
export function ValueLine({
	label,
	sign,
	caption,
	amount,
	color,
	onPress,
}: ValueLineProps) {
	const variant = sign === "=" ? "strong" : "body";
	const content = (
		<>
			<View style={styles.text}>
				<View style={styles.name}>
					<AppText variant={variant} color={color}>
						{sign ? `${sign} ${label}` : label}
					</AppText>
					{onPress && CHEVRON}
				</View>
				{caption ? (
					<AppText variant="caption" color={colors.muted}>
						{caption}
					</AppText>
				) : null}
			</View>
			{amount ? (
				<AppText variant={variant} tabular style={styles.amount}>
					{amount}
				</AppText>
			) : null}
		</>
	);
	return onPress ? (
		<Touchable
			label={[label, caption, amount].filter(Boolean).join(", ")}
			onPress={onPress}
			style={styles.line}
		>
			{content}
		</Touchable>
	) : (
		<View accessible style={[styles.line, sign === "=" && styles.total]}>
			{content}
		</View>
	);
}

const styles = StyleSheet.create({
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		columnGap: space.small,
		minHeight: 44,
		paddingVertical: space.hair,
	},
	total: { borderTopWidth: 1, borderTopColor: colors.inputLine },
	name: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.hair,
	},
	text: { maxWidth: "100%" },
	amount: { marginLeft: "auto" },
});
