import { StyleSheet, View } from "react-native";
import { KindIcon } from "@/components/device/KindIcon";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { KIND_LOOKS } from "@/constants/looks";
import { colors, RADIUS, space } from "@/constants/theme";
import { KINDS, type Kind } from "@/domain/device/kinds";

type KindPickerProps = { kind: Kind; onChoose: (kind: Kind) => void };

export function KindPicker({ kind: chosen, onChoose }: KindPickerProps) {
	return (
		<View role="radiogroup" aria-label="Type" style={styles.grid}>
			{KINDS.map((kind) => (
				<Touchable
					key={kind}
					role="radio"
					aria-checked={kind === chosen}
					label={kind}
					onPress={() => onChoose(kind)}
					style={[
						styles.pill,
						kind === chosen && {
							backgroundColor: colors.selected,
							borderColor: KIND_LOOKS[kind].color,
						},
					]}
				>
					<KindIcon kind={kind} />
					<AppText variant={kind === chosen ? "label" : "note"}>{kind}</AppText>
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
	pill: {
		flexGrow: 1,
		minWidth: "31%",
		alignItems: "center",
		gap: 2,
		paddingHorizontal: 2,
		paddingVertical: space.small,
		borderRadius: RADIUS,
		borderWidth: 2,
		borderColor: colors.card,
		backgroundColor: colors.card,
	},
});
