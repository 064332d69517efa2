import type { OwnField } from "@/domain/device/ownFields";
import type { Outcome, ResultRow, Round } from "@/domain/round/round";
import { type RoundSummary, summariseRound } from "@/domain/round/roundSummary";
import { SINCE_THE_ROUND, type SinceTheRound } from "@/domain/round/sequel";
import { ownCells, ownHeadings } from "@/services/reports/ownColumns";
import { tableHeadings } from "@/services/reports/summaryRows";
import type { OutgoingSheet } from "@/services/xlsx/outgoingSheet";

const METHODS: Partial<Record<Outcome, string>> = {
	Scanned: "Scan",
	Manual: "Manual",
};

/** A row for each device or stray code, the exceptions first. */
function rowSheet(
	{ sections }: RoundSummary,
	own: readonly OwnField[],
): OutgoingSheet {
	return {
		name: "Round results",
		headings: [
			"QR ID",
			"Name",
			"Type",
			"User",
			"Location",
			"Found at",
			"Result",
			"Method",
			"Reason",
			"Time",
			"Serial",
			...ownHeadings(own),
		],
		rows: sections.flatMap(({ title, isException, rows }) =>
			rows.map((row) => [
				row.qrId,
				row.name,
				row.type,
				row.user,
				row.location,
				row.foundAt,
				isException ? title : "Checked",
				METHODS[row.outcome] ?? null,
				row.reason,
				row.at === null ? null : { moment: row.at },
				row.serial,
				...ownCells(own, row),
			]),
		),
	};
}

const sinceCounts = ({ at, found, groups }: SinceTheRound) => [
	[],
	[{ heading: SINCE_THE_ROUND }],
	["As of", { moment: at }],
	["Found in the end", found.checked],
	...groups.map(({ title, endings }) => [title, endings.length]),
];

/** A row for each device that the round did not find. */
function sinceSheet(
	{ groups }: SinceTheRound,
	own: readonly OwnField[],
): OutgoingSheet {
	return {
		name: SINCE_THE_ROUND,
		headings: [
			"QR ID",
			"Name",
			"Serial",
			"User",
			"Location",
			"Now",
			"Last checked",
			...ownHeadings(own),
		],
		rows: groups.flatMap(({ title, endings }) =>
			endings.map(({ row, lastCheckedAt }) => [
				row.qrId,
				row.name,
				row.serial,
				row.user,
				row.location,
				title,
				lastCheckedAt === null ? null : { moment: lastCheckedAt },
				...ownCells(own, row),
			]),
		),
	};
}

function summarySheet(
	round: Round,
	summary: RoundSummary,
	since: SinceTheRound | undefined,
): OutgoingSheet {
	const counts = (isCounted: boolean) =>
		summary.sections
			.filter((section) => section.isCounted === isCounted)
			.map(({ title, rows }) => [title, rows.length]);
	return {
		name: "Summary",
		headings: ["Round"],
		isSummary: true,
		rows: [
			["Name", { remark: round.name }],
			["Scope", { remark: summary.scope }],
			["Started", { moment: round.startedAt }],
			["Finished", round.finishedAt ? { moment: round.finishedAt } : "Not yet"],
			[],
			[{ heading: "In the round" }, summary.progress.total],
			...counts(true),
			[],
			tableHeadings("Not counted"),
			...counts(false),
			[],
			tableHeadings(
				"Location",
				"Devices",
				"Checked",
				"Of these, elsewhere",
				"Unchecked",
			),
			...summary
				.byLocation()
				.map((it) => [
					it.location,
					it.total,
					it.checked,
					it.elsewhere,
					it.notFound,
				]),
			...(since ? sinceCounts(since) : []),
		],
	};
}

export function roundSheets(
	round: Round,
	rows: readonly ResultRow[],
	own: readonly OwnField[] = [],
	since?: SinceTheRound,
): OutgoingSheet[] {
	const summary = summariseRound(round, rows);
	return [
		rowSheet(summary, own),
		summarySheet(round, summary, since),
		...(since ? [sinceSheet(since, own)] : []),
	];
}
