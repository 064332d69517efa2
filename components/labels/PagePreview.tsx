import range from "lodash/range";
import { memo, useDeferredValue } from "react";
import { Image, StyleSheet, View } from "react-native";
import { TouchArea } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";
import { cellAt, labelsPerPage, type Stock } from "@/domain/label/labelStock";

export type PagePreviewProps = {
	stock: Stock;
	skipped: number;
	/** Of the labels in order, as far as they have been drawn. */
	pictures: string[];
	disabled: boolean;
	onSkip: (places: number) => void;
};

/** The first page to scale. A tap on a place starts there; screen readers and keys use the stepper instead. */
export const PagePreview = memo(function PagePreview({
	stock,
	skipped,
	pictures,
	disabled,
	onSkip,
}: PagePreviewProps) {
	const { width, height } = stock.paper;
	// The places follow once the screen is up, so that it opens at once.
	const places = useDeferredValue(labelsPerPage(stock), 0);
	return (
		<View style={styles.column}>
			<View
				accessible
				role="img"
				aria-label={`The first sheet, starting at label ${skipped + 1}`}
				style={[
					styles.paper,
					{ aspectRatio: width / height },
					disabled && styles.inert,
				]}
			>
				{range(Math.min(places, labelsPerPage(stock))).map((place) => (
					<Place
						key={place}
						stock={stock}
						place={place}
						isUsed={place < skipped}
						uri={pictures[place - skipped]}
						onPress={onSkip}
					/>
				))}
			</View>
		</View>
	);
});

type PlaceProps = {
	stock: Stock;
	place: number;
	isUsed: boolean;
	uri: string | undefined;
	onPress: (place: number) => void;
};

const percent = (part: number, whole: number) =>
	`${(100 * part) / whole}%` as const;

const Place = memo(function Place({
	stock,
	place,
	isUsed,
	uri,
	onPress,
}: PlaceProps) {
	const { paper } = stock;
	const cell = cellAt(stock, place);
	const position = {
		left: percent(cell.x, paper.width),
		top: percent(cell.y, paper.height),
		width: percent(cell.width, paper.width),
		height: percent(cell.height, paper.height),
	};
	return (
		<TouchArea
			onPress={() => onPress(place)}
			style={({ pressed }) => [
				styles.place,
				position,
				(isUsed || pressed) && styles.used,
			]}
		>
			{uri && (
				<Image
					source={{ uri }}
					fadeDuration={0}
					resizeMode="contain"
					style={styles.picture}
				/>
			)}
		</TouchArea>
	);
});

const styles = StyleSheet.create({
	// On the paper itself, a phone would apply the limit after the proportions, and stretch it.
	column: { width: "100%", maxWidth: 480, alignSelf: "center" },
	paper: {
		borderRadius: space.small,
		backgroundColor: colors.paper,
	},
	inert: { pointerEvents: "none" },
	place: {
		position: "absolute",
		borderWidth: 1,
		borderRadius: 3,
		borderColor: colors.onSelected,
	},
	used: { backgroundColor: colors.onSelected, borderColor: colors.paper },
	picture: { flex: 1 },
});
