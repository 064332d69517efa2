import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { usePhotoUri } from "@/components/photo/usePhotos";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { colors, space } from "@/constants/theme";
import type { Photo } from "@/domain/device/photo";

type StoredPhotoProps = { photo: Photo; isThumbnail?: boolean };

/** Fills its parent with the photo, or with a placeholder if the file is missing or cannot be shown. */
export function StoredPhoto({ photo, isThumbnail }: StoredPhotoProps) {
	const uri = usePhotoUri(photo.filePath);
	const [hasFailed, setFailed] = useState(false);

	if (uri === undefined) return null;
	if (uri === null || hasFailed) {
		return (
			<View style={styles.missing}>
				<Icon of={ImageOff} color={colors.muted} />
				{!isThumbnail && (
					<AppText color={colors.muted} centered>
						This photo's file is missing.
					</AppText>
				)}
			</View>
		);
	}
	return (
		<Image
			accessibilityLabel={photo.caption ?? "Photo"}
			source={{ uri }}
			resizeMode={isThumbnail ? "cover" : "contain"}
			resizeMethod="resize"
			onError={() => setFailed(true)}
			style={styles.image}
		/>
	);
}

const styles = StyleSheet.create({
	image: { flex: 1 },
	missing: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: space.small,
	},
});
