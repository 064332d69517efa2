import { useNavigation } from "@react-navigation/native";
import { doWithUndo } from "@/actions/undo";
import { Alarm } from "@/components/ui/Alarm";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { useLedger } from "@/hooks/useLedger";
import { markFound } from "@/services/ledger/checks";
import { roundThatMissed } from "@/services/ledger/lastSeen";

type NotFoundAlarmProps = { deviceId: string };

/** Shows while the last round that looked for the device did not find it. A tap on its words opens that round. */
export function NotFoundAlarm({ deviceId }: NotFoundAlarmProps) {
	const navigation = useNavigation<ScreenProps<"DeviceDetail">["navigation"]>();
	const round = useLedger(() => roundThatMissed(ledger, deviceId));
	if (!round) return null;
	const foundIt = () =>
		doWithUndo(
			() => markFound(ledger, deviceId),
			() => `${ledger.store.get("devices", deviceId)?.name} is found`,
		);
	return (
		<Alarm
			text={`Not found in ${round.name}`}
			onPress={() => navigation.navigate("RoundResults", { roundId: round.id })}
			remedy={{ label: "Found it", onPress: foundIt }}
		/>
	);
}
