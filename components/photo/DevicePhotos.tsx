import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState } from "react";
import { View } from "react-native";
import { PhotoStrip } from "@/components/photo/PhotoStrip";
import { pickPhotoFor } from "@/components/photo/photoCare";
import { usePhotosOf } from "@/components/photo/usePhotos";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { Panel } from "@/components/ui/Panel";
import type { ScreenProps } from "@/constants/routes";
import { useJob } from "@/hooks/useJob";

export function DevicePhotos({ deviceId }: { deviceId: string }) {
	const navigation = useNavigation<ScreenProps<"DeviceDetail">["navigation"]>();
	const photos = usePhotosOf(deviceId);
	const { isBusy, run } = useJob();
	const [isChoosing, setChoosing] = useState(false);

	const closeThen = (act: () => void) => () => {
		setChoosing(false);
		act();
	};

	return (
		<Card title={photos.length > 0 ? `Photos (${photos.length})` : "Photos"}>
			{photos.length > 0 && (
				<PhotoStrip
					photos={photos}
					onOpen={({ id: photoId }) =>
						navigation.navigate("PhotoViewer", { deviceId, photoId })
					}
				/>
			)}
			<ActionRow
				label={isBusy ? "Adding photo…" : "Add photo"}
				icon={ImagePlus}
				disabled={isBusy}
				onPress={() => setChoosing(true)}
			/>
			{isChoosing && (
				<Panel title="Add photo" onClose={() => setChoosing(false)}>
					<View>
						<ActionRow
							label="Take a photo"
							icon={Camera}
							onPress={closeThen(() =>
								navigation.navigate("PhotoCamera", { deviceId }),
							)}
						/>
						<ActionRow
							label="Choose a picture"
							icon={ImageIcon}
							onPress={closeThen(() => run(() => pickPhotoFor(deviceId)))}
						/>
					</View>
				</Panel>
			)}
		</Card>
	);
}
