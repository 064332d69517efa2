import upperFirst from "lodash/upperFirst";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
	accountOf,
	additionLine,
	errorLines,
	type Line,
	skipLines,
	updateLine,
} from "@/components/import/planLines";
import { AppText } from "@/components/ui/AppText";
import { RowList } from "@/components/ui/RowList";
import { Segments } from "@/components/ui/Segments";
import { TickRow } from "@/components/ui/TickRow";
import { colors, RADIUS, space } from "@/constants/theme";
import {
	type Addition,
	countsOf,
	type ImportPlan,
	type Update,
} from "@/services/import/rows/planImport";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { groupDigits } from "@/utils/text";

type Item = Line | Update | Addition;

/** In the order that they need looking at. */
const LISTS = ["Errors", "Updates", "New", "Skipped"] as const;
type ListName = (typeof LISTS)[number];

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
	/** Given while updates can still be left out. */
	onTick?: (row: number, isTaken: boolean) => void;
	children: ReactNode;
};

/** The counts of an import, then `children`, then its rows. */
export function ImportRows({ plan, table, onTick, children }: ImportRowsProps) {
	const [wanted, setWanted] = useState<ListName>();
	const { errors, updates, additions, skips } = plan;
	const sizes = {
		Errors: errors.length,
		Updates: updates.length,
		New: additions.length,
		// The headings alone are not worth a list.
		Skipped:
			skips.length + table.otherRows.length - Math.sign(table.header.number),
	};
	const lists = LISTS.filter((name) => sizes[name] > 0);
	const shown = lists.find((name) => name === wanted) ?? lists[0];
	const items = useMemo((): Item[] => {
		if (shown === "Errors") return errorLines(plan.errors);
		if (shown === "Skipped") return skipLines(plan, table);
		return shown === "Updates" ? plan.updates : plan.additions;
	}, [shown, plan, table]);

	function renderItem({ item }: { item: Item }) {
		if ("detail" in item) return <LineRow {...item} />;
		if ("input" in item) return <LineRow {...additionLine(item, plan)} />;
		const { title, detail } = updateLine(item, plan);
		if (!onTick)
			return (
				<LineRow title={title} detail={item.isTaken ? detail : "Left out"} />
			);
		return (
			<View style={styles.row}>
				<TickRow
					label={title}
					caption={detail}
					isTicked={item.isTaken}
					onChange={(isTaken) => onTick(item.row, isTaken)}
				/>
			</View>
		);
	}

	return (
		<RowList<Item>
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
							onChoose={setWanted}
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
