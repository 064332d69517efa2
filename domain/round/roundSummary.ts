import sumBy from "lodash/sumBy";
import { NO_LOCATION, roomsOf } from "@/domain/round/rooms";
import type { Outcome, Progress, ResultRow, Round } from "@/domain/round/round";
import { isCheckedRow, isFoundElsewhere } from "@/domain/round/roundResults";
import { describeScope } from "@/domain/round/roundScope";

type SectionKey = Outcome | "Elsewhere";

type SectionKind = {
	key: SectionKey;
	title: string;
	/** The counted sections add up to the round's total. */
	isCounted: boolean;
	/** It lists what went other than as planned. */
	isException: boolean;
};

export type Section = SectionKind & {
	rows: ResultRow[];
	/** Those of its rows that need an answer. */
	exceptions: ResultRow[];
};

/** `checked` includes `elsewhere`, and adds up to `total` with `notFound`. */
export type LocationCount = Progress & {
	location: string;
	elsewhere: number;
	notFound: number;
};

export type RoundSummary = {
	/** The scope in words, with every location named. */
	scope: string;
	progress: Progress;
	/** Every section, the empty ones too, with the exceptions first. Each row is in exactly one. */
	sections: Section[];
	/** The counted devices, by their recorded location. It takes a pass over them, so it is a call. */
	byLocation(): LocationCount[];
};

const counted = { isCounted: true, isException: true };
const aside = { isCounted: false, isException: true };
const fine = { isCounted: true, isException: false };

const SECTIONS: SectionKind[] = [
	{ key: "NotFound", title: "Not found", ...counted },
	{ key: "Elsewhere", title: "Found elsewhere", ...counted },
	{ key: "Removed", title: "Removed during round", ...aside },
	{ key: "UnknownSeen", title: "Unknown code seen", ...aside },
	{ key: "DiscardedSeen", title: "Discarded device seen", ...aside },
	{ key: "AlsoSeen", title: "Also seen", ...aside },
	{ key: "Manual", title: "Checked by hand", ...fine },
	{ key: "Scanned", title: "Checked by scan", ...fine },
];

const sectionKeyOf = (row: ResultRow): SectionKey =>
	isCheckedRow(row) && isFoundElsewhere(row) ? "Elsewhere" : row.outcome;

/** Seeing a device from outside the scope is no exception, unless it is misplaced. Before format 3 it was, and those reports may be signed. */
function exceptionsIn({ key, isException, rows }: Section, round: Round) {
	const isFromBefore = round.number === 0 && round.state === "Finished";
	if (key === "AlsoSeen" && !isFromBefore) return rows.filter(isFoundElsewhere);
	return isException ? rows : [];
}

function countsByLocation(rows: readonly ResultRow[]): LocationCount[] {
	return roomsOf(
		rows.filter((row) => isCheckedRow(row) || row.outcome === "NotFound"),
	).map(({ location, items }) => {
		const checked = items.filter(isCheckedRow);
		return {
			location: location ?? NO_LOCATION,
			total: items.length,
			checked: checked.length,
			elsewhere: checked.filter(isFoundElsewhere).length,
			notFound: items.length - checked.length,
		};
	});
}

/** What the results, the spreadsheet and the report all show. */
export function summariseRound(
	round: Round,
	rows: readonly ResultRow[],
): RoundSummary {
	const sections = SECTIONS.map(
		(kind): Section => ({ ...kind, rows: [], exceptions: [] }),
	);
	const byKey = new Map(sections.map((section) => [section.key, section]));
	for (const row of rows) byKey.get(sectionKeyOf(row))?.rows.push(row);
	for (const section of sections)
		section.exceptions = exceptionsIn(section, round);

	const missing = byKey.get("NotFound") as Section;
	// An open round has not yet failed to find anything.
	if (round.state === "Open") missing.title = "Not checked yet";
	const total = sumBy(sections, (it) => (it.isCounted ? it.rows.length : 0));
	return {
		scope: describeScope(round.scope),
		progress: { checked: total - missing.rows.length, total },
		sections,
		byLocation: () => countsByLocation(rows),
	};
}
