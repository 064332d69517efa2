import Tags from "lucide-react-native/icons/tags";
import { LabelRun } from "@/components/labels/LabelRun";
import {
	type LabelledDevices,
	leftOut,
	useChosenForLabels,
	useListedForLabels,
} from "@/components/labels/useLabelledDevices";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/constants/routes";
import { MAX_LABELS_PER_PDF } from "@/domain/label/labelStock";
import { groupDigits } from "@/utils/text";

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
	return (
		<Labels
			{...useChosenForLabels(ids)}
			whyNone="These devices are no longer in the ledger."
			onBack={onBack}
		/>
	);
}

function ListedLabels({ onBack }: WayBack) {
	return (
		<Labels
			{...useListedForLabels()}
			whyNone="Labels are made for the devices that the list shows, and it shows none."
			onBack={onBack}
		/>
	);
}

function Labels({
	whyNone,
	...props
}: LabelledDevices & WayBack & { whyNone: string }) {
	const { devices, discarded, onBack } = props;
	if (devices.length > 0 && devices.length <= MAX_LABELS_PER_PDF)
		return <LabelRun {...props} title={TITLE} />;

	const refusal =
		devices.length === 0
			? {
					title: "No labels to print",
					message: discarded
						? `${leftOut(discarded)}. To label them all the same, select them in the list and choose Labels.`
						: whyNone,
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
