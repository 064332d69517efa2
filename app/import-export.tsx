import { usePreventRemove } from "@react-navigation/native";
import { ImportMapping } from "@/components/import/ImportMapping";
import { ImportPreview } from "@/components/import/ImportPreview";
import { SpreadsheetMenu } from "@/components/import/SpreadsheetMenu";
import { useSpreadsheets } from "@/components/import/useSpreadsheets";
import type { ScreenProps } from "@/constants/routes";

export default function ImportExportScreen({
	navigation,
}: ScreenProps<"ImportExport">) {
	const sheets = useSpreadsheets();
	const { step, isBusy } = sheets;
	// Back, a swipe and the hardware button all go one step back.
	usePreventRemove(
		step.name === "mapping" || step.name === "preview",
		sheets.stepBack,
	);
	const shared = { isBusy, onBack: navigation.goBack };

	switch (step.name) {
		case "start":
			return (
				<SpreadsheetMenu
					{...shared}
					onImport={sheets.pickFile}
					onExport={sheets.exportDevices}
				/>
			);
		case "mapping":
			return (
				<ImportMapping
					{...shared}
					opened={step.opened}
					onChoose={sheets.choose}
					onPreview={() => sheets.preview(step.opened)}
				/>
			);
		default:
			return (
				<ImportPreview
					{...shared}
					plan={step.plan}
					isApplied={step.name === "done"}
					onConfirm={sheets.confirm}
				/>
			);
	}
}
