import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/components/ui/Screen";

export default function ImportExportScreen({
	navigation,
}: ScreenProps<"ImportExport">) {
	return (
		<Screen title="Import / Export" onBack={navigation.goBack}>
			{null}
		</Screen>
	);
}
