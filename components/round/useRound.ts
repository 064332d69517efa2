import { useNavigation } from "@react-navigation/native";
import { shareWorkbook } from "@/actions/shareWorkbook";
import { type ActOptions, doWithUndo } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import type { Progress, Round } from "@/domain/round/round";
import { useJob } from "@/hooks/useJob";
import { useLedger } from "@/hooks/useLedger";
import { openRound } from "@/services/ledger/roundMembership";
import { sinceTheRound } from "@/services/ledger/roundSequel";
import { openProgress, resultRows } from "@/services/ledger/rounds";
import { roundSheets } from "@/services/reports/roundSheet";

export const useOpenRound = () => useLedger(openRound);

export const useCheck = (deviceId: string) =>
	useLedger(({ store }) => store.get("checks", deviceId));

export function useOpenProgress(): Progress {
	return {
		checked: useLedger(() => openProgress(ledger).checked),
		total: useLedger(() => openProgress(ledger).total),
	};
}

/** Starts a round, with Undo. Gives whether it did. */
export const startWithUndo = (
	start: () => Round,
	options?: ActOptions,
): boolean =>
	doWithUndo(start, ({ name }) => `Started the round “${name}”`, options) !==
	undefined;

const useStack = () => useNavigation<ScreenProps<"Tabs">["navigation"]>();

/** Gives the function that leads to the open round, from any screen. */
export function useShowRound(): () => void {
	const navigation = useStack();
	return () =>
		navigation.navigate("Tabs", { screen: "Inventory" }, { pop: true });
}

export function useRoundExport() {
	const { isBusy, run } = useJob();
	return {
		isBusy,
		share: (round: Round) =>
			run(() =>
				shareWorkbook(`Round ${round.name}`, () => {
					const rows = resultRows(ledger, round);
					const since = sinceTheRound(ledger, round, rows);
					return roundSheets(round, rows, ledger.fields().inReports, since);
				}),
			),
	};
}
