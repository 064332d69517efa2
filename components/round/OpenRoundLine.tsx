import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { formatProgress, RoundBar } from "@/components/round/RoundProgress";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";
import type { Progress, Round } from "@/domain/round";
import { describeScope, NAMED_ON_SCREEN } from "@/domain/roundScope";
import { dotted } from "@/utils/text";

type OpenRoundLineProps = {
	round: Round;
	progress: Progress;
	onResults: () => void;
};

/** The open round's count, name and scope. A tap shows its results so far. */
export function OpenRoundLine({
	round,
	progress,
	onResults,
}: OpenRoundLineProps) {
	const count = formatProgress(progress);
	const about = dotted(
		round.name,
		round.scope && describeScope(round.scope, NAMED_ON_SCREEN),
	);
	return (
		<View style={styles.block}>
			<Touchable
				label={`Results so far, ${count}, ${about}`}
				onPress={onResults}
				style={styles.words}
			>
				<AppText variant="subtitle" tabular style={styles.count}>
					{count}
				</AppText>
				<AppText variant="label" color={colors.link}>
					Results
				</AppText>
				<Icon of={ChevronRight} size="small" color={colors.link} />
				<AppText
					variant="caption"
					color={colors.onSelected}
					numberOfLines={1}
					style={styles.about}
				>
					{about}
				</AppText>
			</Touchable>
			<RoundBar {...progress} />
		</View>
	);
}

const styles = StyleSheet.create({
	block: { flex: 1, gap: space.hair, marginRight: space.hair },
	words: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		minHeight: 44,
	},
	count: { flexGrow: 1 },
	about: { width: "100%" },
});
