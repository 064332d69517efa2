import { ledger } from "@/config/ledger";
import type { Progress, Round } from "@/domain/round";
import { shareSheet } from "@/hooks/shareSheet";
import { useJob } from "@/hooks/useJob";
import { useLedger } from "@/hooks/useLedger";
import { openRound } from "@/services/ledger/roundMembership";
import { openProgress, resultRows } from "@/services/ledger/rounds";
import { roundSheet } from "@/services/reports/roundSheet";

export const useOpenRound = () => useLedger(openRound);

export const useCheck = (deviceId: string) =>
	useLedger(({ store }) => store.get("checks", deviceId));

export function useOpenProgress(): Progress {
	return {
		checked: useLedger(() => openProgress(ledger).checked),
		total: useLedger(() => openProgress(ledger).total),
	};
}

export function useRoundExport() {
	const { isBusy, run } = useJob();
	return {
		isBusy,
		share: (round: Round) =>
			run(() =>
				shareSheet(`Round ${round.name}`, () =>
					roundSheet(round, resultRows(ledger, round)),
				),
			),
	};
}
