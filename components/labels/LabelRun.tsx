import maxBy from "lodash/maxBy";
import Share2 from "lucide-react-native/icons/share-2";
import { useMemo } from "react";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";
import { PageStart } from "@/components/labels/PageStart";
import { StockPicker } from "@/components/labels/StockPicker";
import {
	type LabelledDevices,
	leftOut,
} from "@/components/labels/useLabelledDevices";
import { useLabelPdf } from "@/components/labels/useLabelPdf";
import { useLabelPictures } from "@/components/labels/useLabelPictures";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import { colors, space } from "@/constants/theme";
import { isTooFine, type Label } from "@/domain/label/labelLayout";
import {
	isRoll,
	pagesFor,
	type Stock,
	sizeInWords,
} from "@/domain/label/labelStock";
import type { Size } from "@/domain/label/paper";
import { countOf } from "@/utils/text";
import { wellFormed } from "@/utils/wellFormed";

type LabelRunProps = LabelledDevices & { title: string; onBack: () => void };

const PREVIEW_HEIGHT = 100;

function cautionFor(labels: readonly Label[], stock: Stock) {
	const broken = labels.find(({ qrId }) => wellFormed(qrId) !== qrId);
	if (broken)
		return `The ID of ${broken.name} holds a broken character, so a scan of its label will not find it. Edit its QR ID first.`;
	const longest = maxBy(labels, ({ qrId }) => qrId.length);
	return longest && isTooFine(longest.qrId, stock.label)
		? "Some IDs are so long that their codes come out very fine on this stock. Choose a larger one, or scan a test print first."
		: undefined;
}

/** The screen on which a run of labels is put on a stock and shared. */
export function LabelRun({
	devices: labels,
	discarded,
	caption,
	title,
	onBack,
}: LabelRunProps) {
	const pdf = useLabelPdf(labels);
	const { stock, skipped, isBusy } = pdf;
	const pictures = useLabelPictures(labels, stock, isBusy);
	const caution = useMemo(() => cautionFor(labels, stock), [labels, stock]);
	const notes = [caption, discarded > 0 && leftOut(discarded)];
	const [medium, paper] = isRoll(stock)
		? [`a ${stock.paper.name.toLowerCase()}`, sizeInWords(stock.paper)]
		: [
				countOf(pagesFor(stock, labels.length, skipped), "sheet"),
				stock.paper.name,
			];

	const footer = (
		<>
			<AppText variant="caption" centered color={colors.muted}>
				{`Print on ${paper} at 100%, not “fit to page”.`}
			</AppText>
			<Button
				label="Share PDF"
				icon={Share2}
				isBusy={isBusy}
				onPress={pdf.share}
			/>
		</>
	);

	return (
		<Screen title={title} onBack={onBack} footer={footer}>
			<ScrollingBody>
				<View style={styles.summary}>
					<FirstLabel label={labels[0]} size={stock.label} uri={pictures[0]} />
					<AppText role="heading" variant="subtitle" centered>
						{`${countOf(labels.length, "label")} on ${medium}`}
					</AppText>
					{notes.map(
						(note) =>
							note && (
								<AppText
									key={note}
									variant="note"
									centered
									color={colors.muted}
								>
									{note}
								</AppText>
							),
					)}
					{caution && (
						<AppText
							role="status"
							variant="note"
							centered
							color={colors.caution}
						>
							{caution}
						</AppText>
					)}
				</View>
				<StockPicker
					value={pdf.stockKey}
					disabled={isBusy}
					onChoose={pdf.chooseStock}
					onSwitchForm={pdf.switchForm}
				/>
				{!isRoll(stock) && (
					<PageStart
						stock={stock}
						skipped={skipped}
						pictures={pictures}
						disabled={isBusy}
						onSkip={pdf.skip}
					/>
				)}
			</ScrollingBody>
		</Screen>
	);
}

type FirstLabelProps = { label?: Label; size: Size; uri?: string };

function FirstLabel({ label, size, uri }: FirstLabelProps) {
	const aspectRatio = size.width / size.height;
	return (
		// The frame's height is the same for every stock, so that the picker stays under the thumb.
		<View style={[styles.frame, { maxWidth: PREVIEW_HEIGHT * aspectRatio }]}>
			<View
				accessible
				role="img"
				aria-label={`The first label, for ${label?.name}`}
				aria-busy={!uri}
				style={[styles.firstLabel, { aspectRatio }]}
			>
				{uri ? (
					<Image
						source={{ uri }}
						resizeMode="contain"
						style={StyleSheet.absoluteFill}
					/>
				) : (
					<ActivityIndicator aria-hidden color={colors.primary} />
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { gap: space.hair },
	frame: {
		width: "100%",
		height: PREVIEW_HEIGHT,
		alignSelf: "center",
		justifyContent: "center",
		marginBottom: 12,
	},
	firstLabel: {
		width: "100%",
		justifyContent: "center",
		borderRadius: space.small,
		overflow: "hidden",
		backgroundColor: colors.paper,
	},
});
