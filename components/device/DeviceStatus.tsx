import { StyleSheet, View } from "react-native";
import { saveEdit } from "@/actions/saveDevice";
import { DeviceFact } from "@/components/device/DeviceFact";
import { StatusControl } from "@/components/device/StatusControl";
import { StatusNote } from "@/components/note/StatusNote";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { colors, space } from "@/constants/theme";
import { formatDay } from "@/domain/days";
import { dayOfMoment } from "@/domain/device/historyText";
import { STATUS_LABELS } from "@/domain/device/statuses";
import { useDevice } from "@/hooks/useLedger";
import { tryOrReport } from "@/stores/toast";

type DeviceStatusProps = { deviceId: string };

/** The status, which one tap saves, since when it holds, and why. */
export function DeviceStatus({ deviceId }: DeviceStatusProps) {
	const device = useDevice(deviceId);
	if (!device) return null;
	const { status, statusSince, discardedOn } = device;
	return (
		<View style={styles.status}>
			<StatusControl
				status={status}
				onChoose={(chosen) =>
					tryOrReport(() => saveEdit(deviceId, { status: chosen }))
				}
			/>
			{status === "Discarded" && (
				<Card style={styles.discard}>
					<DeviceFact
						deviceId={deviceId}
						fieldKey="discardedOn"
						value={discardedOn && formatDay(discardedOn)}
					/>
				</Card>
			)}
			{status !== "InOperation" ? (
				<StatusNote device={device} />
			) : (
				statusSince !== null && (
					<AppText variant="note" color={colors.muted} centered>
						{`${STATUS_LABELS[status]} since ${dayOfMoment(statusSince)}`}
					</AppText>
				)
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	status: { gap: space.small },
	discard: { paddingVertical: space.small },
});
