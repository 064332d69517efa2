import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { BookValueFact } from "@/components/device/BookValueFact";
import { DeviceActions } from "@/components/device/DeviceActions";
import { DeviceFacts } from "@/components/device/DeviceFacts";
import { DeviceHeading } from "@/components/device/DeviceHeading";
import { DevicePart } from "@/components/device/DevicePart";
import { DeviceStatus } from "@/components/device/DeviceStatus";
import { HistoryCard } from "@/components/device/HistoryCard";
import { NotFoundAlarm } from "@/components/device/NotFoundAlarm";
import { OverdueAlarm } from "@/components/device/OverdueAlarm";
import { OwnFieldsCard } from "@/components/device/OwnFieldsCard";
import { WarrantyFact } from "@/components/device/WarrantyFact";
import { LabelCard } from "@/components/labels/LabelCard";
import { DevicePhotos } from "@/components/photo/DevicePhotos";
import { DeviceInRound } from "@/components/round/DeviceInRound";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LongBody } from "@/components/ui/LongBody";
import { Screen } from "@/components/ui/Screen";
import { DepreciationCard } from "@/components/value/DepreciationCard";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import type { Device } from "@/domain/device/device";
import {
	FIELD_KEYS,
	type FieldKey,
	fieldsIn,
	type Section,
} from "@/domain/device/fields";
import { useLeaveOnceGone } from "@/hooks/useLeaveOnceGone";
import { useLedger, useSettings } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";

const ALL_BUT_STATUS = FIELD_KEYS.filter((key) => key !== "status");
const IDENTITY = fieldsIn("Identity");
const VALUED_FROM: FieldKey[] = [
	...fieldsIn("Purchase"),
	"discardedOn",
	"salePrice",
];
const AT_A_GLANCE: FieldKey[] = ["user", "dueBack", "location", ...VALUED_FROM];

export default function DeviceDetailScreen({
	navigation,
	route,
}: ScreenProps<"DeviceDetail">) {
	const { deviceId } = route.params;
	const exists = useLedger(
		({ store }) => store.get("devices", deviceId) !== undefined,
	);
	const currency = useSettings();
	const today = useToday();

	useLeaveOnceGone(exists);

	if (!exists) {
		return (
			<Screen title="Device" onBack={navigation.goBack}>
				<AppText centered color={colors.muted}>
					This device was deleted.
				</AppText>
			</Screen>
		);
	}

	const edit = (focus?: FieldKey) =>
		navigation.navigate("DeviceForm", { deviceId, focus });
	const valuing = { currency, today, onEnter: edit };
	const part = (reads: FieldKey[], draw: (device: Device) => ReactNode) => (
		<DevicePart deviceId={deviceId} reads={reads}>
			{draw}
		</DevicePart>
	);
	const cardOf = (section: Section) =>
		part(fieldsIn(section), (device) => (
			<Card title={section}>
				<DeviceFacts section={section} device={device} currency={currency} />
			</Card>
		));

	return (
		<Screen
			title="Device"
			onBack={navigation.goBack}
			footer={<Button label="Edit" icon={Pencil} onPress={() => edit()} />}
		>
			<LongBody key={deviceId} atFirst={7}>
				{part(IDENTITY, (device) => (
					<DeviceHeading device={device} />
				))}
				<DeviceStatus deviceId={deviceId} />
				<NotFoundAlarm deviceId={deviceId} />
				<OverdueAlarm deviceId={deviceId} today={today} />
				{part(AT_A_GLANCE, (device) => (
					<Card title="Assignment">
						<DeviceFacts
							section="Assignment"
							device={device}
							currency={currency}
						/>
						{device.warrantyEnds && (
							<WarrantyFact
								deviceId={deviceId}
								ends={device.warrantyEnds}
								today={today}
							/>
						)}
						<BookValueFact device={device} {...valuing} />
					</Card>
				))}
				{part(ALL_BUT_STATUS, (device) => (
					<DeviceInRound device={device} />
				))}
				{cardOf("Network")}
				{cardOf("Identity")}
				<OwnFieldsCard deviceId={deviceId} />
				{part(VALUED_FROM, (device) => (
					<DepreciationCard device={device} {...valuing} />
				))}
				{cardOf("Notes")}
				<HistoryCard deviceId={deviceId} />
				<DevicePhotos deviceId={deviceId} />
				{part(IDENTITY, (device) => (
					<LabelCard device={device} />
				))}
				<DeviceActions deviceId={deviceId} />
			</LongBody>
		</Screen>
	);
}
