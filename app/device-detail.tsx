import Pencil from "lucide-react-native/icons/pencil";
import { DeviceFacts } from "@/components/device/DeviceFacts";
import { DeviceHeading } from "@/components/device/DeviceHeading";
import { DeviceRecord } from "@/components/device/DeviceRecord";
import { StatusControl } from "@/components/device/StatusControl";
import { DeviceInRound } from "@/components/round/DeviceInRound";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import { useAfterPaint } from "@/components/ui/useAfterPaint";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { STATUS_LABELS, type Status } from "@/domain/statuses";
import { useDevice, useSettings } from "@/hooks/useLedger";
import { editDevice } from "@/services/ledger/devices";
import { doWithUndo } from "@/stores/undo";

const SECTIONS = ["Assignment", "Network", "Identity"] as const;

export default function DeviceDetailScreen({
	navigation,
	route,
}: ScreenProps<"DeviceDetail">) {
	const { deviceId } = route.params;
	const device = useDevice(deviceId);
	const belowFold = useAfterPaint(device);
	const settings = useSettings();

	if (!device) {
		return (
			<Screen title="Device" onBack={navigation.goBack}>
				<AppText centered color={colors.muted}>
					This device was deleted.
				</AppText>
			</Screen>
		);
	}

	const changeStatus = (status: Status) =>
		doWithUndo(
			() => editDevice(ledger, deviceId, { status }),
			() => `${device.name} is now ${STATUS_LABELS[status]}`,
		);

	return (
		<Screen
			title="Device"
			onBack={navigation.goBack}
			footer={
				<Button
					label="Edit"
					icon={Pencil}
					onPress={() => navigation.navigate("DeviceForm", { deviceId })}
				/>
			}
		>
			<ScrollingBody key={deviceId}>
				<DeviceHeading device={device} />
				<StatusControl status={device.status} onChoose={changeStatus} />
				<DeviceInRound device={device} />
				{SECTIONS.map((section) => (
					<Card key={section} title={section}>
						<DeviceFacts
							section={section}
							device={device}
							currency={settings}
						/>
					</Card>
				))}
				{belowFold?.id === deviceId && (
					<DeviceRecord device={belowFold} navigation={navigation} />
				)}
			</ScrollingBody>
		</Screen>
	);
}
