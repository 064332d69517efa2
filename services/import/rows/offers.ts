import uniq from "lodash/uniq";
import { KINDS } from "@/domain/device/kinds";
import type { CheckedSheet } from "@/services/import/rows/checkRows";
import type { ImportPlan } from "@/services/import/rows/planImport";
import { countOf } from "@/utils/text";

type Offer = {
	option: "withBadCells" | "withDefaultLives";
	isTicked: boolean;
	label: string;
	caption: string;
};

/** What one tap in the preview can add to this import. */
export function offersOf(
	{ defaultLife }: CheckedSheet,
	{ tally, additions, options }: ImportPlan,
): Offer[] {
	const offers: Offer[] = [];
	if (tally.badCells > 0) {
		offers.push({
			option: "withBadCells",
			isTicked: Boolean(options.withBadCells),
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
			isTicked: Boolean(options.withDefaultLives),
			label: `Give the default life to ${countOf(tally.noLife, "device")}`,
			caption: `A book value needs one. In years: ${lives.join(", ")}.`,
		});
	}
	return offers;
}
