import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { useSpreadsheetProgress } from "@/stores/spreadsheetProgress";

export type StepProps = {
	isBusy: boolean;
	onBack: () => void;
};

type SpreadsheetStepProps = {
	onBack: () => void;
	title: string;
	footer?: ReactNode;
	children: ReactNode;
};

/** A screen whose footer gives way to the progress of a job. */
export function SpreadsheetStep({ footer, ...screen }: SpreadsheetStepProps) {
	const { progress } = useSpreadsheetProgress();
	const running = progress && (
		<>
			<AppText variant="note">{progress.label}…</AppText>
			<ProgressBar {...progress} />
		</>
	);
	return <Screen {...screen} footer={running ?? footer} />;
}
