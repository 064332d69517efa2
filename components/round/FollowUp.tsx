import ScanSearch from "lucide-react-native/icons/scan-search";
import { useMemo } from "react";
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
import { missingSince, startFollowUp } from "@/services/ledger/rounds";
import { groupDigits } from "@/utils/text";

type FollowUpProps = {
	round: Round;
	/** A new object whenever the ledger may have learnt of a missing device. */
	changes: object;
};

/** How many of a finished round's missing have turned up, and the way to chase the rest. */
export function FollowUp({ round, changes }: FollowUpProps) {
	const showRound = useShowRound();
	const isBusy = useOpenRound() !== undefined;
	const { turnedUp, stillMissing } = useMemo(
		() => missingSince(ledger, round),
		[round, changes],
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
