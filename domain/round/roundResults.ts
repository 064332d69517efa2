import type { Device } from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import {
	findingOf,
	type Placing,
	placingIn,
	recordedAt,
} from "@/domain/round/placing";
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
export const FOUND_IT = "Found since the last round";
const MISSING_AGAIN = "Also missing last time";

export const isFoundElsewhere = ({ finding }: ResultRow) => finding !== null;

/** Where it was seen, if its location does not say that already, and why or how. */
export const remarkOn = ({ location, foundAt, reason }: ResultRow) =>
	dotted(
		foundAt && !isSameValue(location, foundAt) && `Found in ${foundAt}`,
		reason,
	);

/** The device as it is now, with the location that its sighting was judged against. */
export function seenRowOf(
	device: Device,
	outcome: Outcome,
	seen: Placing & Pick<Check, "reason">,
	at: ResultRow["at"],
): ResultRow {
	const { foundAt, reason } = seen;
	const row = resultRowOf(device, outcome, { foundAt, reason, at });
	row.location = recordedAt(seen, device.location);
	row.finding = findingOf(seen, device.location);
	return row;
}

function withMoveNoted(row: ResultRow, device: Device): ResultRow {
	if (!row.finding || isSameValue(row.location, device.location)) return row;
	const move = row.location
		? `Moved from ${row.location}`
		: "Location filled in";
	return { ...row, reason: dotted(row.reason, move) };
}

export function checkedRowOf(device: Device, check: Check): ResultRow {
	const outcome = check.method === "Scan" ? "Scanned" : "Manual";
	return withMoveNoted(
		seenRowOf(device, outcome, check, check.checkedAt),
		device,
	);
}

/** Like a check's row, it follows its device until the finish. */
function alsoSeenRowOf(device: Device, row: ResultRow): ResultRow {
	const seen = { ...placingIn(row, device), reason: row.reason };
	return withMoveNoted(seenRowOf(device, "AlsoSeen", seen, row.at), device);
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

/** Adds a later sighting of its label to a row. */
function addSighting(row: ResultRow, { foundAt }: ResultRow): void {
	if (row.outcome === "Removed" && !wasChecked(row))
		row.reason = dotted(row.reason, "Label seen since");
	if (foundAt === null) return;
	row.foundAt = foundAt;
	if (row.outcome === "AlsoSeen")
		row.finding = findingOf({ foundAt, moved: null }, row.location);
}

/** The notes' rows, one for each label: a removed device's may have been scanned again. */
export function noteRowsOf(
	notes: readonly RoundNote[],
	deviceWithId: (id: string) => Device | undefined,
): ResultRow[] {
	const rows: ResultRow[] = [];
	const byDevice = new Map<string | null, ResultRow>();
	const byLabel = new Map<string, ResultRow>();
	for (const outcome of NOTED) {
		for (const note of notes) {
			if (note.row.outcome !== outcome) continue;
			const noted = { ...note.row, outcome };
			const device =
				outcome === "AlsoSeen" && deviceWithId(noted.deviceId ?? "");
			const row = device ? alsoSeenRowOf(device, noted) : noted;
			const label = qrKey(row.qrId);
			const first = row.deviceId
				? byDevice.get(row.deviceId)
				: byLabel.get(label);
			if (first) addSighting(first, row);
			else rows.push(row);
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
