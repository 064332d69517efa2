import compact from "lodash/compact";
import { QuestionCard } from "@/components/ui/QuestionCard";
import type { Option } from "@/components/ui/Segments";
import {
	type ImportPlan,
	type PlanOptions,
	repeatsIn,
	type Tally,
	type Treatment,
} from "@/services/import/rows/plan";
import { countOf, groupDigits } from "@/utils/text";

export type PlanProps = {
	plan: ImportPlan;
	onChoose: (changes: PlanOptions) => void;
};

/** An answer that leaves rows out also takes back the ticks that took single ones. */
export const withoutTaken = ({ ticks = new Map() }: PlanOptions) =>
	new Map([...ticks].filter(([, isTaken]) => !isTaken));

const MATCHED = {
	serial: "matched by serial number",
	mac: "matched by MAC address",
	cells: "the same in every cell",
	several: "with no one device to update",
};

function describeRepeats(tally: Tally): string {
	const all = repeatsIn(tally);
	const how = Object.entries(MATCHED).flatMap(([by, words]) => {
		const count = tally[by as keyof typeof MATCHED];
		if (count === 0) return [];
		return count === all ? words : `${groupDigits(count)} ${words}`;
	});
	return `${countOf(all, "row with no QR ID is", "rows with no QR ID are")} already in the ledger, ${how.join(", ")}.`;
}

/** What the preview asks. */
export function PlanQuestions({
	plan: { tally, options },
	onChoose,
}: PlanProps) {
	const canUpdate = repeatsIn(tally) > tally.several;
	return (
		<>
			{repeatsIn(tally) > 0 && (
				<QuestionCard<Treatment>
					text={describeRepeats(tally)}
					options={compact<Option<Treatment>>([
						(canUpdate || options.repeats === "update") && {
							value: "update",
							label: "Update them",
						},
						{ value: "skip", label: "Skip" },
						{ value: "add", label: "Add again" },
					])}
					value={options.repeats}
					onChoose={(repeats) => onChoose({ repeats })}
				/>
			)}
			{tally.name > 0 && (
				<QuestionCard
					text={`${countOf(tally.name, "row shares only its name", "rows share only their names")} with the ledger. A name may have gone to another device since.`}
					options={[
						{ value: "skip", label: "Leave out" },
						{ value: "update", label: "Update by name" },
						{ value: "add", label: "Add as new" },
					]}
					value={options.namesakes ?? "skip"}
					onChoose={(namesakes) =>
						onChoose({
							namesakes,
							...(namesakes === "skip" && { ticks: withoutTaken(options) }),
						})
					}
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
					onChoose={(outdated) =>
						onChoose({
							outdated,
							...(outdated === "skip" && { ticks: withoutTaken(options) }),
						})
					}
				/>
			)}
		</>
	);
}
