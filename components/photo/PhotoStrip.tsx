import { useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { StoredPhoto } from "@/components/photo/StoredPhoto";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";
import type { Photo } from "@/domain/device/photo";
import { dotted } from "@/utils/text";

type PhotoStripProps = { photos: Photo[]; onOpen(photo: Photo): void };

const GAP = space.small;
const USUAL_STEP = 88;

/** From one thumbnail to the next, so that the edge cuts one in half and shows that there are more. */
const stepIn = (width: number) =>
	(width + GAP / 2) / (Math.max(3, Math.floor(width / USUAL_STEP)) + 0.5);

/** Thumbnails in a row, which moves to one that is added. */
export function PhotoStrip({ photos, onOpen }: PhotoStripProps) {
	const list = useRef<FlatList<Photo>>(null);
	const shown = useRef(photos);
	const [step, setStep] = useState(USUAL_STEP);

	// Only once the row has grown is there anywhere to scroll to.
	function moveToAdded() {
		const known = new Set(shown.current.map(({ id }) => id));
		const index = photos.findIndex(({ id }) => !known.has(id));
		shown.current = photos;
		if (index >= 0)
			list.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
	}

	return (
		<FlatList
			ref={list}
			horizontal
			data={photos}
			extraData={step}
			initialNumToRender={4}
			windowSize={3}
			getItemLayout={(_, index) => ({
				length: step,
				offset: step * index,
				index,
			})}
			onLayout={({ nativeEvent: { layout } }) =>
				layout.width > 0 && setStep(stepIn(layout.width))
			}
			onContentSizeChange={moveToAdded}
			renderItem={({ item: photo, index }) => (
				<Touchable
					label={dotted(`Photo ${index + 1}`, photo.caption)}
					onPress={() => onOpen(photo)}
					style={[styles.thumbnail, { width: step - GAP, height: step - GAP }]}
				>
					<StoredPhoto photo={photo} isThumbnail />
				</Touchable>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	thumbnail: {
		marginRight: GAP,
		borderRadius: space.medium,
		overflow: "hidden",
		backgroundColor: colors.panel,
	},
});
