import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RoundProgress } from "@/components/round/RoundProgress";
import { AppText } from "@/components/ui/AppText";
import { colors, RADIUS, space } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Round } from "@/domain/round/round";
import { describeScope, NAMED_ON_SCREEN } from "@/domain/round/roundScope";
import type { RoundSummary, Section } from "@/domain/round/roundSummary";
import { groupDigits } from "@/utils/text";

type ResultsSummaryProps = {
	round: Round;
	summary: RoundSummary;
	/** What to do next. */
	children: ReactNode;
};

/** Exceptions are loud. What an open round has not checked yet is none. */
export function colorOf({ key, rows }: Section, round: Round) {
	if (rows.length === 0) return undefined;
	if (key === "Elsewhere") return colors.caution;
	return key === "NotFound" && round.finishedAt ? colors.error : undefined;
}

/** The round's name, scope and dates, and three figures that add up to its total. */
export function ResultsSummary({
	round,
	summary,
	children,
}: ResultsSummaryProps) {
	const exceptions = summary.sections
		.filter(({ isCounted, isException }) => isCounted && isException)
		.map((section) => ({
			title: section.title,
			count: section.rows.length,
			color: colorOf(section, round),
		}));
	const inOrder = exceptions.reduce(
		(rest, { count }) => rest - count,
		summary.progress.total,
	);
	const parts = [
		...exceptions,
		{ title: "As recorded", count: inOrder, color: undefined },
	];
	return (
		<View style={styles.summary}>
			<RoundProgress progress={summary.progress}>{round.name}</RoundProgress>
			<View>
				<AppText variant="note" color={colors.onSelected} numberOfLines={3}>
					{describeScope(round.scope, NAMED_ON_SCREEN)}
				</AppText>
				<AppText variant="caption" color={colors.muted}>
					{round.finishedAt
						? `${formatMoment(round.startedAt)} to ${formatMoment(round.finishedAt)}`
						: `Started ${formatMoment(round.startedAt)}`}
				</AppText>
			</View>
			<View style={styles.parts}>
				{parts.map(({ title, count, color }) => (
					<View key={title} accessible style={styles.part}>
						<AppText variant="title" color={color} tabular centered>
							{groupDigits(count)}
						</AppText>
						<AppText variant="caption" color={color ?? colors.muted} centered>
							{title}
						</AppText>
					</View>
				))}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { gap: space.small },
	parts: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: space.small,
		padding: 12,
		borderRadius: RADIUS,
		backgroundColor: colors.card,
	},
	part: { flexGrow: 1, maxWidth: "100%" },
});
