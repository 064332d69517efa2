import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import type { Progress } from "@/hooks/useSpreadsheets";

export type StepProps = {
	progress: Progress | undefined;
	isBusy: boolean;
	onBack: () => void;
};

type SpreadsheetStepProps = Omit<StepProps, "isBusy"> & {
	title: string;
	footer?: ReactNode;
	children: ReactNode;
};

/** A screen whose footer gives way to the progress of a job. */
export function SpreadsheetStep({
	progress,
	footer,
	...screen
}: SpreadsheetStepProps) {
	const running = progress && (
		<>
			<AppText variant="note">{progress.label}…</AppText>
			<ProgressBar {...progress} />
		</>
	);
	return <Screen {...screen} footer={running ?? footer} />;
}
