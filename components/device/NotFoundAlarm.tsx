import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { ScreenProps } from "@/constants/routes";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";
import { useLedger } from "@/hooks/useLedger";
import { roundThatMissed } from "@/services/ledger/lastSeen";

type NotFoundAlarmProps = { deviceId: string };

/** Shows while the last round that looked for the device did not find it. A tap opens that round. */
export function NotFoundAlarm({ deviceId }: NotFoundAlarmProps) {
	const navigation = useNavigation<ScreenProps<"DeviceDetail">["navigation"]>();
	const round = useLedger((ledger) => roundThatMissed(ledger, deviceId));
	if (!round) return null;
	const alarm = `Not found in ${round.name}`;
	return (
		<Touchable
			label={alarm}
			onPress={() => navigation.navigate("RoundResults", { roundId: round.id })}
			style={styles.alarm}
		>
			<Icon of={TriangleAlert} size="medium" />
			<AppText variant="strong" numberOfLines={2}>
				{alarm}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	alarm: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		minHeight: TOUCH_SIZE,
		marginVertical: -space.small,
		paddingHorizontal: 20,
		paddingVertical: space.small,
		borderRadius: RADIUS,
		backgroundColor: colors.danger,
	},
});
