import FileSignature from "lucide-react-native/icons/file-pen-line";
import { shareReports } from "@/actions/shareReports";
import { Button } from "@/components/ui/Button";
import { ledger } from "@/config/ledger";
import type { Round } from "@/domain/round/round";
import { summariseRound } from "@/domain/round/roundSummary";
import { useJob } from "@/hooks/useJob";
import { sinceTheRound } from "@/services/ledger/roundSequel";
import { resultRows } from "@/services/ledger/rounds";
import { roundReport } from "@/services/reports/roundReport";

const shareReport = (round: Round) =>
	shareReports(`Round report ${round.name}`, () => {
		const rows = resultRows(ledger, round);
		const report = roundReport(
			round,
			summariseRound(round, rows),
			ledger.now().toISOString(),
			sinceTheRound(ledger, round, rows),
		);
		return [report];
	});

/** Shares a round's results as a PDF for signing. */
export function RoundReportButton({ round }: { round: Round }) {
	const { isBusy, run } = useJob();
	return (
		<Button
			tone="plain"
			label="Round report"
			icon={FileSignature}
			isBusy={isBusy}
			onPress={() => run(() => shareReport(round))}
		/>
	);
}
