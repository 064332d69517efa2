import maxBy from "lodash/maxBy";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Share2 from "lucide-react-native/icons/share-2";
import Tags from "lucide-react-native/icons/tags";
import { useMemo } from "react";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";
import { SheetPreview } from "@/components/labels/SheetPreview";
import { StockPicker } from "@/components/labels/StockPicker";
import {
	type LabelledDevices,
	useChosenForLabels,
	useListedForLabels,
} from "@/components/labels/useLabelledDevices";
import { useLabelPictures } from "@/components/labels/useLabelPictures";
import { useLabelSheet } from "@/components/labels/useLabelSheet";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import { SpokenText } from "@/components/ui/SpokenText";
import type { ScreenProps } from "@/constants/routes";
import { colors, space } from "@/constants/theme";
import { isTooFine, type Label } from "@/domain/labelLayout";
import {
	labelsPerSheet,
	MAX_LABELS_PER_PDF,
	type Size,
	sheetsFor,
} from "@/domain/labelStock";
import { countOf, groupDigits } from "@/utils/text";

const TITLE = "Print labels";

export default function PrintLabelsScreen({
	navigation,
	route,
}: ScreenProps<"PrintLabels">) {
	const ids = route.params?.deviceIds;
	return ids ? (
		<ChosenLabels ids={ids} onBack={navigation.goBack} />
	) : (
		<ListedLabels onBack={navigation.goBack} />
	);
}

type WayBack = { onBack: () => void };

function ChosenLabels({ ids, onBack }: WayBack & { ids: string[] }) {
	return <Labels {...useChosenForLabels(ids)} onBack={onBack} />;
}

function ListedLabels({ onBack }: WayBack) {
	return <Labels {...useListedForLabels()} onBack={onBack} />;
}

const leftOut = (discarded: number) =>
	`${countOf(discarded, "Discarded device")} left out`;

function Labels(props: LabelledDevices & WayBack) {
	const { devices, discarded, onBack } = props;
	if (devices.length > 0 && devices.length <= MAX_LABELS_PER_PDF)
		return <LabelRun {...props} />;

	const refusal =
		devices.length === 0
			? {
					title: "No labels to print",
					message: discarded
						? `${leftOut(discarded)}. To label them all the same, select them in the list and choose Labels.`
						: "Labels are made for the devices that the list shows, and it shows none.",
				}
			: {
					title: "Too many labels at once",
					message: `One PDF holds up to ${groupDigits(MAX_LABELS_PER_PDF)} labels, and these are ${groupDigits(devices.length)}. Search or filter the list, and print it in parts.`,
				};
	return (
		<Screen title={TITLE} onBack={onBack}>
			<EmptyState icon={Tags} {...refusal}>
				<Button label="Back to the list" onPress={onBack} />
			</EmptyState>
		</Screen>
	);
}

function LabelRun({
	devices: labels,
	discarded,
	caption,
	onBack,
}: LabelledDevices & WayBack) {
	const sheet = useLabelSheet(labels);
	const { stock, skipped, skip, isBusy } = sheet;
	const pictures = useLabelPictures(labels, stock, isBusy);
	const hasFineCodes = useMemo(() => {
		const longest = maxBy(labels, ({ qrId }) => qrId.length);
		return longest !== undefined && isTooFine(longest.qrId, stock.label);
	}, [labels, stock]);

	const footer = (
		<>
			<AppText variant="caption" centered color={colors.muted}>
				{`Print on ${stock.paper.name} at 100%, not “fit to page”.`}
			</AppText>
			<Button
				label="Share PDF"
				icon={Share2}
				isBusy={isBusy}
				onPress={sheet.share}
			/>
		</>
	);

	return (
		<Screen title={TITLE} onBack={onBack} footer={footer}>
			<ScrollingBody>
				<View style={styles.section}>
					<FirstLabel label={labels[0]} size={stock.label} uri={pictures[0]} />
					<AppText role="heading" variant="subtitle" centered>
						{`${countOf(labels.length, "label")} on ${countOf(sheetsFor(stock, labels.length, skipped), "sheet")}`}
					</AppText>
					{[caption, discarded > 0 && leftOut(discarded)].map(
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
					{hasFineCodes && (
						<AppText
							role="status"
							variant="note"
							centered
							color={colors.caution}
						>
							Some IDs are so long that their codes come out very fine on this
							stock. Choose a larger one, or scan a test print first.
						</AppText>
					)}
				</View>
				<StockPicker
					value={sheet.stockKey}
					disabled={isBusy}
					onChoose={sheet.chooseStock}
				/>
				<View style={styles.section}>
					<View style={styles.start}>
						<View style={styles.startText}>
							<SpokenText variant="strong">
								{`Start at label ${skipped + 1}`}
							</SpokenText>
							<AppText variant="caption" color={colors.muted}>
								Or tap the first free label below.
							</AppText>
						</View>
						<IconButton
							label="Start earlier"
							icon={Minus}
							repeats
							fill={colors.panel}
							disabled={isBusy || skipped === 0}
							onPress={() => skip(skipped - 1)}
						/>
						<IconButton
							label="Start later"
							icon={Plus}
							repeats
							fill={colors.panel}
							disabled={isBusy || skipped === labelsPerSheet(stock) - 1}
							onPress={() => skip(skipped + 1)}
						/>
					</View>
					<SheetPreview
						stock={stock}
						skipped={skipped}
						pictures={pictures}
						disabled={isBusy}
						onSkip={skip}
					/>
				</View>
			</ScrollingBody>
		</Screen>
	);
}

type FirstLabelProps = { label?: Label; size: Size; uri?: string };

function FirstLabel({ label, size, uri }: FirstLabelProps) {
	return (
		<View
			accessible
			role="img"
			aria-label={`The first label, for ${label?.name}`}
			aria-busy={!uri}
			style={[styles.firstLabel, { aspectRatio: size.width / size.height }]}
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
	);
}

const styles = StyleSheet.create({
	section: { gap: space.small },
	firstLabel: {
		height: 100,
		alignSelf: "center",
		justifyContent: "center",
		marginBottom: space.small,
		borderRadius: space.small,
		overflow: "hidden",
		backgroundColor: colors.paper,
	},
	start: { flexDirection: "row", alignItems: "center", gap: space.small },
	startText: { flex: 1 },
});
