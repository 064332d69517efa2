import DatabaseZap from "lucide-react-native/icons/database-zap";
import { EmptyState } from "@/components/ui/EmptyState";
import { ledger } from "@/config/ledger";
import type { Round } from "@/domain/round";

/** Results that were damaged in both copies read as none, here and in a backup made since. */
export const hasLostResults = ({ id, progress }: Round): boolean =>
	Boolean(progress?.total) &&
	!ledger.store.get("roundResults", id)?.rows.length;

export function LostResults({ round }: { round: Round }) {
	return (
		<EmptyState
			icon={DatabaseZap}
			title="These results are damaged"
			message={`The rows of ${round.name} cannot be read. An earlier backup still has them, or you can delete the round.`}
		/>
	);
}
