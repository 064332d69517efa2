import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { formatProgress, RoundBar } from "@/components/round/RoundProgress";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";
import type { Progress, Round } from "@/domain/round/round";
import { describeScope, NAMED_ON_SCREEN } from "@/domain/round/roundScope";
import { dotted } from "@/utils/text";

type OpenRoundLineProps = {
	round: Round;
	progress: Progress;
	onResults: () => void;
};

/** The open round's count, name and scope, and the way to its results so far. */
export function OpenRoundLine({
	round,
	progress,
	onResults,
}: OpenRoundLineProps) {
	const about = dotted(
		round.name,
		round.scope && describeScope(round.scope, NAMED_ON_SCREEN),
	);
	return (
		<View style={styles.block}>
			<View style={styles.words}>
				<AppText variant="subtitle" tabular>
					{formatProgress(progress)}
				</AppText>
				<Touchable
					label="Results so far"
					onPress={onResults}
					style={styles.link}
				>
					<AppText variant="label" color={colors.link}>
						Results
					</AppText>
					<Icon of={ChevronRight} size="medium" color={colors.link} />
				</Touchable>
				<AppText
					variant="caption"
					color={colors.onSelected}
					numberOfLines={1}
					style={styles.about}
				>
					{about}
				</AppText>
			</View>
			<RoundBar {...progress} />
		</View>
	);
}

const UNDERLAP = 18;

const styles = StyleSheet.create({
	block: { flex: 1, gap: space.hair, marginRight: space.hair },
	words: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
	},
	// Its lower part lies under the next line, so that a thumb's room takes none from the rows.
	link: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: 44,
		paddingBottom: UNDERLAP,
		marginBottom: -UNDERLAP,
	},
	about: { width: "100%", pointerEvents: "none" },
});
