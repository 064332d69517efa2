import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/components/ui/Screen";

export default function PhotoCameraScreen({
	navigation,
}: ScreenProps<"PhotoCamera">) {
	return (
		<Screen title="Take photo" onBack={navigation.goBack}>
			{null}
		</Screen>
	);
}
