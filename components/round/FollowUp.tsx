import ScanSearch from "lucide-react-native/icons/scan-search";
import { View } from "react-native";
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
import { endingCounts, foundInTheEnd, hasNews } from "@/domain/round/sequel";
import { useTables } from "@/hooks/useLedger";
import { ROUND_TABLES } from "@/services/ledger/lastSeen";
import { sinceTheRound } from "@/services/ledger/roundSequel";
import { resultRows, startFollowUp } from "@/services/ledger/rounds";
import { dotted } from "@/utils/text";

/** What has become of a finished round's missing, and the way to chase the rest. */
export function FollowUp({ round }: { round: Round }) {
	const showRound = useShowRound();
	const isBusy = useOpenRound() !== undefined;
	const since = useTables(
		ROUND_TABLES,
		() => sinceTheRound(ledger, round, resultRows(ledger, round)),
		[round],
	);
	if (!since) return null;
	const isAnyMissing = since.groups.some(
		({ sequel, endings }) => sequel === "StillMissing" && endings.length > 0,
	);
	const start = () => startFollowUp(ledger, round);
	return (
		<>
			{hasNews(since) && (
				<View>
					<AppText variant="strong">{foundInTheEnd(since)}</AppText>
					<AppText variant="note" color={colors.onSelected}>
						{dotted(...endingCounts(since))}
					</AppText>
				</View>
			)}
			{isAnyMissing && !isBusy && (
				<Button
					label="Follow-up round"
					icon={ScanSearch}
					onPress={() => startWithUndo(start) && showRound()}
				/>
			)}
		</>
	);
}
