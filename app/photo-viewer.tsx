import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { doWithUndo } from "@/actions/undo";
import { StoredPhoto } from "@/components/photo/StoredPhoto";
import { usePhotosOf } from "@/components/photo/usePhotos";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { EditPanel } from "@/components/ui/EditPanel";
import { IconButton } from "@/components/ui/IconButton";
import { Pager } from "@/components/ui/Pager";
import { Screen } from "@/components/ui/Screen";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { type Photo, parseCaption } from "@/domain/device/photo";
import { deletePhoto, setCaption } from "@/services/ledger/photos";

export default function PhotoViewerScreen({
	navigation,
	route: { params },
}: ScreenProps<"PhotoViewer">) {
	const photos = usePhotosOf(params.deviceId);
	const [place, setPlace] = useState(() =>
		photos.findIndex(({ id }) => id === params.photoId),
	);
	const [panel, setPanel] = useState<"caption" | "delete">();
	const index = Math.min(place, photos.length - 1);
	const photo = photos[index];
	const hasOthers = photos.length > 1;

	if (!photo) {
		return (
			<Screen title="Photos" onBack={navigation.goBack}>
				<AppText centered color={colors.muted}>
					This photo was deleted.
				</AppText>
			</Screen>
		);
	}

	const remove = () => {
		const isDeleted = doWithUndo(
			() => deletePhoto(ledger, photo.id),
			() => "Photo deleted",
		);
		if (isDeleted && photos.length === 1) navigation.goBack();
	};

	return (
		<Screen
			title={`Photo ${index + 1} of ${photos.length}`}
			onBack={navigation.goBack}
			action={
				<IconButton
					label="Delete photo"
					icon={Trash2}
					onPress={() => setPanel("delete")}
				/>
			}
			footer={
				<>
					<View style={styles.steps}>
						{hasOthers && (
							<IconButton
								label="Previous photo"
								icon={ChevronLeft}
								repeats
								disabled={index === 0}
								onPress={() => setPlace(index - 1)}
							/>
						)}
						<Caption photo={photo} />
						{hasOthers && (
							<IconButton
								label="Next photo"
								icon={ChevronRight}
								repeats
								disabled={index === photos.length - 1}
								onPress={() => setPlace(index + 1)}
							/>
						)}
					</View>
					<Button
						tone="plain"
						label="Edit caption"
						icon={Pencil}
						onPress={() => setPanel("caption")}
					/>
				</>
			}
		>
			<Pager
				label="Photos"
				items={photos}
				index={index}
				onSwipe={setPlace}
				renderItem={(item) => <StoredPhoto photo={item} />}
			/>
			{panel === "caption" && (
				<EditPanel
					title="Edit caption"
					label="Caption"
					initial={photo.caption ?? ""}
					parse={parseCaption}
					onSave={(caption) => setCaption(ledger, photo.id, caption)}
					onClose={() => setPanel(undefined)}
				/>
			)}
			{panel === "delete" && (
				<ConfirmPanel
					title="Delete this photo?"
					message="It is removed from this device's record."
					confirmLabel="Delete"
					onConfirm={remove}
					onClose={() => setPanel(undefined)}
				/>
			)}
		</Screen>
	);
}

function Caption({ photo: { caption, takenAt } }: { photo: Photo }) {
	return (
		<ScrollView tabIndex={0} style={styles.caption}>
			<AppText centered color={caption ? colors.text : colors.muted}>
				{caption ?? "No caption"}
			</AppText>
			<AppText centered variant="caption" color={colors.muted}>
				{formatMoment(takenAt)}
			</AppText>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	steps: { flexDirection: "row", alignItems: "center" },
	caption: { flex: 1, maxHeight: 132 },
});
