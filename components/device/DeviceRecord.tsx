import CopyPlus from "lucide-react-native/icons/copy-plus";
import ImageDown from "lucide-react-native/icons/image-down";
import Share2 from "lucide-react-native/icons/share-2";
import Trash2 from "lucide-react-native/icons/trash-2";
import { memo, useState } from "react";
import { View } from "react-native";
import { QrPreview } from "@/components/labels/QrPreview";
import { useLabelActions } from "@/components/labels/useLabelActions";
import { DevicePhotos } from "@/components/photo/DevicePhotos";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { DepreciationCard } from "@/components/value/DepreciationCard";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Device } from "@/domain/device";
import { useSettings } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";
import { deleteDevice } from "@/services/ledger/devices";
import { doWithUndo } from "@/stores/undo";
import { dotted } from "@/utils/text";

type DeviceRecordProps = Pick<ScreenProps<"DeviceDetail">, "navigation"> & {
	device: Device;
};

/** The part of Detail that lies below the fold. */
export const DeviceRecord = memo(function DeviceRecord({
	device,
	navigation,
}: DeviceRecordProps) {
	const deviceId = device.id;
	const settings = useSettings();
	const today = useToday();
	const label = useLabelActions(device);
	const [isDeleting, setDeleting] = useState(false);

	const remove = () =>
		doWithUndo(
			() => deleteDevice(ledger, deviceId),
			() => `Deleted ${device.name}`,
		) && navigation.goBack();

	return (
		<>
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
			<Card title="Label">
				<QrPreview qrId={device.qrId} />
				<View>
					<ActionRow
						label="Share/Print QR"
						icon={Share2}
						disabled={label.isBusy}
						onPress={label.share}
					/>
					<ActionRow
						label="Save to gallery"
						icon={ImageDown}
						disabled={label.isBusy}
						onPress={label.save}
					/>
				</View>
			</Card>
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
				{isDeleting && (
					<ConfirmPanel
						title={`Delete ${device.name}?`}
						message="Its record and photos are removed. To keep the record, mark it Discarded."
						confirmLabel="Delete"
						onConfirm={remove}
						onClose={() => setDeleting(false)}
					/>
				)}
			</View>
			<AppText variant="caption" color={colors.muted}>
				{dotted(
					`Added ${formatMoment(device.createdAt)}`,
					`Updated ${formatMoment(device.updatedAt)}`,
				)}
			</AppText>
		</>
	);
});
