import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/components/ui/Screen";

export default function PrintLabelsScreen({
	navigation,
}: ScreenProps<"PrintLabels">) {
	return (
		<Screen title="Print labels" onBack={navigation.goBack}>
			{null}
		</Screen>
	);
}
