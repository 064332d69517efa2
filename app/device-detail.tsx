import CopyPlus from "lucide-react-native/icons/copy-plus";
import ImageDown from "lucide-react-native/icons/image-down";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { View } from "react-native";
import { DeviceInRound } from "@/app/parts/DeviceInRound";
import { DevicePhotos } from "@/app/parts/DevicePhotos";
import type { ScreenProps } from "@/app/routes";
import { DepreciationCard } from "@/components/DepreciationCard";
import { DeviceFacts } from "@/components/DeviceFacts";
import { DeviceHeading } from "@/components/DeviceHeading";
import { QrPreview } from "@/components/QrPreview";
import { StatusControl } from "@/components/StatusControl";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Device } from "@/domain/device";
import { STATUS_LABELS, type Status } from "@/domain/statuses";
import { useLabelActions } from "@/hooks/useLabelActions";
import { useDevice, useSettings } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";
import { deleteDevice, setStatus } from "@/services/ledger/devices";
import { showToast, tryOrReport } from "@/stores/toast";
import { dotted } from "@/utils/text";

export default function DeviceDetailScreen({
	navigation,
	route,
}: ScreenProps<"DeviceDetail">) {
	const { deviceId } = route.params;
	const device = useDevice(deviceId);
	const settings = useSettings();
	const today = useToday();
	const [isDeleting, setDeleting] = useState(false);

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
		tryOrReport(() => {
			const undo = setStatus(ledger, deviceId, status);
			if (undo)
				showToast(`${device.name} is now ${STATUS_LABELS[status]}`, undo);
		});

	const remove = () =>
		tryOrReport(() => {
			deleteDevice(ledger, deviceId);
			navigation.goBack();
			showToast(`Deleted ${device.name}`);
		});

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
			<ScrollingBody>
				<DeviceHeading device={device} />
				<StatusControl status={device.status} onChoose={changeStatus} />
				<DeviceInRound device={device} />
				{(["Assignment", "Network", "Identity"] as const).map((section) => (
					<Card key={section} title={section}>
						<DeviceFacts
							section={section}
							device={device}
							currency={settings}
						/>
					</Card>
				))}
				<DepreciationCard
					device={device}
					currency={settings}
					today={today}
					onEnter={(focus) =>
						navigation.navigate("DeviceForm", { deviceId, focus })
					}
				/>
				<Card title="Notes">
					<AppText selectable color={device.notes ? colors.text : colors.muted}>
						{device.notes ?? "No notes"}
					</AppText>
				</Card>
				<DevicePhotos deviceId={deviceId} />
				<LabelCard device={device} />
				<View>
					<ActionRow
						label="Add another like this"
						icon={CopyPlus}
						onPress={() =>
							navigation.navigate("DeviceForm", { likeDeviceId: deviceId })
						}
					/>
					<ActionRow
						label="Delete"
						icon={Trash2}
						color={colors.error}
						onPress={() => setDeleting(true)}
					/>
				</View>
				<AppText variant="caption" color={colors.muted}>
					{dotted(
						`Added ${formatMoment(device.createdAt)}`,
						`Updated ${formatMoment(device.updatedAt)}`,
						device.discardedAt &&
							`Discarded on ${formatMoment(device.discardedAt)}`,
					)}
				</AppText>
			</ScrollingBody>
			{isDeleting && (
				<ConfirmPanel
					title={`Delete ${device.name}?`}
					message="Its record and photos are removed for good. To keep the record, mark it Discarded."
					confirmLabel="Delete"
					onConfirm={remove}
					onClose={() => setDeleting(false)}
				/>
			)}
		</Screen>
	);
}

function LabelCard({ device }: { device: Device }) {
	const { isBusy, share, save } = useLabelActions(device);
	return (
		<Card title="Label">
			<QrPreview qrId={device.qrId} />
			<View>
				<ActionRow
					label="Share/Print QR"
					icon={Share2}
					disabled={isBusy}
					onPress={share}
				/>
				<ActionRow
					label="Save to gallery"
					icon={ImageDown}
					disabled={isBusy}
					onPress={save}
				/>
			</View>
		</Card>
	);
}
