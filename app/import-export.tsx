import { usePreventRemove } from "@react-navigation/native";
import { ImportFinished } from "@/components/import/ImportFinished";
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
					onChoose={(choices) => sheets.choose(step.opened, choices)}
					onPickTab={(tab) => sheets.pickTab(step.opened, tab)}
					onPickHeader={(row) => sheets.pickHeader(step.opened, row)}
					onPreview={() => sheets.preview(step.opened)}
				/>
			);
		case "preview":
			return (
				<ImportPreview
					{...shared}
					opened={step.opened}
					checked={step.checked}
					options={sheets.options}
					onChoose={sheets.chooseOptions}
					onConfirm={(plan) => sheets.confirm(step.opened, plan)}
				/>
			);
		case "done":
			return (
				<ImportFinished
					{...step}
					onBack={navigation.goBack}
					onPrintLabels={(deviceIds) =>
						navigation.navigate("PrintLabels", { deviceIds })
					}
					onUndone={sheets.restart}
				/>
			);
	}
}
