import compact from "lodash/compact";
import partition from "lodash/partition";
import sumBy from "lodash/sumBy";
import { formatMoment, type Moment } from "@/domain/days";
import type { Round } from "@/domain/round/round";
import { remarkOn } from "@/domain/round/roundResults";
import type {
	LocationCount,
	RoundSummary,
	Section,
} from "@/domain/round/roundSummary";
import {
	endingCounts,
	foundInTheEnd,
	hasNews,
	SINCE_THE_ROUND,
	type SinceTheRound,
} from "@/domain/round/sequel";
import {
	type Column,
	type Report,
	signedBy,
	type Table,
} from "@/services/pdf/report";
import { countOf, dotted, groupDigits } from "@/utils/text";

/** About a page of them. Past that, those where all was in order share a row. */
const MOST_LOCATIONS = 50;

const figure = (heading: string): Column => ({
	heading,
	share: 1,
	align: "right",
});

function countsTable({ sections, progress }: RoundSummary): Table {
	const [counted, aside] = partition(sections, ({ isCounted }) => isCounted);
	const others = aside
		.filter(({ rows }) => rows.length > 0)
		.map(({ title, rows }) => `${title}: ${groupDigits(rows.length)}`);
	return {
		title: "Counts",
		columns: [{ heading: "Result", share: 5 }, figure("Devices")],
		rows: counted.map(({ title, rows }) => [title, groupDigits(rows.length)]),
		total: ["In the round", groupDigits(progress.total)],
		note:
			others.length > 0
				? `Outside these counts · ${dotted(...others)}`
				: undefined,
	};
}

const FIGURES = ["total", "checked", "elsewhere", "notFound"] as const;

const sumRow = (name: string, places: readonly LocationCount[]) => [
	name,
	...FIGURES.map((key) => groupDigits(sumBy(places, key))),
];

function locationsTable(summary: RoundSummary): Table {
	const places = summary.byLocation();
	const [listed, inOrder] = partition(
		places,
		({ elsewhere, notFound }) =>
			places.length <= MOST_LOCATIONS || elsewhere + notFound > 0,
	);
	const rows = listed.map((place) => sumRow(place.location, [place]));
	if (inOrder.length > 0)
		rows.push(
			sumRow(
				`${countOf(inOrder.length, "location")} with everything in place`,
				inOrder,
			),
		);
	const missing = summary.sections.find(({ key }) => key === "NotFound");
	return {
		title: "By location",
		columns: [
			{ heading: "Recorded location", share: 2.6 },
			...[
				"Devices",
				"Checked",
				"Of these, elsewhere",
				missing?.title ?? "",
			].map(figure),
		],
		rows,
		total: sumRow("All locations", places),
	};
}

function exceptionsTable({
	title,
	rows: all,
	exceptions: rows,
}: Section): Table {
	const remarks = rows.map(remarkOn);
	const columns: Column[] = [
		{ heading: "ID", share: 4 },
		{ heading: "Name", share: 6 },
		{ heading: "Serial", share: 5 },
		{ heading: "User", share: 5 },
		{ heading: "Location", share: 5 },
	];
	if (remarks.some(Boolean)) columns.push({ heading: "Remark", share: 6 });
	return {
		title: `${title} (${groupDigits(rows.length)})`,
		note:
			all.length > rows.length
				? `Not listed: ${groupDigits(all.length - rows.length)} more, seen with nothing amiss.`
				: undefined,
		columns,
		rows: rows.map((row, index) =>
			[
				row.qrId,
				row.name,
				row.serial,
				row.user,
				row.location,
				remarks[index],
			].map((text) => text ?? ""),
		),
	};
}

const asOf = (since: SinceTheRound) =>
	`${foundInTheEnd(since)}, as of ${formatMoment(since.at)}`;

function sinceTable(since: SinceTheRound): Table {
	// With no news, the list would only repeat Not found.
	const groups = hasNews(since) ? since.groups : [];
	return {
		title: SINCE_THE_ROUND,
		lead: asOf(since),
		columns: [
			{ heading: "ID", share: 4 },
			{ heading: "Name", share: 6 },
			{ heading: "Serial", share: 5 },
			{ heading: "Now", share: 5 },
			{ heading: "Last checked", share: 5 },
		],
		rows: groups.flatMap(({ title, endings }) =>
			endings.map(({ row, lastCheckedAt }) => [
				row.qrId,
				row.name ?? "",
				row.serial ?? "",
				title,
				lastCheckedAt ? formatMoment(lastCheckedAt) : "",
			]),
		),
		note: dotted(...endingCounts(since)),
	};
}

/** What the auditor signs: the counts, and each device that needs an answer. The spreadsheet has the rest. */
export function roundReport(
	round: Round,
	summary: RoundSummary,
	now: Moment,
	since?: SinceTheRound,
): Report {
	const { checked, total } = summary.progress;
	const listed = summary.sections.filter((it) => it.exceptions.length > 0);
	const exceptionCount = sumBy(listed, (it) => it.exceptions.length);
	const findings =
		exceptionCount === 0
			? "no exceptions"
			: countOf(exceptionCount, "exception");
	const headline = `${groupDigits(checked)} of ${countOf(total, "device")} checked${round.finishedAt ? `, with ${findings}` : " so far"}`;
	const counts = countsTable(summary);
	return {
		kind: round.finishedAt ? "Round report" : "Interim round report",
		title: round.name,
		facts: [
			["Scope", summary.scope],
			["Started", formatMoment(round.startedAt)],
			[
				"Finished",
				round.finishedAt
					? formatMoment(round.finishedAt)
					: "Not yet: the round is still open",
			],
			["Printed", formatMoment(now)],
		],
		headline,
		tables: [
			counts,
			locationsTable(summary),
			...listed.map(exceptionsTable),
			...(since ? [sinceTable(since)] : []),
		],
		statement: compact([
			`${round.name}: ${headline}`,
			dotted(...counts.rows.map((cells) => cells.join(": "))),
			counts.note,
			since && `${SINCE_THE_ROUND}: ${asOf(since)}`,
		]),
		signers: [signedBy("Counted by"), signedBy("Approved by")],
	};
}
