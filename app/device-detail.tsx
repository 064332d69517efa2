import Pencil from "lucide-react-native/icons/pencil";
import { memo, useCallback, useLayoutEffect, useRef } from "react";
import { BookValueFact } from "@/components/device/BookValueFact";
import { DeviceActions } from "@/components/device/DeviceActions";
import { DeviceFacts } from "@/components/device/DeviceFacts";
import { DeviceHeading } from "@/components/device/DeviceHeading";
import { DevicePurchase } from "@/components/device/DevicePurchase";
import { DeviceStatus } from "@/components/device/DeviceStatus";
import { HistoryCard } from "@/components/device/HistoryCard";
import { NotFoundAlarm } from "@/components/device/NotFoundAlarm";
import { useDeviceRecord } from "@/components/device/useDeviceRecord";
import { LabelCard } from "@/components/labels/LabelCard";
import { DevicePhotos } from "@/components/photo/DevicePhotos";
import { DeviceInRound } from "@/components/round/DeviceInRound";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LongBody } from "@/components/ui/LongBody";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import type { FieldKey, Section } from "@/domain/fields";
import { useSettings } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";

const Photos = memo(DevicePhotos);

export default function DeviceDetailScreen({
	navigation,
	route,
}: ScreenProps<"DeviceDetail">) {
	const { deviceId } = route.params;
	const device = useDeviceRecord(deviceId);
	const currency = useSettings();
	const today = useToday();
	const edit = useCallback(
		(focus?: FieldKey) =>
			navigation.navigate("DeviceForm", { deviceId, focus }),
		[navigation, deviceId],
	);

	// Deleted here, or taken back by the Undo of its adding.
	const wasShown = useRef(false);
	const isShown = device !== undefined;
	useLayoutEffect(() => {
		if (wasShown.current && !isShown && navigation.isFocused())
			navigation.goBack();
		wasShown.current = isShown;
	}, [isShown, navigation]);

	if (!device) {
		return (
			<Screen title="Device" onBack={navigation.goBack}>
				<AppText centered color={colors.muted}>
					This device was deleted.
				</AppText>
			</Screen>
		);
	}

	const factsOf = (section: Section) => (
		<DeviceFacts section={section} device={device} currency={currency} />
	);
	const cardOf = (section: Section) => (
		<Card title={section}>{factsOf(section)}</Card>
	);

	return (
		<Screen
			title="Device"
			onBack={navigation.goBack}
			footer={<Button label="Edit" icon={Pencil} onPress={() => edit()} />}
		>
			<LongBody key={deviceId} atFirst={6}>
				<DeviceHeading device={device} />
				<DeviceStatus deviceId={deviceId} />
				<NotFoundAlarm deviceId={deviceId} />
				<Card title="Assignment">
					{factsOf("Assignment")}
					<BookValueFact
						device={device}
						currency={currency}
						today={today}
						onEnter={edit}
					/>
				</Card>
				<DeviceInRound device={device} />
				{cardOf("Network")}
				{cardOf("Identity")}
				<DevicePurchase deviceId={deviceId} onEnter={edit} />
				{cardOf("Notes")}
				<HistoryCard deviceId={deviceId} />
				<Photos deviceId={deviceId} />
				<LabelCard device={device} />
				<DeviceActions deviceId={deviceId} />
			</LongBody>
		</Screen>
	);
}
