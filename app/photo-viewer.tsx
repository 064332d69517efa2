import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/components/ui/Screen";

export default function PhotoViewerScreen({
	navigation,
}: ScreenProps<"PhotoViewer">) {
	return (
		<Screen title="Photos" onBack={navigation.goBack}>
			{null}
		</Screen>
	);
}
