import ScanSearch from "lucide-react-native/icons/scan-search";
import {
	startWithUndo,
	useOpenRound,
	useShowRound,
} from "@/components/round/useRound";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import type { Round } from "@/domain/round/round";
import { useTables } from "@/hooks/useLedger";
import {
	missingSince,
	ROUND_TABLES,
	startFollowUp,
} from "@/services/ledger/rounds";
import { groupDigits } from "@/utils/text";

/** How many of a finished round's missing have turned up, and the way to chase the rest. */
export function FollowUp({ round }: { round: Round }) {
	const showRound = useShowRound();
	const isBusy = useOpenRound() !== undefined;
	const { turnedUp, stillMissing } = useTables(
		ROUND_TABLES,
		() => missingSince(ledger, round),
		[round],
	);
	const start = () => startFollowUp(ledger, round);
	return (
		<>
			{turnedUp > 0 && (
				<AppText variant="note" color={colors.good}>
					{`${groupDigits(turnedUp)} turned up since · ${groupDigits(stillMissing.length)} still missing`}
				</AppText>
			)}
			{stillMissing.length > 0 && !isBusy && (
				<Button
					label="Follow-up round"
					icon={ScanSearch}
					onPress={() => startWithUndo(start) && showRound()}
				/>
			)}
		</>
	);
}
