import compact from "lodash/compact";
import { useMemo } from "react";
import { View } from "react-native";
import { FieldChanges } from "@/components/import/FieldChanges";
import {
	type PlanProps,
	PlanQuestions,
	withoutTaken,
} from "@/components/import/PlanQuestions";
import { AppText } from "@/components/ui/AppText";
import { TickRow } from "@/components/ui/TickRow";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { showValue } from "@/domain/device/fields";
import type { CheckedSheet } from "@/services/import/rows/checkRows";
import { rowsMovingClosedYears } from "@/services/import/rows/closedYearRows";
import { offersOf } from "@/services/import/rows/offers";
import type { ImportPlan } from "@/services/import/rows/plan";
import { MAX_NOTES_LENGTH } from "@/services/import/rows/rowChanges";
import { excerpt } from "@/services/import/words/words";
import { describeRegaining } from "@/services/ledger/formerDiscard";
import { countOf, groupDigits } from "@/utils/text";

type PlanChoicesProps = PlanProps & { checked: CheckedSheet };

function Offers({ checked, plan, onChoose }: PlanChoicesProps) {
	const offers = offersOf(checked, plan);
	if (offers.length === 0) return null;
	return (
		<View>
			{offers.map(({ option, ...words }) => (
				<TickRow
					key={option}
					{...words}
					isTicked={Boolean(plan.options[option])}
					onChange={(isTicked) =>
						onChoose({
							[option]: isTicked,
							...(option === "withoutNewRows" &&
								isTicked && { ticks: withoutTaken(plan.options) }),
						})
					}
				/>
			))}
		</View>
	);
}

function Ranges({
	checked: { ranges },
	plan: { fields, currency },
}: PlanChoicesProps) {
	if (ranges.length === 0) return null;
	const lines = ranges.map(({ key, least, most }) => {
		const ends = least === most ? [least] : [least, most];
		const shown = ends.map((value) => showValue(key, value, currency));
		return `${fields.of(key).label}: ${shown.join(" to ")}`;
	});
	return <AppText variant="note">{lines.join("\n")}</AppText>;
}

const NAMED = 20;

const naming = (what: string, names: string[]) =>
	names.length > 0 &&
	`${what}: ${names.slice(0, NAMED).map(excerpt).join(", ")}${names.length > NAMED ? ` and ${names.length - NAMED} more` : ""}.`;

function CutNotes({ plan: { cutRows } }: PlanChoicesProps) {
	const warning = naming(
		`Notes hold ${groupDigits(MAX_NOTES_LENGTH)} characters, so the rest is not imported from ${cutRows.size > 1 ? "rows" : "row"}`,
		Array.from(cutRows, String),
	);
	if (!warning) return null;
	return (
		<AppText variant="note" color={colors.caution}>
			{warning}
		</AppText>
	);
}

function describeUndated({ updates }: ImportPlan) {
	const { length } = updates.filter(
		({ changes }) => changes.status === "Discarded" && !changes.discardedOn,
	);
	const regaining = describeRegaining(ledger, updates);
	return (
		length > 0 &&
		`The file discards ${countOf(length, "device")} with no date, which counts as today.${regaining ? ` ${regaining}.` : ""}`
	);
}

function ClosedYears({ plan }: PlanChoicesProps) {
	const count = useMemo(() => rowsMovingClosedYears(ledger, plan), [plan]);
	if (count === 0) return null;
	return (
		<AppText variant="note" color={colors.caution}>
			{`${countOf(count, "row changes", "rows change")} the figures of a closed year. That year stays as it was closed, and any difference goes into the first open one.`}
		</AppText>
	);
}

function Remarks({ checked, plan }: PlanChoicesProps) {
	const { tally, newFields } = plan;
	const remarks = compact([
		naming(
			"New fields",
			newFields.map(({ name }) => name),
		),
		naming(
			"Not imported",
			checked.unused.map(({ heading }) => heading),
		),
		tally.defaultNames > 0 &&
			`${countOf(tally.defaultNames, "device without a name is", "devices without a name are")} named by make and model, or else by tag.`,
		describeUndated(plan),
		tally.storedRows > 0 &&
			"A blank cell, or a column that is not imported, never erases a stored value.",
	]);
	if (remarks.length === 0) return null;
	return (
		<AppText variant="note" color={colors.muted}>
			{remarks.join("\n")}
		</AppText>
	);
}

/** What the preview asks, offers and remarks on. */
export function PlanChoices(props: PlanChoicesProps) {
	return (
		<>
			<PlanQuestions {...props} />
			<ClosedYears {...props} />
			<Offers {...props} />
			<FieldChanges {...props} />
			<Ranges {...props} />
			<CutNotes {...props} />
			<Remarks {...props} />
		</>
	);
}
