import upperFirst from "lodash/upperFirst";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RowList } from "@/components/ui/RowList";
import { Segments } from "@/components/ui/Segments";
import { colors, RADIUS, space } from "@/constants/theme";
import { FIELDS, type FieldKey, showField } from "@/domain/fields";
import type { Currency } from "@/domain/money";
import { useSettings } from "@/hooks/useLedger";
import { countsOf } from "@/services/import/planCounts";
import type {
	Addition,
	ImportPlan,
	RowError,
	Update,
} from "@/services/import/planImport";
import { excerpt } from "@/services/import/words";
import { dotted, groupDigits } from "@/utils/text";

type PlannedRow = RowError | Update | Addition;

/** In the order that they need looking at. */
const LISTS = [
	{ value: "errors", label: "Errors" },
	{ value: "updates", label: "Updates" },
	{ value: "additions", label: "New" },
] as const;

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

function changesIn({ device, changes }: Update, currency: Currency): string {
	const after = { ...device, ...changes };
	return (Object.keys(changes) as FieldKey[])
		.map((key) => {
			const [from, to] = [device, after].map(
				(side) => showField(side, key, currency) ?? "blank",
			) as [string, string];
			// Notes often differ only at their end, so the new ones are shown whole.
			return `${FIELDS[key].label}: ${excerpt(from)} → ${to}`;
		})
		.join("\n");
}

function describe(item: PlannedRow, currency: Currency) {
	if ("reason" in item) return { name: undefined, detail: item.reason };
	if ("changes" in item)
		return { name: item.device.name, detail: changesIn(item, currency) };
	const { name, qrId, type, user, location } = item.input;
	return {
		name,
		detail: dotted(
			item.isRepeat && "Already in the ledger",
			qrId ?? "New QR ID",
			type,
			user,
			location,
		),
	};
}

type ImportRowsProps = { plan: ImportPlan; children: ReactNode };

/** The counts of an import, then `children`, then its rows. */
export function ImportRows({ plan, children }: ImportRowsProps) {
	const currency = useSettings();
	const [wanted, setWanted] = useState<string>();
	const lists = LISTS.filter(({ value }) => plan[value].length > 0);
	const shown = (lists.find(({ value }) => value === wanted) ?? lists[0])
		?.value;

	return (
		<RowList<PlannedRow>
			data={shown ? plan[shown] : []}
			// Its rows cannot take focus, so the keyboard needs the list itself to scroll.
			tabIndex={0}
			ListHeaderComponent={
				<View style={styles.top}>
					<Counts plan={plan} />
					{children}
					{lists.length > 1 && (
						<Segments
							label="Rows to show"
							role="tab"
							options={lists}
							value={shown}
							onChoose={setWanted}
						/>
					)}
				</View>
			}
			renderItem={({ item }) => {
				const { name, detail } = describe(item, currency);
				return (
					<View accessible style={styles.row}>
						<AppText color={name ? undefined : colors.error}>
							{dotted(`Row ${item.row}`, name)}
						</AppText>
						<AppText variant="note" color={colors.muted}>
							{detail}
						</AppText>
					</View>
				);
			}}
		/>
	);
}

const styles = StyleSheet.create({
	top: { gap: space.medium, paddingVertical: space.small },
	counts: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: space.small,
		padding: space.medium,
		borderRadius: RADIUS,
		backgroundColor: colors.card,
	},
	count: { flexGrow: 1, alignItems: "center" },
	row: {
		paddingVertical: 12,
		borderBottomWidth: 1,
		borderBottomColor: colors.panel,
	},
});
