import type { ResultRow, Round } from "@/domain/round";
import {
	FOUND_ELSEWHERE,
	isCheckedRow,
	isFoundElsewhere,
	outcomeLabel,
} from "@/domain/roundResults";
import type { OutgoingSheet } from "@/services/xlsx/outgoingSheet";

function resultOf(row: ResultRow, round: Round): string {
	if (!isCheckedRow(row))
		return outcomeLabel(row.outcome, round.state === "Open");
	return isFoundElsewhere(row) ? FOUND_ELSEWHERE : "Checked";
}

export function roundSheet(
	round: Round,
	rows: readonly ResultRow[],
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
		],
		rows: rows.map((row) => [
			row.qrId,
			row.name,
			row.type,
			row.user,
			row.location,
			row.foundAt,
			resultOf(row, round),
			row.outcome === "Scanned"
				? "Scan"
				: row.outcome === "Manual"
					? "Manual"
					: null,
			row.reason,
			row.at === null ? null : { moment: row.at },
		]),
	};
}
