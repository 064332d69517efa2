import { useNavigation } from "@react-navigation/native";
import ImageDown from "lucide-react-native/icons/image-down";
import Printer from "lucide-react-native/icons/printer";
import Share2 from "lucide-react-native/icons/share-2";
import { View } from "react-native";
import { QrPreview } from "@/components/labels/QrPreview";
import { useLabelActions } from "@/components/labels/useLabelActions";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import type { ScreenProps } from "@/constants/routes";
import type { Device } from "@/domain/device/device";

/** A device's code on its Detail, with the ways to get it onto a sticker. */
export function LabelCard({ device }: { device: Device }) {
	const navigation = useNavigation<ScreenProps<"DeviceDetail">["navigation"]>();
	const label = useLabelActions(device);
	return (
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
					label="Print on a sheet or roll"
					icon={Printer}
					onPress={() =>
						navigation.navigate("PrintLabels", { deviceIds: [device.id] })
					}
				/>
				<ActionRow
					label="Save to gallery"
					icon={ImageDown}
					disabled={label.isBusy}
					onPress={label.save}
				/>
			</View>
		</Card>
	);
}
