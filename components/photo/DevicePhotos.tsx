import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { pickPhotoFor } from "@/components/photo/photoCare";
import { StoredPhoto } from "@/components/photo/StoredPhoto";
import { usePhotosOf } from "@/components/photo/usePhotos";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { Panel } from "@/components/ui/Panel";
import { Touchable } from "@/components/ui/Touchable";
import type { ScreenProps } from "@/constants/routes";
import { colors, space } from "@/constants/theme";
import { useJob } from "@/hooks/useJob";
import { dotted } from "@/utils/text";

const THUMBNAIL = 96;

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
				<FlatList
					horizontal
					data={photos}
					initialNumToRender={4}
					windowSize={3}
					contentContainerStyle={styles.strip}
					renderItem={({ item: photo, index }) => (
						<Touchable
							label={dotted(`Photo ${index + 1}`, photo.caption)}
							onPress={() =>
								navigation.navigate("PhotoViewer", {
									deviceId,
									photoId: photo.id,
								})
							}
							style={styles.thumbnail}
						>
							<StoredPhoto photo={photo} isThumbnail />
						</Touchable>
					)}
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

const styles = StyleSheet.create({
	strip: { gap: space.small },
	thumbnail: {
		width: THUMBNAIL,
		height: THUMBNAIL,
		borderRadius: space.medium,
		overflow: "hidden",
		backgroundColor: colors.panel,
	},
});
