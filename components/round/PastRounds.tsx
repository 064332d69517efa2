import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { View } from "react-native";
import { formatProgress } from "@/components/round/RoundProgress";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { ShortList } from "@/components/ui/ShortList";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import { describeScope, NAMED_ON_SCREEN } from "@/domain/round/roundScope";
import { useLedger } from "@/hooks/useLedger";
import { finishedRounds } from "@/services/ledger/rounds";

type PastRoundsProps = { onOpen: (roundId: string) => void };

export function PastRounds({ onOpen }: PastRoundsProps) {
	const rounds = finishedRounds(useLedger(({ store }) => store.list("rounds")));
	if (rounds.length === 0)
		return (
			<AppText color={colors.muted}>
				Finished rounds are kept here, with their results.
			</AppText>
		);
	return (
		<View>
			<ShortList
				items={rounds}
				renderItem={({ id, name, finishedAt, progress, scope }) => (
					<ListRow
						key={id}
						title={name}
						caption={`Finished ${finishedAt && formatMoment(finishedAt)}`}
						detail={scope ? describeScope(scope, NAMED_ON_SCREEN) : undefined}
						icon={<Icon of={ClipboardCheck} color={colors.muted} />}
						badge={
							progress
								? {
										text: formatProgress(progress),
										color: colors.text,
										fill: colors.selected,
									}
								: undefined
						}
						onPress={() => onOpen(id)}
					/>
				)}
			/>
		</View>
	);
}
