import sortBy from "lodash/sortBy";
import upperFirst from "lodash/upperFirst";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
	accountOf,
	type Entry,
	entryLine,
	errorLines,
	type Line,
} from "@/components/import/planLines";
import { AppText } from "@/components/ui/AppText";
import { RowList } from "@/components/ui/RowList";
import { Segments } from "@/components/ui/Segments";
import { TickRow } from "@/components/ui/TickRow";
import { colors, RADIUS, space } from "@/constants/theme";
import { countsOf, type ImportPlan } from "@/services/import/rows/plan";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { groupDigits } from "@/utils/text";

/** In the order that they need looking at. */
const LISTS = {
	Errors: "errors",
	Updates: "updates",
	New: "additions",
	Skipped: "skips",
} as const;
type ListName = keyof typeof LISTS;
const NAMES = Object.keys(LISTS) as ListName[];

/** The list in view, and the rows that were ticked or unticked in it. Those stay in view, wherever they now belong. */
type Viewed = { name: ListName; touched: ReadonlySet<number> };

function firstList(plan: ImportPlan): ListName | undefined {
	const replaces = plan.groups.some(
		({ example, isTicked }) => isTicked && example.from !== null,
	);
	return replaces && plan.updates.length > 0
		? "Updates"
		: NAMES.find((name) => plan[LISTS[name]].length > 0);
}

function itemsIn(
	plan: ImportPlan,
	{ name, touched }: Viewed,
): (Line | Entry)[] {
	if (name === "Errors") return errorLines(plan.errors);
	if (touched.size === 0) return plan[LISTS[name]];
	const entries = NAMES.flatMap((list): Entry[] =>
		plan[LISTS[list]].filter(({ row }) => list === name || touched.has(row)),
	);
	return sortBy(entries, "row");
}

function Counts({ plan }: { plan: ImportPlan }) {
	return (
		<View style={styles.counts}>
			{Object.entries(countsOf(plan)).map(([outcome, count]) => (
				<View key={outcome} accessible style={styles.count}>
					<AppText
						variant="subtitle"
						tabular
						color={outcome === "error" && count > 0 ? colors.error : undefined}
					>
						{groupDigits(count)}
					</AppText>
					<AppText variant="note" color={colors.muted}>
						{upperFirst(outcome)}
					</AppText>
				</View>
			))}
		</View>
	);
}

function LineRow({ title, detail, isError }: Line) {
	return (
		<View accessible style={[styles.row, styles.padded]}>
			{title ? (
				<AppText color={isError ? colors.error : undefined}>{title}</AppText>
			) : null}
			<AppText variant="note" color={colors.muted}>
				{detail}
			</AppText>
		</View>
	);
}

type ImportRowsProps = {
	plan: ImportPlan;
	table: HeadedSheet;
	/** Given while rows can still be left out. */
	onTick?: (row: number, isTaken: boolean) => void;
	children: ReactNode;
};

/** The counts of an import, then `children`, then its rows. */
export function ImportRows({ plan, table, onTick, children }: ImportRowsProps) {
	const [viewed, setViewed] = useState<Viewed>();
	const shown = viewed?.name ?? firstList(plan) ?? "New";
	const touched = viewed?.touched;
	const lists = NAMES.filter(
		(name) => name === shown || plan[LISTS[name]].length > 0,
	);
	const items = useMemo(
		() => itemsIn(plan, { name: shown, touched: touched ?? new Set() }),
		[plan, shown, touched],
	);

	function renderItem({ item }: { item: Line | Entry }) {
		if ("detail" in item) return <LineRow {...item} />;
		const { isTaken, ...line } = entryLine(item, plan);
		if (!onTick || isTaken === undefined) return <LineRow {...line} />;
		return (
			<View style={styles.row}>
				<TickRow
					label={line.title}
					caption={line.detail}
					isTicked={isTaken}
					onChange={(isTicked) => {
						setViewed({ name: shown, touched: new Set(touched).add(item.row) });
						onTick(item.row, isTicked);
					}}
				/>
			</View>
		);
	}

	return (
		<RowList<Line | Entry>
			data={items}
			// Most of its rows cannot take focus, so the keyboard needs the list itself to scroll.
			tabIndex={0}
			ListHeaderComponent={
				<View style={styles.top}>
					<View style={styles.summary}>
						<Counts plan={plan} />
						<AppText variant="note" color={colors.muted}>
							{accountOf(table)}
						</AppText>
					</View>
					{children}
					{lists.length > 1 && (
						<Segments
							label="Rows to show"
							role="tab"
							options={lists.map((name) => ({ value: name, label: name }))}
							value={shown}
							onChoose={(name) => setViewed({ name, touched: new Set() })}
						/>
					)}
				</View>
			}
			renderItem={renderItem}
		/>
	);
}

const styles = StyleSheet.create({
	top: { gap: space.medium, paddingVertical: space.small },
	summary: { gap: space.small },
	counts: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: space.small,
		padding: space.medium,
		borderRadius: RADIUS,
		backgroundColor: colors.card,
	},
	count: { flexGrow: 1, alignItems: "center" },
	row: { borderBottomWidth: 1, borderBottomColor: colors.panel },
	padded: { paddingVertical: 12 },
});
