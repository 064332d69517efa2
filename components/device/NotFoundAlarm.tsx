import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { doWithUndo } from "@/actions/undo";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";
import { useLedger } from "@/hooks/useLedger";
import { markFound } from "@/services/ledger/checks";
import { roundThatMissed } from "@/services/ledger/lastSeen";

type NotFoundAlarmProps = { deviceId: string };

/** Shows while the last round that looked for the device did not find it. A tap on its words opens that round. */
export function NotFoundAlarm({ deviceId }: NotFoundAlarmProps) {
	const navigation = useNavigation<ScreenProps<"DeviceDetail">["navigation"]>();
	const round = useLedger(() => roundThatMissed(ledger, deviceId));
	if (!round) return null;
	const alarm = `Not found in ${round.name}`;
	const foundIt = () =>
		doWithUndo(
			() => markFound(ledger, deviceId),
			() => `${ledger.store.get("devices", deviceId)?.name} is found`,
		);
	return (
		<View style={styles.alarm}>
			<Touchable
				label={alarm}
				onPress={() =>
					navigation.navigate("RoundResults", { roundId: round.id })
				}
				style={styles.words}
			>
				<Icon of={TriangleAlert} size="medium" />
				<AppText variant="strong" numberOfLines={2}>
					{alarm}
				</AppText>
			</Touchable>
			<Button
				tone="plain"
				label="Found it"
				onPress={foundIt}
				style={styles.found}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	alarm: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		marginVertical: -space.small,
		padding: space.hair,
		borderRadius: RADIUS + space.hair,
		backgroundColor: colors.danger,
	},
	words: {
		flexGrow: 1,
		flexBasis: "55%",
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		minHeight: TOUCH_SIZE,
		paddingHorizontal: 12,
	},
	found: { backgroundColor: colors.screen },
});
