import type { Device } from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import {
	type Check,
	type Outcome,
	type ResultRow,
	type RoundNote,
	resultRowOf,
} from "@/domain/round/round";
import { isSameValue } from "@/utils/searchKey";
import { dotted } from "@/utils/text";

export const DEFAULT_REASON = "manual";
export const USUAL_REASONS = ["Label missing", "With remote user", "In repair"];
export const ID_TYPED = "ID typed";
export const MATCHED_BY = {
	serial: "Matched by serial",
	mac: "Matched by MAC",
};
const MISSING_AGAIN = "Also missing last time";

export function isFoundElsewhere({
	location,
	foundAt,
}: Pick<ResultRow, "location" | "foundAt">): boolean {
	return (
		location !== null && foundAt !== null && !isSameValue(location, foundAt)
	);
}

/** A check is judged against the location recorded at the time, so later edits neither make nor erase a finding. */
export function checkedRowOf(device: Device, check: Check): ResultRow {
	const { foundAt, moved } = check;
	const row = resultRowOf(
		device,
		check.method === "Scan" ? "Scanned" : "Manual",
		{ foundAt, reason: check.reason, at: check.checkedAt },
	);
	if (!moved || foundAt === null) return row;
	row.location = moved.from;
	if (isFoundElsewhere(row) && !isSameValue(moved.from, device.location))
		row.reason = dotted(check.reason, `Moved from ${moved.from}`);
	return row;
}

export function missingRowOf(device: Device, wasMissing: boolean): ResultRow {
	return resultRowOf(device, "NotFound", {
		foundAt: null,
		reason: wasMissing ? MISSING_AGAIN : null,
		at: null,
	});
}

/** Its time is that of its check, if it had one, which stays its last check. */
export function removedRowOf(
	device: Device,
	how: "Discarded" | "Deleted",
	check: Check | null,
	now: Date,
): ResultRow {
	const row = resultRowOf(device, "Removed", {
		foundAt: check?.foundAt ?? null,
		reason: `${how} ${check ? "after" : "without"} being checked`,
		at: check?.checkedAt ?? now.toISOString(),
	});
	return { ...row, hadCheck: check !== null };
}

/** Where several notes tell of one label, the first of these gives its row. */
const NOTED: Outcome[] = [
	"Removed",
	"AlsoSeen",
	"DiscardedSeen",
	"UnknownSeen",
];

/** The notes' rows, one for each label: a removed device's may have been scanned again. */
export function noteRowsOf(notes: readonly RoundNote[]): ResultRow[] {
	const rows: ResultRow[] = [];
	const byDevice = new Map<string | null, ResultRow>();
	const byLabel = new Map<string, ResultRow>();
	for (const outcome of NOTED) {
		for (const note of notes) {
			if (note.row.outcome !== outcome) continue;
			const row = { ...note.row, outcome };
			const label = qrKey(row.qrId);
			const first = row.deviceId
				? byDevice.get(row.deviceId)
				: byLabel.get(label);
			if (!first) rows.push(row);
			else if (first.outcome === "Removed" && !wasChecked(first))
				first.reason = dotted(first.reason, "Label seen since");
			byDevice.set(row.deviceId, first ?? row);
			byLabel.set(label, first ?? row);
		}
	}
	return rows;
}

export function isCheckedRow({ outcome }: ResultRow): boolean {
	return outcome === "Scanned" || outcome === "Manual";
}

/** Also true of a device that was seen outside the scope, or left the round after its check. */
export function wasChecked(row: ResultRow): boolean {
	return isCheckedRow(row) || row.outcome === "AlsoSeen" || row.hadCheck;
}
