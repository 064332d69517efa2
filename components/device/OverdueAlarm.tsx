import { useFactPanels } from "@/components/device/useFactPanels";
import { Alarm } from "@/components/ui/Alarm";
import { type Day, formatDay } from "@/domain/days";
import { isOverdue } from "@/domain/device/loan";
import { useLedger } from "@/hooks/useLedger";

type OverdueAlarmProps = { deviceId: string; today: Day };

/** Shows while a loan is overdue. A tap changes its date. */
export function OverdueAlarm({ deviceId, today }: OverdueAlarmProps) {
	const missed = useLedger(({ store }) => {
		const device = store.get("devices", deviceId);
		return device && isOverdue(device, today) ? device.dueBack : null;
	});
	const { edit, panel } = useFactPanels(deviceId, "dueBack", null);
	return (
		<>
			{missed && (
				<Alarm text={`Overdue: due ${formatDay(missed)}`} onPress={edit} />
			)}
			{panel}
		</>
	);
}
