import { useEffect, useState } from "react";
import { loadImporter, shareDevices } from "@/actions/shareWorkbook";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device/device";
import { useJob } from "@/hooks/useJob";
import { useLedger } from "@/hooks/useLedger";
import type { Choices } from "@/services/import/choices";
import type { OpenImport } from "@/services/import/importer";
import type { CheckedSheet } from "@/services/import/rows/checkRows";
import {
	type ImportPlan,
	type PlanOptions,
	stillHolds,
} from "@/services/import/rows/plan";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { announce } from "@/services/platform/announce";
import { pickDocument } from "@/services/platform/pickDocument";
import { withProgress } from "@/stores/job";
import { dismissScreenToast, reportFailure } from "@/stores/toast";
import { letScreenDraw } from "@/utils/letScreenDraw";
import type { OnProgress } from "@/utils/progress";

type Step =
	| { name: "start" }
	| { name: "mapping"; opened: OpenImport }
	| { name: "preview"; opened: OpenImport; checked: CheckedSheet }
	| { name: "done"; table: HeadedSheet; plan: ImportPlan; added: Device[] };

export type StepProps = { isBusy: boolean; onBack: () => void };

type Importer = Awaited<ReturnType<typeof loadImporter>>;
type Work<Result> = (
	importer: Importer,
	onProgress: OnProgress,
) => Promise<Result>;

/** A Cancel during the last step of `work` counts too. */
const cancellable = <Result>(title: string, work: Work<Result>) =>
	withProgress(title, async (onProgress) => {
		const result = await work(await loadImporter(), onProgress);
		await onProgress(1, 1);
		return result;
	});

/** The steps of an import, and the export beside them. One job runs at a time. */
export function useSpreadsheets() {
	const [step, setStep] = useState<Step>({ name: "start" });
	const [options, setOptions] = useState<PlanOptions>({});
	const { run, isBusy } = useJob();
	const restart = () => setStep({ name: "start" });

	async function open(work: Work<OpenImport>) {
		const opened = await cancellable("Reading the file", work);
		setOptions({});
		setStep({ name: "mapping", opened });
	}

	/** The questions follow the mapping. A survey that a newer mapping has overtaken is dropped. */
	async function resurvey(
		{ table, remembered }: OpenImport,
		{ mapping }: Choices,
	) {
		const survey = await (await loadImporter()).surveySheet(
			ledger,
			table,
			mapping,
			undefined,
			remembered?.choices.answers,
		);
		setStep((now) =>
			now.name === "mapping" && now.opened.choices.mapping === mapping
				? { ...now, opened: { ...now.opened, survey } }
				: now,
		);
	}

	const pickHeader = (opened: OpenImport, row: number) =>
		run(() =>
			open(({ matchSheet }, onProgress) =>
				matchSheet(ledger, opened, row, onProgress),
			),
		);

	// After an Undo, the file is matched against the ledger as it is now.
	const isOvertaken = useLedger(
		(now) =>
			!isBusy &&
			step.name === "preview" &&
			!stillHolds(now, step.checked.basis),
	);
	useEffect(() => {
		if (!isOvertaken || step.name !== "preview") return;
		setStep({ name: "mapping", opened: step.opened });
		pickHeader(step.opened, step.opened.table.header.number);
	});

	return {
		step,
		options,
		isBusy:
			isBusy ||
			(step.name === "mapping" &&
				step.opened.survey.mapping !== step.opened.choices.mapping),
		restart,

		pickFile: () =>
			run(async () => {
				const file = await pickDocument();
				if (!file) return;
				await open(async ({ loadFile, openImport }, onProgress) =>
					openImport(
						ledger,
						await loadFile(file, onProgress),
						undefined,
						onProgress,
					),
				).finally(file.release);
			}),

		pickTab: ({ file }: OpenImport, tab: string) =>
			run(() =>
				open(({ openImport }, onProgress) =>
					openImport(ledger, file, tab, onProgress),
				),
			),

		pickHeader,

		choose(opened: OpenImport, choices: Choices) {
			setStep({ name: "mapping", opened: { ...opened, choices } });
			if (choices.mapping !== opened.choices.mapping)
				resurvey(opened, choices).catch(reportFailure);
		},

		preview: (opened: OpenImport) =>
			run(async () => {
				const checked = await cancellable(
					"Checking the rows",
					async ({ checkRows, keepIdsFree }, onProgress) => {
						const sheet = await checkRows(ledger, opened, onProgress);
						await keepIdsFree(ledger, sheet);
						return sheet;
					},
				);
				setStep({ name: "preview", opened, checked });
			}),

		chooseOptions: (changes: PlanOptions) =>
			setOptions({ ...options, ...changes }),

		confirm: ({ file, table }: OpenImport, plan: ImportPlan) =>
			run(async () => {
				const added = await withProgress("Importing", async (onProgress) => {
					const { applyImport } = await loadImporter();
					const devices = await applyImport(
						ledger,
						plan,
						file.name,
						onProgress,
					);
					// Sorted now, in a turn of its own, the list is ready for the way back.
					await letScreenDraw();
					ledger.list.sorted();
					await letScreenDraw();
					return devices;
				});
				setStep({ name: "done", table, plan, added });
				announce("Import finished");
			}),

		exportDevices: (devices: readonly Device[], filter?: string) =>
			run(() => shareDevices(devices, filter)),

		stepBack() {
			if (isBusy) return;
			dismissScreenToast();
			if (step.name === "preview")
				setStep({ name: "mapping", opened: step.opened });
			else restart();
		},
	};
}
