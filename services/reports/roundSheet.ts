import type { Outcome, ResultRow, Round } from "@/domain/round";
import { summariseRound } from "@/domain/roundSummary";
import type { OutgoingSheet } from "@/services/xlsx/outgoingSheet";

const METHODS: Partial<Record<Outcome, string>> = {
	Scanned: "Scan",
	Manual: "Manual",
};

/** A row for each device or stray code, the exceptions first. */
export function roundSheet(
	round: Round,
	rows: readonly ResultRow[],
): OutgoingSheet {
	const { sections } = summariseRound(round, rows);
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
			]),
		),
	};
}
