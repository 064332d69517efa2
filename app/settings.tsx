import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/components/ui/Screen";

export default function SettingsScreen({
	navigation,
}: ScreenProps<"Settings">) {
	return (
		<Screen title="Settings" onBack={navigation.goBack}>
			{null}
		</Screen>
	);
}
