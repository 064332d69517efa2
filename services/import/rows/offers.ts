import uniq from "lodash/uniq";
import { KINDS } from "@/domain/device/kinds";
import type { CheckedSheet } from "@/services/import/rows/checkRows";
import type { ImportPlan } from "@/services/import/rows/planImport";
import { excerpt } from "@/services/import/words/words";
import { countOf } from "@/utils/text";

type Offer = {
	option: "withBadCells" | "withDefaultLives" | "withOtherColumns";
	label: string;
	caption: string;
};

const NAMED_COLUMNS = 20;

/** What one tap in the preview can add to this import. */
export function offersOf(
	{ otherColumns, defaultLife }: CheckedSheet,
	{ tally, additions }: ImportPlan,
): Offer[] {
	const offers: Offer[] = [];
	if (tally.badCells > 0) {
		offers.push({
			option: "withBadCells",
			label: `Import ${countOf(tally.badCells, "row")} with a bad cell anyway`,
			caption: "The bad cell goes into the notes.",
		});
	}
	if (tally.noLife > 0) {
		const kinds = uniq(additions.map(({ input }) => input.type));
		const lives = KINDS.filter((kind) => kinds.includes(kind)).map(
			(kind) => `${kind} ${defaultLife[kind]}`,
		);
		offers.push({
			option: "withDefaultLives",
			label: `Give the default life to ${countOf(tally.noLife, "device")}`,
			caption: `A book value needs one. In years: ${lives.join(", ")}.`,
		});
	}
	if (otherColumns.length > 0) {
		const named = otherColumns
			.slice(0, NAMED_COLUMNS)
			.map(({ heading }) => excerpt(heading));
		if (otherColumns.length > named.length) named.push("…");
		offers.push({
			option: "withOtherColumns",
			label: `Keep ${countOf(otherColumns.length, "other column")} in the notes`,
			caption: named.join(", "),
		});
	}
	return offers;
}
