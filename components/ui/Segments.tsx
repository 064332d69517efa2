import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, RADIUS, space } from "@/constants/theme";

export type Option<Value> = {
	value: Value;
	label: string;
	icon?: LucideIcon;
	/** The colours that it takes when chosen. */
	color?: string;
	fill?: string;
};

type SegmentsProps<Value> = {
	label: string;
	/** Tabs switch what is shown; radios set a value. */
	role?: "radio" | "tab";
	options: readonly Option<Value>[];
	value: Value | undefined;
	onChoose: (value: Value) => void;
};

export function Segments<Value extends string | number>({
	label,
	role = "radio",
	options,
	value,
	onChoose,
}: SegmentsProps<Value>) {
	return (
		<View
			role={role === "tab" ? "tablist" : "radiogroup"}
			aria-label={label}
			style={styles.track}
		>
			{options.map(
				({ color = colors.text, fill = colors.primary, ...option }) => {
					const isChosen = option.value === value;
					const tint = isChosen ? color : colors.muted;
					return (
						<Touchable
							key={option.value}
							role={role}
							{...(role === "tab"
								? { "aria-selected": isChosen }
								: { "aria-checked": isChosen })}
							label={option.label}
							onPress={() => onChoose(option.value)}
							style={[styles.segment, isChosen && { backgroundColor: fill }]}
						>
							{option.icon && (
								<Icon of={option.icon} size="medium" color={tint} />
							)}
							<AppText
								variant="label"
								color={tint}
								centered
								style={option.icon && styles.underIcon}
							>
								{option.label}
							</AppText>
						</Touchable>
					);
				},
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	track: {
		flexDirection: "row",
		flexWrap: "wrap",
		padding: space.hair,
		borderRadius: RADIUS,
		backgroundColor: colors.panel,
	},
	segment: {
		flexGrow: 1,
		maxWidth: "100%",
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		minHeight: 44,
		paddingHorizontal: 2,
		paddingVertical: space.small,
		borderRadius: RADIUS - space.hair,
	},
	underIcon: { fontSize: 12, lineHeight: 18 },
});
