import compact from "lodash/compact";
import { KINDS } from "@/domain/device/kinds";
import type { CheckedSheet } from "@/services/import/rows/checkRows";
import type { ImportPlan } from "@/services/import/rows/plan";
import { countOf } from "@/utils/text";

type Offer = {
	option:
		| "withBlanksOnly"
		| "withoutNewRows"
		| "withBadCells"
		| "withDefaultLives";
	label: string;
	caption?: string;
};

/** What one tap in the preview can change about this import. */
export function offersOf(
	{ defaultLife }: CheckedSheet,
	{ tally, additions, options }: ImportPlan,
): Offer[] {
	const kinds = new Set(additions.map(({ input }) => input.type));
	const lives = KINDS.filter((kind) => kinds.has(kind)).map(
		(kind) => `${kind} ${defaultLife[kind]}`,
	);
	return compact<Offer>([
		tally.notBlank > 0 && {
			option: "withBlanksOnly",
			label: "Fill blanks only",
			caption: "No stored value changes, and what you cleared stays blank.",
		},
		tally.newDevices > 0 &&
			(tally.storedRows > 0 || options.withoutNewRows) && {
				option: "withoutNewRows",
				label: "Leave out all new devices",
			},
		tally.badCells > 0 && {
			option: "withBadCells",
			label: `Import ${countOf(tally.badCells, "row")} with a bad cell anyway`,
			caption: "The bad cell goes into the notes.",
		},
		tally.noLife > 0 && {
			option: "withDefaultLives",
			label: `Give the default life to ${countOf(tally.noLife, "device")}`,
			caption: `A book value needs one. In years: ${lives.join(", ")}.`,
		},
	]);
}
