import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { QuestionCard } from "@/components/ui/QuestionCard";
import { TickRow } from "@/components/ui/TickRow";
import { colors } from "@/constants/theme";
import type { CheckedSheet } from "@/services/import/rows/checkRows";
import { offersOf } from "@/services/import/rows/offers";
import type {
	ImportPlan,
	PlanOptions,
} from "@/services/import/rows/planImport";
import { excerpt } from "@/services/import/words/words";
import { countOf } from "@/utils/text";

type PlanChoicesProps = {
	checked: CheckedSheet;
	plan: ImportPlan;
	options: PlanOptions;
	onChoose: (changes: PlanOptions) => void;
};

function Questions({ plan: { tally }, options, onChoose }: PlanChoicesProps) {
	return (
		<>
			{tally.repeats > 0 && (
				<QuestionCard
					text={`${countOf(tally.repeats, "row has no QR ID and repeats a device", "rows have no QR ID and repeat devices")} already in the ledger.`}
					options={[
						{ value: "skip", label: "Skip" },
						{ value: "add", label: "Add again" },
					]}
					value={options.repeats}
					onChoose={(repeats) => onChoose({ repeats })}
				/>
			)}
			{tally.changedIds > 0 && (
				<QuestionCard
					text={`${countOf(tally.changedIds, "exported row has", "exported rows have")} another QR ID now. If a device's ID changes, its printed label stops working.`}
					options={[
						{ value: "add", label: "Add a device" },
						{ value: "change", label: "Change the ID" },
					]}
					value={options.changedIds ?? "add"}
					onChoose={(changedIds) => onChoose({ changedIds })}
				/>
			)}
			{tally.outdated > 0 && (
				<QuestionCard
					text={`${countOf(tally.outdated, "device has", "devices have")} changed in the app since this file was exported.`}
					options={[
						{ value: "skip", label: "Keep the app's values" },
						{ value: "apply", label: "Use the file's" },
					]}
					value={options.outdated ?? "skip"}
					onChoose={(outdated) => onChoose({ outdated, ticks: undefined })}
				/>
			)}
		</>
	);
}

function Offers({ checked, plan, onChoose }: PlanChoicesProps) {
	const offers = offersOf(checked, plan);
	if (offers.length === 0) return null;
	return (
		<View>
			{offers.map(({ option, ...words }) => (
				<TickRow
					key={option}
					{...words}
					onChange={(isTicked) => onChoose({ [option]: isTicked })}
				/>
			))}
		</View>
	);
}

const NAMED = 20;

const naming = (what: string, names: string[]) =>
	names.length > 0 &&
	`${what}: ${names.slice(0, NAMED).map(excerpt).join(", ")}${names.length > NAMED ? ` and ${names.length - NAMED} more` : ""}.`;

/** What the preview asks, offers and remarks on. */
export function PlanChoices(props: PlanChoicesProps) {
	const { tally, updates, skips, newFields } = props.plan;
	const remarks = [
		naming(
			"New fields",
			newFields.map(({ name }) => name),
		),
		naming(
			"Not imported",
			props.checked.unused.map(({ heading }) => heading),
		),
		tally.defaultNames > 0 &&
			`${countOf(tally.defaultNames, "device without a name is", "devices without a name are")} named by make and model, or else by tag.`,
		updates.length + skips.length > 0 &&
			"A blank cell, or a column that is not imported, never erases a stored value.",
	].filter(Boolean);
	return (
		<>
			<Questions {...props} />
			<Offers {...props} />
			{remarks.length > 0 && (
				<AppText variant="note" color={colors.muted}>
					{remarks.join("\n")}
				</AppText>
			)}
		</>
	);
}
