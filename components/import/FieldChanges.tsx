import sortBy from "lodash/sortBy";
import type { PlanProps } from "@/components/import/PlanQuestions";
import { describeChange } from "@/components/import/planLines";
import { Card } from "@/components/ui/Card";
import { TickRow } from "@/components/ui/TickRow";
import {
	CHANGE_KINDS,
	type Change,
	type ChangeKind,
	tickOf,
} from "@/services/import/rows/rowChanges";
import { dotted, groupDigits } from "@/utils/text";

const VERBS: Record<ChangeKind, string> = {
	replace: "Replace",
	refresh: "Replace",
	bringBack: "Bring back",
	add: "Add to",
	fill: "Fill",
	note: "Note the word under",
};

/** The updates by field, each with a count, an example and a tick. */
export function FieldChanges({ plan, onChoose }: PlanProps) {
	const { fields, options } = plan;
	if (plan.groups.length === 0) return null;
	const groups = sortBy(plan.groups, [
		({ example }) => CHANGE_KINDS.indexOf(example.kind),
		({ example }) => fields.keys.indexOf(example.key),
	]);
	const ticks = new Set(groups.map(({ example }) => tickOf(example)));
	function remarkOn({ kind, key }: Change) {
		if (kind === "bringBack") return "You changed it in the app";
		return (
			kind === "refresh" &&
			ticks.has(tickOf({ kind: "replace", key })) &&
			"Rows with no QR ID"
		);
	}

	return (
		<Card title="Changes by field">
			{groups.map(({ example, count, isTicked }) => (
				<TickRow
					key={tickOf(example)}
					label={`${VERBS[example.kind]} ${fields.of(example.key).label}`}
					caption={dotted(
						remarkOn(example),
						describeChange(example, plan, true),
					)}
					count={groupDigits(count)}
					isTicked={isTicked}
					onChange={(isOn) =>
						onChoose({
							fieldTicks: { ...options.fieldTicks, [tickOf(example)]: isOn },
						})
					}
				/>
			))}
		</Card>
	);
}
