import DatabaseZap from "lucide-react-native/icons/database-zap";
import { useState } from "react";
import { DeleteRound } from "@/components/round/DeleteRound";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ledger } from "@/config/ledger";
import type { Round } from "@/domain/round/round";

/** Results that were damaged in both copies read as none, here and in a backup made since. */
export const hasLostResults = ({ id, progress }: Round): boolean =>
	Boolean(progress?.total) &&
	!ledger.store.get("roundResults", id)?.rows.length;

type LostResultsProps = { round: Round; onBack(): void };

/** In place of results that would otherwise read as "nothing missing". */
export function LostResults({ round, onBack }: LostResultsProps) {
	const [isDeleting, setDeleting] = useState(false);
	return (
		<Screen title="Round results" onBack={onBack}>
			<EmptyState
				icon={DatabaseZap}
				title="These results are damaged"
				message={`The rows of ${round.name} cannot be read. An earlier backup may still have them.`}
			>
				<Button
					tone="plain"
					label="Delete round"
					onPress={() => setDeleting(true)}
				/>
			</EmptyState>
			{isDeleting && (
				<DeleteRound round={round} onClose={() => setDeleting(false)} />
			)}
		</Screen>
	);
}
