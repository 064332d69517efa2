import { useEffect, useState } from "react";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device";
import { loadImporter, shareDevices } from "@/hooks/shareSheet";
import { useJob } from "@/hooks/useJob";
import type { Choices } from "@/services/import/choices";
import type { OpenImport } from "@/services/import/importer";
import type { ImportPlan } from "@/services/import/planImport";
import { announce } from "@/services/platform/announce";
import { pickDocument } from "@/services/platform/pickDocument";
import { withProgress } from "@/stores/job";
import { dismissFailure, reportFailure } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";

type Step =
	| { name: "start" }
	| { name: "mapping"; opened: OpenImport }
	| { name: "preview"; opened: OpenImport; plan: ImportPlan }
	| { name: "done"; plan: ImportPlan };

export type StepProps = { isBusy: boolean; onBack: () => void };

const amended =
	(changes: Partial<OpenImport>) =>
	(step: Step): Step =>
		step.name === "mapping"
			? { ...step, opened: { ...step.opened, ...changes } }
			: step;

/** The steps of an import, and the export beside them. One job runs at a time. */
export function useSpreadsheets() {
	const [step, setStep] = useState<Step>({ name: "start" });
	const job = useJob();
	const { run } = job;
	const opened = step.name === "mapping" ? step.opened : undefined;

	const isSurveyStale = opened?.survey.mapping !== opened?.choices.mapping;
	const table = opened?.table;
	const mapping = opened?.choices.mapping;
	useEffect(() => {
		if (!isSurveyStale || !table || !mapping) return;
		let isWanted = true;
		loadImporter()
			.then(({ surveySheet }) => surveySheet(table, mapping))
			.then(
				(survey) => isWanted && setStep(amended({ survey })),
				reportFailure,
			);
		return () => {
			isWanted = false;
		};
	}, [isSurveyStale, table, mapping]);

	return {
		step,
		isBusy: job.isBusy || isSurveyStale,
		choose: (choices: Choices) => setStep(amended({ choices })),

		pickFile: () =>
			run(async () => {
				const file = await pickDocument();
				if (!file) return;
				try {
					const opened = await withProgress(
						"Reading the file",
						async (onProgress) => {
							const read = await (await loadImporter()).openImport(
								file,
								onProgress,
							);
							await onProgress(1, 1);
							return read;
						},
					);
					setStep({ name: "mapping", opened });
				} finally {
					file.release();
				}
			}),

		preview: (opened: OpenImport) =>
			run(async () => {
				const plan = await withProgress(
					"Checking the rows",
					async (onProgress) =>
						(await loadImporter()).planImport(ledger, opened, onProgress),
				);
				setStep({ name: "preview", opened, plan });
			}),

		confirm: (plan: ImportPlan) =>
			run(async () => {
				await withProgress("Importing", async (onProgress) => {
					const { applyImport } = await loadImporter();
					await onProgress(0, 1);
					applyImport(ledger, plan);
					// Sorted now, in a turn of its own, the list is ready for the way back.
					await letScreenDraw();
					ledger.list.order();
					await letScreenDraw();
				});
				setStep({ name: "done", plan });
				announce("Import finished");
			}),

		exportDevices: (devices: readonly Device[]) =>
			run(() => shareDevices(devices)),

		stepBack() {
			if (job.isBusy) return;
			dismissFailure();
			setStep(
				step.name === "preview"
					? { name: "mapping", opened: step.opened }
					: { name: "start" },
			);
		},
	};
}
